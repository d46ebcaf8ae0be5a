import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@lawn/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import packageManifest from '../../package.json';

export const ERROR_RESPONSES = {
  '4xx': errorResponseSchema.describe('The request is invalid or rate limited.'),
  '5xx': errorResponseSchema.describe('The server cannot answer the request at present.'),
};

/** Marks a route that takes an optional Premium token and rejects an invalid one. */
export const OPTIONAL_PREMIUM_TOKEN: FastifySchema['security'] = [{}, { premiumToken: [] }];

/** Registers GET /openapi.json, which describes the routes registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lawn grass and weed identification API', version: packageManifest.version },
      components: {
        securitySchemes: { premiumToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
