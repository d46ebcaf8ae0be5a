import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Classifier } from './classifier';

const CLASSIFIER_URL = new URL('./classifier.json.gz', import.meta.url);
const MAX_INT8 = 127;

interface QuantizedVector {
  scale: number;
  /** Base64. */
  int8: string;
}

function quantizeVector(vector: Float32Array): QuantizedVector {
  const scale = Math.max(Number.EPSILON, ...vector.map(Math.abs)) / MAX_INT8;
  const levels = Int8Array.from(vector, (value) => Math.round(value / scale));
  return { scale, int8: Buffer.from(levels.buffer).toString('base64') };
}

function dequantizeVector({ scale, int8 }: QuantizedVector): Float32Array {
  return new Float32Array(new Int8Array(Buffer.from(int8, 'base64'))).map((level) => level * scale);
}

export async function saveClassifier(classifier: Classifier): Promise<void> {
  const json = JSON.stringify(classifier, (_, value) =>
    value instanceof Float32Array ? quantizeVector(value) : value,
  );
  await writeFile(CLASSIFIER_URL, gzipSync(json));
}

export async function loadClassifier(): Promise<Classifier> {
  const json = gunzipSync(await readFile(CLASSIFIER_URL)).toString();
  return JSON.parse(json, (_, value) => (value?.int8 === undefined ? value : dequantizeVector(value)));
}
