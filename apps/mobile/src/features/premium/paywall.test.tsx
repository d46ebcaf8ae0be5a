import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestServices } from '../../../test/create-test-services';
import { networkState, OFFLINE, ONLINE } from '../../../test/fake-network';
import {
  addTransaction,
  deepLinkToSubscriptions,
  fetchProducts,
  requestPurchase,
} from '../../../test/fake-store';
import { createErrorResponse, mockPostRoute } from '../../../test/mock-backend';
import { pressControl, renderApp } from '../../../test/render-app';
import { createStoreServices, mockValidation } from '../../../test/store-services';

const SUBSCRIBE_LABEL = 'Subscribe for £19.99 a year';

test("the Paywall shows the store's prices and terms, and sells the selected plan", async () => {
  mockValidation();
  await renderApp(await createStoreServices(), '/paywall');
  expect(await screen.findByRole('radio', { name: /Annual/ })).toHaveTextContent(/Save 44%.*£19\.99/);
  await pressControl('Terms of use', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/www\.apple\.com\//));

  await pressControl(/Monthly/, 'radio');
  expect(screen.getByText(/Renews automatically at £2.99 a month until you cancel/)).toBeVisible();
  await pressControl('Subscribe for £2.99 a month');

  expect(await screen.findByRole('heading', { name: 'You have Premium' })).toBeVisible();
  expect(requestPurchase.mock.calls).toMatchObject([[{ request: { apple: { sku: 'premium_monthly' } } }]]);
});

test.each([
  ['user-cancelled', 'You haven’t been charged.'],
  ['deferred-payment', 'Waiting for payment'],
  ['service-error', 'The purchase didn’t go through'],
])('the store error %s shows "%s"', async (code, expectedText) => {
  requestPurchase.mockRejectedValueOnce({ code });
  await renderApp(await createStoreServices(), '/paywall');
  await pressControl(SUBSCRIBE_LABEL);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a paid purchase that the backend cannot validate is completed by Restore', async () => {
  mockPostRoute('/entitlement', () => createErrorResponse('internal_error'));
  await renderApp(await createStoreServices(), '/paywall');
  await pressControl(SUBSCRIBE_LABEL);
  expect(await screen.findByText(/Don’t buy again/)).toBeVisible();

  mockValidation();
  await pressControl('Restore purchases');
  expect(await screen.findByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('an unavailable store offers a retry', async () => {
  fetchProducts.mockRejectedValueOnce({ code: 'billing-unavailable' });
  await renderApp(await createStoreServices(), '/paywall');
  expect(await screen.findByText('Couldn’t reach the App Store')).toBeVisible();
  await pressControl('Try again');
  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
});

test('offline, the plans appear when the connection returns', async () => {
  networkState.next(OFFLINE);
  await renderApp(await createStoreServices(), '/paywall');
  expect(await screen.findByText('Subscribing and restoring need a connection.')).toBeVisible();
  act(() => networkState.next(ONLINE));
  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
});

test('without a store, the Paywall points to the phone app', async () => {
  await renderApp({ ...(await createTestServices()), entitlementService: null }, '/paywall');
  expect(await screen.findByText('Premium is bought in the phone app')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
});

test('Settings restores and manages a subscription', async () => {
  mockValidation();
  await renderApp(await createStoreServices(), '/settings');
  await pressControl('Restore purchases');
  expect(await screen.findByText('No subscription found')).toBeVisible();

  addTransaction({ isFinished: true });
  await pressControl('Restore purchases');
  expect(await screen.findByText(/^Annual plan, active until/)).toBeVisible();
  await pressControl('Manage subscription');
  await waitFor(() =>
    expect(deepLinkToSubscriptions.mock.calls).toMatchObject([[{ skuAndroid: 'premium_annual' }]]),
  );
});
