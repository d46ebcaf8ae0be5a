import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../test/create-temporary-directory';
import { sendJson, startLoopbackServer } from '../test/start-loopback-server';

const WAIT_OPTIONS = { timeout: 120_000, interval: 200 };
vi.setConfig({ testTimeout: 2 * WAIT_OPTIONS.timeout });

/** Starts the production entry point with an empty model cache and a hub that has no files. */
async function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, 'server.ts')], {
    env: {
      PORT: '0',
      CACHE_DIRECTORY: createTemporaryDirectory(),
      HF_ENDPOINT: await startLoopbackServer((_request, response) => sendJson(response, 404, {})),
      ...environment,
    },
  });
  const exit = once(child, 'close');
  onTestFinished(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, exit, getOutput: () => output };
}

test('serves the web app and reports the remedy when the download fails, then exits on SIGTERM', async () => {
  const { child, exit, getOutput } = await spawnServer({
    WEB_DIRECTORY: createTemporaryDirectory({ 'index.html': 'app' }),
  });
  const origin = await vi.waitUntil(() => getOutput().match(/listening at ([^"]+)/)?.[1], WAIT_OPTIONS);
  await expect
    .poll(async () => (await fetch(`${origin}/health`)).json(), WAIT_OPTIONS)
    .toMatchObject({ status: 'failed', message: expect.stringContaining('HF_ENDPOINT') });
  expect(await (await fetch(origin)).text()).toBe('app');

  child.kill('SIGTERM');
  expect(await exit).toEqual([0, null]);
});

test('exits with a message that names PORT when the port is in use', async () => {
  const { port } = new URL(await startLoopbackServer());
  const { exit, getOutput } = await spawnServer({ PORT: port });
  expect(await exit).toEqual([1, null]);
  expect(getOutput()).toMatch(/PORT: Cannot listen on .*EADDRINUSE/);
});
