import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import type { Font } from '@pdf-lib/fontkit';
import { readAsset } from '@/platform/read-asset';
import { FONT_ASSETS } from '@/ui/fonts';

/** Has the Cyrillic, Greek and symbols that the app's typeface lacks. */
export const FALLBACK_FONT = 'NotoSans_400Regular';
const REPORT_FONT_ASSETS = { ...FONT_ASSETS, [FALLBACK_FONT]: NotoSans_400Regular };

export type FontName = keyof typeof REPORT_FONT_ASSETS;
export type FontSet = Record<FontName, { bytes: Uint8Array; metrics: Font }>;

/** Hermes has no Intl.Segmenter. */
const GRAPHEME = /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D.)*/gu;
/** One code point whose glyph does not depend on its neighbours. */
const UNSHAPED_CHARACTER = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}]$/u;
const IDEOGRAPH_OR_EMOJI = /[\u3000-\uD7AF\p{Extended_Pictographic}]/u;
const PRINTABLE_ASCII = /^[ -~]*$/;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export async function loadFontSet(parseFont: (bytes: Uint8Array) => Font): Promise<FontSet> {
  const entries = Object.entries(REPORT_FONT_ASSETS).map(async ([name, assetModule]) => {
    const bytes = await readAsset(assetModule);
    return [name, { bytes, metrics: parseFont(bytes) }];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns the width of `character`, which is one code point, in em. */
export function getAdvance(fontSet: FontSet, font: FontName, character: string): number {
  const { metrics } = fontSet[font];
  return metrics.glyphForCodePoint(character.codePointAt(0)!).advanceWidth / metrics.unitsPerEm;
}

export function splitGraphemes(line: string): string[] {
  return line.match(GRAPHEME) ?? [];
}

/** Makes a browser take the direction of `line` from its first letter. */
export function isolateDirection(line: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(line) ? `\u2068${line}\u2069` : line;
}

export interface TextRun {
  text: string;
  /** Undefined for text that only the system's fonts can draw. */
  font?: FontName;
}

/** Splits `line` by the font that draws each part. */
export function splitRuns(fontSet: FontSet, line: string, preferredFont: FontName): TextRun[] {
  if (PRINTABLE_ASCII.test(line)) return [{ text: line, font: preferredFont }];
  // Bidirectional reordering needs the whole line.
  if (RIGHT_TO_LEFT_CHARACTER.test(line)) return [{ text: line }];
  const runs: TextRun[] = [];
  for (const grapheme of splitGraphemes(line)) {
    const fonts: FontName[] = UNSHAPED_CHARACTER.test(grapheme) ? [preferredFont, FALLBACK_FONT] : [];
    const font = fonts.find((name) => fontSet[name].metrics.hasGlyphForCodePoint(grapheme.codePointAt(0)!));
    const lastRun = runs.at(-1);
    // An ideograph or emoji is a run of its own, so that a renderer can reuse its bitmap.
    const canMerge = lastRun && lastRun.font === font && (font || !IDEOGRAPH_OR_EMOJI.test(grapheme));
    if (canMerge) lastRun.text += grapheme;
    else runs.push({ text: grapheme, font });
  }
  return runs;
}
