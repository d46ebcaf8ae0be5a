import type { ChatResponse } from '@lawn/contract';
import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { getRecord, getRecords, observeTables } from './read';
import type { Conversation, Message } from './records';
import { runTransaction, type Transaction } from './transaction';
import { incrementUsage } from './usage';

/** The fields other than `id` apply only when the conversation is not stored yet. */
export type ConversationFields = Pick<Conversation, 'id' | 'title' | 'scanId' | 'lawnId'>;

export interface Question {
  /** The id of an unanswered message selects that message for a retry. */
  id: string;
  text: string;
  conversation: ConversationFields;
}

interface MessageFilter {
  conversationId: string;
  limit: number;
  status?: Message['status'];
}

/** Returns the latest `limit` messages, oldest first. */
export async function getMessages(
  database: Database,
  { conversationId, limit, status }: MessageFilter,
): Promise<Message[]> {
  const messages = await getRecords(database, 'messages', [
    Q.where('conversation_id', conversationId),
    ...(status ? [Q.where('status', status)] : []),
    Q.sortBy('created_at', Q.desc),
    Q.take(limit),
  ]);
  return messages.reverse();
}

export function observeMessages(database: Database, filter: MessageFilter): Observable<Message[]> {
  return observeTables(database, ['messages'], () => getMessages(database, filter));
}

/** `createdAt` orders a conversation, so it increases even when the clock repeats a value or moves back. */
function getNextTimestamp(lastMessageAt: number, time: number): number {
  return Math.max(time, lastMessageAt + 1);
}

/** Appends `question` to its conversation, and returns its `createdAt`. */
async function stageQuestion(
  transaction: Transaction,
  { id, text, conversation }: Question,
  status: Message['status'],
  time: number,
): Promise<number> {
  const { database } = transaction;
  const storedConversation = await getRecord(database, 'conversations', conversation.id);
  const createdAt = getNextTimestamp(storedConversation?.lastMessageAt ?? 0, time);
  if (storedConversation) {
    await transaction.updateRecords('conversations', conversation.id, { lastMessageAt: createdAt });
  } else {
    transaction.createRecord('conversations', { ...conversation, createdAt, lastMessageAt: createdAt });
  }
  if (await getRecord(database, 'messages', id)) {
    await transaction.updateRecords('messages', id, { status, createdAt });
  } else {
    transaction.createRecord('messages', {
      id,
      conversationId: conversation.id,
      role: 'user',
      text,
      status,
      sources: [],
      suggestedReplies: [],
      createdAt,
    });
  }
  return createdAt;
}

function stageReply(
  transaction: Transaction,
  conversationId: string,
  { text, sources, suggestedReplies = [] }: ChatResponse,
  createdAt: number,
): Promise<void> {
  transaction.createRecord('messages', {
    conversationId,
    role: 'assistant',
    text,
    status: 'sent',
    sources,
    suggestedReplies,
    createdAt,
  });
  return transaction.updateRecords('conversations', conversationId, { lastMessageAt: createdAt });
}

/** Stores `question` as `sending`, at the end of its conversation. The first one creates the conversation. */
export async function saveQuestion(database: Database, question: Question, time: number): Promise<void> {
  await runTransaction(database, (transaction) => stageQuestion(transaction, question, 'sending', time));
}

/** Stores `reply`, marks the question `sent` and counts it, unless its conversation has been deleted. */
export function saveReply(
  database: Database,
  question: Question,
  reply: ChatResponse,
  time: number,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const conversation = await getRecord(database, 'conversations', question.conversation.id);
    if (!conversation) return;
    await transaction.updateRecords('messages', question.id, { status: 'sent' });
    await stageReply(transaction, conversation.id, reply, getNextTimestamp(conversation.lastMessageAt, time));
    await incrementUsage(transaction, 'chatMessagesUsed', time);
  });
}

/** Stores a question with a reply that the device wrote. It is not counted against the quota. */
export function saveLocalExchange(
  database: Database,
  question: Question,
  reply: ChatResponse,
  time: number,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const createdAt = await stageQuestion(transaction, question, 'sent', time);
    await stageReply(transaction, question.conversation.id, reply, getNextTimestamp(createdAt, time));
  });
}

export function markMessageFailed(database: Database, messageId: string): Promise<void> {
  return runTransaction(database, (transaction) =>
    transaction.updateRecords('messages', messageId, { status: 'failed' }),
  );
}
