/** Asks the browser not to evict saved data when the disk is short of space. It may refuse. */
export function requestPersistentStorage(): void {
  // navigator.storage is absent on a plain-HTTP origin.
  void navigator.storage?.persist();
}
