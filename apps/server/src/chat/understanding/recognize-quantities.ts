import {
  GRAMS_PER_POUND,
  parseArea,
  parseDepth,
  parseNitrogenPercent,
  parseQuantity,
  type ParseResult,
} from '@lawn/agronomy';
import type { Units } from '@lawn/contract';

/** A field is present only if the text states it. */
export interface Quantities {
  areaSquareMetres?: number;
  /** The area that one pack covers. */
  coverageSquareMetres?: number;
  nitrogenPercent?: number;
  nitrogenGramsPerM2?: number;
  productGramsPerM2?: number;
  packGrams?: number;
  /** The depth of water that a sprinkler delivers in `testMinutes`. */
  collectedMm?: number;
  testMinutes?: number;
  depthMm?: number;
  units?: Units;
  /** The fields for which the text has several values, or a value that was only partly parsed. */
  ambiguousFields?: QuantityField[];
  /** The text has a number that no field holds, which makes every field but the grade ambiguous. */
  hasUnreadNumber?: boolean;
}

export type QuantityField = Exclude<keyof Quantities, 'units' | 'ambiguousFields' | 'hasUnreadNumber'>;

const UREA_NITROGEN_PERCENT = 46;
const MAX_SPRINKLER_MM_PER_MINUTE = 2;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const FRACTION_UNIT = String.raw`(?: of)?(?: an?)?[ -](?=inch|acre|pound|lb|hour|kilo|hectare)`;
const SPELLED_NUMBERS: [RegExp, string][] = [
  [/\b(?:an|one) inch and a half/g, '1.5 inch'],
  [new RegExp(`three[ -]quarters?${FRACTION_UNIT}`, 'g'), '0.75 '],
  [new RegExp(`(?:\\ba )?half${FRACTION_UNIT}`, 'g'), '0.5 '],
  [new RegExp(`(?:\\ba )?quarter${FRACTION_UNIT}`, 'g'), '0.25 '],
  [new RegExp(`(?:\\ba )?third${FRACTION_UNIT}`, 'g'), '1/3 '],
  [/(?<=\d) of an? /g, ' '],
  [/(?:\ban?|\bper|\/) ?(?:full )?(?=(?:inch|hour|hr)\b)/g, ' 1 '],
  [/\ban? (?=acre|pound)/g, '1 '],
  [/(?:(?<!(?:lbs?|pounds?) )\ba )?\bthousand\b/g, '1000'],
  ...NUMBER_WORDS.map((word, index): [RegExp, string] => [new RegExp(`\\b${word}\\b`, 'g'), `${index + 1}`]),
];

const NUMBER = String.raw`(?<![\d.,/])(?:(?:\d+ )?\d+/\d+|\d+(?:[.,]\d+)*k?|\.\d+)`;
const LENGTH_UNIT = String.raw`(?:feet|foot|ft|yards?|yds?|met(?:re|er)s?|m)`;
const AREA_UNIT = String.raw`(?:(?:square|sq)[. ]{0,2}${LENGTH_UNIT}|${LENGTH_UNIT}(?:\^?2| squared| sq)|sf|acres?|hectares?|ha)\b`;
const MASS = String.raw`(${NUMBER})[ -]?(lbs?|pounds?|oz|ounces?|kgs?|kilo(?:gram)?s?|g|grams?|gms?)\b`;

const GRADE_PATTERN =
  /(?<![\d-])\d{1,2}(?:\.\d)?(?:[-:]\d{1,2}(?:\.\d)?){2}(?![\d-])|\d{1,2} ?(?:%|percent)(?= ?(?:n|nitrogen)\b)/g;
const RATE_PATTERN = new RegExp(
  String.raw`(nitrogen (?:at|rate(?: of| is)?) )?${MASS}((?: [a-z]+){0,3}?) ?(?:per|/|an?|every) ?(?:(${NUMBER}) ?(${AREA_UNIT})?|(${AREA_UNIT})|k\b)`,
  'g',
);
const AREA_PATTERN = new RegExp(
  String.raw`((?:covers?|treats|does|coverage(?: is| of)?) (?:up to |about )?)?(${NUMBER}[ -]?${AREA_UNIT}|${NUMBER} ?${LENGTH_UNIT}? ?(?:x|×|by) ?${NUMBER}(?: ?${LENGTH_UNIT}\b)?)`,
  'g',
);
/** The unit is often given only once: "covers 5,000 sq ft and my yard is 12,000". */
const BARE_AREA_PATTERN = new RegExp(
  String.raw`(?:(?:lawn|yard|mine)(?: is|['’]?s)|i have|i['’]?ve got) (?:(?:about|only|just|around) )?(${NUMBER})(?:[,.?]? (?:how|so)|[,.?](?: |$)|$)`,
  'g',
);
const DIAMETER_PATTERN = new RegExp(String.raw`(${NUMBER} ?${LENGTH_UNIT}) (?:across|(?:in )?diameter)`, 'g');
const NITROGEN_MASS_PATTERN = new RegExp(
  String.raw`${MASS}(?: of)?(?: actual)? (?:n|nitrogen)\b(?! fe)`,
  'g',
);
const MASS_PATTERN = new RegExp(MASS, 'g');
const DURATION_PATTERN = new RegExp(String.raw`(${NUMBER})[ -]?(min(?:ute)?s?|hours?|hrs?)\b`, 'g');
const DEPTH_PATTERN = new RegExp(String.raw`${NUMBER}[ -]?(?:(?:inch(?:es)?|in|mm|cm)\b|")`, 'g');
/** A date, age, temperature, price or head count, a factor of one, or the sample size of an average. */
const IRRELEVANT_NUMBER_PATTERN =
  /\d{4}-\d\d-\d\d|[$£€][\d.,]+|\d+[ -]?(?:°|(?:degrees|f|[ap]m|st|nd|th|years?|months?|weeks|days ago|dogs?|kids|dollars|bucks)\b(?! of))|\b1 (?!(?:and|to|or)\b)(?=[a-z])|\b1\W*$|\bper 1,?000\b|\d+(?= (?:\w+ )?(?:can|tin|cup)s\b.*\b(?:averag|each\b))/g;
/** A digit, a number word, or a unit that a match left behind. */
const ANY_NUMBER_PATTERN =
  /\d|_ ?(?:[cm]m\b|inch|")|\b(?:half|third|quarter|(?:four|fif|six|eigh|ten)th|eleven|twelve|\w+teen(?:th)?|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|dozen|couple|double|twice|triple)s?\b/;
/** A depth summed over several containers. */
const SUM_PATTERN = /\b(?:total\w*|combined|(?:al)?together|between|add(?:s|ed)? up|poured)\b/;
/** A shape, share or deduction that makes the stated area differ from the area to cover. */
const AREA_MODIFIER_PATTERN =
  /\b(?:triang\w+|oval|l[ -]shaped?|minus|plus|another|excluding|(?:house|patio|drive\w*|pool) (?:takes|is))\b/;
const IMPERIAL_PATTERN =
  /\d ?(?:"|°? ?f\b)|(?<![a-z])(?:inch(?:es)?|(?:sq)?ft|square f(?:ee|oo)t|lbs?|pounds|oz|gallons?)\b/;
const METRIC_PATTERN =
  /\d ?(?:g|m|°? ?c)\b|(?<![a-z])(?:[cm]m|m2|sqm|kgs?|kilos?|grams|(?:centi|milli)?met(?:re|er)s|square met(?:re|er)|lit(?:re|er)s?)\b/;

function normalizeNumbers(text: string): string {
  const plainText = text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[″”]/g, '"')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(/[–—]/g, '-')
    .toLowerCase();
  return SPELLED_NUMBERS.reduce(
    (result, [pattern, digits]) => result.replace(pattern, digits),
    plainText,
  ).replace(/\s+/g, ' ');
}

function getValue(result: ParseResult): number {
  return result.success ? result.value : NaN;
}

function convertToGrams(amount: string, unit: string): number {
  const gramsByInitial: Record<string, number> = {
    l: GRAMS_PER_POUND,
    p: GRAMS_PER_POUND,
    o: GRAMS_PER_POUND / 16,
    k: 1000,
    g: 1,
  };
  return getValue(parseQuantity(amount)) * gramsByInitial[unit.charAt(0)]!;
}

function detectUnits(text: string): Units | undefined {
  const isImperial = IMPERIAL_PATTERN.test(text);
  if (isImperial === METRIC_PATTERN.test(text)) return undefined;
  return isImperial ? 'imperial' : 'metric';
}

/** Extracts the inputs of the calculators. `defaultUnits` applies to dimensions that have no unit. */
export function recognizeQuantities(input: string, defaultUnits?: Units): Quantities {
  let text = normalizeNumbers(input);
  const units = detectUnits(text);
  const values: Pick<Quantities, QuantityField> = {};
  /** Blanks each match, so that a later pattern cannot read the same digits. */
  function consumeMatches(pattern: RegExp): RegExpExecArray[] {
    const matches = [...text.matchAll(pattern)];
    text = text.replace(pattern, (match) => '_'.repeat(match.length));
    return matches;
  }

  const ambiguousFields: QuantityField[] = [];
  function setValue(field: QuantityField, value: number, isPartial = false): void {
    if (isPartial || (values[field] && values[field] !== value)) ambiguousFields.push(field);
    values[field] ||= value;
  }

  for (const [grade] of consumeMatches(GRADE_PATTERN))
    setValue('nitrogenPercent', getValue(parseNitrogenPercent(grade)));
  if (values.nitrogenPercent && /\burea\b/.test(text)) setValue('nitrogenPercent', UREA_NITROGEN_PERCENT);
  for (const [, prefix, amount, massUnit, substance, areaCount, countedUnit, singleUnit] of consumeMatches(
    RATE_PATTERN,
  )) {
    // "Per 1,000" and "per k" mean square feet.
    const area = singleUnit ? `1 ${singleUnit}` : `${areaCount ?? 1000} ${countedUnit ?? ''}`;
    const field =
      prefix || /\b(?:n|nitrogen)\b/.test(substance!) ? 'nitrogenGramsPerM2' : 'productGramsPerM2';
    const squareMetres = getValue(parseArea(area, /^[kg]/.test(massUnit!) ? 'metric' : 'imperial'));
    setValue(field, convertToGrams(amount!, massUnit!) / squareMetres);
  }
  const areaMatches = consumeMatches(AREA_PATTERN);
  for (const match of areaMatches) {
    const [, coverageVerb, area] = match;
    const areaUnits = units ?? defaultUnits ?? (/[a-z]{3}/.test(area!) ? 'imperial' : undefined);
    const suffix = text.slice(match.index + match[0].length);
    const isCoverage =
      (coverageVerb && !text.slice(0, match.index).endsWith('to ')) ||
      /^ (?:each|(?:a|per) (?:roll|bag|box|pallet))\b/.test(suffix);
    // A plural after bare dimensions may be an unknown unit: "30 by 40 paces".
    const lacksUnit = /\d$/.test(area!) && (!areaUnits || /^ [a-z]{3,}s\b/.test(suffix));
    const value = getValue(parseArea(area!.replace(/-(?=[a-z])/, ' '), areaUnits ?? 'metric'));
    if (isCoverage) setValue('coverageSquareMetres', value, lacksUnit);
    else setValue('areaSquareMetres', value, lacksUnit || AREA_MODIFIER_PATTERN.test(text));
  }
  const diameter = /\b(?:round|circle|circular)\b/.test(text) && consumeMatches(DIAMETER_PATTERN)[0]?.[1];
  if (diameter)
    values.areaSquareMetres ??= (getValue(parseArea(`${diameter} x ${diameter}`, 'metric')) * Math.PI) / 4;
  const bareArea = units && consumeMatches(BARE_AREA_PATTERN)[0]?.[1];
  if (bareArea && units) setValue('areaSquareMetres', getValue(parseArea(bareArea, units)));
  // A mass of nitrogen with no rate of its own is the dose for the stated area, and never the size of a pack.
  for (const [, amount, unit] of consumeMatches(NITROGEN_MASS_PATTERN))
    values.nitrogenGramsPerM2 ??= convertToGrams(amount!, unit!) / (values.areaSquareMetres ?? NaN);
  for (const [, amount, unit] of consumeMatches(MASS_PATTERN))
    setValue('packGrams', convertToGrams(amount!, unit!));

  const [duration, nextDuration] = consumeMatches(DURATION_PATTERN);
  const depths = consumeMatches(DEPTH_PATTERN);
  const parseMatch = ([depth]: RegExpExecArray): number =>
    getValue(parseDepth(depth.replace(/-(?=[a-z])/, ' '), 'metric'));
  if (duration) {
    const getDistance = ({ index, 0: depth }: RegExpExecArray): number =>
      index < duration.index
        ? duration.index - index - depth.length
        : index - duration.index - duration[0].length;
    const collectedDepth = depths.sort((first, second) => getDistance(first) - getDistance(second)).shift();
    const minutes = getValue(parseQuantity(duration[1]!)) * (duration[2]!.startsWith('h') ? 60 : 1);
    setValue('testMinutes', minutes, Boolean(nextDuration));
    const mm = collectedDepth && parseMatch(collectedDepth);
    if (mm) setValue('collectedMm', mm, SUM_PATTERN.test(text) || mm / minutes > MAX_SPRINKLER_MM_PER_MINUTE);
  }
  for (const depth of depths) setValue('depthMm', parseMatch(depth));
  const hasUnreadNumber =
    ANY_NUMBER_PATTERN.test(text.replace(IRRELEVANT_NUMBER_PATTERN, '')) ||
    Object.values(values).includes(NaN);
  const fields = Object.keys(values) as QuantityField[];
  if (hasUnreadNumber) ambiguousFields.push(...fields.filter((field) => field !== 'nitrogenPercent'));
  return {
    ...Object.fromEntries(Object.entries(values).filter(([, value]) => value > 0)),
    ...(units && { units }),
    ...(ambiguousFields.length > 0 && { ambiguousFields }),
    ...(hasUnreadNumber && { hasUnreadNumber }),
  };
}
