import { expect, test } from 'vitest';
import { getTaxon } from '../catalog/catalog';
import { addRegionalName } from './format-plant-names';

test.each([
  ['GB', 'Kentucky bluegrass has runners.', 'Kentucky bluegrass (smooth meadow-grass) has runners.'],
  ['US', 'Kentucky bluegrass has runners.', 'Kentucky bluegrass has runners.'],
  ['GB', 'Kentucky bluegrass is smooth meadow grass.', 'Kentucky bluegrass is smooth meadow grass.'],
  ['GB', 'It has runners.', 'It has runners.'],
])('in %s, "%s" becomes "%s"', (country, text, expected) => {
  expect(addRegionalName(text, getTaxon('poa-pratensis'), country)).toBe(expected);
});
