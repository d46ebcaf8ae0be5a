import { listPlanMonths, selectWeedFindings, type PlanMonth } from '@lawn/agronomy';
import { useMemo } from 'react';
import type { Lawn, Scan } from '@/database/records';
import { observeScans } from '@/database/scans';
import { useLawnContext } from '@/state/lawn-context';
import { useLiveQuery } from '@/state/use-live-query';
import { useToday } from '@/state/use-today';

/** Bounds the query, which Home repeats after every write to the scans table. */
const MAX_SCAN_COUNT = 500;

export interface LawnPlan {
  lawn: Lawn;
  /** The first is the current month. */
  months: PlanMonth[];
  weedScanByGuideId: Map<string, Scan>;
}

/** Returns undefined while the lawn loads, and after its deletion. `monthCount` defaults to a year. */
export function useLawnPlan(lawnId: string, monthCount?: number): LawnPlan | undefined {
  const today = useToday();
  const { lawn, lawnContext } = useLawnContext(lawnId);
  const scans = useLiveQuery(observeScans, { lawnId, category: 'weed', limit: MAX_SCAN_COUNT });
  return useMemo(() => {
    // After `lawnId` changes, `scans` belongs to the previous lawn until the new query emits.
    if (!lawn || !scans?.every((scan) => scan.lawnId === lawn.id)) return undefined;
    const weedScanByGuideId = selectWeedFindings(scans, today);
    const months = listPlanMonths({ lawnContext, monthCount, weedTaxonIds: [...weedScanByGuideId.keys()] });
    return { lawn, months, weedScanByGuideId };
  }, [lawn, lawnContext, scans, today, monthCount]);
}
