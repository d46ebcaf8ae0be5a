import type { IdentifyResponse } from '@lawn/contract';
import { completePendingScan } from '@/database/pending-scans';
import type { Scan } from '@/database/records';
import { buildScan, convertResultToFields, saveAdditionalView, saveScan } from '@/database/scans';
import type { PreparedPhoto } from '@/platform/photo-preparation';
import type { Services } from '@/services/services';
import { getLawnContext } from '@/state/lawn-context';
import { interpretScan } from '@/state/scan-guide';
import { ensureQuota } from '@/state/use-quota';
import { UserFacingError } from '@/ui';
import { identifyJob, type IdentifyOptions } from './identify-job';
import type { ScanJob, UnsavedResult } from './scan-job';

type JobOutcome =
  { status: 'saved' | 'cancelled' | 'quota_exceeded' } | { status: 'unsaved'; unsavedResult: UnsavedResult };

async function saveFusedResult(
  services: Services,
  scan: Scan,
  { image }: PreparedPhoto,
  result: IdentifyResponse,
): Promise<void> {
  if (result.unclearReason === 'no_plant') throw new UserFacingError('No plant found in that photo');
  const fields = convertResultToFields(result);
  const hasAnswers = Object.values(scan.traitAnswers).some(Boolean) && fields.candidates.length > 0;
  await saveAdditionalView(services, scan, image.bytes, {
    ...fields,
    ...(hasAnswers && interpretScan({ ...scan, ...fields }, await getLawnContext(services, scan.lawnId))),
  });
}

/** Saves and counts the scan of a new or pending job. */
export async function saveJobScan(services: Services, job: ScanJob, scan: Scan): Promise<void> {
  const time = services.clock.getTime();
  return job.kind === 'pending'
    ? completePendingScan(services.database, scan, time)
    : saveScan(services, scan, await job.photo, time);
}

/** Identifies and saves `job`. Unless the outcome is `saved`, nothing has been stored or counted. */
export async function runScanJob(
  services: Services,
  job: ScanJob,
  options: IdentifyOptions,
): Promise<JobOutcome> {
  if (job.kind !== 'additional_view' && !(await ensureQuota(services, 'scan')))
    return { status: 'quota_exceeded' };
  const result = await identifyJob(services, job, options).catch((error: unknown) => {
    if (!options.signal.aborted) throw error;
  });
  if (!result || options.signal.aborted) return { status: 'cancelled' };

  if (job.kind === 'additional_view') {
    await saveFusedResult(services, job.scan, await job.photo, result);
    return { status: 'saved' };
  }
  const scan = buildScan(result, job.scan);
  try {
    await saveJobScan(services, job, scan);
    return { status: 'saved' };
  } catch (error) {
    return { status: 'unsaved', unsavedResult: { job, scan, error } };
  }
}
