import {
  applyRegionalPrior,
  buildCareGuide,
  getCommonName,
  getLowestConfidence,
  getTaxon,
  interpretCandidates,
  resolveLocation,
  SPECIES_TAXA,
  sumGrassLikeProbability,
  type Interpretation,
} from '@lawn/agronomy';
import type { Candidate, Confidence, IdentifyResponse, LawnContext } from '@lawn/contract';
import { ARTIFICIAL_TURF, isPlantAbsent, type Distribution } from './classifier';
import type { Evidence } from './fuse-views';

const MIN_CANDIDATE_COUNT = 10;
const MIN_CANDIDATE_PROBABILITY = 5e-4;
/** From this probability of a grass-like plant, the device may re-rank every turf grass. */
const MIN_GRASS_LIKE_PROBABILITY = 0.1;
const MIN_ARTIFICIAL_TURF_PROBABILITY = 0.55;
const MIN_PATCHY_PROBABILITY = 0.6;

function isTurf({ taxonId }: Candidate): boolean {
  return getTaxon(taxonId)!.guide.category === 'grass';
}

function selectCandidates(distribution: Distribution, lawnContext?: LawnContext): Candidate[] {
  const { country } = resolveLocation(lawnContext);
  const species = SPECIES_TAXA.map((taxon) => ({
    taxonId: taxon.id,
    commonName: getCommonName(taxon, country),
    scientificName: taxon.scientificName,
    probability: distribution.get(taxon.id) ?? 0,
  }));
  const ranked = applyRegionalPrior(species, lawnContext);
  const mayBeGrass = sumGrassLikeProbability(ranked) >= MIN_GRASS_LIKE_PROBABILITY;
  return ranked.filter(
    (candidate, index) =>
      index < MIN_CANDIDATE_COUNT ||
      candidate.probability >= MIN_CANDIDATE_PROBABILITY ||
      (mayBeGrass && isTurf(candidate)),
  );
}

/** Returns undefined when the photo probably shows a living plant. */
function interpretNonPlant(distribution: Distribution): Interpretation | undefined {
  const isArtificial = distribution.get(ARTIFICIAL_TURF)! >= MIN_ARTIFICIAL_TURF_PROBABILITY;
  if (!isArtificial && !isPlantAbsent(distribution)) return undefined;
  const commonName = isArtificial ? 'Artificial turf' : 'No plant found';
  return { taxonId: null, commonName, scientificName: null, category: 'other', confidence: 'low' };
}

/** The regional prior is not calibrated, so it may choose the name and lower the band, but never raise the band. */
function limitConfidence({ taxonId, confidence }: Interpretation, distribution: Distribution): Confidence {
  const withoutLocation = interpretCandidates(selectCandidates(distribution));
  return getTaxon(withoutLocation.taxonId)?.guide === getTaxon(taxonId)?.guide
    ? getLowestConfidence(confidence, withoutLocation.confidence)
    : 'low';
}

export function buildResponse(
  { distribution, patchyProbability, defect }: Evidence,
  lawnContext?: LawnContext,
): IdentifyResponse {
  const candidates = selectCandidates(distribution, lawnContext);
  const nonPlant = interpretNonPlant(distribution);
  const interpretation = nonPlant ?? interpretCandidates(candidates, lawnContext);
  // The probabilities are calibrated on clear photos only.
  const confidence = defect ? 'low' : limitConfidence(interpretation, distribution);
  const { features, care, hazards, recommendedActiveIngredients } = buildCareGuide({
    ...interpretation,
    confidence,
    candidates,
    lawnContext,
  });
  const unclearReason = defect ?? (nonPlant ? 'no_plant' : null);
  const isPatchy =
    !defect && interpretation.category === 'grass' && patchyProbability >= MIN_PATCHY_PROBABILITY;
  return {
    ...interpretation,
    confidence,
    unclearPhoto: unclearReason !== null,
    unclearReason,
    features,
    care,
    candidates,
    hazards,
    recommendedActiveIngredients,
    lawnCondition: isPatchy ? 'patchy' : null,
  };
}
