/**
 * While `isEnabled`, a browser asks before a reload, and its Back button calls `onBack` instead of navigating.
 * It does nothing on a phone, where every exit passes through the navigator.
 */
export const useBrowserExitGuard: (isEnabled: boolean, onBack: () => unknown) => void = () => {};
