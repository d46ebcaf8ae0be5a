import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import type { LocalStore } from '@/database/photos';
import { getSnapshot, listSnapshotPhotoPaths, USER_TABLES } from '@/database/snapshot';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  RECORD_DIRECTORY,
  RECORDS_PER_FILE,
  type Manifest,
  type ProgressListener,
} from './archive-format';

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Yields a ZIP archive of all records and photos, holding one entry in memory at a time. */
export async function* generateBackup(
  { database, photoStore }: LocalStore,
  onProgress?: ProgressListener,
): AsyncGenerator<Uint8Array> {
  const snapshot = await getSnapshot(database);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    paths: [],
    settings: snapshot.settings,
  };
  const outputChunks: Uint8Array[] = [];
  const output = new WritableStream<Uint8Array>({ write: (chunk) => void outputChunks.push(chunk) });
  // Nearly all the bytes are JPEG, which does not compress.
  const zipWriter = new ZipWriter(output, { level: 0, useWebWorkers: false });

  async function addEntry(path: string, bytes: Uint8Array): Promise<Uint8Array[]> {
    manifest.paths.push(path);
    await zipWriter.add(path, new Uint8ArrayReader(bytes));
    return outputChunks.splice(0);
  }

  for (const table of USER_TABLES) {
    const records = snapshot.records[table];
    for (let offset = 0; offset < records.length; offset += RECORDS_PER_FILE) {
      const path = `${RECORD_DIRECTORY}${table}/${offset / RECORDS_PER_FILE}.json`;
      yield* await addEntry(path, encodeJson(records.slice(offset, offset + RECORDS_PER_FILE)));
    }
  }
  const photoPaths = listSnapshotPhotoPaths(snapshot);
  for (const [index, photoPath] of photoPaths.entries()) {
    const bytes = await photoStore.readPhoto(photoPath);
    if (bytes) yield* await addEntry(PHOTO_DIRECTORY + photoPath, bytes);
    onProgress?.((index + 1) / photoPaths.length);
  }
  yield* await addEntry(MANIFEST_PATH, encodeJson(manifest));
  await zipWriter.close();
  yield* outputChunks;
}
