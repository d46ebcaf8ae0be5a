// The global ReadableStream is a polyfill, which keeps the fake queueMicrotask of the first test that uses it.
import { ReadableStream } from 'node:stream/web';
import { HTTP_STATUS_BY_ERROR_CODE } from '@lawn/contract';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { buildFakeResult, FAKE_CHAT_RESPONSE, FAKE_PROBABILITIES } from '../dev/fake-ai-client';

export const API_URL = 'http://backend.test';

export const READY_HEALTH = {
  status: 'ready',
  progress: 1,
  message: null,
  thirdPartyChatProvider: null,
  acceptsAnswerReports: false,
};

const EVENT_STREAM_HEADERS = { 'Content-Type': 'text/event-stream' };

function formatEvent([name, data]) {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** `events` are pairs of an event name and its JSON data. */
export function createEventStreamResponse(events) {
  return new HttpResponse(events.map(formatEvent).join(''), { headers: EVENT_STREAM_HEADERS });
}

/** Returns a response whose events the test sends one at a time. */
export function openEventStream() {
  let controller;
  const body = new ReadableStream({ start: (newController) => void (controller = newController) });
  return {
    response: new HttpResponse(body, { headers: EVENT_STREAM_HEADERS }),
    sendEvent: (...event) => controller.enqueue(new TextEncoder().encode(formatEvent(event))),
    close: () => controller.close(),
  };
}

export function createErrorResponse(code) {
  return HttpResponse.json({ error: { code, message: code } }, { status: HTTP_STATUS_BY_ERROR_CODE[code] });
}

export const mockBackend = setupServer(
  http.get(`${API_URL}/health`, () => HttpResponse.json(READY_HEALTH)),
  http.post(`${API_URL}/identify`, () => HttpResponse.json(buildFakeResult(FAKE_PROBABILITIES.weed))),
  http.post(`${API_URL}/chat`, () =>
    createEventStreamResponse([
      ['delta', { text: FAKE_CHAT_RESPONSE.text }],
      ['done', FAKE_CHAT_RESPONSE],
    ]),
  ),
);

/** Answers POST `path` with `createResponse(requestIndex)`. Returns the array that collects the requests. */
export function mockPostRoute(path, createResponse) {
  const requests = [];
  mockBackend.use(
    http.post(API_URL + path, async ({ request }) => {
      requests.push({ headers: request.headers, body: await request.json() });
      return createResponse(requests.length - 1);
    }),
  );
  return requests;
}
