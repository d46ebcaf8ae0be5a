import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseArea, parseDepth, parseMinutes, parseNitrogenPercent, parseQuantity } from '.';

const createSuccess = (value) => ({ success: true, value: expect.closeTo(value, 1) });
const createFailure = (cause) => ({ success: false, message: expect.stringContaining(cause) });

describe('parseQuantity', () => {
  it.each([
    [
      5000,
      [
        '5000',
        '5,000',
        '5 000',
        '5\u00a0000',
        '5\u202f000',
        '5’000',
        '5k',
        '5 K',
        '５０００',
        ' about 5000 ',
        '\ufeff5000',
      ],
    ],
    [2.5, ['2,5', '2.5', '2,50', '2 1/2', '2-1/2', '2½', '2 ½']],
    [0.5, ['1/2', '½', '.5', '0,500', '0.500']],
    [1234.5, ['1,234.5', '1.234,5', '1 234,5']],
    [1_000_000, ['1,000,000', '1.000.000']],
  ])('reads %d', (value, texts) => {
    for (const text of texts) expect(parseQuantity(text), text).toEqual({ success: true, value });
  });

  it.each([
    [' ', 'Enter a number'],
    ['five', 'in digits'],
    ['0', 'above zero'],
    ['−3', 'above zero'],
    ['5.000', 'two ways'],
    ['1/0', 'one number'],
    ['1,2,3', 'one number'],
    ['10-20', 'one number'],
    ['12 34', 'one number'],
    ['1e5', 'just the number'],
    ['5 kg', '“kg”'],
    ['9'.repeat(400), 'too long'],
  ])('refuses input %#', (text, cause) => {
    expect(parseQuantity(text)).toEqual(createFailure(cause));
  });

  it('reads a locale-formatted number exactly, or refuses it as ambiguous', () => {
    const formats = ['en-US', 'de-DE', 'fr-FR', 'de-CH'].map((locale) => new Intl.NumberFormat(locale));
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e9 }),
        fc.constantFrom(1, 100),
        fc.constantFrom(...formats),
        (integer, divisor, format) => {
          const result = parseQuantity(format.format(integer / divisor));
          expect(result).toEqual(
            result.success ? { success: true, value: integer / divisor } : createFailure('two ways'),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('parseArea', () => {
  it.each([
    [
      464.52,
      [
        '5,000',
        '5000 sq ft',
        '5000sqft',
        '5,000 sq. ft.',
        '5k square feet',
        '5000 ft²',
        '5000 SF',
        '50 x 100',
        '50ft by 100ft',
        "50' × 100'",
      ],
    ],
    [1011.71, ['0.25 acre', '¼ acre', '1/4 of an acre', '.25 ac']],
    [
      200,
      ['200 m2', '200m²', '200\u00a0sqm', '200 m^2', '200 square metres', '0,02 ha', '10 x 20 m', '10m x 20'],
    ],
    [83.61, ['100 sq yd']],
  ])('reads %d m²', (value, texts) => {
    for (const text of texts) expect(parseArea(text, 'imperial'), text).toEqual(createSuccess(value));
  });

  it('reads a bare number in the given units', () => {
    expect(parseArea('200', 'metric')).toEqual(createSuccess(200));
  });

  it.each([
    ['20 m', '“m”'],
    ['3 tennis courts', 'sq ft, m²'],
    ['5000 acres', 'too large'],
    ['10 x 0', 'above zero'],
    ['2 x 3 x 4', 'can’t use'],
  ])('refuses %s', (text, cause) => {
    expect(parseArea(text, 'metric')).toEqual(createFailure(cause));
  });
});

it.each([
  ['1/2', 12.7],
  ['½"', 12.7],
  ['0.25 inches', 6.35],
  ['6mm', 6],
  ['1,5 cm', 15],
])('parseDepth reads %s', (text, value) => {
  expect(parseDepth(text, 'imperial')).toEqual(createSuccess(value));
});

it.each([
  ['15', 15],
  ['20 mins', 20],
  ['1/2 hour', 30],
])('parseMinutes reads %s', (text, value) => {
  expect(parseMinutes(text)).toEqual(createSuccess(value));
});

describe('parseNitrogenPercent', () => {
  it.each([
    '24',
    '24%',
    '24 % N',
    '24-0-6',
    '24 – 0 – 6',
    '24:0:6',
    '24 0 6',
    'NPK 24-2.5-6',
    '24/0/6',
    '24-0-5+2Fe',
  ])('reads %s', (text) => {
    expect(parseNitrogenPercent(text)).toEqual(createSuccess(24));
  });

  it.each([
    ['0-0-50', 'no nitrogen'],
    ['240', '46%'],
    ['24-6', 'one number'],
    ['24/6', 'such as 24-0-6'],
    ['0.24', 'such as 24'],
  ])('refuses %s', (text, cause) => {
    expect(parseNitrogenPercent(text)).toEqual(createFailure(cause));
  });
});
