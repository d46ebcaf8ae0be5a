import type { UnclearReason } from '@lawn/contract';
import type { DecodedImage } from './decode-image';

export type QualityDefect = Exclude<UnclearReason, 'no_plant'>;

const MIN_SHORT_EDGE_PIXELS = 128;
/** A photo is dark when even its highlights are below this luma. */
const MIN_HIGHLIGHT_LUMA = 55;
/** A photo is overexposed when even its shadows are above this luma. */
const MAX_SHADOW_LUMA = 170;
const MIN_SHARPNESS = 0.15;

const TILE_GRID_SIZE = 4;
const COARSE_STEP = 4;
/** Keeps sensor noise in a featureless tile from counting as detail. */
const COARSE_ENERGY_FLOOR = 100;

function computeLuma({ pixels, width, height }: DecodedImage): Uint8Array {
  return new Uint8Array(width * height).map(
    (_, index) => (77 * pixels[3 * index]! + 150 * pixels[3 * index + 1]! + 29 * pixels[3 * index + 2]!) >> 8,
  );
}

/** Returns the mean squared second difference over `offset` array positions, for each tile. */
function computeTileEnergies(
  luma: Uint8Array,
  { width, height }: DecodedImage,
  offset: number,
): Float64Array {
  const energies = new Float64Array(TILE_GRID_SIZE ** 2);
  for (let row = COARSE_STEP; row < height - COARSE_STEP; row += 2) {
    const firstTileIndex = Math.floor((row * TILE_GRID_SIZE) / height) * TILE_GRID_SIZE;
    for (let column = COARSE_STEP; column < width - COARSE_STEP; column += 2) {
      const index = row * width + column;
      const difference = luma[index - offset]! - 2 * luma[index]! + luma[index + offset]!;
      energies[firstTileIndex + Math.floor((column * TILE_GRID_SIZE) / width)]! += difference ** 2;
    }
  }
  const sampleCount = luma.length / 4 / energies.length;
  return energies.map((energy) => energy / sampleCount);
}

/**
 * Returns the ratio of fine to coarse detail, which is independent of contrast. The sharpest tile
 * counts, so that a soft background passes, and the softest direction, so that camera shake fails.
 */
function measureSharpness(luma: Uint8Array, image: DecodedImage): number {
  const sharpnessByDirection = [1, image.width - 1, image.width, image.width + 1].map((offset) => {
    const coarseEnergies = computeTileEnergies(luma, image, COARSE_STEP * offset);
    const ratios = computeTileEnergies(luma, image, offset).map(
      (energy, index) => energy / (coarseEnergies[index]! + COARSE_ENERGY_FLOOR),
    );
    return Math.sqrt(Math.max(...ratios));
  });
  return Math.min(...sharpnessByDirection);
}

export function assessQuality(image: DecodedImage): QualityDefect | null {
  if (Math.min(image.width, image.height) < MIN_SHORT_EDGE_PIXELS) return 'too_small';
  const luma = computeLuma(image);
  const sortedLuma = luma.toSorted();
  if (sortedLuma[Math.floor(0.98 * luma.length)]! < MIN_HIGHLIGHT_LUMA) return 'dark';
  if (sortedLuma[Math.floor(0.02 * luma.length)]! > MAX_SHADOW_LUMA) return 'overexposed';
  return measureSharpness(luma, image) < MIN_SHARPNESS ? 'blurred' : null;
}
