import { Transform } from 'node:stream';
import { LIMITS } from '@lawn/contract';
import type { preParsingAsyncHookHandler } from 'fastify';
import { ApiError } from '../api-error';

/**
 * Returns a hook that answers `busy` once unanswered requests hold more than `maxByteCount` body bytes in total.
 * It counts received bytes rather than Content-Length, so that an idle connection reserves nothing.
 */
export function createUploadBudgetHook(maxByteCount: number): preParsingAsyncHookHandler {
  let totalByteCount = 0;

  return async (_request, { raw: response }, payload) => {
    let requestByteCount = 0;
    response.once('close', () => {
      totalByteCount -= requestByteCount;
    });
    const counter = new Transform({
      transform(chunk: Buffer, _encoding, callback): void {
        if (response.destroyed) return callback();
        if (totalByteCount + chunk.length > maxByteCount) {
          const message = 'The server holds too many uploads.';
          return callback(new ApiError('busy', message, LIMITS.busyRetryDelayMs / 1000));
        }
        totalByteCount += chunk.length;
        requestByteCount += chunk.length;
        callback(null, chunk);
      },
    });
    // Fastify does not listen to a stream whose Content-Length it has rejected.
    return payload.pipe(counter).on('error', () => {});
  };
}
