import { LIMITS } from '@lawn/contract';
import { truncateText } from './truncate-text';

/** Builds a conversation's one-line title from its first message. */
export function buildTitle(text: string): string {
  return truncateText(text.trim().replace(/\s+/g, ' '), LIMITS.conversationTitleLength).trimEnd();
}
