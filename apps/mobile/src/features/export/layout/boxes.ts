import type { ColorName } from '@/ui';
import type { Shape } from './shapes';

/** Content that no column or page break may split. Its shapes are relative to its top left corner. */
export interface Box {
  height: number;
  shapes: Shape[];
  /** Dropped at the top of a column. */
  spaceBefore?: number;
  /** The headings to repeat above this box when it starts a column. */
  continuation?: Box;
}

export function translateShapes({ shapes }: Box, x: number, y: number): Shape[] {
  return shapes.map((shape) => ({ ...shape, x: shape.x + x, y: shape.y + y }));
}

/** Joins `boxes` from top to bottom into one, which takes the spacing and continuation of the first. */
export function stackBoxes(boxes: readonly Box[]): Box {
  const stack: Box = { ...boxes[0], height: 0, shapes: [] };
  boxes.forEach((box, index) => {
    if (index > 0) stack.height += box.spaceBefore ?? 0;
    stack.shapes.push(...translateShapes(box, 0, stack.height));
    stack.height += box.height;
  });
  return stack;
}

export function addSpaceBefore(spaceBefore: number, boxes: readonly Box[]): Box[] {
  return boxes.map((box, index) => (index === 0 ? { ...box, spaceBefore } : box));
}

/** Keeps `heading` with the first box of `content`, and repeats `continuation` after a break in the rest. */
export function attachHeading(heading: Box[], content: Box[], continuation: Box[] = []): Box[] {
  return [
    stackBoxes([...heading, ...content.slice(0, 1)]),
    ...content.slice(1).map((box) => ({
      ...box,
      continuation: stackBoxes(box.continuation ? [...continuation, box.continuation] : continuation),
    })),
  ];
}

export function createRule(width: number, height = 0.6, color: ColorName = 'hairline'): Box {
  return { height, shapes: [{ kind: 'rectangle', x: 0, y: 0, width, height, color }] };
}
