import {
  findSpeciesByScientificName,
  formatText,
  getTaxon,
  addRegionalName,
  sumProbabilitiesBy,
  collectHazards,
  type Guide,
  type Taxon,
} from '@lawn/agronomy';
import { isDanger, type LawnContext } from '@lawn/contract';
import type { Scan } from '@/database/records';
import { listScanCandidates } from '@/state/scan-guide';

const MIN_PROBABILITY = 0.02;
const FEATURE_COUNT = 2;

interface Alternative {
  taxon: Taxon;
  /** How to tell it from the named plant. */
  check: string;
}

function findDifference(guide: Guide, otherGuide: Guide): string | undefined {
  return guide.lookAlikes.find(({ scientificName }) => {
    const species = findSpeciesByScientificName(scientificName);
    return species.length > 0 && species.every((taxon) => taxon.guide === otherGuide);
  })?.difference;
}

function selectCheck(guide: Guide, namedGuide: Guide | undefined, mayBeDangerous: boolean): string {
  const difference = namedGuide && (findDifference(namedGuide, guide) ?? findDifference(guide, namedGuide));
  if (!mayBeDangerous) return difference ?? guide.handCheck;
  // A check written for harmless plants may have the user touch them.
  const isDangerousPair = [...guide.hazards, ...(namedGuide?.hazards ?? [])].some(isDanger);
  return (isDangerousPair && difference) || `${guide.features.slice(0, FEATURE_COUNT).join('. ')}.`;
}

/** Returns the plausible guides other than the scan's own, likeliest first. */
export function listAlternatives(scan: Scan, lawnContext: LawnContext): Alternative[] {
  const namedGuide = getTaxon(scan.taxonId)?.guide;
  const mayBeDangerous = [...scan.hazards, ...collectHazards(scan.taxonId, scan.candidates)].some(isDanger);
  return sumProbabilitiesBy(listScanCandidates(scan), ({ guide }) => guide)
    .filter(([guide, probability]) => guide !== namedGuide && probability >= MIN_PROBABILITY)
    .map(([guide]) => {
      const taxon = getTaxon(guide.species.length === 1 ? guide.species[0]!.id : guide.id)!;
      const check = formatText(selectCheck(guide, namedGuide, mayBeDangerous), lawnContext);
      return { taxon, check: addRegionalName(check, taxon, lawnContext.country) };
    });
}
