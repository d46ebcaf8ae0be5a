import { formatText } from '@lawn/agronomy';
import { computeDotProduct } from '../../models/vector-math';
import { splitSentences } from '../understanding/words';
import type { Document } from './documents';
import { createKeywordIndex } from './keyword-index';
import { createPhraseIndex } from './phrase-index';
import { computeCentroid, type TextEncoder } from './text-encoder';

/** Returns the similarity of the query to a sentence of a document's body, or 0 for any other text. */
export type SentenceScorer = (sentence: string) => number;

export interface Retrieval {
  embedding: Float32Array;
  /** The relevance of each document, in order, from about 0 to 1. */
  scores: number[];
  scoreSentence: SentenceScorer;
}

export type Retriever = (words: readonly string[]) => Promise<Retrieval>;

/** Near the maximum-likelihood weights for example questions that were left out of the index. */
const WEIGHTS = { nearestExample: 0.34, centroid: 0.36, keywords: 0.22, phrases: 0.3 };

/** Bounds the time to encode a long message, which has its topic at the start and its question at the end. */
const QUERY_END_WORD_COUNT = 18;

/** Only this many documents are compared example by example. The centroid stands in for the rest. */
const SHORTLIST_LENGTH = 40;

/** Returns a retriever that encodes each distinct query once. Its cache is unbounded, so use it for one request. */
export function memoizeRetriever(retrieve: Retriever): Retriever {
  const retrievals = new Map<string, Promise<Retrieval>>();
  return (words) => {
    const query = words.join(' ');
    if (!retrievals.has(query)) retrievals.set(query, retrieve(words));
    return retrievals.get(query)!;
  };
}

function formatIndexedText(text: string): string {
  return formatText(text, { units: 'imperial' });
}

export function listIndexedTexts({ examples, body = '' }: Document): string[] {
  return [...examples, ...splitSentences(body).map(formatIndexedText)];
}

/** `embeddings` must hold the `listIndexedTexts` of every document. */
export function createRetriever(
  documents: readonly Document[],
  embeddings: ReadonlyMap<string, Float32Array>,
  encoder: TextEncoder,
): Retriever {
  const getEmbedding = (text: string): Float32Array => embeddings.get(text)!;
  const scoreKeywords = createKeywordIndex(documents);
  const scorePhrases = createPhraseIndex(documents);
  const entries = documents.map((document) => ({
    examples: document.examples.map(getEmbedding),
    centroid: computeCentroid(listIndexedTexts(document).map(getEmbedding)),
  }));

  return async (allWords) => {
    const words =
      allWords.length > 2 * QUERY_END_WORD_COUNT
        ? [...allWords.slice(0, QUERY_END_WORD_COUNT), ...allWords.slice(-QUERY_END_WORD_COUNT)]
        : allWords;
    const query = await encoder.encodeText(words.join(' '));
    const keywordScores = scoreKeywords(words);
    const phraseScores = scorePhrases(words);
    const getSimilarity = (embedding?: Float32Array): number =>
      embedding ? computeDotProduct(query, embedding) : 0;
    const centroidSimilarities = entries.map(({ centroid }) => getSimilarity(centroid));
    const computeScore = (nearestSimilarity: number, index: number): number =>
      WEIGHTS.nearestExample * nearestSimilarity +
      WEIGHTS.centroid * centroidSimilarities[index]! +
      WEIGHTS.keywords * keywordScores[index]! +
      WEIGHTS.phrases * phraseScores[index]!;
    const estimates = centroidSimilarities.map(computeScore);
    const minEstimate = Float64Array.from(estimates).sort().at(-SHORTLIST_LENGTH) ?? -Infinity;
    return {
      embedding: query,
      scoreSentence: (sentence) => getSimilarity(embeddings.get(formatIndexedText(sentence))),
      // A prior can lift an intent from far down the ranking, so intents are always scored in full.
      scores: estimates.map((estimate, index) =>
        estimate >= minEstimate || documents[index]!.kind === 'intent'
          ? computeScore(Math.max(...entries[index]!.examples.map(getSimilarity)), index)
          : estimate,
      ),
    };
  };
}
