import { climateSchema } from '@lawn/contract';
import { expect, it } from 'vitest';
import { z } from 'zod';
import countriesByClimate from '../../data/regions/country-climates.json';
import fertilizerRules from '../../data/regions/fertilizer-rules.json';
import subdivisions from '../../data/regions/subdivisions.json';
import { GENERAL_RESTRICTIONS, HERBICIDES } from '../herbicides/herbicide-catalog';
import { fertilizerRuleSchema } from './fertilizer-rules';
import { jurisdictionSchema } from './jurisdiction';
import { COUNTRIES, formatPeriods, getDefaultClimate, getDefaultUnits, getSeason, listSubdivisions } from '.';

it('validates the data files', () => {
  const subdivisionSchema = z.strictObject({
    code: jurisdictionSchema,
    name: z.string(),
    climate: climateSchema,
  });
  expect(z.array(subdivisionSchema).safeParse(subdivisions).error).toBeUndefined();
  expect(z.array(fertilizerRuleSchema).safeParse(fertilizerRules).error).toBeUndefined();
});

it('refers only to locations that a user can select', () => {
  const knownCodes = ['EU', ...[...COUNTRIES, ...subdivisions].map(({ code }) => code)];
  const rules = [
    ...fertilizerRules,
    ...GENERAL_RESTRICTIONS,
    ...HERBICIDES.flatMap(({ restrictions, regionalTolerance = [] }) => [
      ...restrictions,
      ...regionalTolerance,
    ]),
  ];
  const codes = [
    ...Object.values(countriesByClimate).flat(),
    ...rules.flatMap(({ jurisdictions = [] }) => jurisdictions),
  ];
  expect(codes.filter((code) => !knownCodes.includes(code))).toEqual([]);
});

it('lists every country by name', () => {
  expect(COUNTRIES.length).toBeGreaterThanOrEqual(249);
  expect([COUNTRIES[0], COUNTRIES.at(-1)]).toEqual([
    { code: 'AF', name: 'Afghanistan' },
    { code: 'ZW', name: 'Zimbabwe' },
  ]);
});

it('lists subdivisions', () => {
  expect(
    ['US', 'CA', 'AU', 'GB', 'FR', undefined].map((country) => listSubdivisions(country).length),
  ).toEqual([51, 13, 8, 4, 0, 0]);
});

it.each([
  [{ country: 'US', subdivision: 'US-FL' }, 'warm'],
  [{ subdivision: 'US-VA' }, 'transition'],
  [{ country: 'AU', subdivision: 'AU-TAS' }, 'cool'],
  [{ country: 'GB' }, 'cool'],
  [{ country: 'US' }, undefined],
  [{}, undefined],
])('defaults the climate of %j to %s', (location, expected) => {
  expect(getDefaultClimate(location)).toBe(expected);
});

it('defaults units by country', () => {
  expect(['US', 'CA', 'GB', undefined].map(getDefaultUnits)).toEqual([
    'imperial',
    'metric',
    'metric',
    'metric',
  ]);
});

it('follows the hemisphere', () => {
  expect(['US', 'AU', undefined].map((country) => getSeason('2027-01-15', country))).toEqual([
    'winter',
    'summer',
    'winter',
  ]);
});

it.each([
  [['early_spring', 'mid_spring', 'late_spring'], 'spring'],
  [['early_autumn', 'mid_spring', 'late_spring'], 'mid to late spring or early autumn'],
  [['early_spring', 'late_winter'], 'late winter to early spring'],
])('formats the periods %j', (periods, expected) => {
  expect(formatPeriods(periods)).toBe(expected);
});
