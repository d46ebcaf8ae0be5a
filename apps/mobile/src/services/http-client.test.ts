import { HttpResponse } from 'msw';
import { z } from 'zod';
import { describeError } from '@/ui/messages';
import { API_URL, createErrorResponse, mockPostRoute } from '../../test/mock-backend';
import { createJsonReader, sendRequest } from './http-client';

const createSuccessResponse = () => HttpResponse.json({ value: 1 });
const createPendingPromise = () => new Promise(() => {});

/** Returns an object that gains `result` or `error` when the request settles. */
function startRequest(options = {}) {
  const outcome = {};
  const readResponse = createJsonReader(z.object({ value: z.number() }));
  sendRequest(`${API_URL}/route`, { body: {}, readResponse, ...options }).then(
    (result) => Object.assign(outcome, { result }),
    (error) => Object.assign(outcome, { error }),
  );
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

describe('without AbortSignal.timeout and AbortSignal.any, as on Hermes', () => {
  const { timeout, any } = AbortSignal;
  beforeAll(() => void Object.assign(AbortSignal, { timeout: undefined, any: undefined }));
  afterAll(() => void Object.assign(AbortSignal, { timeout, any }));

  test.each([
    ['the server', {}],
    ['getToken', { getToken: createPendingPromise }],
  ])('times out at 30 s when %s never answers', async (_name, options) => {
    mockPostRoute('/route', createPendingPromise);
    const outcome = startRequest(options);
    await jest.advanceTimersByTimeAsync(29_999);
    expect(outcome).toEqual({});

    await jest.advanceTimersByTimeAsync(1);

    expect(outcome.error).toMatchObject({ kind: 'timeout' });
  });
});

test.each([429, 503, 529])('retries status %i once after 2 s, then says "Service busy"', async (status) => {
  const requests = mockPostRoute('/route', () => new HttpResponse('<html>', { status }));
  const outcome = startRequest();
  await jest.advanceTimersByTimeAsync(1_999);
  expect(requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(50);
  expect(describeError(outcome.error)).toBe('Service busy');

  await jest.advanceTimersByTimeAsync(60_000);
  expect(requests).toHaveLength(2);
});

test('returns the result of a successful retry', async () => {
  mockPostRoute('/route', (index) => (index === 0 ? createErrorResponse('busy') : createSuccessResponse()));
  const outcome = startRequest();
  await jest.advanceTimersByTimeAsync(2_050);
  expect(outcome).toEqual({ result: { value: 1 } });
});

test.each([
  ['server', () => createErrorResponse('internal_error')],
  ['server', () => new HttpResponse('<html>Bad Gateway</html>', { status: 502 })],
  ['models_loading', () => createErrorResponse('models_loading')],
  ['invalid_image', () => createErrorResponse('image_too_large')],
  ['rejected', () => createErrorResponse('invalid_request')],
  ['invalid_response', () => HttpResponse.html('<html>Sign in to Wi-Fi</html>')],
  ['network', () => HttpResponse.error()],
])('fails as "%s" without a retry (case %#)', async (kind, createResponse) => {
  const requests = mockPostRoute('/route', createResponse);
  const outcome = startRequest();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(outcome.error).toMatchObject({ kind });
  expect(requests).toHaveLength(1);
});

describe('cancellation', () => {
  test.each([
    ['the request', createPendingPromise],
    ['the retry delay', () => createErrorResponse('busy')],
  ])('takes effect at once during %s', async (_name, createResponse) => {
    const requests = mockPostRoute('/route', createResponse);
    const controller = new AbortController();
    const outcome = startRequest({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome.error).toMatchObject({ kind: 'cancelled' });
    await jest.advanceTimersByTimeAsync(5_000);
    expect(requests).toHaveLength(1);
  });

  test('sends nothing when the signal is already aborted', async () => {
    const requests = mockPostRoute('/route', createSuccessResponse);
    const controller = new AbortController();
    controller.abort();
    const outcome = startRequest({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(50);
    expect(outcome.error).toMatchObject({ kind: 'cancelled' });
    expect(requests).toEqual([]);
  });
});

describe('the Premium token', () => {
  const listTokens = (requests) => requests.map(({ headers }) => headers.get('Authorization'));

  test.each([
    [['invalid_token'], ['Bearer premium', null]],
    [
      ['invalid_token', 'busy'],
      ['Bearer premium', null, null],
    ],
    [
      ['busy', 'invalid_token'],
      ['Bearer premium', 'Bearer premium', null],
    ],
  ])('is dropped once refused, after errors %j', async (errorCodes, expectedTokens) => {
    const requests = mockPostRoute('/route', (index) =>
      errorCodes[index] ? createErrorResponse(errorCodes[index]) : createSuccessResponse(),
    );
    const outcome = startRequest({ getToken: async () => 'premium' });
    await jest.advanceTimersByTimeAsync(5_000);
    expect(outcome).toEqual({ result: { value: 1 } });
    expect(listTokens(requests)).toEqual(expectedTokens);
  });

  test('causes one retry at most', async () => {
    const requests = mockPostRoute('/route', () => createErrorResponse('invalid_token'));
    const outcome = startRequest({ getToken: async () => 'premium' });
    await jest.advanceTimersByTimeAsync(5_000);
    expect(outcome.error).toMatchObject({ kind: 'rejected' });
    expect(requests).toHaveLength(2);
  });
});
