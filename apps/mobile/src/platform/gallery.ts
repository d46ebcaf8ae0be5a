import { launchImageLibrary } from 'react-native-image-picker';

/** Resolves to the URI of a temporary copy of the chosen photo, or to null when the user cancels. */
export async function pickGalleryPhoto(): Promise<string | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
  });
  if (errorCode) throw new Error(`The image picker failed with code "${errorCode}": ${errorMessage}`);
  return assets?.[0]?.uri ?? null;
}
