import type { Observable } from 'rxjs';
import type { Database } from '@/database/create-database';
import { observePreference, type Preference } from '@/database/preferences';
import type { FakeAiMode } from './fake-ai-client';

export interface DeveloperOptions {
  aiMode: 'real' | FakeAiMode;
  clockOffsetMs: number;
  /** The subscription of the fake store's account. */
  ownedProductId: string | null;
}

export const DEVELOPER_OPTIONS: Preference<DeveloperOptions> = {
  key: 'developer',
  getDefaults: () => ({ aiMode: 'real', clockOffsetMs: 0, ownedProductId: null }),
};

export function observeDeveloperOptions(database: Database): Observable<DeveloperOptions> {
  return observePreference(database, DEVELOPER_OPTIONS);
}
