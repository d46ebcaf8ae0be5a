import { expectAccessibleScreen } from './support/accessibility';
import { getButton, getVisibleText, launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { addLawn } from './support/lawns';

/** `page.goBack` never resolves when the app cancels the navigation. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Lawns').click();
});

test('the lawn form refuses a short year, keeps its input and saves across a reload', async ({ page }) => {
  await expect(getVisibleText(page, 'Get advice made for your lawn')).toBeVisible();
  await expectAccessibleScreen(page);
  await getButton(page, 'Add a lawn').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Back garden');
  await page.getByRole('textbox', { name: 'Area' }).fill('1/4 acre');
  await expect(getVisibleText(page, 'Read as 10,890 sq ft')).toBeVisible();
  await page.getByLabel('Seeding date').pressSequentially('091525');
  await getButton(page, 'Save lawn').click();
  await expect(getVisibleText(page, 'in four digits')).toBeVisible();
  await expectAccessibleScreen(page);

  await pressBrowserBack(page);
  await getButton(page, 'Keep editing').click();
  await page.getByLabel('Seeding date').fill('2025-09-15');
  await getButton(page, 'Save lawn').click();
  await expect(page.getByRole('heading', { name: 'Back garden' })).toBeVisible();
  await page.reload();

  await expect(getVisibleText(page, '10,890 sq ft · Seeded 15 Sep 2025')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('the year plan leads to the fertiliser calculator, offline', async ({ page, context }) => {
  await context.setOffline(true);
  await addLawn(page, 'Front', 'Tall fescue');
  await getButton(page, 'Year plan').click();
  await expect(page.getByRole('img', { name: /^Feed: .*September/ })).toBeVisible();
  await expect(getVisibleText(page, 'Reminders are in the phone app')).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'this month' }).click();
  await page.getByRole('button', { name: /^September/ }).click();
  await getButton(page, 'How much fertiliser?').click();
  await page.getByRole('textbox', { name: 'Area' }).fill('5,000');
  await page.getByRole('textbox', { name: 'Numbers on the bag' }).fill('25-0-6');

  await expect(getVisibleText(page, /^Spread [\d.]+ lb of this fertiliser over 5,000 sq ft/)).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a journal entry may be backdated but not postdated', async ({ page }) => {
  await addLawn(page, 'Front', 'Tall fescue');
  await getButton(page, 'Log feeding').click();
  await page.getByLabel('Date', { exact: true }).fill('2099-05-02');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Choose today or an earlier day.')).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByLabel('Date', { exact: true }).fill('2025-05-02');
  await getButton(page, 'Save').click();
  await getButton(page, 'Timeline').click();

  await expect(page.getByRole('heading', { name: 'May 2025' })).toBeVisible();
  await expect(getButton(page, 'Feeding 2 May 2025')).toBeVisible();
  await expectAccessibleScreen(page);
});
