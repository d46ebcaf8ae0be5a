import { LIMITS } from '@lawn/contract';
import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { formatLocalDate } from '@/platform/clock';
import { getEntitlement, isPremiumActive } from './entitlement';
import { getRecord, observeTables } from './read';
import type { Transaction } from './transaction';

/** The remaining counts are Infinity with Premium. */
export interface Quota {
  isPremium: boolean;
  remainingScans: number;
  remainingChatMessages: number;
}

/** Returns the quota of the local calendar day that holds `time`. */
export async function getQuota(database: Database, time: number): Promise<Quota> {
  if (isPremiumActive(await getEntitlement(database), time)) {
    return { isPremium: true, remainingScans: Infinity, remainingChatMessages: Infinity };
  }
  const usage = await getRecord(database, 'usage_counters', formatLocalDate(time));
  return {
    isPremium: false,
    remainingScans: Math.max(0, LIMITS.freeScansPerDay - (usage?.scansUsed ?? 0)),
    remainingChatMessages: Math.max(0, LIMITS.freeChatMessagesPerDay - (usage?.chatMessagesUsed ?? 0)),
  };
}

export function observeQuota(database: Database, time: number): Observable<Quota> {
  return observeTables(database, ['usage_counters', 'preferences'], () => getQuota(database, time));
}

/** Call it in the transaction that saves the result, so that a failed save is not counted. */
export async function incrementUsage(
  transaction: Transaction,
  counterName: 'scansUsed' | 'chatMessagesUsed',
  time: number,
): Promise<void> {
  const id = formatLocalDate(time);
  const usage = await getRecord(transaction.database, 'usage_counters', id);
  if (usage) await transaction.updateRecords('usage_counters', id, { [counterName]: usage[counterName] + 1 });
  else
    transaction.createRecord('usage_counters', { id, scansUsed: 0, chatMessagesUsed: 0, [counterName]: 1 });
}
