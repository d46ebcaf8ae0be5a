import Sqlite from 'better-sqlite3';
import { dumpStore, restoreBackupBytes } from '../../test/archives';
import { createTestServices, JPEG_BASE64 } from '../../test/create-test-services';
import { reserveDatabasePath } from '../../test/database-file';
import { FIXTURE_VERSIONS, readFixture } from '../../test/stored-formats';
import { createDatabase } from './create-database';
import { getRecords } from './read';
import { migrations, schema } from './schema';
import { listSnapshotPhotoPaths, USER_TABLES } from './snapshot';

const databasePath = reserveDatabasePath();

const readRecords = (version) => JSON.parse(readFixture(version, 'records.json'));

function loadSqliteDump(version) {
  return new Sqlite(databasePath).exec(String(readFixture(version, 'sqlite.sql')));
}

test('every schema version has a fixture and a migration path', () => {
  expect(FIXTURE_VERSIONS).toEqual(Array.from({ length: schema.version }, (_, index) => index + 1));
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: schema.version });
});

test('the schema has exactly the tables, columns and types of its version’s fixture', () => {
  const sqlite = loadSqliteDump(schema.version);
  const tableNames = sqlite.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();

  expect([...tableNames].sort()).toEqual(['local_storage', ...Object.keys(schema.tables)].sort());
  for (const { name: table, columnArray } of Object.values(schema.tables)) {
    const { id, _status, _changed, ...row } = sqlite.prepare(`SELECT * FROM ${table}`).get();
    // SQLite stores a boolean as a number.
    const declaredColumns = columnArray.map(
      ({ name, type }) => `${table}.${name}: ${type.replace('boolean', 'number')}`,
    );
    const storedColumns = Object.entries(row).map(([name, value]) => `${table}.${name}: ${typeof value}`);
    expect(declaredColumns.sort()).toEqual(storedColumns.sort());
  }
});

test.each(FIXTURE_VERSIONS)(
  'an SQLite database of version %i opens with every record whole',
  async (version) => {
    loadSqliteDump(version).close();

    const database = createDatabase(databasePath);

    for (const [table, expectedRecords] of Object.entries(readRecords(version))) {
      expect(await getRecords(database, table)).toMatchObject(expectedRecords);
    }
  },
);

test.each(FIXTURE_VERSIONS)('a backup of version %i restores every record and photo', async (version) => {
  const services = await createTestServices();
  const records = readRecords(version);

  await restoreBackupBytes(services, new Uint8Array(readFixture(version, 'backup.zip')));

  for (const table of USER_TABLES)
    expect(await getRecords(services.database, table)).toMatchObject(records[table] ?? []);
  const { photos, settings } = await dumpStore(services);
  expect(photos).toEqual(
    Object.fromEntries(listSnapshotPhotoPaths({ records }).map((path) => [path, JPEG_BASE64])),
  );
  expect(settings).toMatchObject({
    subdivision: 'US-IL',
    activeLawnId: 'lawn',
    businessName: 'Evergreen & Sons',
  });
});
