import type { IdentifyResponse } from '@lawn/contract';
import { fromByteArray } from 'base64-js';
import { BackendError } from '@/services/backend-error';
import type { Services } from '@/services/services';
import { getLawnContext } from '@/state/lawn-context';
import { UserFacingError } from '@/ui';
import type { ScanJob } from './scan-job';

const HEALTH_POLL_INTERVAL_MS = 2_000;

export interface IdentifyOptions {
  signal: AbortSignal;
  /** Receives the server's progress, from 0 to 1, while it loads its models, and then null. */
  onLoadingProgress?: (progress: number | null) => void;
}

/** Returns the job's photos in base64, leaving out a stored one that is missing. */
async function readImages({ photoStore }: Services, job: ScanJob): Promise<string[]> {
  if (job.kind === 'new') return [(await job.photo).image.base64];
  const paths = [job.scan.imagePath, ...(job.kind === 'pending' ? [] : job.scan.additionalImagePaths)];
  const storedPhotos = await Promise.all(paths.map((path) => photoStore.readPhoto(path)));
  const storedImages = storedPhotos.flatMap((bytes) => (bytes ? fromByteArray(bytes) : []));
  return job.kind === 'pending' ? storedImages : [...storedImages, (await job.photo).image.base64];
}

async function waitForModels(
  { backendClient }: Services,
  { signal, onLoadingProgress }: IdentifyOptions,
): Promise<void> {
  while (!signal.aborted) {
    const { status, progress } = await backendClient.getHealth();
    if (status !== 'loading') break;
    onLoadingProgress?.(progress);
    await new Promise((resolve) => setTimeout(resolve, HEALTH_POLL_INTERVAL_MS));
  }
  onLoadingProgress?.(null);
}

/** Sends the job's photos for identification, waiting for a server that is still loading its models. */
export async function identifyJob(
  services: Services,
  job: ScanJob,
  options: IdentifyOptions,
): Promise<IdentifyResponse> {
  const [image, ...additionalImages] = await readImages(services, job);
  if (!image) throw new UserFacingError('This photo is no longer on the device');
  const lawnContext = await getLawnContext(services, job.scan.lawnId);
  const request = { image, lawnContext, ...(additionalImages.length > 0 && { additionalImages }) };
  const sendRequest = (): Promise<IdentifyResponse> =>
    services.aiClient.identify(request, { signal: options.signal });
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof BackendError && error.kind === 'models_loading')) throw error;
    await waitForModels(services, options);
    return sendRequest();
  }
}
