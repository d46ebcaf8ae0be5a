import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits `message` and custom properties, in which libraries quote their input: a question, token or receipt. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, stack = '', message, cause } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    code,
    stack: stack
      .split('\n')
      .slice(message.split('\n').length)
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Returns a JSON logger that records no client address, URL, header or body. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest): object => ({ method: request.method, route: request.routeOptions.url }),
    err: serializeError,
  };
  return pino({ level, serializers }, destination);
}
