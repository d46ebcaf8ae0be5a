import { z } from 'zod';

export class ConfigurationError extends Error {}

export const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });

/** Validates environment variables against `schema`. Values are trimmed, and empty ones count as unset. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new ConfigurationError(['Invalid configuration:', ...lines].join('\n'));
}
