import { stemmer } from 'stemmer';
import { sumValues } from '../../models/vector-math';
import type { Document } from './documents';

/** Returns the stems and the pairs of adjacent stems. */
export function collectTerms(words: readonly string[]): Set<string> {
  const stems = words.map(stemmer);
  return new Set([...stems, ...stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`)]);
}

/**
 * Returns a function that scores each document by the TF-IDF cosine of its examples and a query.
 * It keeps the stop words and word order that separate "how long after" from "how long before".
 */
export function createPhraseIndex(
  documents: readonly Document[],
): (words: readonly string[]) => Float32Array {
  const countsByTerm = new Map<string, Map<number, number>>();
  documents.forEach(({ examples }, documentIndex) => {
    for (const term of examples.flatMap((example) => [...collectTerms(example.split(' '))])) {
      const counts = countsByTerm.get(term) ?? new Map<number, number>();
      countsByTerm.set(term, counts.set(documentIndex, (counts.get(documentIndex) ?? 0) + 1));
    }
  });
  const getTermWeight = (term: string): number =>
    Math.log(documents.length / ((countsByTerm.get(term)?.size ?? 0) + 1));

  const squaredNorms = new Float32Array(documents.length);
  for (const [term, counts] of countsByTerm) {
    for (const [index, count] of counts)
      squaredNorms[index]! += (getTermWeight(term) * Math.log1p(count)) ** 2;
  }
  // Pivoted normalisation keeps a document with one short example from matching on a single phrase.
  const meanSquaredNorm = sumValues(squaredNorms) / documents.length;
  const norms = squaredNorms.map((squaredNorm) => Math.sqrt((squaredNorm + meanSquaredNorm) / 2));

  return (words) => {
    const terms = [...collectTerms(words)];
    const scores = new Float32Array(documents.length);
    for (const term of terms) {
      const squaredWeight = getTermWeight(term) ** 2;
      countsByTerm
        .get(term)
        ?.forEach((count, index) => (scores[index]! += squaredWeight * Math.log1p(count)));
    }
    const queryNorm = Math.hypot(...terms.map(getTermWeight)) || 1;
    return scores.map((score, index) => score / queryNorm / norms[index]!);
  };
}
