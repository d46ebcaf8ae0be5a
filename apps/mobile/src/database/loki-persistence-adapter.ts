import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';

/**
 * Stores LokiJS in IndexedDB, and fails to open where WatermelonDB's default would lose the user's data: it
 * falls back to memory when IndexedDB is unavailable, and resets a database that it cannot read or migrate.
 */
export class LokiPersistenceAdapter extends IncrementalIndexedDBAdapter {
  private isEmpty = false;

  override loadDatabase(dbName: string, callback: (result: object | null) => void): void {
    super.loadDatabase(dbName, (result) => {
      this.isEmpty = result === null;
      // LokiJS takes any object but an Error, and so also a failure event, for a database.
      callback(
        result instanceof Event
          ? new Error(`Cannot read the database "${dbName}"`, { cause: result })
          : result,
      );
    });
  }

  /** Deletes nothing. WatermelonDB also calls it before it creates the tables of an empty database. */
  override deleteDatabase(_dbName: string, callback: (result: { success: boolean }) => void): void {
    callback({ success: this.isEmpty });
  }
}
