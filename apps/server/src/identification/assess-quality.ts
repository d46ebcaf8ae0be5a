import type { UnclearReason } from '@lawn/contract';
import type { DecodedImage } from './decode-image';

export type QualityDefect = Exclude<UnclearReason, 'no_plant'>;

const MIN_SHORT_EDGE_PIXELS = 64;
const MIN_PIXEL_COUNT = 128 ** 2;

/** Shadows and highlights are the 2nd and 98th percentiles of luma, from 0 to 255. */
const MIN_HIGHLIGHT_LUMA = 65;
const MAX_SHADOW_LUMA = 170;
const MAX_MEDIAN_LUMA = 220;
/** A well-exposed plant on white paper has darker shadows than this, and few clipped colours. */
const MAX_SHADOW_LUMA_ON_WHITE = 125;
const MAX_CLIPPED_COLOR_FRACTION = 0.1;
/** Below this range of luma an image is blank, and has no detail that could be blurred. */
const MIN_LUMA_RANGE = 3;

/** Defocus softens every direction; camera shake softens one direction far more than the others. */
const MIN_SHARPNESS = 0.135;
const MIN_DIRECTIONAL_SHARPNESS = 0.22;
const MIN_SHARPNESS_RATIO = 0.55;

const TILE_GRID_SIZE = 4;
const COARSE_STEP = 4;
/** These keep sensor and compression noise in a featureless tile from counting as detail. */
const NOISE_ENERGY = 2;
const MIN_COARSE_ENERGY = 200;

function computeLuma({ pixels, width, height }: DecodedImage): Uint8Array {
  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    luma[index] = (77 * pixels[3 * index]! + 150 * pixels[3 * index + 1]! + 29 * pixels[3 * index + 2]!) >> 8;
  }
  return luma;
}

function measureTones(luma: Uint8Array): { shadow: number; median: number; highlight: number } {
  const counts = new Uint32Array(256);
  for (let index = 0; index < luma.length; index++) counts[luma[index]!]!++;
  for (let level = 1; level < counts.length; level++) counts[level]! += counts[level - 1]!;
  const findQuantile = (fraction: number): number =>
    counts.findIndex((count) => count >= fraction * luma.length);
  return { shadow: findQuantile(0.02), median: findQuantile(0.5), highlight: findQuantile(0.98) };
}

/** Returns the fraction of pixels that are clipped in green but are not white, as overexposed foliage is. */
function measureClippedColor({ pixels }: DecodedImage): number {
  let count = 0;
  for (let index = 0; index < pixels.length; index += 3) {
    if (pixels[index + 1]! >= 250 && Math.min(pixels[index]!, pixels[index + 2]!) < 230) count++;
  }
  return count / (pixels.length / 3);
}

/** Returns the mean squared second difference over `offset` array positions, for each tile. */
function computeTileEnergies(
  luma: Uint8Array,
  { width, height }: DecodedImage,
  offset: number,
): Float64Array {
  // An odd stride samples every position within JPEG's 8-pixel blocks.
  const stride = 3;
  const energies = new Float64Array(TILE_GRID_SIZE ** 2);
  for (let row = COARSE_STEP + 1; row < height - COARSE_STEP - 1; row += stride) {
    const firstTileIndex = Math.floor((row * TILE_GRID_SIZE) / height) * TILE_GRID_SIZE;
    for (let column = COARSE_STEP; column < width - COARSE_STEP; column += stride) {
      const index = row * width + column;
      const difference = luma[index - offset]! - 2 * luma[index]! + luma[index + offset]!;
      energies[firstTileIndex + Math.floor((column * TILE_GRID_SIZE) / width)]! += difference * difference;
    }
  }
  const sampleCount = luma.length / stride ** 2 / energies.length;
  return energies.map((energy) => energy / sampleCount);
}

/**
 * Returns, for each of four directions, the ratio of fine to coarse detail, which is independent of
 * contrast. The sharpest tile counts, so that a soft background passes.
 */
function measureSharpness(luma: Uint8Array, image: DecodedImage): number[] {
  return [1, image.width - 1, image.width, image.width + 1].map((offset) => {
    const coarseEnergies = computeTileEnergies(luma, image, COARSE_STEP * offset);
    const ratios = computeTileEnergies(luma, image, offset).map(
      (energy, index) => (energy - NOISE_ENERGY) / (coarseEnergies[index]! + MIN_COARSE_ENERGY),
    );
    return Math.sqrt(Math.max(0, ...ratios));
  });
}

function isBlurred(luma: Uint8Array, image: DecodedImage): boolean {
  const sharpnessByDirection = measureSharpness(luma, image);
  const directionalThreshold = Math.min(
    MIN_DIRECTIONAL_SHARPNESS,
    MIN_SHARPNESS_RATIO * Math.max(...sharpnessByDirection),
  );
  return Math.min(...sharpnessByDirection) < Math.max(MIN_SHARPNESS, directionalThreshold);
}

export function assessQuality(image: DecodedImage): QualityDefect | null {
  const { width, height } = image;
  if (Math.min(width, height) < MIN_SHORT_EDGE_PIXELS || width * height < MIN_PIXEL_COUNT) return 'too_small';
  const luma = computeLuma(image);
  const { shadow, median, highlight } = measureTones(luma);
  if (highlight < MIN_HIGHLIGHT_LUMA) return 'dark';
  const isOverexposed =
    median > MAX_MEDIAN_LUMA
      ? shadow > MAX_SHADOW_LUMA_ON_WHITE || measureClippedColor(image) > MAX_CLIPPED_COLOR_FRACTION
      : shadow > MAX_SHADOW_LUMA;
  if (isOverexposed) return 'overexposed';
  return highlight - shadow >= MIN_LUMA_RANGE && isBlurred(luma, image) ? 'blurred' : null;
}
