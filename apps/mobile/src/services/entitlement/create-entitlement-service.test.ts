import { Platform } from 'react-native';
import { getQuota } from '@/database/usage';
import { JPEG_BASE64 } from '../../../test/create-test-services';
import * as fakeStore from '../../../test/fake-store';
import { createErrorResponse, mockPostRoute } from '../../../test/mock-backend';
import {
  createStoreServices,
  DAY_MS,
  HOUR_MS,
  mockValidation,
  restartServices,
} from '../../../test/store-services';

const { addTransaction, finishTransaction, requestPurchase, store } = fakeStore;

describe.each(['ios', 'android'])('on %s', (platform) => {
  let services;
  let service;
  const hasPremium = async () => (await getQuota(services.database, Date.now())).isPremium;
  const failValidation = (code) => mockPostRoute('/entitlement', () => createErrorResponse(code));

  async function subscribe() {
    const requests = mockValidation();
    expect(await service.purchaseProduct('premium_annual')).toBe('purchased');
    return requests;
  }

  beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    jest.replaceProperty(Platform, 'OS', platform);
    services = await createStoreServices();
    service = services.entitlementService;
  });

  test('lists the recurring price of each plan', async () => {
    expect(await service.listProducts()).toMatchObject([
      { productId: 'premium_monthly', period: 'monthly', displayPrice: '£2.99', price: 2.99 },
      { productId: 'premium_annual', period: 'annual', displayPrice: '£19.99', price: 19.99 },
    ]);
  });

  test('a purchase is validated, granted and finished once', async () => {
    const requests = await subscribe();
    expect(requests.map(({ body }) => body)).toEqual([{ platform, purchaseToken: 'receipt-0' }]);
    expect(requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual(
      platform === 'ios' ? [] : [{ sku: 'premium_annual', offerToken: 'annual-base' }],
    );
    await restartServices(services).entitlementService.refreshEntitlement();
    expect(await hasPremium()).toBe(true);
    expect(finishTransaction.mock.calls).toMatchObject([[{ isConsumable: false }]]);
  });

  test('a purchase whose validation answers 503 is validated at the next launch, then finished once', async () => {
    failValidation('upstream_unavailable');
    expect(await service.purchaseProduct('premium_annual')).toBe('unverified');
    expect(await hasPremium()).toBe(false);
    expect(finishTransaction).not.toHaveBeenCalled();

    mockValidation();
    const restartedService = restartServices(services).entitlementService;
    await restartedService.refreshEntitlement();
    expect(await hasPremium()).toBe(true);
    await restartedService.refreshEntitlement();
    expect(finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('an invalid receipt is neither granted nor finished', async () => {
    failValidation('invalid_receipt');
    expect(await service.purchaseProduct('premium_annual')).toBe('unverified');
    expect(await hasPremium()).toBe(false);
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test('a transaction that fails to finish grants Premium and is finished later', async () => {
    finishTransaction.mockRejectedValueOnce({ code: 'service-disconnected' });
    await subscribe();
    await service.refreshEntitlement();
    expect(store.transactions).toMatchObject([{ isFinished: true }]);
  });

  test('a purchase that is returned without an event is granted', async () => {
    requestPurchase.mockImplementationOnce(async () => addTransaction());
    await subscribe();
    expect(await hasPremium()).toBe(true);
  });

  test.each([
    ['unverified', {}, () => failValidation('internal_error')],
    ['on_hold', { isSuspendedAndroid: true }, () => mockValidation('on_hold')],
    ['on_hold', { isSuspendedAndroid: true }, () => failValidation('internal_error')],
    ['purchased', {}, () => mockValidation()],
  ])('an account that is %s is not sold a second plan (case %#)', async (outcome, fields, mockRoute) => {
    addTransaction({ isFinished: true, ...fields });
    mockRoute();
    expect(await service.purchaseProduct('premium_monthly')).toBe(outcome);
    expect(requestPurchase).not.toHaveBeenCalled();
  });

  test('a pending payment is granted and finished only when it completes', async () => {
    const requests = mockValidation();
    requestPurchase.mockImplementationOnce(async () =>
      platform === 'ios'
        ? store.onError({ code: 'deferred-payment' })
        : store.onPurchase(addTransaction({ purchaseState: 'pending' })),
    );
    expect(await service.purchaseProduct('premium_annual')).toBe('pending');
    expect(requests).toEqual([]);
    expect(finishTransaction).not.toHaveBeenCalled();

    store.transactions = [];
    const finished = new Promise((resolve) => finishTransaction.mockImplementationOnce(resolve));
    store.onPurchase(addTransaction());
    await finished;
    expect(await hasPremium()).toBe(true);
  });

  test('a cancellation is an outcome, and any other store error rejects', async () => {
    requestPurchase.mockRejectedValueOnce({ code: 'user-cancelled' });
    expect(await service.purchaseProduct('premium_annual')).toBe('cancelled');
    requestPurchase.mockImplementationOnce(async () => store.onError({ code: 'network-error' }));
    await expect(service.purchaseProduct('premium_annual')).rejects.toEqual({ code: 'network-error' });
  });

  test('restore on a fresh install grants Premium only to a subscribed account', async () => {
    mockValidation();
    expect(await service.restorePurchases()).toBe('not_found');
    addTransaction({ isFinished: true });
    expect(await service.restorePurchases()).toBe('purchased');
    expect(await hasPremium()).toBe(true);
  });

  test('an unexpired entitlement remains when the store query or the backend fails', async () => {
    await subscribe();
    fakeStore.getAvailablePurchases.mockRejectedValueOnce({ code: 'service-error' });
    await service.refreshEntitlement();
    failValidation('not_configured');
    await service.refreshEntitlement();
    jest.setSystemTime(Date.now() + 29 * DAY_MS);
    expect(await hasPremium()).toBe(true);
  });

  test.each(['revoked', 'expired', 'on_hold'])('the status %s ends Premium and its token', async (status) => {
    await subscribe();
    mockValidation(status);
    await service.refreshEntitlement();
    expect(await hasPremium()).toBe(false);
    expect(await service.getPremiumToken()).toBeNull();
  });

  test('Premium ends when the store no longer lists the subscription', async () => {
    await subscribe();
    store.transactions = [];
    await service.refreshEntitlement();
    expect(await hasPremium()).toBe(false);
  });

  test('Premium continues in the grace period', async () => {
    await subscribe();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    if (platform === 'android') store.transactions[0].expiresAt = Date.now() + DAY_MS;
    mockValidation('grace');
    await service.refreshEntitlement();
    expect(await hasPremium()).toBe(true);
  });

  test('a renewal that cannot be validated keeps Premium for one day', async () => {
    await subscribe();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    addTransaction();
    failValidation('internal_error');
    await service.refreshEntitlement();
    expect(await hasPremium()).toBe(true);
    jest.setSystemTime(Date.now() + DAY_MS);
    expect(await hasPremium()).toBe(false);
  });

  test('requests carry the token, which is renewed when it expires', async () => {
    await subscribe();
    const requests = mockPostRoute('/identify', () => createErrorResponse('invalid_image'));
    for (const elapsedMs of [0, HOUR_MS / 2, HOUR_MS / 2]) {
      jest.setSystemTime(Date.now() + elapsedMs);
      await expect(services.aiClient.identify({ image: JPEG_BASE64 })).rejects.toThrow('invalid_image');
    }
    expect(requests.map(({ headers }) => headers.get('Authorization'))).toEqual([
      'Bearer token-0',
      'Bearer token-0',
      'Bearer token-1',
    ]);
  });

  test('a store that never answers does not block the token', async () => {
    await subscribe();
    fakeStore.initConnection.mockReturnValueOnce(new Promise(() => {}));
    expect(await restartServices(services).entitlementService.getPremiumToken()).toBeNull();
  });

  test('no receipt is sent before consent', async () => {
    const { entitlementService } = await createStoreServices({ onboardingDone: false });
    const requests = mockValidation();
    store.onPurchase(addTransaction());
    await entitlementService.refreshEntitlement();
    expect(requests).toEqual([]);
    expect(finishTransaction).not.toHaveBeenCalled();
  });
});
