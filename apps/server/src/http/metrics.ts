import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { InferenceQueue } from '../models/inference-queue';
import type { ModelStatus } from '../models/service-loader';

/** Registers GET /metrics. Labels hold only route patterns and status codes, so their number is bounded. */
export function registerMetrics(
  app: FastifyInstance,
  inferenceQueue: InferenceQueue,
  getModelStatus: () => ModelStatus,
): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: () => gauge.set(getValue()),
    });
  }
  registerGauge('models_ready', '1 once all models are loaded.', () =>
    Number(getModelStatus().status === 'ready'),
  );
  registerGauge('inference_queue_photos', 'Photos running or waiting.', () => inferenceQueue.photoCount);
  registerGauge(
    'inference_photo_duration_seconds',
    'Moving average of the service time of one photo.',
    () => inferenceQueue.photoDurationMs / 1000,
  );

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of completed HTTP requests.',
    labelNames: ['route', 'status_code'],
    buckets: [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 30],
    registers: [registry],
  });
  app.addHook('onResponse', async (request, reply) => {
    const labels = { route: request.routeOptions.url ?? 'unmatched', status_code: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });

  app.get(
    '/metrics',
    { logLevel: 'warn', schema: { summary: 'Prometheus metrics' } },
    async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()),
  );
}
