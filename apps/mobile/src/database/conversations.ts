import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { observePreference, stagePreference, updatePreference, type Preference } from './preferences';
import { observeRecord, observeRecords } from './read';
import type { Conversation } from './records';
import { runTransaction } from './transaction';

/** Unsent text by draft key. The key of a stored conversation is its id. */
export const CHAT_DRAFTS: Preference<Record<string, string | undefined>> = {
  key: 'chat-drafts',
  getDefaults: () => ({}),
};

/** The conversation with the latest message comes first. */
export function observeConversations(database: Database, limit: number): Observable<Conversation[]> {
  return observeRecords(database, 'conversations', [
    Q.sortBy('last_message_at', Q.desc),
    Q.sortBy('id'),
    Q.take(limit),
  ]);
}

export function observeConversation(
  database: Database,
  conversationId: string,
): Observable<Conversation | null> {
  return observeRecord(database, 'conversations', conversationId);
}

export function updateConversation(
  database: Database,
  conversationId: string,
  changes: Partial<Pick<Conversation, 'title' | 'lawnId'>>,
): Promise<void> {
  return runTransaction(database, (transaction) =>
    transaction.updateRecords('conversations', conversationId, changes),
  );
}

/** Also deletes the conversation's messages and draft. */
export function deleteConversation(database: Database, conversationId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.deleteRecords('messages', [Q.where('conversation_id', conversationId)]);
    await transaction.deleteRecords('conversations', conversationId);
    await stagePreference(transaction, CHAT_DRAFTS, { [conversationId]: undefined });
  });
}

export function observeChatDraft(database: Database, draftKey: string): Observable<string | undefined> {
  return observePreference(database, CHAT_DRAFTS).pipe(map((drafts) => drafts[draftKey]));
}

/** An empty `text` deletes the draft. */
export function saveChatDraft(database: Database, draftKey: string, text: string): Promise<void> {
  return updatePreference(database, CHAT_DRAFTS, { [draftKey]: text || undefined });
}
