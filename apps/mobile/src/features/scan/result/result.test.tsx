import { fireEvent, screen, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { getScan } from '@/database/scans';
import { MESSAGES } from '@/ui';
import { FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { createTestServices } from '../../../../test/create-test-services';
import { mockPostRoute } from '../../../../test/mock-backend';
import { pressAlertButton, pressControl, renderApp } from '../../../../test/render-app';
import {
  EMPTY_STORAGE,
  findHeading,
  getStorageSummary,
  ONE_SCAN_STORAGE,
  renderScanDetail,
  takePhoto,
} from '../../../../test/scan-flow';

test('a response with only the required fields renders in full', async () => {
  const care = { identify: 'Flat clumps.', remove: 'Pull it young.', treat: 'Use a pre-emergent.' };
  const names = { commonName: 'Crabgrass', scientificName: 'Digitaria sanguinalis' };
  const features = ['Wide pale blades'];
  mockPostRoute('/identify', () =>
    HttpResponse.json({
      ...names,
      category: 'weed',
      confidence: 'medium',
      unclearPhoto: false,
      features,
      care,
    }),
  );
  await renderApp(await createTestServices());

  await takePhoto();

  await findHeading('Result');
  for (const text of [...Object.values({ ...names, ...care }), ...features, 'Weed', /^Likely match/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('an uncertain grass reads as a possible match, and offers the questions and alternatives', async () => {
  const { view, scan } = await renderScanDetail({ probabilities: FAKE_PROBABILITIES.low_confidence });

  expect(screen.getByText(/^Possible match/)).toBeVisible();
  expect(screen.getByText(MESSAGES.rescan)).toBeVisible();
  expect(within(screen.getByLabelText('Could also be')).getByText('Perennial ryegrass')).toBeVisible();
  await pressControl('Narrow it down');

  expect(view.getPathname()).toBe(`/scan/${scan.id}/narrow-down`);
});

test('a patchy lawn opens a chat about this scan with the question filled in', async () => {
  const { view, scan } = await renderScanDetail({
    probabilities: FAKE_PROBABILITIES.grass,
    lawnCondition: 'patchy',
  });

  await pressControl(/^This lawn looks patchy/);

  expect(await screen.findByDisplayValue(/brown patches/)).toBeVisible();
  expect(view.getSearchParams()).toMatchObject({ scanId: scan.id });
});

test('the favourite and an unfinished note survive a restart', async () => {
  const { services, view, scan } = await renderScanDetail();
  await pressControl('Favourite', 'switch');
  await pressControl('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'By the north fence');
  expect(await screen.findByText(/^18 \/ 2,000/)).toBeVisible();

  view.unmount();
  await renderApp(services, `/scan/${scan.id}`);

  expect(await screen.findByText('By the north fence')).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Favourite' })).toBeChecked();
});

test('edits made during a write are saved together in the next one', async () => {
  const { services } = await renderScanDetail();
  await pressControl('Add note');
  const writeBatch = jest.spyOn(services.database.adapter, 'batch');

  for (const text of ['G', 'Ga', 'Gat', 'Gate']) fireEvent.changeText(screen.getByLabelText('Note'), text);

  expect(await screen.findByText('Gate')).toBeOnTheScreen();
  expect(writeBatch).toHaveBeenCalledTimes(2);
});

test('a paste over the limit is kept whole in the editor, and is discarded only after a question', async () => {
  const { services, scan } = await renderScanDetail({ note: 'Old note' });
  const longText = 'x'.repeat(2_005);
  await pressControl('Edit note');

  fireEvent.changeText(screen.getByLabelText('Note'), longText);
  await pressControl('Done');
  await pressAlertButton('Keep editing');

  expect(screen.getByText(/Too long to save. Shorten it by 5./)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(longText);
  expect(await getScan(services.database, scan.id)).toMatchObject({ note: 'Old note' });
});

test('a note that fails to save says so, and Done tries again', async () => {
  const { services, scan } = await renderScanDetail();
  await pressControl('Add note');
  jest.spyOn(services.database.adapter, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  fireEvent.changeText(screen.getByLabelText('Note'), 'Dug out');
  expect(await screen.findByText('Not saved: Not enough storage')).toBeVisible();
  await pressControl('Done');

  await screen.findByRole('button', { name: 'Edit note' });
  expect(await getScan(services.database, scan.id)).toMatchObject({ note: 'Dug out' });
});

test('Delete asks first, removes the photos and does not refund the scan', async () => {
  const { services } = await renderScanDetail();
  await pressControl('Delete scan');
  await pressAlertButton('Cancel');
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);

  await pressControl('Delete scan');
  await pressAlertButton('Delete');

  expect(await screen.findByText(MESSAGES.noScans)).toBeVisible();
  expect(await getStorageSummary(services)).toEqual({ ...EMPTY_STORAGE, remainingScans: 2 });
});
