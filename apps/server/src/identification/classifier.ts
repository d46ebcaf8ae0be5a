import { readFile } from 'node:fs/promises';
import type { Embeddings } from '../models/image-encoder';

export const OTHER_PLANT = 'other_plant';
export const NO_PLANT = 'no_plant';
export const ARTIFICIAL_TURF = 'artificial_turf';

/** Probabilities by label: a species id, or one of the three labels above. */
export type Distribution = Map<string, number>;

export interface Classifier {
  prototypes: { label: string; bias: number; weights: Float32Array }[];
}

export const CLASSIFIER_URL = new URL('./classifier.json', import.meta.url);

export async function loadClassifier(): Promise<Classifier> {
  return JSON.parse(await readFile(CLASSIFIER_URL, 'utf8'), (_, value) =>
    value?.int8
      ? Float32Array.from(new Int8Array(Buffer.from(value.int8, 'base64')), (level) => level * value.scale)
      : value,
  );
}

export function normalizeDistribution(weights: Iterable<[string, number]>): Distribution {
  const entries = [...weights];
  const total = entries.reduce((sum, [, weight]) => sum + weight, 0);
  const distribution: Distribution = new Map();
  for (const [label, weight] of entries)
    distribution.set(label, (distribution.get(label) ?? 0) + weight / total);
  return distribution;
}

export function classifyEmbeddings({ prototypes }: Classifier, embeddings: Embeddings): Distribution {
  const features = [embeddings.class23!, embeddings.siglip!].flatMap((vector) => {
    const norm = Math.hypot(...vector);
    return [...vector].map((value) => value / norm);
  });
  return normalizeDistribution(
    prototypes.map(({ label, bias, weights }) => [
      label,
      Math.exp(weights.reduce((sum, weight, index) => sum + weight * features[index]!, bias)),
    ]),
  );
}
