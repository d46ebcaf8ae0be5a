import { getTaxon } from '../catalog/catalog';
import type { CompactCandidate } from '../identification/candidates';
import type { Interpretation } from '../identification/interpret-candidates';
import { selectNextQuestion } from './select-next-question';
import { isKeySpecies, isProbablyGrassLike } from './trait-catalog';

interface NarrowDownQuery extends Pick<Interpretation, 'taxonId' | 'category' | 'confidence'> {
  candidates: readonly CompactCandidate[];
}

/** True for a grass or grass-like result below High for which the key has at least one question. */
export function canNarrowDown({ taxonId, category, confidence, candidates }: NarrowDownQuery): boolean {
  if (confidence === 'high') return false;
  const isNamedInKey = getTaxon(taxonId)?.guide.species.some(({ id }) => isKeySpecies(id));
  const isGrassLike = isNamedInKey || (category !== 'other' && isProbablyGrassLike(candidates));
  return isGrassLike && selectNextQuestion(candidates, {}) !== undefined;
}
