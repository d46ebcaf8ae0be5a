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

/** `events` are pairs of an event name and its JSON data. */
export function createEventStreamResponse(events) {
  const body = events.map(([name, data]) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`).join('');
  return new HttpResponse(body, { headers: { 'Content-Type': 'text/event-stream' } });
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
