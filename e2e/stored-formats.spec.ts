import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { FIXTURE_VERSIONS, readFixture } from '../apps/mobile/test/stored-formats';
import { downloadFile, openBackupScreen } from './support/backup';
import { expect, test } from './support/fixtures';
import { openIndexedDatabase, RECORD_DATABASE } from './support/storage';

async function loadIndexedDbDump(page, chunks) {
  // A page of the app's origin that does not start the app.
  await page.goto('/manifest.json');
  const connection = await openIndexedDatabase(page, RECORD_DATABASE, 'LokiIncrementalData', {
    keyPath: 'key',
  });
  await connection.evaluate((database, values) => {
    const [storeName] = database.objectStoreNames;
    const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
    for (const value of values) store.put(value);
    return new Promise((resolve) => (store.transaction.oncomplete = () => resolve()));
  }, chunks);
}

async function readBackupRecords(bytes) {
  const records = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries()) {
    const [directory, table] = entry.filename.split('/');
    if (directory === 'records') records[table] = JSON.parse(await entry.getData(new TextWriter()));
  }
  return records;
}

for (const version of FIXTURE_VERSIONS) {
  test(`a browser database of version ${version} opens with every record whole`, async ({ page }) => {
    const {
      usage_counters: [usage],
      preferences,
      ...expectedRecords
    } = JSON.parse(readFixture(version, 'records.json'));
    await loadIndexedDbDump(page, JSON.parse(readFixture(version, 'indexeddb.json')));
    await page.clock.setSystemTime(usage.createdAt);

    await page.goto('/');

    await expect(page.getByRole('group', { name: `${3 - usage.scansUsed} scans left` })).toBeVisible();
    await expect(
      page.getByRole('group', { name: `${10 - usage.chatMessagesUsed} chats left` }),
    ).toBeVisible();
    await openBackupScreen(page);
    expect(await readBackupRecords(await downloadFile(page, 'Create a backup'))).toMatchObject(
      expectedRecords,
    );
  });
}
