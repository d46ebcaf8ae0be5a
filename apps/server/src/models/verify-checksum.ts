import { createHash, hash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/**
 * Returns whether the file at `filePath` has the checksum `sha256`. A match leaves a marker, keyed by inode,
 * size and modification time, so that an unchanged file is hashed once even if it is renamed.
 */
export async function verifyChecksum(
  filePath: string,
  sha256: string,
  markerDirectory: string,
): Promise<boolean> {
  const { ino, size, mtimeMs } = await stat(filePath);
  const markerPath = path.join(markerDirectory, hash('sha256', [sha256, ino, size, mtimeMs].join(':')));
  if (existsSync(markerPath)) return true;

  const checksum = createHash('sha256');
  await pipeline(createReadStream(filePath, { highWaterMark: 1024 * 1024 }), checksum);
  if (checksum.digest('hex') !== sha256) return false;

  await mkdir(markerDirectory, { recursive: true });
  await writeFile(markerPath, '');
  return true;
}
