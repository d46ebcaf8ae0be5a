import { useNavigation } from 'expo-router';
import { createId } from '@/database/create-id';
import type { Scan } from '@/database/records';
import { useIsOffline } from '@/platform/network';
import { preparePhoto } from '@/platform/photo-preparation';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { openAnalysis } from '../analysis/scan-job';
import { saveForLater } from '../pending/save-for-later';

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
    const photo = preparePhoto(temporaryUri);
    // It can fail before Analysing, which reports the error, has mounted.
    photo.catch(() => {});
    const scan = { id: createId(), createdAt: services.clock.getTime(), lawnId: activeLawnId };
    const isForLater = isOffline && !existingScan;
    if (isForLater) await photo;
    // The user may have closed Capture while the photo was being taken or prepared.
    if (!navigation.isFocused()) return;

    if (isForLater) await saveForLater(services, scan, await photo);
    else if (existingScan)
      openAnalysis(existingScan.id, { kind: 'additional_view', scan: existingScan, photo });
    else openAnalysis(scan.id, { kind: 'new', scan, photo });
  };
}
