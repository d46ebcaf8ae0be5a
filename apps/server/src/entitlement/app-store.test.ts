import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { createCertificateChain } from '../../test/create-certificate-chain';
import { CHAT_REQUEST, createTestApp, TOKEN_SECRET } from '../../test/create-test-app';
import { sendJson, startLoopbackServer } from '../../test/start-loopback-server';
import { createAppStoreFetcher } from './app-store';

const TOMORROW = Date.now() + 86_400_000;
const YESTERDAY = Date.now() - 86_400_000;
const TRANSACTION = {
  bundleId: 'com.example.lawn',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'premium_monthly',
  expiresDate: TOMORROW,
};
const trustedChain = createCertificateChain();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });

/** `presented` overrides the transaction that the app sends, and `current` the one that the store returns. */
async function validatePurchase(options = {}) {
  const { presented, current, status = 1, renewal, handleRequest, chain = trustedChain } = options;
  const transaction = { ...TRANSACTION, ...presented };
  const item = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: await chain.signPayload({ ...transaction, ...current }),
    signedRenewalInfo: await chain.signPayload({ environment: transaction.environment, ...renewal }),
  };
  const storeRequests = [];
  const origin = await startLoopbackServer((request, response) => {
    storeRequests.push(request);
    if (handleRequest) handleRequest(response);
    else sendJson(response, 200, { data: [{ lastTransactions: [item] }] });
  });
  const ios = createAppStoreFetcher(
    {
      bundleId: TRANSACTION.bundleId,
      appId: 1,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      rootCertificates: [chain.rootCertificate],
    },
    {
      productionUrl: `${origin}/production`,
      sandboxUrl: `${origin}/sandbox`,
      enableOnlineChecks: options.enableOnlineChecks ?? false,
    },
  );
  const { post, getLog } = await createTestApp({
    environment: { ENTITLEMENT_TOKEN_SECRET: TOKEN_SECRET },
    fetchers: { ios },
  });
  const purchaseToken = options.purchaseToken ?? (await chain.signPayload(transaction));
  const response = await post('/entitlement', { platform: 'ios', purchaseToken });
  expect(getLog()).not.toContain(purchaseToken);
  return { body: response.json(), storeRequests, post };
}

test('an active subscription yields a token that selects the Premium rate limit', async () => {
  const { body, storeRequests, post } = await validatePurchase();
  expect(body).toMatchObject({ status: 'active', isPremium: true, productId: 'premium_monthly' });
  expect(storeRequests[0].url).toContain('/production/inApps/v1/subscriptions/1000');
  const { payload } = await jwtVerify(storeRequests[0].headers.authorization.slice(7), apiKey.publicKey);
  expect(payload).toMatchObject({ iss: 'issuer', bid: TRANSACTION.bundleId });

  const response = await post('/chat', CHAT_REQUEST, { headers: { authorization: `Bearer ${body.token}` } });
  expect(response.headers['x-ratelimit-limit']).toBe('300');
});

test('a sandbox purchase is checked against the sandbox API', async () => {
  const { body, storeRequests } = await validatePurchase({ presented: { environment: 'Sandbox' } });
  expect(body.isPremium).toBe(true);
  expect(storeRequests.map(({ url }) => url.split('/')[1])).toEqual(['sandbox']);
});

test('an old transaction restores a subscription that has since renewed on another plan', async () => {
  const { body } = await validatePurchase({
    presented: { expiresDate: YESTERDAY },
    current: { expiresDate: TOMORROW, productId: 'premium_annual' },
  });
  expect(body).toMatchObject({ isPremium: true, productId: 'premium_annual' });
});

test('a grace period grants Premium until it ends', async () => {
  const { body } = await validatePurchase({
    status: 4,
    current: { expiresDate: YESTERDAY },
    renewal: { gracePeriodExpiresDate: TOMORROW },
  });
  expect(body).toMatchObject({
    status: 'grace',
    isPremium: true,
    expiresAt: new Date(TOMORROW).toISOString(),
  });
});

test.each([
  ['expired', { status: 2, current: { expiresDate: YESTERDAY } }],
  ['expired', { status: 1, current: { expiresDate: YESTERDAY } }],
  ['on_hold', { status: 3 }],
  ['revoked', { status: 5 }],
  ['revoked', { status: 1, current: { revocationDate: YESTERDAY } }],
])('a valid saved transaction is %s when the store reports %j', async (status, options) => {
  const { body } = await validatePurchase(options);
  expect(body).toMatchObject({ status, isPremium: false, token: null, tokenExpiresAt: null });
});

test.each([
  ['another app', { presented: { bundleId: 'com.example.other' } }],
  ['another product', { presented: { productId: 'coins' } }],
  ['the Xcode environment', { presented: { environment: 'Xcode' } }],
  ['an untrusted chain', { purchaseToken: await createCertificateChain().signPayload(TRANSACTION) }],
  ['a bare transaction identifier', { purchaseToken: '2000000123456789' }],
])('a receipt from %s is rejected without a store request', async (_name, options) => {
  const { body, storeRequests } = await validatePurchase(options);
  expect(body.error.code).toBe('invalid_receipt');
  expect(storeRequests).toEqual([]);
});

test.each([
  [404, 'invalid_receipt'],
  [401, 'upstream_unavailable'],
  [429, 'upstream_unavailable'],
  [500, 'upstream_unavailable'],
])('store status %i becomes %s', async (status, code) => {
  const { body } = await validatePurchase({ handleRequest: (response) => sendJson(response, status, {}) });
  expect(body.error.code).toBe(code);
});

test.each([4040002, 4040003, 4040004, 4040006])(
  'status 404 with errorCode %i is an outage',
  async (errorCode) => {
    const { body } = await validatePurchase({
      handleRequest: (response) => sendJson(response, 404, { errorCode }),
    });
    expect(body.error.code).toBe('upstream_unavailable');
  },
);

test('a dropped store connection is an outage', async () => {
  const { body } = await validatePurchase({ handleRequest: (response) => response.destroy() });
  expect(body.error.code).toBe('upstream_unavailable');
});

test('an OCSP outage does not invalidate the receipt', async () => {
  const ocspUrl = await startLoopbackServer((_request, response) => sendJson(response, 503, {}));
  const { body } = await validatePurchase({
    chain: createCertificateChain({ ocspUrl }),
    enableOnlineChecks: true,
  });
  expect(body.error.code).toBe('upstream_unavailable');
});
