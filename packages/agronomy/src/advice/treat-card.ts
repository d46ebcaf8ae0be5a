import type { Confidence, LawnContext } from '@lawn/contract';
import type { GrassGuide, WeedGuide } from '../catalog/schema';
import { findGeneralBan } from '../herbicides/findings';
import { formatGrassNames, resolveLawnGrasses } from '../herbicides/lawn-grasses';
import { isSyntheticActive } from '../herbicides/select-herbicides';
import { HERBICIDE_TIMINGS, listHerbicidePeriods } from '../herbicides/timing';
import { formatPeriods } from '../regions/format-periods';
import { createCard, type GuideCard, type GuideContent } from './guide-card';
import { buildHerbicideLists } from './herbicide-lists';
import { selectTreatmentOptions, type TreatmentOptions } from './treatment-options';

export const LOW_CONFIDENCE_TEXT =
  'We are not sure enough of this plant to suggest a weedkiller. Confirm what it is before you spray.';

function describeSelection(selection: TreatmentOptions, lawnContext: LawnContext): string {
  if (!selection.isLawnKnown) {
    return 'A weedkiller that suits one grass can kill another, so tell us your lawn’s grass to see which are safe on it.';
  }
  const lawn = `your lawn of ${formatGrassNames(resolveLawnGrasses(lawnContext), lawnContext.country)}`;
  const timings = [...selection.recommended, ...selection.checkLabel].flatMap((option) => option.timings);
  if (timings.includes('postEmergent')) return `We checked these active ingredients against ${lawn}.`;
  const nextStep = `${selection.spotOnly.length > 0 ? 'spot-treat or ' : ''}use the steps under Remove`;
  if (timings.length > 0) {
    return `Only a preventer can be spread over ${lawn}. For plants that are already up, ${nextStep}.`;
  }
  return [...selection.spotOnly, ...selection.avoid].some(({ causes }) => !causes.includes('availability'))
    ? `We know of no weedkiller for it that you can spread over ${lawn} now, so ${nextStep}.`
    : `We know of no such weedkiller on sale for home lawns in your country, so ${nextStep}.`;
}

function listActives({ control }: WeedGuide | GrassGuide): string[] {
  return HERBICIDE_TIMINGS.flatMap((timing) => control[timing]?.activeIngredients ?? []);
}

interface TreatmentDirections {
  /** The general ban that covers any of the guide's actives. */
  banReason?: string;
  /** `control.treat`, unless the ban leaves no way to follow it. */
  directions?: string;
}

export function selectTreatmentDirections(
  guide: WeedGuide | GrassGuide,
  lawnContext: LawnContext,
): TreatmentDirections {
  const { id, control } = guide;
  const actives = listActives(guide);
  const ban = findGeneralBan(lawnContext);
  if (!ban || !actives.some(isSyntheticActive)) return { directions: control.treat };
  const hasLegalTreatment =
    !actives.every(isSyntheticActive) || control.requiresContractor || ban.exemptGuideIds?.includes(id);
  return { banReason: ban.reason, directions: hasLegalTreatment ? control.treat : undefined };
}

function listParagraphs(guide: WeedGuide | GrassGuide, summary: string, lawnContext: LawnContext): string[] {
  const { banReason, directions } = selectTreatmentDirections(guide, lawnContext);
  if (!directions) return [`${banReason} Use the steps under Remove.`];
  if (listActives(guide).length === 0) return [directions];
  return banReason ? [banReason, directions, summary] : [directions, summary];
}

type Treatment = { card: GuideCard } & Pick<GuideContent, 'recommendedActiveIngredients' | 'sources'>;

export function buildTreatment(
  guide: WeedGuide | GrassGuide,
  confidence: Confidence,
  lawnContext: LawnContext,
): Treatment {
  const selection = selectTreatmentOptions(guide.id, confidence, lawnContext);
  const { recommended, checkLabel, spotOnly, avoid } = selection;
  const summary = confidence === 'low' ? LOW_CONFIDENCE_TEXT : describeSelection(selection, lawnContext);
  const card = createCard(
    {
      id: 'treat',
      section: guide.category === 'grass' ? 'removal' : 'main',
      paragraphs: listParagraphs(guide, summary, lawnContext),
      lists: buildHerbicideLists(selection, (timing) =>
        formatPeriods(listHerbicidePeriods(guide, timing, lawnContext)),
      ),
    },
    lawnContext,
  );
  return {
    card,
    recommendedActiveIngredients: recommended.map(({ activeIngredient }) => activeIngredient),
    sources: [...recommended, ...checkLabel, ...spotOnly, ...avoid].flatMap(({ sources }) => sources),
  };
}
