import { isDanger, LIMITS, type Category } from '@lawn/contract';
import type { CompactCandidate } from '../identification/candidates';
import { collectHazards } from '../identification/collect-hazards';
import { isProbablyGrassLike } from './trait-catalog';

interface ViewQuery {
  category: Category;
  candidates: readonly CompactCandidate[];
}

/** The second and third view for each kind of plant. */
const VIEWS = {
  dangerous: [
    'Without touching the plant, zoom in on one whole leaf and the stem it joins.',
    'Stand back and take the whole plant, with any flowers or berries. Do not touch it.',
  ],
  turf: [
    'Get close to a few uncut blades at the edge of the lawn, with a seed head if there is one.',
    'Pull up one shoot with any runner attached, and take it close up on a plain surface.',
  ],
  grassLike: [
    'Take a seed head close up. If there is none, show where a blade meets the stem.',
    'Take the whole clump from the side, down to where the stems leave the soil.',
  ],
  broadleaf: [
    'Take a flower or seed head close up. If there is none, fill the picture with a few leaves.',
    'Take the whole plant from the side, showing how the leaves join the stem.',
  ],
};

function selectViews({ category, candidates }: ViewQuery): string[] {
  if (collectHazards(null, candidates).some(isDanger)) return VIEWS.dangerous;
  if (category === 'grass') return VIEWS.turf;
  return isProbablyGrassLike(candidates) ? VIEWS.grassLike : VIEWS.broadleaf;
}

/** Returns the instruction for the next photo, or undefined once `photoCount` reaches the limit of a scan. */
export function suggestNextView(query: ViewQuery, photoCount: number): string | undefined {
  return photoCount < LIMITS.photosPerScan ? selectViews(query)[photoCount - 1] : undefined;
}
