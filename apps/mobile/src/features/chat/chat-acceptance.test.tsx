import { screen, waitFor } from '@testing-library/react-native';
import { getScans } from '@/database/scans';
import { FAKE_CHAT_RESPONSE } from '../../../dev/fake-ai-client';
import { listStoredMessages, sendMessage, typeMessage } from '../../../test/chat-actions';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { networkState, OFFLINE } from '../../../test/fake-network';
import { createEventStreamResponse, mockPostRoute } from '../../../test/mock-backend';
import { openTab, pressAlertButton, pressControl, renderApp } from '../../../test/render-app';
import { seedConversation } from '../../../test/seed-conversation';

test('acceptance 1: First launch', async () => {
  const services = await createTestServices({ onboardingDone: false });
  await renderApp(services);
  await pressControl('Agree and start');

  await openTab('History');
  expect(await screen.findByText(/^No scans yet/)).toBeVisible();
  await openTab('Chat');
  expect(await screen.findByText('Ask about brown patches, mowing height…')).toBeVisible();

  expect(await getScans(services.database)).toEqual([]);
  expect(await listStoredMessages(services)).toEqual([]);
});

test('acceptance 7: Chat', async () => {
  const services = await createTestServices();
  await seedScan(services);
  const requests = mockPostRoute('/chat', () => createEventStreamResponse([['done', FAKE_CHAT_RESPONSE]]));
  const question = 'How do I get rid of it without harming the grass?';
  await renderApp(services);

  await pressControl(/Common dandelion/);
  await pressControl(/^Ask the expert/);
  await sendMessage(question);
  expect(await screen.findByText(FAKE_CHAT_RESPONSE.text)).toBeOnTheScreen();
  expect(requests[0].body.scanContext).toMatchObject({
    commonName: 'Common dandelion',
    category: 'weed',
    confidence: 'high',
    careSummary: expect.stringContaining('Remove: '),
  });

  await pressControl('Back');
  await pressControl('Back');
  await openTab('Chat');
  await pressControl(/^How do I get rid of it without harming t/);
  expect(await screen.findByText(question)).toBeOnTheScreen();
  expect(screen.getByText(FAKE_CHAT_RESPONSE.text)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Linked scan: Common dandelion')).toBeVisible();
});

test('acceptance 8: Offline', async () => {
  const services = await createTestServices();
  await seedScan(services);
  await seedConversation(services, ['When do I water?', 'Early in the morning.']);
  networkState.next(OFFLINE);
  const view = await renderApp(services);

  await openTab('History');
  expect(await screen.findByText('Common dandelion')).toBeOnTheScreen();
  await openTab('Chat');
  await pressControl(/^Saved chat/);
  expect(await screen.findByText('Early in the morning.')).toBeOnTheScreen();
  await typeMessage('And in winter?');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeVisible();

  await pressControl('Back');
  await openTab('Home');
  await pressControl('Scan');
  expect((await pressAlertButton('Cancel')).title).toBe("You're offline");
  expect(view.getPathname()).toBe('/');
});

test('acceptance 10: Delete', async () => {
  const services = await createTestServices();
  const scan = await seedScan(services);
  await seedConversation(services, ['Can I pull it?', 'Yes, with the whole root.'], { scanId: scan.id });
  await renderApp(services, '/chats');
  await pressControl(/^Saved chat/);

  await pressControl('Linked scan: Common dandelion');
  await pressControl('Delete scan');
  await pressAlertButton('Delete');

  expect(await screen.findByText('Yes, with the whole root.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^Linked scan/)).toBeNull());
  expect(await getScans(services.database)).toEqual([]);
  expect(await services.photoStore.listPhotoPaths()).toEqual([]);
});
