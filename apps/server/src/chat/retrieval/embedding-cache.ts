import { createHash, randomUUID } from 'node:crypto';
import { access, constants, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import lockfile, { type LockOptions } from 'proper-lockfile';
import type { TextEncoder } from './text-encoder';

type EmbeddingsByHash = Map<string, Float32Array>;
type Encoder = Pick<TextEncoder, 'modelId' | 'encodeText'>;

const CACHE_FILE_NAME = 'chat-embeddings.bin';

const LOCK_OPTIONS: LockOptions = {
  realpath: false,
  stale: 30_000,
  retries: { retries: 3600, factor: 1, minTimeout: 250 },
  // The lock only saves duplicate work, so its loss is harmless.
  onCompromised: () => {},
};

async function readCache(filePath: string): Promise<EmbeddingsByHash> {
  try {
    return new Map(deserialize(await readFile(filePath)));
  } catch {
    // A missing or damaged file is rebuilt.
    return new Map();
  }
}

/** Of several processes that start together, one encodes and the others wait for its file. */
async function updateCache(
  filePath: string,
  textsByHash: ReadonlyMap<string, string>,
  encoder: Encoder,
): Promise<EmbeddingsByHash> {
  // The lock would retry a permission error until its timeout.
  await access(path.dirname(filePath), constants.W_OK);
  const releaseLock = await lockfile.lock(filePath, LOCK_OPTIONS);
  try {
    const cachedEmbeddings = await readCache(filePath);
    const embeddings: EmbeddingsByHash = new Map();
    for (const [hash, text] of textsByHash)
      embeddings.set(hash, cachedEmbeddings.get(hash) ?? (await encoder.encodeText(text)));
    // The rename keeps a concurrent process from reading a partial file.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await writeFile(temporaryPath, serialize(embeddings));
    await rename(temporaryPath, filePath);
    return embeddings;
  } finally {
    // Releasing a compromised lock rejects.
    await releaseLock().catch(() => {});
  }
}

/** Returns the embedding of each text, and encodes only those that `cacheDirectory` does not hold. */
export async function loadEmbeddings(
  texts: readonly string[],
  encoder: Encoder,
  cacheDirectory: string,
): Promise<Map<string, Float32Array>> {
  const filePath = path.join(cacheDirectory, CACHE_FILE_NAME);
  const textsByHash = new Map(
    texts.map((text) => [createHash('sha256').update(encoder.modelId).update(text).digest('base64'), text]),
  );
  const cachedEmbeddings = await readCache(filePath);
  const embeddings = [...textsByHash.keys()].every((hash) => cachedEmbeddings.has(hash))
    ? cachedEmbeddings
    : await updateCache(filePath, textsByHash, encoder);
  return new Map([...textsByHash].map(([hash, text]) => [text, embeddings.get(hash)!]));
}
