import type { PendingScan, Scan } from '@/database/records';
import type { ScanOrigin } from '@/database/scans';
import type { PreparedPhoto } from '@/platform/photo-preparation';
import { createPayloadRoute } from '../route-payload';

/**
 * A photo to analyse: a new one, one saved for later, or a further view of a saved scan. Analysing opens while
 * `photo` is still being prepared.
 */
export type ScanJob =
  | { kind: 'new'; scan: ScanOrigin; photo: Promise<PreparedPhoto> }
  | { kind: 'pending'; scan: PendingScan }
  | { kind: 'additional_view'; scan: Scan; photo: Promise<PreparedPhoto> };

/** An identified scan whose save failed with `error`. */
export interface UnsavedResult {
  job: ScanJob;
  scan: Scan;
  error: unknown;
}

export const { openRoute: openAnalysis, usePayload: useScanJob } = createPayloadRoute<ScanJob>('/analysing');

export const { openRoute: openResult, usePayload: useUnsavedResult } =
  createPayloadRoute<UnsavedResult | null>('/result');
