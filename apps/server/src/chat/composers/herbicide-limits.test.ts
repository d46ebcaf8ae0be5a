import { buildCareGuide } from '@lawn/agronomy';
import { describe, expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';

const askExpert = createChatClient();
const LAWN = { grassScientificNames: ['Festuca arundinacea'], country: 'US' };
const createSownContext = (seedingDate) => ({
  lawnContext: { ...LAWN, localDate: '2026-04-20', seedingDate },
});

describe('herbicide advice near a sowing date', () => {
  it.each([
    'time for pre emergent yet?',
    'is weed and feed a good idea',
    'when do I spray clover',
    'crabgrass',
  ])('opens the reply to "%s" with the risk', async (question) => {
    expect(await askExpert(question, createSownContext('2026-04-06'))).toMatch(/^Your lawn is newly sown/);
    expect(await askExpert(question, createSownContext('2026-05-01'))).toMatch(/^You plan to sow soon/);
    expect(await askExpert(question, createSownContext('2025-04-06'))).not.toContain('Most weedkillers');
  });

  it('takes the sowing from the message', async () => {
    expect(
      await askExpert('overseeded two weeks back, what gets rid of chickweed', { lawnContext: LAWN }),
    ).toMatch(/^Most weedkillers harm young grass/);
  });

  it.each(['how high do I mow', 'what kills grubs', 'how do I dispose of old weedkiller'])(
    'adds no warning to "%s"',
    async (question) => {
      expect(await askExpert(question, createSownContext('2026-04-06'))).not.toContain('newly sown');
    },
  );
});

describe('herbicide advice under a general ban', () => {
  const lawnContext = { ...LAWN, country: 'CA', subdivision: 'CA-ON' };

  it.each(['when should I spray clover', 'when does crabgrass preventer go down'])(
    'opens the reply to "%s" with the ban',
    async (question) => {
      expect(await askExpert(question, { lawnContext })).toMatch(/^Ontario bans/);
    },
  );

  it('omits the directions that the Treat card omits', async () => {
    const guide = buildCareGuide({
      taxonId: 'crabgrass',
      category: 'weed',
      confidence: 'high',
      candidates: [],
      lawnContext,
    });
    const answer = await askExpert('what do I spray on crabgrass', { lawnContext });
    for (const text of [JSON.stringify(guide), answer]) {
      expect(text).toContain('Ontario bans');
      expect(text).not.toContain('Spread a crabgrass preventer');
    }
  });
});

describe('herbicide advice in unsuitable weather', () => {
  it.each([
    ['can I use triclopyr, it is 95F', /^Don't apply lawn weedkiller when it will be above/],
    ['is dicamba safe on my lawn in a heatwave', /^Don't apply lawn weedkiller when it will be above/],
    ['is 2,4-D ok on my grass at 34 degrees C', /^Don't apply lawn weedkiller when it will be above/],
    ['is quinclorac safe for my lawn on a windy day', /^Spray only in near-calm air/],
    ['is triclopyr safe on my 95 sq ft lawn', /^Yes/],
    ['can I use atrazine, it is 95F', /^(No, d|D)o not use atrazine/],
  ])('opens the reply to "%s"', async (question, expected) => {
    expect(await askExpert(question, { lawnContext: LAWN })).toMatch(expected);
  });
});

it('states only the longest waiting time of a mix', async () => {
  const answer = await askExpert('can I use carfentrazone and MCPA', createSownContext('2026-04-06'));
  expect(answer.match(/Wait at least \d+ weeks/g)).toEqual(['Wait at least 8 weeks']);
});

it.each([
  [['it is sweltering here', 'is triclopyr safe'], /^Don't apply lawn weedkiller when/],
  [['the garden backs on to a canal', 'what gets rid of plantain'], /^Keep lawn weedkillers [^.]*ponds/],
  [['what gets rid of chickweed near the raspberries'], /^Keep lawn weedkillers off/],
  [['we returfed on Monday', 'is dicamba safe'], /young grass/i],
])('states the limit on spraying that %j implies', async (turns, expected) => {
  expect(await askExpert(turns, { lawnContext: LAWN })).toMatch(expected);
});
