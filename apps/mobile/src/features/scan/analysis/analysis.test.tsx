import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { buildFakeResult, FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { createTestServices, seedScan } from '../../../../test/create-test-services';
import { API_URL, mockBackend, mockPostRoute, READY_HEALTH } from '../../../../test/mock-backend';
import { pressAlertButton, pressControl, renderApp } from '../../../../test/render-app';
import {
  EMPTY_STORAGE,
  findHeading,
  getStorageSummary,
  mockIdentification,
  ONE_SCAN_STORAGE,
  pressShutter,
  takePhoto,
} from '../../../../test/scan-flow';

const WEED_RESULT = buildFakeResult(FAKE_PROBABILITIES.weed);
const STORAGE_ERROR = new Error('ENOSPC: No space left on device');

test('Analysing without a photo returns to Capture', async () => {
  const services = await createTestServices();

  await renderApp(services, '/analysing?scanId=missing');

  expect(await findHeading('Capture')).toBeVisible();
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
});

test('a response that arrives after Cancel is neither saved nor counted', async () => {
  const services = await createTestServices();
  let resolveRequest;
  services.aiClient.identify = () => new Promise((resolve) => (resolveRequest = resolve));
  await renderApp(services);
  await takePhoto();
  await waitFor(() => expect(resolveRequest).toBeDefined());

  await pressControl('Cancel');
  resolveRequest(WEED_RESULT);
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(await findHeading('Capture')).toBeVisible();
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
});

test('a server that never answers gives the retry prompt at 30 s', async () => {
  const requests = mockPostRoute('/identify', () => new Promise(() => {}));
  await renderApp(await createTestServices());
  await takePhoto();
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(() => jest.advanceTimersByTimeAsync(28_000));
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(screen.getByText(/That took too long/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test.each([
  ['Service busy', 2, () => new HttpResponse(null, { status: 429 })],
  ["Couldn't read the result — try again", 1, () => HttpResponse.json({ ...WEED_RESULT, category: 'tree' })],
])('"%s" appears after %i request(s), with nothing saved', async (message, requestCount, createResponse) => {
  const services = await createTestServices();
  const requests = mockPostRoute('/identify', createResponse);
  await renderApp(services);

  await takePhoto();

  expect(await screen.findByText(message)).toBeVisible();
  expect(requests).toHaveLength(requestCount);
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
});

test('the analysis waits, with progress, for a server that is loading its models', async () => {
  let health = { ...READY_HEALTH, status: 'loading', progress: 0.4 };
  mockBackend.use(http.get(`${API_URL}/health`, () => HttpResponse.json(health)));
  mockPostRoute('/identify', () =>
    health.status === 'ready'
      ? HttpResponse.json(WEED_RESULT)
      : HttpResponse.json({ error: { code: 'models_loading', message: 'Loading' } }, { status: 503 }),
  );
  await renderApp(await createTestServices());
  await takePhoto();
  expect(await screen.findByText('Getting ready… 40%')).toBeVisible();

  health = READY_HEALTH;

  expect(await findHeading('Common dandelion')).toBeVisible();
});

test('a link to Capture at the limit opens the Paywall, sends nothing and keeps the photo', async () => {
  const services = await createTestServices();
  for (let index = 0; index < 3; index++) await seedScan(services);
  const requests = mockIdentification(FAKE_PROBABILITIES.weed);
  const view = await renderApp(services, '/capture');

  await pressShutter();

  await waitFor(() => expect(view.getPathname()).toBe('/paywall'));
  await pressControl('Close');
  await pressControl('Save for later');
  expect(await screen.findByText('1 photo to analyse')).toBeVisible();
  expect(requests).toEqual([]);
});

test.each([
  ['image', ({ photoStore }) => jest.spyOn(photoStore, 'writePhoto').mockRejectedValueOnce(STORAGE_ERROR)],
  [
    'thumbnail',
    ({ photoStore, photoStore: { writePhoto } }) =>
      jest
        .spyOn(photoStore, 'writePhoto')
        .mockImplementationOnce(writePhoto)
        .mockRejectedValueOnce(STORAGE_ERROR),
  ],
  ['database', ({ database }) => jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(STORAGE_ERROR)],
])('a full disk at the %s write keeps the result on screen until Save succeeds', async (_, injectFailure) => {
  const services = await createTestServices();
  await renderApp(services, '/capture');
  injectFailure(services);

  await pressShutter();

  expect(await findHeading('Not enough storage')).toBeVisible();
  expect(await findHeading('Remove')).toBeVisible();
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
  await pressControl('Save');
  expect(await screen.findByText(/^Saved · /)).toBeVisible();
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
});

test('leaving an unsaved result asks first', async () => {
  const services = await createTestServices();
  jest.spyOn(services.photoStore, 'writePhoto').mockRejectedValue(STORAGE_ERROR);
  await renderApp(services);
  await takePhoto();
  await findHeading('Not enough storage');

  await pressControl('Back');
  await pressAlertButton('Cancel');
  expect(await findHeading('Common dandelion')).toBeVisible();
  await pressControl('Back');
  await pressAlertButton('Leave');

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeVisible();
});
