import { formatList } from '../quantities/format-list';
import { seasonPeriodSchema, type SeasonPeriod } from './season';

const PERIODS = seasonPeriodSchema.options;

function formatPeriodRange(first: SeasonPeriod, last: SeasonPeriod): string {
  const [firstPart, firstSeason] = first.split('_');
  const [lastPart, lastSeason] = last.split('_');
  if (first === last) return `${firstPart} ${firstSeason}`;
  const hasWholeSeasons = firstPart === 'early' && lastPart === 'late';
  if (firstSeason === lastSeason) {
    return hasWholeSeasons ? `${firstSeason}` : `${firstPart} to ${lastPart} ${lastSeason}`;
  }
  return hasWholeSeasons
    ? `${firstSeason} to ${lastSeason}`
    : `${firstPart} ${firstSeason} to ${lastPart} ${lastSeason}`;
}

/** Formats a phrase that follows "in", merging consecutive periods: "mid to late spring or early autumn". */
export function formatPeriods(periods: readonly SeasonPeriod[], conjunction: 'and' | 'or' = 'or'): string {
  const getPeriod = (index: number): SeasonPeriod => PERIODS[(index + PERIODS.length) % PERIODS.length]!;
  const ranges = PERIODS.flatMap((period, startIndex) => {
    if (!periods.includes(period) || periods.includes(getPeriod(startIndex - 1))) return [];
    let endIndex = startIndex;
    while (periods.includes(getPeriod(endIndex + 1))) endIndex += 1;
    return formatPeriodRange(period, getPeriod(endIndex));
  });
  return formatList(ranges, conjunction) || 'any season';
}
