/** The wording of IndexedDB, POSIX, SQLite and iOS. The native modules pass on no error code. */
const STORAGE_FULL_PATTERN =
  /QuotaExceeded|ENOSPC|No space left|SQLITE_FULL|disk is full|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}
