import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './types';

/** Resolves to null when the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const cachedCopy = new File(asset.uri);
  const handle = cachedCopy.open(FileMode.ReadOnly);
  return {
    byteCount: cachedCopy.size,
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close() {
      handle.close();
      cachedCopy.delete();
    },
  };
}
