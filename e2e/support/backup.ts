import { readFile } from 'node:fs/promises';
import { getButton, openTab } from './app';

export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

export async function restoreFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore a backup').click();
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

export async function openBackupScreen(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Backup and export' }).click();
}
