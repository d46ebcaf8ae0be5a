import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'vitest';

const REFERENCE_DIRECTORY = path.join(import.meta.dirname, '../../../../shared/reference');

/** Reads an unquoted TSV file of ../shared/reference, or skips the calling test when it is absent. */
export function readReferenceTable(fileName: string, skip: TestContext['skip']): Record<string, string>[] {
  const filePath = path.join(REFERENCE_DIRECTORY, fileName);
  if (!existsSync(filePath)) skip(`../shared/reference/${fileName} is absent`);
  const [columns = [], ...rows] = readFileSync(filePath, 'utf8')
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? ''])),
  );
}
