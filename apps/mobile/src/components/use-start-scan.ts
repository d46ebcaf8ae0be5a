import { router } from 'expo-router';
import { useIsOffline } from '@/platform/network';
import { useServices } from '@/services/services';
import { ensureQuota } from '@/state/use-quota';
import { confirmAction, MESSAGES } from '@/ui';

function confirmOfflineCapture(): Promise<boolean> {
  return confirmAction({
    title: MESSAGES.offline,
    message:
      'Plants are identified on our server, so scanning needs a connection. You can take the photo now and analyse it when you are back online.',
    confirmLabel: 'Take a photo for later',
  });
}

/** Returns the handler of a Scan button. It opens Capture, the offline message or the Paywall. */
export function useStartScan(navigationMethod: 'navigate' | 'replace' = 'navigate'): () => Promise<void> {
  const services = useServices();
  const isOffline = useIsOffline();
  return async function startScan() {
    const canCapture = await (isOffline ? confirmOfflineCapture() : ensureQuota(services, 'scan'));
    if (canCapture) router[navigationMethod]('/capture');
  };
}
