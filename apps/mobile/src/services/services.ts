import { createContext, use, type ComponentType } from 'react';
import type { LocalStore } from '@/database/photos';
import type { Clock } from '@/platform/clock';
import type { AiClient } from './ai-client';
import type { BackendClient } from './backend-client';
import type { EntitlementService } from './entitlement/entitlement-service';

/** What an entry point hands to the app. */
export interface Services extends LocalStore {
  aiClient: AiClient;
  backendClient: BackendClient;
  /** Null on a platform that has no store. */
  entitlementService: EntitlementService | null;
  clock: Clock;
  /** Rendered as the last section of Settings. */
  SettingsExtension?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
