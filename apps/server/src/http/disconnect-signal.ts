import type { FastifyReply } from 'fastify';
import { ApiError } from '../api-error';

/**
 * Returns a signal that aborts if the client disconnects before the response is complete. Fastify's
 * `request.signal` follows the request stream, which closes as soon as a POST body has been read.
 */
export function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  function handleClose(): void {
    if (!response.writableEnded)
      controller.abort(new ApiError('invalid_request', 'The client disconnected.'));
  }
  if (response.destroyed) handleClose();
  else response.once('close', handleClose);
  return controller.signal;
}
