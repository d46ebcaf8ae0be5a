import { listPlausibleGrasses, resolveLawnGrasses } from '@lawn/agronomy';
import type { GrassChoice } from '@/components/grass-picker';
import type { Scan } from '@/database/records';
import { listScanCandidates } from '@/state/scan-guide';

/**
 * Returns the grasses that a lawn takes from `scan`, likeliest first: below High, every plausible one.
 * Returns null when they are unknown, as for an uncertain result that lists no candidates.
 */
export function getScanGrassChoice(scan: Scan): GrassChoice | null {
  const isCertain = scan.confidence === 'high';
  if (scan.category !== 'grass' || (!isCertain && scan.candidates.length === 0)) return null;
  const plausibleGrasses = listPlausibleGrasses({ ...scan, candidates: listScanCandidates(scan) });
  const grasses =
    plausibleGrasses.length > 0
      ? plausibleGrasses
      : resolveLawnGrasses({ grassScientificNames: [scan.scientificName ?? ''] });
  if (grasses.length === 0) return null;
  return { grassTaxonIds: grasses.map(({ id }) => id), isGrassConfirmed: isCertain && grasses.length === 1 };
}

/** True when `choice` would tell the lawn nothing new. */
export function isChoiceRecorded(lawn: GrassChoice, choice: GrassChoice): boolean {
  const isInLawn = (id: string): boolean => lawn.grassTaxonIds.includes(id);
  if (lawn.isGrassConfirmed) return isInLawn(choice.grassTaxonIds[0]!);
  return !choice.isGrassConfirmed && choice.grassTaxonIds.every(isInLawn);
}

export function mergeGrassChoices(first: GrassChoice, second: GrassChoice): GrassChoice {
  return {
    grassTaxonIds: [...new Set([...first.grassTaxonIds, ...second.grassTaxonIds])],
    isGrassConfirmed: first.isGrassConfirmed && second.isGrassConfirmed,
  };
}
