import { z } from 'zod';

/** A group of countries that share plant names, lawn flora and lawn practice. */
export const regionSchema = z.enum(['northAmerica', 'britain', 'australia']);
export type Region = z.infer<typeof regionSchema>;

const REGION_BY_COUNTRY: Record<string, Region> = {
  US: 'northAmerica',
  CA: 'northAmerica',
  GB: 'britain',
  IE: 'britain',
  AU: 'australia',
  NZ: 'australia',
};

export function getRegion(country?: string): Region | undefined {
  return country ? REGION_BY_COUNTRY[country] : undefined;
}
