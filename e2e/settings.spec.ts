import { expectAccessibleScreen } from './support/accessibility';
import { expectHeadings, getButton, getVisibleText, launchApp, openTab } from './support/app';
import { downloadFile, openBackupScreen, restoreFile } from './support/backup';
import { expect, test } from './support/fixtures';
import { saveFakeScan } from './support/history';

test('a backup brings back what Delete all data removed', async ({ page }) => {
  await launchApp(page);
  await saveFakeScan(page, 'Fake: weed', '=By the gate');
  await openBackupScreen(page);
  await expectAccessibleScreen(page);
  const backup = await downloadFile(page, 'Create a backup');
  expect(String(await downloadFile(page, 'Export scans as CSV'))).toContain(`"'=By the gate"`);
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'No scans yet')).toBeVisible();

  await openBackupScreen(page);
  await restoreFile(page, backup.subarray(0, -100));
  await expect(page.getByText('That backup is damaged or incomplete. Nothing was changed.')).toBeVisible();
  await restoreFile(page, backup);
  await expect(page.getByText('Restored 1 scan.')).toBeVisible();

  await page.goto('/history');
  const scanRow = page.getByRole('button', { name: /dandelion/i });
  await expect(scanRow.locator('img')).toBeVisible();
  await scanRow.click();
  await expect(getVisibleText(page, '=By the gate')).toBeVisible();
});

test('Settings keeps the units, and explains privacy', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Privacy' }).click();
  await expectHeadings(page, ['Kept on this device', 'Sent to our server']);
  await expectAccessibleScreen(page);
});
