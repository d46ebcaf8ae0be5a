import { findSpeciesByScientificName } from '@lawn/agronomy';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';
import { createLawn } from '@/database/lawns';
import { getSettings, updateSettings } from '@/database/settings';
import { formatDate } from '@/ui';
import { FAKE_PROBABILITIES } from '../../../dev/fake-ai-client';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { networkState, OFFLINE } from '../../../test/fake-network';
import { pressControl, renderApp } from '../../../test/render-app';

const CRABGRASS = { 'Digitaria sanguinalis': 0.97 };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

/** The stand-in for expo-image-manipulator decodes a JSON description in place of pixels. */
async function seedScanWithPhoto(fields) {
  const { imagePath } = await seedScan(services, fields);
  await services.photoStore.writePhoto(imagePath, new TextEncoder().encode('{"width":1568,"height":1176}'));
}

function createStAugustineLawn() {
  const [{ guide }] = findSpeciesByScientificName('Stenotaphrum secundatum');
  return createLawn(services.database, {
    name: "O'Neil / Elm #2",
    grassTaxonIds: [guide.id],
    isGrassConfirmed: true,
  });
}

async function readSharedReport() {
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const html = await new File(Share.open.mock.lastCall[0].url).text();
  const listMatches = (pattern) => Array.from(html.matchAll(pattern), ([, match]) => match);
  return {
    html,
    text: listMatches(/<text[^>]*>([^<]*)/g).join(' '),
    imageSources: listMatches(/href="([^"]*)/g),
  };
}

async function createReport() {
  await pressControl('Create PDF');
  return readSharedReport();
}

test('acceptance 9: Export', async () => {
  for (const probabilities of [FAKE_PROBABILITIES.grass, FAKE_PROBABILITIES.weed, CRABGRASS]) {
    await seedScanWithPhoto({ probabilities });
  }
  networkState.next(OFFLINE);
  await renderApp(services, '/history');
  await userEvent.longPress(await screen.findByText('Common dandelion'));
  await pressControl(/Kentucky bluegrass/, 'checkbox');
  await pressControl(/crabgrass/, 'checkbox');
  await pressControl('Export');
  expect(await screen.findByRole('checkbox', { name: 'Include photos' })).toBeChecked();

  const { text, imageSources } = await createReport();

  expect(text).toContain(`${formatDate(services.clock.getTime())}  ·  3 scans`);
  expect(text.match(/Scanned /g)).toHaveLength(3);
  for (const expectedText of [
    'Poa pratensis',
    'Taraxacum officinale',
    'Page 1 of',
    'AI, which can be wrong',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(imageSources).toHaveLength(3);
  const [{ url, type }] = Share.open.mock.lastCall;
  expect(url).toMatch(new RegExp(`^${Paths.cache.uri}.*\\.pdf$`));
  expect(url).toMatch(/^file:\/\//);
  expect(type).toBe('application/pdf');
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['exports']);
});

test('the options leave out photos and notes', async () => {
  await seedScanWithPhoto({ id: 'a', note: 'Gate code 4471' });
  await renderApp(services, '/export?scanIds=a');
  await pressControl('Include photos', 'checkbox');
  await pressControl('Include notes', 'checkbox');

  const { text, imageSources } = await createReport();

  expect(text).not.toMatch(/Gate code|Photo missing/);
  expect(imageSources).toEqual([]);
});

test('a note stays literal text, and a missing or corrupt photo gets a placeholder', async () => {
  await seedScanWithPhoto({ id: 'a', note: '</text><img src=x> & Газон 🌱' });
  await seedScanWithPhoto({ id: 'missing' });
  await seedScanWithPhoto({ id: 'corrupt' });
  await services.photoStore.deletePhotos(['missing.jpg']);
  await services.photoStore.writePhoto('corrupt.jpg', new Uint8Array(3));
  await renderApp(services, '/export?scanIds=a,missing,corrupt');

  const { html, text, imageSources } = await createReport();

  expect(text).toContain('&lt;/text&gt;&lt;img src=x&gt; &amp; Газон 🌱');
  expect(html).not.toContain('<img');
  expect(text.match(/Photo missing/g)).toHaveLength(2);
  expect(imageSources).toHaveLength(1);
});

test('a section puts hazards before care, uses the chosen units, and says who named the plant', async () => {
  await updateSettings(services.database, { country: 'GB', units: 'metric' });
  await seedScan(services, { id: 'a', probabilities: { 'Conium maculatum': 0.97 }, isUserChosen: true });
  await renderApp(services, '/export?scanIds=a');

  const { text } = await createReport();

  expect(text).toMatch(/IDENTIFIED BY HAND.* DANGER .* IDENTIFY .*\d m tall/);
  expect(text).not.toMatch(/CONFIDENCE|LOOK-ALIKES/);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

test('an uncertain result says so, and lists its look-alikes', async () => {
  await seedScan(services, { id: 'a', probabilities: FAKE_PROBABILITIES.low_confidence });
  await renderApp(services, '/export?scanIds=a');

  expect((await createReport()).text).toMatch(/Uncertain.*LOW CONFIDENCE.*Confirm it before.*LOOK-ALIKES/);
});

test("a client report summarises the lawn, and advises for that lawn's grass", async () => {
  const lawn = await createStAugustineLawn();
  const activeLawn = await createLawn(services.database, { name: 'Another client' });
  await seedScan(services, { lawnId: lawn.id, probabilities: CRABGRASS });
  await seedScan(services, { lawnId: lawn.id, probabilities: CRABGRASS });
  await seedScan(services, { lawnId: activeLawn.id });
  await renderApp(services, `/export?lawnId=${lawn.id}`);
  await userEvent.paste(await screen.findByLabelText('Business name'), 'Greenway');

  const { text } = await createReport();

  const [coverText] = text.split('Page 1 of');
  expect(coverText).toMatch(/Greenway.*Elm #2.*Findings.*Weed {2}· {2}2 scans.*Next steps.*: \w+ crabgrass/);
  expect(text).toMatch(/AVOID (?:(?!BEFORE YOU TREAT).)*Quinclorac/);
  expect(text).not.toMatch(/Another client|Taraxacum/);
  expect(Share.open.mock.lastCall[0].url).toMatch(/\/ONeil-Elm-2-[\d-]{10}\.pdf$/);
  expect(await getSettings(services.database)).toMatchObject({ businessName: 'Greenway' });
});

test('a lawn with more than 50 scans exports its newest 50, with downscaled data: photos', async () => {
  const lawn = await createStAugustineLawn();
  for (let index = 0; index <= 50; index++) {
    await seedScanWithPhoto({ lawnId: lawn.id, createdAt: index, note: `Visit ${index}.` });
  }
  await renderApp(services, `/export?lawnId=${lawn.id}`);
  expect(await screen.findByText(/covers its 50 newest/)).toBeVisible();

  const { text, imageSources } = await createReport();

  expect(text).toMatch(/50 newest scans.*Visit 50\..*Visit 1\./);
  expect(text).not.toContain('Visit 0.');
  const images = imageSources.map((source) =>
    JSON.parse(atob(source.replace('data:image/jpeg;base64,', ''))),
  );
  expect(images).toMatchObject(Array(50).fill({ width: 600, height: 450 }));
});

test.each([
  ['a lawn without scans', (lawn) => `?lawnId=${lawn.id}`],
  ['a deleted lawn', () => '?lawnId=deleted'],
  ['a deleted scan', () => '?scanIds=deleted'],
  ['a link without parameters', () => ''],
])('%s has nothing to export', async (_, getQuery) => {
  await seedScan(services);
  await renderApp(services, `/export${getQuery(await createStAugustineLawn())}`);

  expect(await screen.findByText('Nothing to export')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('a double tap creates one PDF, and a dismissed share sheet is no error', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  await seedScan(services, { id: 'a' });
  await renderApp(services, '/export?scanIds=a');
  const button = await screen.findByRole('button', { name: 'Create PDF' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await readSharedReport();

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/didn't work/)).toBeNull();
});

test('a full device shows "Not enough storage" and leaves no file', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await seedScanWithPhoto({ id: 'a' });
  await renderApp(services, '/export?scanIds=a');

  await pressControl('Create PDF');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  expect(Share.open).not.toHaveBeenCalled();
  expect(Paths.cache.list()).toEqual([]);
});
