import { formatNumber } from '@lawn/agronomy';
import { LIMITS } from '@lawn/contract';
import dayjs from 'dayjs';
import { z } from 'zod';
import { RECORD_SCHEMAS, type JournalEntry } from '@/database/records';
import { formatLocalDate, type Clock } from '@/platform/clock';
import { typedDateSchema } from '../typed-date-schema';

export type EntryFields = Pick<JournalEntry, 'kind' | 'note' | 'occurredAt'>;
type EntryFormValues = Omit<EntryFields, 'occurredAt'> & { date: string | null };

export const ENTRY_KINDS = RECORD_SCHEMAS.journal_entries.shape.kind.options;

/** `storedTime` is the `occurredAt` of an edited entry, which is kept while its date is unchanged. */
export function createEntryFormSchema(
  clock: Clock,
  storedTime?: number,
): z.ZodType<EntryFields, EntryFormValues> {
  function convertDateToTime(date: string): number {
    if (storedTime !== undefined && date === formatLocalDate(storedTime)) return storedTime;
    // Work usually follows the scan that prompted it, so a backdated entry sorts after the scans of its day.
    return Math.min(dayjs(date).endOf('day').valueOf(), clock.getTime());
  }
  return z
    .object({
      kind: z.enum(ENTRY_KINDS),
      note: z
        .string()
        .trim()
        .max(LIMITS.noteLength, `Use ${formatNumber(LIMITS.noteLength)} characters or fewer.`),
      date: typedDateSchema.refine(
        (date) => date <= formatLocalDate(clock.getTime()),
        'Choose today or an earlier day.',
      ),
    })
    .transform(({ date, ...fields }) => ({ ...fields, occurredAt: convertDateToTime(date) }));
}
