import { savePendingScan } from '@/database/pending-scans';
import type { ScanOrigin } from '@/database/scans';
import type { PreparedPhoto } from '@/platform/photo-preparation';
import type { Services } from '@/services/services';
import { navigateBack, showToast } from '@/ui';

/** Saves a pending scan and leaves the current screen. */
export async function saveForLater(
  services: Services,
  origin: ScanOrigin,
  photo: PreparedPhoto,
): Promise<void> {
  await savePendingScan(services, origin, photo);
  showToast('success', 'Photo saved for later', 'You will find it on Home.');
  navigateBack();
}
