import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { SharedFile } from './shared-file';

/** On Android, react-native-share can share only from the cache directory. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteSharedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Streams `chunks` to a file and opens the share sheet. A dismissed sheet is no error. The file stays until
 * the next call, because the receiving app may read it after the sheet has closed.
 */
export async function shareFile({ fileName, mimeType, chunks }: SharedFile): Promise<void> {
  deleteSharedFiles();
  try {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  } catch (error) {
    deleteSharedFiles();
    throw error;
  }
}
