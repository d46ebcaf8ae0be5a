import { z } from 'zod';

export const typedDateSchema = z.iso
  .date('Enter the day, month and year.')
  // A browser reads the typed year "27" as 0027, which would make new grass count as established.
  .regex(/^20/, 'Enter a year in this century, in four digits.');
