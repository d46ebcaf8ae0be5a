import type { Units } from '@lawn/contract';
import { formatNumber, roundTo, selectUnitText } from './format-quantity';
import { GRAMS_PER_POUND, MILLIMETRES_PER_INCH, SQUARE_METRES_PER_SQUARE_FOOT } from './unit-factors';

const OUNCES_PER_POUND = 16;

/** Keeps more figures than formatQuantity, because the user typed the amount or will weigh it out. */
function formatAmount(value: number, suffix: string): string {
  return `${formatNumber(value < 1 ? Number(value.toPrecision(2)) : roundTo(value, value < 100 ? 1 : 0))} ${suffix}`;
}

export function formatArea(squareMetres: number, units?: Units): string {
  const imperial = formatAmount(squareMetres / SQUARE_METRES_PER_SQUARE_FOOT, 'sq ft');
  return selectUnitText({ imperial, metric: formatAmount(squareMetres, 'm²') }, units);
}

/** Keeps the quarters of an inch that formatQuantity rounds to one decimal. */
export function formatDepth(millimetres: number, units?: Units): string {
  const imperial = `${formatNumber(roundTo(millimetres / MILLIMETRES_PER_INCH, 2))} in`;
  return selectUnitText({ imperial, metric: formatAmount(millimetres, 'mm') }, units);
}

export function formatMass(grams: number, units?: Units): string {
  const pounds = roundTo(grams / GRAMS_PER_POUND, 6);
  const imperial = pounds < 1 ? formatAmount(pounds * OUNCES_PER_POUND, 'oz') : formatAmount(pounds, 'lb');
  const metric = grams < 1000 ? formatAmount(grams, 'g') : formatAmount(grams / 1000, 'kg');
  return selectUnitText({ imperial, metric }, units);
}
