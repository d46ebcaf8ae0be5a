import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { registerServiceWorker } from '@/platform/service-worker';
import { AppLoader, type ServiceFactory } from './app-loader';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app with the services that an entry point hands in. */
export function registerApp(createServices: ServiceFactory): void {
  // Zod compiles parsers with `new Function`, which the web app's Content Security Policy forbids.
  z.config({ jitless: true });
  void preventAutoHideAsync();
  registerServiceWorker();
  registerRootComponent(function App(): ReactNode {
    return (
      <AppLoader createServices={createServices}>
        <ExpoRoot context={routeContext} />
      </AppLoader>
    );
  });
}
