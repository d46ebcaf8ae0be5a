import { expectAccessibleScreen } from './support/accessibility';
import { expectHeadings, launchApp } from './support/app';
import { test } from './support/fixtures';

test('the plant library finds a regional name offline', async ({ page, context }) => {
  await launchApp(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: /library/i }).click();
  await expectAccessibleScreen(page);

  await page.getByRole('textbox', { name: 'Search by any name' }).fill('creeping charlie');
  await page.getByRole('button', { name: 'Glechoma hederacea' }).click();

  await expectHeadings(page, ['Identify', 'Remove', 'Treat']);
  await expectAccessibleScreen(page);
});
