import { suggestNextView } from '@lawn/agronomy';
import type { Scan } from '@/database/records';

/** Returns the instruction for a further photo of `scan`, or undefined when it accepts no more. */
export function getNextViewInstruction(scan: Scan): string | undefined {
  if (scan.isUserChosen || scan.unclearReason === 'no_plant') return undefined;
  return suggestNextView(scan, scan.additionalImagePaths.length + 1);
}
