import { formatQuantity } from '../quantities/format-quantity';
import { listFertilizerRules } from '../regions/fertilizer-rules';
import { getSeasonPeriod, shiftPeriod, type SeasonPeriod } from '../regions/season';
import { isNearSeeding, type LawnMonth } from './lawn-month';
import { getNitrogenRate, ROUNDING_TOLERANCE, type GrowthSeason } from './lawn-profile';
import type { MonthTask } from './schema';

const DEFAULT_FEEDING_PERIODS: Record<GrowthSeason | 'unknown', SeasonPeriod[]> = {
  cool: ['late_spring', 'early_autumn'],
  warm: ['late_spring', 'mid_summer'],
  unknown: ['late_spring', 'early_autumn'],
};

/** True in the first month after a ban whose remaining feeds supply less than the annual minimum. */
function isDeferredFeedDue(lawnMonth: LawnMonth, feedingPeriods: readonly SeasonPeriod[]): boolean {
  const { targets, period, stage, lawnContext } = lawnMonth;
  const bannedPeriods = listFertilizerRules(lawnContext)
    .flatMap(({ bannedMonths }) => bannedMonths)
    .map((month) => getSeasonPeriod(month, lawnContext.country));
  const followsBan = bannedPeriods.includes(shiftPeriod(period, -1)) && !bannedPeriods.includes(period);
  if (!targets || !followsBan || stage !== 'active') return false;
  const legalFeedCount = feedingPeriods.filter(
    (feedingPeriod) => !bannedPeriods.includes(feedingPeriod),
  ).length;
  return (
    legalFeedCount * getNitrogenRate(lawnMonth) * ROUNDING_TOLERANCE < targets.annualNitrogenGramsPerM2.min
  );
}

function describeFeed(lawnMonth: LawnMonth): string {
  const { region, period, lawnContext } = lawnMonth;
  // In a cool, wet autumn, a full nitrogen rate promotes Microdochium patch.
  if (region === 'britain' && period.endsWith('autumn')) {
    return 'If the grass is still growing, spread a low-nitrogen autumn feed at the rate on the bag. A spring or summer feed now invites disease.';
  }
  const rate = formatQuantity({ min: getNitrogenRate(lawnMonth), unit: 'g/m2' }, lawnContext.units);
  return `If the grass is green and growing, spread up to ${rate.replace(' per ', ' of nitrogen per ')} and water it in.`;
}

export function listFeedingTasks(lawnMonth: LawnMonth): MonthTask[] {
  const { primaryGrass, growthSeason, period, stage, month, lawnContext } = lawnMonth;
  const periods = primaryGrass?.feedingPeriods ?? DEFAULT_FEEDING_PERIODS[growthSeason ?? 'unknown'];
  const isDue = periods.includes(period) || isDeferredFeedDue(lawnMonth, periods);
  // Nitrogen just before dormancy exposes warm-season grass to winterkill.
  const isOutOfSeason = stage === 'dormant' || (stage === 'slowing' && growthSeason === 'warm');
  if (!isDue || isOutOfSeason || isNearSeeding(lawnMonth, 1, 0)) return [];
  const rules = listFertilizerRules(lawnContext);
  const ban = rules.find(({ bannedMonths }) => bannedMonths.includes(month));
  if (ban) return [{ id: 'fertilizer-ban', kind: 'other', title: 'Skip this month’s feed', text: ban.text }];
  const sentences = [
    describeFeed(lawnMonth),
    ...(!primaryGrass || isNearSeeding(lawnMonth, 4, 3) ? ['Use a plain feed, not weed-and-feed.'] : []),
    ...rules.map(({ text }) => text),
  ];
  return [{ id: 'feed', kind: 'feed', title: 'Feed the lawn', text: sentences.join(' ') }];
}
