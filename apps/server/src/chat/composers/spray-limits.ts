import type { Passage } from '@lawn/agronomy/knowledge';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasConversationCue } from './herbicide-tolerance';
import { getPassage } from './passage';

/** From 86 to 119, with a unit or a word that makes it the weather. */
const HOT_FAHRENHEIT_PATTERN =
  /\b(?:8[6-9]|9\d|1[01]\d)(?:s\b|\s*(?:°|f\b|deg|out\b|outside|today|tomorrow|all week|this week|that day))/i;
const HOT_CELSIUS_PATTERN = /\b[34]\d\s*(?:°|deg\w*)?\s*c(?:elsius)?\b/i;
/** Hot only in Celsius. */
const UNQUALIFIED_DEGREES_PATTERN = /\b[34]\d\s*(?:°|deg\w*\b)(?!\s*f(?:ahrenheit)?\b)/i;

/** Lists the passages against spraying in the weather, or near the water or crops, that any message describes. */
export function listSprayLimits(conversation: Conversation): Passage[] {
  const text = conversation.questions.map((question) => question.text).join('. ');
  const isHot =
    hasConversationCue(conversation, 'heat') ||
    HOT_FAHRENHEIT_PATTERN.test(text) ||
    HOT_CELSIUS_PATTERN.test(text) ||
    (conversation.lawnContext.units === 'metric' && UNQUALIFIED_DEGREES_PATTERN.test(text));
  return [
    isHot && 'spraying-in-heat',
    hasConversationCue(conversation, 'wind') && 'spraying-in-wind',
    hasConversationCue(conversation, 'heavyRain') && 'spraying-and-rain',
    hasConversationCue(conversation, 'waterBody') && 'spraying-near-water',
    hasConversationCue(conversation, 'foodPlant') && 'spraying-near-vegetables',
  ].flatMap((passageId) => (passageId ? getPassage(passageId) : []));
}
