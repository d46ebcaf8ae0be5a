/** Without a second family, a browser draws missing glyphs in a serif font. */
export function getFontFamily(fontName: string): string {
  return `${fontName}, system-ui, sans-serif`;
}
