import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import precautions from '../../data/herbicides/precautions.json';
import sources from '../../data/herbicides/sources.json';
import { GRASS_GUIDES, GUIDES } from '../catalog';
import { findHerbicides, GENERAL_RESTRICTIONS, HERBICIDES } from './herbicide-catalog';
import {
  generalRestrictionSchema,
  herbicideSchema,
  herbicideSourcesSchema,
  precautionSchema,
} from './schema';

const grassIds = GRASS_GUIDES.map(({ id }) => id).sort();
const listRows = (herbicide) => [
  ...herbicide.tolerance,
  ...(herbicide.regionalTolerance ?? []),
  ...herbicide.restrictions,
];

describe.each(HERBICIDES)('$name', (herbicide) => {
  it('matches the schema', () => {
    expect(herbicideSchema.safeParse(herbicide).error).toBeUndefined();
  });

  it('rates every turf guide once, or none', () => {
    expect([grassIds, []]).toContainEqual(herbicide.tolerance.flatMap((row) => row.grassIds).sort());
    expect(grassIds).toEqual(
      expect.arrayContaining(herbicide.regionalTolerance?.flatMap((row) => row.grassIds) ?? []),
    );
  });

  it('is the only match for its name and synonyms', () => {
    for (const name of [herbicide.name, ...herbicide.synonyms])
      expect(findHerbicides(name)).toEqual([herbicide]);
  });
});

it('indexes every file of the actives directory', () => {
  const fileNames = readdirSync(path.join(import.meta.dirname, '../../data/herbicides/actives'));
  expect(HERBICIDES).toHaveLength(fileNames.filter((name) => name.endsWith('.json')).length);
});

it('validates the shared files', () => {
  expect(herbicideSourcesSchema.safeParse(sources).error).toBeUndefined();
  expect(z.record(z.string(), precautionSchema).safeParse(precautions).error).toBeUndefined();
  expect(z.array(generalRestrictionSchema).safeParse(GENERAL_RESTRICTIONS).error).toBeUndefined();
});

it('has no dangling or unused source or precaution', () => {
  const rows = [
    ...HERBICIDES.flatMap(listRows),
    ...HERBICIDES.flatMap(({ seeding }) => seeding ?? []),
    ...GENERAL_RESTRICTIONS,
    ...Object.values(precautions),
  ];
  expect(new Set(rows.flatMap(({ sourceIds }) => sourceIds))).toEqual(new Set(Object.keys(sources)));
  expect(new Set(HERBICIDES.flatMap(({ precautionIds }) => precautionIds))).toEqual(
    new Set(Object.keys(precautions)),
  );
});

it('names only existing guides in exemptions and precautions', () => {
  const exemptGuideIds = GENERAL_RESTRICTIONS.flatMap((row) => row.exemptGuideIds ?? []);
  expect(GUIDES.map(({ id }) => id)).toEqual(expect.arrayContaining(exemptGuideIds));
  expect(grassIds).toEqual(
    expect.arrayContaining(Object.values(precautions).flatMap((row) => row.grassIds ?? [])),
  );
});

it('names no brand in displayed text', () => {
  const displayedText = [
    ...HERBICIDES.flatMap(listRows).map(({ reason }) => reason),
    ...Object.values(precautions).map(({ text }) => text),
    ...Object.values(sources).map(({ title }) => title),
  ].join('\n');
  expect(
    HERBICIDES.flatMap(({ brandNames }) => brandNames).filter((name) => displayedText.includes(`${name} `)),
  ).toEqual([]);
});

it('has a tolerance table for every active that a guide names', () => {
  const ratedNames = HERBICIDES.filter(({ tolerance }) => tolerance.length > 0).map(({ name }) => name);
  const unratedNames = GUIDES.filter((guide) => guide.category !== 'other').flatMap(({ id, control }) =>
    [
      control.preEmergent?.activeIngredients,
      control.postEmergent?.activeIngredients,
      control.ineffectiveActiveIngredients,
    ]
      .flatMap((names = []) => names.flatMap((name) => name.split(' + ')))
      .filter((name) => !ratedNames.includes(name))
      .map((name) => `${id}: ${name}`),
  );
  expect(unratedNames).toEqual([]);
});
