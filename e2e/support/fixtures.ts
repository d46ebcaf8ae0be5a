import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs each failed request, which the offline and server-error tests cause on purpose. */
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource|^Deleting database failed because it's blocked/;

/** Fails any test in which the app logs an error or contacts a host other than the backend. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, use) => {
    const violations = [];
    context.on('weberror', (webError) => violations.push(`Uncaught: ${webError.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
        violations.push(`console.error: ${message.text()}`);
      }
    });
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== new URL(baseURL).hostname) {
        violations.push(`Request to ${request.url()}`);
      }
    });
    // Against Metro, an edit would otherwise reload the page in the middle of a test.
    if (process.env.E2E_BASE_URL) await context.routeWebSocket(/./, () => {});
    await use(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
