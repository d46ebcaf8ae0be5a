/** A browser has no store. */
export function createEntitlementService(): null {
  return null;
}
