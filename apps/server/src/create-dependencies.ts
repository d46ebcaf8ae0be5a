import type { AppDependencies } from './app-dependencies';
import { CHAT_MODEL_FILES, createChatService } from './chat/chat-service';
import type { Configuration } from './configuration/load-configuration';
import { APP_STORE_CONNECTION, createAppStoreFetcher } from './entitlement/app-store';
import { createEntitlementService } from './entitlement/entitlement-service';
import { createGooglePlayClient, createGooglePlayFetcher } from './entitlement/google-play';
import {
  createIdentificationService,
  IDENTIFICATION_MODEL_FILES,
} from './identification/identification-service';
import { createLogger } from './logger';
import { createModelStoreFromEnvironment } from './models/model-store';
import { createServiceLoader } from './models/service-loader';
import { createReportSender } from './reports/report-sender';

/** Creates the production services and starts loading their models in the background. */
export function createDependencies(
  configuration: Configuration,
): AppDependencies & { close(): Promise<void> } {
  const { threadCount, generativeChat, tokenSecret, appStore, googlePlay } = configuration;
  const logger = createLogger(configuration.logLevel);
  const loader = createServiceLoader(logger);
  const modelStore = createModelStoreFromEnvironment(loader.recordProgress);
  const fetchers = {
    ios: appStore && createAppStoreFetcher(appStore, APP_STORE_CONNECTION),
    android:
      googlePlay &&
      createGooglePlayFetcher(googlePlay.packageName, createGooglePlayClient(googlePlay.serviceAccount)),
  };

  return {
    configuration,
    logger,
    getChatService: loader.loadService('chat', CHAT_MODEL_FILES, () =>
      createChatService({ modelStore, generative: generativeChat, logger }),
    ),
    getIdentificationService: loader.loadService('identification', IDENTIFICATION_MODEL_FILES, () =>
      createIdentificationService({ modelStore, threadCount }),
    ),
    getModelStatus: loader.getStatus,
    entitlementService: createEntitlementService({ tokenSecret, fetchers, logger }),
    sendReport: createReportSender(configuration.reports, logger),
    close: loader.close,
  };
}
