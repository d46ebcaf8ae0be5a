import { LIMITS } from '@lawn/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { InferenceQueue } from './inference-queue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Resolves with the outcome and the simulated latency of a task that takes `durationMs`. */
async function submitTask(queue, durationMs, options = {}) {
  const arrivalTime = performance.now();
  const task = vi.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
  const signal = new AbortController().signal;
  const error = await queue
    .schedule(task, { photoCount: 1, arrivalTime, signal, ...options })
    .catch((reason) => reason);
  return { error, hasRun: task.mock.calls.length > 0, latencyMs: performance.now() - arrivalTime };
}

async function settleTasks(tasks) {
  await vi.runAllTimersAsync();
  return Promise.all(tasks);
}

async function createMeasuredQueue(durationMs) {
  const queue = new InferenceQueue();
  for (let index = 0; index < 30; index += 1) await settleTasks([submitTask(queue, durationMs)]);
  return queue;
}

test('runs tasks one at a time in arrival order', async () => {
  const queue = new InferenceQueue();
  const results = await settleTasks([300, 200, 100].map((durationMs) => submitTask(queue, durationMs)));
  expect(results.map(({ latencyMs }) => latencyMs)).toEqual([300, 500, 600]);
});

test.each([
  [300, 1, 66],
  [1500, 1, 13],
  [1500, 3, 4],
])(
  'at %i ms a photo and %i photos a scan, admits %i of 100 scans',
  async (photoMs, photoCount, expectedCount) => {
    const queue = await createMeasuredQueue(photoMs);
    const results = await settleTasks(
      Array.from({ length: 100 }, () => submitTask(queue, photoMs * photoCount, { photoCount })),
    );
    expect(results.filter(({ error }) => !error)).toHaveLength(expectedCount);
    expect(results.at(-1)).toMatchObject({ error: { code: 'busy' }, hasRun: false, latencyMs: 0 });
    expect(results.at(-1).error.retryAfterSeconds).toBe(Math.ceil(photoMs / 1000));
  },
);

test('counts upload time against the request timeout', async () => {
  const queue = new InferenceQueue();
  const [, result] = await settleTasks([
    submitTask(queue, 1000),
    submitTask(queue, 1000, { arrivalTime: performance.now() - 19_000 }),
  ]);
  expect(result.error.code).toBe('busy');
});

test('evicts tasks behind a stalled one, and admits tasks again once idle', async () => {
  const queue = new InferenceQueue();
  const [, evicted] = await settleTasks([submitTask(queue, 120_000), submitTask(queue, 100)]);
  expect(evicted.error.code).toBe('busy');
  expect(evicted.latencyMs).toBeLessThan(LIMITS.requestTimeoutMs);
  expect(await settleTasks([submitTask(queue, 100)])).toMatchObject([{ error: undefined }]);
});

test('drops an aborted waiting task, but starts nothing while an aborted task still runs', async () => {
  const queue = new InferenceQueue();
  const controller = new AbortController();
  const { signal } = controller;
  const tasks = [
    submitTask(queue, 100, { signal }),
    submitTask(queue, 100, { signal }),
    submitTask(queue, 100),
  ];
  controller.abort();
  tasks.push(submitTask(queue, 100, { signal }));
  expect(queue.photoCount).toBe(2);
  const results = await settleTasks(tasks);
  expect(results.map(({ hasRun }) => hasRun)).toEqual([true, false, true, false]);
  expect(results[2].latencyMs).toBe(200);
});

test('a failed task affects neither the estimate nor later tasks', async () => {
  const queue = await createMeasuredQueue(1000);
  const options = { photoCount: 1, arrivalTime: performance.now(), signal: new AbortController().signal };
  await expect(queue.schedule(() => Promise.reject(new Error('failure')), options)).rejects.toThrow(
    'failure',
  );
  expect(queue.photoDurationMs).toBeCloseTo(1000, 0);
  expect(await settleTasks([submitTask(queue, 100)])).toMatchObject([{ error: undefined }]);
});

test('every task of a burst settles within the request timeout when service time varies', async () => {
  const durations = fc.array(fc.integer({ min: 50, max: 5000 }), { minLength: 30, maxLength: 100 });
  const property = fc.asyncProperty(durations, async (durationsMs) => {
    const queue = await createMeasuredQueue(200);
    const results = await settleTasks(durationsMs.map((durationMs) => submitTask(queue, durationMs)));
    expect(Math.max(...results.map(({ latencyMs }) => latencyMs))).toBeLessThan(LIMITS.requestTimeoutMs);
    expect(queue.photoCount).toBe(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
