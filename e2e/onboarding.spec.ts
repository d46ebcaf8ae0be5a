import { expectAccessibleScreen } from './support/accessibility';
import { getButton, launchApp } from './support/app';
import { expect, test } from './support/fixtures';

test('onboarding asks for consent once', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('we send your photos and questions to our server')).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'State or province' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('tex');
  await expectAccessibleScreen(page);
  await page.getByRole('radio', { name: 'Texas' }).click();
  await expect(page.getByRole('button', { name: 'Climate' })).toContainText('Warm');
  await getButton(page, 'Agree and start').click();
  await expect(page.getByRole('tab')).toHaveCount(4);

  await page.reload();

  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('a second tab waits until the first one closes', async ({ page, context }) => {
  await launchApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});
