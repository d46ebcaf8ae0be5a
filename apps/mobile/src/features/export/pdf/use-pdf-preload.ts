/** Does nothing on a phone, whose bundle holds the renderer and its fonts. */
export function usePdfPreload(): void {}
