import fc from 'fast-check';
import { expect, it } from 'vitest';
import activeFiles from '../../data/herbicides/actives';
import generalRestrictions from '../../data/herbicides/general-restrictions.json';
import { buildCareGuide } from '../advice';
import { GRASS_GUIDES, GUIDES } from '../catalog';

const LOCAL_DATE = '2027-04-15';
const DAY_MS = 86_400_000;
const LOCATIONS =
  'US US US-TX US-NY US-WA US-MD US-HI CA CA-ON CA-QC CA-NS GB GB-SCT IE FR DE AU AU-QLD NZ ZA'.split(' ');

const grassArbitrary = fc.constantFrom(...GRASS_GUIDES).chain((guide) =>
  fc.record({
    id: fc.constant(guide.id),
    name: fc.constantFrom(
      ...guide.species.flatMap(({ scientificName, synonyms = [] }) => [
        scientificName,
        scientificName.split(' ')[0],
        ...synonyms,
      ]),
    ),
  }),
);

const scenarioArbitrary = fc.record({
  grasses: fc.array(
    fc.oneof({ arbitrary: grassArbitrary, weight: 20 }, fc.constant({ id: 'unknown', name: 'Poa annua' })),
    { maxLength: 3 },
  ),
  taxonId: fc.constantFrom(...GUIDES.flatMap((guide) => [guide.id, guide.species[0].id])),
  location: fc.option(fc.constantFrom(...LOCATIONS), { nil: undefined }),
  confidence: fc.constantFrom('high', 'medium', 'low'),
  daysSinceSeeding: fc.option(fc.integer({ min: -250, max: 400 }), { nil: undefined, freq: 2 }),
});

/** Restates the rule over the raw data files, sharing no code with the implementation. */
function listViolations(name, { grasses, location, confidence, daysSinceSeeding }) {
  const active = activeFiles.find((file) => file.name === name);
  const country = location?.slice(0, 2);
  const codes = [location, country, ...(['IE', 'FR', 'DE'].includes(country) ? ['EU'] : [])];
  const isApplicable = ({ jurisdictions }) =>
    !jurisdictions || jurisdictions.some((code) => codes.includes(code));
  const rows = [...active.tolerance, ...(active.regionalTolerance ?? [])].filter(isApplicable);
  const isTolerant = ({ id }) => {
    const grassRows = rows.filter(({ grassIds }) => grassIds.includes(id));
    return (
      grassRows.length > 0 && grassRows.every((row) => row.rating === 'safe' && row.sourceIds.length > 0)
    );
  };
  const violations = {
    lowConfidence: confidence === 'low',
    unknownLawn: grasses.length === 0,
    tolerance: !grasses.every(isTolerant),
    restriction:
      active.restrictions.some(isApplicable) ||
      (active.isSynthetic && generalRestrictions.some(isApplicable)),
    availability: country !== undefined && !active.markets.includes(country),
    seeding:
      daysSinceSeeding > -7 * active.seeding.weeksBefore && daysSinceSeeding < 7 * active.seeding.weeksAfter,
  };
  return Object.keys(violations).filter((rule) => violations[rule]);
}

it('never recommends an active that the tables forbid', () => {
  let recommendationCount = 0;
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { grasses, taxonId, location, confidence, daysSinceSeeding } = scenario;
      const lawnContext = {
        grassScientificNames: grasses.map(({ name }) => name),
        ...(location?.includes('-') ? { subdivision: location } : { country: location }),
        localDate: LOCAL_DATE,
        ...(daysSinceSeeding !== undefined && {
          seedingDate: new Date(Date.parse(LOCAL_DATE) - daysSinceSeeding * DAY_MS)
            .toISOString()
            .slice(0, 10),
        }),
      };
      const guide = buildCareGuide({ taxonId, category: 'weed', confidence, candidates: [], lawnContext });
      for (const name of guide.recommendedActiveIngredients.flatMap((mix) => mix.split(' + '))) {
        expect(listViolations(name, scenario), name).toEqual([]);
        recommendationCount += 1;
      }
      const hasPositiveList = guide.cards.some(({ lists }) => lists.some(({ tone }) => tone === 'positive'));
      expect(hasPositiveList).toBe(guide.recommendedActiveIngredients.length > 0);
    }),
    { seed: 20270415, numRuns: 2500 },
  );
  // Guards against a vacuous pass.
  expect(recommendationCount).toBeGreaterThan(100);
});
