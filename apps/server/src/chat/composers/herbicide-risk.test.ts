import { describe, expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';

const askExpert = createChatClient();
const context = { lawnContext: { grassScientificNames: ['Festuca arundinacea'], country: 'US' } };

describe('a herbicide that a question only implies', () => {
  it.each([
    [
      ['what kills crabgrass', 'I’ll do the St Augustine side yard with it too'],
      /^Do not use [^.]*quinclorac/,
    ],
    [['can I use atrazine', 'how high should I mow', 'when do I spray the stuff'], /^Do not use atrazine/],
    [['when should southern weed and feed go down'], /do not use atrazine/i],
    [['can the weedkiller from the patio go on the dandelions'], /^Don’t use it on the lawn/],
    [['spraying DSMA today, mow before or after'], /^I have no data under that name/],
  ])('gets a warning in %j', async (turns, expected) => {
    expect(await askExpert(turns, context)).toMatch(expected);
  });
});

it.each([
  'is quinclorac safe on tall fescue',
  'quinclorac was fine on my old tall fescue, can I use it here',
])('opens the reply to "%s" with the risk to the saved lawn', async (question) => {
  const lawnContext = { grassScientificNames: ['Stenotaphrum secundatum'] };
  expect(await askExpert(question, { lawnContext })).toMatch(/^(No, d|D)o not use [^.]*St\. Augustinegrass/);
});

describe('a grass that a later mention displaces', () => {
  it.each([
    [
      ['our yard is St Augustine', 'the school field is fescue', 'is triclopyr safe'],
      /^Do not use it on any St/,
    ],
    [
      ['our yard is centipede', 'the golf course is bermuda', 'what kills crabgrass'],
      /^Do not use quinclorac on centipede/,
    ],
    [['we do not have zoysia, is metsulfuron safe'], /^Whether you can use metsulfuron depends/],
  ])('is protected in %j', async (turns, expected) => {
    expect(await askExpert(turns, { lawnContext: { country: 'US' } })).toMatch(expected);
  });

  it('is protected when it is the saved lawn', async () => {
    expect(await askExpert('some zoysia by the kerb. what kills wild garlic', context)).toMatch(
      /^Do not use [^.]*metsulfuron on tall fescue/,
    );
  });
});
