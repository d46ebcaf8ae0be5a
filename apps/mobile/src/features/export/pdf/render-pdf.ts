import type { PDFPage } from 'pdf-lib';
import { APP_NAME } from '@/ui';
import type { PagedDocument, Shape } from '../layout/shapes';
import { getPdfColor } from './pdf-color';
import type { PdfResources } from './pdf-resources';
import { PdfTextWriter } from './pdf-text-writer';

export async function renderPdf(pagedDocument: PagedDocument, resources: PdfResources): Promise<Uint8Array> {
  const { pdfLib, fontkit } = resources;
  const pdf = await pdfLib.PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(pagedDocument.title);
  pdf.setCreator(APP_NAME);
  pdf.setLanguage('en-GB');
  const textWriter = new PdfTextWriter(pdf, resources);

  async function drawShape(page: PDFPage, shape: Shape): Promise<void> {
    const { x } = shape;
    const y = pagedDocument.height - shape.y;
    switch (shape.kind) {
      case 'rectangle': {
        const { width, height, color } = shape;
        return page.drawRectangle({ x, y: y - height, width, height, color: getPdfColor(pdfLib, color) });
      }
      case 'image': {
        const { width, height, image } = shape;
        return page.drawImage(await pdf.embedJpg(image.bytes), {
          x,
          y: y - height,
          width,
          height,
        });
      }
      case 'path': {
        const { data, scale, strokeWidth } = shape;
        const color = getPdfColor(pdfLib, shape.color);
        const paint = strokeWidth ? { borderColor: color, borderWidth: strokeWidth } : { color };
        return page.drawSvgPath(data, { x, y, scale, ...paint });
      }
      case 'text':
        return textWriter.drawLine(page, { ...shape, y });
    }
  }

  for (const shapes of pagedDocument.pages) {
    const page = pdf.addPage([pagedDocument.width, pagedDocument.height]);
    for (const shape of shapes) await drawShape(page, shape);
  }
  // The default waits for a timer after every 50 objects, and a background tab fires one timer a second.
  return pdf.save({ objectsPerTick: Infinity });
}
