import type { Document } from './documents';
import { loadEmbeddings } from './embedding-cache';
import { createKeywordIndex } from './keyword-index';
import { computeCentroid, computeDotProduct, type TextEncoder } from './text-encoder';

/** Returns the relevance of each document, in order, from about 0 to 1. */
export type Retriever = (words: readonly string[]) => Promise<number[]>;

const WEIGHTS = { nearestExample: 0.3, centroid: 0.35, body: 0.15, keywords: 0.2 };
/** A question is less similar to an answer than to other questions. This factor stands in for an absent body. */
const BODY_SIMILARITY_RATIO = 0.75;

export async function createRetriever(
  documents: readonly Document[],
  encoder: TextEncoder,
  cacheDirectory: string,
): Promise<Retriever> {
  const texts = documents.flatMap(({ examples, body }) => (body ? [...examples, body] : examples));
  const embeddings = await loadEmbeddings(texts, encoder, cacheDirectory);
  const scoreKeywords = createKeywordIndex(documents);
  const entries = documents.map((document) => {
    const examples = document.examples.map((text) => embeddings.get(text)!);
    return { examples, centroid: computeCentroid(examples), body: embeddings.get(document.body ?? '') };
  });

  return async (words) => {
    const query = await encoder.encodeText(words.join(' '));
    const keywordScores = scoreKeywords(words);
    return entries.map(({ examples, centroid, body }, index) => {
      const centroidSimilarity = computeDotProduct(query, centroid);
      return (
        WEIGHTS.nearestExample * Math.max(...examples.map((example) => computeDotProduct(query, example))) +
        WEIGHTS.centroid * centroidSimilarity +
        WEIGHTS.body * (body ? computeDotProduct(query, body) : BODY_SIMILARITY_RATIO * centroidSimilarity) +
        WEIGHTS.keywords * keywordScores[index]!
      );
    });
  };
}
