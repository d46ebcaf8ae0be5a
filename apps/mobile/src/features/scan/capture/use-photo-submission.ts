import { useNavigation } from 'expo-router';
import { createId } from '@/database/create-id';
import type { Scan } from '@/database/records';
import { useIsOffline } from '@/platform/network';
import { PhotoDecodeError, preparePhoto } from '@/platform/photo-preparation';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { UserFacingError } from '@/ui';
import { openAnalysis } from '../analysis/scan-job';
import { saveForLater } from '../pending/save-for-later';

const DECODE_ERROR_MESSAGES: Record<PhotoDecodeError['reason'], string> = {
  unsupported_heic: "This browser can't open HEIC photos — choose a JPEG or PNG",
  invalid_image: "That file is damaged or isn't a photo — choose a JPEG or PNG",
};

/**
 * Returns the function that takes a camera or gallery URI to Analysing or, offline, to a pending scan.
 * With `existingScan`, the photo is a further view of that scan.
 */
export function usePhotoSubmission(existingScan: Scan | null): (temporaryUri: string) => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  const { activeLawnId } = useSettings();
  const isOffline = useIsOffline();

  return async function submitPhoto(temporaryUri) {
    const photo = await preparePhoto(temporaryUri).catch((error: unknown) => {
      throw error instanceof PhotoDecodeError
        ? new UserFacingError(DECODE_ERROR_MESSAGES[error.reason])
        : error;
    });
    // The user may have closed Capture while the photo was being prepared.
    if (!navigation.isFocused()) return;
    if (existingScan)
      return openAnalysis(existingScan.id, { kind: 'additional_view', scan: existingScan, photo });

    const scan = { id: createId(), createdAt: services.clock.getTime(), lawnId: activeLawnId };
    if (isOffline) await saveForLater(services, scan, photo);
    else openAnalysis(scan.id, { kind: 'new', scan, photo });
  };
}
