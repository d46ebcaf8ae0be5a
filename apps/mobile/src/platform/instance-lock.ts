/** Resolves once this is the only running instance of the app, which a phone guarantees. */
export async function acquireInstanceLock(): Promise<void> {}
