import type { Category } from '@lawn/contract';
import { CATEGORY_TONES } from '@/components/scan-badges';
import { CATEGORY_LABELS, formatCount, MESSAGES } from '@/ui';
import type { Finding, Report } from '../report/report';
import { addSpaceBefore, createRule, stackBoxes, translateShapes, type Box } from './boxes';
import { fillColumn, getColumnWidth, joinColumns } from './columns';
import { createCoverBanner } from './cover-banner';
import { createListItem } from './panel';
import { PAGE_MARGIN, type PageSize, type Shape } from './shapes';
import type { Typesetter } from './typesetter';

const BLOCK_GAP = 22;
const ROW_PADDING = 5;
const PAGE_REFERENCE_WIDTH = 42;
const FIGURE_LABELS: Record<Category, string> = {
  weed: 'Weeds',
  grass: 'Lawn grasses',
  other: 'Other plants',
};

/** The scan count, and the number of different plants in each category. */
function createCountRow(typesetter: Typesetter, { sections, findings }: Report, width: number): Box {
  const figures = [
    { count: sections.length, label: sections.length === 1 ? 'Scan' : 'Scans', color: 'text' as const },
    ...(Object.keys(FIGURE_LABELS) as Category[]).map((category) => {
      const count = findings.filter((finding) => finding.category === category).length;
      const label = (count === 1 ? CATEGORY_LABELS : FIGURE_LABELS)[category];
      return { count, label, color: CATEGORY_TONES[category] };
    }),
  ].map(({ count, label, color }) =>
    stackBoxes([
      typesetter.createLine(String(count), 'display', color),
      typesetter.createLine(label.toUpperCase(), 'label', 'textMuted'),
    ]),
  );
  // The third figure aligns with the right column.
  const figureWidth = (width - getColumnWidth(width)) / 2;
  return {
    height: figures[0]!.height,
    shapes: figures.flatMap((figure, index) => translateShapes(figure, index * figureWidth, 0)),
  };
}

function createRow(content: Box[], width: number): Box {
  const row = stackBoxes([createRule(width), ...addSpaceBefore(ROW_PADDING, content)]);
  return { ...row, spaceBefore: ROW_PADDING };
}

function createFindingRow(typesetter: Typesetter, finding: Finding, pageNumber: number, width: number): Box {
  const { name, category, scanCount, hasDanger, isUncertain } = finding;
  const details = [
    CATEGORY_LABELS[category],
    formatCount(scanCount, 'scan'),
    ...(isUncertain ? ['Uncertain'] : []),
    ...(hasDanger ? ['Danger warning'] : []),
  ];
  const color = hasDanger ? 'danger' : undefined;
  const nameLine = typesetter.createTruncatedLine(name, width - PAGE_REFERENCE_WIDTH, 'strong', color);
  const reference = typesetter.createRightAlignedLine(`Page ${pageNumber}`, width, 'body', 'textMuted');
  const detailLine = typesetter.createLine(details.join('  ·  '), 'caption', color);
  return createRow([{ ...nameLine, shapes: [...nameLine.shapes, ...reference.shapes] }, detailLine], width);
}

/** Lists the rows that fit in `maxHeight`, and says so if some do not. */
function createSummary(typesetter: Typesetter, title: string, rows: Box[], maxHeight: number): Box {
  if (rows.length === 0) return stackBoxes([]);
  const { box, overflow } = fillColumn([typesetter.createLine(title, 'heading'), ...rows], maxHeight);
  if (overflow.length === 0) return box;
  const remark = typesetter.createLine('There is more in the pages that follow.', 'caption');
  return stackBoxes([box, { ...remark, spaceBefore: ROW_PADDING }]);
}

/** `pageNumbers` holds the first page of each section. */
export function createCoverPage(
  typesetter: Typesetter,
  report: Report,
  pageSize: PageSize,
  pageNumbers: readonly number[],
): Shape[] {
  const width = pageSize.width - 2 * PAGE_MARGIN;
  const banner = createCoverBanner(typesetter, report, pageSize.width);
  const countRow = createCountRow(typesetter, report, width);
  const disclaimer = createRow(typesetter.createParagraph(MESSAGES.disclaimer, width, 'caption'), width);
  const summaryTop = banner.height + countRow.height + 2 * BLOCK_GAP;
  const disclaimerTop = pageSize.height - PAGE_MARGIN - disclaimer.height;
  const summaryHeight = disclaimerTop - BLOCK_GAP - summaryTop;

  const rowWidth = report.nextSteps.length > 0 ? getColumnWidth(width) : width;
  const findingRows = report.findings.map((finding) =>
    createFindingRow(typesetter, finding, pageNumbers[finding.firstSectionIndex]!, rowWidth),
  );
  const stepRows = report.nextSteps.map((step) =>
    createRow(createListItem(typesetter, step, rowWidth), rowWidth),
  );
  const summary = joinColumns(
    createSummary(typesetter, 'Findings', findingRows, summaryHeight),
    createSummary(typesetter, 'Next steps', stepRows, summaryHeight),
    width,
  );
  return [
    ...banner.shapes,
    ...translateShapes(countRow, PAGE_MARGIN, banner.height + BLOCK_GAP),
    ...translateShapes(summary, PAGE_MARGIN, summaryTop),
    ...translateShapes(disclaimer, PAGE_MARGIN, disclaimerTop),
  ];
}
