import {
  drawArea,
  drawBlade,
  drawLine,
  getEllipsePath,
  MATCHSTICK,
  transformShapes,
  repeatShapes,
  type Shape,
} from './shapes';

const PENCIL = [
  drawArea('M-9 0V-54H9V0z', 'highlight', 'soil'),
  drawLine('M-3 0V-54M3 0V-54', 'soil', 0.7),
  drawArea('M-9 -54L0 -76L9 -54z', 'straw', 'soil'),
  drawArea('M-3 -69L0 -76L3 -69z', 'soil', 'soil'),
];

function drawWidthComparison(bladeWidth: number, reference: Shape[]): Shape[] {
  return [...transformShapes([drawBlade(78, bladeWidth)], 45, 84), ...transformShapes(reference, 75, 84)];
}

export const BLADE_WIDTH_DRAWINGS = {
  needle: drawWidthComparison(1.4, MATCHSTICK),
  narrow: drawWidthComparison(5.5, MATCHSTICK),
  medium: drawWidthComparison(
    11,
    [-3, 3].flatMap((x) => transformShapes(MATCHSTICK, x, 0)),
  ),
  wide: drawWidthComparison(20, PENCIL),
};

export const LEAF_TIP_DRAWINGS = {
  pointed: [drawArea('M46 91Q48 45 60 5Q72 45 74 91z'), drawLine('M60 90V22')],
  boat: [
    drawArea('M-1 40H62Q90 40 108 22Q96 52 62 52H-1z', 'leafPale'),
    drawArea('M-1 52H62Q96 52 108 22Q110 68 66 68H-1z'),
  ],
  rounded: [drawArea('M42 91V30C42 8 78 8 78 30V91z'), drawLine('M60 90V16')],
};

/** A cut end, seen from above. */
function drawCrossSection(path: string): Shape[] {
  return [drawLine(path, 'leafDark', 7.5), drawLine(path, 'leaf', 5.5)];
}

export const VERNATION_DRAWINGS = {
  rolled: drawCrossSection(
    'M57 44a5 5 0 0 1 10 0a11 11 0 0 1 -22 0a17 17 0 0 1 34 0a23 23 0 0 1 -46 0a29 29 0 0 1 58 0',
  ),
  folded: drawCrossSection('M48 10Q42 55 60 80Q78 55 72 10'),
};

export const STEM_SHAPE_DRAWINGS = {
  triangular: [
    drawArea('M34 12L60 46V91H34z'),
    drawArea('M86 12L60 46V91H86z', 'leafDark'),
    drawArea('M34 12H86L60 46z', 'leafPale'),
  ],
  round_or_flat: [
    drawArea('M16 28V91H52V28zM68 28V91H106V28z'),
    drawArea(getEllipsePath(34, 28, 18, 15) + getEllipsePath(87, 28, 19, 5), 'leafPale'),
  ],
};

/** A stem with a blade bent back behind it. `detail` sits at their joint, at (60, 54). */
function drawCollar(detail: Shape[]): Shape[] {
  return [
    drawArea('M42 56Q32 28 34 -1H86Q88 28 78 56z'),
    drawLine('M48 0L51 50M60 0V50M72 0L69 50', 'leafDark', 0.6),
    drawArea('M42 54Q60 62 78 54L75 91H45z', 'leafPale'),
    ...detail,
  ];
}

function drawHairs(count: number, getPath: (index: number) => string): Shape[] {
  return repeatShapes(count, (index) => [
    drawLine(getPath(index), 'soil', 2),
    drawLine(getPath(index), 'white', 1.1),
  ]);
}

export const COLLAR_DRAWINGS = {
  auricles: drawCollar([
    drawArea('M42 48C22 54 36 76 66 72C50 70 40 62 47 56z', 'white', 'highlight'),
    drawArea('M78 48C98 54 84 82 54 80C70 76 80 62 73 56z', 'white', 'highlight'),
  ]),
  tall_membrane: drawCollar([drawArea('M43 55Q44 24 60 18Q76 24 77 55Q60 62 43 55z', 'white', 'highlight')]),
  short_membrane: drawCollar([drawArea('M42 55V50Q60 55 78 50V55Q60 62 42 55z', 'white', 'highlight')]),
  hairs: drawCollar(
    drawHairs(10, (index) => `M${44 + 3.5 * index} 57l${index - 4.5} ${index % 2 ? -17 : -20}`),
  ),
};

/** A wide blade that rises from (60, 91). */
const BROAD_BLADE = transformShapes([drawBlade(88, 34)], 60, 91);
const MIDRIB = drawLine('M60 90V10');

export const LEAF_UNDERSIDE_DRAWINGS = {
  glossy: [
    ...BROAD_BLADE,
    MIDRIB,
    drawLine('M51 82V48Q51 36 55 26M69 70V52', 'white', 4),
    drawArea('M90 14q2 11 12 13q-10 2 -12 13q-2 -11 -12 -13q10 -2 12 -13z', 'highlight', 'highlight'),
  ],
  dull: [...BROAD_BLADE, MIDRIB],
};

export const LEAF_VEIN_DRAWINGS = {
  ribbed: [
    ...BROAD_BLADE,
    ...repeatShapes(7, (index) =>
      drawLine(`M${47 + 4.33 * index} 90V48q0 -22 ${(3 - index) * 4} -41`, 'leafDark', 1.6),
    ),
  ],
  smooth: [...BROAD_BLADE, MIDRIB],
};

export const LEAF_HAIR_DRAWINGS = {
  none: [...BROAD_BLADE, MIDRIB],
  sparse: [...BROAD_BLADE, MIDRIB, ...drawHairs(4, (index) => `M44 ${86 - 7 * index}l-13 -5m45 5l13 -5`)],
  dense: [
    ...BROAD_BLADE,
    ...drawHairs(9, (index) => {
      const [y, offset] = [86 - 8 * index, Math.min(16, 34 - 3.2 * index)];
      return `M${60 - offset} ${y}l-10 -4M${60 + offset} ${y}l10 -4M56 ${y - 3}l-4 -5M64 ${y}l4 -5`;
    }),
  ],
};
