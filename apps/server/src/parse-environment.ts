import { z } from 'zod';

export class ConfigurationError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration:', ...problems].join('\n  '));
  }
}

export const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });

/** Validates environment variables against `schema`. Values are trimmed, and empty ones count as unset. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  throw new ConfigurationError(
    result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name}: ${values[name] ? message : 'Required when a related variable is set'}`;
    }),
  );
}
