export interface ImageSize {
  width: number;
  height: number;
}

export const THUMBNAIL_LONG_EDGE_PIXELS = 320;

/** Scales a size down until neither edge exceeds `longEdge`. It never scales up. */
export function limitImageSize({ width, height }: ImageSize, longEdge: number): ImageSize {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
