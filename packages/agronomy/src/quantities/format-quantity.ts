import type { Units } from '@lawn/contract';

interface DisplayUnit {
  suffix: string;
  convert: (metricValue: number) => number;
}

export const roundTo = (value: number, decimalCount: number): number => Number(value.toFixed(decimalCount));
const roundToTwoFigures = (value: number): number => Number(value.toPrecision(2));

const IMPERIAL_UNITS = {
  mm: { suffix: ' in', convert: (value) => roundTo(value / 25.4, value < 10 ? 2 : 1) },
  cm: { suffix: ' in', convert: (value) => roundTo(value / 2.54, value < 5 ? 1 : 0) },
  m: { suffix: ' ft', convert: (value) => roundTo(value / 0.3048, value < 0.9 ? 1 : 0) },
  m2: { suffix: ' sq ft', convert: (value) => roundToTwoFigures(value * 10.7639) },
  'g/m2': { suffix: ' lb per 1,000 sq ft', convert: (value) => roundToTwoFigures(value / 4.8824) },
  kg: { suffix: ' lb', convert: (value) => roundToTwoFigures(value * 2.20462) },
  L: { suffix: ' gal', convert: (value) => roundToTwoFigures(value / 3.78541) },
  C: { suffix: '°F', convert: (value) => Math.round(value * 1.8 + 32) },
  'km/h': { suffix: ' mph', convert: (value) => Math.round(value / 1.60934) },
} satisfies Record<string, DisplayUnit>;

export type MetricUnit = keyof typeof IMPERIAL_UNITS;

const METRIC_SUFFIXES: Partial<Record<MetricUnit, string>> = { m2: ' m²', 'g/m2': ' g per m²', C: '°C' };

export interface Quantity {
  min: number;
  max?: number;
  unit: MetricUnit;
}

const numberFormat = new Intl.NumberFormat('en');

function formatRange(values: number[], suffix: string): string {
  return [...new Set(values)].map(numberFormat.format).join('–') + suffix;
}

/** Formats a metric quantity in `units`, or in both systems when `units` is undefined. */
export function formatQuantity({ min, max = min, unit }: Quantity, units?: Units): string {
  const metricText = formatRange([min, max], METRIC_SUFFIXES[unit] ?? ` ${unit}`);
  if (units === 'metric') return metricText;
  const { convert, suffix } = IMPERIAL_UNITS[unit];
  const imperialText = formatRange([convert(min), convert(max)], suffix);
  return units === 'imperial' ? imperialText : `${imperialText} (${metricText})`;
}

/** Matches a quantity placeholder such as `{25 mm}` or `{2.5-5 g/m2}`. */
export const QUANTITY_PLACEHOLDER = new RegExp(
  `\\{(-?[\\d.]+)(?:-([\\d.]+))? (${Object.keys(IMPERIAL_UNITS).join('|')})\\}`,
  'g',
);
