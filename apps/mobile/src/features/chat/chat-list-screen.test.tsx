import { fireEvent, screen } from '@testing-library/react-native';
import { listStoredMessages } from '../../../test/chat-actions';
import { createTestServices } from '../../../test/create-test-services';
import { pressAlertButton, pressControl, renderApp } from '../../../test/render-app';
import { seedConversation } from '../../../test/seed-conversation';

async function openConversationMenu() {
  const services = await createTestServices();
  await seedConversation(services, ['Question', 'Answer']);
  await renderApp(services, '/chats');
  await pressControl('Options for Saved chat');
  return services;
}

test('renaming validates the title, guards the typed text and updates the mounted list', async () => {
  await openConversationMenu();
  await pressControl('Rename chat');
  for (const [title, expectedError] of [
    ['  ', 'Give the chat a title'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    await pressControl('Save');
    expect(await screen.findByText(expectedError)).toBeVisible();
  }

  fireEvent.changeText(screen.getByLabelText('Title'), ' Front lawn ');
  await pressControl('Close');
  await pressAlertButton('Keep editing');
  await pressControl('Save');

  expect(await screen.findByLabelText('Options for Front lawn')).toBeOnTheScreen();
});

test('the menu deletes a chat with its messages, after confirmation', async () => {
  const services = await openConversationMenu();
  await pressControl('Delete chat');
  await pressAlertButton('Cancel');
  expect(await listStoredMessages(services)).toHaveLength(2);

  await pressControl('Options for Saved chat');
  await pressControl('Delete chat');
  await pressAlertButton('Delete');

  expect(await screen.findByText(/^Ask about brown patches/)).toBeVisible();
  expect(await listStoredMessages(services)).toEqual([]);
});
