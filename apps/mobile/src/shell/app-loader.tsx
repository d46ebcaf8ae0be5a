import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { deleteOrphanedPhotos } from '@/database/photos';
import { acquireInstanceLock } from '@/platform/instance-lock';
import { activatePendingUpdate } from '@/platform/service-worker';
import type { Services } from '@/services/services';
import { APP_NAME, ColorsContext, DARK_COLORS, LIGHT_COLORS, showErrorToast } from '@/ui';
import { FONT_ASSETS } from '@/ui/fonts';
import { AppProviders } from './app-providers';
import { ErrorBoundary } from './error-boundary';
import { NoticeScreen } from './notice-screen';

export type ServiceFactory = () => Services | Promise<Services>;

/** An uncontested lock is granted well within this time. */
const LOCK_NOTICE_DELAY_MS = 1_500;

type LoaderState =
  | { status: 'loading' | 'locked' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: Services };

interface AppLoaderProps {
  createServices: ServiceFactory;
  children: ReactNode;
}

function ServiceLoader({ createServices, children }: AppLoaderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [state, setState] = useState<LoaderState>({ status: 'loading' });

  useEffect(() => {
    async function loadServices(): Promise<void> {
      const timer = setTimeout(() => setState({ status: 'locked' }), LOCK_NOTICE_DELAY_MS);
      await acquireInstanceLock().finally(() => clearTimeout(timer));
      await activatePendingUpdate();
      const services = await createServices();
      deleteOrphanedPhotos(services).catch(showErrorToast);
      setState({ status: 'ready', services });
    }
    loadServices().catch((error: unknown) => setState({ status: 'failed', error }));
  }, [createServices]);

  if (state.status === 'failed') throw state.error;
  if (state.status === 'locked') {
    return (
      <NoticeScreen
        icon={AppWindow}
        title={`${APP_NAME} is open in another tab`}
        text="Close that tab and this one will carry on. Using one at a time keeps your scans safe."
      />
    );
  }
  if (state.status !== 'ready' || !(areFontsLoaded || fontError)) return null;
  return <AppProviders services={state.services}>{children}</AppProviders>;
}

/** Renders `children` once this is the only instance, and the services and fonts are ready. */
export function AppLoader(props: AppLoaderProps): ReactNode {
  return (
    <ColorsContext value={useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS}>
      <ErrorBoundary>
        <ServiceLoader {...props} />
      </ErrorBoundary>
    </ColorsContext>
  );
}
