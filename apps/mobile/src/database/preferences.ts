import type { Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { getRecord, observeRecord } from './read';
import { runTransaction, type Transaction } from './transaction';

/** A JSON object stored under `key`. A field that was never written takes its default. */
export interface Preference<Value extends object> {
  key: string;
  getDefaults(): Value;
}

export async function getPreference<Value extends object>(
  database: Database,
  preference: Preference<Value>,
): Promise<Value> {
  const record = await getRecord(database, 'preferences', preference.key);
  return { ...preference.getDefaults(), ...record?.value };
}

export function observePreference<Value extends object>(
  database: Database,
  preference: Preference<Value>,
): Observable<Value> {
  return observeRecord(database, 'preferences', preference.key).pipe(
    map((record) => ({ ...preference.getDefaults(), ...record?.value })),
  );
}

export async function stagePreference<Value extends object>(
  transaction: Transaction,
  { key }: Preference<Value>,
  changes: Partial<Value>,
): Promise<void> {
  const record = await getRecord(transaction.database, 'preferences', key);
  const value = { ...record?.value, ...changes };
  if (record) await transaction.updateRecords('preferences', key, { value });
  else transaction.createRecord('preferences', { id: key, value });
}

export function updatePreference<Value extends object>(
  database: Database,
  preference: Preference<Value>,
  changes: Partial<Value>,
): Promise<void> {
  return runTransaction(database, (transaction) => stagePreference(transaction, preference, changes));
}
