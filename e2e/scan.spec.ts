import { expectAccessibleScreen } from './support/accessibility';
import {
  chooseGalleryPhoto,
  expectHeadings,
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  scanPhoto,
  selectAiClient,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createDrawnPhoto } from './support/photos';

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 2: Grass scan', async ({ page }) => {
  await selectAiClient(page, 'Fake: grass');
  await getButton(page, 'Scan').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expectAccessibleScreen(page);

  await getButton(page, 'Take photo').click();

  await expectHeadings(page, ['Result', 'Watering', 'Fertilising', 'Mowing']);
  await expect(getVisibleText(page, /^Lawn grass$/)).toBeVisible();
  await expect(getVisibleText(page, 'High confidence')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('group', { name: '2 scans left today' })).toBeVisible();
  await expectAccessibleScreen(page);
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /Kentucky bluegrass.*\d{4}, \d+:\d\d [ap]m/ })).toBeVisible();
});

test('acceptance 3: Weed scan', async ({ page }) => {
  await selectAiClient(page, 'Fake: weed');

  await scanPhoto(page, await createDrawnPhoto());

  await expect(getVisibleText(page, /^Weed$/)).toBeVisible();
  await expectHeadings(page, ['Common dandelion', 'Identify', 'Remove', 'Treat']);
  await expectAccessibleScreen(page);
});

test('acceptance 4: Unclear photo', async ({ page }) => {
  await selectAiClient(page, 'Fake: low confidence');
  await scanPhoto(page, await createDrawnPhoto());
  await expectHeadings(page, ['Photo may be unclear — try a rescan']);
  await expectAccessibleScreen(page);

  await getButton(page, 'Rescan').click();

  await expectHeadings(page, ['Capture']);
});

test('acceptance 11: AI failure', async ({ page }) => {
  await selectAiClient(page, 'Fake: server error');
  await getButton(page, 'Scan').click();

  await chooseGalleryPhoto(page, await createDrawnPhoto());

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await expectAccessibleScreen(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, 'No scans yet')).toBeVisible();
  await expect(page.getByRole('group', { name: '3 scans left today' })).toBeVisible();
});

test('a second view, a correction and an unfinished note survive a reload', async ({ page }) => {
  await selectAiClient(page, 'Fake: low confidence');
  await scanPhoto(page, await createDrawnPhoto());
  await getButton(page, /^This is my lawn/).click();
  await getButton(page, /^Add another photo/).click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Not right?').click();
  await page.getByRole('textbox', { name: 'Search plants' }).fill('centipede');
  await expectAccessibleScreen(page);
  await getButton(page, /^Centipedegrass/).click();
  await getButton(page, /^This is my lawn/).click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Replace the saved grass').click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('By the north fence');
  await expect(page.getByRole('group', { name: 'Your note', includeHidden: true })).toContainText(
    'By the north fence',
  );
  await expectAccessibleScreen(page);

  await page.reload();

  await expectHeadings(page, ['Centipedegrass']);
  await expect(getVisibleText(page, 'Chosen by you')).toBeVisible();
  await expect(getVisibleText(page, 'By the north fence')).toBeVisible();
  await getButton(page, /^Photo 2/).click();
  await expect(page.getByRole('img', { name: 'Photo 2' }).locator('img')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a photo taken offline is analysed after a reload, when the user confirms', async ({
  page,
  context,
}) => {
  await selectAiClient(page, 'Fake: weed');
  await context.setOffline(true);
  await expectHeadings(page, ["You're offline"]);
  await getButton(page, 'Scan').click();
  await getButton(page, 'Take a photo for later').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, /^1 photo to analyse/)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await getButton(page, /^1 photo to analyse/).click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Analyse').click();

  await expectHeadings(page, ['Result', 'Common dandelion']);
});

test('a reload during the analysis returns to Capture and counts nothing', async ({ page }) => {
  await page.route('**/identify', () => {});
  await getButton(page, 'Scan').click();
  await getButton(page, 'Take photo').click();
  await expectHeadings(page, ['Analysing']);
  await expectAccessibleScreen(page);

  await page.reload();

  await expectHeadings(page, ['Capture']);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('group', { name: '3 scans left today' })).toBeVisible();
});
