import type * as Fontkit from '@pdf-lib/fontkit';
import type * as PdfLib from 'pdf-lib';
import { loadFontSet, type FontSet } from '../layout/font-set';

/** What a browser downloads apart from the main bundle in order to write a PDF. */
export interface PdfResources {
  pdfLib: typeof PdfLib;
  fontkit: Pick<typeof Fontkit, 'create'>;
  fontSet: FontSet;
}

let pendingResources: Promise<PdfResources> | undefined;

async function downloadResources(): Promise<PdfResources> {
  const [pdfLib, { default: fontkit }] = await Promise.all([
    // The package's main entry point crashes under Metro, which resolves its tslib to the wrong module format.
    import('pdf-lib/dist/pdf-lib.esm.js'),
    import('@pdf-lib/fontkit'),
  ]);
  return { pdfLib, fontkit, fontSet: await loadFontSet(fontkit.create) };
}

/** Downloads once. A call after a failure tries again. */
export function loadPdfResources(): Promise<PdfResources> {
  pendingResources ??= downloadResources().catch((error: unknown) => {
    pendingResources = undefined;
    throw error;
  });
  return pendingResources;
}
