import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLawn } from '@/database/lawns';
import { FAKE_CHAT_RESPONSE } from '../../../dev/fake-ai-client';
import {
  getRemainingMessageCount,
  listStoredMessages,
  seedMessageUsage,
  sendMessage,
  typeMessage,
} from '../../../test/chat-actions';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { networkState } from '../../../test/fake-network';
import { createEventStreamResponse, mockPostRoute, openEventStream } from '../../../test/mock-backend';
import { pressControl, renderApp } from '../../../test/render-app';
import { seedConversation } from '../../../test/seed-conversation';

const QUESTION = 'Is **two inches** <b>too low</b> for the mower in summer?';
const ANSWER = FAKE_CHAT_RESPONSE.text;
const createAnswerResponse = () => createEventStreamResponse([['done', FAKE_CHAT_RESPONSE]]);

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test('a reply streams in, and its final text, sources and suggested replies replace the stream', async () => {
  const stream = openEventStream();
  const requests = mockPostRoute('/chat', (index) =>
    index === 0 ? stream.response : createAnswerResponse(),
  );
  await renderApp(services, '/chat/new');
  await sendMessage(QUESTION);

  stream.sendEvent('delta', { text: 'That **depends** ' });
  stream.sendEvent('delta', { text: 'on the grass.' });
  expect(await screen.findByText('That depends on the grass.')).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  const sources = [{ title: 'Mowing', url: 'https://example.org/mowing' }];
  stream.sendEvent('done', { text: 'Which grass?', sources, suggestedReplies: ['Tall fescue'] });
  expect(await screen.findByText('Sources (1)')).toBeOnTheScreen();
  expect(screen.queryByText(/depends/)).toBeNull();
  await pressControl('Tall fescue');

  await screen.findByText(ANSWER);
  expect(requests[1].body.messages.map(({ text }) => text)).toEqual([
    QUESTION,
    'Which grass?',
    'Tall fescue',
  ]);
  expect(screen.queryByRole('button', { name: 'Tall fescue' })).toBeNull();
});

test('a double tap sends once, and the reply is saved after the user has left', async () => {
  const stream = openEventStream();
  const requests = mockPostRoute('/chat', () => stream.response);
  await renderApp(services, '/chats');
  await pressControl('New chat');
  await typeMessage(QUESTION);
  const sendButton = screen.getByRole('button', { name: 'Send' });
  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await pressControl('Back');

  stream.sendEvent('done', FAKE_CHAT_RESPONSE);

  await waitFor(async () => expect(await getRemainingMessageCount(services)).toBe(9));
  expect(requests).toHaveLength(1);
  expect(await listStoredMessages(services)).toEqual([QUESTION, ANSWER].map((text) => ['sent', text]));
});

test('an answer that is cut off is not counted, and offers a retry with its cause', async () => {
  mockPostRoute('/chat', (index) =>
    index === 0 ? createEventStreamResponse([['delta', { text: 'It is safe' }]]) : createAnswerResponse(),
  );
  await renderApp(services, '/chat/new');
  await sendMessage(QUESTION);

  expect(await screen.findByText(/^Couldn't reach the server/)).toBeOnTheScreen();
  expect(screen.queryByText('It is safe')).toBeNull();
  expect(await listStoredMessages(services)).toEqual([['failed', QUESTION]]);
  expect(await getRemainingMessageCount(services)).toBe(10);

  await pressControl(/Tap to retry/);
  await screen.findByText(ANSWER);
  expect(await listStoredMessages(services)).toHaveLength(2);
  expect(await getRemainingMessageCount(services)).toBe(9);
});

test('a message that was sending when the app was killed shows "Tap to retry"', async () => {
  const requests = mockPostRoute('/chat', (index) =>
    index === 0 ? openEventStream().response : createAnswerResponse(),
  );
  const view = await renderApp(services, '/chat/new');
  await sendMessage(QUESTION);
  await waitFor(() => expect(requests).toHaveLength(1));
  expect(screen.queryByText('Tap to retry')).toBeNull();
  const pathname = view.getPathname();
  view.unmount();

  // New services on the same database have none of the old requests.
  await renderApp({ ...services }, pathname);
  await pressControl(/Tap to retry/);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

test('the 11th message opens the Paywall and stays in the input', async () => {
  await seedMessageUsage(services, 9);
  const view = await renderApp(services, '/chat/new');
  expect(await screen.findByText('1 free message left today')).toBeVisible();
  await pressControl('How high should I mow?');
  await screen.findByText('No free messages left today');

  await sendMessage(QUESTION);
  await waitFor(() => expect(view.getPathname()).toBe('/paywall'));
  await pressControl('Close');

  expect(await screen.findByDisplayValue(QUESTION)).toBeVisible();
  expect(await listStoredMessages(services)).toHaveLength(2);
});

test('a draft survives a failed save and leaving the screen, and creates no conversation', async () => {
  await renderApp(services, '/chats');
  await pressControl('New chat');
  jest.spyOn(services.database.adapter, 'batch').mockRejectedValue(new Error('ENOSPC'));
  await sendMessage(QUESTION);
  await screen.findByText('Not enough storage');

  await pressControl('Back');
  expect(await screen.findByText(/^Ask about brown patches/)).toBeVisible();
  await pressControl('New chat');

  expect(await screen.findByDisplayValue(QUESTION)).toBeVisible();
});

test('an over-long paste is kept whole, and can be sent once it fits', async () => {
  await renderApp(services, '/chat/new');
  await typeMessage('a'.repeat(1_001));
  expect(await screen.findByText('1,001 / 1,000')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await sendMessage('a'.repeat(1_000));

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

test.each([null, false])('Send works while connected with isInternetReachable %s', async (value) => {
  networkState.next({ isConnected: true, isInternetReachable: value });
  await renderApp(services, '/chat/new?question=Why%20is%20it%20brown');
  await screen.findByDisplayValue('Why is it brown');
  await pressControl('Send');
  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

describe('the lawn of a request', () => {
  let frontLawn;
  let requests;
  beforeEach(async () => {
    frontLawn = await createLawn(services.database, { name: 'Front', areaSquareMetres: 10 });
    await createLawn(services.database, { name: 'Orchard', areaSquareMetres: 20 });
    requests = mockPostRoute('/chat', createAnswerResponse);
  });
  const listRequestedAreas = () => requests.map(({ body }) => body.lawnContext.areaSquareMetres);

  test('is the active lawn until the user picks another', async () => {
    await renderApp(services, '/chat/new');
    await sendMessage('First');
    await screen.findByText(ANSWER);
    await pressControl('Advice for: Orchard');
    await pressControl(/^Front/, 'radio');
    await screen.findByLabelText('Advice for: Front');
    await sendMessage('Second');
    await waitFor(() => expect(screen.getAllByText(ANSWER)).toHaveLength(2));
    expect(listRequestedAreas()).toEqual([20, 10]);
  });

  test("is the linked scan's lawn", async () => {
    const scan = await seedScan(services, { lawnId: frontLawn.id });
    await renderApp(services, `/chat/new?scanId=${scan.id}`);
    await pressControl('How do I get rid of it?');
    await screen.findByText(ANSWER);
    expect(screen.getByText('Front')).toBeVisible();
    expect(listRequestedAreas()).toEqual([10]);
  });
});

test('a chat of 2,000 messages opens on the latest one and reads one page', async () => {
  const texts = Array.from({ length: 2_000 }, (_, index) => `Message ${index}`);
  const { id } = await seedConversation(services, texts);
  const query = jest.spyOn(services.database.adapter.underlyingAdapter, 'query');
  await renderApp(services, `/chat/${id}`);

  expect(await screen.findByText('Message 1999')).toBeOnTheScreen();
  const messageQueries = query.mock.calls.filter(([{ table }]) => table === 'messages');
  expect(messageQueries.map(([{ description }]) => description.take)).toEqual([40]);
});
