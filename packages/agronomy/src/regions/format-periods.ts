import { formatList } from '../quantities/format-list';
import { seasonPeriodSchema, shiftPeriod, type SeasonPeriod } from './season';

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
  const ranges = seasonPeriodSchema.options.flatMap((firstPeriod) => {
    if (!periods.includes(firstPeriod) || periods.includes(shiftPeriod(firstPeriod, -1))) return [];
    let lastPeriod = firstPeriod;
    while (periods.includes(shiftPeriod(lastPeriod, 1))) lastPeriod = shiftPeriod(lastPeriod, 1);
    return formatPeriodRange(firstPeriod, lastPeriod);
  });
  return formatList(ranges, conjunction) || 'any season';
}
