import {
  drawArea,
  drawBlade,
  drawLine,
  drawSoil,
  drawTuft,
  getEllipsePath,
  MATCHSTICK,
  transformShapes,
  repeatShapes,
  type DrawingColor,
  type Shape,
} from './shapes';

const GROUND_Y = 52;

function drawRootedTuft(x: number, height: number): Shape[] {
  return [
    drawLine(`M${x} ${GROUND_Y}l-8 12m8 -12l-2 16m2 -16l5 14`, 'straw', 0.8),
    ...drawTuft(x, GROUND_Y, height),
  ];
}

const SURFACE_RUNNER = drawLine('M20 50Q40 42 60 50Q80 42 100 50', 'highlight', 3.5);
const UNDERGROUND_RUNNER = drawLine('M20 54Q22 76 44 76H80Q100 76 100 54M48 76Q60 74 60 54', 'white', 3.5);
const SPREADING_PLANT = [
  drawSoil(GROUND_Y),
  ...drawRootedTuft(20, 40),
  ...drawRootedTuft(60, 30),
  ...drawRootedTuft(100, 22),
];

const BULB = [
  ...[-12, 12, 0].flatMap((degrees) => transformShapes([drawBlade(48, 3.5)], 0, -26, degrees)),
  drawLine('M0 0l-8 6m8 -6v7m0 -7l8 6', 'straw'),
  drawArea('M-3 -28C-3 -20 -14 -18 -14 -9C-14 4 14 4 14 -9C14 -18 3 -20 3 -28z', 'white', 'highlight'),
  drawLine('M-1 -22Q-9 -10 -4 -2M1 -22Q9 -10 4 -2', 'highlight', 0.7),
];

export const RUNNER_DRAWINGS = {
  none: [drawSoil(GROUND_Y), ...drawRootedTuft(34, 42), ...drawRootedTuft(86, 42)],
  surface: [...SPREADING_PLANT, SURFACE_RUNNER],
  underground: [...SPREADING_PLANT, UNDERGROUND_RUNNER],
  both: [...SPREADING_PLANT, SURFACE_RUNNER, UNDERGROUND_RUNNER],
  bulb: [drawSoil(GROUND_Y), ...transformShapes(BULB, 60, 80)],
};

const SNOWFLAKE = repeatShapes(3, (index) =>
  transformShapes([drawLine('M-9 0H9M-8 -3l3 3l-3 3M8 -3l-3 3l3 3', 'ice', 1.4)], 100, 16, 60 * index),
);

function drawWinterLawn(tuftXs: number[], fill?: DrawingColor, stroke?: DrawingColor): Shape[] {
  return [...SNOWFLAKE, ...tuftXs.flatMap((x) => drawTuft(x, 75, 42, fill, stroke)), drawSoil(74)];
}

export const WINTER_COLOR_DRAWINGS = {
  green: drawWinterLawn([12, 36, 60, 84, 108]),
  brown: drawWinterLawn([12, 36, 60, 84, 108], 'straw', 'soil'),
  absent: [...drawWinterLawn([4, 116]), drawLine('M46 73l-9 -3m9 3l8 -4M72 73l-7 -3m7 3l10 -2', 'straw', 2)],
};

function drawRunnerComparison(width: number): Shape[] {
  return [
    ...drawTuft(34, 44, 26),
    ...drawTuft(86, 44, 26),
    drawLine('M8 46H112', 'highlight', width),
    ...transformShapes(MATCHSTICK, 26, 70, 90),
  ];
}

export const RUNNER_THICKNESS_DRAWINGS = { thin: drawRunnerComparison(3), thick: drawRunnerComparison(10) };

/** `listAngles` gives the direction of each leaf at a node. */
function drawRunnerNodes(listAngles: (nodeIndex: number) => number[]): Shape[] {
  return [
    drawLine('M4 45H116', 'highlight', 3.5),
    ...repeatShapes(4, (index) => [
      ...listAngles(index).flatMap((degrees) =>
        transformShapes([drawBlade(38, 7)], 14 + 27 * index, 45, degrees),
      ),
      drawArea(getEllipsePath(14 + 27 * index, 45, 4), 'highlight', 'soil'),
    ]),
  ];
}

export const RUNNER_LEAF_DRAWINGS = {
  opposite: drawRunnerNodes(() => [25, 155]),
  alternate: drawRunnerNodes((nodeIndex) => [nodeIndex % 2 ? 155 : 25]),
};

const PRESSURE_ARROW = drawLine('M60 5V24m-8 -8l8 8l8 -8', 'highlight', 3);

export const STIFFNESS_DRAWINGS = {
  soft: [
    ...repeatShapes(6, (index) =>
      drawArea(`M${10 + 13 * index} 81c-2 -46 22 -48 34 -26c-14 -14 -30 -10 -28 26z`),
    ),
    drawSoil(80),
    PRESSURE_ARROW,
  ],
  stiff: [
    ...repeatShapes(9, (index) => transformShapes([drawBlade(52, 5)], 20 + 10 * index, 81, 2 * index - 8)),
    drawSoil(80),
    PRESSURE_ARROW,
  ],
};

function drawShoots(baseColor: DrawingColor): Shape[] {
  const shoot = [
    ...[-24, 24, 0].flatMap((degrees) => transformShapes([drawBlade(40, 7)], 0, -32, degrees)),
    drawLine('M0 0l-8 8m8 -8v10m0 -10l8 8', 'straw'),
    drawArea('M-5 -34h10V-20H-5z'),
    drawArea('M-5 -22h10V-4a5 5 0 0 1 -10 0z', baseColor),
  ];
  return [...transformShapes(shoot, 42, 77, -6), ...transformShapes(shoot, 78, 77, 6)];
}

export const BASE_COLOR_DRAWINGS = { red: drawShoots('red'), pale: drawShoots('white') };

const ONION_WITH_SCENT = [
  ...transformShapes(BULB, 46, 79),
  ...repeatShapes(3, (index) => drawLine(`M${70 + 9 * index} 64q-6 -8 0 -16t0 -16`, 'highlight', 2)),
];

export const SMELL_DRAWINGS = {
  onion: ONION_WITH_SCENT,
  none: [...ONION_WITH_SCENT, drawLine(`${getEllipsePath(60, 45, 41)}M31 16L89 74`, 'red', 4)],
};
