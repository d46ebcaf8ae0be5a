import { reloadAppAsync } from 'expo';

/** Reloads the app at Home. */
export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
