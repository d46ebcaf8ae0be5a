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
  readResponse: (response: Response) => Promise<Result>;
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

async function attemptRequest<Result>(url: string, options: RequestOptions<Result>): Promise<Result> {
  const { body, accept = 'application/json', signal, getToken, acceptedStatus, readResponse } = options;
  // Hermes has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, LIMITS.requestTimeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const token = await getToken?.();
    const headers = { Accept: accept, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(url, {
      headers,
      signal: controller.signal,
      ...(body !== undefined && {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    });
    if (!response.ok && response.status !== acceptedStatus) throw await readError(response);
    return await readResponse(response);
  } catch (error) {
    if (signal?.aborted) throw new BackendError('cancelled', `The request to ${url} was cancelled`);
    if (controller.signal.aborted) {
      throw new BackendError('timeout', `${url} did not answer within ${LIMITS.requestTimeoutMs} ms`);
    }
    throw error instanceof BackendError ? error : new BackendError('network', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Rejects with a BackendError. Retries once when the backend is busy, or without a token that it refuses. */
export async function sendRequest<Result>(url: string, options: RequestOptions<Result>): Promise<Result> {
  try {
    return await attemptRequest(url, options);
  } catch (error) {
    const { kind, code } = error as BackendError;
    if (code === 'invalid_token') return attemptRequest(url, { ...options, getToken: undefined });
    if (kind !== 'busy') throw error;
    await new Promise((resolve) => setTimeout(resolve, LIMITS.busyRetryDelayMs));
    return attemptRequest(url, options);
  }
}
