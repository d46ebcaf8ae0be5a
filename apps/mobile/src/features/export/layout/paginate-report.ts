import { APP_NAME } from '@/ui';
import type { Report, ReportSection } from '../report/report';
import { createRule, stackBoxes, translateShapes, type Box } from './boxes';
import { fillColumn, fillTwoColumns, getColumnWidth, measureColumn, type FilledArea } from './columns';
import { createCoverPage } from './cover-page';
import { formatContinuation } from './panel';
import { createSectionBody } from './section-body';
import { createSectionHeader } from './section-header';
import { PAGE_MARGIN, type PagedDocument, type PageSize, type Shape } from './shapes';
import type { Typesetter } from './typesetter';

const PAGE_SIZES: Record<Report['paperSize'], PageSize> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
const HEADER_GAP = 10;
const SECTION_GAP = 26;
const FOOTER_GAP = 6;
const PAGE_NUMBER_WIDTH = 80;
/** Leaves room for the photo and a few lines below the header of a section that breaks. */
const MIN_BODY_HEIGHT = 260;

/** Flows sections onto pages. */
class SectionFlow {
  readonly pages: Shape[][] = [];
  private readonly contentWidth: number;
  private readonly bottom: number;
  private y = Infinity;

  constructor(
    private readonly typesetter: Typesetter,
    { width, height }: PageSize,
  ) {
    this.contentWidth = width - 2 * PAGE_MARGIN;
    this.bottom = height - PAGE_MARGIN - FOOTER_GAP;
  }

  /** Returns the index of the page on which `section` starts. */
  addSection(section: ReportSection): number {
    const { typesetter, contentWidth } = this;
    const header = createSectionHeader(typesetter, section, contentWidth);
    const body = createSectionBody(typesetter, section, getColumnWidth(contentWidth));
    const fillBody = (boxes: Box[], maxHeight: number): FilledArea =>
      fillTwoColumns(boxes, maxHeight, contentWidth);
    const title = typesetter.createTruncatedLine(formatContinuation(section.name), contentWidth, 'heading');
    const runningHead = stackBoxes([title, { ...createRule(contentWidth), spaceBefore: 4 }]);

    if (this.needsNewPage(header, body)) this.addPage();
    const pageIndex = this.pages.length - 1;
    this.addBoxes(header, fillColumn, runningHead);
    this.y += HEADER_GAP;
    this.addBoxes(body, fillBody, runningHead);
    this.y += SECTION_GAP;
    return pageIndex;
  }

  /** A section starts on the current page if it fits there, or would break on a new page too. */
  private needsNewPage(header: Box[], body: Box[]): boolean {
    const getBodyHeight = (top: number): number => this.bottom - top - measureColumn(header) - HEADER_GAP;
    const fitsBelow = (top: number): boolean =>
      getBodyHeight(top) >= 0 &&
      fillTwoColumns(body, getBodyHeight(top), this.contentWidth).overflow.length === 0;
    return !fitsBelow(this.y) && (getBodyHeight(this.y) < MIN_BODY_HEIGHT || fitsBelow(PAGE_MARGIN));
  }

  private addBoxes(
    boxes: Box[],
    fillArea: (boxes: Box[], maxHeight: number) => FilledArea,
    runningHead: Box,
  ): void {
    const { box, overflow } = fillArea(boxes, Math.max(0, this.bottom - this.y));
    this.addBox(box);
    if (overflow.length === 0) return;
    this.addPage();
    this.addBox(runningHead);
    this.y += HEADER_GAP;
    this.addBoxes(overflow, fillArea, runningHead);
  }

  private addBox(box: Box): void {
    this.pages.at(-1)!.push(...translateShapes(box, PAGE_MARGIN, this.y));
    this.y += box.height;
  }

  private addPage(): void {
    this.pages.push([]);
    this.y = PAGE_MARGIN;
  }
}

/**
 * Positions every line of `report`. The HTML renderer needs this too, because WebKit prints neither page
 * numbers nor columns, and ignores `break-after: avoid`.
 */
export function paginateReport(report: Report, typesetter: Typesetter): PagedDocument {
  const pageSize = PAGE_SIZES[report.paperSize];
  const flow = new SectionFlow(typesetter, pageSize);
  // Page numbers start at 1, which is the cover.
  const pageNumbers = report.sections.map((section) => flow.addSection(section) + 2);
  const pages = [createCoverPage(typesetter, report, pageSize, pageNumbers), ...flow.pages];

  const width = pageSize.width - 2 * PAGE_MARGIN;
  const footerTop = pageSize.height - PAGE_MARGIN + FOOTER_GAP;
  const footerText = `${report.businessName || APP_NAME}  ·  ${report.title}`;
  const footer = typesetter.createTruncatedLine(footerText, width - PAGE_NUMBER_WIDTH, 'caption');
  pages.forEach((shapes, index) => {
    const pageNumber = typesetter.createRightAlignedLine(
      `Page ${index + 1} of ${pages.length}`,
      width,
      'caption',
    );
    shapes.push(...[footer, pageNumber].flatMap((box) => translateShapes(box, PAGE_MARGIN, footerTop)));
  });
  return { ...pageSize, title: report.title, pages };
}
