import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDeferred } from '../../test/create-deferred';
import { createLogger } from '../logger';
import { ModelStoreError } from './model-file';
import { createServiceLoader } from './service-loader';

const SMALL_FILE = { sha256: 'small', byteCount: 100 };
const LARGE_FILE = { sha256: 'large', byteCount: 900 };
let loader;
let service;

beforeEach(() => {
  vi.useFakeTimers();
  loader = createServiceLoader(createLogger('silent'));
  service = { close: vi.fn() };
});
afterEach(() => vi.useRealTimers());

test('a small model is usable while a large one downloads', async () => {
  const download = createDeferred();
  const getSmallService = loader.loadService('small', [SMALL_FILE], async () => service);
  const getLargeService = loader.loadService('large', [LARGE_FILE], () => download.promise);
  loader.recordProgress(SMALL_FILE, 100);
  loader.recordProgress(LARGE_FILE, 400);
  await vi.advanceTimersByTimeAsync(0);
  expect(getSmallService()).toBe(service);
  expect(getLargeService).toThrow(expect.objectContaining({ code: 'models_loading' }));
  expect(loader.getStatus()).toEqual({ status: 'loading', progress: 0.5, message: null });

  download.resolve(service);
  await vi.advanceTimersByTimeAsync(0);
  expect(loader.getStatus()).toEqual({ status: 'ready', progress: 1, message: null });
  await loader.close();
  expect(service.close).toHaveBeenCalledTimes(2);
});

test('reports a failed download until a retry receives bytes', async () => {
  const download = createDeferred();
  const createService = vi
    .fn(() => download.promise)
    .mockRejectedValueOnce(new ModelStoreError('Set HF_ENDPOINT.'));
  const getService = loader.loadService('large', [LARGE_FILE], createService);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(createService).toHaveBeenCalledTimes(2);
  expect(loader.getStatus()).toEqual({ status: 'failed', progress: 0, message: 'Set HF_ENDPOINT.' });
  expect(getService).toThrow(
    expect.objectContaining({ code: 'models_unavailable', message: 'Set HF_ENDPOINT.' }),
  );

  loader.recordProgress(LARGE_FILE, 90);
  expect(loader.getStatus()).toEqual({ status: 'loading', progress: 0.1, message: null });
  download.resolve(service);
  await vi.advanceTimersByTimeAsync(0);
  expect(getService()).toBe(service);
});

test('hides the details of an unexpected failure, and stops retrying when closed', async () => {
  const createService = vi.fn().mockRejectedValue(new Error('/srv/private/model.onnx is invalid'));
  loader.loadService('large', [LARGE_FILE], createService);
  await vi.advanceTimersByTimeAsync(0);
  expect(loader.getStatus().message).toBe('Cannot load the large model. The server log states the cause.');
  await loader.close();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(createService).toHaveBeenCalledOnce();
});
