import { expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';

const askExpert = createChatClient();
const context = { lawnContext: { grassScientificNames: ['Festuca arundinacea'], country: 'US' } };

it.each([
  'how much 25-0-5 for a fifth of an acre',
  'how much 25-0-5 for 900 sq ft of grass on a 7000 sq ft plot',
  'how much 34-0-0 rather than 12-4-8 for 2000 sq ft',
  'how much sod for 250 x 600 cm',
  '6 cans held 3 inches total after 15 minutes, how long do I water',
  'how much 25-0-5 for 3 lawns of 900 sq ft',
  'how much 25-0-5 for 40 paces',
  'how much sod for a triangular corner 12 by 9 ft',
  'the sprinkler gave 8 mm in 1 hour 15 minutes, how long do I run it',
])('asks for the ambiguous figure of "%s"', async (question) => {
  expect(await askExpert(question, context)).toMatch(/^I’m not sure which figure/);
});

it('calculates once the ambiguous figure is replaced', async () => {
  expect(await askExpert(['how much 25-0-5 for a fifth of an acre', '8000 sq ft'], context)).toMatch(
    /^Spread 32 lb/,
  );
});

it('warns of an excessive nitrogen rate before it gives the amount', async () => {
  expect(await askExpert('how much 25-0-5 for 3 lb N per 1000 on 2000 sq ft', context)).toMatch(
    /^That is too much/,
  );
});
