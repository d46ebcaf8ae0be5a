/** Asks before a browser tab closes or reloads while `isEnabled`. A phone has no equivalent event. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => {};
