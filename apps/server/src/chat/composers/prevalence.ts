import { getRegion, type Guide } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';

const OTHER_CLIMATE_FACTOR = 0.6;

/** Returns how common a plant is in the user's region and climate, from 0 to 4. */
export function getPrevalence({ species }: Guide, { country, climate = 'transition' }: LawnContext): number {
  const region = getRegion(country) ?? 'northAmerica';
  return Math.max(
    ...species.map(
      ({ prevalence, climates }) =>
        prevalence[region] * (climates.includes(climate) ? 1 : OTHER_CLIMATE_FACTOR),
    ),
  );
}

export function sortByPrevalence<Plant extends Guide>(
  guides: readonly Plant[],
  lawnContext: LawnContext,
): Plant[] {
  return guides.toSorted(
    (first, second) => getPrevalence(second, lawnContext) - getPrevalence(first, lawnContext),
  );
}
