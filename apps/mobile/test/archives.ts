import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { getSnapshot } from '@/database/snapshot';
import { generateBackup } from '@/features/backup/create-backup';
import { restoreBackup } from '@/features/backup/restore-backup';

export async function createBackupBytes(store) {
  const chunks = [];
  for await (const chunk of generateBackup(store)) chunks.push(chunk);
  return new Uint8Array(Buffer.concat(chunks));
}

export function restoreBackupBytes(store, bytes) {
  return restoreBackup(store, {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  });
}

/** Returns a deflated archive after `editFiles` has changed its Map of path to bytes or text. */
export async function rewriteArchive(bytes, editFiles) {
  const files = new Map();
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes), {
    useWebWorkers: false,
  }).getEntries()) {
    files.set(entry.filename, Buffer.from(await entry.getData(new Uint8ArrayWriter())));
  }
  editFiles(files);
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  for (const [path, content] of files)
    await zipWriter.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  return zipWriter.close();
}

/** Returns every record and photo, in a form that does not depend on their order. */
export async function dumpStore({ database, photoStore }) {
  const { records, settings } = await getSnapshot(database);
  const photos = {};
  for (const path of await photoStore.listPhotoPaths())
    photos[path] = Buffer.from(await photoStore.readPhoto(path)).toString('base64');
  const rows = Object.entries(records).flatMap(([table, tableRows]) =>
    tableRows.map((row) => [`${table}/${row.id}`, row]),
  );
  return { rows: Object.fromEntries(rows), settings, photos };
}
