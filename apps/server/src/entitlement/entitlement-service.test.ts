import { decodeJwt } from 'jose';
import { expect, test, vi } from 'vitest';
import { createTestApp, TOKEN_SECRET } from '../../test/create-test-app';

const REQUEST = { platform: 'ios', purchaseToken: 'receipt' };
const ENVIRONMENT = { ENTITLEMENT_TOKEN_SECRET: TOKEN_SECRET };

test.each([
  ['store credentials', { environment: ENVIRONMENT, fetchers: { android: vi.fn() } }],
  ['a signing secret', { fetchers: { ios: vi.fn() } }],
])('refuses validation without %s', async (_name, options) => {
  const { post } = await createTestApp(options);
  const response = await post('/entitlement', REQUEST);
  expect([response.statusCode, response.json().error.code]).toEqual([501, 'not_configured']);
});

test.each([
  [10_000, 60],
  [10, 10],
])('with %i minutes paid for, the token lasts %i minutes', async (paidMinutes, expectedMinutes) => {
  const expiresAt = new Date(Date.now() + paidMinutes * 60_000);
  const ios = async () => ({ id: '1', status: 'active', productId: 'premium_monthly', expiresAt });
  const { post } = await createTestApp({ environment: ENVIRONMENT, fetchers: { ios } });
  const response = await post('/entitlement', REQUEST, {
    headers: { authorization: 'Bearer expired-token' },
  });
  const { token, tokenExpiresAt } = response.json();
  expect((Date.parse(tokenExpiresAt) - Date.now()) / 60_000).toBeCloseTo(expectedMinutes, 0);
  expect(decodeJwt(token).exp).toBe(Math.floor(Date.parse(tokenExpiresAt) / 1000));
});
