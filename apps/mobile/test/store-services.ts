import { HttpResponse } from 'msw';
import { createServices } from '@/services/create-services';
import { createEntitlementService } from '@/services/entitlement/create-entitlement-service';
import { createTestServices } from './create-test-services';
import { store } from './fake-store';
import { API_URL, mockPostRoute } from './mock-backend';

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the production services of a new app process on the same database and store account. */
export function restartServices({ database }) {
  Object.assign(store, { isConnected: false, onPurchase: null, onError: null });
  return createServices({ apiUrl: API_URL, database, createEntitlementService });
}

/** Returns the production services of a fresh install, with an empty store account. */
export async function createStoreServices(settings) {
  store.transactions = [];
  return restartServices(await createTestServices(settings));
}

/** Answers POST /entitlement with `status`. Returns the array that collects the requests. */
export function mockValidation(status = 'active') {
  const isPremium = status === 'active' || status === 'grace';
  return mockPostRoute('/entitlement', (requestIndex) =>
    HttpResponse.json({
      status,
      isPremium,
      productId: 'premium_annual',
      expiresAt: new Date(Date.now() + (isPremium ? 30 : -1) * DAY_MS).toISOString(),
      token: isPremium ? `token-${requestIndex}` : null,
      tokenExpiresAt: isPremium ? new Date(Date.now() + HOUR_MS).toISOString() : null,
    }),
  );
}
