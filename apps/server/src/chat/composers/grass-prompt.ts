import { getCommonName, GRASS_GUIDES } from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import type { Answer } from './answer';
import { sortByPrevalence } from './prevalence';

export const GRASS_QUESTION = 'Which grass is your lawn?';

const SUGGESTED_GRASS_COUNT = 4;

/** Asks for the grass once in a conversation, and suggests the commonest ones of the user's area. */
export function createGrassPrompt({ grasses, lawnContext, previousAnswers }: Conversation): Answer['prompt'] {
  if (grasses.length > 0 || previousAnswers.some((text) => text.endsWith(GRASS_QUESTION))) return undefined;
  const names = sortByPrevalence(GRASS_GUIDES, lawnContext)
    .slice(0, SUGGESTED_GRASS_COUNT)
    .map((guide) => getCommonName(guide, lawnContext.country));
  return { text: GRASS_QUESTION, suggestedReplies: [...names, 'I don’t know'] };
}
