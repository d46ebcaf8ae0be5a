import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { HttpResponse } from 'msw';
import { createLawn } from '@/database/lawns';
import { getScans } from '@/database/scans';
import { getQuota } from '@/database/usage';
import { buildFakeResult } from '../dev/fake-ai-client';
import { createTestServices, seedScan } from './create-test-services';
import { mockPostRoute } from './mock-backend';
import { pressControl, renderApp } from './render-app';

/** `probabilities` are keyed by scientific name. Returns the array that collects the requests. */
export function mockIdentification(probabilities, fields = {}) {
  return mockPostRoute('/identify', () =>
    HttpResponse.json({ ...buildFakeResult(probabilities), ...fields }),
  );
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function pressShutter() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressControl('Take photo');
}

/** Goes from Home through the camera to Analysing. */
export async function takePhoto() {
  await pressControl('Scan');
  await pressShutter();
}

/** Saves a scan, on a new lawn when `lawnFields` is given, and opens it. */
export async function renderScanDetail(scanFields = {}, lawnFields = null) {
  const services = await createTestServices();
  const lawn = lawnFields && (await createLawn(services.database, lawnFields));
  const scan = await seedScan(services, { lawnId: lawn?.id ?? null, ...scanFields });
  const view = await renderApp(services, `/scan/${scan.id}`);
  await findHeading('Scan detail');
  return { services, scan, view };
}

/** Returns everything that a scan leaves on the device. */
export async function getStorageSummary({ database, photoStore, clock }) {
  return {
    scanCount: (await getScans(database)).length,
    photoCount: (await photoStore.listPhotoPaths()).length,
    temporaryFileCount: Paths.cache.list().length,
    remainingScans: (await getQuota(database, clock.getTime())).remainingScans,
  };
}

export const EMPTY_STORAGE = { scanCount: 0, photoCount: 0, temporaryFileCount: 0, remainingScans: 3 };
export const ONE_SCAN_STORAGE = { scanCount: 1, photoCount: 2, temporaryFileCount: 0, remainingScans: 2 };
