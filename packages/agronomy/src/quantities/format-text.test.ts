import { expect, it } from 'vitest';
import { formatArea, formatList, formatMass, formatText } from '.';

it.each([
  ['{64-102 mm}', 'imperial', '2.5–4 in'],
  ['{25 mm}', undefined, '1 in (25 mm)'],
  ['{2.45 g/m2}', 'imperial', '0.5 lb per 1,000 sq ft'],
  ['{29.3-39 g/m2}', 'metric', '29–39 g per m²'],
  ['{-5 C}', undefined, '23°F (-5°C)'],
])('formats %s in %s units', (text, units, expected) => {
  expect(formatText(text, { units })).toBe(expected);
});

it('writes "fall" in North America only, except in plant names', () => {
  expect(formatText('An autumn feed suits autumn hawkbit.', { country: 'US' })).toBe(
    'A fall feed suits autumn hawkbit.',
  );
  expect(formatText('An autumn feed', { country: 'GB' })).toBe('An autumn feed');
});

it('formats an amount in a unit that suits its size', () => {
  expect([226.8, 453.59237, 9450].map((grams) => formatMass(grams))).toEqual([
    '8 oz (227 g)',
    '1 lb (454 g)',
    '20.8 lb (9.4 kg)',
  ]);
  expect(formatArea(487.741, 'imperial')).toBe('5,250 sq ft');
});

it('joins lists', () => {
  expect([[], ['a'], ['a', 'b', 'c']].map((items) => formatList(items, 'or'))).toEqual([
    '',
    'a',
    'a, b or c',
  ]);
});
