import { describe, expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';

const askExpert = createChatClient();

const lawnContext = { grassScientificNames: ['Stenotaphrum secundatum'], country: 'US' };
const scanContext = {
  commonName: 'Dandelion',
  scientificName: 'Taraxacum officinale',
  category: 'weed',
  careSummary: '',
  confidence: 'high',
};

describe('a change of topic', () => {
  it('drops the herbicide and the scanned weed for a lawn-care question', async () => {
    const answer = await askExpert(['Can I use triclopyr on it?', 'How high should I mow?'], {
      lawnContext,
      scanContext,
    });
    expect(answer).toMatch(/^Mow St\. Augustinegrass at 2\.5–4 in/);
    expect(answer).not.toMatch(/triclopyr|dandelion/i);
  });

  it.each([
    'when should I aerate?',
    'ok, how often should I water?',
    'is it ok to water at night?',
    'how do I kill clover?',
    'what is the capital of France?',
  ])('answers "%s" after unrelated questions as it does alone', async (question) => {
    const turns = ['what kills nutsedge?', 'can I use 2,4-D?', question];
    const answer = await askExpert(turns, { lawnContext });
    expect(answer).toContain(await askExpert(question, { lawnContext }));
  });

  it('returns to the scanned weed at a pronoun', async () => {
    const turns = ['Can I use triclopyr on it?', 'How high should I mow?', 'how do I get rid of it?'];
    expect(await askExpert(turns, { lawnContext, scanContext })).toMatch(
      /^Do not use triclopyr.*\n\nFor dandelion/,
    );
  });

  it.each([
    [['laid sod yesterday', 'how often should I water?'], /^Soak new turf/],
    [['when should I aerate?', 'how deep?'], /hollow-tine/],
    [['Can I use atrazine?', 'when can I reseed?'], /after using atrazine/],
    [['Can I use triclopyr?', 'can I spot spray?'], /do not use triclopyr/i],
    [['Can I use triclopyr?', 'will the grass be harmed?'], /do not use triclopyr/i],
    [['how do I kill clover?', 'when should I spray?'], /^The best time to treat white clover/],
    [['I have giant hogweed', 'can I mow?'], /^Giant hogweed sap/],
  ])('keeps the context in %j', async (turns, expected) => {
    expect(await askExpert(turns, { lawnContext })).toMatch(expected);
  });
});
