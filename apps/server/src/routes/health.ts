import { healthResponseSchema } from '@lawn/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { AppDependencies } from '../app-dependencies';

export const healthRoute: FastifyPluginAsyncZod<AppDependencies> = async (
  app,
  { configuration, getModelStatus },
) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Model readiness and optional features',
        response: { 200: healthResponseSchema, 503: healthResponseSchema },
      },
    },
    async (_request, reply) => {
      const modelStatus = getModelStatus();
      reply.code(modelStatus.status === 'ready' ? 200 : 503).header('cache-control', 'no-store');
      return {
        ...modelStatus,
        thirdPartyChatProvider: configuration.thirdPartyChatProvider,
        acceptsAnswerReports: configuration.reports !== undefined,
      };
    },
  );
};
