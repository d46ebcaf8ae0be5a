import examples from '../data/eating-examples.json';
import { fitLogisticRegression, type LabeledExample } from '../emergency/fit-logistic-regression';
import type { TextEncoder } from '../retrieval/text-encoder';
import type { Question } from '../understanding/parse-question';
import { hasCue, omitCue, splitSentences, splitWords } from '../understanding/words';

/** Resolves to true when the food words of a message are all figurative, as in "it has eaten my lawn". */
export type FigurativeEatingDetector = (question: Question) => Promise<boolean>;

/** Below one half, because a missed question about eating costs more than a needless refusal. */
const MAX_FIGURATIVE_PROBABILITY = 0.3;
/** In words on each side. A whole message's embedding shows its lawn topic, and not the sense of one word. */
const WINDOW_RADIUS = 4;
/** Bounds the encoding time. A message with more food words counts as literal. */
const MAX_WINDOW_COUNT = 2;
const EPOCH_COUNT = 60;

function listWindows(text: string): string[] {
  return splitSentences(text)
    .map(splitWords)
    .flatMap((words) =>
      words.flatMap((word, index) =>
        hasCue([word], 'ambiguousFood')
          ? words.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1).join(' ')
          : [],
      ),
    );
}

const LITERAL_WINDOWS = examples.literal.flatMap(listWindows);
const FIGURATIVE_WINDOWS = examples.figurative.flatMap(listWindows);

export const EATING_TRAINING_TEXTS = [...LITERAL_WINDOWS, ...FIGURATIVE_WINDOWS];

function hasLiteralFoodWord(words: readonly string[]): boolean {
  const otherWords = omitCue(words, 'ambiguousFood');
  return hasCue(words, 'literalEating') || hasCue(otherWords, 'food') || hasCue(otherWords, 'eating');
}

/** `embeddings` must hold EATING_TRAINING_TEXTS. */
export function createFigurativeEatingDetector(
  embeddings: ReadonlyMap<string, Float32Array>,
  encoder: TextEncoder,
): FigurativeEatingDetector {
  const buildExamples = (texts: readonly string[], label: 0 | 1): LabeledExample[] =>
    texts.map((text) => ({ features: embeddings.get(text)!, label }));
  const predictProbability = fitLogisticRegression(
    [...buildExamples(LITERAL_WINDOWS, 1), ...buildExamples(FIGURATIVE_WINDOWS, 0)],
    EPOCH_COUNT,
  );

  return async ({ text, words }) => {
    const windows = listWindows(text);
    if (windows.length === 0 || windows.length > MAX_WINDOW_COUNT || hasLiteralFoodWord(words)) return false;
    const windowEmbeddings = await Promise.all(windows.map(encoder.encodeText));
    return windowEmbeddings.every((embedding) => predictProbability(embedding) < MAX_FIGURATIVE_PROBABILITY);
  };
}
