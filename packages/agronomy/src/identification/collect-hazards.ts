import type { Hazard, LawnContext } from '@lawn/contract';
import { getCommonName, getTaxon } from '../catalog/catalog';
import type { Guide } from '../catalog/schema';
import { formatText } from '../quantities/format-text';
import { resolveLocation } from '../regions/jurisdiction';
import { sumProbabilitiesBy, type CompactCandidate } from './candidates';

const PLAUSIBLE_DANGER_PROBABILITY = 0.02;

function listDangers(guide: Guide): Hazard[] {
  return guide.hazards.filter(({ severity }) => severity === 'danger');
}

/** Returns the hazards of the named plant and the dangers of its plausible alternatives, dangers first. */
export function collectHazards(
  taxonId: string | null,
  candidates: readonly CompactCandidate[],
  lawnContext?: LawnContext,
): Hazard[] {
  const location = resolveLocation(lawnContext);
  const namedGuide = getTaxon(taxonId)?.guide;
  const warnings = sumProbabilitiesBy(candidates, ({ guide }) => guide)
    .filter(
      ([guide, probability]) =>
        guide !== namedGuide && probability >= PLAUSIBLE_DANGER_PROBABILITY && listDangers(guide).length > 0,
    )
    .map(([guide]): Hazard => ({
      severity: 'danger',
      text: [
        `${getCommonName(guide, location.country)} cannot be ruled out.`,
        ...listDangers(guide).map(({ text }) => text),
      ].join(' '),
    }));
  return [...(namedGuide?.hazards ?? []), ...warnings]
    .sort((first, second) => Number(second.severity === 'danger') - Number(first.severity === 'danger'))
    .map(({ severity, text }) => ({ severity, text: formatText(text, location) }));
}
