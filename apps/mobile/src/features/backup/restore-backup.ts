import { saveWithMissingPhotos, type LocalStore, type PhotoSource } from '@/database/photos';
import { listSnapshotPhotoPaths, mergeSnapshot, type MergeCounts } from '@/database/snapshot';
import type { PickedFile } from '@/platform/file-picker';
import { PHOTO_DIRECTORY, type ProgressListener } from './archive-format';
import { readArchive, readEntry } from './read-archive';

/** Merges a backup into the store. A failure changes nothing. */
export async function restoreBackup(
  { database, photoStore }: LocalStore,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<MergeCounts> {
  const { snapshot, entries } = await readArchive(file);
  const paths = listSnapshotPhotoPaths(snapshot).filter((path) => entries.has(PHOTO_DIRECTORY + path));
  const sources = paths.map((path, index): [string, PhotoSource] => [
    path,
    () => {
      onProgress?.(index / paths.length);
      return readEntry(entries.get(PHOTO_DIRECTORY + path)!);
    },
  ]);
  return saveWithMissingPhotos(photoStore, Object.fromEntries(sources), () =>
    mergeSnapshot(database, snapshot),
  );
}
