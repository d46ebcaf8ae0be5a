import { Reader, Uint8ArrayWriter, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { z } from 'zod';
import { RECORD_SCHEMAS } from '@/database/records';
import { USER_TABLES, type Snapshot } from '@/database/snapshot';
import type { PickedFile } from '@/platform/file-picker';
import {
  ARCHIVE_LIMITS,
  ARCHIVE_VERSION,
  ArchiveError,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  RECORD_DIRECTORY,
} from './archive-format';
import { isSnapshotConsistent } from './validate-snapshot';

const ZIP_SIGNATURE = 'PK';
const PATH_OUTSIDE_ROOT = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

interface Archive {
  snapshot: Snapshot;
  /** By path, relative to the manifest. */
  entries: Map<string, FileEntry>;
}

class PickedFileReader extends Reader<PickedFile> {
  constructor(private readonly file: PickedFile) {
    super(file);
    this.size = file.byteCount;
  }

  override readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    return this.file.readBytes(offset, byteCount);
  }
}

function rethrowAsArchiveError(error: unknown): never {
  throw error instanceof ArchiveError ? error : new ArchiveError('corrupt', error);
}

/** Verifies the entry's checksum and declared size. */
export function readEntry(entry: FileEntry): Promise<Uint8Array> {
  return entry.getData(new Uint8ArrayWriter()).catch(rethrowAsArchiveError);
}

async function readJsonEntry(entry: FileEntry): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(await readEntry(entry)));
}

async function listEntries(file: PickedFile): Promise<Map<string, FileEntry>> {
  const zipReader = new ZipReader(new PickedFileReader(file), {
    checkCrc32: true,
    filenameValidation: 'tolerant',
    useWebWorkers: false,
  });
  const entries: FileEntry[] = [];
  for await (const entry of zipReader.getEntriesGenerator()) {
    if (PATH_OUTSIDE_ROOT.test(entry.filename)) throw new ArchiveError('unsafe_path');
    if (entries.length === ARCHIVE_LIMITS.entryCount) throw new ArchiveError('oversized');
    if (!entry.directory) entries.push(entry);
  }
  // A backup that was unpacked and zipped again has a directory around its entries.
  const manifestEntry = entries.find(({ filename }) => `/${filename}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) throw new ArchiveError('not_a_backup');
  const rootDirectory = manifestEntry.filename.slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ filename }) => filename.startsWith(rootDirectory))
      .map((entry) => [entry.filename.slice(rootDirectory.length), entry]),
  );
}

function isOversized(entries: Map<string, FileEntry>): boolean {
  const sumBytes = (directory: string): number =>
    [...entries].reduce(
      (sum, [path, entry]) => sum + (path.startsWith(directory) ? entry.uncompressedSize : 0),
      0,
    );
  return (
    [...entries.values()].some(({ uncompressedSize }) => uncompressedSize > ARCHIVE_LIMITS.entryBytes) ||
    sumBytes(RECORD_DIRECTORY) > ARCHIVE_LIMITS.recordBytes ||
    sumBytes('') > ARCHIVE_LIMITS.totalBytes
  );
}

async function parseArchive(file: PickedFile): Promise<Archive> {
  if (String.fromCharCode(...(await file.readBytes(0, ZIP_SIGNATURE.length))) !== ZIP_SIGNATURE)
    throw new ArchiveError('not_a_backup');
  const entries = await listEntries(file);
  if (isOversized(entries)) throw new ArchiveError('oversized');

  const manifest = await readJsonEntry(entries.get(MANIFEST_PATH)!);
  const header = manifestHeaderSchema.safeParse(manifest).data;
  if (!header) throw new ArchiveError('not_a_backup');
  if (header.version > ARCHIVE_VERSION) throw new ArchiveError('newer_version');
  const { paths, settings } = manifestSchema.parse(manifest);
  if (new Set(paths.filter((path) => entries.has(path))).size < paths.length)
    throw new ArchiveError('corrupt');

  const records: Record<string, unknown[]> = {};
  for (const table of USER_TABLES) {
    const batches = [];
    for (const path of paths.filter((candidate) => candidate.startsWith(`${RECORD_DIRECTORY}${table}/`))) {
      batches.push(z.array(RECORD_SCHEMAS[table]).parse(await readJsonEntry(entries.get(path)!)));
    }
    records[table] = batches.flat();
  }
  const snapshot = { records: records as Snapshot['records'], settings };
  if (!isSnapshotConsistent(snapshot)) throw new ArchiveError('corrupt');
  return { snapshot, entries };
}

/** Reads and validates everything but the photos' bytes. Rejects with an ArchiveError. */
export function readArchive(file: PickedFile): Promise<Archive> {
  return parseArchive(file).catch(rethrowAsArchiveError);
}
