import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './types';

/** Resolves to null when the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    byteCount: file.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}
