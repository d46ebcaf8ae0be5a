import { Q, type Database } from '@nozbe/watermelondb';
import type { PhotoStore } from '@/platform/photo-store';
import { isStorageFullError } from '@/platform/storage-error';
import { getRecords, queryTable } from './read';
import type { PendingScan, Scan } from './records';

const VIEW_INFIX = '.view-';

/** Everything that the app keeps on the device. */
export interface LocalStore {
  database: Database;
  photoStore: PhotoStore;
}

export function getPhotoPaths(recordId: string): { imagePath: string; thumbPath: string } {
  return { imagePath: `${recordId}.jpg`, thumbPath: `${recordId}.thumb.jpg` };
}

/** `viewIndex` is 1 for the first additional view. */
export function getAdditionalImagePath(recordId: string, viewIndex: number): string {
  return `${recordId}${VIEW_INFIX}${viewIndex}.jpg`;
}

export function getPhotoOwnerId(photoPath: string): string {
  return photoPath.split('.', 1)[0]!;
}

export function listRecordPhotoPaths(record: PendingScan | Scan): string[] {
  return [
    record.imagePath,
    record.thumbPath,
    ...('additionalImagePaths' in record ? record.additionalImagePaths : []),
  ];
}

/** A photo's bytes, or a function that reads them, so that only one is in memory at a time. */
export type PhotoSource = Uint8Array | (() => Promise<Uint8Array>);

const queueTailByStore = new WeakMap<PhotoStore, Promise<unknown>>();

/** Runs one `work` at a time, because the files of a save in progress look like orphans. */
function runExclusively<Result>(photoStore: PhotoStore, work: () => Promise<Result>): Promise<Result> {
  const result = (queueTailByStore.get(photoStore) ?? Promise.resolve()).then(work, work);
  queueTailByStore.set(photoStore, result);
  return result;
}

async function writePhotosAndRecords<Result>(
  photoStore: PhotoStore,
  photos: [string, PhotoSource][],
  saveRecords: () => Promise<Result>,
): Promise<Result> {
  try {
    for (const [path, source] of photos) {
      await photoStore.writePhoto(path, typeof source === 'function' ? await source() : source);
    }
    return await saveRecords();
  } catch (error) {
    await photoStore.deletePhotos(photos.map(([path]) => path));
    throw error;
  }
}

/** Writes the files before the rows, so that no row names a missing file, and removes them after a failure. */
export function saveWithPhotos<Result>(
  photoStore: PhotoStore,
  sourceByPath: Record<string, PhotoSource>,
  saveRecords: () => Promise<Result>,
): Promise<Result> {
  return runExclusively(photoStore, () =>
    writePhotosAndRecords(photoStore, Object.entries(sourceByPath), saveRecords),
  );
}

/** Like `saveWithPhotos`, but a photo that is already stored is neither replaced nor removed. */
export function saveWithMissingPhotos<Result>(
  photoStore: PhotoStore,
  sourceByPath: Record<string, PhotoSource>,
  saveRecords: () => Promise<Result>,
): Promise<Result> {
  return runExclusively(photoStore, async () => {
    const storedPaths = new Set(await photoStore.listPhotoPaths());
    const missingPhotos = Object.entries(sourceByPath).filter(([path]) => !storedPaths.has(path));
    return writePhotosAndRecords(photoStore, missingPhotos, saveRecords);
  });
}

/** Deletes the rows before the files, unless storage is so full that only deleting the files makes room. */
export async function deleteWithPhotos(
  photoStore: PhotoStore,
  paths: string[],
  deleteRecords: () => Promise<void>,
): Promise<void> {
  try {
    await deleteRecords();
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
    await photoStore.deletePhotos(paths);
    return deleteRecords();
  }
  await photoStore.deletePhotos(paths);
}

/** Removes the files of an interrupted save or deletion. */
export function deleteOrphanedPhotos({ database, photoStore }: LocalStore): Promise<void> {
  return runExclusively(photoStore, async () => {
    const paths = await photoStore.listPhotoPaths();
    const ownerIds = new Set([
      ...(await queryTable(database, 'pending_scans').fetchIds()),
      ...(await queryTable(database, 'scans').fetchIds()),
    ]);
    // An additional view is written after its scan, so only the scan's row shows whether it was saved.
    const unsavedViewPaths = new Set(paths.filter((path) => path.includes(VIEW_INFIX)));
    const viewOwnerIds = [...unsavedViewPaths].map(getPhotoOwnerId);
    for (const scan of await getRecords(database, 'scans', [Q.where('id', Q.oneOf(viewOwnerIds))])) {
      for (const path of listRecordPhotoPaths(scan)) unsavedViewPaths.delete(path);
    }
    await photoStore.deletePhotos(
      paths.filter((path) => !ownerIds.has(getPhotoOwnerId(path)) || unsavedViewPaths.has(path)),
    );
  });
}
