import { expect } from '@playwright/test';
import { getButton } from './app';

/** Goes from the list of lawns through the form to the new lawn's screen. */
export async function addLawn(page, name, grassName) {
  await getButton(page, 'Add a lawn').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('button', { name: 'Which grass is your lawn?' }).click();
  await page.getByRole('checkbox', { name: grassName }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save lawn').click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
