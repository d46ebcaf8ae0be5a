import { stemmer } from 'stemmer';
import { hasChemicalTerm } from '../composers/answer';
import { recognizePlants } from '../understanding/recognize-plants';
import { recognizeTimes } from '../understanding/recognize-time';
import { hasCue, isContentWord, splitSentences, splitWords } from '../understanding/words';

type Violation = 'chemical' | 'safety_claim' | 'markup' | 'new_detail' | 'ungrounded' | 'polarity';

/** The least share of a sentence's content words that the facts must contain. */
const MIN_GROUNDED_SHARE = 0.6;
const FIGURE_PATTERN =
  /(\d+(?:[.,]\d+)*)(?:\s*(?:[–-]|to|and)\s*(\d+(?:[.,]\d+)*))?[\s*-]*(°[cf]|[a-z]{1,2}|%)?/g;
const MARKUP_PATTERN = /[<>`{}#|]|https?:|www\.|\]\(/;

/** Lists the figures with the start of their units, and the plants, months and seasons. */
function listDetails(text: string): string[] {
  const words = splitWords(text);
  return [
    ...[...text.toLowerCase().matchAll(FIGURE_PATTERN)].flatMap(([, min, max = min, unit]) => [
      `${min} ${unit}`,
      `${max} ${unit}`,
    ]),
    ...recognizePlants(words).map(({ guide }) => guide.id),
    ...recognizeTimes(words).map(({ month, season }) => `${month ?? season}`),
    ...words.filter((word) => hasCue([word], 'frequency')),
  ];
}

function listStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => isContentWord(word) && !hasCue([word], 'lawn'))
    .map(stemmer);
}

function getGroundedShare(stems: readonly string[], text: string): number {
  const knownStems = new Set(listStems(text));
  return stems.filter((stem) => knownStems.has(stem)).length / Math.max(1, stems.length);
}

const isNegative = (text: string): boolean => hasCue(splitWords(text), 'negation');

/** Checks one generated sentence against the facts that the model was given. Undefined means that it may be shown. */
export function validateAnswer(sentence: string, facts: string): Violation | undefined {
  const words = splitWords(sentence);
  if (hasChemicalTerm(sentence)) return 'chemical';
  if (hasCue(words, 'food') || hasCue(words, 'safetyClaim')) return 'safety_claim';
  if (MARKUP_PATTERN.test(sentence)) return 'markup';
  const knownDetails = new Set(listDetails(facts));
  if (listDetails(sentence).some((detail) => !knownDetails.has(detail))) return 'new_detail';
  const stems = listStems(sentence);
  if (getGroundedShare(stems, facts) < MIN_GROUNDED_SHARE) return 'ungrounded';
  const [nearestFact] = splitSentences(facts).sort(
    (first, second) => getGroundedShare(stems, second) - getGroundedShare(stems, first),
  );
  return isNegative(sentence) === isNegative(nearestFact!) ? undefined : 'polarity';
}

/** True when `text` covers the first sentence of `facts`, which is the verdict. */
export function coversVerdict(text: string, facts: string): boolean {
  return getGroundedShare(listStems(splitSentences(facts)[0]!), text) >= MIN_GROUNDED_SHARE / 2;
}
