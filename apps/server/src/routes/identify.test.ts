import { once } from 'node:events';
import { connect } from 'node:net';
import { LIMITS } from '@lawn/contract';
import { expect, test, vi } from 'vitest';
import { createDeferred } from '../../test/create-deferred';
import { CHAT_REQUEST, createTestApp, IDENTIFY_RESPONSE } from '../../test/create-test-app';

/** Returns a listening app whose inference tasks block until `releaseTasks` is called. */
async function createBlockedApp() {
  const { app, identify, listen, getLog } = await createTestApp();
  const result = createDeferred();
  const runTask = vi.fn(() => result.promise);
  identify.mockImplementation(({ image }, schedule) => schedule(() => runTask(image), 1));
  return {
    app,
    runTask,
    getLog,
    postJson: await listen(),
    releaseTasks: () => result.resolve(IDENTIFY_RESPONSE),
    waitForQueueLength: (length) =>
      vi.waitUntil(
        async () => (await app.inject('/metrics')).body.includes(`\ninference_queue_photos ${length}\n`),
        20_000,
      ),
  };
}

test('accepts three images of the maximum size', async () => {
  const postJson = await (await createTestApp()).listen();
  const image = Buffer.alloc(LIMITS.imageBytes).toString('base64');
  const response = await postJson('/identify', { image, additionalImages: [image, image] });
  expect(await response.json()).toEqual(IDENTIFY_RESPONSE);
});

test('a client that uploads an oversized body receives the 413 response', async () => {
  const postJson = await (await createTestApp()).listen();
  const response = await postJson('/identify', { image: 'A'.repeat(50_000_000) });
  expect([response.status, (await response.json()).error.code]).toEqual([413, 'body_too_large']);
});

test('a full queue answers busy with Retry-After, while chat still works', async () => {
  const { postJson, releaseTasks } = await createBlockedApp();
  const scans = Array.from({ length: 20 }, () => postJson('/identify', { image: 'AAAA' }));
  const rejection = await Promise.race(scans);
  expect([rejection.status, (await rejection.json()).error.code]).toEqual([503, 'busy']);
  expect(Number(rejection.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await postJson('/chat', CHAT_REQUEST)).status).toBe(200);

  releaseTasks();
  expect(new Set((await Promise.all(scans)).map(({ status }) => status))).toEqual(new Set([200, 503]));
});

test('drops the queued task of a client that disconnected', async () => {
  const { postJson, runTask, releaseTasks, waitForQueueLength, getLog } = await createBlockedApp();
  const firstScan = postJson('/identify', { image: 'first' });
  await waitForQueueLength(1);
  const controller = new AbortController();
  const cancelledScan = postJson('/identify', { image: 'cancelled' }, { signal: controller.signal });
  await waitForQueueLength(2);
  controller.abort();
  await expect(cancelledScan).rejects.toThrow('aborted');
  await waitForQueueLength(1);

  releaseTasks();
  expect((await firstScan).status).toBe(200);
  expect(runTask.mock.calls).toEqual([['first']]);
  expect(getLog()).not.toContain('Unexpected error');
});

test('shutdown answers running and queued scans, and does not wait for unused connections', async () => {
  const { app, postJson, releaseTasks, waitForQueueLength } = await createBlockedApp();
  await once(connect(app.server.address().port, '127.0.0.1'), 'connect');
  const scans = [postJson('/identify', { image: 'first' }), postJson('/identify', { image: 'second' })];
  await waitForQueueLength(2);

  const shutdown = app.close();
  await vi.waitUntil(() => !app.server.listening, 20_000);
  releaseTasks();
  for (const scan of scans) expect(await (await scan).json()).toEqual(IDENTIFY_RESPONSE);
  await shutdown;
});
