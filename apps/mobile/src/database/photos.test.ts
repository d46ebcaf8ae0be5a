import { Directory, Paths } from 'expo-file-system';
import { createPhotoStore } from '@/platform/photo-store';
import { dumpStore } from '../../test/archives';
import { createTestServices, JPEG_BYTES, seedScan, TEST_PHOTO } from '../../test/create-test-services';
import { reserveDatabasePath } from '../../test/database-file';
import { createDatabase } from './create-database';
import { deleteAllData } from './delete-all-data';
import { deletePendingScan, savePendingScan } from './pending-scans';
import { deleteOrphanedPhotos, getPhotoPaths } from './photos';
import { deleteScans, getScan, saveAdditionalView } from './scans';
import { getSnapshot, listSnapshotPhotoPaths } from './snapshot';

const databasePath = reserveDatabasePath();

async function addView(services) {
  await saveAdditionalView(services, await getScan(services.database, 'saved'), JPEG_BYTES, {});
}

function addPendingScan(services, id) {
  return savePendingScan(services, { id, createdAt: 1, lawnId: null }, TEST_PHOTO);
}

async function createPopulatedServices() {
  const services = { ...(await createTestServices()), database: createDatabase(databasePath) };
  await seedScan(services, { id: 'saved' });
  await addView(services);
  await addPendingScan(services, 'pending');
  return services;
}

/** Starts `operation`, and resolves before its write at `stepIndex`, to the function that lets it finish. */
function suspendBeforeWrite(services, stepIndex, operation) {
  const { photoStore, database } = services;
  return new Promise((resolve) => {
    let writeCount = 0;
    for (const [owner, methodName] of [
      [photoStore, 'writePhoto'],
      [photoStore, 'deletePhotos'],
      [database.adapter, 'batch'],
    ]) {
      const performWrite = owner[methodName].bind(owner);
      owner[methodName] = async (...parameters) => {
        if (writeCount++ === stepIndex) {
          await new Promise((resume) => resolve(() => Promise.all([resume(), result])));
        }
        return performWrite(...parameters);
      };
    }
    const result = operation(services);
  });
}

const INITIAL_IDS = ['saved', 'pending'];

describe.each([
  ['saving a scan', (services) => seedScan(services), [INITIAL_IDS, INITIAL_IDS, INITIAL_IDS]],
  [
    'saving a photo for later',
    (services) => addPendingScan(services, 'new'),
    [INITIAL_IDS, INITIAL_IDS, INITIAL_IDS],
  ],
  ['saving an additional view', addView, [INITIAL_IDS, INITIAL_IDS]],
  ['deleting a scan', (services) => deleteScans(services, ['saved']), [INITIAL_IDS, ['pending']]],
  [
    'deleting a pending scan',
    (services) => deletePendingScan(services, { id: 'pending', ...getPhotoPaths('pending') }),
    [INITIAL_IDS, ['saved']],
  ],
  ['deleting all data', (services) => deleteAllData(services, 1), [INITIAL_IDS, []]],
])('%s', (_, operation, expectedIdsByStep) => {
  test.each([...expectedIdsByStep.entries()])(
    'a crash before write %i leaves exactly the photos of the rows after the next launch',
    async (stepIndex, expectedIds) => {
      const services = await createPopulatedServices();
      await suspendBeforeWrite(services, stepIndex, operation);

      const store = { database: createDatabase(databasePath), photoStore: createPhotoStore() };
      await deleteOrphanedPhotos(store);

      const snapshot = await getSnapshot(store.database);
      const { scans, pending_scans: pendingScans } = snapshot.records;
      expect([...scans, ...pendingScans].map(({ id }) => id)).toEqual(expectedIds);
      expect((await store.photoStore.listPhotoPaths()).sort()).toEqual(
        listSnapshotPhotoPaths(snapshot).sort(),
      );
    },
  );
});

test.each([1, 2])(
  'an orphan sweep that starts before write %i of a save keeps its photos',
  async (stepIndex) => {
    const services = await createTestServices();
    const finishSave = await suspendBeforeWrite(services, stepIndex, () => seedScan(services, { id: 'new' }));

    const sweep = deleteOrphanedPhotos(services);
    await new Promise(setImmediate);
    await Promise.all([finishSave(), sweep]);

    expect((await services.photoStore.listPhotoPaths()).sort()).toEqual(['new.jpg', 'new.thumb.jpg']);
  },
);

test('photos are found after the document directory has moved', async () => {
  const services = await createPopulatedServices();
  const expectedContent = await dumpStore(services);
  const movedDirectory = new Directory(Paths.cache, 'moved');
  movedDirectory.create();
  for (const entry of Paths.document.list()) await entry.move(movedDirectory);
  const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
  const store = { ...services, photoStore: createPhotoStore() };
  documentSpy.mockRestore();

  await deleteOrphanedPhotos(store);

  expect(await dumpStore(store)).toEqual(expectedContent);
  const { imagePath } = await getScan(store.database, 'saved');
  expect((await store.photoStore.openPhoto(imagePath)).uri).toContain('/moved/');
});

test('a scan can be deleted when only its photos make room for the write', async () => {
  const services = await createTestServices();
  const { id } = await seedScan(services);
  jest.spyOn(services.database.adapter, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await deleteScans(services, [id]);

  const { rows, photos } = await dumpStore(services);
  expect({ rows, photos }).toEqual({ rows: {}, photos: {} });
});
