/** `message` is written for the user. */
export type ParseResult = { success: true; value: number } | { success: false; message: string };

const MAX_INPUT_LENGTH = 60;

const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}\.\d{3}$/;
/** Captures the integer part, its group separator and the decimals, whose separator must differ. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL_NUMBER = /^(?:\d+\.?|\d*[.,]\d+)$/;
/** Captures the number, a "k" multiplier and the unit. */
const MEASUREMENT = /^([\d.,](?:[\d.,/ -]|['’]\d)*)(k\b)? ?(.*)$/;

export function createFailure(message: string): ParseResult {
  return { success: false, message };
}

/** NFKC folds non-breaking spaces, full-width digits, "²" and "½". The space keeps "1½" from becoming "11/2". */
export function normalizeQuantityText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[″”“]/g, '"')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .replace(/\u2044/g, '/')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/^(?:about|around|roughly|approx\.?|~) ?/, '');
}

/** NaN when `text` has none of the accepted formats. */
function convertNumberText(text: string): number {
  const fraction = FRACTION.exec(text);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped) return Number(`${grouped[1]!.replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/**
 * Parses a positive number and an optional unit. `getUnitFactor` receives the unit without spaces or
 * dots, and returns undefined to refuse it with `unitHint`.
 */
export function parseMeasurement(
  input: string,
  getUnitFactor: (unit: string) => number | undefined,
  unitHint: string,
): ParseResult {
  const text = normalizeQuantityText(input);
  if (!text) return createFailure('Enter a number.');
  if (text.length > MAX_INPUT_LENGTH) return createFailure('That is too long. Enter just one number.');
  if (text.startsWith('-')) return createFailure('Enter a number above zero.');
  const [, paddedNumber, multiplier, unit = ''] = MEASUREMENT.exec(text) ?? [];
  if (!paddedNumber) return createFailure('Enter the number in digits, such as 250 or 2.5.');
  const numberText = paddedNumber.trim();
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    const readings = `${numberText.replace('.', '')} or ${Number(Number(numberText).toFixed(2))}`;
    return createFailure(`“${numberText}” can be read two ways. Enter ${readings}.`);
  }
  const number = convertNumberText(numberText);
  if (!Number.isFinite(number)) {
    return createFailure(`We can’t read “${numberText}” as one number. Try 5,000, 2.5 or 1/2.`);
  }
  if (number === 0) return createFailure('Enter a number above zero.');
  const unitFactor = getUnitFactor(unit.replace(/[ .^]/g, ''));
  if (unitFactor === undefined) return createFailure(`We can’t use “${unit}” here. ${unitHint}`);
  return { success: true, value: number * (multiplier ? 1000 : 1) * unitFactor };
}

/** Parses a positive number with no unit: "5,000", "2,5", "1 1/2", "½" or "5k". */
export function parseQuantity(text: string): ParseResult {
  return parseMeasurement(text, (unit) => (unit ? undefined : 1), 'Enter just the number.');
}
