import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/create-temporary-directory';
import { createTestApp } from '../../test/create-test-app';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const FONT_PATH = `/assets/__node_modules/@expo-google-fonts/barlow/Barlow.${HASH}.ttf`;
const BUNDLE = 'console.log("app");\n'.repeat(500);
const INDEX_HTML = '<!doctype html><title>App</title>';

async function createWebApp() {
  const directory = createTemporaryDirectory({
    'index.html': INDEX_HTML,
    'service-worker.js': '',
    '.env': 'SECRET=1',
    [BUNDLE_PATH]: BUNDLE,
    [FONT_PATH]: 'font',
  });
  return (await createTestApp({ environment: { WEB_DIRECTORY: directory } })).app;
}

test.each(['/', '/history', '/chat', '/chat/42?scanId=1', '/assets/'])(
  'navigation to %s gets the app',
  async (url) => {
    const response = await (await createWebApp()).inject({ url, headers: { accept: 'text/html,*/*;q=0.8' } });
    expect([response.statusCode, response.body]).toEqual([200, INDEX_HTML]);
    expect(response.headers['cache-control']).toBe('no-cache');
  },
);

test.each(['/missing.js', '/.env', '/identify'])('a fetch of %s gets a JSON 404', async (url) => {
  const response = await (await createWebApp()).inject({ url, headers: { accept: '*/*' } });
  expect([response.statusCode, response.json().error.code]).toEqual([404, 'not_found']);
});

test.each([
  [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  [FONT_PATH, 'public, max-age=31536000, immutable'],
  ['/service-worker.js', 'no-cache'],
])('%s has Cache-Control "%s" and can be revalidated', async (url, cacheControl) => {
  const app = await createWebApp();
  const { headers } = await app.inject(url);
  expect(headers['cache-control']).toBe(cacheControl);
  expect((await app.inject({ url, headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
});

test.each([
  ['br', brotliDecompressSync],
  ['gzip', gunzipSync],
])('compresses bundles with %s', async (encoding, decompress) => {
  const response = await (
    await createWebApp()
  ).inject({ url: BUNDLE_PATH, headers: { 'accept-encoding': encoding } });
  expect(response.headers).toMatchObject({ 'content-encoding': encoding, vary: 'accept-encoding' });
  expect(decompress(response.rawPayload).toString()).toBe(BUNDLE);
});

test('the security headers allow local photos and plain HTTP', async () => {
  const { headers } = await (await createWebApp()).inject('/');
  expect(headers['content-security-policy']).toContain("img-src 'self' blob: data:");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).not.toHaveProperty('strict-transport-security');
});
