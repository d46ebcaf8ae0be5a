import type { Passage } from '@lawn/agronomy/knowledge';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue } from '../understanding/words';
import { getPassage } from './passage';

/** From 86 to 119, with a unit or a word that makes it the weather. */
const HOT_FAHRENHEIT_PATTERN =
  /\b(?:8[6-9]|9\d|1[01]\d)(?:s\b|\s*(?:°|f\b|deg|out\b|outside|today|tomorrow|all week|this week|that day))/i;
const HOT_CELSIUS_PATTERN = /\b[34]\d\s*(?:°|deg\w*)?\s*c(?:elsius)?\b/i;
/** Hot only in Celsius. */
const UNQUALIFIED_DEGREES_PATTERN = /\b[34]\d\s*(?:°|deg\w*\b)(?!\s*f(?:ahrenheit)?\b)/i;

/** Returns the passage against spraying in the weather that the latest message describes. */
export function findWeatherLimit({
  latest: { text, words },
  lawnContext,
}: Conversation): Passage | undefined {
  const isHot =
    hasCue(words, 'heat') ||
    HOT_FAHRENHEIT_PATTERN.test(text) ||
    HOT_CELSIUS_PATTERN.test(text) ||
    (lawnContext.units === 'metric' && UNQUALIFIED_DEGREES_PATTERN.test(text));
  if (isHot) return getPassage('spraying-in-heat');
  return hasCue(words, 'wind') ? getPassage('spraying-in-wind') : undefined;
}
