import { expect } from '@playwright/test';
import { getButton, launchApp, openTab } from './app';

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getAnswers(page) {
  return page.getByRole('group', { name: 'Answer', exact: true });
}

export async function openNewChat(page) {
  await launchApp(page);
  await openTab(page, 'Chat');
  await getButton(page, 'New chat').click();
}

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getMessageInput(page)).toHaveValue('');
}
