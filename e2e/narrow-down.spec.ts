import { expectAccessibleScreen } from './support/accessibility';
import { getButton, getVisibleText, launchApp, scanPhoto, selectAiClient } from './support/app';
import { expect, test } from './support/fixtures';
import { createDrawnPhoto } from './support/photos';

test('the answers to "Narrow it down" are saved with the scan', async ({ page }) => {
  await launchApp(page);
  await selectAiClient(page, 'Fake: low confidence');
  await scanPhoto(page, await createDrawnPhoto());
  await getButton(page, 'Narrow it down').click();
  await expect(page.getByText('Question 1 of')).toBeVisible();
  await expectAccessibleScreen(page);

  const guideButton = getButton(page, 'See the guide');
  for (let questionNumber = 2; !(await guideButton.isVisible()); questionNumber++) {
    await page.getByRole('group', { name: 'Answers' }).getByRole('button').first().click();
    await expect(page.getByText(`Question ${questionNumber} of`).or(guideButton)).toBeVisible();
  }
  await expectAccessibleScreen(page);
  await guideButton.click();
  await expect(getVisibleText(page, 'This result includes your answers.')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'This result includes your answers.')).toBeVisible();
});
