import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { httpUrlSchema } from '../parse-environment';

export const positiveIntegerSchema = z.coerce.number('Expected a number').int().positive();

export function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((list) => list.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

/** Reads and parses the file that a variable names. The message omits the parser's, which may quote a key. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      context.addIssue(`Expected the path of ${description} (${syscall ? code : 'invalid content'})`);
      return z.NEVER;
    }
  });
}

function normalizePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

export const privateKeyFileSchema = createFileSchema('a PEM private key', normalizePrivateKey);

export const certificateFileSchema = createFileSchema(
  'a DER or PEM certificate',
  (content) => new X509Certificate(content).raw,
);

export const serviceAccountFileSchema = createFileSchema('a service account JSON key', (content) => {
  const account = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(new TextDecoder().decode(content)));
  return { email: account.client_email, key: normalizePrivateKey(account.private_key) };
});

export const webDirectorySchema = z
  .string()
  .transform((directory) => path.resolve(directory))
  .refine(
    (directory) => existsSync(path.join(directory, 'index.html')),
    'Expected a directory with index.html',
  );

export const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal"',
);

export const originSchema = z.union(
  [z.literal('*'), httpUrlSchema.transform((url) => new URL(url).origin)],
  'Expected "*" or origins such as https://app.example.com',
);
