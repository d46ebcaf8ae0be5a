/** Asks that saved data is never evicted, which a phone guarantees for the document directory. */
export function requestPersistentStorage(): void {}
