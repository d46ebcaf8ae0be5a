import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@lawn/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError } from '../api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;
const DISCARD_TIMEOUT_MS = 1_000;

/** Converts any failure to one that is safe to send. An unexpected one is logged, and its details are hidden. */
export function convertToApiError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(
        ({ instancePath, message }) => `${instancePath.slice(1).replaceAll('/', '.') || 'body'}: ${message}`,
      );
    return new ApiError('invalid_request', issues.join('; '));
  }

  const { code, statusCode, message } = error as FastifyError;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      'body_too_large',
      `The request body exceeds ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new ApiError('unsupported_media_type', 'Content-Type must be application/json.');
  }
  if (statusCode && statusCode >= 400 && statusCode < 500) return new ApiError('invalid_request', message);

  request.log.error({ err: error }, 'Unexpected error');
  return new ApiError('internal_error', `Internal server error in request ${request.id}.`);
}

export function formatErrorResponse({ code, message }: ApiError): ErrorResponse {
  return { error: { code, message } };
}

/** Closing a socket that has unread data resets it, and the client would lose the error response. */
async function discardRequestBody(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.removeHeader('connection');
  const signal = AbortSignal.timeout(DISCARD_TIMEOUT_MS);
  // After the timeout, Node discards the remainder while the response is sent.
  await finished(request.raw.unpipe().resume(), { signal }).catch(() => {});
}

export async function handleError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const apiError = convertToApiError(error, request);
  await discardRequestBody(request, reply);
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  return reply.code(HTTP_STATUS_BY_ERROR_CODE[apiError.code]).send(formatErrorResponse(apiError));
}

/** Answers a request that Node's HTTP parser rejected, for which no reply object exists. */
export function handleConnectionError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const apiError = new ApiError('invalid_request', `Malformed or incomplete HTTP request (${error.code}).`);
    const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];
    const body = JSON.stringify(formatErrorResponse(apiError));
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
