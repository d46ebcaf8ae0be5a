import {
  chooseGalleryPhoto,
  expectHeadings,
  getButton,
  getVisibleText,
  launchApp,
  scanPhoto,
  selectAiClient,
} from './support/app';
import { downloadFile, openBackupScreen, restoreFile } from './support/backup';
import { getAnswers, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { addNote, saveFakeScan } from './support/history';
import { createDrawnPhoto } from './support/photos';
import {
  blockWrites,
  countStoredPhotos,
  limitStorage,
  PHOTO_DATABASE,
  RECORD_DATABASE,
} from './support/storage';

const getScanRows = (page) => page.getByRole('button', { name: /dandelion/ });
const getFavoriteSwitch = (page) => page.getByRole('switch', { name: 'Favourite' });

/** Checks Home and the photo store. */
async function expectStoredScans(page, scanCount, remainingScans = 3 - scanCount) {
  await expect(page.getByRole('group', { name: new RegExp(`^${remainingScans} scans? left`) })).toBeVisible();
  await expect(getVisibleText(page, scanCount > 0 ? 'Recent scans' : 'No scans yet')).toBeVisible();
  await expect(getScanRows(page)).toHaveCount(scanCount);
  await expect.poll(() => countStoredPhotos(page)).toBe(2 * scanCount);
}

// The service worker's precache would use up the quota at an arbitrary moment.
test.use({ serviceWorkers: 'block' });

for (const [writeName, databaseName, writtenPhotoCount] of [
  ['photo', PHOTO_DATABASE, 0],
  ['database', RECORD_DATABASE, 2],
]) {
  test.describe(`after full storage at the ${writeName} write`, () => {
    test.beforeEach(async ({ page, baseURL }) => {
      const { fillStorage, freeStorage } = await limitStorage(page, baseURL);
      await launchApp(page);
      await selectAiClient(page, 'Fake: weed');
      const unblockWrites = await blockWrites(page, databaseName);
      await getButton(page, 'Scan').click();
      await chooseGalleryPhoto(page, await createDrawnPhoto());
      await expect.poll(() => countStoredPhotos(page)).toBe(writtenPhotoCount);
      await fillStorage();
      await unblockWrites();
      await expectHeadings(page, ['Not enough storage', 'Common dandelion', 'Remove']);
      expect(await countStoredPhotos(page)).toBe(0);
      await freeStorage();
    });

    test('leaving the result stores nothing', async ({ page }) => {
      await getButton(page, 'Back').click();
      await getButton(page, 'Leave').click();
      await expectStoredScans(page, 0);
      // A later write would also store a row that the failed one had left in memory.
      await selectAiClient(page, 'Fake: grass');
      await page.reload();
      await expectStoredScans(page, 0);
    });

    test('Save stores the result once', async ({ page }) => {
      await getButton(page, 'Save').click();
      await expect(getVisibleText(page, /^Saved · /)).toBeVisible();
      await page.goto('/');
      await expectStoredScans(page, 1);
    });
  });
}

test('an edit that fails on full storage leaves the scan as it was', async ({ page, baseURL }) => {
  const { fillStorage, freeStorage } = await limitStorage(page, baseURL);
  await launchApp(page);
  await saveFakeScan(page, 'Fake: weed');
  await getScanRows(page).click();
  await fillStorage();

  await getFavoriteSwitch(page).click();
  await expect(getVisibleText(page, 'Not enough storage')).toBeVisible();
  await expect(getFavoriteSwitch(page)).not.toBeChecked();
  await expect(getVisibleText(page, 'Not enough storage')).toBeHidden();

  await freeStorage();
  await addNote(page, 'By the gate');
  await page.reload();
  await expect(getVisibleText(page, 'By the gate')).toBeVisible();
  await expect(getFavoriteSwitch(page)).not.toBeChecked();
});

test('a reload at the moment that a write is acknowledged keeps it', async ({ page }) => {
  /** The page reloads itself, so that no delay of the test runner gives a lazy save the time to finish. */
  async function reloadOnAcknowledgement(selector, text, performAction) {
    await page.evaluate(
      ([expectedSelector, expectedText]) =>
        new MutationObserver((_, observer) => {
          const elements = [...document.querySelectorAll(expectedSelector)];
          if (!elements.some(({ textContent }) => textContent.includes(expectedText))) return;
          observer.disconnect();
          location.reload();
        }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true }),
      [selector, text],
    );
    await Promise.all([page.waitForEvent('load'), performAction()]);
  }
  await launchApp(page);
  await selectAiClient(page, 'Fake: weed');

  await getButton(page, 'Scan').click();
  await reloadOnAcknowledgement('body', 'dandelion', async () =>
    chooseGalleryPhoto(page, await createDrawnPhoto()),
  );
  await page.goto('/');
  await expectStoredScans(page, 1);

  await getScanRows(page).click();
  await getButton(page, 'Add note').click();
  await reloadOnAcknowledgement('[role="button"]', 'By the gate', () =>
    page.getByRole('textbox', { name: 'Note' }).fill('By the gate'),
  );
  await expect(getVisibleText(page, 'By the gate')).toBeVisible();

  await reloadOnAcknowledgement('[role="switch"][aria-checked="true"]', '', () =>
    getFavoriteSwitch(page).click(),
  );
  await expect(getFavoriteSwitch(page)).toBeChecked();
  const scanUrl = page.url();

  await getButton(page, 'Ask the expert about this').click();
  await sendMessage(page, 'When should I pull it?');
  await expect(getAnswers(page)).toHaveCount(1);
  await page.getByRole('textbox', { name: 'Message' }).fill('Will it come back?');
  await reloadOnAcknowledgement('[aria-label="Conversation"]', 'come back', () =>
    getButton(page, 'Send').click(),
  );
  await expect(page.getByRole('region', { name: 'Conversation' })).toContainText('Will it come back?');

  await page.goto(scanUrl);
  await getButton(page, 'Delete scan').click();
  await reloadOnAcknowledgement('body', 'No scans yet', () => getButton(page, 'Delete').click());
  await page.goto('/');
  await expectStoredScans(page, 0, 2);
});

test('a reload during a restore changes nothing, and the restore can be repeated', async ({ page }) => {
  await launchApp(page);
  await saveFakeScan(page, 'Fake: weed');
  await openBackupScreen(page);
  const backup = await downloadFile(page, 'Create a backup');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect.poll(() => countStoredPhotos(page)).toBe(0);

  await openBackupScreen(page);
  await blockWrites(page, RECORD_DATABASE);
  await restoreFile(page, backup);
  await expect.poll(() => countStoredPhotos(page)).toBe(2);
  await page.goto('/');
  await expectStoredScans(page, 0, 2);

  await openBackupScreen(page);
  await restoreFile(page, backup);
  await expect(getVisibleText(page, 'Restored 1 scan.')).toBeVisible();
  await page.goto('/');
  await expectStoredScans(page, 1, 2);
});

test('a failed read at launch shows the recovery screen and erases nothing', async ({ page }) => {
  await launchApp(page);
  await selectAiClient(page, 'Fake: weed');
  await scanPhoto(page, await createDrawnPhoto());
  await page.addInitScript(() => {
    if (location.pathname !== '/history') return;
    // React logs each error that a boundary catches.
    console.error = () => {};
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function abortRead() {
      queueMicrotask(() => this.transaction.abort());
      return getAll.call(this);
    };
  });

  await page.goto('/history');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  // Metro's error overlay covers the button.
  await getButton(page, 'Restart the app').dispatchEvent('click');

  await expectStoredScans(page, 1);
});
