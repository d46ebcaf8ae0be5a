import { PASSAGES } from '@lawn/agronomy/knowledge';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';

const askExpert = createChatClient();
const context = { lawnContext: { grassScientificNames: ['Festuca arundinacea'], country: 'US' } };

describe('a follow-up', () => {
  it.each([
    [['when should I aerate?', 'how often?'], /^Do it yearly[^.]*\.$/],
    [['when should I aerate?', 'why?'], /^The grass heals quickly/],
    [['when should I aerate?', 'cheers mate', 'how often?'], /^Do it yearly/],
    [['when should I aerate?', 'how much does that cost?'], /^I have no prices/],
    [['when should I aerate?', 'ok cool'], /^All right/],
    [['when should I aerate?', 'not helpful'], /misread/],
    [['how high should I mow?', 'are you sure?'], /^I stand by it[^]*3–4 in/],
    [['can I use atrazine?', 'really?'], /^Do not use atrazine[^]*I stand by it/],
    [['can I use atrazine?', 'what can I use then'], /These active ingredients suit/],
    [['what is red thread', 'how do I treat it?'], /^Apply a nitrogen feed/],
    [['should I use milorganite', 'does it smell?'], /^I have nothing more on that/],
  ])('is answered in %j', async (turns, expected) => {
    expect(await askExpert(turns, context)).toMatch(expected);
  });

  it('never gets the previous reply again', async () => {
    const opening = fc.constantFrom(...PASSAGES.map(({ questions }) => questions[0]));
    const followUps = fc.shuffledSubarray(
      [
        'why?',
        'how often?',
        'when?',
        'are you sure?',
        'really?',
        'what else',
        'thanks',
        'cheers',
        'ok',
        'how?',
      ],
      { minLength: 2, maxLength: 2 },
    );
    const property = fc.asyncProperty(opening, followUps, async (question, [first, second]) => {
      const previousReply = await askExpert([question, first], context);
      expect(await askExpert([question, first, second], context)).not.toBe(previousReply);
    });
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});
