import { isDanger, type Hazard, type LawnContext } from '@lawn/contract';
import { findSpeciesByScientificName, getCommonName, getTaxon } from '../catalog/catalog';
import type { Guide } from '../catalog/schema';
import { formatText } from '../quantities/format-text';
import { resolveLocation } from '../regions/jurisdiction';
import { sumBy } from './arithmetic';
import { getGenus, sumProbabilitiesBy, type CompactCandidate } from './candidates';

const PLAUSIBLE_DANGER_PROBABILITY = 0.025;
/** The share of a plant's probability that counts for a dangerous look-alike of its own genus. */
const CLOSE_RELATIVE_SHARE = 0.2;
const MAX_WARNING_COUNT = 3;

function listDangers(guide: Guide): Hazard[] {
  return guide.hazards.filter(isDanger);
}

/** A photo cannot be trusted to separate such relatives, as hogweed from giant hogweed. */
function listCloseRelatives({ taxonId, probability }: CompactCandidate): CompactCandidate[] {
  const taxon = getTaxon(taxonId);
  if (!taxon || listDangers(taxon.guide).length > 0) return [];
  return taxon.guide.lookAlikes
    .filter((lookAlike) => getGenus(lookAlike) === getGenus(taxon))
    .flatMap(({ scientificName }) => findSpeciesByScientificName(scientificName))
    .map(({ id }) => ({ taxonId: id, probability: CLOSE_RELATIVE_SHARE * probability }));
}

function listPlausibleDangerousGuides(candidates: readonly CompactCandidate[], namedGuide?: Guide): Guide[] {
  const alternatives = sumProbabilitiesBy(
    [...candidates, ...candidates.flatMap(listCloseRelatives)],
    ({ guide }) => guide,
  ).filter(([guide]) => guide !== namedGuide && listDangers(guide).length > 0);
  // Similar dangerous plants split their probability, so the first warning depends on the sum.
  if (sumBy(alternatives, ([, probability]) => probability) < PLAUSIBLE_DANGER_PROBABILITY) return [];
  return alternatives
    .filter(([, probability], index) => index === 0 || probability >= PLAUSIBLE_DANGER_PROBABILITY)
    .slice(0, MAX_WARNING_COUNT)
    .map(([guide]) => guide);
}

/** Returns the hazards of the named plant and the dangers of its plausible alternatives, dangers first. */
export function collectHazards(
  taxonId: string | null,
  candidates: readonly CompactCandidate[],
  lawnContext?: LawnContext,
): Hazard[] {
  const location = resolveLocation(lawnContext);
  const namedGuide = getTaxon(taxonId)?.guide;
  const warnings = listPlausibleDangerousGuides(candidates, namedGuide).map((guide): Hazard => {
    const dangerText = listDangers(guide)
      .map(({ text }) => text)
      .join(' ');
    return {
      severity: 'danger',
      text: `${getCommonName(guide, location.country)} cannot be ruled out. ${dangerText}`,
    };
  });
  return [...(namedGuide?.hazards ?? []), ...warnings]
    .sort((first, second) => Number(isDanger(second)) - Number(isDanger(first)))
    .map(({ severity, text }) => ({ severity, text: formatText(text, location) }));
}
