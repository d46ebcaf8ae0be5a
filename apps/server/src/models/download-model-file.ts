import { createWriteStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import pRetry, { AbortError } from 'p-retry';
import { formatModelName, ModelStoreError, type ModelFile, type ProgressListener } from './model-file';

interface Download {
  file: ModelFile;
  endpoint: string;
  outputPath: string;
  onProgress: ProgressListener;
}

const RETRY_OPTIONS = { retries: 4, minTimeout: 250 };

async function appendMissingBytes({ file, endpoint, outputPath, onProgress }: Download): Promise<void> {
  let storedByteCount = statSync(outputPath, { throwIfNoEntry: false })?.size ?? 0;
  if (storedByteCount >= file.byteCount) return;

  const startOffset = (file.byteOffset ?? 0) + storedByteCount;
  const endOffset = (file.byteOffset ?? 0) + file.byteCount;
  const url = `${endpoint}/${file.repository}/resolve/${file.revision}/${file.fileName}`;
  const { ok, status, body } = await fetch(url, {
    headers: { range: `bytes=${startOffset}-${endOffset - 1}` },
  });
  if (!ok || !body) {
    await body?.cancel();
    const error = new Error(`HTTP ${status}`);
    throw status === 429 || status >= 500 ? error : new AbortError(error);
  }

  await pipeline(
    async function* () {
      // A mirror that ignores Range sends the file from its first byte.
      let chunkOffset = status === 206 ? startOffset : 0;
      for await (const chunk of body as AsyncIterable<Uint8Array>) {
        const bytes = chunk.subarray(Math.max(0, startOffset - chunkOffset), endOffset - chunkOffset);
        yield bytes;
        storedByteCount += bytes.length;
        onProgress(file, storedByteCount);
        chunkOffset += chunk.length;
        if (chunkOffset >= endOffset) return;
      }
      throw new Error(`response ended after ${storedByteCount} of ${file.byteCount} bytes`);
    },
    createWriteStream(outputPath, { flags: 'a' }),
  );
}

/** Downloads `file` to `outputPath`, continuing after any bytes that `outputPath` already holds. */
export async function downloadModelFile(download: Download): Promise<void> {
  try {
    await pRetry(() => appendMissingBytes(download), RETRY_OPTIONS);
  } catch (error) {
    const { message, cause, syscall } = error as NodeJS.ErrnoException;
    if (syscall) throw error;
    throw new ModelStoreError(
      `Cannot download ${formatModelName(download.file)} from ${new URL(download.endpoint).origin} ` +
        `(${(cause as NodeJS.ErrnoException | undefined)?.code ?? message}). Check the network connection, ` +
        'set HF_ENDPOINT to a mirror, or run "npm run download-models" on a connected machine and set ' +
        'MODEL_DIRECTORY to a copy of its output.',
    );
  }
}
