import { expectAccessibleScreen } from './support/accessibility';
import { getButton, getVisibleText, launchApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { addNote, saveFakeScan } from './support/history';

const getScanRows = (page) => page.getByRole('button', { name: /dandelion|bluegrass/ });
const getSearchField = (page) => page.getByRole('textbox', { name: 'Search names and notes' });

test('acceptance 5: Notes and favourites', async ({ page }) => {
  await launchApp(page);
  await saveFakeScan(page, 'Fake: grass');
  await saveFakeScan(page, 'Fake: weed');
  await openTab(page, 'History');
  await page.getByRole('button', { name: /dandelion/ }).click();
  await addNote(page, 'By the back gate');
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await getButton(page, 'Back').click();
  await expect(getScanRows(page).getByRole('img', { name: 'Favourite' })).toHaveCount(1);

  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(getScanRows(page)).toHaveText([/dandelion/]);
  await expectAccessibleScreen(page);

  await page.reload();
  await expect(getScanRows(page)).toHaveCount(2);
  await getSearchField(page).fill('back gate');
  await expect(getScanRows(page)).toHaveText([/dandelion.*By the back gate/]);
});

test('search on LokiJS folds case and accents, and takes punctuation literally', async ({ page }) => {
  const notes = ['Газон, 50% dead (north side)', 'Césped by plot_7, 500 m away', 'In the St. Augustine'];
  await launchApp(page);
  for (const note of notes) await saveFakeScan(page, 'Fake: weed', note);
  await openTab(page, 'History');
  const noteIndexByQuery = { газон: 0, CÉSPED: 1, '50%': 0, cesped: 1, '(': 0, _: 1, 'st augustine': 2 };

  for (const [query, noteIndex] of Object.entries(noteIndexByQuery)) {
    await getSearchField(page).fill(query);
    await expect(getScanRows(page)).toHaveCount(1);
    await expect(getScanRows(page)).toContainText(notes[noteIndex]);
  }
  await getSearchField(page).fill('.*');

  await expect(page.getByText('No scans match')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a long press selects, and deleting every scan shows the empty state', async ({ page }) => {
  await launchApp(page);
  await saveFakeScan(page, 'Fake: grass');
  await saveFakeScan(page, 'Fake: weed');
  await openTab(page, 'History');
  await expect(getSearchField(page)).toBeVisible();

  await getScanRows(page).first().hover();
  await page.mouse.down();
  await expect(getButton(page, 'Select all')).toBeVisible();
  await page.mouse.up();
  await expectAccessibleScreen(page);
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete 2 scans?' }), 'Delete').click();

  await expect(getVisibleText(page, 'No scans yet — take your first photo.')).toBeVisible();
  await expect(getButton(page, 'Scan')).toBeVisible();
  await expect(page.getByText('Deleted 2 scans')).toBeHidden();
  await expectAccessibleScreen(page);
});
