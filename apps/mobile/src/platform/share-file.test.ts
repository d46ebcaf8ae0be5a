import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { shareFile } from './share-file';

const encodeText = (text) => new TextEncoder().encode(text);

test('the chunks become one file, which replaces the previous export', async () => {
  await shareFile({ fileName: 'first.csv', mimeType: 'text/csv', chunks: [encodeText('old')] });
  await shareFile({ fileName: 'second.csv', mimeType: 'text/csv', chunks: ['a,', 'b'].map(encodeText) });

  expect(await new File(Share.open.mock.lastCall[0].url).text()).toBe('a,b');
  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual(['second.csv']);
});

test('a failure while streaming leaves no partial file and opens no sheet', async () => {
  async function* generateChunks() {
    yield encodeText('partial');
    throw new Error('ENOSPC');
  }

  await expect(
    shareFile({ fileName: 'a.zip', mimeType: 'application/zip', chunks: generateChunks() }),
  ).rejects.toThrow('ENOSPC');

  expect(Paths.cache.list()).toEqual([]);
  expect(Share.open).not.toHaveBeenCalled();
});
