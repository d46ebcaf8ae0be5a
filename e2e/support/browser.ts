import which from 'which';

export const LAUNCH_OPTIONS = {
  // Without a `chromium` on PATH, Playwright uses the browser of `npx playwright install chromium`.
  executablePath: which.sync('chromium', { nothrow: true }) ?? undefined,
  args: ['--use-fake-device-for-media-stream'],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  permissions: ['camera'],
};
