import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { modelEnvironmentSchema } from '../models/model-store';
import { httpUrlSchema } from '../parse-environment';
import {
  certificateFileSchema,
  createListSchema,
  originSchema,
  positiveIntegerSchema,
  privateKeyFileSchema,
  proxyAddressSchema,
  serviceAccountFileSchema,
  webDirectorySchema,
} from './variable-schemas';

const tokenSecretSchema = z.string().min(32, 'Expected at least 32 characters; try "openssl rand -hex 32"');

export const serverEnvironmentSchema = modelEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Expected a number').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WEB_DIRECTORY: webDirectorySchema.optional(),
  CORS_ORIGINS: createListSchema(originSchema).optional(),
  TRUSTED_PROXIES: createListSchema(proxyAddressSchema).optional(),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(60),
  PREMIUM_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.optional(),
  INFERENCE_THREADS: positiveIntegerSchema.default(availableParallelism),
  ENTITLEMENT_TOKEN_SECRET: tokenSecretSchema.optional(),
});

export const chatEnvironmentSchema = z.object({
  CHAT_BASE_URL: httpUrlSchema,
  CHAT_MODEL: z.string(),
  CHAT_API_KEY: z.string().optional(),
  CHAT_PROVIDER_NAME: z.string().max(100).optional(),
});

export const reportEnvironmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  REPORT_RECIPIENT: z.email({ pattern: z.regexes.html5Email }).default('postmaster@localhost'),
  REPORT_SENDER: z.email({ pattern: z.regexes.html5Email }).optional(),
});

export const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: positiveIntegerSchema,
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: createListSchema(certificateFileSchema),
});

export const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
});
