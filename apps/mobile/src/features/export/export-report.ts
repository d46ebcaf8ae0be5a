import { formatLocalDate } from '@/platform/clock';
import { shareFile } from '@/platform/share-file';
import type { Services } from '@/services/services';
import { createPdf, preloadPdfRenderer } from './pdf/create-pdf';
import { buildReport, type ReportRequest } from './report/build-report';

/** Letters and digits, which every file system and URI accepts. */
const FILE_NAME_WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Creates the PDF and opens the share sheet. */
export async function exportReport(services: Services, request: ReportRequest): Promise<void> {
  preloadPdfRenderer();
  const report = await buildReport(services, request);
  const words = report.title.replace(/['’]/g, '').match(FILE_NAME_WORD) ?? [];
  await shareFile({
    fileName: `${[...words, formatLocalDate(services.clock.getTime())].join('-')}.pdf`,
    mimeType: 'application/pdf',
    chunks: [await createPdf(report)],
  });
}
