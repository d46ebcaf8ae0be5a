/** A phone takes one family name, and draws missing glyphs in its system font. */
export function getFontFamily(fontName: string): string {
  return fontName;
}
