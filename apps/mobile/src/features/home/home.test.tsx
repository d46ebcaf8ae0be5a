import { screen } from '@testing-library/react-native';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { renderApp } from '../../../test/render-app';

test('a fresh install shows the empty state and the full quota', async () => {
  await renderApp(await createTestServices());

  expect(await screen.findByText('No scans yet — take your first photo.')).toBeVisible();
  expect(screen.getByLabelText('3 scans left today')).toBeVisible();
  expect(screen.getByLabelText('10 chats left today')).toBeVisible();
});

test('the three latest scans are listed, newest first', async () => {
  const services = await createTestServices();
  for (const createdAt of [2, 4, 1, 3])
    await seedScan(services, { createdAt, taxonId: null, commonName: `Plant ${createdAt}` });
  await renderApp(services);

  const names = await screen.findAllByText(/^Plant \d/);

  expect(names.map(({ props }) => props.children)).toEqual(['Plant 4', 'Plant 3', 'Plant 2']);
});

test('Premium hides the quota', async () => {
  const services = await createTestServices();
  await services.entitlementService.purchaseProduct('premium_monthly');
  await renderApp(services);

  await screen.findByText(/^No scans yet/);

  expect(screen.queryByText(/left today/)).toBeNull();
});
