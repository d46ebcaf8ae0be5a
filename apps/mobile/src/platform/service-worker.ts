/** Makes the app start offline, which an installed phone app already does. */
export function registerServiceWorker(): void {}

/** Switches to a downloaded update, which on a phone is the store's job. */
export async function activatePendingUpdate(): Promise<void> {}
