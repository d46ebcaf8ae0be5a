// Exports the production app for iOS, Android and web, and fails if a bundle holds a stand-in or test code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE = /apps\/mobile\/(dev|test)\/|\.test\.tsx?$|node_modules\/(msw|better-sqlite3)\//;

function listBundledSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
try {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: 'apps/mobile',
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of PLATFORMS) {
    const sources = listBundledSources(path.join(outputDirectory, '_expo/static/js', platform));
    if (!sources.some((source) => source.endsWith('apps/mobile/index.ts'))) {
      throw new Error(`The ${platform} source map does not list apps/mobile/index.ts`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, no stand-in`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
