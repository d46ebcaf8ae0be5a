import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/create-temporary-directory';
import { readPhotos } from './manifest';

async function readRow(kind, scientificName, view = '') {
  const content = `\uFEFFfile\tkind\tscientific_name\tview\tsource\tuse\r\n"a.jpg\t${kind}\t${scientificName}\t${view}\towner/repository\tfit\r\n`;
  const [photo] = await readPhotos(createTemporaryDirectory({ 'manifest.tsv': content }));
  return photo;
}

test.each([
  ['broadleaf_weed', 'Rhus radicans', '', ['toxicodendron-radicans']],
  ['turf_grass', 'Digitaria', 'mown', ['digitaria-didactyla']],
  ['other_plant', 'Quercus alba', '', ['other_plant']],
  ['no_plant', '', '', ['no_plant']],
  ['no_plant', '', 'artificial turf', ['artificial_turf']],
])('labels a row of kind %s named "%s" with view "%s"', async (kind, scientificName, view, labels) => {
  expect(await readRow(kind, scientificName, view)).toMatchObject({ labels, owner: 'owner' });
});

test('a weed genus stands for its weed species only', async () => {
  const { labels } = await readRow('grassy_weed', 'Digitaria');
  expect(labels).toContain('digitaria-sanguinalis');
  expect(labels).not.toContain('digitaria-didactyla');
});

test('an invalid row is reported with its number and field', async () => {
  await expect(readRow('tree', '')).rejects.toThrow(/row 1:.*kind/s);
});
