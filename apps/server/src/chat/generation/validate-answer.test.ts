import { describe, expect, it } from 'vitest';
import { validateAnswer } from './validate-answer';

const FACTS =
  'Mow tall fescue at **3–4 in**. Keep it tall in summer. Never take off more than a third at once.';

describe('validateAnswer', () => {
  it.each(['Mow your tall fescue at 3 to 4 inches.', 'Don’t take off more than a third.'])(
    'accepts "%s"',
    (sentence) => {
      expect(validateAnswer(sentence, FACTS)).toBeUndefined();
    },
  );

  it.each([
    ['Spray atrazine on tall fescue.', 'chemical'],
    ['Tall fescue is edible.', 'safety_claim'],
    ['Tall fescue is harmless.', 'safety_claim'],
    ['Mow tall fescue, see https://example.com.', 'markup'],
    ['Mow tall fescue at 1 in.', 'new_detail'],
    ['Mow tall fescue at 3 cm.', 'new_detail'],
    ['Mow bermuda at 3 in.', 'new_detail'],
    ['Keep it tall in winter.', 'new_detail'],
    ['Paris is the capital of France.', 'ungrounded'],
    ['Take off more than a third at once.', 'polarity'],
  ])('rejects "%s" as %s', (sentence, expected) => {
    expect(validateAnswer(sentence, FACTS)).toBe(expected);
  });
});
