import { useEffect } from 'react';
import { useIsOffline } from '@/platform/network';
import { preloadPdfRenderer } from './create-pdf';

/** Lets the first screen render first. Safari has no requestIdleCallback. */
const PRELOAD_DELAY_MS = 500;

/** Downloads the PDF renderer and its fonts after launch, so that a later export works offline. */
export function usePdfPreload(): void {
  const isOffline = useIsOffline();
  useEffect(() => {
    // A service worker has the files already, and evaluating them would delay the user's first tap.
    if (isOffline || navigator.serviceWorker?.controller) return undefined;
    const timer = setTimeout(preloadPdfRenderer, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOffline]);
}
