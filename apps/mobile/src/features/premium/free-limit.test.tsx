import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AppState } from 'react-native';
import { getEntitlement, saveEntitlement } from '@/database/entitlement';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import {
  addTransaction,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
} from '../../../test/fake-store';
import { pressControl, renderApp } from '../../../test/render-app';
import { createStoreServices, mockValidation } from '../../../test/store-services';

const LIMIT_HEADLINE = 'You’ve used today’s 3 free scans';

async function exhaustFreeScans(services) {
  for (let index = 0; index < 3; index++) await seedScan(services);
  return services;
}

test('acceptance 6: Free limit', async () => {
  await renderApp(await exhaustFreeScans(await createTestServices()));
  expect(await screen.findByLabelText('0 scans left today')).toBeVisible();
  await pressControl('Scan');
  expect(await screen.findByRole('heading', { name: LIMIT_HEADLINE })).toBeVisible();
  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeVisible();
  await pressControl('Close');

  jest.setSystemTime(dayjs().endOf('day').valueOf());
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(await screen.findByLabelText('3 scans left today')).toBeVisible();
  await pressControl('Scan');
  expect(await screen.findByRole('button', { name: 'Choose from gallery' })).toBeVisible();
});

test('Scan waits for the store when a renewal is due, instead of opening the Paywall', async () => {
  const services = await exhaustFreeScans(await createStoreServices());
  await saveEntitlement(services.database, { isPremium: true, expiresAt: Date.now() - 1 });
  let resolvePurchases;
  getAvailablePurchases.mockReturnValueOnce(new Promise((resolve) => (resolvePurchases = resolve)));
  mockValidation();
  await renderApp(services);

  await pressControl('Scan');
  expect(screen).toHavePathname('/');
  resolvePurchases([addTransaction()]);
  expect(await screen.findByRole('button', { name: 'Choose from gallery' })).toBeVisible();
});

test('the store is reconciled after consent, and again on a return to the foreground', async () => {
  const services = await createStoreServices({ onboardingDone: false });
  addTransaction();
  mockValidation();
  await renderApp(services);
  expect(initConnection).not.toHaveBeenCalled();

  await pressControl('Agree and start');
  await waitFor(() => expect(finishTransaction).toHaveBeenCalledTimes(1));
  expect(await getEntitlement(services.database)).toMatchObject({ isPremium: true });
  await act(() => services.entitlementService.refreshEntitlement());
  expect(screen.queryByLabelText(/scans left today/)).toBeNull();

  mockValidation('revoked');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByLabelText('3 scans left today')).toBeVisible();
});
