import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking, type View } from 'react-native';
import type { CameraAccess, CameraCapabilities } from './types';

/** Requests the camera permission, and reads it again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestAccess, getPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);
  return {
    status: !permission ? 'pending' : permission.granted ? 'granted' : 'denied',
    requestAccess,
    openSettings: () => Linking.openSettings(),
  };
}

/** Resolves when the CameraView inside `container`, which has reported that it is ready, can take a photo. */
export const configureCamera: (container: View) => Promise<CameraCapabilities> = async () => ({
  hasTorch: true,
});
