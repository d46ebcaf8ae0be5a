import { PhotoDecodeError, resizePhoto, type JpegImage } from '@/platform/photo-preparation';
import type { PhotoStore } from '@/platform/photo-store';

/** About 170 dots per inch on the page, which keeps 50 detailed photos under 10 MB. */
const LONG_EDGE_PIXELS = 600;

/** Resolves to null when the photo is missing or corrupt. */
export async function readReportPhoto(photoStore: PhotoStore, path: string): Promise<JpegImage | null> {
  const handle = await photoStore.openPhoto(path);
  try {
    return handle && (await resizePhoto(handle.uri, LONG_EDGE_PIXELS));
  } catch (error) {
    if (error instanceof PhotoDecodeError) return null;
    throw error;
  } finally {
    handle?.release();
  }
}
