import type { LawnContext } from '@lawn/contract';
import type { GrassGuide, WeedGuide } from '../catalog/schema';
import { getDefaultClimate } from '../regions/countries';
import { shiftPeriod, type SeasonPeriod } from '../regions/season';

export const HERBICIDE_TIMINGS = ['preEmergent', 'postEmergent'] as const;
export type HerbicideTiming = (typeof HERBICIDE_TIMINGS)[number];

/** Warm soil reaches germination temperature about a month earlier in spring, and a month later in autumn. */
const WARM_CLIMATE_MONTH_OFFSETS: Partial<Record<SeasonPeriod, number>> = {
  early_spring: -1,
  mid_spring: -1,
  late_spring: -1,
  late_summer: 1,
  early_autumn: 1,
};

/** Returns when to apply herbicides of one timing, or nothing if the guide has none. */
export function listHerbicidePeriods(
  guide: WeedGuide | GrassGuide,
  timing: HerbicideTiming,
  lawnContext: LawnContext,
): SeasonPeriod[] {
  const periods = guide.control[timing]?.periods ?? [];
  const climate = lawnContext.climate ?? getDefaultClimate(lawnContext);
  // The periods of a plant that is absent from cool climates already suit warm ones.
  const growsInCoolClimate = guide.species.some(({ climates }) => climates.includes('cool'));
  if (timing !== 'preEmergent' || climate !== 'warm' || !growsInCoolClimate) return periods;
  return periods.map((period) => shiftPeriod(period, WARM_CLIMATE_MONTH_OFFSETS[period] ?? 0));
}
