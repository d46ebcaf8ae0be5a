import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { saveEntitlement } from '@/database/entitlement';
import { deleteAllData } from '@/database/delete-all-data';
import { createLawn } from '@/database/lawns';
import { getQuota } from '@/database/usage';
import { MESSAGES } from '@/ui';
import { FAKE_PROBABILITIES } from '../../../dev/fake-ai-client';
import { dumpStore } from '../../../test/archives';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { openTab, pressAlertButton, pressControl, renderApp } from '../../../test/render-app';
import { findHeading, takePhoto } from '../../../test/scan-flow';
import { seedConversation } from '../../../test/seed-conversation';

test('the units apply to a saved scan', async () => {
  const services = await createTestServices();
  await seedScan(services, { probabilities: FAKE_PROBABILITIES.grass });
  await renderApp(services);
  await pressControl(/Kentucky bluegrass/);
  expect(await screen.findByText('2.5–3.5 in')).toBeVisible();
  await pressControl('Back');

  await openTab('Settings');
  await pressControl(/Metric/, 'radio');
  await openTab('Home');
  await pressControl(/Kentucky bluegrass/);

  expect(await screen.findByText(/^6\d–\d\d mm$/)).toBeVisible();
});

test("Delete all data empties every mounted tab and keeps today's usage", async () => {
  const services = await createTestServices({ businessName: 'Green Acres' });
  await createLawn(services.database, {});
  await seedScan(services);
  await seedConversation(services, ['When do I mow?', 'Weekly.']);
  const temporaryFiles = ['exports/report.pdf', 'Camera/interrupted.jpg'].map(
    (path) => new File(Paths.cache, path),
  );
  for (const file of temporaryFiles) file.create({ intermediates: true });
  await renderApp(services);
  for (const title of ['History', 'Chat', 'Settings']) await openTab(title);

  await pressControl('Delete all data');
  await pressAlertButton('Delete everything');

  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  expect(await dumpStore(services)).toEqual({
    rows: {},
    photos: {},
    settings: expect.objectContaining({ businessName: '', activeLawnId: null }),
  });
  expect(temporaryFiles.filter(({ exists }) => exists)).toEqual([]);
  await openTab('Chat');
  expect(await screen.findByText(MESSAGES.noChats)).toBeVisible();
  await openTab('History');
  expect(screen.queryByText(/dandelion/i)).toBeNull();
  await openTab('Home');
  expect(await screen.findByText(MESSAGES.noScans)).toBeVisible();
  await takePhoto();
  await findHeading('Result');
  expect(await getQuota(services.database, Date.now())).toMatchObject({ remainingScans: 1 });
});

test('Delete all data keeps Premium', async () => {
  const services = await createTestServices();
  await saveEntitlement(services.database, {
    isPremium: true,
    productId: 'premium_annual',
    expiresAt: null,
    lastCheckedAt: 1,
  });
  await deleteAllData(services, Date.now());
  expect(await getQuota(services.database, Date.now())).toMatchObject({ isPremium: true });
});

test('consent to a third-party chat provider can be withdrawn', async () => {
  await renderApp(await createTestServices({ acceptedChatProvider: 'Example AI' }), '/settings/privacy');
  expect(screen.getByText(/passes chat messages to Example AI/)).toBeVisible();
  await pressControl('Withdraw permission');
  expect(screen.queryByRole('button', { name: 'Withdraw permission' })).toBeNull();
});
