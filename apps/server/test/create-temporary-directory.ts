import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory that holds `contentByPath` and is deleted when the test ends. */
export function createTemporaryDirectory(contentByPath = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'lawn-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}
