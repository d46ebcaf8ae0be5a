/** Does nothing in a browser, where the app writes no temporary file. */
export function deleteTemporaryFiles(): void {}
