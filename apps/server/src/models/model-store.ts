import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import envPaths from 'env-paths';
import pRetry from 'p-retry';
import lockfile from 'proper-lockfile';
import { z } from 'zod';
import { httpUrlSchema, parseEnvironment } from '../parse-environment';
import { downloadModelFile } from './download-model-file';
import { formatModelName, ModelStoreError, type ModelFile, type ProgressListener } from './model-file';
import { createProgressBar } from './progress-bar';
import { verifyChecksum } from './verify-checksum';

export type { ModelFile };

export interface ModelStore {
  /** Holds the pinned files. It may be read-only once it has them all. */
  directory: string;
  /** Writable, for files derived from the pinned ones. It exists once `getFilePath` has resolved. */
  cacheDirectory: string;
  /** Returns the local path of the verified `file`, downloading it first if necessary. */
  getFilePath(file: ModelFile): Promise<string>;
}

interface ModelStoreOptions {
  directory?: string;
  cacheDirectory?: string;
  endpoint?: string;
  /** Also called with `file.byteCount` for a file that is already stored, and with 0 after a failure. */
  onProgress?: ProgressListener;
}

export const modelEnvironmentSchema = z.object({
  MODEL_DIRECTORY: z.string().optional(),
  CACHE_DIRECTORY: z.string().optional(),
  HF_ENDPOINT: httpUrlSchema.optional(),
});

const LOCK_RETRY_DELAY_MS = 500;

async function acquireLock(filePath: string): Promise<() => Promise<void>> {
  return pRetry(
    // A lock is compromised when its holder stalls for `stale` ms. The checksum detects any resulting damage.
    () => lockfile.lock(filePath, { realpath: false, stale: 30_000, update: 2_000, onCompromised: () => {} }),
    {
      retries: Infinity,
      factor: 1,
      minTimeout: LOCK_RETRY_DELAY_MS,
      shouldRetry: ({ error }) => (error as NodeJS.ErrnoException).code === 'ELOCKED',
    },
  );
}

export function createModelStore(options: ModelStoreOptions = {}): ModelStore {
  const cacheDirectory = path.resolve(
    options.cacheDirectory ?? envPaths('grass-identification', { suffix: '' }).cache,
  );
  const directory = path.resolve(options.directory ?? path.join(cacheDirectory, 'models'));
  const endpoint = (options.endpoint ?? 'https://huggingface.co').replace(/\/+$/, '');
  const onProgress = options.onProgress ?? ((): void => {});

  async function isVerified(filePath: string, file: ModelFile): Promise<boolean> {
    return (
      existsSync(filePath) && verifyChecksum(filePath, file.sha256, path.join(cacheDirectory, 'verified'))
    );
  }

  async function storeFile(file: ModelFile, filePath: string): Promise<void> {
    await mkdir(path.dirname(filePath), { recursive: true });
    const releaseLock = await acquireLock(filePath);
    try {
      if (await isVerified(filePath, file)) return;
      const outputPath = `${filePath}.partial`;
      await downloadModelFile({ file, endpoint, outputPath, onProgress });
      if (!(await isVerified(outputPath, file))) {
        await rm(outputPath);
        throw new ModelStoreError(
          `The download of ${formatModelName(file)} does not have SHA-256 ${file.sha256} and was deleted. ` +
            'Check HF_ENDPOINT and any proxy, then try again.',
        );
      }
      await rename(outputPath, filePath);
    } finally {
      // Releasing a compromised lock rejects.
      await releaseLock().catch(() => {});
    }
  }

  async function getFilePath(file: ModelFile): Promise<string> {
    const rangeSuffix = file.byteOffset === undefined ? '' : `.${file.byteOffset}+${file.byteCount}`;
    const filePath = path.join(directory, file.repository, file.revision, file.fileName + rangeSuffix);
    try {
      if (!(await isVerified(filePath, file))) await storeFile(file, filePath);
    } catch (error) {
      onProgress(file, 0);
      if (error instanceof ModelStoreError) throw error;
      throw new ModelStoreError(
        `Cannot read or store a verified copy of ${formatModelName(file)} ` +
          `(${(error as NodeJS.ErrnoException).code}). Check the free space and permissions of MODEL_DIRECTORY ` +
          'and CACHE_DIRECTORY. A read-only MODEL_DIRECTORY needs the whole output of "npm run download-models".',
        { cause: error },
      );
    }
    onProgress(file, file.byteCount);
    return filePath;
  }

  return { directory, cacheDirectory, getFilePath };
}

/** Returns the store that MODEL_DIRECTORY, CACHE_DIRECTORY and HF_ENDPOINT configure, with a progress bar. */
export function createModelStoreFromEnvironment(onProgress?: ProgressListener): ModelStore {
  const environment = parseEnvironment(modelEnvironmentSchema, process.env);
  const updateProgressBar = createProgressBar();
  return createModelStore({
    directory: environment.MODEL_DIRECTORY,
    cacheDirectory: environment.CACHE_DIRECTORY,
    endpoint: environment.HF_ENDPOINT,
    onProgress: (file, storedByteCount) => {
      updateProgressBar(file, storedByteCount);
      onProgress?.(file, storedByteCount);
    },
  });
}
