import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { fromPromise, toPromise, type ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { LokiPersistenceAdapter } from './loki-persistence-adapter';
import { migrations, schema } from './schema';

/**
 * Gives `batch` the semantics that it has on SQLite: when it returns, the rows are on disk, and when it fails,
 * nothing has changed. LokiJSAdapter saves on a timer and has no public flush, so this class uses its
 * `_driver`, and package.json pins the WatermelonDB version.
 */
class DurableLokiAdapter extends LokiJSAdapter {
  private pendingCommit?: Promise<void>;

  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    this.pendingCommit = this.commitOperations(operations).finally(() => {
      this.pendingCommit = undefined;
    });
    fromPromise(this.pendingCommit, callback);
  }

  override query(...parameters: Parameters<LokiJSAdapter['query']>): void {
    this.runAfterCommit(() => super.query(...parameters));
  }

  override find(...parameters: Parameters<LokiJSAdapter['find']>): void {
    this.runAfterCommit(() => super.find(...parameters));
  }

  /** WatermelonDB throws on reading a new row before its `batch` has returned. */
  private runAfterCommit(readRows: () => void): void {
    if (!this.pendingCommit) return readRows();
    const retryRead = (): unknown => setTimeout(() => this.runAfterCommit(readRows));
    void this.pendingCommit.then(retryRead, retryRead);
  }

  private async commitOperations(operations: BatchOperation[]): Promise<void> {
    // The empty batch waits for the database to load.
    await this.applyOperations([]);
    const inverseOperations = operations.map((operation) => this.invertOperation(operation));
    await this.applyOperations(operations);
    try {
      await this.saveDatabase();
    } catch (error) {
      await this.applyOperations(inverseOperations);
      throw error;
    }
  }

  private applyOperations(operations: BatchOperation[]): Promise<void> {
    return toPromise((callback) => super.batch(operations, callback));
  }

  private invertOperation(operation: BatchOperation): BatchOperation {
    const [type, table, target] = operation;
    const id = typeof target === 'string' ? target : target.id;
    if (type === 'create') return ['destroyPermanently', table, id];
    const previousRow = sanitizedRaw(
      this._driver.loki.getCollection(table).by('id', id),
      schema.tables[table]!,
    );
    return type === 'destroyPermanently' ? ['create', table, previousRow] : ['update', table, previousRow];
  }

  private saveDatabase(): Promise<void> {
    return new Promise((resolve, reject) => {
      this._driver.loki.saveDatabase((failure?: Event | Error) => {
        if (!failure) resolve();
        else reject(failure instanceof Event ? (failure.target as IDBTransaction).error : failure);
      });
    });
  }
}

export function createAdapter(dbName: string): DatabaseAdapter {
  const extraLokiOptions = { autosave: false, adapter: new LokiPersistenceAdapter() };
  return new DurableLokiAdapter({
    dbName,
    schema,
    migrations,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions,
  });
}
