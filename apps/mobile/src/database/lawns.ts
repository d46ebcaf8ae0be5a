import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { stagePreference } from './preferences';
import { getRecord, getRecords, observeHasRecords, observeRecord, observeRecords } from './read';
import type { BaseRecord, Lawn } from './records';
import { getSettings, SETTINGS } from './settings';
import { runTransaction, type Transaction } from './transaction';

export type LawnFields = Omit<Lawn, keyof BaseRecord>;

const DEFAULT_LAWN_NAME = 'My lawn';
const DEFAULT_LAWN_FIELDS: Omit<LawnFields, 'name'> = {
  grassTaxonIds: [],
  isGrassConfirmed: false,
  areaSquareMetres: null,
  sunExposure: null,
  seedingDate: null,
};

export function getLawn(database: Database, lawnId: string | null): Promise<Lawn | null> {
  return getRecord(database, 'lawns', lawnId);
}

export function observeLawn(database: Database, lawnId: string | null): Observable<Lawn | null> {
  return observeRecord(database, 'lawns', lawnId);
}

export function observeHasLawns(database: Database): Observable<boolean> {
  return observeHasRecords(database, 'lawns');
}

/** Sorted by name. */
export function observeLawns(database: Database): Observable<Lawn[]> {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return observeRecords(database, 'lawns').pipe(
    map((lawns) => lawns.sort((first, second) => collator.compare(first.name, second.name))),
  );
}

async function findUnusedLawnName(database: Database): Promise<string> {
  const usedNames = new Set((await getRecords(database, 'lawns')).map(({ name }) => name.toLowerCase()));
  let name = DEFAULT_LAWN_NAME;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) name = `${DEFAULT_LAWN_NAME} ${suffix}`;
  return name;
}

async function stageActiveLawn(transaction: Transaction, fields: Partial<LawnFields>): Promise<Lawn> {
  const name = fields.name ?? (await findUnusedLawnName(transaction.database));
  const lawn = transaction.createRecord('lawns', { ...DEFAULT_LAWN_FIELDS, ...fields, name });
  await stagePreference(transaction, SETTINGS, { activeLawnId: lawn.id });
  return lawn;
}

/** The new lawn becomes the active one. */
export function createLawn(database: Database, fields: Partial<LawnFields>): Promise<Lawn> {
  return runTransaction(database, (transaction) => stageActiveLawn(transaction, fields));
}

export function updateLawn(database: Database, lawnId: string, changes: Partial<LawnFields>): Promise<void> {
  return runTransaction(database, (transaction) => transaction.updateRecords('lawns', lawnId, changes));
}

/** Updates the lawn of a scan. A scan without one gets a new lawn, which becomes the active one. */
export function upsertScanLawn(
  database: Database,
  scanId: string,
  changes: Partial<LawnFields>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const scan = await getRecord(database, 'scans', scanId);
    if (scan?.lawnId) return transaction.updateRecords('lawns', scan.lawnId, changes);
    const lawn = await stageActiveLawn(transaction, changes);
    return transaction.updateRecords('scans', scanId, { lawnId: lawn.id });
  });
}

/** Deletes the lawn and its journal. Its scans and conversations remain, without a lawn. */
export function deleteLawn(database: Database, lawnId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const lawnRows = [Q.where('lawn_id', lawnId)];
    for (const table of ['scans', 'pending_scans', 'conversations'] as const) {
      await transaction.updateRecords(table, lawnRows, { lawnId: null });
    }
    await transaction.deleteRecords('journal_entries', lawnRows);
    await transaction.deleteRecords('lawns', lawnId);
    const { activeLawnId } = await getSettings(database);
    if (activeLawnId === lawnId) await stagePreference(transaction, SETTINGS, { activeLawnId: null });
  });
}
