import { HttpResponse } from 'msw';
import { API_URL, createEventStreamResponse, mockPostRoute, openEventStream } from '../../test/mock-backend';
import { createHttpAiClient } from './ai-client';

const aiClient = createHttpAiClient(API_URL, async () => null);

describe('identify', () => {
  const MINIMAL_RESULT = {
    commonName: 'Crabgrass',
    scientificName: 'Digitaria sanguinalis',
    category: 'weed',
    confidence: 'medium',
    unclearPhoto: false,
    features: ['Wide pale blades'],
    care: { identify: 'Look.', remove: 'Pull.', treat: 'Prevent.' },
  };

  test('accepts a response that has only the required fields', async () => {
    const requests = mockPostRoute('/identify', () => HttpResponse.json(MINIMAL_RESULT));
    expect(await aiClient.identify({ image: 'AAAA' })).toMatchObject({
      ...MINIMAL_RESULT,
      taxonId: null,
      candidates: [],
      hazards: [],
    });
    expect(requests[0].body).toEqual({ image: 'AAAA' });
  });

  test.each([
    ['a missing field', { commonName: undefined }],
    ['an unknown category', { category: 'tree' }],
    ['an unknown confidence', { confidence: 'certain' }],
    ['a weed without control advice', { care: {} }],
  ])('rejects %s', async (_name, changes) => {
    mockPostRoute('/identify', () => HttpResponse.json({ ...MINIMAL_RESULT, ...changes }));
    await expect(aiClient.identify({ image: 'AAAA' })).rejects.toMatchObject({ kind: 'invalid_response' });
  });
});

describe('chat', () => {
  const REQUEST = { messages: [{ role: 'user', text: 'How high should I mow?' }] };

  test('reassembles events and characters that are split across chunks', async () => {
    const response = createEventStreamResponse([
      ['delta', { text: 'Cut ⅓ ' }],
      ['delta', { text: 'at most 🌱' }],
      ['done', { text: 'The final answer' }],
    ]);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const body = new ReadableStream({
      start(controller) {
        bytes.forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
        controller.close();
      },
    });
    mockPostRoute('/chat', () => new HttpResponse(body, { headers: response.headers }));
    const onDelta = jest.fn();

    expect(await aiClient.chat(REQUEST, { onDelta })).toEqual({ text: 'The final answer', sources: [] });
    expect(onDelta.mock.calls).toEqual([['Cut ⅓ '], ['at most 🌱']]);
  });

  test('accepts a plain JSON answer', async () => {
    mockPostRoute('/chat', () => HttpResponse.json({ text: 'Mow high.' }));
    expect(await aiClient.chat(REQUEST)).toEqual({ text: 'Mow high.', sources: [] });
  });

  test.each([
    ['ends mid-answer', [], 'network'],
    ['reports a fault', [['error', { error: { code: 'internal_error', message: 'Failed' } }]], 'server'],
    ['ends with an empty answer', [['done', { text: '' }]], 'invalid_response'],
  ])('rejects a stream that %s', async (_name, finalEvents, kind) => {
    mockPostRoute('/chat', () => createEventStreamResponse([['delta', { text: 'Mow' }], ...finalEvents]));
    await expect(aiClient.chat(REQUEST)).rejects.toMatchObject({ kind });
  });

  test('times out when the stream stalls, and ignores later events', async () => {
    jest.useFakeTimers();
    const stream = openEventStream();
    mockPostRoute('/chat', () => stream.response);
    const onDelta = jest.fn();
    const onError = jest.fn();
    aiClient.chat(REQUEST, { onDelta }).catch(onError);
    stream.sendEvent('delta', { text: 'Mow' });

    await jest.advanceTimersByTimeAsync(30_000);
    stream.sendEvent('delta', { text: ' high' });
    await jest.advanceTimersByTimeAsync(50);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
    expect(onDelta.mock.calls).toEqual([['Mow']]);
  });
});
