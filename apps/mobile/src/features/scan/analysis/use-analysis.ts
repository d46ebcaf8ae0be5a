import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '@/services/services';
import { navigateBack, showErrorToast, showToast } from '@/ui';
import { runScanJob } from './run-scan-job';
import { openResult, type ScanJob } from './scan-job';

export type AnalysisFailure = { status: 'failed'; error: unknown } | { status: 'quota_exceeded' };

type AnalysisState = { status: 'running'; loadingProgress: number | null } | AnalysisFailure;

interface Analysis {
  state: AnalysisState;
  retryAnalysis(): void;
  cancelAnalysis(): void;
}

const INITIAL_STATE: AnalysisState = { status: 'running', loadingProgress: null };

/** Returns to Capture, and resolves to false, when the photo of `job` cannot be prepared. */
async function waitForPhoto(job: ScanJob, signal: AbortSignal): Promise<boolean> {
  try {
    if (job.kind !== 'pending') await job.photo;
    return !signal.aborted;
  } catch (error) {
    if (signal.aborted) return false;
    showErrorToast(error);
    router.replace({ pathname: '/capture', params: job.kind === 'new' ? {} : { scanId: job.scan.id } });
    return false;
  }
}

/** Runs `job` while the screen is mounted, and then opens its result. */
export function useAnalysis(job: ScanJob): Analysis {
  const services = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  // Each attempt has its own controller, so replacing it starts the next attempt.
  const [controller, setController] = useState(() => new AbortController());

  useEffect(() => {
    const { signal } = controller;
    async function runAttempt(): Promise<void> {
      if (!(await waitForPhoto(job, signal))) return;
      const outcome = await runScanJob(services, job, {
        signal,
        onLoadingProgress: (loadingProgress) => setState({ status: 'running', loadingProgress }),
      });
      if (signal.aborted) return;
      if (outcome.status === 'quota_exceeded') {
        setState({ status: 'quota_exceeded' });
      } else if (job.kind === 'additional_view') {
        showToast('success', 'Result updated');
        navigateBack();
      } else {
        openResult(job.scan.id, outcome.status === 'unsaved' ? outcome.unsavedResult : null);
      }
    }
    runAttempt().catch((error: unknown) => setState({ status: 'failed', error }));
    return () => controller.abort();
  }, [services, job, controller]);

  return {
    state,
    retryAnalysis() {
      setState(INITIAL_STATE);
      setController(new AbortController());
    },
    cancelAnalysis: () => controller.abort(),
  };
}
