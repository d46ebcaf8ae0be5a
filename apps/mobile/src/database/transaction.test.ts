import { createTestServices, seedScan } from '../../test/create-test-services';
import { getScans, observeScans, updateScan } from './scans';
import { runTransaction } from './transaction';

const flushQueries = () => new Promise(setImmediate);

function collectEmissions(database) {
  const emissions = [];
  return { emissions, subscription: observeScans(database, {}).subscribe((scans) => emissions.push(scans)) };
}

async function seedTwoScans() {
  const services = await createTestServices();
  await seedScan(services, { id: 'updated', createdAt: 2 });
  await seedScan(services, { id: 'deleted', createdAt: 1 });
  return { database: services.database, initialScans: await getScans(services.database) };
}

function changeScans(database, newScan) {
  return runTransaction(database, async (transaction) => {
    transaction.createRecord('scans', { ...newScan, id: 'created' });
    await transaction.updateRecords('scans', 'updated', { note: 'Unsaved' });
    await transaction.deleteRecords('scans', 'deleted');
  });
}

test('a transaction whose last statement fails reaches neither SQLite nor an observer', async () => {
  const { database, initialScans } = await seedTwoScans();
  await database.adapter.unsafeExecute({
    sqls: [
      ["CREATE TRIGGER failure BEFORE DELETE ON scans BEGIN SELECT RAISE(ABORT, 'disk is full'); END", []],
    ],
  });
  const { emissions, subscription } = collectEmissions(database);

  await expect(changeScans(database, initialScans[0])).rejects.toMatchObject({ message: 'disk is full' });
  await flushQueries();
  subscription.unsubscribe();

  for (const scans of [...emissions, await getScans(database)]) expect(scans).toEqual(initialScans);
  await updateScan(database, 'updated', { favorite: true });
  expect(await getScans(database, { favorite: true })).toMatchObject([{ id: 'updated', note: '' }]);
});

test('an observer that subscribes during a failing commit ends with the stored rows', async () => {
  const { database, initialScans } = await seedTwoScans();
  let observer;
  jest.spyOn(database.adapter, 'batch').mockImplementationOnce(async () => {
    observer = collectEmissions(database);
    await flushQueries();
    throw new Error('SQLITE_FULL');
  });

  await expect(changeScans(database, initialScans[0])).rejects.toThrow('SQLITE_FULL');
  await flushQueries();
  observer.subscription.unsubscribe();

  expect(observer.emissions.at(-1)).toEqual(initialScans);
});
