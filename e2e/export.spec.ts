import { expectAccessibleScreen } from './support/accessibility';
import { getButton, launchApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { longPressScan, saveFakeScan } from './support/history';
import { downloadPdf } from './support/pdf';

// A plain HTTP origin has no service worker, so an offline export cannot rely on one.
test.use({ serviceWorkers: 'block' });

test('acceptance 9: Export', async ({ page, context }) => {
  const fontRequest = page.waitForEvent('requestfinished', {
    predicate: (request) => request.url().includes('NotoSans'),
    timeout: 0,
  });
  await launchApp(page);
  await saveFakeScan(page, 'Fake: grass');
  await saveFakeScan(page, 'Fake: low confidence');
  await saveFakeScan(page, 'Fake: weed', 'By the back gate');
  await fontRequest;
  await context.setOffline(true);
  await openTab(page, 'History');
  await expect(getButton(page, 'Select')).toBeVisible();
  await longPressScan(page, /dandelion/);
  await page.getByRole('checkbox', { name: /bluegrass.*High/ }).tap();
  await page.getByRole('checkbox', { name: /Low/ }).tap();
  await getButton(page, 'Export').click();
  await expect(page.getByRole('checkbox', { name: 'Include photos' })).toBeChecked();
  await expectAccessibleScreen(page);

  const { fileName, pageTexts, text, photoCount } = await downloadPdf(page);

  expect(fileName).toMatch(/^Lawn-scan-report-[\d-]{10}\.pdf$/);
  expect(pageTexts[0]).toMatch(/Lawn scan report \d+ \w+ \d{4} · 3 scans.*AI, which can be wrong/);
  expect(text.match(/Scanned \d/g)).toHaveLength(3);
  expect(text).toMatch(
    /WEED HIGH CONFIDENCE Common dandelion Taraxacum officinale.*By the back gate.*REMOVE.*TREAT/,
  );
  expect(text).toMatch(/LAWN GRASS HIGH CONFIDENCE Kentucky bluegrass Poa pratensis.*MOWING [\d.–]+ in/);
  expect(photoCount).toBe(3);
  pageTexts.forEach((pageText, index) =>
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`),
  );
});

test('a note in any script stays literal and whole', async ({ page }) => {
  const mixedText = '<img src=x> Газон Γρασίδι ≤ ⅓ 🌱 草坪 end';
  const longWord = 'W'.repeat(1950);
  await launchApp(page);
  await saveFakeScan(page, 'Fake: weed', `${mixedText}\n${longWord}`);
  await page.getByRole('button', { name: /dandelion/ }).click();
  await getButton(page, 'Export PDF').click();
  await page.getByRole('checkbox', { name: 'Include photos' }).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Зелёный & Sons');

  const { pageTexts, text, photoCount } = await downloadPdf(page);

  expect(pageTexts[0]).toMatch(/^Зелёный & Sons/);
  expect(text).toContain(mixedText);
  expect(text.replaceAll(' ', '')).toContain(longWord);
  expect(photoCount).toBe(0);
});
