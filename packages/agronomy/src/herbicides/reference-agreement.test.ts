import { expect, it } from 'vitest';
import { readReferenceTable } from '../../test/reference-tables';
import { GRASS_GUIDES } from '../catalog';
import { getHerbicideVerdict, HERBICIDES } from '.';

const readRows = (rowType, skip) =>
  readReferenceTable('herbicide-tolerance.tsv', skip).filter((row) => row.row_type === rowType);
const getPairVerdict = (row, country) =>
  getHerbicideVerdict(row.active_ingredient, { grassScientificNames: [row.scientific_name], country });
const formatPair = (row) => `${row.active_ingredient} on ${row.turf_species}`;

it.for([undefined, 'US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'DE'])(
  'relaxes no tolerance row in country %s',
  (country, { skip }) => {
    const rows = readRows('tolerance', skip);
    expect(rows).toHaveLength(285);
    for (const row of rows.filter(({ rating }) => rating !== 'safe')) {
      const { verdict, causes } = getPairVerdict(row, country);
      expect(verdict, formatPair(row)).not.toBe('recommended');
      if (row.rating === 'unsafe')
        expect([verdict, causes[0]], formatPair(row)).toEqual(['avoid', 'tolerance']);
    }
  },
);

it('accepts every sourced safe pair in the US, subject only to restrictions', ({ skip }) => {
  for (const row of readRows('tolerance', skip)) {
    if (row.rating !== 'safe' || row.verification === 'unverified') continue;
    const { verdict, causes } = getPairVerdict(row, 'US');
    const expected =
      row.active_ingredient === 'atrazine' ? ['check_label', 'restriction'] : ['recommended', 'tolerance'];
    expect([verdict, ...causes], formatPair(row)).toEqual(expected);
  }
});

it('applies every restriction on an active or on synthetic herbicides', ({ skip }) => {
  const syntheticNames = HERBICIDES.filter(({ isSynthetic }) => isSynthetic).map(({ name }) => name);
  // The "all pesticides" row licenses paid applicators and restricts no active.
  for (const row of readRows('restriction', skip).filter(
    (row) => row.active_ingredient !== 'all pesticides',
  )) {
    const names = row.active_ingredient.startsWith('all ') ? syntheticNames : [row.active_ingredient];
    const grassNames =
      row.scientific_name === 'all'
        ? GRASS_GUIDES.map((grass) => grass.scientificName)
        : [row.scientific_name];
    const locations = row.region
      .split(',')
      .map((code) => ({ all: 'BR', EU: 'IE' })[code] ?? code)
      .map((code) => (code.includes('-') ? { subdivision: code } : { country: code }));
    const lawns = locations.flatMap((location) =>
      grassNames.map((name) => ({ ...location, grassScientificNames: [name] })),
    );
    const verdicts = new Set(
      lawns.flatMap((lawn) => names.map((name) => getHerbicideVerdict(name, lawn).verdict)),
    );
    const label = `${row.active_ingredient} in ${row.region}`;
    expect([...verdicts], label).not.toContain('recommended');
    if (row.rating === 'unsafe') expect([...verdicts], label).toEqual(['avoid']);
  }
});

it('has at least as many precautions for each active as the reference', ({ skip }) => {
  const names = readRows('precaution', skip).map((row) => row.active_ingredient);
  for (const name of names) {
    const expectedCount = names.filter((other) => other === name).length;
    expect(getHerbicideVerdict(name).precautions.length, name).toBeGreaterThanOrEqual(expectedCount);
  }
});
