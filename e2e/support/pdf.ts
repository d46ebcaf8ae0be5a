import { execFileSync } from 'node:child_process';
import { getButton } from './app';

/** Reads a PDF with Poppler. `text` is in drawing order, with each run of whitespace as one space. */
function readPdf(filePath) {
  const rawText = execFileSync('pdftotext', ['-raw', filePath, '-'], { encoding: 'utf8' });
  const imageList = execFileSync('pdfimages', ['-list', filePath], { encoding: 'utf8' });
  const pageTexts = rawText
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' ').trim());
  return { pageTexts, text: pageTexts.join(' '), photoCount: imageList.match(/ jpeg /g)?.length ?? 0 };
}

/** Presses "Create PDF" on Export, and reads the download. */
export async function downloadPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Create PDF').click(),
  ]);
  return { fileName: download.suggestedFilename(), ...readPdf(await download.path()) };
}
