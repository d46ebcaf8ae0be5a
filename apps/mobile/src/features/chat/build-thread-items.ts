import type { Message } from '@/database/records';
import { formatDate } from '@/ui';
import type { SenderState } from './message-sender';

export type ThreadItem = { key: string; dateLabel?: string } & (
  | { kind: 'question'; message: Message; errorMessage?: string }
  | { kind: 'answer'; message: Message; questionText?: string; suggestedReplies: string[] }
  | { kind: 'stream'; text: string }
);

const UNKNOWN_FAILURE = "This message didn't get an answer";

function getDayStart({ createdAt }: Message): number {
  return new Date(createdAt).setHours(0, 0, 0, 0);
}

/** Joins the stored messages, oldest first, with the requests of this run of the app. */
export function buildThreadItems(
  messages: readonly Message[],
  requestByMessageId: SenderState['requestByMessageId'],
): ThreadItem[] {
  return messages.flatMap((message, index): ThreadItem[] => {
    const previousMessage = messages[index - 1];
    const isFirstOfDay = !previousMessage || getDayStart(previousMessage) !== getDayStart(message);
    const item = {
      key: message.id,
      message,
      dateLabel: isFirstOfDay ? formatDate(message.createdAt) : undefined,
    };
    if (message.role === 'assistant') {
      const suggestedReplies = index === messages.length - 1 ? message.suggestedReplies : [];
      return [{ ...item, kind: 'answer', questionText: previousMessage?.text, suggestedReplies }];
    }
    if (message.status === 'sent') return [{ ...item, kind: 'question' }];
    const request = requestByMessageId[message.id];
    if (!request || request.errorMessage) {
      return [{ ...item, kind: 'question', errorMessage: request?.errorMessage ?? UNKNOWN_FAILURE }];
    }
    return [
      { ...item, kind: 'question' },
      { key: `${message.id}-stream`, kind: 'stream', text: request.replyText },
    ];
  });
}
