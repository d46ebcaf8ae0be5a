import { hash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../test/create-temporary-directory';
import { startLoopbackServer } from '../../test/start-loopback-server';
import { createModelStore, createModelStoreFromEnvironment } from './model-store';

const CONTENT = Buffer.from(Array.from({ length: 300_000 }, (_, index) => index % 251));

function describeFile(content, fields = {}) {
  const identity = { repository: 'owner/model', revision: 'abc', fileName: 'weights.bin' };
  return { ...identity, byteCount: content.length, sha256: hash('sha256', content), ...fields };
}
const FILE = describeFile(CONTENT);

function sendRange(request, response) {
  const [start, end] = request.headers.range.match(/\d+/g).map(Number);
  response.writeHead(206).end(CONTENT.subarray(start, end + 1));
}

async function createFixture() {
  const handleRequest = vi.fn(sendRange);
  const options = {
    endpoint: await startLoopbackServer(handleRequest),
    cacheDirectory: createTemporaryDirectory(),
    onProgress: vi.fn(),
  };
  const getRanges = () => handleRequest.mock.calls.map(([request]) => request.headers.range);
  return { store: createModelStore(options), options, handleRequest, getRanges };
}

async function expectStoredFile(store, file = FILE) {
  expect(hash('sha256', readFileSync(await store.getFilePath(file)))).toBe(file.sha256);
}

afterEach(() => vi.unstubAllEnvs());

test('downloads a file once for concurrent stores, and reports progress', async () => {
  const { store, options, getRanges } = await createFixture();
  await Promise.all([expectStoredFile(store), expectStoredFile(createModelStore(options))]);
  expect(getRanges()).toEqual(['bytes=0-299999']);
  expect(options.onProgress.mock.calls[0][1]).toBeLessThan(CONTENT.length);
  expect(options.onProgress).toHaveBeenLastCalledWith(FILE, CONTENT.length);
});

test('honours HF_ENDPOINT and MODEL_DIRECTORY, and follows a redirect', async () => {
  const { options, handleRequest } = await createFixture();
  handleRequest.mockImplementationOnce((_request, response) =>
    response.writeHead(302, { location: '/cdn' }).end(),
  );
  const directory = createTemporaryDirectory();
  vi.stubEnv('HF_ENDPOINT', `${options.endpoint}/mirror/`);
  vi.stubEnv('MODEL_DIRECTORY', directory);
  vi.stubEnv('CACHE_DIRECTORY', options.cacheDirectory);

  const filePath = await createModelStoreFromEnvironment().getFilePath(FILE);
  expect(filePath).toBe(path.join(directory, 'owner/model/abc/weights.bin'));
  const urls = handleRequest.mock.calls.map(([request]) => request.url);
  expect(urls).toEqual(['/mirror/owner/model/resolve/abc/weights.bin', '/cdn']);
});

test('resumes an interrupted download in a later run', async () => {
  const { store, options, handleRequest, getRanges } = await createFixture();
  const partialPath = path.join(store.directory, 'owner/model/abc/weights.bin.partial');
  handleRequest
    .mockImplementationOnce(async (_request, response) => {
      response.writeHead(206).write(CONTENT.subarray(0, 1000));
      await vi.waitFor(() => expect(readFileSync(partialPath)).toHaveLength(1000), 20_000);
      response.destroy();
    })
    .mockImplementationOnce((_request, response) => response.writeHead(403).end());
  await expect(store.getFilePath(FILE)).rejects.toThrow('HTTP 403');

  await expectStoredFile(createModelStore(options));
  expect(getRanges()).toEqual(['bytes=0-299999', 'bytes=1000-299999', 'bytes=1000-299999']);
});

test.each([
  ['honours Range', sendRange],
  ['ignores Range', (_request, response) => response.end(CONTENT)],
])('stores only the pinned byte range from a hub that %s', async (_name, sendFile) => {
  const { store, handleRequest, getRanges } = await createFixture();
  handleRequest.mockImplementation(sendFile);
  await expectStoredFile(store, describeFile(CONTENT.subarray(100_000, 180_000), { byteOffset: 100_000 }));
  expect(getRanges()).toEqual(['bytes=100000-179999']);
});

test('retries status 503', async () => {
  const { store, handleRequest } = await createFixture();
  handleRequest.mockImplementationOnce((_request, response) => response.writeHead(503).end());
  await expectStoredFile(store);
});

test('deletes a download with the wrong checksum', async () => {
  const { store, handleRequest } = await createFixture();
  handleRequest.mockImplementationOnce((_request, response) => response.end(Buffer.alloc(CONTENT.length)));
  await expect(store.getFilePath(FILE)).rejects.toThrow(`does not have SHA-256 ${FILE.sha256}`);
  expect(readdirSync(path.join(store.directory, 'owner/model/abc'))).toEqual([]);
  await expectStoredFile(store);
});

test('replaces a stored file that was corrupted', async () => {
  const { store } = await createFixture();
  writeFileSync(await store.getFilePath(FILE), 'corrupt');
  await expectStoredFile(store);
});

test('names the remedies when the hub is unreachable, and needs no hub for a filled directory', async () => {
  const { store, options, handleRequest } = await createFixture();
  await store.getFilePath(FILE);
  handleRequest.mockImplementation((request) => request.socket.resetAndDestroy());
  const offlineOptions = { ...options, cacheDirectory: createTemporaryDirectory() };

  await expect(createModelStore(offlineOptions).getFilePath(FILE)).rejects.toThrow(
    /Cannot download owner\/model\/weights.bin.*HF_ENDPOINT.*download-models.*MODEL_DIRECTORY/,
  );
  await expectStoredFile(createModelStore({ ...offlineOptions, directory: store.directory }));
});

test('names the variables when the directory cannot be created', async () => {
  const { options } = await createFixture();
  const directory = path.join(createTemporaryDirectory({ file: '' }), 'file');
  await expect(createModelStore({ ...options, directory }).getFilePath(FILE)).rejects.toThrow(
    /ENOTDIR.*MODEL_DIRECTORY/,
  );
});
