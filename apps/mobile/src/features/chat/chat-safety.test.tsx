import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';
import { updateSettings } from '@/database/settings';
import { FAKE_CHAT_RESPONSE } from '../../../dev/fake-ai-client';
import {
  getRemainingMessageCount,
  listStoredMessages,
  seedMessageUsage,
  sendMessage,
  typeMessage,
} from '../../../test/chat-actions';
import { createTestServices } from '../../../test/create-test-services';
import { networkState, OFFLINE } from '../../../test/fake-network';
import { API_URL, mockBackend, mockPostRoute, READY_HEALTH } from '../../../test/mock-backend';
import { pressAlertButton, pressControl, renderApp } from '../../../test/render-app';
import { seedConversation } from '../../../test/seed-conversation';

let services;
let requests;
beforeEach(async () => {
  services = await createTestServices();
  requests = mockPostRoute('/chat', () => HttpResponse.json(FAKE_CHAT_RESPONSE));
});

function mockHealth(changes) {
  mockBackend.use(http.get(`${API_URL}/health`, () => HttpResponse.json({ ...READY_HEALTH, ...changes })));
}

describe('poison help', () => {
  test("appears offline as the user types, and dials the number for the user's country", async () => {
    await updateSettings(services.database, { country: 'AU' });
    networkState.next(OFFLINE);
    await renderApp(services, '/chat/new');

    await typeMessage('my toddler swallowed weedkiller');
    await pressControl(/^Call 13 11 26/, 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:131126');
  });

  test.each([0, 10])('is answered on the device and not counted after %i messages', async (usedCount) => {
    await seedMessageUsage(services, usedCount);
    await renderApp(services, '/chat/new');

    await sendMessage('My dog ate weedkiller');

    await screen.findByRole('heading', { name: 'My dog ate weedkiller' });
    expect(await screen.findByRole('link', { name: /^Call 1-888-426-4435/ })).toBeOnTheScreen();
    expect(await listStoredMessages(services)).toEqual([
      ['sent', 'My dog ate weedkiller'],
      ['sent', expect.stringContaining('1-888-426-4435')],
    ]);
    expect(requests).toEqual([]);
    expect(await getRemainingMessageCount(services)).toBe(10 - usedCount);
  });
});

describe('a third-party chat provider', () => {
  test('receives nothing until the user agrees, and is asked about once', async () => {
    await updateSettings(services.database, { acceptedChatProvider: 'Previous AI' });
    await renderApp(services, '/chat/new');
    mockHealth({ thirdPartyChatProvider: 'Example AI' });
    await sendMessage('When do I mow?');
    expect((await pressAlertButton('Not now')).title).toContain('Example AI');
    await pressControl(/Tap to retry/);
    expect(requests).toEqual([]);

    await pressAlertButton('Agree and send');
    await screen.findByText(FAKE_CHAT_RESPONSE.text);
    await sendMessage('And in winter?');

    await waitFor(() => expect(screen.getAllByText(FAKE_CHAT_RESPONSE.text)).toHaveLength(2));
  });

  test('receives nothing while health is unknown', async () => {
    mockBackend.use(http.get(`${API_URL}/health`, () => HttpResponse.error()));
    await renderApp(services, '/chat/new');
    await sendMessage('When do I mow?');
    await screen.findByText('Tap to retry');
    expect(requests).toEqual([]);
  });
});

describe('"Report this answer"', () => {
  test('is hidden when the server accepts no reports', async () => {
    await renderApp(services, '/chat/new');
    await sendMessage('When do I mow?');
    await screen.findByText(FAKE_CHAT_RESPONSE.text);
    expect(screen.queryByText('Report this answer')).toBeNull();
  });

  test('sends one exchange, after confirmation', async () => {
    mockHealth({ acceptsAnswerReports: true });
    const reports = mockPostRoute('/reports', () => new HttpResponse(null, { status: 204 }));
    const { id } = await seedConversation(services, ['Question 1', 'Answer 1', 'Question 2', 'Answer 2']);
    await renderApp(services, `/chat/${id}`);
    await screen.findAllByText('Report this answer');
    const answer = screen.getAllByLabelText('Answer').find((view) => within(view).queryByText('Answer 2'));
    const reportButton = within(answer).getByRole('button', { name: 'Report this answer' });

    await userEvent.press(reportButton);
    await pressAlertButton('Cancel');
    await userEvent.press(reportButton);
    await pressAlertButton('Send report');

    await screen.findByText(/^Report sent/);
    expect(reports.map(({ body }) => body)).toEqual([{ question: 'Question 2', answer: 'Answer 2' }]);
  });
});
