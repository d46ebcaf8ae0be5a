import type { Database } from '@nozbe/watermelondb';
import { toByteArray } from 'base64-js';
import type { PhotoStore } from '@/platform/photo-store';
import { queryTable } from './read';
import type { PendingScan, Scan } from './records';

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
  return `${recordId}.view-${viewIndex}.jpg`;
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

/** A photo in base64, or a function that reads its bytes, so that only one is in memory at a time. */
export type PhotoSource = string | (() => Promise<Uint8Array>);

/** Writes the files before the rows, so that no row names a missing file, and removes them after a failure. */
export async function saveWithPhotos<Result>(
  photoStore: PhotoStore,
  sourceByPath: Record<string, PhotoSource>,
  saveRecords: () => Promise<Result>,
): Promise<Result> {
  try {
    for (const [path, source] of Object.entries(sourceByPath)) {
      await photoStore.writePhoto(path, typeof source === 'string' ? toByteArray(source) : await source());
    }
    return await saveRecords();
  } catch (error) {
    await photoStore.deletePhotos(Object.keys(sourceByPath));
    throw error;
  }
}

/** Removes the files of an interrupted save or deletion. No save may be in progress when it starts. */
export async function deleteOrphanedPhotos({ database, photoStore }: LocalStore): Promise<void> {
  const paths = await photoStore.listPhotoPaths();
  const ownerIds = new Set([
    ...(await queryTable(database, 'pending_scans').fetchIds()),
    ...(await queryTable(database, 'scans').fetchIds()),
  ]);
  await photoStore.deletePhotos(paths.filter((path) => !ownerIds.has(getPhotoOwnerId(path))));
}
