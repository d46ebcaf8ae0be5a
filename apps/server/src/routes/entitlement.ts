import { entitlementRequestSchema, entitlementResponseSchema } from '@lawn/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { AppDependencies } from '../app-dependencies';
import { ERROR_RESPONSES } from '../http/openapi';

export const entitlementRoute: FastifyPluginAsyncZod<AppDependencies> = async (
  app,
  { entitlementService },
) => {
  app.post(
    '/entitlement',
    {
      schema: {
        summary: 'Validate a store purchase and issue a Premium token',
        body: entitlementRequestSchema,
        response: { 200: entitlementResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => entitlementService.validatePurchase(request.body),
  );
};
