import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { observeSettings } from '@/database/settings';
import { KeyboardProvider } from '@/platform/keyboard';
import { ServicesContext, type Services } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { SettingsContext } from '@/state/use-settings';

function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useLiveQuery(observeSettings);
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

function createQueryClient(): QueryClient {
  // The HTTP client owns retries, and the few cached values are never worth evicting.
  return new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity, networkMode: 'always' } },
  });
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <SettingsProvider>{children}</SettingsProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
