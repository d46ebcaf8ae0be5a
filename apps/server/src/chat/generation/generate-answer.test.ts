import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { sendJson } from '../../../test/start-loopback-server';
import { createModelStoreFromEnvironment } from '../../models/model-store';
import { createChatService } from '../chat-service';

const QUESTION = 'how high do I mow tall fescue';
const EMBEDDED_ANSWER = /^Mow tall fescue at \*\*3–4 in\*\*/;
const VALID_SENTENCE = 'Mow your tall fescue at 3 to 4 inches. ';

const logger = { warn: vi.fn() };
const handleCompletion = vi.fn();
const server = createServer(async (request, response) =>
  handleCompletion(response, await json(request), request.headers),
);
let service;

function streamChunks(response, chunks, finishReason) {
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  const writeChoice = (choice) => response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
  for (const content of chunks) writeChoice({ delta: { content } });
  if (!finishReason) return;
  writeChoice({ delta: {}, finish_reason: finishReason });
  response.end('data: [DONE]\n\n');
}

function askExpert(text, options) {
  const request = { messages: [{ role: 'user', text }], lawnContext: { country: 'US' } };
  return service.answerQuestion(request, { signal: new AbortController().signal, ...options });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const generative = { baseUrl: `http://127.0.0.1:${server.address().port}/v1`, model: 'test-model' };
  service = await createChatService({ modelStore: createModelStoreFromEnvironment(), generative, logger });
});
beforeEach(() => vi.resetAllMocks());
afterAll(async () => {
  server.close().closeAllConnections();
  await service.close();
});

describe('the generative expert', () => {
  it('streams whole validated sentences, written from the retrieved facts', async () => {
    handleCompletion.mockImplementation((response) =>
      streamChunks(
        response,
        ['Mow your tall fes', 'cue at 3 to 4 inches. Never take', ' off more than a third.'],
        'stop',
      ),
    );
    const onDelta = vi.fn();
    const { text, sources } = await askExpert(QUESTION, { onDelta });
    expect(onDelta.mock.calls.flat()).toEqual([VALID_SENTENCE, 'Never take off more than a third.']);
    expect(text).toBe(onDelta.mock.calls.join(''));
    expect(sources).not.toEqual([]);
    const [, body, headers] = handleCompletion.mock.lastCall;
    expect(body.model).toBe('test-model');
    expect(body.messages[0].content).toMatch(/only questions about lawns[^]*product label[^]*3–4 in/);
    expect(headers.authorization).toBeUndefined();
  });

  it('never streams a rejected sentence, and gives the embedded answer', async () => {
    handleCompletion.mockImplementation((response) =>
      streamChunks(response, [VALID_SENTENCE, 'Then spray atrazine. '], 'stop'),
    );
    const onDelta = vi.fn();
    expect((await askExpert(QUESTION, { onDelta })).text).toMatch(EMBEDDED_ANSWER);
    expect(onDelta.mock.calls).toEqual([[VALID_SENTENCE]]);
  });

  it.each([
    ['an error status', (response) => sendJson(response, 500, { error: { message: QUESTION } })],
    ['a dropped connection', (response) => response.destroy()],
    ['an empty reply', (response) => streamChunks(response, [], 'stop')],
    ['a truncated reply', (response) => streamChunks(response, [VALID_SENTENCE], 'length')],
  ])('gives the embedded answer after %s, and logs no message', async (_, sendResponse) => {
    handleCompletion.mockImplementation(sendResponse);
    expect((await askExpert(QUESTION)).text).toMatch(EMBEDDED_ANSWER);
    expect(logger.warn).toHaveBeenCalledOnce();
    expect(JSON.stringify(logger.warn.mock.calls)).not.toContain('fescue');
  });

  it.each([
    'my dog ate weedkiller',
    'can I use atrazine on tall fescue',
    'is clover edible',
    'how much 20-0-5 for 2000 sq ft',
    'tell me a joke',
  ])('is not asked "%s"', async (question) => {
    await askExpert(question);
    expect(handleCompletion).not.toHaveBeenCalled();
  });

  it('closes the upstream stream when the caller aborts', async () => {
    const controller = new AbortController();
    handleCompletion.mockImplementation((response) => streamChunks(response, [VALID_SENTENCE]));
    const answer = askExpert(QUESTION, { signal: controller.signal, onDelta: () => controller.abort() });
    await expect(answer).rejects.toThrow(/abort/);
    await vi.waitFor(() => expect(handleCompletion.mock.lastCall[0].closed).toBe(true));
  });
});
