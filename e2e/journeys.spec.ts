import { expectAccessibleScreen } from './support/accessibility';
import {
  chooseGalleryPhoto,
  expectHeadings,
  getButton,
  getVisibleText,
  launchApp,
  scanPhoto,
  skipToMidnight,
} from './support/app';
import { getAnswers, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { addNote } from './support/history';
import { addLawn } from './support/lawns';
import { downloadPdf } from './support/pdf';
import { createDrawnPhoto, getLabelledPhotoPath } from './support/photos';

function getGroup(parent, name) {
  return parent.getByRole('group', { name, exact: true });
}

/** Goes from a lawn's screen to Result. */
async function scanLawn(page, photo) {
  await getButton(page, 'Scan this lawn').click();
  await chooseGalleryPhoto(page, photo);
  await expectHeadings(page, ['Result']);
}

async function navigateBackTo(page, title) {
  await getButton(page, 'Back').click();
  await expectHeadings(page, [title]);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Lawns').click();
});

test('a homeowner with St. Augustinegrass is warned off quinclorac in the card, the chat and the PDF', async ({
  page,
}) => {
  const crabgrassPhotoPath = getLabelledPhotoPath('5a8f79e5d4be.jpg');
  await addLawn(page, 'Front lawn', 'St. Augustinegrass');

  await scanLawn(page, crabgrassPhotoPath);
  await expectHeadings(page, [/crabgrass$/i]);
  const treatCard = getGroup(page, 'Treat');
  await expect(getGroup(treatCard, 'Avoid')).toContainText(/Quinclorac.*injures St\. Augustinegrass/);
  await expect(treatCard.getByRole('group').filter({ hasText: /quinclorac/i })).toHaveCount(1);

  await getButton(page, 'Ask the expert about this').click();
  await sendMessage(page, 'Can I spray quinclorac on this?');
  await expect(getAnswers(page)).toContainText('do not use quinclorac on St. Augustinegrass');
  await navigateBackTo(page, 'Result');

  await getButton(page, 'Export PDF').click();
  const { text } = await downloadPdf(page);
  const [beforeAvoidList, avoidList] = text.split(/\bAVOID\b/);
  expect(beforeAvoidList).not.toMatch(/quinclorac/i);
  expect(avoidList).toMatch(/Quinclorac.*injures St\. Augustinegrass/);
});

test('a gardener logs a treatment and compares before and after', async ({ page }) => {
  await addLawn(page, 'Back garden', 'Tall fescue');
  await scanLawn(page, await createDrawnPhoto({ hue: 60 }));
  await addNote(page, 'Yellow by the shed');
  await navigateBackTo(page, 'Back garden');
  await getButton(page, 'Log treatment').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Iron tonic');
  await getButton(page, 'Save').click();
  await navigateBackTo(page, 'Lawns');
  await navigateBackTo(page, 'This month');

  await skipToMidnight(page);
  await scanPhoto(page, await createDrawnPhoto());
  await addNote(page, 'Green again');
  await navigateBackTo(page, 'This month');
  await getButton(page, /^Back garden/).click();
  await getButton(page, 'Compare two scans').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Compare').click();

  await expect(getGroup(page, 'Note before')).toContainText('Yellow by the shed');
  await expect(getGroup(page, 'Note after')).toContainText('Green again');
  await expect(getVisibleText(page, /^1 day$/)).toBeVisible();
  await expect(getVisibleText(page, 'Iron tonic')).toBeVisible();
  for (const name of ['Before', 'After']) {
    await expect(getGroup(page, name).locator('img')).toHaveJSProperty('naturalWidth', 1200);
  }
  await expectAccessibleScreen(page);
});

test("a landscaper scans three lawns, one offline, and exports one client's report", async ({
  page,
  context,
}) => {
  const photo = await createDrawnPhoto();
  await context.setOffline(true);
  await addLawn(page, 'Okafor', 'Tall fescue');
  await getButton(page, 'Scan this lawn').click();
  await getButton(page, 'Take a photo for later').click();
  await chooseGalleryPhoto(page, photo);
  await expectHeadings(page, ['Okafor']);
  await navigateBackTo(page, 'Lawns');

  await context.setOffline(false);
  for (const name of ['Alvarez', 'Whitfield']) {
    await addLawn(page, name, 'Kentucky bluegrass');
    await scanLawn(page, photo);
    await addNote(page, `Gate code of ${name}`);
    await navigateBackTo(page, name);
    await navigateBackTo(page, 'Lawns');
  }
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Active: Whitfield');
  await expectAccessibleScreen(page);
  await navigateBackTo(page, 'This month');
  await getButton(page, /^1 photo to analyse/).click();
  await getButton(page, 'Analyse all').click();
  await expectHeadings(page, ['Identified']);
  await navigateBackTo(page, 'This month');

  await getButton(page, 'Lawns').click();
  await getButton(page, /^Okafor/).click();
  await getButton(page, /^Client report/).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Evergreen Grounds');
  const { pageTexts, text, photoCount } = await downloadPdf(page);

  for (const expected of [/Okafor/, /Evergreen Grounds/i, /\b1 scan\b/i, /Tall fescue/i, /Next steps/i]) {
    expect(pageTexts[0]).toMatch(expected);
  }
  expect(text).not.toMatch(/Alvarez|Whitfield/);
  expect(photoCount).toBe(1);
});
