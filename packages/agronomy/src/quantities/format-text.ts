import type { LawnContext } from '@lawn/contract';
import { z } from 'zod';
import { formatQuantity, QUANTITY_PLACEHOLDER, type MetricUnit } from './format-quantity';

/** Catalog text: metric quantities stand as placeholders, such as `{75-100 mm}`. */
export const catalogTextSchema = z
  .string()
  .min(3)
  .refine((text) => !/[{}]/.test(text.replace(QUANTITY_PLACEHOLDER, '')), 'Malformed quantity placeholder');

/** Renders catalog text in the reader's units, with "fall" for "autumn" in North America. */
export function formatText(text: string, { units, country }: LawnContext = {}): string {
  const formatted = text.replace(
    QUANTITY_PLACEHOLDER,
    (_, min: string, max: string | undefined, unit: MetricUnit) =>
      formatQuantity({ min: Number(min), max: Number(max ?? min), unit }, units),
  );
  if (country !== 'US' && country !== 'CA') return formatted;
  return formatted
    .replace(/\b([Aa])n autumn\b/g, '$1 fall')
    .replace(/\b([Aa])utumn\b(?! (hawkbit|crocus))/g, (_, initial: string) =>
      initial === 'A' ? 'Fall' : 'fall',
    );
}
