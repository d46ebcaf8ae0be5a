import type { PDFDocument, PDFFont, PDFImage, PDFOperator, PDFPage } from 'pdf-lib';
import { FALLBACK_FONT, getAdvance, splitRuns, type FontName } from '../layout/font-set';
import type { TextShape } from '../layout/shapes';
import { rasterizeText, type TextBitmap } from './canvas-text';
import { getPdfColor } from './pdf-color';
import type { PdfResources } from './pdf-resources';

/** Drawn invisibly across a bitmap, to give its replacement text a position. */
const ANCHOR_CHARACTER = '_';

interface EmbeddedFont {
  font: PDFFont;
  /** `advance` is in em. */
  glyphByCharacter: Map<string, { hexCode: string; advance: number }>;
}

/** Draws lines of text whose coordinates are in PDF space, where `y` runs upwards. */
export class PdfTextWriter {
  private readonly fonts = new Map<FontName, EmbeddedFont>();
  private readonly bitmaps = new Map<string, Omit<TextBitmap, 'pngDataUri'> & { image: PDFImage }>();

  constructor(
    private readonly pdf: PDFDocument,
    private readonly resources: PdfResources,
  ) {}

  async drawLine(page: PDFPage, line: TextShape): Promise<void> {
    let { x } = line;
    for (const { text, font } of splitRuns(this.resources.fontSet, line.text, line.style.font)) {
      const run = { ...line, x, text };
      x += await (font ? this.drawGlyphs(page, run, font) : this.drawBitmap(page, run));
    }
  }

  private async getFont(name: FontName): Promise<EmbeddedFont> {
    if (!this.fonts.has(name)) {
      // fontkit corrupts the subset of a font that has glyphs of an odd byte length, as the fallback does.
      const subset = name !== FALLBACK_FONT;
      const font = await this.pdf.embedFont(this.resources.fontSet[name].bytes, { subset });
      this.fonts.set(name, { font, glyphByCharacter: new Map() });
    }
    return this.fonts.get(name)!;
  }

  /**
   * Returns the width drawn. It writes operators because `PDFPage.drawText` shapes every line afresh and adds
   * a font resource for each.
   */
  private async drawGlyphs(
    page: PDFPage,
    { text, x, y, style }: TextShape,
    fontName: FontName,
  ): Promise<number> {
    const { pdfLib, fontSet } = this.resources;
    const { font, glyphByCharacter } = await this.getFont(fontName);
    const glyphs = Array.from(text, (character) => {
      if (!glyphByCharacter.has(character)) {
        const hexCode = font.encodeText(character).asString();
        glyphByCharacter.set(character, { hexCode, advance: getAdvance(fontSet, fontName, character) });
      }
      return glyphByCharacter.get(character)!;
    });
    page.node.setFontDictionary(pdfLib.PDFName.of(fontName), font.ref);
    page.pushOperators(
      pdfLib.beginText(),
      pdfLib.setFillingColor(getPdfColor(pdfLib, style.color)),
      pdfLib.setFontAndSize(fontName, style.size),
      pdfLib.moveText(x, y),
      pdfLib.showText(pdfLib.PDFHexString.of(glyphs.map(({ hexCode }) => hexCode).join(''))),
      pdfLib.endText(),
    );
    return glyphs.reduce((width, { advance }) => width + advance * style.size, 0);
  }

  /** Returns the width drawn. The run's text is kept as ActualText, so that a reader can find and copy it. */
  private async drawBitmap(page: PDFPage, run: TextShape): Promise<number> {
    const { pdfLib } = this.resources;
    const { text, x, y, style } = run;
    const key = JSON.stringify([text, style]);
    if (!this.bitmaps.has(key)) {
      const { pngDataUri, ...bitmap } = rasterizeText(text, style);
      const image = await this.pdf.embedPng(pngDataUri);
      // Embedding now frees the decoded pixels.
      await image.embed();
      this.bitmaps.set(key, { ...bitmap, image });
    }
    const { image, bounds, advance } = this.bitmaps.get(key)!;
    page.drawImage(image, { ...bounds, x: x + bounds.x, y: y + bounds.y });
    const anchorAdvance = getAdvance(this.resources.fontSet, style.font, ANCHOR_CHARACTER);
    page.pushOperators(
      pdfLib.pushGraphicsState(),
      pdfLib.setCharacterSqueeze((100 * advance) / (anchorAdvance * style.size)),
      pdfLib.setTextRenderingMode(pdfLib.TextRenderingMode.Invisible),
      this.beginActualText(text),
    );
    await this.drawGlyphs(page, { ...run, text: ANCHOR_CHARACTER }, style.font);
    page.pushOperators(pdfLib.endMarkedContent(), pdfLib.popGraphicsState());
    return advance;
  }

  private beginActualText(text: string): PDFOperator {
    const { PDFHexString, PDFName, PDFOperator, PDFOperatorNames } = this.resources.pdfLib;
    const properties = this.pdf.context.obj({ ActualText: PDFHexString.fromText(text) });
    return PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
      PDFName.of('Span'),
      String(properties),
    ]);
  }
}
