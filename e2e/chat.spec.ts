import { expectAccessibleScreen } from './support/accessibility';
import { getButton, getVisibleText, launchApp, openTab, scanPhoto, selectAiClient } from './support/app';
import { getAnswers, getMessageInput, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { createDrawnPhoto } from './support/photos';
import { countStoredPhotos } from './support/storage';

const QUESTION = 'How do I get rid of it?';

const getLinkedScan = (page) => page.getByRole('button', { name: /^Linked scan: .*dandelion/i });
const getConversationRow = (page) => page.getByRole('button', { name: /^How do I get rid of it/ });

/** Scans with the fake client, then asks the real server about the scan. Ends on Home. */
async function createLinkedChat(page) {
  await launchApp(page);
  await selectAiClient(page, 'Fake: weed');
  await scanPhoto(page, await createDrawnPhoto());
  await getButton(page, 'Back').click();
  await selectAiClient(page, 'Real server');
  await page.getByRole('button', { name: /dandelion/i }).click();
  await getButton(page, 'Ask the expert about this').click();
  await expect(getLinkedScan(page)).toBeVisible();
  await sendMessage(page, QUESTION);
  await expect(getAnswers(page)).toContainText(/dandelion|taproot/i);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Delete scan')).toBeVisible();
  await getButton(page, 'Back').click();
}

test('acceptance 1: First launch', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'History');
  await expect(getVisibleText(page, /^No scans yet/)).toBeVisible();

  await openTab(page, 'Chat');

  await expect(getVisibleText(page, 'Ask about brown patches, mowing height…')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('acceptance 7: Chat', async ({ page }) => {
  await createLinkedChat(page);
  await openTab(page, 'Chat');
  await getConversationRow(page).click();
  await sendMessage(page, 'Will it come back next year?');
  await expect(getAnswers(page)).toHaveCount(2);
  const answerTexts = await getAnswers(page).allTextContents();
  await expectAccessibleScreen(page);
  await getButton(page, 'Back').click();
  await expectAccessibleScreen(page);

  await getConversationRow(page).click();

  for (const text of [QUESTION, 'Will it come back next year?', ...answerTexts]) {
    await expect(page.getByRole('region', { name: 'Conversation' })).toContainText(text);
  }
  await expect(getLinkedScan(page)).toBeVisible();
});

test('acceptance 8: Offline', async ({ page, context }) => {
  await createLinkedChat(page);
  await context.setOffline(true);

  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /dandelion/i })).toBeVisible();
  await openTab(page, 'Chat');
  await getConversationRow(page).click();
  await expect(getAnswers(page)).toBeVisible();
  await getMessageInput(page).fill('Can I pull it?');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('dialog')).toContainText("You're offline");
});

test('acceptance 10: Delete', async ({ page }) => {
  await createLinkedChat(page);
  await page.getByRole('button', { name: /dandelion/i }).click();
  expect(await countStoredPhotos(page)).toBe(2);

  await getButton(page, 'Delete scan').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, /^No scans yet/)).toBeVisible();
  await expect.poll(() => countStoredPhotos(page)).toBe(0);
  await openTab(page, 'Chat');
  await getConversationRow(page).click();
  await expect(getAnswers(page)).toBeVisible();
  await expect(getLinkedScan(page)).toHaveCount(0);
});
