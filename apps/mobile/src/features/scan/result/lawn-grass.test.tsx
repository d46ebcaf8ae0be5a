import { screen, within } from '@testing-library/react-native';
import { getLawn } from '@/database/lawns';
import { getScan } from '@/database/scans';
import { FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { pressControl } from '../../../../test/render-app';
import { renderScanDetail } from '../../../../test/scan-flow';

const FESCUE_LAWN = { name: 'Front', grassTaxonIds: ['tall-fescue'], isGrassConfirmed: true };

async function getScanLawn({ services: { database }, scan }) {
  return getLawn(database, (await getScan(database, scan.id)).lawnId);
}

test.each([
  ['grass', { grassTaxonIds: ['kentucky-bluegrass'], isGrassConfirmed: true }],
  [
    'low_confidence',
    { grassTaxonIds: ['kentucky-bluegrass', 'perennial-ryegrass', 'bermudagrass'], isGrassConfirmed: false },
  ],
])(
  '"This is my lawn" on a %s result creates a lawn with each plausible grass',
  async (mode, expectedLawn) => {
    const detail = await renderScanDetail({ probabilities: FAKE_PROBABILITIES[mode] });

    await pressControl(/^This is my lawn/);

    expect(await screen.findByText('Grass saved to My lawn')).toBeVisible();
    expect(await getScanLawn(detail)).toMatchObject(expectedLawn);
  },
);

test.each([
  ['Add it to the mix', ['tall-fescue', 'kentucky-bluegrass']],
  ['Replace the saved grass', ['kentucky-bluegrass']],
])('a confirmed grass changes only after "%s"', async (label, grassTaxonIds) => {
  const detail = await renderScanDetail({ probabilities: FAKE_PROBABILITIES.grass }, FESCUE_LAWN);
  await pressControl(/^This is my lawn/);
  expect(await getScanLawn(detail)).toMatchObject(FESCUE_LAWN);

  await pressControl(label);

  await screen.findByText('Grass saved to Front');
  expect(await getScanLawn(detail)).toMatchObject({ grassTaxonIds, isGrassConfirmed: true });
});

test('an uncertain grass that lists no candidates cannot set a lawn', async () => {
  await renderScanDetail(
    { probabilities: FAKE_PROBABILITIES.low_confidence, taxonId: null, candidates: [] },
    FESCUE_LAWN,
  );

  await screen.findByRole('button', { name: 'Lawn: Front' });

  expect(screen.queryByText('This is my lawn')).toBeNull();
});

test('answering the grass question in the Treat card gives the advice for that grass', async () => {
  await renderScanDetail({ probabilities: { 'Digitaria sanguinalis': 0.98 } });
  expect(screen.queryByLabelText(/^Avoid/)).toBeNull();

  await pressControl(/^Which grass is your lawn/);
  await pressControl(/^St\. Augustinegrass/, 'checkbox');
  await pressControl('Done');

  expect(within(await screen.findByLabelText(/^Avoid/)).getByText('Quinclorac')).toBeVisible();
});
