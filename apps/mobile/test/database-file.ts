import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the path of an SQLite file that is absent at the start of each test of the calling suite. */
export function reserveDatabasePath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'lawn-test-'));
  const databasePath = path.join(directory, 'lawn.db');
  afterEach(() => rmSync(databasePath, { force: true }));
  afterAll(() => rmSync(directory, { recursive: true }));
  return databasePath;
}
