import { runTransaction } from '@/database/transaction';

/** Stores a conversation whose `texts` alternate between the user and the expert. It is not counted. */
export function seedConversation({ database, clock }, texts, fields = {}) {
  const createdAt = clock.getTime() - texts.length;
  return runTransaction(database, (transaction) => {
    const conversation = transaction.createRecord('conversations', {
      title: 'Saved chat',
      scanId: null,
      lawnId: null,
      lastMessageAt: createdAt + texts.length - 1,
      ...fields,
    });
    texts.forEach((text, index) =>
      transaction.createRecord('messages', {
        conversationId: conversation.id,
        role: index % 2 === 0 ? 'user' : 'assistant',
        text,
        status: 'sent',
        sources: [],
        suggestedReplies: [],
        createdAt: createdAt + index,
      }),
    );
    return conversation;
  });
}
