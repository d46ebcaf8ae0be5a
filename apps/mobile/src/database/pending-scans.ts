import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { PreparedPhoto } from '@/platform/photo-preparation';
import { deleteWithPhotos, getPhotoPaths, saveWithPhotos, type LocalStore } from './photos';
import { observeRecords } from './read';
import type { PendingScan, Scan } from './records';
import type { ScanOrigin } from './scans';
import { runTransaction } from './transaction';
import { incrementUsage } from './usage';

/** Oldest first. */
export function observePendingScans(database: Database): Observable<PendingScan[]> {
  return observeRecords(database, 'pending_scans', [Q.sortBy('created_at', Q.asc)]);
}

export async function savePendingScan(
  { database, photoStore }: LocalStore,
  origin: ScanOrigin,
  photo: PreparedPhoto,
): Promise<void> {
  const paths = getPhotoPaths(origin.id);
  await saveWithPhotos(
    photoStore,
    { [paths.imagePath]: photo.image.bytes, [paths.thumbPath]: photo.thumbnail.bytes },
    () =>
      runTransaction(database, (transaction) =>
        transaction.createRecord('pending_scans', { ...origin, ...paths }),
      ),
  );
}

/**
 * Replaces the pending scan that has the id of `scan`, which takes over its photo files, and counts it
 * against the quota of the day that holds `time`.
 */
export function completePendingScan(database: Database, scan: Scan, time: number): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.deleteRecords('pending_scans', scan.id);
    transaction.createRecord('scans', { ...scan, updatedAt: time });
    await incrementUsage(transaction, 'scansUsed', time);
  });
}

export async function deletePendingScan(
  { database, photoStore }: LocalStore,
  { id, imagePath, thumbPath }: PendingScan,
): Promise<void> {
  await deleteWithPhotos(photoStore, [imagePath, thumbPath], () =>
    runTransaction(database, (transaction) => transaction.deleteRecords('pending_scans', id)),
  );
}
