import { LIMITS, type Units } from '@lawn/contract';
import { createFailure, normalizeQuantityText, parseMeasurement, type ParseResult } from './parse-quantity';
import { METRES_PER_FOOT, MILLIMETRES_PER_INCH, SQUARE_METRES_PER_SQUARE_FOOT } from './unit-factors';

type UnitTable = readonly [pattern: RegExp, factor: number][];

const LENGTH_UNITS: UnitTable = [
  [/^(?:ft|feet|foot|['’])$/, METRES_PER_FOOT],
  [/^(?:yds?|yards?)$/, 3 * METRES_PER_FOOT],
  [/^(?:m|met(?:re|er)s?)$/, 1],
];
const NAMED_AREA_UNITS: UnitTable = [
  [/^sf$/, SQUARE_METRES_PER_SQUARE_FOOT],
  [/^(?:of)?(?:an)?ac(?:res?)?$/, 43_560 * SQUARE_METRES_PER_SQUARE_FOOT],
  [/^(?:ha|hectares?)$/, 10_000],
];
const DEPTH_UNITS: UnitTable = [
  [/^(?:in|inch|inches|")$/, MILLIMETRES_PER_INCH],
  [/^(?:cm|centimet(?:re|er)s?)$/, 10],
  [/^(?:mm|millimet(?:re|er)s?)$/, 1],
];
const DURATION_UNITS: UnitTable = [
  [/^(?:m|mins?|minutes?)?$/, 1],
  [/^(?:h|hrs?|hours?)$/, 60],
];

const SQUARED_UNIT = /^(?:square|sq)(.+)$|^(.+?)(?:2|sq|squared)$/;
const TRAILING_UNIT = /[a-z'’]+(?=\.?$)/;
const FERTILIZER_GRADE = /^(?:npk:? ?)?([\d.,]+)(?:(?: ?[-:/] ?| )[\d.,]+){2}(?: ?\+.*)?$/;
const GRADE_HINT = 'Enter the numbers on the bag, such as 24-0-6.';
/** Urea, the most concentrated solid fertiliser. */
const MAX_NITROGEN_PERCENT = 46;

function findUnitFactor(table: UnitTable, unit: string): number | undefined {
  return table.find(([pattern]) => pattern.test(unit))?.[1];
}

function findAreaFactor(unit: string): number | undefined {
  const squaredUnit = SQUARED_UNIT.exec(unit);
  if (!squaredUnit) return findUnitFactor(NAMED_AREA_UNITS, unit);
  const lengthFactor = findUnitFactor(LENGTH_UNITS, squaredUnit[1] ?? squaredUnit[2]!);
  return lengthFactor && lengthFactor ** 2;
}

/** A unit on one side applies to both. */
function parseRectangle(lengthText: string, widthText: string, defaultUnit: string): ParseResult {
  const [sharedUnit] = TRAILING_UNIT.exec(widthText) ?? TRAILING_UNIT.exec(lengthText) ?? [defaultUnit];
  const parseSide = (text: string): ParseResult =>
    parseMeasurement(
      text,
      (unit) => findUnitFactor(LENGTH_UNITS, unit || sharedUnit),
      'Give each side in ft, yd or m.',
    );
  const length = parseSide(lengthText);
  const width = parseSide(widthText);
  if (!width.success) return width;
  return length.success ? { success: true, value: length.value * width.value } : length;
}

/** Parses "5000 sq ft", "0.25 acre", "200 m2" or "50 x 100 ft" to square metres. A bare number is in `units`. */
export function parseArea(text: string, units: Units): ParseResult {
  const lengthUnit = units === 'imperial' ? 'ft' : 'm';
  const sides = normalizeQuantityText(text).split(/ ?(?:[x×*]|by) ?(?=[\d.])/);
  const result =
    sides.length === 2
      ? parseRectangle(sides[0]!, sides[1]!, lengthUnit)
      : parseMeasurement(
          text,
          (unit) => findAreaFactor(unit || `${lengthUnit}2`),
          'Give the area in sq ft, m², acres or hectares.',
        );
  return result.success && result.value > LIMITS.lawnAreaSquareMeters
    ? createFailure('That is too large for a lawn. Check the number and its unit.')
    : result;
}

/** Parses a depth of water, such as "1/2 in" or "6 mm", to millimetres. A bare number is in `units`. */
export function parseDepth(text: string, units: Units): ParseResult {
  const defaultUnit = units === 'imperial' ? 'in' : 'mm';
  return parseMeasurement(
    text,
    (unit) => findUnitFactor(DEPTH_UNITS, unit || defaultUnit),
    'Give the depth in inches, mm or cm.',
  );
}

/** Parses a duration, such as "15 min" or "1/2 hour", to minutes. A bare number is in minutes. */
export function parseMinutes(text: string): ParseResult {
  return parseMeasurement(text, (unit) => findUnitFactor(DURATION_UNITS, unit), 'Give the time in minutes.');
}

/** Parses "24", "24%" or a whole grade such as "24-0-6". */
export function parseNitrogenPercent(text: string): ParseResult {
  const gradeNitrogen = FERTILIZER_GRADE.exec(normalizeQuantityText(text))?.[1];
  if (Number(gradeNitrogen) === 0)
    return createFailure('This fertiliser has no nitrogen: its first number is 0.');
  // Two numbers of a grade, as in "24/6", would be read as a fraction.
  if (!gradeNitrogen && text.includes('/')) return createFailure(GRADE_HINT);
  const result = parseMeasurement(
    gradeNitrogen ?? text,
    (unit) => (/^(?:%|percent)?n?$/.test(unit) ? 1 : undefined),
    GRADE_HINT,
  );
  // A fraction taken for a percentage would multiply the dose by 100.
  if (result.success && result.value < 1)
    return createFailure('Enter the nitrogen as a percentage of at least 1, such as 24.');
  return result.success && result.value > MAX_NITROGEN_PERCENT
    ? createFailure(
        `No lawn fertiliser has more than ${MAX_NITROGEN_PERCENT}% nitrogen. Use the first of the three numbers on the bag.`,
      )
    : result;
}
