import { getTaxon } from '../catalog/catalog';
import { isGrassLike, sumGrassLikeProbability, type CompactCandidate } from '../identification/candidates';
import type { Interpretation } from '../identification/interpret-candidates';
import { selectNextQuestion } from './select-next-question';
import { isProbablyGrassLike } from './trait-catalog';

interface NarrowDownQuery extends Pick<Interpretation, 'taxonId' | 'category' | 'confidence'> {
  candidates: readonly CompactCandidate[];
  unclearPhoto?: boolean;
}

/** A grass in an unfamiliar view is often named "Other plant". */
const MIN_UNNAMED_GRASS_PROBABILITY = 0.15;

/** True for a grass or grass-like result below High for which the key has at least one question. */
export function canNarrowDown({
  taxonId,
  category,
  confidence,
  candidates,
  unclearPhoto,
}: NarrowDownQuery): boolean {
  if (confidence === 'high') return false;
  const guide = getTaxon(taxonId)?.guide;
  const mayBeInCatalog =
    category !== 'other' ||
    (!unclearPhoto && sumGrassLikeProbability(candidates) >= MIN_UNNAMED_GRASS_PROBABILITY);
  const isCoveredByKey = (guide && isGrassLike(guide)) || (mayBeInCatalog && isProbablyGrassLike(candidates));
  return isCoveredByKey && selectNextQuestion(candidates, {}) !== undefined;
}
