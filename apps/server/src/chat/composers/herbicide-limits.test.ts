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
