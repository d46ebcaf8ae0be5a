import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

/** In ascending order. */
export const FIXTURE_VERSIONS = readdirSync(FIXTURE_DIRECTORY)
  .flatMap((name) => name.match(/(?<=^version-)\d+$/) ?? [])
  .map(Number)
  .sort((first, second) => first - second);

export function readFixture(version, fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, `version-${version}`, fileName));
}
