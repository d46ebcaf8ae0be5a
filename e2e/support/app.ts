import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export async function expectHeadings(page, names) {
  for (const name of names) await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Opens a fresh install and completes onboarding. */
export async function launchApp(page) {
  await page.goto('/');
  await getButton(page, 'Agree and start').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** `label` is an option of the developer panel, such as "Fake: weed". Ends on Home. */
export async function selectAiClient(page, label) {
  await openTab(page, 'Settings');
  const option = page.getByRole('radio', { name: label });
  await option.click();
  await expect(option).toBeChecked();
  await openTab(page, 'Home');
}

/** Advances the app's clock to the next local midnight. Ends on Home. */
export async function skipToMidnight(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Skip to midnight').click();
  await expect(getButton(page, 'Reset clock')).toBeEnabled();
  await openTab(page, 'Home');
}

/** Picks `photo` on Capture. `photo` is a path or a Playwright file payload. */
export async function chooseGalleryPhoto(page, photo) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(photo);
}

/** Goes from Home through the gallery to Result. */
export async function scanPhoto(page, photo) {
  await getButton(page, 'Scan').click();
  await chooseGalleryPhoto(page, photo);
  await expect(page.getByRole('heading', { name: 'Result', exact: true })).toBeVisible();
}
