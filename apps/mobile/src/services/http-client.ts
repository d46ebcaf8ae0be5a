import { errorResponseSchema, LIMITS } from '@lawn/contract';
import type { ZodType } from 'zod';
import { BackendError, type BackendErrorKind } from './backend-error';

interface RequestOptions<Result> {
  /** Sent as JSON with POST. Without it, the method is GET. */
  body?: unknown;
  accept?: string;
  signal?: AbortSignal;
  getToken?: () => Promise<string | null>;
  /** A status other than 2xx whose body `readResponse` handles. */
  acceptedStatus?: number;
  /** `signal` aborts on a timeout or cancellation. */
  readResponse: (response: Response, signal: AbortSignal) => Promise<Result>;
}

const BUSY_STATUSES = [429, 503, 529];
const ERROR_KIND_BY_CODE: Record<string, BackendErrorKind | undefined> = {
  models_loading: 'models_loading',
  models_unavailable: 'server',
  invalid_image: 'invalid_image',
  image_too_large: 'invalid_image',
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseResponseText<Result>(schema: ZodType<Result>, text: string): Result {
  const result = schema.safeParse(parseJson(text));
  if (!result.success) throw new BackendError('invalid_response', result.error.message);
  return result.data;
}

export function createJsonReader<Result>(schema: ZodType<Result>): (response: Response) => Promise<Result> {
  return async (response) => parseResponseText(schema, await response.text());
}

async function readError(response: Response): Promise<BackendError> {
  const { status } = response;
  // A proxy's error page has no error body.
  const error = errorResponseSchema.safeParse(parseJson(await response.text())).data?.error;
  const statusKind = BUSY_STATUSES.includes(status) ? 'busy' : status < 500 ? 'rejected' : 'server';
  return new BackendError(
    ERROR_KIND_BY_CODE[error?.code ?? ''] ?? statusKind,
    error?.message ?? `HTTP status ${status}`,
    error?.code,
  );
}

async function fetchResult<Result>(
  url: string,
  { body, accept = 'application/json', getToken, acceptedStatus, readResponse }: RequestOptions<Result>,
  signal: AbortSignal,
): Promise<Result> {
  const token = await getToken?.();
  const headers = { Accept: accept, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await fetch(url, {
    headers,
    signal,
    ...(body !== undefined && {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  });
  if (!response.ok && response.status !== acceptedStatus) throw await readError(response);
  return readResponse(response, signal);
}

/** Calls `callback` after `delayMs`, or sooner when `signal` aborts. Returns the function that stops the timer. */
function startTimer(callback: () => void, delayMs: number, signal?: AbortSignal): () => void {
  function stopTimer(): void {
    clearTimeout(timer);
    signal?.removeEventListener('abort', finishTimer);
  }
  function finishTimer(): void {
    stopTimer();
    callback();
  }
  const timer = setTimeout(finishTimer, delayMs);
  signal?.addEventListener('abort', finishTimer);
  return stopTimer;
}

function createAbortError(url: string, signal?: AbortSignal): BackendError {
  return signal?.aborted
    ? new BackendError('cancelled', `The request to ${url} was cancelled`)
    : new BackendError('timeout', `${url} did not answer within ${LIMITS.requestTimeoutMs} ms`);
}

async function attemptRequest<Result>(url: string, options: RequestOptions<Result>): Promise<Result> {
  const { signal } = options;
  if (signal?.aborted) throw createAbortError(url, signal);
  return new Promise((resolve, reject) => {
    // Safari before 17.4 has no AbortSignal.any.
    const controller = new AbortController();
    function abortRequest(): void {
      // Aborting the fetch alone would not end a pending `getToken`.
      reject(createAbortError(url, signal));
      controller.abort();
    }
    fetchResult(url, options, controller.signal)
      .finally(startTimer(abortRequest, LIMITS.requestTimeoutMs, signal))
      .then(resolve, (error: unknown) =>
        reject(error instanceof BackendError ? error : new BackendError('network', String(error))),
      );
  });
}

/** Rejects with a BackendError. Retries once when the backend is busy, and once without a token that it refuses. */
export async function sendRequest<Result>(url: string, options: RequestOptions<Result>): Promise<Result> {
  let { getToken } = options;
  let canRetryWhenBusy = true;
  while (true) {
    try {
      return await attemptRequest(url, { ...options, getToken });
    } catch (error) {
      const { kind, code } = error as BackendError;
      if (code === 'invalid_token' && getToken) {
        getToken = undefined;
      } else if (kind === 'busy' && canRetryWhenBusy) {
        canRetryWhenBusy = false;
        await new Promise<void>((resolve) => startTimer(resolve, LIMITS.busyRetryDelayMs, options.signal));
      } else {
        throw error;
      }
    }
  }
}
