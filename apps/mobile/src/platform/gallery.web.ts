import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to an object URL. The image picker would convert the whole file to base64 and load it first. */
export async function pickGalleryPhoto(): Promise<string | null> {
  const { assets } = await getDocumentAsync({ type: 'image/*', base64: false });
  return assets?.[0]?.uri ?? null;
}
