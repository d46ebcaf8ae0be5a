import Hourglass from 'lucide-react-native/icons/hourglass';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOffline } from '@/platform/network';
import { useServerHealth } from '@/state/use-server-health';
import { Banner, MESSAGES, Text } from '@/ui';

/** Says why scanning is unavailable. It renders nothing while the backend is ready. */
export function ServiceStatusBanner(): ReactNode {
  const isOffline = useIsOffline();
  const health = useServerHealth();
  if (isOffline) {
    return (
      <Banner tone="other" icon={WifiOff} title={MESSAGES.offline}>
        <Text>Scanning and chat need a connection. Everything you have saved still works.</Text>
      </Banner>
    );
  }
  if (health?.status === 'loading') {
    return (
      <Banner tone="other" icon={Hourglass} title="Getting ready">
        <Text>{`The server is loading its models (${Math.floor(health.progress * 100)}%). You can scan as soon as it finishes.`}</Text>
      </Banner>
    );
  }
  if (health?.status === 'failed') {
    return (
      <Banner tone="caution" icon={ServerCrash} title="Scanning is unavailable">
        <Text>The server could not load its models. Everything you have saved still works.</Text>
        <Text variant="caption">{health.message}</Text>
      </Banner>
    );
  }
  return null;
}
