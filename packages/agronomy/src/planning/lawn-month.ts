import type { Climate, LawnContext } from '@lawn/contract';
import type { Region } from '../regions/region';
import { getSeasonPeriod, seasonPeriodSchema, type SeasonPeriod } from '../regions/season';
import { createLawnProfile, type GrowthSeason, type LawnProfile } from './lawn-profile';

export type GrowthStage = 'dormant' | 'green_up' | 'active' | 'heat_stress' | 'slowing';

export interface LawnMonth extends LawnProfile {
  /** 1 is January. */
  month: number;
  period: SeasonPeriod;
  stage: GrowthStage;
  /** In calendar months, negative before sowing. Infinity for a lawn with no seeding date. */
  monthsSinceSeeding: number;
}

/** The first and last periods of growth. Undefined means all year. */
const GROWING_SEASONS: Record<GrowthSeason, Record<Climate, [SeasonPeriod, SeasonPeriod] | undefined>> = {
  cool: { cool: ['mid_spring', 'late_autumn'], transition: ['early_spring', 'late_autumn'], warm: undefined },
  warm: {
    cool: ['late_spring', 'early_autumn'],
    transition: ['mid_spring', 'mid_autumn'],
    warm: ['early_spring', 'late_autumn'],
  },
};

/** Maritime winters are mild, so the growing season is as long as that of the next warmer climate. */
const MARITIME_CLIMATES: Partial<Record<Region, Partial<Record<Climate, Climate>>>> = {
  britain: { cool: 'transition' },
  australia: { cool: 'transition', transition: 'warm' },
};

function getGrowthStage(
  { growthSeason = 'cool', climate, region }: LawnProfile,
  period: SeasonPeriod,
): GrowthStage {
  const growingSeason =
    GROWING_SEASONS[growthSeason][(region && MARITIME_CLIMATES[region]?.[climate]) ?? climate];
  if (growingSeason) {
    const [firstPeriod, lastPeriod] = growingSeason;
    const getIndex = (value: SeasonPeriod): number => seasonPeriodSchema.options.indexOf(value);
    if (period === firstPeriod) return 'green_up';
    if (period === lastPeriod) return 'slowing';
    if (getIndex(period) < getIndex(firstPeriod) || getIndex(period) > getIndex(lastPeriod)) return 'dormant';
  }
  const isHot = period.endsWith('summer') && (climate !== 'cool' || period !== 'early_summer');
  return growthSeason === 'cool' && isHot ? 'heat_stress' : 'active';
}

function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function getMonthsSinceSeeding({ seedingDate, localDate }: LawnContext, month: number): number {
  if (!seedingDate) return Infinity;
  const currentIndex = getMonthIndex(localDate ?? seedingDate);
  const monthOffset = (month - 1 - (currentIndex % 12) + 12) % 12;
  return currentIndex + monthOffset - getMonthIndex(seedingDate);
}

export function createLawnMonth(lawnContext: LawnContext | undefined, month: number): LawnMonth {
  const profile = createLawnProfile(lawnContext);
  const period = getSeasonPeriod(month, profile.lawnContext.country);
  return {
    ...profile,
    month,
    period,
    stage: getGrowthStage(profile, period),
    monthsSinceSeeding: getMonthsSinceSeeding(profile.lawnContext, month),
  };
}

/** True from `monthsBefore` months before the month of sowing to `monthsAfter` months after it. */
export function isNearSeeding(
  { monthsSinceSeeding }: LawnMonth,
  monthsBefore: number,
  monthsAfter: number,
): boolean {
  return monthsSinceSeeding >= -monthsBefore && monthsSinceSeeding <= monthsAfter;
}
