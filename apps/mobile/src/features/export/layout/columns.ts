import { stackBoxes, translateShapes, type Box } from './boxes';

const COLUMN_GAP = 20;
/** The extra height, in points, that is accepted to break between two cards instead of inside one. */
const CONTINUATION_PENALTY = 50;

export interface FilledArea {
  box: Box;
  /** The boxes that did not fit. */
  overflow: Box[];
}

export function getColumnWidth(contentWidth: number): number {
  return (contentWidth - COLUMN_GAP) / 2;
}

function listColumnBoxes(boxes: Box[]): Box[] {
  return boxes[0]?.continuation ? [boxes[0].continuation, ...boxes] : boxes;
}

export function measureColumn(boxes: Box[]): number {
  return listColumnBoxes(boxes).reduce(
    (sum, { height, spaceBefore = 0 }, index) => sum + height + (index > 0 ? spaceBefore : 0),
    0,
  );
}

export function joinColumns(left: Box, right: Box, contentWidth: number): Box {
  return {
    height: Math.max(left.height, right.height),
    shapes: [...left.shapes, ...translateShapes(right, getColumnWidth(contentWidth) + COLUMN_GAP, 0)],
  };
}

export function fillColumn(boxes: Box[], maxHeight: number): FilledArea {
  let count = 0;
  while (count < boxes.length && measureColumn(boxes.slice(0, count + 1)) <= maxHeight) count++;
  return { box: stackBoxes(listColumnBoxes(boxes.slice(0, count))), overflow: boxes.slice(count) };
}

/** Returns the height of the left column at the most even break, or `maxHeight` if `boxes` overflow both. */
function getBalancedHeight(boxes: Box[], maxHeight: number): number {
  let best = { cost: Infinity, leftHeight: maxHeight };
  for (let breakIndex = 1; breakIndex <= boxes.length; breakIndex++) {
    const leftHeight = measureColumn(boxes.slice(0, breakIndex));
    const height = Math.max(leftHeight, measureColumn(boxes.slice(breakIndex)));
    const cost = height + (boxes[breakIndex]?.continuation ? CONTINUATION_PENALTY : 0);
    if (height <= maxHeight && cost < best.cost) best = { cost, leftHeight };
  }
  return best.leftHeight;
}

export function fillTwoColumns(boxes: Box[], maxHeight: number, contentWidth: number): FilledArea {
  const left = fillColumn(boxes, getBalancedHeight(boxes, maxHeight));
  const right = fillColumn(left.overflow, maxHeight);
  return { box: joinColumns(left.box, right.box, contentWidth), overflow: right.overflow };
}
