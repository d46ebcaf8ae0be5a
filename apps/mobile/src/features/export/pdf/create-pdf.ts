import fontkit from '@pdf-lib/fontkit';
import { printHtml } from '@/platform/print-html';
import { loadFontSet, splitGraphemes } from '../layout/font-set';
import { paginateReport } from '../layout/paginate-report';
import type { TextStyle } from '../layout/text-styles';
import { Typesetter } from '../layout/typesetter';
import type { Report } from '../report/report';
import { renderHtml } from './render-html';

const EMOJI_WIDTH_EM = 1.4;

/** The system's fonts cannot be measured outside the web view. An ideograph is 1 em, and letters are less. */
function estimateTextWidth(text: string, { size }: TextStyle): number {
  return splitGraphemes(text).reduce(
    (width, grapheme) => width + size * (/\p{Emoji}/u.test(grapheme) ? EMOJI_WIDTH_EM : 1),
    0,
  );
}

export async function createPdf(report: Report): Promise<Uint8Array> {
  const fontSet = await loadFontSet(fontkit.create);
  const pagedDocument = paginateReport(report, new Typesetter(fontSet, estimateTextWidth));
  return printHtml(renderHtml(pagedDocument, fontSet), pagedDocument);
}

/** Does nothing on a phone, whose bundle holds the renderer and its fonts. */
export function preloadPdfRenderer(): void {}
