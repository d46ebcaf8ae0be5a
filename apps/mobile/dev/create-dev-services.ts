import { BehaviorSubject, skip } from 'rxjs';
import type { Database } from '@/database/create-database';
import { getPreference } from '@/database/preferences';
import { systemClock, type Clock } from '@/platform/clock';
import type { AiClient } from '@/services/ai-client';
import { createServices } from '@/services/create-services';
import type { Services } from '@/services/services';
import { DEVELOPER_OPTIONS, observeDeveloperOptions } from './developer-options';
import { DeveloperPanel } from './developer-panel';
import { createFakeAiClient } from './fake-ai-client';
import { createFakeEntitlementService } from './fake-entitlement-service';

/** Returns the real services with a fake store, and an AiClient and a clock that the developer panel controls. */
export async function createDevServices(apiUrl: string, database: Database): Promise<Services> {
  const options = new BehaviorSubject(await getPreference(database, DEVELOPER_OPTIONS));
  observeDeveloperOptions(database).subscribe(options);

  const clock: Clock = {
    getTime: () => systemClock.getTime() + options.value.clockOffsetMs,
    subscribe(listener) {
      const subscription = options.pipe(skip(1)).subscribe(listener);
      subscription.add(systemClock.subscribe(listener));
      return () => subscription.unsubscribe();
    },
  };
  const services = createServices({
    apiUrl,
    database,
    clock,
    createEntitlementService: createFakeEntitlementService,
  });

  function selectAiClient(): AiClient {
    const { aiMode } = options.value;
    return aiMode === 'real' ? services.aiClient : createFakeAiClient(aiMode);
  }

  return {
    ...services,
    aiClient: {
      identify: (...parameters) => selectAiClient().identify(...parameters),
      chat: (...parameters) => selectAiClient().chat(...parameters),
    },
    SettingsExtension: DeveloperPanel,
  };
}
