import { screen } from '@testing-library/react-native';
import { getScan } from '@/database/scans';
import { FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { createTestServices, JPEG_BASE64, seedScan } from '../../../../test/create-test-services';
import { pressControl, renderApp } from '../../../../test/render-app';
import {
  findHeading,
  getStorageSummary,
  mockIdentification,
  ONE_SCAN_STORAGE,
  pressShutter,
} from '../../../../test/scan-flow';

async function addPhoto() {
  await pressControl(/^Add another photo/);
  await pressShutter();
}

test('three views are fused into one scan, even at the daily limit', async () => {
  const services = await createTestServices();
  await seedScan(services);
  await seedScan(services);
  const { id } = await seedScan(services, {
    probabilities: FAKE_PROBABILITIES.low_confidence,
    note: 'By the gate',
  });
  const requests = mockIdentification(FAKE_PROBABILITIES.grass);
  await renderApp(services, `/scan/${id}`);

  await addPhoto();
  await screen.findByRole('button', { name: /^Photo 2/ });
  await addPhoto();
  await screen.findByRole('button', { name: /^Photo 3/ });

  expect(requests.map(({ body }) => [body.image, body.additionalImages.length])).toEqual([
    [JPEG_BASE64, 1],
    [JPEG_BASE64, 2],
  ]);
  expect(screen.getByText('High confidence')).toBeVisible();
  expect(screen.getByText('By the gate')).toBeVisible();
  expect(screen.queryByText('Add another photo')).toBeNull();
  expect(await getStorageSummary(services)).toMatchObject({ scanCount: 3, photoCount: 8 });
});

test('a further view keeps the answers of Narrow it down, and is not counted', async () => {
  const services = await createTestServices();
  const { id } = await seedScan(services, {
    probabilities: FAKE_PROBABILITIES.low_confidence,
    traitAnswers: { runners: 'both', winter_color: 'brown' },
  });
  mockIdentification({ 'Poa pratensis': 0.6, 'Cynodon dactylon': 0.4 });
  await renderApp(services, `/scan/${id}`);

  await addPhoto();

  expect(await findHeading(/bermudagrass/i)).toBeVisible();
  expect(await getStorageSummary(services)).toMatchObject({ remainingScans: 2 });
});

test('a further view with no plant leaves the scan unchanged', async () => {
  const services = await createTestServices();
  const scan = await seedScan(services);
  mockIdentification({}, { unclearPhoto: true, unclearReason: 'no_plant' });
  await renderApp(services, `/scan/${scan.id}`);

  await addPhoto();

  expect(await screen.findByText('No plant found in that photo')).toBeVisible();
  expect(await getScan(services.database, scan.id)).toEqual(scan);
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
});
