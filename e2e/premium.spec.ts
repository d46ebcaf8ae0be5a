import { expectAccessibleScreen } from './support/accessibility';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  scanPhoto,
  selectAiClient,
  skipToMidnight,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createDrawnPhoto } from './support/photos';

function getScanAllowance(page, count) {
  return page.getByRole('group', { name: `${count} scans left today` });
}

async function exhaustFreeScans(page) {
  await launchApp(page);
  await selectAiClient(page, 'Fake: weed');
  const photo = await createDrawnPhoto({ width: 400, height: 300 });
  for (let index = 0; index < 3; index++) {
    await scanPhoto(page, photo);
    await page.goBack();
  }
  await expect(getScanAllowance(page, 0)).toBeVisible();
}

async function expectScanOpensPaywall(page) {
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('heading', { name: 'You’ve used today’s 3 free scans' })).toBeVisible();
}

async function expectScanOpensCapture(page) {
  await getButton(page, 'Scan').click();
  await expect(getButton(page, 'Choose from gallery')).toBeVisible();
}

test('acceptance 6: Free limit', async ({ page }) => {
  await exhaustFreeScans(page);
  await expectScanOpensPaywall(page);
  await expect(getButton(page, 'Subscribe for $24.99 a year')).toBeInViewport();
  await expectAccessibleScreen(page);
  await getButton(page, 'Close').click();

  await skipToMidnight(page);
  await expect(getScanAllowance(page, 3)).toBeVisible();
  await expectScanOpensCapture(page);
});

test('Premium lifts the limit, survives a restart, and ends with the subscription', async ({ page }) => {
  await exhaustFreeScans(page);
  await expectScanOpensPaywall(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe for $3.99 a month').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  await expectAccessibleScreen(page);
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'left today')).toHaveCount(0);
  await expectScanOpensCapture(page);

  await page.goto('/settings');
  await expect(getVisibleText(page, 'Monthly plan, active until')).toBeVisible();
  await getButton(page, 'Manage subscription').click();
  await getButton(page, 'End the subscription').click();
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  await openTab(page, 'Home');
  await expectScanOpensPaywall(page);
});

const DAYLIGHT_SAVING_DAYS = [
  { timezoneId: 'America/Los_Angeles', start: '2027-11-07T00:10-07:00', end: '2027-11-08T00:00-08:00' },
  { timezoneId: 'Pacific/Auckland', start: '2027-09-26T00:10+12:00', end: '2027-09-27T00:00+13:00' },
];

for (const { timezoneId, start, end } of DAYLIGHT_SAVING_DAYS) {
  test.describe(`on a daylight-saving day in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the limit holds across UTC midnight, and a mounted Home resets at local midnight', async ({
      page,
    }) => {
      const remainingMs = 10 * 60_000;
      await page.clock.install({ time: start });
      await exhaustFreeScans(page);

      await page.clock.setSystemTime(Date.parse(end) - remainingMs);
      await expectScanOpensPaywall(page);
      await getButton(page, 'Close').click();
      await expect(getScanAllowance(page, 0)).toBeVisible();

      await page.clock.fastForward(remainingMs);
      await expect(getScanAllowance(page, 3)).toBeVisible();
      await expectScanOpensCapture(page);
    });
  });
}
