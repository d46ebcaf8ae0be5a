import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import type { CameraAccess } from '@/platform/camera';
import { APP_NAME, Button, EmptyState, type PressHandler } from '@/ui';

type CameraProblem = Exclude<CameraAccess['status'], 'pending' | 'granted'>;

const EXPLANATIONS: Record<CameraProblem, { title: string; text: string }> = {
  denied: {
    title: 'Camera access is off',
    text: `${APP_NAME} needs the camera only to photograph the plant you want to identify.`,
  },
  unavailable: {
    title: 'No camera available',
    text: 'This device has no camera, or another app is using it. You can still choose a photo.',
  },
  insecure_origin: {
    title: 'No live preview at this address',
    text: 'Browsers share the camera only with secure (https) pages. You can still choose a photo, and a phone will offer to take a new one.',
  },
};

const BROWSER_INSTRUCTIONS = 'To allow it, open the site settings beside the address bar and turn Camera on.';

interface CameraFallbackProps {
  problem: CameraProblem;
  onOpenSettings: PressHandler | null;
  onRetry: PressHandler;
}

/** Explains why there is no preview, and how to get one. */
export function CameraFallback({ problem, onOpenSettings, onRetry }: CameraFallbackProps): ReactNode {
  const { title, text } = EXPLANATIONS[problem];
  if (problem === 'denied' && onOpenSettings) {
    return (
      <EmptyState icon={CameraOff} title={title} text={text}>
        <Button label="Open settings" variant="secondary" onPress={onOpenSettings} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CameraOff}
      title={title}
      text={problem === 'denied' ? `${text} ${BROWSER_INSTRUCTIONS}` : text}
    >
      {(problem === 'denied' || problem === 'unavailable') && (
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
