import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { CHAT_REQUEST, createTestApp } from '../../test/create-test-app';

const JSON_TYPE = 'application/json';
const createChatBody = (question) => JSON.stringify({ messages: [{ role: 'user', text: question }] });

test.each([
  ['malformed JSON', '/chat', JSON_TYPE, '{"messages":', 400, 'invalid_request', /not valid JSON/],
  ['an empty body', '/identify', JSON_TYPE, '', 400, 'invalid_request', /empty/],
  ['a null body', '/identify', JSON_TYPE, 'null', 400, 'invalid_request', /^body: .*expected object/],
  ['a missing image', '/identify', JSON_TYPE, '{}', 400, 'invalid_request', /^image: /],
  [
    'a blank question',
    '/chat',
    JSON_TYPE,
    createChatBody(' '),
    400,
    'invalid_request',
    /^messages\.0\.text: /,
  ],
  ['a long question', '/chat', JSON_TYPE, createChatBody('a'.repeat(1001)), 400, 'invalid_request', /1000/],
  ['a large body', '/chat', JSON_TYPE, createChatBody('a'.repeat(2 ** 20)), 413, 'body_too_large', /1048576/],
  ['plain text', '/chat', 'text/plain', 'hello', 415, 'unsupported_media_type', /application\/json/],
  ['a raw image', '/identify', 'image/jpeg', 'bytes', 415, 'unsupported_media_type', /application\/json/],
  ['an unknown route', '/scan', JSON_TYPE, '{}', 404, 'not_found', /POST \/scan/],
  ['a malformed URL', '/%zz', JSON_TYPE, '{}', 400, 'invalid_request', /not a valid url/i],
])(
  '%s gets an error that names the cause',
  async (_name, url, contentType, payload, status, code, message) => {
    const { post, identify, answerQuestion } = await createTestApp();
    const response = await post(url, payload, { headers: { 'content-type': contentType } });
    expect(response.json()).toEqual({ error: { code, message: expect.stringMatching(message) } });
    expect(response.statusCode).toBe(status);
    expect(identify).not.toHaveBeenCalled();
    expect(answerQuestion).not.toHaveBeenCalled();
  },
);

test('accepts JSON with a byte order mark and a charset', async () => {
  const { post } = await createTestApp();
  const headers = { 'content-type': 'application/json; charset=UTF-8' };
  expect((await post('/chat', `\uFEFF${createChatBody('Moss?')}`, { headers })).statusCode).toBe(200);
});

test('malformed HTTP gets the same error format', async () => {
  const { app, listen } = await createTestApp();
  await listen();
  const response = await text(connect(app.server.address().port, '127.0.0.1').end('not http\r\n\r\n'));
  expect(JSON.parse(response.split('\r\n\r\n')[1]).error.code).toBe('invalid_request');
});

test('an unexpected error is logged with its stack, and its message reaches neither log nor client', async () => {
  const { post, answerQuestion, getLog } = await createTestApp();
  const question = CHAT_REQUEST.messages[0].text;
  const error = new SyntaxError(`Cannot parse\n    at ${question}`, { cause: new Error(question) });
  answerQuestion.mockRejectedValue(Object.assign(error, { input: question }));

  const response = await post('/chat', CHAT_REQUEST);
  expect([response.statusCode, response.json().error.code]).toEqual([500, 'internal_error']);
  expect(getLog()).toMatch(/SyntaxError.*error-handler\.test\.ts/);
  expect(getLog() + response.body).not.toContain(question);
});

test('logs and metrics hold no body, header, URL or client address', async () => {
  const { app, post, getLog } = await createTestApp();
  const options = { remoteAddress: '203.0.113.7', headers: { 'content-type': JSON_TYPE } };
  await post('/identify?PRIVATE', { image: 'PRIVATE' }, options);
  await post('/chat', createChatBody('PRIVATE'), options);
  await post('/chat', 'PRIVATE', options);
  await post('/chat', CHAT_REQUEST, { headers: { authorization: 'Bearer PRIVATE' } });
  await post('/entitlement', { platform: 'ios', purchaseToken: 'PRIVATE' }, options);
  await post('/PRIVATE', {}, options);
  await post('/%PRIVATE', {}, options);

  const metrics = (await app.inject('/metrics')).body;
  expect(metrics).toContain('http_request_duration_seconds_count{route="/identify",status_code="200"} 1');
  expect(metrics).toContain('http_request_duration_seconds_count{route="unmatched",status_code="404"} 1');
  expect(metrics).toMatch(/^models_ready 1$/m);
  expect(getLog()).toContain('"route":"/identify"');
  expect(getLog() + metrics).not.toMatch(/PRIVATE|203\.0\.113\.7/);
});
