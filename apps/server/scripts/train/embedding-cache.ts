import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

/** Returns the value stored in `directory` for the content `keyParts`, computing and storing it if absent. */
export async function getCachedValue<Value>(
  directory: string,
  keyParts: (string | Buffer)[],
  computeValue: () => Promise<Value>,
): Promise<Value> {
  const filePath = join(
    directory,
    keyParts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex'),
  );
  if (existsSync(filePath)) return deserialize(await readFile(filePath));
  const value = await computeValue();
  const temporaryPath = `${filePath}.${crypto.randomUUID()}`;
  await mkdir(directory, { recursive: true });
  await writeFile(temporaryPath, serialize(value));
  await rename(temporaryPath, filePath);
  return value;
}
