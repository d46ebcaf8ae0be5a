import { fireEvent, screen } from '@testing-library/react-native';
import { getRecords } from '@/database/read';
import { runTransaction } from '@/database/transaction';
import { getQuota, incrementUsage } from '@/database/usage';
import { pressControl } from './render-app';

export async function typeMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

export async function sendMessage(text) {
  await typeMessage(text);
  await pressControl('Send');
}

export async function getRemainingMessageCount({ database, clock }) {
  return (await getQuota(database, clock.getTime())).remainingChatMessages;
}

export async function seedMessageUsage({ database, clock }, messageCount) {
  for (let index = 0; index < messageCount; index += 1) {
    await runTransaction(database, (transaction) =>
      incrementUsage(transaction, 'chatMessagesUsed', clock.getTime()),
    );
  }
}

/** Returns the status and text of every stored message, oldest first. */
export async function listStoredMessages({ database }) {
  const messages = await getRecords(database, 'messages');
  return messages
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(({ status, text }) => [status, text]);
}
