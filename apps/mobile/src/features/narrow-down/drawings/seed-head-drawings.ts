import {
  drawArea,
  drawBlade,
  drawLine,
  getEllipsePath,
  transformShapes,
  repeatShapes,
  type Shape,
} from './shapes';

function drawStalk(topY: number): Shape {
  return drawLine(`M60 90V${topY}`, 'leaf', 2);
}

function drawSeed(x: number, y: number): Shape {
  return { ...drawArea(getEllipsePath(x, y, 2, 3), 'straw', 'soil'), strokeWidth: 0.6 };
}

/** A double row of seeds that rises from the origin. */
function drawSpike(seedCount: number): Shape[] {
  return repeatShapes(seedCount, (index) => drawSeed(index % 2 ? 1.3 : -1.3, -3 - 3.4 * index));
}

function drawFingers(angles: number[]): Shape[] {
  return [drawStalk(56), ...angles.flatMap((degrees) => transformShapes(drawSpike(14), 60, 57, degrees))];
}

function drawBranch(length: number): Shape[] {
  const forkY = -length / 2;
  return [
    drawLine(`M0 0V${-length}M0 ${forkY}l-5 -6m5 6l5 -6`, 'leaf'),
    drawSeed(0, -length),
    drawSeed(-5, forkY - 7),
    drawSeed(5, forkY - 7),
  ];
}

const SPIKELET = [
  drawArea('M0 0Q-7 -7 0 -17Q7 -7 0 0z', 'straw', 'soil'),
  drawLine('M-3 -7l3 3.5l3 -3.5M-2.5 -11.5l2.5 3.5l2.5 -3.5', 'soil', 0.6),
];

const BUR = [
  ...repeatShapes(10, (index) =>
    transformShapes([drawArea('M-1.5 -5L0 -14L1.5 -5z', 'highlight', 'highlight')], 0, 0, 36 * index),
  ),
  drawArea(getEllipsePath(0, 0, 6.5), 'straw', 'soil'),
];

export const SEED_HEAD_DRAWINGS = {
  panicle: [
    drawStalk(24),
    ...transformShapes(drawBranch(18), 60, 25),
    ...repeatShapes(3, (index) =>
      [-62, 62].flatMap((degrees) =>
        transformShapes(drawBranch(22 + 8 * index), 60, 38 + 19 * index, degrees),
      ),
    ),
  ],
  spike: [drawStalk(60), ...transformShapes(drawSpike(17), 60, 66)],
  ear: [
    drawLine(`M60 90L58.5 80${'l3 -8l-3 -8'.repeat(4)}`, 'leaf', 2),
    ...repeatShapes(8, (index) =>
      transformShapes(SPIKELET, index % 2 ? 62 : 58, 80 - 8 * index, index % 2 ? 28 : -28),
    ),
    ...transformShapes(SPIKELET, 59, 19, -6),
  ],
  fork: drawFingers([-22, 22]),
  fingers: drawFingers([-68, -34, 0, 34, 68]),
  side_branches: [
    drawStalk(22),
    ...repeatShapes(4, (index) => transformShapes(drawSpike(11), 60, 22 + 17 * index, index % 2 ? -68 : 68)),
  ],
  bristly: [
    drawStalk(60),
    ...repeatShapes(15, (index) => drawLine(`M44 ${8 + 3.4 * index}l16 9l16 -9`, 'highlight', 0.9)),
    drawArea(getEllipsePath(60, 38, 6, 29), 'straw', 'soil'),
  ],
  cluster: [
    drawStalk(44),
    ...[-105, 100, 140].flatMap((degrees) => transformShapes([drawBlade(42, 5)], 60, 46, degrees)),
    drawArea(getEllipsePath(60, 32, 15), 'straw', 'soil'),
    ...repeatShapes(14, (index) =>
      transformShapes([drawSeed(0, -13), drawSeed(0, index % 2 ? -7 : -3)], 60, 32, (360 / 14) * index),
    ),
  ],
  burs: [
    drawStalk(18),
    ...repeatShapes(3, (index) => transformShapes(BUR, index % 2 ? 68 : 53, 18 + 23 * index)),
  ],
};
