import {
  formatList,
  formatPeriods,
  getSeasonPeriod,
  seasonPeriodSchema,
  type SeasonPeriod,
} from '@lawn/agronomy';
import { MONTH_NAMES } from '../understanding/recognize-time';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue } from '../understanding/words';

export function getCurrentMonth({ lawnContext: { localDate } }: Conversation): number | undefined {
  return localDate ? Number(localDate.slice(5, 7)) : undefined;
}

/** Returns the one month that the user names, or the current one if they ask about now. */
export function getAskedMonth(conversation: Conversation): number | undefined {
  const { question, replies } = conversation;
  const questions = [question, ...replies];
  const months = questions
    .map(({ times }) => times.flatMap(({ month }) => month ?? []))
    .findLast((list) => list.length > 0);
  // In "they say August, so when is it here?" the month is no proposal.
  const isProposal = replies.length > 0 || !question.words.some((word) => /^whens?$/.test(word));
  if (months) return months.length === 1 && isProposal ? months[0] : undefined;
  return questions.some(({ words }) => hasCue(words, 'now')) ? getCurrentMonth(conversation) : undefined;
}

/** Formats a phrase that follows "in", with the months of the user's hemisphere when the country is known. */
export function formatTiming(
  periods: readonly SeasonPeriod[],
  { lawnContext: { country } }: Conversation,
  conjunction: 'and' | 'or' = 'or',
): string {
  const phrase = formatPeriods(periods, conjunction);
  if (!country || periods.length === seasonPeriodSchema.options.length) return phrase;
  const isIncluded = (index: number): boolean =>
    periods.includes(getSeasonPeriod(((index + 12) % 12) + 1, country));
  const firstSpringIndex = MONTH_NAMES.findIndex(
    (_, index) => getSeasonPeriod(index + 1, country) === 'early_spring',
  );
  const ranges = MONTH_NAMES.flatMap((_, offset) => {
    const startIndex = firstSpringIndex + offset;
    if (!isIncluded(startIndex) || isIncluded(startIndex - 1)) return [];
    let endIndex = startIndex;
    while (isIncluded(endIndex + 1)) endIndex += 1;
    return [...new Set([startIndex, endIndex])].map((index) => MONTH_NAMES[index % 12]).join(' to ');
  });
  return `${phrase} (${formatList(ranges, conjunction)})`;
}

/** Places the asked month in its season and, given `periods`, says whether it is a good time. */
export function describeAskedMonth(
  conversation: Conversation,
  periods?: readonly SeasonPeriod[],
): string | undefined {
  const month = getAskedMonth(conversation);
  if (!month) return undefined;
  const { country } = conversation.lawnContext;
  const isSuitable = (offset: number): boolean =>
    Boolean(periods?.includes(getSeasonPeriod(((month + offset + 11) % 12) + 1, country)));
  const season = `${MONTH_NAMES[month - 1]} is ${formatPeriods([getSeasonPeriod(month, country)])} ${country ? 'where you are' : 'north of the equator'}`;
  if (!periods) return `${season}.`;
  if (isSuitable(0)) return `${season}, which is a good time.`;
  if (isSuitable(-1)) return `${season}, which is on the late side.`;
  return isSuitable(1)
    ? `${season}, which is a little early, so wait a few weeks.`
    : `${season}, which is not the time, so wait.`;
}
