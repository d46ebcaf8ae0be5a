import { describe, expect, it } from 'vitest';
import { calculateFertilizer, calculateSeed, calculateSprinklerMinutes } from '.';

/** 5,000 sq ft. */
const areaSquareMetres = 464.5152;
const createLawn = (grass, overrides) => ({ grassScientificNames: [grass], units: 'imperial', ...overrides });

describe('calculateFertilizer', () => {
  it.each([
    [createLawn('Festuca arundinacea'), '20 lb'],
    [createLawn('Festuca arundinacea', { subdivision: 'US-MD' }), '14 lb'],
    [createLawn('Axonopus'), '10 lb'],
    [undefined, '20 lb (9.1 kg)'],
  ])('limits a feed of 25%% nitrogen by grass and law on %j', (lawnContext, expected) => {
    expect(calculateFertilizer({ areaSquareMetres, nitrogenPercent: 25, lawnContext }).value).toBe(expected);
  });

  it('uses a given rate', () => {
    expect(
      calculateFertilizer({ areaSquareMetres: 100, nitrogenPercent: 10, nitrogenGramsPerM2: 3 }).productGrams,
    ).toBe(3000);
  });

  it.each([0, -1, NaN])('rejects nitrogenPercent %d', (nitrogenPercent) => {
    expect(() => calculateFertilizer({ areaSquareMetres, nitrogenPercent })).toThrow('nitrogenPercent');
  });
});

describe('calculateSeed', () => {
  it('halves the rate for overseeding', () => {
    const query = { areaSquareMetres, lawnContext: createLawn('Festuca arundinacea') };
    expect(calculateSeed(query).value).toBe('35 lb');
    expect(calculateSeed({ ...query, isOverseeding: true }).value).toBe('17.5 lb');
  });

  it.each([
    [undefined, 'which grass'],
    [createLawn('Stenotaphrum secundatum'), 'not sold'],
  ])('explains why no rate applies on %j', (lawnContext, cause) => {
    expect(calculateSeed({ areaSquareMetres, lawnContext })).toMatchObject({
      seedGrams: null,
      text: expect.stringContaining(cause),
    });
  });
});

describe('calculateSprinklerMinutes', () => {
  it.each([
    [{}, 60],
    [{ lawnContext: createLawn('Zoysia') }, 45],
    [{ targetMm: 12.7 }, 30],
  ])('scales a quarter inch in 15 minutes for %j', (overrides, expected) => {
    expect(
      calculateSprinklerMinutes({ collectedMm: 6.35, testMinutes: 15, ...overrides }).weeklyMinutes,
    ).toBe(expected);
  });
});
