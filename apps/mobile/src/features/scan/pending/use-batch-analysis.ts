import { useEffect, useRef, useState } from 'react';
import type { PendingScan } from '@/database/records';
import { useServices } from '@/services/services';
import { showErrorToast } from '@/ui';
import { runScanJob } from '../analysis/run-scan-job';

interface BatchAnalysis {
  /** Null unless a batch is running. */
  currentScanId: string | null;
  /** The scans that this screen's batches have saved. */
  savedScanIds: string[];
  startBatch(scans: PendingScan[]): void;
  stopBatch(): void;
}

/** Analyses pending scans in turn, until one fails, the quota runs out or the screen closes. */
export function useBatchAnalysis(): BatchAnalysis {
  const services = useServices();
  const [currentScanId, setCurrentScanId] = useState<string | null>(null);
  const [savedScanIds, setSavedScanIds] = useState<string[]>([]);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function analyzeScans(scans: PendingScan[], signal: AbortSignal): Promise<void> {
    for (const scan of scans) {
      setCurrentScanId(scan.id);
      const outcome = await runScanJob(services, { kind: 'pending', scan }, { signal });
      if (outcome.status === 'unsaved') throw outcome.unsavedResult.error;
      if (outcome.status !== 'saved') return;
      setSavedScanIds((ids) => [...ids, scan.id]);
      if (signal.aborted) return;
    }
  }

  function startBatch(scans: PendingScan[]): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    void analyzeScans(scans, controllerRef.current.signal)
      .catch(showErrorToast)
      .finally(() => {
        controllerRef.current = null;
        setCurrentScanId(null);
      });
  }

  return { currentScanId, savedScanIds, startBatch, stopBatch: () => controllerRef.current?.abort() };
}
