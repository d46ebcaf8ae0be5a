import type { DRAWING_COLORS } from '@/ui';

export type DrawingColor = keyof typeof DRAWING_COLORS;

/** One SVG path on a canvas of DRAWING_WIDTH × DRAWING_HEIGHT. */
export interface Shape {
  path: string;
  fill?: DrawingColor;
  stroke?: DrawingColor;
  strokeWidth?: number;
  transform?: string;
}

export const DRAWING_WIDTH = 120;
export const DRAWING_HEIGHT = 90;

export function drawLine(path: string, stroke: DrawingColor = 'leafDark', strokeWidth = 1.2): Shape {
  return { path, stroke, strokeWidth };
}

export function drawArea(
  path: string,
  fill: DrawingColor = 'leaf',
  stroke: DrawingColor = 'leafDark',
): Shape {
  return { path, fill, stroke, strokeWidth: 1 };
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Moves the origin of `shapes` to (x, y), and turns them clockwise by `degrees` around it. */
export function transformShapes(shapes: Shape[], x: number, y: number, degrees = 0): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: `translate(${x} ${y}) rotate(${degrees}) ${shape.transform ?? ''}`.trim(),
  }));
}

export function repeatShapes(count: number, drawShapes: (index: number) => Shape | Shape[]): Shape[] {
  return Array.from({ length: count }, (_, index) => drawShapes(index)).flat();
}

/** A pointed blade that rises from the origin. */
export function drawBlade(length: number, width: number, fill?: DrawingColor, stroke?: DrawingColor): Shape {
  const x = width / 2;
  const [shoulderY, tipY] = [-0.75 * length, -length];
  return drawArea(
    `M${-x} 0V${tipY / 2}Q${-x} ${shoulderY} 0 ${tipY}Q${x} ${shoulderY} ${x} ${tipY / 2}V0z`,
    fill,
    stroke,
  );
}

export function drawTuft(
  x: number,
  y: number,
  height: number,
  fill?: DrawingColor,
  stroke?: DrawingColor,
): Shape[] {
  return [-38, 38, -18, 18, 0].flatMap((degrees) =>
    transformShapes([drawBlade(height * (1 - Math.abs(degrees) / 200), 3.5, fill, stroke)], x, y, degrees),
  );
}

/** Soil from `y` to the bottom of the canvas. */
export function drawSoil(y: number): Shape {
  return { path: `M0 ${y}H${DRAWING_WIDTH}V${DRAWING_HEIGHT}H0z`, fill: 'soil' };
}

/** A matchstick 5 units wide that rises from the origin. */
export const MATCHSTICK: Shape[] = [
  drawArea('M-2.5 0V-60h5V0z', 'straw', 'soil'),
  drawArea(getEllipsePath(0, -63, 4, 6), 'red', 'red'),
];
