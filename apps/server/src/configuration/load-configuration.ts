import type { LevelWithSilent } from 'pino';
import type { z } from 'zod';
import type { AppStoreCredentials } from '../entitlement/app-store';
import type { RateLimits } from '../http/rate-limit';
import { ConfigurationError, parseEnvironment } from '../parse-environment';
import type { ReportSettings } from '../reports/report-sender';
import { getThirdPartyHost } from './chat-provider';
import {
  appStoreEnvironmentSchema,
  chatEnvironmentSchema,
  googlePlayEnvironmentSchema,
  reportEnvironmentSchema,
  serverEnvironmentSchema,
} from './environment-schema';
import { webDirectorySchema } from './variable-schemas';

export interface Configuration {
  host: string;
  port: number;
  logLevel: LevelWithSilent;
  webDirectory?: string;
  corsOrigins?: string[];
  trustedProxies?: string[];
  rateLimits: RateLimits;
  threadCount: number;
  generativeChat?: { baseUrl: string; model: string; apiKey?: string };
  thirdPartyChatProvider: string | null;
  reports?: ReportSettings;
  tokenSecret?: string;
  appStore?: AppStoreCredentials;
  googlePlay?: { packageName: string; serviceAccount: { email: string; key: string } };
}

const DEFAULT_PREMIUM_RATE_MULTIPLIER = 5;

/** Parses the variables of an optional feature, which is off unless at least one of them is set. */
function parseFeature<Output>(
  schema: z.ZodType<Output> & { shape: object },
  environment: NodeJS.ProcessEnv,
): Output | undefined {
  const isEnabled = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isEnabled ? parseEnvironment(schema, environment) : undefined;
}

/** Throws a ConfigurationError that names invalid variables. `defaultWebDirectory` applies once it is built. */
export function loadConfiguration(
  environment: NodeJS.ProcessEnv,
  defaultWebDirectory?: string,
): Configuration {
  const server = parseEnvironment(serverEnvironmentSchema, environment);
  const chat = parseFeature(chatEnvironmentSchema, environment);
  const reports = parseFeature(reportEnvironmentSchema, environment);
  const appStore = parseFeature(appStoreEnvironmentSchema, environment);
  const googlePlay = parseFeature(googlePlayEnvironmentSchema, environment);
  if ((appStore || googlePlay) && !server.ENTITLEMENT_TOKEN_SECRET) {
    throw new ConfigurationError(['ENTITLEMENT_TOKEN_SECRET: Required when store credentials are set']);
  }

  return {
    host: server.HOST,
    port: server.PORT,
    logLevel: server.LOG_LEVEL,
    webDirectory: server.WEB_DIRECTORY ?? webDirectorySchema.safeParse(defaultWebDirectory).data,
    corsOrigins: server.CORS_ORIGINS,
    trustedProxies: server.TRUSTED_PROXIES,
    rateLimits: {
      freePerMinute: server.RATE_LIMIT_PER_MINUTE,
      premiumPerMinute:
        server.PREMIUM_RATE_LIMIT_PER_MINUTE ??
        DEFAULT_PREMIUM_RATE_MULTIPLIER * server.RATE_LIMIT_PER_MINUTE,
    },
    threadCount: server.INFERENCE_THREADS,
    generativeChat: chat && {
      baseUrl: chat.CHAT_BASE_URL,
      model: chat.CHAT_MODEL,
      apiKey: chat.CHAT_API_KEY,
    },
    thirdPartyChatProvider: chat ? (chat.CHAT_PROVIDER_NAME ?? getThirdPartyHost(chat.CHAT_BASE_URL)) : null,
    reports: reports && {
      smtpUrl: reports.SMTP_URL,
      recipient: reports.REPORT_RECIPIENT,
      sender: reports.REPORT_SENDER ?? reports.REPORT_RECIPIENT,
    },
    tokenSecret: server.ENTITLEMENT_TOKEN_SECRET,
    appStore: appStore && {
      bundleId: appStore.APP_STORE_BUNDLE_ID,
      appId: appStore.APP_STORE_APP_ID,
      issuerId: appStore.APP_STORE_ISSUER_ID,
      keyId: appStore.APP_STORE_KEY_ID,
      privateKey: appStore.APP_STORE_PRIVATE_KEY_FILE,
      rootCertificates: appStore.APP_STORE_ROOT_CERTIFICATE_FILES,
    },
    googlePlay: googlePlay && {
      packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccount: googlePlay.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    },
  };
}
