import type { Database, Q, Query } from '@nozbe/watermelondb';
import { distinctUntilChanged, merge, Subject, switchMap, type Observable } from 'rxjs';
import type { BaseModel } from './models';
import { RECORD_SCHEMAS, type RecordOf, type TableName } from './records';

/** An unchanged row yields the same object, so that memoised components skip it. */
const recordByModel = new WeakMap<BaseModel, object>();

export function convertModelToRecord<Table extends TableName>(
  table: Table,
  model: BaseModel,
): RecordOf<Table> {
  if (!recordByModel.has(model)) {
    const fieldNames = Object.keys(RECORD_SCHEMAS[table].shape) as (keyof BaseModel)[];
    recordByModel.set(model, Object.fromEntries(fieldNames.map((name) => [name, model[name]])));
  }
  return recordByModel.get(model) as RecordOf<Table>;
}

export function invalidateRecord(model: BaseModel): void {
  recordByModel.delete(model);
}

export function queryTable(database: Database, table: TableName, clauses: Q.Clause[] = []): Query<BaseModel> {
  return database.get<BaseModel>(table).query(clauses);
}

export async function getRecords<Table extends TableName>(
  database: Database,
  table: Table,
  clauses?: Q.Clause[],
): Promise<RecordOf<Table>[]> {
  const models = await queryTable(database, table, clauses).fetch();
  return models.map((model) => convertModelToRecord(table, model));
}

/** A query for the id would scan the whole table in LokiJS. */
export function findModel(database: Database, table: TableName, id: string): Promise<BaseModel | null> {
  return database
    .get<BaseModel>(table)
    .find(id)
    .catch((error: Error) => {
      // WatermelonDB has no error class for an absent row.
      if (error.message === `Record ${table}#${id} not found`) return null;
      throw error;
    });
}

export async function getRecord<Table extends TableName>(
  database: Database,
  table: Table,
  id: string | null,
): Promise<RecordOf<Table> | null> {
  const model = id && (await findModel(database, table, id));
  return model ? convertModelToRecord(table, model) : null;
}

const rollbacks = new Subject<void>();

/** Makes every observer read again, because one that read during a failed commit has seen its changes. */
export function notifyRollback(): void {
  rollbacks.next();
}

/** Emits the result of `getValue` at once, and again after each write to one of `tables`. */
export function observeTables<Value>(
  database: Database,
  tables: TableName[],
  getValue: () => Promise<Value>,
): Observable<Value> {
  return merge(database.withChangesForTables(tables), rollbacks).pipe(
    switchMap(getValue),
    distinctUntilChanged(),
  );
}

export function observeRecords<Table extends TableName>(
  database: Database,
  table: Table,
  clauses?: Q.Clause[],
): Observable<RecordOf<Table>[]> {
  // A write to another row must not render the lists of the screens under the current one.
  return observeTables(database, [table], () => getRecords(database, table, clauses)).pipe(
    distinctUntilChanged(
      (previous, current) =>
        previous.length === current.length && previous.every((record, index) => record === current[index]),
    ),
  );
}

export function observeRecord<Table extends TableName>(
  database: Database,
  table: Table,
  id: string | null,
): Observable<RecordOf<Table> | null> {
  return observeTables(database, [table], () => getRecord(database, table, id));
}

export function observeHasRecords(database: Database, table: TableName): Observable<boolean> {
  return observeTables(database, [table], async () => (await queryTable(database, table).fetchCount()) > 0);
}
