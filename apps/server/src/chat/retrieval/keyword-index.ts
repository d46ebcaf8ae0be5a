import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { isContentWord, splitWords } from '../understanding/words';
import type { Document } from './documents';

const FIELD_BOOSTS = { keywords: 1, examples: 1, body: 0.7 };

/**
 * Returns a function that scores each document from 0 to 1 by the share of a query's words that it
 * covers, weighted by rarity. Unlike raw BM25, that scale is the same for every query.
 */
export function createKeywordIndex(
  documents: readonly Document[],
): (words: readonly string[]) => Float32Array {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitWords,
    processTerm: (word) => isContentWord(word) && stemmer(word),
    searchOptions: { boost: FIELD_BOOSTS, bm25: { k: 1.2, b: 0.3, d: 0.5 } },
  });
  index.addAll(
    documents.map(({ examples, keywords, body }, id) => ({
      id,
      examples: examples.join(' '),
      keywords: keywords.join(' '),
      body,
    })),
  );

  // Bounded by the vocabulary of the index, because a word with no result is not kept.
  const resultsByStem = new Map<string, { id: number; score: number }[]>();
  function searchWord(word: string): { id: number; score: number }[] {
    const results =
      resultsByStem.get(stemmer(word)) ?? index.search(word).map(({ id, score }) => ({ id, score }));
    if (results.length > 0) resultsByStem.set(stemmer(word), results);
    return results;
  }

  return (words) => {
    const scores = new Float32Array(documents.length);
    let totalWeight = Number.EPSILON;
    for (const word of new Set(words.filter(isContentWord))) {
      const results = searchWord(word);
      const weight = Math.log(documents.length / (results.length + 2));
      totalWeight += weight;
      for (const { id, score } of results) scores[id]! += weight * Math.sqrt(score / results[0]!.score);
    }
    return scores.map((score) => score / totalWeight);
  };
}
