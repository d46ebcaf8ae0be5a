import type { ScanFilter } from '@/database/scans';

/** Keyed by the label of the filter's chip. */
export const HISTORY_FILTERS = {
  All: {},
  Favourites: { favorite: true },
  Grass: { category: 'grass' },
  Weeds: { category: 'weed' },
  Other: { category: 'other' },
} as const satisfies Record<string, ScanFilter>;

export type FilterName = keyof typeof HISTORY_FILTERS;
