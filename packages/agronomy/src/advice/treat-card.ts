import type { Confidence, LawnContext } from '@lawn/contract';
import type { GrassGuide, WeedGuide } from '../catalog/schema';
import { formatGrassNames, resolveLawnGrasses } from '../herbicides/lawn-grasses';
import { selectHerbicides, type HerbicideSelection } from '../herbicides/select-herbicides';
import { HERBICIDE_TIMINGS, listHerbicidePeriods } from '../herbicides/timing';
import { formatPeriods } from '../regions/format-periods';
import { createCard, type GuideCard, type GuideContent } from './guide-card';
import { buildHerbicideLists } from './herbicide-lists';

export const LOW_CONFIDENCE_TEXT =
  'We are not sure enough of this plant to suggest a weedkiller. Confirm what it is before you spray.';

function describeSelection(
  selection: HerbicideSelection,
  confidence: Confidence,
  lawnContext: LawnContext,
): string {
  if (confidence === 'low') return LOW_CONFIDENCE_TEXT;
  if (!selection.isLawnKnown) {
    return 'A weedkiller that suits one grass can kill another, so tell us your lawn’s grass to see which are safe on it.';
  }
  const grassNames = formatGrassNames(resolveLawnGrasses(lawnContext), lawnContext.country);
  if (selection.recommended.length + selection.checkLabel.length > 0) {
    return `We checked these active ingredients against your lawn of ${grassNames}.`;
  }
  return selection.avoid.some(({ causes }) => !causes.includes('availability'))
    ? `We know of no weedkiller for it that you can spread over your lawn of ${grassNames} now, so start with the steps under Remove.`
    : 'We know of no such weedkiller on sale for home lawns in your country, so use the steps under Remove.';
}

type Treatment = { card: GuideCard } & Pick<GuideContent, 'recommendedActiveIngredients' | 'sources'>;

export function buildTreatment(
  guide: WeedGuide | GrassGuide,
  confidence: Confidence,
  lawnContext: LawnContext,
): Treatment {
  const { control } = guide;
  const fullSelection = selectHerbicides({ taxonId: guide.id, confidence, lawnContext });
  const { recommended, checkLabel } = fullSelection;
  // An active that the reader cannot buy is worth a warning only if it injures the lawn.
  const avoid = fullSelection.avoid.filter(
    ({ causes }) => causes.includes('tolerance') || !causes.includes('availability'),
  );
  const selection = { ...fullSelection, avoid };
  const hasHerbicides = HERBICIDE_TIMINGS.some((timing) => control[timing]);
  const card = createCard(
    {
      id: 'treat',
      section: guide.category === 'grass' ? 'removal' : 'main',
      paragraphs: [
        control.treat,
        ...(hasHerbicides ? [describeSelection(selection, confidence, lawnContext)] : []),
      ],
      lists: buildHerbicideLists(selection, (timing) =>
        formatPeriods(listHerbicidePeriods(guide, timing, lawnContext)),
      ),
    },
    lawnContext,
  );
  return {
    card,
    recommendedActiveIngredients: recommended.map(({ activeIngredient }) => activeIngredient),
    sources: [...recommended, ...checkLabel, ...avoid].flatMap(({ sources }) => sources),
  };
}
