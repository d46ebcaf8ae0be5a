import { computeDotProduct } from '../../models/vector-math';
import { splitSentences } from '../understanding/words';
import { formatIndexedText, type Document } from './documents';
import { loadEmbeddings } from './embedding-cache';
import { createKeywordIndex } from './keyword-index';
import { createPhraseIndex } from './phrase-index';
import { computeCentroid, type TextEncoder } from './text-encoder';

export interface Retrieval {
  /** The relevance of each document, in order, from about 0 to 1. */
  scores: number[];
  /** Returns the similarity of the query to a sentence of a document's body, or 0 for any other text. */
  scoreSentence(sentence: string): number;
}

export type Retriever = (words: readonly string[]) => Promise<Retrieval>;

/** Near the maximum-likelihood weights for example questions that were left out of the index. */
const WEIGHTS = { nearestExample: 0.34, centroid: 0.36, keywords: 0.22, phrases: 0.3 };

/** Bounds the time to encode a long message, which has its topic at the start and its question at the end. */
const QUERY_END_WORD_COUNT = 18;

/** Only this many documents are compared example by example. The centroid stands in for the rest. */
const SHORTLIST_LENGTH = 40;

function listBodySentences({ body = '' }: Document): string[] {
  return splitSentences(body).map(formatIndexedText);
}

/** Returns a retriever that encodes each distinct query once. Its cache is unbounded, so use it for one request. */
export function memoizeRetriever(retrieve: Retriever): Retriever {
  const retrievals = new Map<string, Promise<Retrieval>>();
  return (words) => {
    const query = words.join(' ');
    if (!retrievals.has(query)) retrievals.set(query, retrieve(words));
    return retrievals.get(query)!;
  };
}

export async function createRetriever(
  documents: readonly Document[],
  encoder: TextEncoder,
  cacheDirectory: string,
): Promise<Retriever> {
  const texts = documents.flatMap((document) => [...document.examples, ...listBodySentences(document)]);
  const embeddings = await loadEmbeddings(texts, encoder, cacheDirectory);
  const getEmbedding = (text: string): Float32Array => embeddings.get(text)!;
  const scoreKeywords = createKeywordIndex(documents);
  const scorePhrases = createPhraseIndex(documents);
  const entries = documents.map((document) => {
    const examples = document.examples.map(getEmbedding);
    return {
      examples,
      centroid: computeCentroid([...examples, ...listBodySentences(document).map(getEmbedding)]),
    };
  });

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
      // A prior can lift an intent from far down the ranking, so intents are always scored in full.
      scores: estimates.map((estimate, index) =>
        estimate >= minEstimate || documents[index]!.kind === 'intent'
          ? computeScore(Math.max(...entries[index]!.examples.map(getSimilarity)), index)
          : estimate,
      ),
      scoreSentence: (sentence) => getSimilarity(embeddings.get(formatIndexedText(sentence))),
    };
  };
}
