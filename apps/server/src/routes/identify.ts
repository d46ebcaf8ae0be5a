import { identifyRequestSchema, identifyResponseSchema, LIMITS } from '@lawn/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { AppDependencies } from '../app-dependencies';
import { createDisconnectSignal } from '../http/disconnect-signal';
import { ERROR_RESPONSES, OPTIONAL_PREMIUM_TOKEN } from '../http/openapi';
import { createUploadBudgetHook } from '../http/upload-budget';
import type { InferenceQueue } from '../models/inference-queue';

/** Base64 expands by 4/3. The remainder covers line breaks and lawnContext. */
const BODY_LIMIT_BYTES = Math.ceil(LIMITS.photosPerScan * LIMITS.imageBytes * 1.4);
const UPLOAD_BUDGET_BYTES = 4 * BODY_LIMIT_BYTES;

export const identifyRoute: FastifyPluginAsyncZod<
  AppDependencies & { inferenceQueue: InferenceQueue }
> = async (app, { getIdentificationService, inferenceQueue }) => {
  app.post(
    '/identify',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      preParsing: createUploadBudgetHook(UPLOAD_BUDGET_BYTES),
      schema: {
        summary: 'Identify the plant in one to three photos',
        security: OPTIONAL_PREMIUM_TOKEN,
        body: identifyRequestSchema,
        response: { 200: identifyResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const arrivalTime = performance.now() - reply.elapsedTime;
      const signal = createDisconnectSignal(reply);
      return getIdentificationService().identify(request.body, (task, photoCount) =>
        inferenceQueue.schedule(task, { photoCount, arrivalTime, signal }),
      );
    },
  );
};
