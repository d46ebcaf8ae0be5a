import { expectAccessibleScreen } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { getAnswers, getMessageInput, openNewChat, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: false });

const LONG_ANSWER = Array.from({ length: 40 }, (_, index) => `Paragraph ${index + 1}.`).join('\n\n');

function mockAnswer(page, text) {
  return page.route('**/chat', (route) => route.fulfill({ json: { text, sources: [] } }));
}

test('the input grows, keeps its draft across a reload, and sends on Enter', async ({ page }) => {
  await mockAnswer(page, 'Mow high.');
  await openNewChat(page);
  await expectAccessibleScreen(page);
  const input = getMessageInput(page);
  const getInputHeight = async () => (await input.boundingBox()).height;
  const initialHeight = await getInputHeight();
  await input.fill('<b>First</b> line');
  await input.press('Shift+Enter');
  await input.pressSequentially('**second**');
  expect(await getInputHeight()).toBeGreaterThan(initialHeight);

  await getButton(page, 'Back').click();
  await expectAccessibleScreen(page);
  await page.goto('/chat/new');
  await expect(input).toHaveValue('<b>First</b> line\n**second**');
  await input.press('Enter');

  await expect(getAnswers(page)).toContainText('Mow high.');
  await expect(page.getByRole('region', { name: 'Conversation' })).toContainText(
    '<b>First</b> line **second**',
  );
  await expect(input).toBeFocused();
  expect(await getInputHeight()).toBe(initialHeight);
});

test('a long answer shows from its start, also after a reload', async ({ page }) => {
  await mockAnswer(page, LONG_ANSWER);
  await openNewChat(page);
  await sendMessage(page, 'First question');
  await expect(page.getByText('Paragraph 1.')).toBeInViewport();
  await mockAnswer(page, `Second answer.\n\n${LONG_ANSWER}`);
  await sendMessage(page, 'Second question');
  await expect(page.getByText('Second answer.')).toBeInViewport();

  await page.reload();
  await expect(page.getByText('Second answer.')).toBeInViewport();
  await expectAccessibleScreen(page);

  await page.getByRole('region', { name: 'Conversation' }).hover();
  await page.mouse.wheel(0, -5_000);
  await getButton(page, 'Go to the latest reply').click();
  await expect(page.getByText('Second answer.')).toBeInViewport();
});

test('poison help appears offline while the user types', async ({ page, context }) => {
  await openNewChat(page);
  await context.setOffline(true);
  await getMessageInput(page).fill('my dog ate weedkiller');
  await expect(page.getByRole('link', { name: /^Call 1-888-426-4435/ })).toBeInViewport();
  await expectAccessibleScreen(page);
});

test('a failed message can be retried, and its chat renamed and swiped away', async ({ page }) => {
  await page.route('**/chat', (route) => route.abort());
  await openNewChat(page);
  await sendMessage(page, 'When do I mow?');
  await expect(page.getByText('Tap to retry')).toBeVisible();
  await expectAccessibleScreen(page);
  await mockAnswer(page, 'Weekly.');
  await page.getByText('Tap to retry').click();
  await expect(getAnswers(page)).toContainText('Weekly.');

  await getButton(page, 'Rename chat').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Mowing');
  await expectAccessibleScreen(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Options for Mowing').click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Close').click();

  const { y } = await page.getByRole('button', { name: /^Mowing/ }).boundingBox();
  await page.mouse.move(300, y + 30);
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getVisibleText(page, /^Ask about brown patches/)).toBeVisible();
});
