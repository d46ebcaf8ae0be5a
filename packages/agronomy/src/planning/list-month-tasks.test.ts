import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import seasonalTasks from '../../data/planning/seasonal-tasks.json';
import { GRASS_GUIDES, GUIDES } from '../catalog';
import { seasonalTaskSchema } from './schema';
import { listMonthTasks } from '.';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const FESCUE = { grassScientificNames: ['Festuca arundinacea'], subdivision: 'US-NC', units: 'imperial' };
const RYEGRASS = { grassScientificNames: ['Lolium perenne'] };
const ST_AUGUSTINE = { grassScientificNames: ['Stenotaphrum secundatum'] };

const listDueMonths = (taskId, lawnContext, weedTaxonIds) =>
  MONTHS.filter((month) =>
    listMonthTasks({ lawnContext, month, weedTaxonIds }).some(({ id }) => id === taskId),
  );
const findTask = (taskId, query) => listMonthTasks(query).find(({ id }) => id === taskId);

it('validates the seasonal tasks', () => {
  expect(z.array(seasonalTaskSchema).safeParse(seasonalTasks).error).toBeUndefined();
  expect(GRASS_GUIDES.map(({ id }) => id)).toEqual(
    expect.arrayContaining(seasonalTasks.flatMap(({ grassIds = [] }) => grassIds)),
  );
});

it('gives any lawn a few distinct, fully formatted tasks in any month', () => {
  const lawnContext = fc.record(
    {
      grassScientificNames: fc.subarray(
        GRASS_GUIDES.map((grass) => grass.scientificName),
        { maxLength: 3 },
      ),
      country: fc.constantFrom('US', 'GB', 'AU', 'NZ', 'SG'),
      climate: fc.constantFrom('cool', 'transition', 'warm'),
      sunExposure: fc.constantFrom('full_sun', 'shade'),
      localDate: fc.constant('2027-02-10'),
      seedingDate: fc.constantFrom(...MONTHS.map((month) => `2027-${String(month).padStart(2, '0')}-15`)),
    },
    { requiredKeys: [] },
  );
  const weedTaxonIds = fc.subarray(
    GUIDES.map(({ id }) => id),
    { maxLength: 12 },
  );
  fc.assert(
    fc.property(fc.record({ lawnContext, weedTaxonIds, month: fc.constantFrom(...MONTHS) }), (query) => {
      const tasks = listMonthTasks(query);
      expect(tasks.length).toBeGreaterThan(0);
      expect(tasks.length).toBeLessThanOrEqual(8);
      expect(new Set(tasks.map(({ id }) => id)).size).toBe(tasks.length);
      expect(tasks.map(({ title, text }) => title + text).join()).not.toMatch(/[{}]|undefined|NaN/);
    }),
    { seed: 7, numRuns: 1500 },
  );
});

it('feeds by grass and hemisphere', () => {
  expect(listDueMonths('feed', FESCUE)).toEqual([3, 9, 11]);
  expect(listDueMonths('feed', { ...ST_AUGUSTINE, subdivision: 'US-TX' })).toEqual([5, 6, 8, 9]);
  expect(listDueMonths('feed', { ...ST_AUGUSTINE, country: 'AU' })).toEqual([2, 3, 11, 12]);
});

it('replaces a feed with the ban that applies', () => {
  const lawn = { ...ST_AUGUSTINE, subdivision: 'US-FL' };
  expect(listDueMonths('feed', lawn)).toEqual([5, 10]);
  expect(listDueMonths('fertilizer-ban', lawn)).toEqual([6, 8, 9]);
});

it('defers no banned feed when the legal ones reach the annual minimum', () => {
  const lawn = { grassScientificNames: ['Eremochloa ophiuroides'], subdivision: 'US-FL' };
  expect(listDueMonths('feed', lawn)).toEqual([5]);
});

it('uses a low-nitrogen feed in a British autumn', () => {
  const lawnContext = { ...RYEGRASS, country: 'GB', units: 'metric' };
  expect(findTask('feed', { lawnContext, month: 4 }).text).toContain('4.9 g of nitrogen');
  expect(findTask('feed', { lawnContext, month: 10 }).text).toContain('low-nitrogen');
});

it('schedules no preventer while the ground can be frozen', () => {
  expect(listDueMonths('prevent-weeds', { ...FESCUE, subdivision: 'US-MN' }, ['crabgrass'])).toEqual([4]);
});

it('follows the mild winters of Australia and New Zealand', () => {
  expect(listDueMonths('treat-weeds', { ...RYEGRASS, country: 'NZ' }, ['lawn-burweed'])).toEqual([6, 7, 8]);
  const kikuyu = { grassScientificNames: ['Cenchrus clandestinus'], subdivision: 'AU-VIC' };
  expect(listDueMonths('mow', kikuyu)).toEqual([1, 2, 3, 4, 5, 9, 10, 11, 12]);
});

it('shortens the mowing season of a warm-season grass in a cool climate', () => {
  expect(listDueMonths('mow', { grassScientificNames: ['Zoysia'], climate: 'cool' })).toEqual([
    5, 6, 7, 8, 9,
  ]);
});

it('mows at the top of the range in heat and in shade', () => {
  expect(findTask('mow', { lawnContext: FESCUE, month: 5 }).text).toContain('to 3–4 in');
  expect(findTask('mow', { lawnContext: FESCUE, month: 7 }).text).toContain('to 4 in');
  expect(findTask('mow', { lawnContext: { ...FESCUE, sunExposure: 'shade' }, month: 5 }).text).toContain(
    'to 4 in',
  );
});

it('schedules a preventer only for a weed found there, where one can be used', () => {
  expect(listDueMonths('prevent-weeds', FESCUE, ['digitaria-sanguinalis'])).toEqual([3, 4]);
  expect(listDueMonths('prevent-weeds', { ...ST_AUGUSTINE, subdivision: 'US-FL' }, ['crabgrass'])).toEqual([
    2, 3,
  ]);
  expect(listDueMonths('prevent-weeds', FESCUE, ['tall-fescue', 'id-from-newer-catalog'])).toEqual([]);
  expect(listDueMonths('prevent-weeds', { ...FESCUE, subdivision: 'CA-ON' }, ['crabgrass'])).toEqual([]);
});

it('plans around a sowing in the next calendar year', () => {
  const lawn = { ...FESCUE, localDate: '2026-11-01', seedingDate: '2027-04-10' };
  expect(['prepare-seedbed', 'sow', 'mow-seedlings'].map((id) => listDueMonths(id, lawn))).toEqual([
    [3],
    [4],
    [5],
  ]);
  expect(listDueMonths('prevent-weeds', lawn, ['crabgrass'])).toEqual([]);
  expect(listDueMonths('treat-weeds', lawn, ['dandelion'])).toEqual([9, 10]);
});

it('does not repeat a past sowing', () => {
  expect(listDueMonths('sow', { ...FESCUE, localDate: '2027-02-01', seedingDate: '2026-09-10' })).toEqual([]);
});

it('points to the warning of a dangerous weed', () => {
  const task = findTask('treat-weeds', { lawnContext: FESCUE, month: 6, weedTaxonIds: ['poison-ivy'] });
  expect(task.text).toContain('safety warning');
});

it('rejects a zero-based month', () => {
  expect(() => listMonthTasks({ month: 0 })).toThrow('month must be an integer from 1 to 12');
});

it('schedules only a contractor for a weed that the owner must not clear', () => {
  expect(listDueMonths('hire-weeds', FESCUE, ['giant-hogweed'])).not.toEqual([]);
  expect(listDueMonths('remove-weeds', FESCUE, ['giant-hogweed'])).toEqual([]);
  expect(listDueMonths('treat-weeds', FESCUE, ['japanese-knotweed'])).toEqual([]);
});
