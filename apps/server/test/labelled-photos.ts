import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readPhotos } from '../scripts/train/manifest';

export const PHOTO_DIRECTORY = fileURLToPath(new URL('../../../../shared/photos', import.meta.url));

/** Returns the manifest's photos, or skips the test of `context` when they are absent. */
export function readPhotosOrSkip(context) {
  context.skip(!existsSync(PHOTO_DIRECTORY), `Needs the labelled photos in ${PHOTO_DIRECTORY}`);
  return readPhotos(PHOTO_DIRECTORY);
}
