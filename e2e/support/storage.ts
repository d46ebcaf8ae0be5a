/** Each is the name of an IndexedDB database, which has one object store. */
export const RECORD_DATABASE = 'lawn';
export const PHOTO_DATABASE = 'photos';

const QUOTA_BYTES = 8_000_000;

/** Returns a handle of a connection. `storeName` and `storeOptions` apply when the database does not exist. */
export function openIndexedDatabase(page, databaseName, storeName = databaseName, storeOptions = {}) {
  return page.evaluateHandle(
    ([name, ...storeParameters]) =>
      new Promise((resolve) => {
        const request = indexedDB.open(name);
        request.onupgradeneeded = () => request.result.createObjectStore(...storeParameters);
        request.onsuccess = () => resolve(request.result);
      }),
    [databaseName, storeName, storeOptions],
  );
}

export async function countStoredPhotos(page) {
  const connection = await openIndexedDatabase(page, PHOTO_DATABASE);
  return connection.evaluate((database) => {
    const request = database.transaction('photos').objectStore('photos').count();
    return new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  });
}

/** Makes the app's writes to a database wait, until the page reloads or the returned function is called. */
export async function blockWrites(page, databaseName) {
  const connection = await openIndexedDatabase(page, databaseName);
  const transaction = await connection.evaluateHandle((database) => {
    const [storeName] = database.objectStoreNames;
    const store = database.transaction(storeName).objectStore(storeName);
    const keepAlive = () => (store.count().onsuccess = keepAlive);
    keepAlive();
    return store.transaction;
  });
  return () => transaction.evaluate((value) => value.abort());
}

/**
 * Call it before the app's first write: Chromium caches the free space, and `fillStorage` must use that up.
 * `freeStorage` removes the quota, so a test can fill the storage only once.
 */
export async function limitStorage(page, origin) {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await setQuota(QUOTA_BYTES);
  return {
    async fillStorage() {
      const connection = await openIndexedDatabase(page, 'filler', 'filler', { autoIncrement: true });
      await setQuota(1);
      await connection.evaluate(async (database, maxByteCount) => {
        for (let byteCount = maxByteCount; byteCount > 0;) {
          const transaction = database.transaction('filler', 'readwrite');
          transaction.objectStore('filler').add(new Uint8Array(byteCount).map(() => 256 * Math.random()));
          await new Promise((resolve) => (transaction.oncomplete = transaction.onabort = resolve));
          if (transaction.error) byteCount >>= 1;
        }
      }, QUOTA_BYTES / 8);
    },
    freeStorage: () => setQuota(undefined),
  };
}
