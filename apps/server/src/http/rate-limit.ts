import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../api-error';

declare module 'fastify' {
  interface FastifyRequest {
    /** The subject of the request's valid Premium token, if it has one. */
    subscriberId: string | null;
  }
}

export interface RateLimits {
  freePerMinute: number;
  premiumPerMinute: number;
}

const TRACKED_CLIENT_COUNT = 100_000;

/** One IPv6 subscriber controls a whole /64 prefix. */
function getAddressKey(address: string): string {
  // Some proxies append the client's port to X-Forwarded-For.
  const host = address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const parsedAddress = ipaddr.process(host);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];
}

/** Limits the routes of `scope` per Premium subscription, or else per client address. */
export async function registerRateLimit(
  scope: FastifyInstance,
  limits: RateLimits,
  verifyToken: (token: string) => Promise<string | null>,
): Promise<void> {
  scope.decorateRequest('subscriberId', null);
  scope.addHook('onRequest', async (request) => {
    const token = getBearerToken(request);
    if (token) request.subscriberId = await verifyToken(token);
  });

  await scope.register(rateLimit, {
    timeWindow: '1 minute',
    cache: TRACKED_CLIENT_COUNT,
    // `ip` is undefined once the socket is closed.
    keyGenerator: (request) => request.subscriberId ?? getAddressKey(request.ip ?? ''),
    max: (request) => (request.subscriberId ? limits.premiumPerMinute : limits.freePerMinute),
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `This client exceeded ${max} requests per minute.`),
  });

  // Runs after the limiter, so that requests with an invalid token are counted.
  scope.addHook('preParsing', async (request) => {
    const acceptsToken = request.routeOptions.schema?.security !== undefined;
    if (acceptsToken && getBearerToken(request) && !request.subscriberId) {
      throw new ApiError(
        'invalid_token',
        'The Premium token is invalid or has expired. Renew it with POST /entitlement, or omit it.',
      );
    }
  });
}
