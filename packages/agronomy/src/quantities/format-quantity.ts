import type { Units } from '@lawn/contract';
import {
  GRAMS_PER_POUND,
  METRES_PER_FOOT,
  MILLIMETRES_PER_INCH,
  POUND_RATE_GRAMS_PER_M2,
  SQUARE_METRES_PER_SQUARE_FOOT,
} from './unit-factors';

interface DisplayUnit {
  suffix: string;
  convert: (metricValue: number) => number;
}

export const roundTo = (value: number, decimalCount: number): number => Number(value.toFixed(decimalCount));
const roundToTwoFigures = (value: number): number => Number(value.toPrecision(2));
/** Hides the digits that a value carries only so that it converts to a round imperial figure. */
const roundMetricValue = (value: number): number =>
  Math.abs(value) < 10 ? roundToTwoFigures(value) : Math.round(value);

/** Restores the round imperial figure that a metric one stands for: 6 mm is 0.25 in, and 30 g/m² is 6 lb. */
function roundToFamiliar(value: number, step: number, relativeTolerance: number): number {
  const multiple = step * Math.round(value / step);
  return Math.abs(multiple - value) <= relativeTolerance * value ? multiple : roundToTwoFigures(value);
}

const IMPERIAL_UNITS = {
  mm: {
    suffix: ' in',
    convert: (value) =>
      value < 10
        ? roundToFamiliar(value / MILLIMETRES_PER_INCH, 0.25, 0.06)
        : roundTo(value / MILLIMETRES_PER_INCH, 1),
  },
  cm: { suffix: ' in', convert: (value) => roundTo((value * 10) / MILLIMETRES_PER_INCH, value < 5 ? 1 : 0) },
  m: { suffix: ' ft', convert: (value) => roundTo(value / METRES_PER_FOOT, value < 0.9 ? 1 : 0) },
  m2: { suffix: ' sq ft', convert: (value) => roundToTwoFigures(value / SQUARE_METRES_PER_SQUARE_FOOT) },
  'g/m2': {
    suffix: ' lb per 1,000 sq ft',
    convert: (value) => roundToFamiliar(value / POUND_RATE_GRAMS_PER_M2, 0.5, 0.025),
  },
  kg: { suffix: ' lb', convert: (value) => roundToTwoFigures((value * 1000) / GRAMS_PER_POUND) },
  L: { suffix: ' gal', convert: (value) => roundToTwoFigures(value / 3.78541) },
  C: {
    suffix: '°F',
    convert: (value) => (value > 0 ? 5 * Math.round((value * 1.8 + 32) / 5) : Math.round(value * 1.8 + 32)),
  },
  'km/h': { suffix: ' mph', convert: (value) => Math.round(value / 1.60934) },
} satisfies Record<string, DisplayUnit>;

export type MetricUnit = keyof typeof IMPERIAL_UNITS;

const METRIC_SUFFIXES: Partial<Record<MetricUnit, string>> = { m2: ' m²', 'g/m2': ' g per m²', C: '°C' };

interface Quantity {
  min: number;
  max?: number;
  unit: MetricUnit;
}

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

function formatRange(values: number[], suffix: string): string {
  return [...new Set(values)].map(formatNumber).join('–') + suffix;
}

/** Returns the text for `units`, or both texts when `units` is undefined. */
export function selectUnitText(texts: Record<Units, string>, units?: Units): string {
  return units ? texts[units] : `${texts.imperial} (${texts.metric})`;
}

/** Formats a metric quantity in `units`, or in both systems when `units` is undefined. */
export function formatQuantity({ min, max = min, unit }: Quantity, units?: Units): string {
  const { convert, suffix } = IMPERIAL_UNITS[unit];
  const metric = formatRange([min, max].map(roundMetricValue), METRIC_SUFFIXES[unit] ?? ` ${unit}`);
  return selectUnitText({ metric, imperial: formatRange([convert(min), convert(max)], suffix) }, units);
}

/** Matches a quantity placeholder such as `{25 mm}` or `{2.5-5 g/m2}`. */
export const QUANTITY_PLACEHOLDER = new RegExp(
  `\\{(-?[\\d.]+)(?:-([\\d.]+))? (${Object.keys(IMPERIAL_UNITS).join('|')})\\}`,
  'g',
);
