const ACTIVATION_TIMEOUT_MS = 5_000;

/** Only an exported build has a service worker, and only a secure origin can run it. */
const container: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

/** Makes the app start offline. A new version downloads in the background and waits for the next page load. */
export function registerServiceWorker(): void {
  // An update deletes the cached chunks of this page's version.
  if (container?.controller) container.addEventListener('controllerchange', () => location.reload());
  // Without a registration the app still works online, and the next page load tries again.
  container?.register('/service-worker.js').catch(() => {});
}

/**
 * Reloads the page into a downloaded update, if there is one. Call it with the instance lock held and before
 * the database opens, when no tab has work to lose.
 */
export async function activatePendingUpdate(): Promise<void> {
  if (!container?.controller) return;
  const waitingWorker = (await container.getRegistration())?.waiting;
  if (!waitingWorker) return;
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => setTimeout(resolve, ACTIVATION_TIMEOUT_MS));
}
