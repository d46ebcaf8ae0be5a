import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { createInferenceSession } from '../../models/inference-session';
import type { ModelFile, ModelStore } from '../../models/model-store';
import { combineVectors, normalizeVector } from '../../models/vector-math';

export interface TextEncoder {
  /** Changes whenever the embeddings would. */
  modelId: string;
  /** Returns a sentence embedding of unit length. */
  encodeText(text: string): Promise<Float32Array>;
  /** True for a whole word of the model's vocabulary. */
  isCommonWord(word: string): boolean;
  release(): Promise<void>;
}

const MODEL = { repository: 'Xenova/all-MiniLM-L6-v2', revision: '751bff37182d3f1213fa05d7196b954e230abad9' };
const WEIGHTS_FILE: ModelFile = {
  ...MODEL,
  fileName: 'onnx/model_quantized.onnx',
  byteCount: 22_972_370,
  sha256: 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
};
const TOKENIZER_FILE: ModelFile = {
  ...MODEL,
  fileName: 'tokenizer.json',
  byteCount: 711_661,
  sha256: 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
};
export const TEXT_ENCODER_FILES = [WEIGHTS_FILE, TOKENIZER_FILE];

const EMBEDDING_SIZE = 384;
const MAX_TOKEN_COUNT = 256;

/** Returns the mean of `vectors`, scaled to unit length. */
export function computeCentroid(vectors: readonly Float32Array[]): Float32Array {
  return normalizeVector(combineVectors(vectors));
}

export async function createTextEncoder(modelStore: ModelStore): Promise<TextEncoder> {
  const [session, tokenizerJson] = await Promise.all([
    // A question is too short to gain from a second thread, and identification needs the other cores.
    modelStore
      .getFilePath(WEIGHTS_FILE)
      .then((filePath) => createInferenceSession(filePath, { threadCount: 1 })),
    modelStore.getFilePath(TOKENIZER_FILE).then((filePath) => readFile(filePath, 'utf8')),
  ]);
  const tokenizer = new Tokenizer(JSON.parse(tokenizerJson), {});

  // Texts are never batched: the model quantises activations per batch, so neighbours would alter an embedding.
  async function encodeText(text: string): Promise<Float32Array> {
    const { ids } = tokenizer.encode(text, { truncation: true, max_length: MAX_TOKEN_COUNT });
    const dims = [1, ids.length];
    const outputs = await session.run({
      input_ids: { data: BigInt64Array.from(ids, BigInt), dims },
      attention_mask: { data: new BigInt64Array(ids.length).fill(1n), dims },
      token_type_ids: { data: new BigInt64Array(ids.length), dims },
    });
    const { data } = outputs.last_hidden_state!;
    return computeCentroid(
      ids.map((_, index) => data.subarray(index * EMBEDDING_SIZE, (index + 1) * EMBEDDING_SIZE)),
    );
  }

  return {
    modelId: WEIGHTS_FILE.sha256,
    encodeText,
    isCommonWord: (word) => tokenizer.token_to_id(word) !== undefined,
    release: session.release,
  };
}
