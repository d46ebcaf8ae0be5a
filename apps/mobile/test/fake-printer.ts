import { readFile } from 'node:fs/promises';
import { File, Paths } from 'expo-file-system';

/** Stands in for expo-print. In place of a PDF, its file holds the HTML. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html);
  return { uri: file.uri };
});

/** Jest maps every asset to the same module, so each font reads as this one. */
export function readAsset() {
  return readFile(require.resolve('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'));
}
