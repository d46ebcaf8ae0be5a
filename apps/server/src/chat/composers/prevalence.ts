import { getRegion, type Guide } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';

/** Sorts plants by how common they are in the user's region and climate, commonest first. */
export function sortByPrevalence<Plant extends Guide>(
  guides: readonly Plant[],
  { country, climate = 'transition' }: LawnContext,
): Plant[] {
  const region = getRegion(country) ?? 'northAmerica';
  const getPrevalence = ({ species }: Guide): number =>
    Math.max(
      ...species.map(
        ({ prevalence, climates }) => prevalence[region] * (climates.includes(climate) ? 1 : 0.6),
      ),
    );
  return guides.toSorted((first, second) => getPrevalence(second) - getPrevalence(first));
}
