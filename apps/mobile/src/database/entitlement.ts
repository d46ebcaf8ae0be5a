import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { getPreference, observePreference, updatePreference, type Preference } from './preferences';

/** The last answer of the backend's receipt validation. Times are milliseconds since the Unix epoch. */
export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: number | null;
  lastCheckedAt: number;
}

const ENTITLEMENT: Preference<Entitlement> = {
  key: 'entitlement',
  getDefaults: () => ({ isPremium: false, productId: null, expiresAt: null, lastCheckedAt: 0 }),
};

export function isPremiumActive({ isPremium, expiresAt }: Entitlement, time: number): boolean {
  return isPremium && (expiresAt === null || expiresAt > time);
}

/** Whether the paid period has ended and the store has not yet said if it was renewed. */
export function isRenewalDue(entitlement: Entitlement, time: number): boolean {
  return entitlement.isPremium && !isPremiumActive(entitlement, time);
}

export function getEntitlement(database: Database): Promise<Entitlement> {
  return getPreference(database, ENTITLEMENT);
}

export function observeEntitlement(database: Database): Observable<Entitlement> {
  return observePreference(database, ENTITLEMENT);
}

export function saveEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  return updatePreference(database, ENTITLEMENT, entitlement);
}
