import type { CompactCandidate } from './candidates';

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumProbabilities(candidates: readonly CompactCandidate[]): number {
  return sumBy(candidates, ({ probability }) => probability);
}

export function scaleProbabilities(
  candidates: readonly CompactCandidate[],
  getFactor: (taxonId: string) => number,
): CompactCandidate[] {
  return candidates.map(({ taxonId, probability }) => ({
    taxonId,
    probability: probability * getFactor(taxonId),
  }));
}
