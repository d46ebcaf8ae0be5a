import { LIMITS } from '@lawn/contract';
import { expect, test } from 'vitest';
import { CHAT_REQUEST, createTestApp } from '../test/create-test-app';

test.each([
  [200, { status: 'ready', progress: 1, message: null }],
  [503, { status: 'loading', progress: 0.4, message: null }],
  [503, { status: 'failed', progress: 0, message: 'Set HF_ENDPOINT.' }],
])('GET /health answers %i for %j', async (expectedStatus, modelStatus) => {
  const { app } = await createTestApp({
    environment: { CHAT_BASE_URL: 'https://llm.example.com/v1', CHAT_MODEL: 'model' },
    getModelStatus: () => modelStatus,
  });
  const response = await app.inject('/health');
  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json()).toEqual({
    ...modelStatus,
    thirdPartyChatProvider: 'llm.example.com',
    acceptsAnswerReports: false,
  });
});

test('the OpenAPI document describes every route from the contract schemas', async () => {
  const { app } = await createTestApp();
  const { paths } = (await app.inject('/openapi.json')).json();
  expect(Object.keys(paths).sort()).toEqual([
    '/chat',
    '/entitlement',
    '/health',
    '/identify',
    '/metrics',
    '/reports',
  ]);
  const { requestBody, responses } = paths['/chat'].post;
  expect(requestBody.content['application/json'].schema.properties.messages.maxItems).toBe(
    LIMITS.chatContextMessages,
  );
  expect(Object.keys(responses[200].content)).toEqual(['application/json', 'text/event-stream']);
  expect(responses['4XX'].content['application/json'].schema.required).toEqual(['error']);
});

test.each([
  [undefined, undefined],
  ['*', '*'],
  ['https://other.example.com', undefined],
  ['https://other.example.com, http://localhost:8081/', 'http://localhost:8081'],
])(
  'CORS_ORIGINS=%s allows origin %s on preflights, streams and errors',
  async (CORS_ORIGINS, expectedOrigin) => {
    const { app, post } = await createTestApp({ environment: { CORS_ORIGINS } });
    const origin = 'http://localhost:8081';
    const responses = [
      await app.inject({
        method: 'OPTIONS',
        url: '/chat',
        headers: { origin, 'access-control-request-method': 'POST' },
      }),
      await post('/chat', CHAT_REQUEST, { headers: { origin, accept: 'text/event-stream' } }),
      await post('/identify', {}, { headers: { origin } }),
    ];
    for (const { headers } of responses) expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  },
);
