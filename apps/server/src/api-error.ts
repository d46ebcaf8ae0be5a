import type { ErrorCode } from '@lawn/contract';

/** A failure that the error handler sends to the client as `{ error: { code, message } }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
