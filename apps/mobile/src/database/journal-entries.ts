import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { getRecords, observeRecords, observeTables } from './read';
import type { BaseRecord, JournalEntry, Scan } from './records';
import { getScans } from './scans';
import { runTransaction } from './transaction';

type JournalEntryFields = Omit<JournalEntry, keyof BaseRecord>;

interface JournalFilter {
  lawnId: string;
  kind?: JournalEntry['kind'];
  /** Inclusive bounds of `occurredAt`. */
  timeRange?: [number, number];
  limit?: number;
}

export type TimelineItem = { id: string; time: number } & (
  { type: 'scan'; scan: Scan } | { type: 'entry'; entry: JournalEntry }
);

function buildClauses({ lawnId, kind, timeRange, limit }: JournalFilter): Q.Clause[] {
  const clauses: Q.Clause[] = [Q.where('lawn_id', lawnId)];
  if (kind) clauses.push(Q.where('kind', kind));
  if (timeRange) clauses.push(Q.where('occurred_at', Q.between(...timeRange)));
  clauses.push(Q.sortBy('occurred_at', Q.desc), Q.sortBy('created_at', Q.desc));
  if (limit) clauses.push(Q.take(limit));
  return clauses;
}

/** Newest first. */
export function getJournalEntries(database: Database, filter: JournalFilter): Promise<JournalEntry[]> {
  return getRecords(database, 'journal_entries', buildClauses(filter));
}

export function observeJournalEntries(database: Database, filter: JournalFilter): Observable<JournalEntry[]> {
  return observeRecords(database, 'journal_entries', buildClauses(filter));
}

/** Emits the newest `limit` of a lawn's journal entries and scans, newest first. */
export function observeTimeline(
  database: Database,
  lawnId: string,
  limit: number,
): Observable<TimelineItem[]> {
  return observeTables(database, ['journal_entries', 'scans'], async () => {
    const entries = await getJournalEntries(database, { lawnId, limit });
    const scans = await getScans(database, { lawnId, limit });
    const items = [
      ...entries.map((entry): TimelineItem => ({
        type: 'entry',
        id: entry.id,
        time: entry.occurredAt,
        entry,
      })),
      ...scans.map((scan): TimelineItem => ({ type: 'scan', id: scan.id, time: scan.createdAt, scan })),
    ];
    return items.sort((first, second) => second.time - first.time).slice(0, limit);
  });
}

export function createJournalEntry(database: Database, fields: JournalEntryFields): Promise<JournalEntry> {
  return runTransaction(database, (transaction) => transaction.createRecord('journal_entries', fields));
}

export function updateJournalEntry(
  database: Database,
  entryId: string,
  changes: Partial<JournalEntryFields>,
): Promise<void> {
  return runTransaction(database, (transaction) =>
    transaction.updateRecords('journal_entries', entryId, changes),
  );
}

export function deleteJournalEntry(database: Database, entryId: string): Promise<void> {
  return runTransaction(database, (transaction) => transaction.deleteRecords('journal_entries', entryId));
}
