import type { LawnContext } from '@lawn/contract';
import { z } from 'zod';

/** An ISO 3166-1 or ISO 3166-2 code, or "EU" for every member state. */
export const jurisdictionSchema = z.string().regex(/^[A-Z]{2}(-[A-Z]{2,3})?$/);

const EU_COUNTRIES = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
);

/** A subdivision implies its country, and takes precedence over a `country` that contradicts it. */
export function resolveLocation(lawnContext: LawnContext = {}): LawnContext {
  return { ...lawnContext, country: lawnContext.subdivision?.slice(0, 2) ?? lawnContext.country };
}

export function isInJurisdiction(lawnContext: LawnContext, jurisdictions: readonly string[]): boolean {
  const { country = '', subdivision } = resolveLocation(lawnContext);
  return jurisdictions.some(
    (code) => code === country || code === subdivision || (code === 'EU' && EU_COUNTRIES.has(country)),
  );
}
