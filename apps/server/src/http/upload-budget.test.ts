import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { createDeferred } from '../../test/create-deferred';
import { handleError } from './error-handler';
import { createUploadBudgetHook } from './upload-budget';

test('rejects a body that exceeds the shared budget until an earlier request is answered', async () => {
  const result = createDeferred();
  const handleRequest = vi.fn(() => result.promise);
  const app = Fastify().setErrorHandler(handleError);
  app.post('/', { preParsing: createUploadBudgetHook(1000) }, handleRequest);
  const postImage = async () => app.inject({ method: 'POST', url: '/', payload: { image: 'A'.repeat(600) } });

  const firstResponse = postImage();
  await vi.waitFor(() => expect(handleRequest).toHaveBeenCalled(), 20_000);
  const rejection = await postImage();
  expect([rejection.json().error.code, rejection.headers['retry-after']]).toEqual(['busy', '2']);

  result.resolve({});
  await firstResponse;
  await vi.waitFor(async () => expect((await postImage()).statusCode).toBe(200), 20_000);
});
