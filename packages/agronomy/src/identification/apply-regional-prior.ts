import { climateSchema, type LawnContext } from '@lawn/contract';
import { getTaxon } from '../catalog/catalog';
import type { Species } from '../catalog/schema';
import { getDefaultClimate } from '../regions/countries';
import { resolveLocation } from '../regions/jurisdiction';
import { getRegion } from '../regions/region';
import { sumProbabilities } from './arithmetic';
import type { CompactCandidate } from './candidates';

/** Above zero, because plants spread and the location may only be the phone's locale. */
const ABSENT_SPECIES_WEIGHT = 0.05;
const WEIGHT_PER_PREVALENCE_LEVEL = 0.6;
const WEIGHT_PER_CLIMATE_ZONE = 0.3;

/** The classifier already weights a species by its highest prevalence, so the weight is relative to that. */
function getPrevalenceWeight({ prevalence }: Species, lawnContext: LawnContext): number {
  const region = getRegion(resolveLocation(lawnContext).country);
  if (!region) return 1;
  if (prevalence[region] === 0) return ABSENT_SPECIES_WEIGHT;
  return WEIGHT_PER_PREVALENCE_LEVEL ** (Math.max(...Object.values(prevalence)) - prevalence[region]);
}

function getClimateWeight({ climates }: Species, lawnContext: LawnContext): number {
  const climate = lawnContext.climate ?? getDefaultClimate(lawnContext);
  if (!climate) return 1;
  const zones = climateSchema.options;
  const distances = climates.map((zone) => Math.abs(zones.indexOf(zone) - zones.indexOf(climate)));
  return WEIGHT_PER_CLIMATE_ZONE ** Math.min(...distances);
}

/**
 * Moves probability towards the species that grow in the lawn's region and climate, and sorts the
 * result, best first. The total is unchanged: a location says nothing about plants outside the catalog.
 */
export function applyRegionalPrior<Item extends CompactCandidate>(
  candidates: readonly Item[],
  lawnContext: LawnContext = {},
): Item[] {
  const weighted = candidates.map((candidate) => {
    const species = getTaxon(candidate.taxonId)?.species;
    const weight = species
      ? getPrevalenceWeight(species, lawnContext) * getClimateWeight(species, lawnContext)
      : 1;
    return { ...candidate, probability: candidate.probability * weight };
  });
  const scale = sumProbabilities(candidates) / (sumProbabilities(weighted) || 1);
  return weighted
    .map((candidate) => ({ ...candidate, probability: Math.min(1, candidate.probability * scale) }))
    .sort((first, second) => second.probability - first.probability);
}
