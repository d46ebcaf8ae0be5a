import { UserFacingError } from '@/ui';
import { paginateReport } from '../layout/paginate-report';
import { Typesetter } from '../layout/typesetter';
import type { Report } from '../report/report';
import { measureCanvasText } from './canvas-text';
import { loadPdfResources } from './pdf-resources';
import { renderPdf } from './render-pdf';

export async function createPdf(report: Report): Promise<Uint8Array> {
  const resources = await loadPdfResources().catch((cause: unknown) => {
    throw new UserFacingError("The app hasn't finished downloading — connect once, then export", { cause });
  });
  return renderPdf(paginateReport(report, new Typesetter(resources.fontSet, measureCanvasText)), resources);
}

/** `createPdf` repeats a failed download and reports the error. */
export function preloadPdfRenderer(): void {
  loadPdfResources().catch(() => {});
}
