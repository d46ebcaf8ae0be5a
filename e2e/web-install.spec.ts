import { once } from 'node:events';
import { createServer } from 'node:http';
import { getButton, getVisibleText, openTab } from './support/app';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  /**
   * A proxy of the backend that a test can stop, and whose service worker it can change. It forbids HTTP
   * caching, so that whatever loads offline comes from the service worker.
   */
  origin: async ({ baseURL }, use) => {
    const server = createServer(async (request, response) => {
      const upstream = await fetch(baseURL + request.url, {
        headers: { accept: request.headers.accept, 'accept-encoding': 'identity' },
      });
      const body = Buffer.from(await upstream.arrayBuffer());
      response.writeHead(upstream.status, {
        'cache-control': 'no-store',
        'content-type': upstream.headers.get('content-type'),
        'content-security-policy': upstream.headers.get('content-security-policy'),
      });
      response.end(request.url === '/service-worker.js' ? `${body}// Version ${origin.version}` : body);
    });
    await once(server.listen(0, 'localhost'), 'listening');
    const origin = {
      url: `http://localhost:${server.address().port}`,
      version: 1,
      stopServer: () => server.close().closeAllConnections(),
    };
    await use(origin);
    origin.stopServer();
  },
});

test.beforeEach(async ({ page, request, origin }) => {
  const isMetro = (await (await request.get('/status')).text()) === 'packager-status:running';
  test.skip(isMetro, 'Needs an exported build: Metro serves no service worker');
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistenceRequested = true);
  });
  await page.goto(origin.url);
  await getButton(page, 'Agree and start').click();
  await expect(getButton(page, 'Scan')).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test('the web build has an installable manifest and asks for persistent storage', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: await page.title(), display: 'standalone', start_url: '/' });
  for (const { src, sizes } of manifest.icons) {
    const actualSize = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(actualSize).toBe(sizes);
  }
  expect(await page.evaluate(() => window.isPersistenceRequested)).toBe(true);
});

test('any route reloads offline with its fonts, and no API response is cached', async ({ page, origin }) => {
  const fetchHealth = () => page.evaluate(async () => (await fetch('/health')).status);
  expect(await fetchHealth()).toBe(200);
  origin.stopServer();

  for (const [route, title] of [
    ['/paywall?limit=scan', 'Grass ID Premium'],
    ['/library/dandelion', 'Dandelion'],
    ['/history', 'History'],
  ]) {
    await page.goto(origin.url + route);
    await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();
  }
  const fontStatuses = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
  await expect(fetchHealth()).rejects.toThrow('Failed to fetch');
});

test('an update leaves a running tab alone and applies at its next load', async ({
  page,
  context,
  origin,
}) => {
  const isUpdateWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);
  origin.version = 2;

  const secondTab = await context.newPage();
  await secondTab.goto(origin.url);
  await secondTab.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(isUpdateWaiting).toBe(true);
  await secondTab.reload();
  await expect(getVisibleText(secondTab, 'is open in another tab')).toBeVisible();
  await secondTab.close();
  await openTab(page, 'History');
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
  expect(await isUpdateWaiting()).toBe(true);

  await page.reload({ waitUntil: 'commit' });
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await isUpdateWaiting()).toBe(false);
});
