import { LIGHT_COLORS } from '@/ui';
import { isolateDirection } from '../layout/font-set';
import type { TextStyle } from '../layout/text-styles';

/** 288 dots per inch. */
const PIXELS_PER_POINT = 4;

/** Lengths are in points. */
export interface TextBitmap {
  pngDataUri: string;
  /** `x` and `y` locate the bottom left corner from the start of the baseline, with `y` upwards. */
  bounds: { x: number; y: number; width: number; height: number };
  advance: number;
}

let sharedContext: CanvasRenderingContext2D | undefined;

function getContext({ font, size, color }: TextStyle): CanvasRenderingContext2D {
  sharedContext ??= document.createElement('canvas').getContext('2d', { willReadFrequently: true })!;
  sharedContext.font = `${size * PIXELS_PER_POINT}px ${font}, sans-serif`;
  sharedContext.fillStyle = LIGHT_COLORS[color];
  return sharedContext;
}

export function measureCanvasText(text: string, style: TextStyle): number {
  return getContext(style).measureText(text).width / PIXELS_PER_POINT;
}

/** Draws `text` with the browser's fonts, as the app's screens show it. */
export function rasterizeText(text: string, style: TextStyle): TextBitmap {
  const line = isolateDirection(text);
  const context = getContext(style);
  const metrics = context.measureText(line);
  const left = Math.ceil(metrics.actualBoundingBoxLeft) + 1;
  const ascent = Math.ceil(metrics.actualBoundingBoxAscent) + 1;
  const { canvas } = context;
  canvas.width = left + Math.ceil(metrics.actualBoundingBoxRight) + 1;
  canvas.height = ascent + Math.ceil(metrics.actualBoundingBoxDescent) + 1;
  // Resizing a canvas resets its font and colour.
  getContext(style).fillText(line, left, ascent);
  return {
    pngDataUri: canvas.toDataURL(),
    bounds: {
      x: -left / PIXELS_PER_POINT,
      y: (ascent - canvas.height) / PIXELS_PER_POINT,
      width: canvas.width / PIXELS_PER_POINT,
      height: canvas.height / PIXELS_PER_POINT,
    },
    advance: metrics.width / PIXELS_PER_POINT,
  };
}
