import type { HealthResponse } from '@lawn/contract';
import pRetry from 'p-retry';
import type { BaseLogger } from 'pino';
import { ApiError } from '../api-error';
import { ModelStoreError, type ModelFile, type ProgressListener } from './model-file';

export type ModelStatus = Pick<HealthResponse, 'status' | 'progress' | 'message'>;

interface Closable {
  close(): unknown;
}

interface Entry<Service extends Closable = Closable> {
  files: readonly ModelFile[];
  service?: Service;
  failureMessage?: string;
}

export interface ServiceLoader {
  /** Starts loading. The returned getter throws `models_loading` or `models_unavailable` until that succeeds. */
  loadService<Service extends Closable>(
    name: string,
    files: readonly ModelFile[],
    createService: () => Promise<Service>,
  ): () => Service;
  recordProgress: ProgressListener;
  getStatus(): ModelStatus;
  close(): Promise<void>;
}

const RETRY_OPTIONS = { retries: Infinity, minTimeout: 5_000, maxTimeout: 60_000 };
const RETRY_AFTER_SECONDS = 5;
/** Graph construction follows the last downloaded byte. */
const MAX_LOADING_PROGRESS = 0.99;

/** Loads model-backed services in the background, independently of each other, and retries failures. */
export function createServiceLoader(logger: BaseLogger): ServiceLoader {
  const entries: Entry[] = [];
  const storedByteCounts = new Map<string, number>();
  const abortController = new AbortController();

  async function loadEntry(
    name: string,
    entry: Entry,
    createService: () => Promise<Closable>,
  ): Promise<void> {
    try {
      entry.service = await createService();
    } catch (error) {
      logger.error({ err: error }, `Cannot load the ${name} model: ${(error as Error).message}`);
      entry.failureMessage =
        error instanceof ModelStoreError
          ? error.message
          : `Cannot load the ${name} model. The server log states the cause.`;
      throw error;
    }
    entry.failureMessage = undefined;
    logger.info(`The ${name} model is ready`);
    if (abortController.signal.aborted) await entry.service.close();
  }

  return {
    loadService<Service extends Closable>(
      name: string,
      files: readonly ModelFile[],
      createService: () => Promise<Service>,
    ): () => Service {
      const entry: Entry<Service> = { files };
      entries.push(entry);
      pRetry(() => loadEntry(name, entry, createService), {
        ...RETRY_OPTIONS,
        signal: abortController.signal,
      })
        // loadEntry has already logged and recorded each failure.
        .catch(() => {});

      return () => {
        if (entry.service) return entry.service;
        throw entry.failureMessage
          ? new ApiError('models_unavailable', entry.failureMessage, RETRY_AFTER_SECONDS)
          : new ApiError('models_loading', `The ${name} model is still loading.`, RETRY_AFTER_SECONDS);
      };
    },

    recordProgress(file, storedByteCount) {
      storedByteCounts.set(file.sha256, storedByteCount);
      const isDownloading = storedByteCount > 0 && storedByteCount < file.byteCount;
      const entry = entries.find(({ files }) => files.some(({ sha256 }) => sha256 === file.sha256));
      if (entry && isDownloading) entry.failureMessage = undefined;
    },

    getStatus() {
      if (entries.every(({ service }) => service)) return { status: 'ready', progress: 1, message: null };
      const files = entries.flatMap((entry) => entry.files);
      const storedTotal = files.reduce((sum, file) => sum + (storedByteCounts.get(file.sha256) ?? 0), 0);
      const expectedTotal = files.reduce((sum, file) => sum + file.byteCount, 0);
      const message = entries.find((entry) => entry.failureMessage)?.failureMessage ?? null;
      return {
        status: message ? 'failed' : 'loading',
        progress: Math.min(storedTotal / expectedTotal, MAX_LOADING_PROGRESS),
        message,
      };
    },

    async close() {
      abortController.abort();
      await Promise.all(entries.map(({ service }) => service?.close()));
    },
  };
}
