import type { Confidence, LawnContext } from '@lawn/contract';
import { findGeneralBan } from '../herbicides/findings';
import { findHerbicides } from '../herbicides/herbicide-catalog';
import {
  selectHerbicides,
  type HerbicideOption,
  type HerbicideSelection,
} from '../herbicides/select-herbicides';

/** The part of a selection that the Treat card shows. */
export interface TreatmentOptions extends HerbicideSelection {
  /** Non-selective actives that are legal and on sale. They are absent from `avoid`. */
  spotOnly: HerbicideOption[];
}

/** True when `alternatives` cover every timing of `option`. */
export function hasAlternative(option: HerbicideOption, alternatives: readonly HerbicideOption[]): boolean {
  return option.timings.every((timing) => alternatives.some(({ timings }) => timings.includes(timing)));
}

function isSpotTreatment({ activeIngredient, causes }: HerbicideOption, isExemptFromBan: boolean): boolean {
  return (
    causes.every((cause) => cause === 'tolerance' || (cause === 'restriction' && isExemptFromBan)) &&
    findHerbicides(activeIngredient).some(({ spotTreatment }) => spotTreatment)
  );
}

export function selectTreatmentOptions(
  guideId: string,
  confidence: Confidence,
  lawnContext: LawnContext,
): TreatmentOptions {
  const selection = selectHerbicides({ taxonId: guideId, confidence, lawnContext });
  const usable = [...selection.recommended, ...selection.checkLabel];
  const isExemptFromBan = findGeneralBan(lawnContext)?.exemptGuideIds?.includes(guideId) ?? false;
  const spotOnly =
    confidence === 'low' ? [] : selection.avoid.filter((option) => isSpotTreatment(option, isExemptFromBan));
  // A reader with no alternative may import an unavailable active, so one that injures the lawn keeps its warning.
  const needsWarning = (option: HerbicideOption): boolean =>
    !option.causes.includes('availability') ||
    (option.causes.includes('tolerance') && !hasAlternative(option, usable));
  const avoid = selection.avoid.filter((option) => !spotOnly.includes(option) && needsWarning(option));
  return { ...selection, spotOnly, avoid };
}
