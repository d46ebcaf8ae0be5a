import {
  applyTraitAnswers,
  buildCardsFromCare,
  buildCareGuide,
  collectHazards,
  getCommonName,
  getLowestConfidence,
  getTaxon,
  interpretCandidates,
  type BuiltCareGuide,
  type Interpretation,
} from '@lawn/agronomy';
import { isDanger, type LawnContext } from '@lawn/contract';
import type { Scan } from '@/database/records';

/** Returns the name that `country` uses for the scan's plant. */
export function getScanName(
  { taxonId, commonName }: Pick<Scan, 'taxonId' | 'commonName'>,
  country?: string | null,
): string {
  const taxon = getTaxon(taxonId);
  return taxon ? getCommonName(taxon, country ?? undefined) : commonName;
}

/** Returns the candidates of the photos, re-ranked by the user's answers. */
export function listScanCandidates({
  candidates,
  traitAnswers,
}: Pick<Scan, 'candidates' | 'traitAnswers'>): Scan['candidates'] {
  return Object.keys(traitAnswers).length > 0 ? applyTraitAnswers(candidates, traitAnswers) : candidates;
}

/** Returns the name and band that the photos and the answers give together. */
export function interpretScan(scan: Scan, lawnContext: LawnContext): Interpretation {
  const interpretation = interpretCandidates(listScanCandidates(scan), lawnContext);
  if (Object.values(scan.traitAnswers).some(Boolean)) return interpretation;
  // The server may have given a lower band than the candidates imply, and the key is offered only below High.
  const maxConfidence = scan.unclearPhoto ? 'low' : 'medium';
  const { confidence } = scan.replacedIdentification ?? scan;
  return {
    ...interpretation,
    confidence: getLowestConfidence(interpretation.confidence, confidence, maxConfidence),
  };
}

/** True for an unclear photo or a Low result, until the user names the plant. */
export function isScanUncertain({ isUserChosen, unclearPhoto, confidence }: Scan): boolean {
  return !isUserChosen && (unclearPhoto || confidence === 'low');
}

/** Builds today's advice for a scan. The result screen, the chat and the PDF all call it, so they agree. */
export function buildScanGuide(scan: Scan, lawnContext: LawnContext): BuiltCareGuide {
  const { taxonId, category, confidence, features, care } = scan;
  const photoHazards = collectHazards(taxonId, scan.candidates, lawnContext);
  const isInCatalog = taxonId ? getTaxon(taxonId) : category !== 'other' && scan.candidates.length > 0;
  if (!isInCatalog) {
    const cards = buildCardsFromCare(care, category, lawnContext.units);
    const hazards = scan.hazards.length > 0 ? scan.hazards : photoHazards;
    return { features, hazards, cards, care, recommendedActiveIngredients: [], sources: [] };
  }
  // A received danger that the catalog cannot reproduce is about a plant that only the server knows.
  const isCatalogSufficient =
    photoHazards.some(isDanger) && scan.candidates.every((candidate) => getTaxon(candidate.taxonId));
  const receivedDangers = scan.hazards.filter(
    (hazard) =>
      !isCatalogSufficient && isDanger(hazard) && !photoHazards.some(({ text }) => text === hazard.text),
  );
  return buildCareGuide({
    taxonId,
    category,
    confidence,
    candidates: listScanCandidates(scan),
    lawnContext,
    // The hazards follow the photos, so that neither an answer nor a correction hides a danger.
    hazards: [...receivedDangers, ...photoHazards],
  });
}
