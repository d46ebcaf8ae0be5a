/** Reloads the app at Home, because the current URL may be what fails. */
export async function restartApp(): Promise<void> {
  location.assign('/');
}
