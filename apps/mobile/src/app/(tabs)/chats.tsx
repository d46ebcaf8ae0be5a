import type { ReactNode } from 'react';
import { ServiceStatusBanner } from '@/components/service-status-banner';
import { useServices } from '@/services/services';
import { Screen, ScrollContent } from '@/ui';

export default function Route(): ReactNode {
  const { SettingsExtension } = useServices();
  return (
    <Screen kind="tab" title="Chat">
      <ScrollContent>
        <ServiceStatusBanner />
        {SettingsExtension && <SettingsExtension />}
      </ScrollContent>
    </Screen>
  );
}
