import type { Database, Q } from '@nozbe/watermelondb';
import { createId } from './create-id';
import type { BaseModel } from './models';
import { convertModelToRecord, findModel, invalidateRecord, notifyRollback, queryTable } from './read';
import type { NewRecord, RecordOf, TableName } from './records';

/** A row id, or the conditions that rows must meet. */
type RowSelector = string | Q.Clause[];

/** Collects changes. Reads made during the transaction do not see them. */
export class Transaction {
  private readonly createdModels: BaseModel[] = [];
  private readonly changesByModel = new Map<BaseModel, object>();
  private readonly deletedModels = new Set<BaseModel>();

  constructor(readonly database: Database) {}

  createRecord<Table extends TableName>(table: Table, record: NewRecord<Table>): RecordOf<Table> {
    const { id = createId(), ...fields } = record;
    const model = this.database.get<BaseModel>(table).prepareCreate((newModel) => {
      newModel._raw.id = id;
      newModel.assignFields(fields);
    });
    this.createdModels.push(model);
    return convertModelToRecord(table, model);
  }

  /** Sets `updatedAt` to the current time unless `changes` has it. */
  async updateRecords<Table extends TableName>(
    table: Table,
    selector: RowSelector,
    changes: Partial<Omit<RecordOf<Table>, 'id'>>,
  ): Promise<void> {
    for (const model of await this.fetchModels(table, selector)) {
      this.changesByModel.set(model, { ...this.changesByModel.get(model), ...changes });
    }
  }

  async deleteRecords(table: TableName, selector: RowSelector): Promise<void> {
    for (const model of await this.fetchModels(table, selector)) this.deletedModels.add(model);
  }

  private async fetchModels(table: TableName, selector: RowSelector): Promise<BaseModel[]> {
    if (typeof selector !== 'string') return queryTable(this.database, table, selector).fetch();
    const model = await findModel(this.database, table, selector);
    return model ? [model] : [];
  }

  async commitChanges(): Promise<void> {
    const updates = [...this.changesByModel].filter(([model]) => !this.deletedModels.has(model));
    const existingModels = [...this.changesByModel.keys(), ...this.deletedModels];
    const previousRows = new Map(existingModels.map((model) => [model, { ...model._raw }]));
    try {
      existingModels.forEach(invalidateRecord);
      await this.database.batch([
        ...this.createdModels,
        ...updates.map(([model, changes]) => model.prepareUpdate(() => model.assignFields(changes))),
        ...[...this.deletedModels].map((model) => model.prepareDestroyPermanently()),
      ]);
    } catch (error) {
      // WatermelonDB leaves the changes of a failed batch in its cached models.
      for (const [model, previousRow] of previousRows) model._raw = previousRow;
      existingModels.forEach(invalidateRecord);
      notifyRollback();
      throw error;
    }
  }
}

/** Runs `work` with exclusive write access, then stores all of its changes or none. */
export function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return database.write(async () => {
    const transaction = new Transaction(database);
    const result = await work(transaction);
    await transaction.commitChanges();
    return result;
  });
}
