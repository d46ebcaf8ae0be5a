import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { createId } from '@/database/create-id';
import { createLawn } from '@/database/lawns';
import { savePendingScan } from '@/database/pending-scans';
import { getScans } from '@/database/scans';
import { FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { createTestServices, TEST_PHOTO } from '../../../../test/create-test-services';
import { networkState, OFFLINE, ONLINE } from '../../../../test/fake-network';
import { mockPostRoute } from '../../../../test/mock-backend';
import { pressAlertButton, pressControl, renderApp } from '../../../../test/render-app';
import {
  EMPTY_STORAGE,
  findHeading,
  getStorageSummary,
  mockIdentification,
  ONE_SCAN_STORAGE,
  pressShutter,
} from '../../../../test/scan-flow';

const DAY_MS = 24 * 60 * 60 * 1_000;

async function renderPendingScans(count) {
  const services = await createTestServices();
  for (let index = 0; index < count; index++) {
    await savePendingScan(
      services,
      { id: createId(), createdAt: Date.now() - DAY_MS + index, lawnId: null },
      TEST_PHOTO,
    );
  }
  return { services, view: await renderApp(services, '/pending') };
}

test('a photo taken offline survives a restart, and keeps its lawn and time', async () => {
  const services = await createTestServices();
  const lawn = await createLawn(services.database, { name: 'Front' });
  const requests = mockIdentification(FAKE_PROBABILITIES.weed);
  const captureTime = Date.now() - DAY_MS;
  const getTime = jest.spyOn(services.clock, 'getTime').mockReturnValue(captureTime);
  networkState.next(OFFLINE);
  const view = await renderApp(services);
  await pressControl('Scan');
  expect(await pressAlertButton('Take a photo for later')).toMatchObject({ title: "You're offline" });
  await pressShutter();
  await pressControl(/^1 photo to analyse/);
  expect(await screen.findByRole('button', { name: 'Analyse' })).toBeDisabled();

  view.unmount();
  getTime.mockRestore();
  networkState.next(ONLINE);
  await createLawn(services.database, { name: 'Side' });
  await renderApp(services);
  await pressControl(/^1 photo to analyse/);
  expect(requests).toEqual([]);
  await pressControl('Analyse');

  await findHeading('Result');
  expect(await getScans(services.database)).toMatchObject([{ lawnId: lawn.id, createdAt: captureTime }]);
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
  await pressControl('Back');
  expect(await screen.findByText('No photos waiting')).toBeVisible();
});

test.each([null, false])(
  'Scan works on a connection whose isInternetReachable is %s',
  async (isInternetReachable) => {
    networkState.next({ isConnected: true, isInternetReachable });
    await renderApp(await createTestServices());

    await pressControl('Scan');

    expect(await findHeading('Capture')).toBeVisible();
  },
);

test('"Analyse all" stops at the daily limit and keeps the rest', async () => {
  const requests = mockIdentification(FAKE_PROBABILITIES.weed);
  const { services, view } = await renderPendingScans(4);

  await pressControl('Analyse all');

  await waitFor(() => expect(view.getPathname()).toBe('/paywall'));
  await pressControl('Close');
  expect(await screen.findAllByText('Common dandelion')).toHaveLength(3);
  expect(screen.getAllByRole('button', { name: 'Analyse' })).toHaveLength(1);
  expect(requests).toHaveLength(3);
  expect(await getStorageSummary(services)).toMatchObject({ photoCount: 8, remainingScans: 0 });
});

test('Stop ends a batch without saving the photo in progress', async () => {
  const requests = mockPostRoute('/identify', () => new Promise(() => {}));
  const { services } = await renderPendingScans(2);
  await pressControl('Analyse all');
  await waitFor(() => expect(requests).toHaveLength(1));

  await pressControl('Stop');

  await screen.findByRole('button', { name: 'Analyse all' });
  expect(requests).toHaveLength(1);
  expect(await getStorageSummary(services)).toEqual({ ...EMPTY_STORAGE, photoCount: 4 });
});

test('a failed analysis keeps the photo until the user discards it', async () => {
  mockPostRoute('/identify', () => new HttpResponse(null, { status: 500 }));
  const { services } = await renderPendingScans(1);
  await pressControl('Analyse');
  await screen.findByRole('button', { name: 'Retry' });
  await pressControl('Cancel');
  expect(await getStorageSummary(services)).toEqual({ ...EMPTY_STORAGE, photoCount: 2 });

  await pressControl('Discard photo');
  await pressAlertButton('Discard');

  expect(await screen.findByText('No photos waiting')).toBeVisible();
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
});
