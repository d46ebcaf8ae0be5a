import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import type { View } from 'react-native';
import { catchError, defer, EMPTY, firstValueFrom, fromEvent, switchMap } from 'rxjs';
import type { CameraAccess, CameraCapabilities } from './types';

const PREFERRED_FRAME_WIDTH = 1920;

/** Safari before 16 and Firefox before 132 cannot query this permission; there the user retries by hand. */
const permissionChanges = defer(() => navigator.permissions.query({ name: 'camera' })).pipe(
  switchMap((permissionStatus) => fromEvent(permissionStatus, 'change')),
  catchError(() => EMPTY),
);

/** Requests the camera permission, and again when the user changes it in the browser's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestAccess] = useCameraPermissions({ request: true });
  const [hasCamera, setHasCamera] = useState<boolean>();
  useEffect(() => void CameraView.isAvailableAsync().then(setHasCamera), [permission]);
  useEffect(() => {
    const subscription = permissionChanges.subscribe(requestAccess);
    return () => subscription.unsubscribe();
  }, [requestAccess]);

  function getStatus(): CameraAccess['status'] {
    if (!isSecureContext) return 'insecure_origin';
    if (permission?.granted) return 'granted';
    if (!permission || hasCamera === undefined) return 'pending';
    return hasCamera ? 'denied' : 'unavailable';
  }
  return { status: getStatus(), requestAccess, openSettings: null };
}

/**
 * Resolves when the CameraView inside `container` can take a photo. It reports that it is ready before the
 * first frame arrives, and opens the camera at the browser's default of 640 × 480 px, which blurs grass blades.
 */
export async function configureCamera(container: View): Promise<CameraCapabilities> {
  const video = (container as unknown as HTMLElement).querySelector('video')!;
  if (video.readyState < video.HAVE_ENOUGH_DATA) await firstValueFrom(fromEvent(video, 'canplaythrough'));
  const track = (video.srcObject as MediaStream).getVideoTracks()[0]!;
  await track.applyConstraints({ ...track.getConstraints(), advanced: [], width: PREFERRED_FRAME_WIDTH });
  return { hasTorch: 'torch' in track.getSettings() };
}
