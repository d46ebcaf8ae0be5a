// Exports the Expo project in the working directory to its dist/, with a service worker that precaches it.
import { execSync } from 'node:child_process';
import { generateSW } from 'workbox-build';

/** There is no runtime caching, so API requests always go to the network. */
async function generateServiceWorker(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    swDest: 'dist/service-worker.js',
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // This replaces a default that ignores node_modules, under which Expo puts the assets of packages.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // These file names hold a content hash, so the browser's HTTP cache may supply them.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(health|metrics|openapi\.json)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The precache manifest is incomplete: ${warnings.join(' ')}`);
  console.log(`The service worker precaches ${count} files (${(size / 1e6).toFixed(1)} MB).`);
}

execSync('expo export --platform web', { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } });
void generateServiceWorker();
