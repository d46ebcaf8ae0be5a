import type { JpegImage } from '@/platform/photo-preparation';
import type { ColorName } from '@/ui';
import type { TextStyle } from './text-styles';

/** Lengths are in points, from the top left corner. */
export type Shape = { x: number; y: number } & (
  | { kind: 'rectangle'; width: number; height: number; color: ColorName }
  | { kind: 'image'; width: number; height: number; image: JpegImage }
  /** SVG path data, filled unless it has a `strokeWidth`. */
  | { kind: 'path'; data: string; scale: number; color: ColorName; strokeWidth?: number }
  /** One line, whose baseline is at `y`. */
  | { kind: 'text'; text: string; style: TextStyle }
);

export type TextShape = Extract<Shape, { kind: 'text' }>;

export interface PageSize {
  width: number;
  height: number;
}

/** A paginated report. A renderer only draws its shapes, in order. */
export interface PagedDocument extends PageSize {
  title: string;
  pages: Shape[][];
}

export const PAGE_MARGIN = 40;
