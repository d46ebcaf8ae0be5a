import { chatRequestSchema } from '@lawn/contract';
import { router } from 'expo-router';
import { filter, firstValueFrom } from 'rxjs';
import { deleteConversation } from '@/database/conversations';
import { createId } from '@/database/create-id';
import { getMessages } from '@/database/messages';
import { FAKE_CHAT_RESPONSE } from '../../../dev/fake-ai-client';
import { getRemainingMessageCount, listStoredMessages, seedMessageUsage } from '../../../test/chat-actions';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import {
  createErrorResponse,
  createEventStreamResponse,
  mockPostRoute,
  openEventStream,
} from '../../../test/mock-backend';
import { seedConversation } from '../../../test/seed-conversation';
import { MessageSender } from './message-sender';

const ANSWER = FAKE_CHAT_RESPONSE.text;
const createAnswerResponse = () => createEventStreamResponse([['done', FAKE_CHAT_RESPONSE]]);

let services;
let sender;
beforeEach(async () => {
  services = await createTestServices();
  sender = new MessageSender(services);
});

function createQuestion(text, conversationFields = {}) {
  const conversation = { id: 'chat', title: 'Chat', scanId: null, lawnId: null, ...conversationFields };
  return { id: createId(), text, conversation };
}

function waitUntilIdle() {
  return firstValueFrom(sender.state.pipe(filter((state) => state.busyConversationIds.length === 0)));
}

async function completeQuestion(question) {
  await sender.sendQuestion(question);
  await waitUntilIdle();
}

test('a request holds the last 20 messages, without failed ones', async () => {
  const texts = Array.from({ length: 30 }, (_, index) => `Message ${index}`);
  await seedConversation(services, texts, { id: 'chat' });
  const requests = mockPostRoute('/chat', () => createErrorResponse('internal_error'));

  await completeQuestion(createQuestion('Failed'));
  await completeQuestion(createQuestion('Latest'));

  expect(requests[1].body.messages.map(({ text }) => text)).toEqual([...texts.slice(-19), 'Latest']);
});

test('a request stays within the contract when the scan and an answer are over-long', async () => {
  const longText = '🌱 '.repeat(3_000);
  const scan = await seedScan(services, {
    taxonId: 'unknown-taxon',
    commonName: longText,
    scientificName: longText,
    confidence: 'low',
    care: { identify: longText, remove: 'Pull.', treat: 'Wait.' },
  });
  await seedConversation(services, ['Question', longText], { id: 'chat' });
  const requests = mockPostRoute('/chat', createAnswerResponse);

  await completeQuestion(createQuestion('And now?', { scanId: scan.id }));

  expect(chatRequestSchema.parse(requests[0].body).scanContext.confidence).toBe('low');
});

test('the request carries the warning of a dangerous look-alike', async () => {
  const scan = await seedScan(services, { probabilities: { 'Daucus carota': 0.7, 'Conium maculatum': 0.2 } });
  const requests = mockPostRoute('/chat', createAnswerResponse);

  await completeQuestion(createQuestion('Can I pull it?', { scanId: scan.id }));

  expect(requests[0].body.scanContext.dangerWarning).toMatch(/hemlock cannot be ruled out/i);
});

test('messages keep their order when the clock stops or moves back', async () => {
  const getTime = jest.spyOn(services.clock, 'getTime').mockReturnValue(2_000_000_000_000);
  await completeQuestion(createQuestion('First'));
  await completeQuestion(createQuestion('Second'));
  getTime.mockReturnValue(1_000_000_000_000);
  await completeQuestion(createQuestion('Third'));

  const messages = await getMessages(services.database, { conversationId: 'chat', limit: 10 });
  expect(messages.map(({ text }) => text)).toEqual(['First', ANSWER, 'Second', ANSWER, 'Third', ANSWER]);
});

test('a retried question moves to the end, before its answer', async () => {
  mockPostRoute('/chat', (index) =>
    index === 0 ? createErrorResponse('internal_error') : createAnswerResponse(),
  );
  const firstQuestion = createQuestion('First');
  await completeQuestion(firstQuestion);
  await completeQuestion(createQuestion('Second'));
  await completeQuestion(firstQuestion);

  expect(await listStoredMessages(services)).toEqual(
    ['Second', ANSWER, 'First', ANSWER].map((text) => ['sent', text]),
  );
  expect(await getRemainingMessageCount(services)).toBe(8);
});

test('simultaneous requests in several conversations cannot exceed the daily limit', async () => {
  const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
  await seedMessageUsage(services, 8);
  const requests = mockPostRoute('/chat', createAnswerResponse);

  const results = await Promise.all(
    ['a', 'b', 'c'].map((id) => sender.sendQuestion(createQuestion('Question', { id }))),
  );
  await waitUntilIdle();

  expect(results).toEqual([true, true, false]);
  expect(requests).toHaveLength(2);
  expect(navigate).toHaveBeenCalledWith({ pathname: '/paywall', params: { limit: 'chat' } });
});

test('a reply that cannot be saved is not counted, and its question can be retried', async () => {
  const stream = openEventStream();
  mockPostRoute('/chat', () => stream.response);
  const question = createQuestion('Question');
  await sender.sendQuestion(question);

  jest.spyOn(services.database.adapter, 'batch').mockRejectedValueOnce(new Error('ENOSPC'));
  stream.sendEvent('done', FAKE_CHAT_RESPONSE);
  const { requestByMessageId } = await waitUntilIdle();

  expect(requestByMessageId[question.id].errorMessage).toBe('Not enough storage');
  expect(await listStoredMessages(services)).toEqual([['failed', 'Question']]);
  expect(await getRemainingMessageCount(services)).toBe(10);
});

test('a reply to a deleted conversation leaves no row', async () => {
  const stream = openEventStream();
  mockPostRoute('/chat', () => stream.response);
  await sender.sendQuestion(createQuestion('Question'));

  await deleteConversation(services.database, 'chat');
  stream.sendEvent('done', FAKE_CHAT_RESPONSE);
  await waitUntilIdle();

  expect(await listStoredMessages(services)).toEqual([]);
});
