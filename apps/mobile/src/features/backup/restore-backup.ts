import { saveWithPhotos, type LocalStore, type PhotoSource } from '@/database/photos';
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
  // A stored photo is never replaced, so undoing a restore only has to delete the new ones.
  const storedPaths = new Set(await photoStore.listPhotoPaths());
  const newPaths = listSnapshotPhotoPaths(snapshot).filter(
    (path) => !storedPaths.has(path) && entries.has(PHOTO_DIRECTORY + path),
  );
  const sources = newPaths.map((path, index): [string, PhotoSource] => [
    path,
    () => {
      onProgress?.(index / newPaths.length);
      return readEntry(entries.get(PHOTO_DIRECTORY + path)!);
    },
  ]);
  return saveWithPhotos(photoStore, Object.fromEntries(sources), () => mergeSnapshot(database, snapshot));
}
