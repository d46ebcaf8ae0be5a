import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/create-temporary-directory';
import { CHAT_REQUEST, createTestApp, TOKEN_SECRET } from '../../test/create-test-app';
import { signPremiumToken } from '../entitlement/premium-token';

const NEXT_HOUR = new Date(Date.now() + 3_600_000);

async function createLimitedApp(environment = {}) {
  const testApp = await createTestApp({
    environment: { RATE_LIMIT_PER_MINUTE: '1', ENTITLEMENT_TOKEN_SECRET: TOKEN_SECRET, ...environment },
  });
  async function getStatusCodes(requests) {
    const statusCodes = [];
    for (const options of requests)
      statusCodes.push((await testApp.post('/chat', CHAT_REQUEST, options)).statusCode);
    return statusCodes;
  }
  return { ...testApp, getStatusCodes };
}

const forwardFrom = (addresses) => ({ remoteAddress: '10.0.0.1', headers: { 'x-forwarded-for': addresses } });

test('scans and chat share one limit, whose error has Retry-After', async () => {
  const { post, identify } = await createLimitedApp();
  await post('/chat', CHAT_REQUEST);
  const response = await post('/identify', { image: 'AAAA' });
  expect([response.statusCode, response.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  expect(identify).not.toHaveBeenCalled();
});

test.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
])('after a request from %s, one from %s gets %i', async (first, second, expectedStatus) => {
  const { getStatusCodes } = await createLimitedApp();
  expect(await getStatusCodes([{ remoteAddress: first }, { remoteAddress: second }])).toEqual([
    200,
    expectedStatus,
  ]);
});

test('ignores X-Forwarded-For from an untrusted peer', async () => {
  const { getStatusCodes } = await createLimitedApp();
  expect(await getStatusCodes(['192.0.2.1', '192.0.2.2'].map(forwardFrom))).toEqual([200, 429]);
});

test('behind a trusted proxy, the client is the address that the proxy appended', async () => {
  const { getStatusCodes } = await createLimitedApp({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' });
  const headers = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1', '192.0.2.2:50000'];
  expect(await getStatusCodes(headers.map(forwardFrom))).toEqual([200, 200, 429, 429]);
});

test('a Premium subscription has its own higher limit across addresses', async () => {
  const { getStatusCodes } = await createLimitedApp({ PREMIUM_RATE_LIMIT_PER_MINUTE: '2' });
  const headers = { authorization: `Bearer ${await signPremiumToken(TOKEN_SECRET, '1', NEXT_HOUR)}` };
  const requests = [{}, {}, { headers }, { headers }, { headers, remoteAddress: '192.0.2.9' }];
  expect(await getStatusCodes(requests)).toEqual([200, 429, 200, 200, 429]);
});

test.each([
  ['expired', await signPremiumToken(TOKEN_SECRET, '1', new Date(Date.now() - 1000))],
  ['signed with another secret', await signPremiumToken('x'.repeat(32), '1', NEXT_HOUR)],
  ['unsigned', new UnsecuredJWT({ sub: '1', aud: 'premium' }).setExpirationTime(NEXT_HOUR).encode()],
  ['malformed', 'token'],
])('a token that is %s is rejected and counted against the address', async (_name, token) => {
  const { getStatusCodes, answerQuestion } = await createLimitedApp();
  const headers = { authorization: `Bearer ${token}` };
  expect(await getStatusCodes([{ headers }, { headers }])).toEqual([401, 429]);
  expect(answerQuestion).not.toHaveBeenCalled();
});

test.each(['/health', '/metrics', '/openapi.json', '/index.html'])('%s is not limited', async (url) => {
  const { app } = await createLimitedApp({
    WEB_DIRECTORY: createTemporaryDirectory({ 'index.html': 'app' }),
  });
  await app.inject(url);
  expect((await app.inject(url)).statusCode).toBe(200);
});
