import { createHash, randomUUID } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { TextEncoder } from './text-encoder';

type EmbeddingsByHash = Map<string, Float32Array>;

const CACHE_FILE_NAME = 'chat-embeddings.bin';

async function readCache(filePath: string): Promise<EmbeddingsByHash> {
  try {
    return new Map(deserialize(await readFile(filePath)));
  } catch {
    // A missing or damaged file is rebuilt.
    return new Map();
  }
}

/** Returns the embedding of each text, and encodes only those that `cacheDirectory` does not hold. */
export async function loadEmbeddings(
  texts: readonly string[],
  encoder: Pick<TextEncoder, 'modelId' | 'encodeText'>,
  cacheDirectory: string,
): Promise<Map<string, Float32Array>> {
  const filePath = path.join(cacheDirectory, CACHE_FILE_NAME);
  const cachedEmbeddings = await readCache(filePath);
  const embeddingsByHash: EmbeddingsByHash = new Map();
  const embeddingsByText = new Map<string, Float32Array>();
  for (const text of new Set(texts)) {
    const hash = createHash('sha256').update(encoder.modelId).update(text).digest('base64');
    const embedding = cachedEmbeddings.get(hash) ?? (await encoder.encodeText(text));
    embeddingsByHash.set(hash, embedding);
    embeddingsByText.set(text, embedding);
  }
  if ([...embeddingsByHash.keys()].some((hash) => !cachedEmbeddings.has(hash))) {
    // The rename keeps a concurrent process from reading a partial file.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await writeFile(temporaryPath, serialize(embeddingsByHash));
    await rename(temporaryPath, filePath);
  }
  return embeddingsByText;
}
