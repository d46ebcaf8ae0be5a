import { promisifyRequest } from 'idb-keyval';

const LOCK_DATABASE_NAME = 'instance-lock';

/** The reference keeps the garbage collector from closing the connection. */
let lockConnection: IDBDatabase | undefined;

/**
 * Resolves once no other tab runs the app, because two LokiJS instances overwrite each other's rows.
 * The lock is an open IndexedDB connection, which blocks another tab's deletion of that database.
 * Web Locks would need a secure origin, which a phone's browser on the local network does not have.
 */
export async function acquireInstanceLock(): Promise<void> {
  let isCreator = false;
  while (!isCreator) {
    lockConnection?.close();
    indexedDB.deleteDatabase(LOCK_DATABASE_NAME);
    const request = indexedDB.open(LOCK_DATABASE_NAME);
    request.onupgradeneeded = () => (isCreator = true);
    lockConnection = await promisifyRequest(request);
    // The browser closes the connection when the user clears the site's data.
    lockConnection.onclose = () => location.reload();
  }
}
