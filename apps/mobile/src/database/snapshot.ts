import type { Database } from '@nozbe/watermelondb';
import { listRecordPhotoPaths } from './photos';
import { stagePreference } from './preferences';
import { getRecords, queryTable } from './read';
import type { RecordOf } from './records';
import { getSettings, SETTINGS, type Settings } from './settings';
import { runTransaction, type Transaction } from './transaction';

/** The tables of what the user has created. Usage and Premium are not among them. */
export const USER_TABLES = [
  'lawns',
  'journal_entries',
  'scans',
  'pending_scans',
  'conversations',
  'messages',
] as const;
export type UserTable = (typeof USER_TABLES)[number];

export type PortableSettings = Pick<
  Settings,
  'country' | 'subdivision' | 'climate' | 'activeLawnId' | 'businessName'
>;

export interface Snapshot {
  records: { [Table in UserTable]: RecordOf<Table>[] };
  settings: PortableSettings;
}

/** The number of added or updated rows of each table. */
export type MergeCounts = Record<UserTable, number>;

export function getSnapshot(database: Database): Promise<Snapshot> {
  return database.read(async () => {
    const { country, subdivision, climate, activeLawnId, businessName } = await getSettings(database);
    const tables = await Promise.all(
      USER_TABLES.map(async (table) => [table, await getRecords(database, table)]),
    );
    return {
      records: Object.fromEntries(tables),
      settings: { country, subdivision, climate, activeLawnId, businessName },
    };
  });
}

export function listSnapshotPhotoPaths({ records }: Snapshot): string[] {
  return [...records.scans, ...records.pending_scans].flatMap(listRecordPhotoPaths);
}

async function mergeTable<Table extends UserTable>(
  transaction: Transaction,
  table: Table,
  records: RecordOf<Table>[],
): Promise<number> {
  const localModels = await queryTable(transaction.database, table).fetch();
  const updateTimeById = new Map(localModels.map(({ id, updatedAt }) => [id, updatedAt]));
  const newerRecords = records.filter(({ id, updatedAt }) => updatedAt > (updateTimeById.get(id) ?? -1));
  for (const record of newerRecords) {
    const { id, ...fields } = record;
    if (updateTimeById.has(id)) await transaction.updateRecords(table, id, fields);
    else transaction.createRecord(table, record);
  }
  return newerRecords.length;
}

/** The references that deleting their target sets to null. */
const LINKS = [
  { table: 'scans', field: 'lawnId', targetTable: 'lawns' },
  { table: 'pending_scans', field: 'lawnId', targetTable: 'lawns' },
  { table: 'conversations', field: 'lawnId', targetTable: 'lawns' },
  { table: 'conversations', field: 'scanId', targetTable: 'scans' },
] as const;

/** Links local rows again to a deleted row that `records` brings back. The deletion made them the newer ones. */
async function restoreLinks(transaction: Transaction, records: Snapshot['records']): Promise<void> {
  const { database } = transaction;
  for (const { table, field, targetTable } of LINKS) {
    const getTargetId = (record: { lawnId: string | null; scanId?: string | null }): string =>
      record[field] ?? '';
    const restoredIds = new Set(records[targetTable].map(({ id }) => id));
    for (const id of await queryTable(database, targetTable).fetchIds()) restoredIds.delete(id);
    const targetIdById = new Map(records[table].map((record) => [record.id, getTargetId(record)]));
    for (const localRecord of await getRecords(database, table)) {
      const targetId = targetIdById.get(localRecord.id) ?? '';
      if (!getTargetId(localRecord) && restoredIds.has(targetId))
        await transaction.updateRecords(table, localRecord.id, { [field]: targetId });
    }
  }
}

/** Settings describe the device, so a snapshot fills only those that the user has not set on it. */
function mergeSettings(
  local: Settings,
  { activeLawnId, businessName, ...region }: PortableSettings,
): Partial<Settings> {
  const hasOwnRegion =
    local.subdivision ?? local.climate ?? (local.country && local.country !== region.country);
  return {
    ...(!hasOwnRegion && region),
    activeLawnId: local.activeLawnId ?? activeLawnId,
    businessName: local.businessName || businessName,
  };
}

/** Merges in one transaction. Of two rows with one id, the one with the later `updatedAt` wins. */
export function mergeSnapshot(database: Database, snapshot: Snapshot): Promise<MergeCounts> {
  return runTransaction(database, async (transaction) => {
    // A scan supersedes the pending scan that has its id, on whichever side it was analysed.
    const scanIds = new Set([
      ...(await queryTable(database, 'scans').fetchIds()),
      ...snapshot.records.scans.map(({ id }) => id),
    ]);
    for (const id of await queryTable(database, 'pending_scans').fetchIds()) {
      if (scanIds.has(id)) await transaction.deleteRecords('pending_scans', id);
    }
    const records = {
      ...snapshot.records,
      pending_scans: snapshot.records.pending_scans.filter(({ id }) => !scanIds.has(id)),
    };

    await restoreLinks(transaction, records);
    const counts = {} as MergeCounts;
    for (const table of USER_TABLES) counts[table] = await mergeTable(transaction, table, records[table]);
    await stagePreference(
      transaction,
      SETTINGS,
      mergeSettings(await getSettings(database), snapshot.settings),
    );
    return counts;
  });
}
