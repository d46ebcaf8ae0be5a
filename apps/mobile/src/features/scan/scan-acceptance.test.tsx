import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { getScans } from '@/database/scans';
import { formatDateTime, MESSAGES } from '@/ui';
import { FAKE_PROBABILITIES } from '../../../dev/fake-ai-client';
import { createTestServices } from '../../../test/create-test-services';
import { mockPostRoute } from '../../../test/mock-backend';
import { openTab, pressControl, renderApp } from '../../../test/render-app';
import {
  EMPTY_STORAGE,
  findHeading,
  getStorageSummary,
  mockIdentification,
  ONE_SCAN_STORAGE,
  takePhoto,
} from '../../../test/scan-flow';

test('acceptance 2: Grass scan', async () => {
  const services = await createTestServices();
  mockIdentification(FAKE_PROBABILITIES.grass);
  await renderApp(services);

  await takePhoto();

  for (const name of ['Result', 'Watering', 'Fertilising', 'Mowing'])
    expect(await findHeading(name)).toBeVisible();
  expect(screen.getByText('Lawn grass')).toBeVisible();
  expect(screen.getByText('High confidence')).toBeVisible();
  await pressControl('Back');
  await openTab('History');
  const [{ createdAt }] = await getScans(services.database);
  expect(await screen.findByRole('button', { name: /Kentucky bluegrass/ })).toHaveTextContent(
    formatDateTime(createdAt),
    { exact: false },
  );
});

test('acceptance 3: Weed scan', async () => {
  const services = await createTestServices();
  await renderApp(services);

  await takePhoto();

  for (const name of ['Common dandelion', 'Identify', 'Remove', 'Treat'])
    expect(await findHeading(name)).toBeVisible();
  expect(screen.getByText('Weed')).toBeVisible();
  expect(screen.queryByText(MESSAGES.rescan)).toBeNull();
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
});

test('acceptance 4: Unclear photo', async () => {
  mockIdentification(FAKE_PROBABILITIES.weed, { unclearPhoto: true, unclearReason: 'blurred' });
  await renderApp(await createTestServices());
  await takePhoto();
  expect(await findHeading('Photo may be unclear — try a rescan')).toBeVisible();
  expect(screen.getByText(/It looks blurred/)).toBeVisible();

  await pressControl('Rescan');

  expect(await findHeading('Capture')).toBeVisible();
});

test('acceptance 11: AI failure', async () => {
  const services = await createTestServices();
  const failedRequests = mockPostRoute('/identify', () => new HttpResponse(null, { status: 500 }));
  await renderApp(services);

  await takePhoto();

  expect(await screen.findByText(/Something went wrong on our server/)).toBeVisible();
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
  const retriedRequests = mockIdentification(FAKE_PROBABILITIES.weed);
  await pressControl('Retry');
  await findHeading('Result');
  expect(retriedRequests[0].body).toEqual(failedRequests[0].body);
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
});
