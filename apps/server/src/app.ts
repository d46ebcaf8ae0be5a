import cors from '@fastify/cors';
import { LIMITS } from '@lawn/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { ApiError } from './api-error';
import type { AppDependencies } from './app-dependencies';
import { registerConnectionDrain } from './http/connection-drain';
import { handleConnectionError, handleError } from './http/error-handler';
import { registerMetrics } from './http/metrics';
import { registerOpenApi } from './http/openapi';
import { registerRateLimit } from './http/rate-limit';
import { registerSecurityHeaders } from './http/security-headers';
import { isHtmlNavigation, registerWebApp } from './http/web-app';
import { InferenceQueue } from './models/inference-queue';
import { chatRoute } from './routes/chat';
import { entitlementRoute } from './routes/entitlement';
import { healthRoute } from './routes/health';
import { identifyRoute } from './routes/identify';
import { reportsRoute } from './routes/reports';

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { configuration, logger, entitlementService, getModelStatus } = dependencies;
  const { corsOrigins, rateLimits, trustedProxies, webDirectory } = configuration;
  const inferenceQueue = new InferenceQueue();

  const app = Fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies,
    requestTimeout: 2 * LIMITS.requestTimeoutMs,
    // A request that arrives on an open connection during shutdown is answered normally.
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleConnectionError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.removeContentTypeParser('text/plain');

  registerConnectionDrain(app);
  await registerSecurityHeaders(app);
  if (corsOrigins)
    await app.register(cors, { origin: corsOrigins, exposedHeaders: ['retry-after'], maxAge: 7200 });
  await registerOpenApi(app);
  registerMetrics(app, inferenceQueue, getModelStatus);
  await app.register(healthRoute, dependencies);

  await app.register(async (limitedScope) => {
    await registerRateLimit(limitedScope, rateLimits, entitlementService.verifyToken);
    await limitedScope.register(identifyRoute, { ...dependencies, inferenceQueue });
    await limitedScope.register(chatRoute, dependencies);
    await limitedScope.register(entitlementRoute, dependencies);
    await limitedScope.register(reportsRoute, dependencies);
  });

  if (webDirectory) await registerWebApp(app, webDirectory);
  app.setNotFoundHandler(async (request, reply) => {
    if (webDirectory && isHtmlNavigation(request)) return reply.sendFile('index.html');
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}. See /openapi.json.`);
  });
  return app;
}
