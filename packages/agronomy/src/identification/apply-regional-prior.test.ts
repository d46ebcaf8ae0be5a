import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SPECIES_TAXA } from '../catalog/catalog';
import { sumProbabilities } from './arithmetic';
import { applyRegionalPrior } from './apply-regional-prior';

const UNCERTAIN_TURF = [
  { taxonId: 'eremochloa-ophiuroides', probability: 0.4 },
  { taxonId: 'cenchrus-clandestinus', probability: 0.3 },
  { taxonId: 'poa-pratensis', probability: 0.2 },
];

test.each([
  [{ country: 'GB' }, 'poa-pratensis'],
  [{ country: 'AU' }, 'cenchrus-clandestinus'],
  [{ subdivision: 'US-MN' }, 'poa-pratensis'],
  [{ subdivision: 'US-FL' }, 'eremochloa-ophiuroides'],
  [{ climate: 'cool' }, 'poa-pratensis'],
  [{ subdivision: 'US-MN', climate: 'warm' }, 'eremochloa-ophiuroides'],
])('%o ranks %s first', (lawnContext, expectedId) => {
  expect(applyRegionalPrior(UNCERTAIN_TURF, lawnContext)[0].taxonId).toBe(expectedId);
});

test('no location changes nothing', () => {
  expect(applyRegionalPrior(UNCERTAIN_TURF)).toEqual(
    UNCERTAIN_TURF.map(({ taxonId, probability }) => ({
      taxonId,
      probability: expect.closeTo(probability, 9),
    })),
  );
});

test('a clear photo outweighs the location', () => {
  const candidates = [
    { taxonId: 'toxicodendron-radicans', probability: 0.98 },
    { taxonId: 'aegopodium-podagraria', probability: 0.01 },
  ];
  expect(applyRegionalPrior(candidates, { country: 'GB' })[0].taxonId).toBe('toxicodendron-radicans');
});

test('the total probability is preserved', () => {
  const candidate = fc.record({
    taxonId: fc.constantFrom('unknown-id', ...SPECIES_TAXA.map(({ id }) => id)),
    probability: fc.nat(10).map((percent) => percent / 100),
  });
  fc.assert(
    fc.property(
      fc.array(candidate, { maxLength: 10 }),
      fc.constantFrom('US', 'GB', 'AU', 'ZZ'),
      (candidates, country) => {
        expect(sumProbabilities(applyRegionalPrior(candidates, { country }))).toBeCloseTo(
          sumProbabilities(candidates),
          9,
        );
      },
    ),
    { seed: 1 },
  );
});
