import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { CHAT_REQUEST, CHAT_RESPONSE, createTestApp } from '../../test/create-test-app';
import { ApiError } from '../api-error';

const headers = { accept: 'text/event-stream' };

function parseEvents(body) {
  return [...body.matchAll(/event: (\w+)\ndata: (.*)\n\n/g)].map(([, name, data]) => [
    name,
    JSON.parse(data),
  ]);
}

test('answers with JSON by default', async () => {
  const { post, answerQuestion } = await createTestApp();
  const response = await post('/chat', { ...CHAT_REQUEST, lawnContext: { country: 'gb' } });
  expect(response.json()).toEqual(CHAT_RESPONSE);
  expect(answerQuestion.mock.calls[0][0]).toEqual({ ...CHAT_REQUEST, lawnContext: { country: 'GB' } });
});

test('rejects a lawn area above the limit', async () => {
  const { post, answerQuestion } = await createTestApp();
  const response = await post('/chat', { ...CHAT_REQUEST, lawnContext: { areaSquareMetres: 1e308 } });
  expect(response.json().error.message).toMatch(/^lawnContext\.areaSquareMetres: /);
  expect(answerQuestion).not.toHaveBeenCalled();
});

test.each([
  ['done', async () => CHAT_RESPONSE, CHAT_RESPONSE],
  [
    'error',
    () => Promise.reject(new Error('private detail')),
    { error: { code: 'internal_error', message: expect.not.stringContaining('private') } },
  ],
])('streams deltas and ends with a %s event', async (eventName, finishAnswer, expectedData) => {
  const { post, answerQuestion } = await createTestApp();
  answerQuestion.mockImplementation((_request, { onDelta }) => {
    onDelta('Mow high.\n\n');
    return finishAnswer();
  });
  const response = await post('/chat', CHAT_REQUEST, { headers });
  expect(response.headers['content-type']).toBe('text/event-stream');
  expect(parseEvents(response.body)).toEqual([
    ['delta', { text: 'Mow high.\n\n' }],
    [eventName, expectedData],
  ]);
});

test('sends a delta before the answer ends, and aborts the answer when the client disconnects', async () => {
  const { listen, answerQuestion, getLog } = await createTestApp();
  answerQuestion.mockImplementation(async (_request, { onDelta, signal }) => {
    onDelta('Mow high.');
    await once(signal, 'abort');
    onDelta('Late delta.');
    throw signal.reason;
  });
  const postJson = await listen();
  const reader = (await postJson('/chat', CHAT_REQUEST, { headers })).body.getReader();
  expect(parseEvents(Buffer.from((await reader.read()).value).toString())).toEqual([
    ['delta', { text: 'Mow high.' }],
  ]);
  const { signal } = answerQuestion.mock.calls[0][1];
  expect(signal.aborted).toBe(false);

  await reader.cancel();
  await vi.waitUntil(() => signal.aborted, 20_000);
  expect(getLog()).not.toContain('Unexpected error');
});

test('a stream request gets a plain 503 while the model loads', async () => {
  const { post } = await createTestApp({
    getChatService() {
      throw new ApiError('models_loading', 'Loading.', 5);
    },
  });
  const response = await post('/chat', CHAT_REQUEST, { headers });
  expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '5']);
  expect(response.json()).toEqual({ error: { code: 'models_loading', message: 'Loading.' } });
});
