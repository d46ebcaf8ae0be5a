import fc from 'fast-check';
import { saveEntitlement } from '@/database/entitlement';
import { createJournalEntry } from '@/database/journal-entries';
import { createLawn, deleteLawn } from '@/database/lawns';
import { completePendingScan, savePendingScan } from '@/database/pending-scans';
import { deleteOrphanedPhotos } from '@/database/photos';
import { buildScan, deleteScans, getScan, updateScan } from '@/database/scans';
import { getQuota } from '@/database/usage';
import { createPhotoStore } from '@/platform/photo-store';
import { buildFakeResult, FAKE_PROBABILITIES } from '../../../dev/fake-ai-client';
import { createBackupBytes, dumpStore, restoreBackupBytes, rewriteArchive } from '../../../test/archives';
import { createTestServices, seedScan, TEST_PHOTO } from '../../../test/create-test-services';
import { seedConversation } from '../../../test/seed-conversation';
import { ARCHIVE_LIMITS } from './archive-format';

/** Empties the mock file system, which all the services of a test share. */
async function createEmptyDevice() {
  const services = await createTestServices();
  await deleteOrphanedPhotos(services);
  return services;
}

function replaceText(files, path, pattern, replacement) {
  files.set(path, files.get(path).toString().replace(pattern, replacement));
}

const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 });
const scanArbitrary = fc.record({
  note: textArbitrary,
  favorite: fc.boolean(),
  photoBytes: fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }),
});

test('a restore returns the same records and bytes, and a second one changes nothing', async () => {
  const property = fc.asyncProperty(
    fc.array(scanArbitrary, { maxLength: 4 }),
    textArbitrary,
    async (scans, text) => {
      const source = await createEmptyDevice();
      const { id: lawnId } = await createLawn(source.database, { name: text, areaSquareMetres: 464.5152 });
      await createJournalEntry(source.database, { lawnId, kind: 'mowing', note: text, occurredAt: 1 });
      await seedConversation(source, [text, text]);
      for (const { photoBytes, ...fields } of scans) {
        const scan = await seedScan(source, { ...fields, lawnId });
        // The prefix is the signature of a ZIP data descriptor.
        await source.photoStore.writePhoto(scan.imagePath, Uint8Array.of(0x50, 0x4b, 7, 8, ...photoBytes));
      }
      const expectedContent = await dumpStore(source);
      const bytes = await createBackupBytes(source);

      const target = await createEmptyDevice();
      expect(await restoreBackupBytes(target, bytes)).toMatchObject({
        scans: scans.length,
        lawns: 1,
        messages: 2,
      });
      expect(await dumpStore(target)).toEqual(expectedContent);
      expect(new Set(Object.values(await restoreBackupBytes(target, bytes)))).toEqual(new Set([0]));
      expect(await dumpStore(target)).toEqual(expectedContent);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

test('the row with the later updatedAt wins', async () => {
  const services = await createTestServices();
  const olderScan = await seedScan(services, { note: 'backup', updatedAt: 200 });
  const newerScan = await seedScan(services, { note: 'backup', updatedAt: 200 });
  const bytes = await createBackupBytes(services);
  await updateScan(services.database, olderScan.id, { note: 'device', updatedAt: 100 });
  await updateScan(services.database, newerScan.id, { note: 'device', updatedAt: 300 });

  await restoreBackupBytes(services, bytes);

  expect(await getScan(services.database, olderScan.id)).toMatchObject({ note: 'backup', updatedAt: 200 });
  expect(await getScan(services.database, newerScan.id)).toMatchObject({ note: 'device', updatedAt: 300 });
});

test('a restored lawn and scan are linked again to the rows that outlived them', async () => {
  const services = await createTestServices();
  const { database } = services;
  const { id: lawnId } = await createLawn(database, {});
  const keptScan = await seedScan(services, { lawnId });
  const { id: scanId } = await seedScan(services, { lawnId });
  const conversation = await seedConversation(services, ['Why?'], { lawnId, scanId });
  const bytes = await createBackupBytes(services);
  await deleteScans(services, [scanId]);
  await deleteLawn(database, lawnId);
  await updateScan(database, keptScan.id, { note: 'device' });

  await restoreBackupBytes(services, bytes);

  expect(await getScan(database, keptScan.id)).toMatchObject({ lawnId, note: 'device' });
  const { rows } = await dumpStore(services);
  expect(rows[`conversations/${conversation.id}`]).toMatchObject({ lawnId, scanId });
});

test('a pending scan that has been analysed since the backup does not return', async () => {
  const services = await createTestServices();
  const origin = { id: 'pending', createdAt: 1, lawnId: null };
  await savePendingScan(services, origin, TEST_PHOTO);
  const bytes = await createBackupBytes(services);
  await completePendingScan(
    services.database,
    buildScan(buildFakeResult(FAKE_PROBABILITIES.weed), origin),
    2,
  );

  await restoreBackupBytes(services, bytes);

  expect(Object.keys((await dumpStore(services)).rows)).toEqual(['scans/pending']);
});

test('a restore grants neither Premium nor quota', async () => {
  const source = await createTestServices();
  await saveEntitlement(source.database, {
    isPremium: true,
    productId: 'premium_annual',
    expiresAt: null,
    lastCheckedAt: 1,
  });
  const target = await createEmptyDevice();
  await seedScan(target);

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await getQuota(target.database, Date.now())).toMatchObject({ isPremium: false, remainingScans: 2 });
});

describe('with a backup of two scans and a device that has one', () => {
  let bytes, target, initialContent;

  beforeEach(async () => {
    const source = await createTestServices();
    for (const id of ['first', 'second']) await seedScan(source, { id });
    bytes = await createBackupBytes(source);
    target = await createEmptyDevice();
    await seedScan(target, { id: 'local' });
    initialContent = await dumpStore(target);
  });

  test('an archive that was unpacked and zipped again is restored', async () => {
    const repackedBytes = await rewriteArchive(bytes, (files) => {
      for (const [path, content] of [...files]) files.set(`My backup/${path}`, content).delete(path);
      files
        .set('__MACOSX/My backup/._manifest.json', 'metadata')
        .set('My backup/records/scans/.DS_Store', 'metadata');
    });
    expect(await restoreBackupBytes(target, repackedBytes)).toMatchObject({ scans: 2 });
    expect(await target.photoStore.listPhotoPaths()).toHaveLength(6);
  });

  const editArchive = (editFiles) => () => rewriteArchive(bytes, editFiles);

  function corruptLastPhoto() {
    const photoOffset = Buffer.from(bytes).lastIndexOf(Buffer.from(TEST_PHOTO.image.bytes));
    return bytes.map((byte, offset) => (offset === photoOffset + 20 ? ~byte : byte));
  }

  test.each([
    ['an empty file', () => new Uint8Array(), /isn't a Grass ID backup/],
    ['another ZIP file', editArchive((files) => files.delete('manifest.json')), /isn't a Grass ID backup/],
    ['a truncated archive', () => bytes.slice(0, bytes.length / 2), /damaged/],
    ['a wrong byte in the last photo', corruptLastPhoto, /damaged/],
    ['a missing entry', editArchive((files) => files.delete('photos/first.jpg')), /damaged/],
    [
      'an invalid record',
      editArchive((files) => replaceText(files, 'records/scans/0.json', '"weed"', '"tree"')),
      /damaged/,
    ],
    [
      "another scan's photo path",
      editArchive((files) => replaceText(files, 'records/scans/0.json', 'first.jpg', 'local.jpg')),
      /damaged/,
    ],
    [
      'a newer version',
      editArchive((files) => replaceText(files, 'manifest.json', '"version":1', '"version":2')),
      /newer version/,
    ],
    [
      'a parent path',
      editArchive((files) => files.set('photos/../../lawn.db', 'x')),
      /outside its own folder/,
    ],
    ['an absolute path', editArchive((files) => files.set('/lawn.db', 'x')), /outside its own folder/],
    [
      'an oversized entry',
      editArchive((files) => files.set('photos/first.jpg', Buffer.alloc(ARCHIVE_LIMITS.entryBytes + 1))),
      /too large/,
    ],
  ])('%s is refused and changes nothing', async (_, createBytes, expectedMessage) => {
    await expect(restoreBackupBytes(target, await createBytes())).rejects.toThrow(expectedMessage);
    expect(await dumpStore(target)).toEqual(initialContent);
  });

  /** Replaces the write at `stepIndex`: four photos, then the rows. */
  function replaceWriteStep(stepIndex, runStep) {
    const { writePhoto } = target.photoStore;
    let writeCount = 0;
    jest
      .spyOn(target.photoStore, 'writePhoto')
      .mockImplementation((...parameters) =>
        writeCount++ === stepIndex ? runStep() : writePhoto(...parameters),
      );
    jest.spyOn(target.database, 'write').mockImplementation(runStep);
  }

  test.each([0, 1, 2, 3, 4])('full storage at write %i changes nothing', async (stepIndex) => {
    replaceWriteStep(stepIndex, () => Promise.reject(new Error('ENOSPC')));
    await expect(restoreBackupBytes(target, bytes)).rejects.toThrow('ENOSPC');
    expect(await dumpStore(target)).toEqual(initialContent);
  });

  test.each([1, 2, 3, 4])(
    'an interruption at write %i leaves nothing after the next launch',
    async (stepIndex) => {
      await new Promise((resolve) => {
        replaceWriteStep(stepIndex, () => new Promise(() => resolve()));
        void restoreBackupBytes(target, bytes);
      });
      await deleteOrphanedPhotos({ ...target, photoStore: createPhotoStore() });
      expect(await dumpStore(target)).toEqual(initialContent);
    },
  );
});
