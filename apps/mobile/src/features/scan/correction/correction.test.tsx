import { fireEvent, screen } from '@testing-library/react-native';
import { getScan } from '@/database/scans';
import { MESSAGES } from '@/ui';
import { buildFakeResult, FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { pressControl } from '../../../../test/render-app';
import { findHeading, renderScanDetail } from '../../../../test/scan-flow';
import { listAlternatives } from './list-alternatives';

const SERVER_ONLY_DANGER = {
  taxonId: 'newer-plant',
  hazards: [{ severity: 'danger', text: 'The sap burns skin.' }],
};

async function choosePlant(searchText, name) {
  await pressControl('Not right?');
  fireEvent.changeText(await screen.findByLabelText('Search plants'), searchText);
  await pressControl(name);
  await findHeading(name);
}

function listAlternativesOf(probabilities, scanFields = {}) {
  return listAlternatives({ ...buildFakeResult(probabilities), traitAnswers: {}, ...scanFields }, {});
}

test('the guide follows each correction, and Undo restores the first result', async () => {
  const { services, scan } = await renderScanDetail({ probabilities: FAKE_PROBABILITIES.low_confidence });

  await choosePlant('', 'Perennial ryegrass');
  await choosePlant('creeping charlie', 'Ground ivy');

  expect(screen.getByText('Chosen by you')).toBeVisible();
  expect(await findHeading('Treat')).toBeVisible();
  expect(screen.queryByText(MESSAGES.rescan)).toBeNull();
  await pressControl('Undo');
  await findHeading('Kentucky bluegrass');
  expect(await getScan(services.database, scan.id)).toEqual({ ...scan, updatedAt: expect.any(Number) });
});

test.each([
  ['a catalog plant', { probabilities: { 'Conium maculatum': 0.95 } }, /Poison hemlock cannot be ruled out/],
  ['a plant that only the server knows', { ...SERVER_ONLY_DANGER, candidates: [] }, 'The sap burns skin.'],
])('the danger card of %s survives a correction', async (_, scanFields, expectedText) => {
  await renderScanDetail(scanFields);

  await choosePlant('white clover', 'White clover');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the list of plants marks a dangerous one', async () => {
  await renderScanDetail();
  await pressControl('Not right?');

  fireEvent.changeText(await screen.findByLabelText('Search plants'), 'conium');

  expect(await screen.findByRole('button', { name: 'Poison hemlock' })).toHaveTextContent(/Danger/);
});

test('alternatives are grouped by guide, and leave out the named guide and implausible plants', () => {
  const alternatives = listAlternativesOf({
    'Taraxacum officinale': 0.6,
    'Taraxacum erythrospermum': 0.1,
    'Hypochaeris radicata': 0.2,
    'Digitaria sanguinalis': 0.015,
    'Digitaria ischaemum': 0.015,
    'Trifolium repens': 0.01,
  });

  expect(alternatives.map(({ taxon }) => taxon.guide.id)).toEqual(['catsear', 'crabgrass']);
  expect(alternatives[0].check).toMatch(/catsear.*dandelion/i);
});

test.each([
  ['a catalog plant', { 'Toxicodendron radicans': 0.7 }, {}],
  ['a plant that only the server knows', {}, SERVER_ONLY_DANGER],
])('no hand check is offered while the photo may show a danger of %s', (_, probabilities, scanFields) => {
  const [{ taxon, check }] = listAlternativesOf({ ...probabilities, 'Glechoma hederacea': 0.3 }, scanFields);

  expect(taxon.guide.id).toBe('ground-ivy');
  expect(taxon.guide.handCheck).toMatch(/crush|roll/i);
  expect(check).not.toMatch(/crush|roll/i);
});
