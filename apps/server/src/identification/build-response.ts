import {
  buildCareGuide,
  getCommonName,
  interpretCandidates,
  resolveLocation,
  SPECIES_TAXA,
} from '@lawn/agronomy';
import type { Candidate, IdentifyResponse, LawnContext } from '@lawn/contract';
import type { QualityDefect } from './assess-quality';
import { ARTIFICIAL_TURF, NO_PLANT, type Distribution } from './classifier';

export function buildResponse(
  distribution: Distribution,
  defect: QualityDefect | null,
  lawnContext?: LawnContext,
): IdentifyResponse {
  const { country } = resolveLocation(lawnContext);
  const candidates: Candidate[] = SPECIES_TAXA.map((taxon) => ({
    taxonId: taxon.id,
    commonName: getCommonName(taxon, country),
    scientificName: taxon.scientificName,
    probability: Math.min(1, distribution.get(taxon.id) ?? 0),
  }))
    .sort((first, second) => second.probability - first.probability)
    .filter(({ probability }, index) => index < 10 || probability > 5e-4);
  const isNoPlant = distribution.get(NO_PLANT)! + distribution.get(ARTIFICIAL_TURF)! > 0.5;
  const interpretation = isNoPlant
    ? { ...interpretCandidates([]), commonName: 'No plant found' }
    : interpretCandidates(candidates, lawnContext);
  if (defect) interpretation.confidence = 'low';
  const { features, care, hazards, recommendedActiveIngredients } = buildCareGuide({
    ...interpretation,
    candidates,
    lawnContext,
  });
  const unclearReason = defect ?? (isNoPlant ? 'no_plant' : null);
  return {
    ...interpretation,
    unclearPhoto: unclearReason !== null,
    unclearReason,
    features,
    care,
    candidates,
    hazards,
    recommendedActiveIngredients,
    lawnCondition: null,
  };
}
