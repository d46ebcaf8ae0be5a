import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { createTestApp, TOKEN_SECRET } from '../../test/create-test-app';
import { sendJson, startLoopbackServer } from '../../test/start-loopback-server';
import { createGooglePlayFetcher } from './google-play';

const TOMORROW = new Date(Date.now() + 86_400_000).toISOString();
const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString();
const PURCHASE_TOKEN = 'private-purchase-token';

async function validatePurchase({
  state = 'ACTIVE',
  lineItems = [{ productId: 'premium_annual', expiryTime: TOMORROW }],
  httpStatus = 200,
  credentials = { access_token: 'access-token', expiry_date: Date.parse(TOMORROW) },
} = {}) {
  const storeRequests = [];
  const origin = await startLoopbackServer((request, response) => {
    storeRequests.push(request);
    if (httpStatus === null) response.destroy();
    else sendJson(response, httpStatus, { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems });
  });
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${origin}/token` } });
  authClient.setCredentials(credentials);
  const client = androidpublisher({ version: 'v3', auth: authClient, rootUrl: origin });
  const { post, getLog } = await createTestApp({
    environment: { ENTITLEMENT_TOKEN_SECRET: TOKEN_SECRET },
    fetchers: { android: createGooglePlayFetcher('com.example.lawn', client) },
  });
  const response = await post('/entitlement', { platform: 'android', purchaseToken: PURCHASE_TOKEN });
  expect(getLog() + response.body).not.toContain(PURCHASE_TOKEN);
  return { body: response.json(), storeRequests };
}

test('queries the presented token, and does not embed it in the Premium token', async () => {
  const { body, storeRequests } = await validatePurchase();
  expect(body).toMatchObject({ productId: 'premium_annual', expiresAt: TOMORROW });
  expect(JSON.stringify(decodeJwt(body.token))).not.toContain(PURCHASE_TOKEN);
  expect(storeRequests[0].headers.authorization).toBe('Bearer access-token');
  expect(storeRequests[0].url).toBe(
    `/androidpublisher/v3/applications/com.example.lawn/purchases/subscriptionsv2/tokens/${PURCHASE_TOKEN}`,
  );
});

test.each([
  ['ACTIVE', 'active', true, TOMORROW],
  ['CANCELED', 'active', true, TOMORROW],
  ['CANCELED', 'expired', false, YESTERDAY],
  ['IN_GRACE_PERIOD', 'grace', true, TOMORROW],
  ['PENDING', 'pending', false, undefined],
  ['PENDING_PURCHASE_CANCELED', 'expired', false, undefined],
  ['ON_HOLD', 'on_hold', false, YESTERDAY],
  ['PAUSED', 'on_hold', false, TOMORROW],
  // Google reports a refunded subscription as expired.
  ['EXPIRED', 'expired', false, TOMORROW],
])('state %s becomes %s', async (state, status, isPremium, expiryTime) => {
  const { body } = await validatePurchase({
    state,
    lineItems: [{ productId: 'premium_annual', expiryTime }],
  });
  expect(body).toMatchObject({ status, isPremium, token: isPremium ? expect.any(String) : null });
});

test('a deferred plan change keeps the current product', async () => {
  const lineItems = [{ productId: 'premium_annual' }, { productId: 'premium_monthly', expiryTime: TOMORROW }];
  expect((await validatePurchase({ lineItems })).body).toMatchObject({
    isPremium: true,
    productId: 'premium_monthly',
  });
});

test('another product is rejected', async () => {
  const { body } = await validatePurchase({ lineItems: [{ productId: 'coins', expiryTime: TOMORROW }] });
  expect(body.error.code).toBe('invalid_receipt');
});

test.each([
  [400, 'invalid_receipt'],
  [404, 'invalid_receipt'],
  [410, 'invalid_receipt'],
  [403, 'upstream_unavailable'],
  [429, 'upstream_unavailable'],
  [503, 'upstream_unavailable'],
  [null, 'upstream_unavailable'],
])('store status %s becomes %s', async (httpStatus, code) => {
  expect((await validatePurchase({ httpStatus })).body.error.code).toBe(code);
});

test('status 400 from the OAuth endpoint does not invalidate the receipt', async () => {
  const { body, storeRequests } = await validatePurchase({
    httpStatus: 400,
    credentials: { refresh_token: 'revoked' },
  });
  expect(storeRequests.map(({ url }) => url)).toEqual(['/token']);
  expect(body.error.code).toBe('upstream_unavailable');
});
