import { climateSchema, type Climate, type LawnContext, type Units } from '@lawn/contract';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import countriesByClimate from '../../data/regions/country-climates.json';
import subdivisionFile from '../../data/regions/subdivisions.json';
import { resolveLocation } from './jurisdiction';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

export interface Subdivision {
  /** ISO 3166-2, such as "CA-ON". */
  code: string;
  name: string;
  /** The lawn climate of most of its population. */
  climate: Climate;
}

/** Sorted by English name. */
export const COUNTRIES: readonly Country[] = Object.entries(countryNames)
  .map(([code, name]) => ({ code, name }))
  // localeCompare is slow on Hermes, and this runs at start-up.
  .sort((first, second) => (first.name < second.name ? -1 : 1));

const SUBDIVISIONS = subdivisionFile as readonly Subdivision[];
const IMPERIAL_COUNTRIES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'LR'];

/** Empty for every country but US, CA, AU and GB. */
export function listSubdivisions(country?: string): Subdivision[] {
  return SUBDIVISIONS.filter(({ code }) => code.startsWith(`${country}-`));
}

/** Undefined when the location does not decide it, as for the US without a state. */
export function getDefaultClimate(
  location: Pick<LawnContext, 'country' | 'subdivision'>,
): Climate | undefined {
  const { country = '', subdivision } = resolveLocation(location);
  return (
    SUBDIVISIONS.find(({ code }) => code === subdivision)?.climate ??
    climateSchema.options.find((climate) => countriesByClimate[climate].includes(country))
  );
}

export function getDefaultUnits(country?: string): Units {
  return country && IMPERIAL_COUNTRIES.includes(country) ? 'imperial' : 'metric';
}
