import { getPhotoOwnerId, listRecordPhotoPaths } from '@/database/photos';
import type { Snapshot } from '@/database/snapshot';

/** True when ids are unique, and no record names another's photo, which deleting the record would remove. */
export function isSnapshotConsistent({ records }: Snapshot): boolean {
  return (
    Object.values(records).every((rows) => new Set(rows.map(({ id }) => id)).size === rows.length) &&
    [...records.scans, ...records.pending_scans].every((record) =>
      listRecordPhotoPaths(record).every((path) => getPhotoOwnerId(path) === record.id),
    )
  );
}
