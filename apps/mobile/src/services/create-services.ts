import { createDatabase } from '@/database/create-database';
import { systemClock } from '@/platform/clock';
import { createPhotoStore } from '@/platform/photo-store';
import { createHttpAiClient } from './ai-client';
import { createBackendClient } from './backend-client';
import type { EntitlementService } from './entitlement/entitlement-service';
import type { Services } from './services';

export type EntitlementDependencies = Pick<Services, 'database' | 'backendClient' | 'clock'>;

interface ServiceOptions extends Partial<Pick<Services, 'database' | 'clock'>> {
  /** An empty string selects the web page's own origin. */
  apiUrl: string;
  createEntitlementService(dependencies: EntitlementDependencies): EntitlementService | null;
}

export const DATABASE_NAME = 'lawn';

export function createServices(options: ServiceOptions): Services {
  const { database = createDatabase(DATABASE_NAME), clock = systemClock } = options;
  const apiUrl = options.apiUrl.replace(/\/+$/, '');
  const backendClient = createBackendClient(apiUrl);
  const entitlementService = options.createEntitlementService({ database, backendClient, clock });
  const aiClient = createHttpAiClient(apiUrl, async () => entitlementService?.getPremiumToken() ?? null);
  return { database, photoStore: createPhotoStore(), clock, backendClient, entitlementService, aiClient };
}
