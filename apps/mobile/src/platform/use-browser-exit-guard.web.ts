import { useEffect } from 'react';

export function useBrowserExitGuard(isEnabled: boolean, onBack: () => unknown): void {
  useEffect(() => {
    if (!isEnabled) return;
    // Expo Router answers the browser's Back by resetting its state, which bypasses usePreventRemove.
    function interceptTraversal(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener('navigate', interceptTraversal, options);
    return () => controller.abort();
  }, [isEnabled, onBack]);
}
