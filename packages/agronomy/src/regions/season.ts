import { z } from 'zod';

export const seasonSchema = z.enum(['spring', 'summer', 'autumn', 'winter']);
export type Season = z.infer<typeof seasonSchema>;

/** A month named by its position in the meteorological season, so that it holds in both hemispheres. */
export const seasonPeriodSchema = z.enum([
  'early_spring',
  'mid_spring',
  'late_spring',
  'early_summer',
  'mid_summer',
  'late_summer',
  'early_autumn',
  'mid_autumn',
  'late_autumn',
  'early_winter',
  'mid_winter',
  'late_winter',
]);
export type SeasonPeriod = z.infer<typeof seasonPeriodSchema>;

const SOUTHERN_HEMISPHERE_COUNTRIES = new Set(
  'AO AR AU BO BR BW CL FJ FK LS MG MU MW MZ NA NC NZ PE PF PG PY RE SZ TO TZ UY VU WS ZA ZM ZW'.split(' '),
);

/** `month` is 1 for January. An undefined `country` counts as northern. */
export function getSeasonPeriod(month: number, country?: string): SeasonPeriod {
  const firstSpringMonth = country && SOUTHERN_HEMISPHERE_COUNTRIES.has(country) ? 9 : 3;
  return shiftPeriod('early_spring', month - firstSpringMonth);
}

export function shiftPeriod(period: SeasonPeriod, monthOffset: number): SeasonPeriod {
  const periods = seasonPeriodSchema.options;
  return periods[(periods.indexOf(period) + monthOffset + 12) % 12]!;
}

/** `localDate` is YYYY-MM-DD. */
export function getSeason(localDate: string, country?: string): Season {
  return getSeasonPeriod(Number(localDate.slice(5, 7)), country).split('_')[1] as Season;
}
