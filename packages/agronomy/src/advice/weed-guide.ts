import type { Confidence, LawnContext } from '@lawn/contract';
import type { WeedGuide } from '../catalog/schema';
import { isLawnKnown, resolveLawnGrasses } from '../herbicides/lawn-grasses';
import { formatCareFigures, getCareTargets } from './care-targets';
import { GENERAL_CARE } from './grass-guide';
import {
  CARE_TOPICS,
  CONTROL_TOPICS,
  convertCardsToCare,
  createCard,
  type GuideCard,
  type GuideContent,
} from './guide-card';
import { READ_LABEL_TEXT } from './herbicide-lists';
import { buildRecognitionLists } from './recognition-lists';
import { buildTreatment, LOW_CONFIDENCE_TEXT } from './treat-card';

const UNNAMED_WEED_PARAGRAPHS = {
  identify: [
    'We could not name this weed. Take a close, sharp photo of one plant, with a flower or seed head if it has one.',
  ],
  remove: [
    'Wear gloves, since some weeds sting or irritate the skin. Lift it with its roots while the soil is moist, before it sets seed.',
  ],
  treat: [LOW_CONFIDENCE_TEXT, READ_LABEL_TEXT],
};

/** The figures are those of the lawn's own grass, because dense turf is the prevention. */
function buildPreventionCards(prevention: WeedGuide['prevention'], lawnContext: LawnContext): GuideCard[] {
  const figures = isLawnKnown(lawnContext)
    ? formatCareFigures(getCareTargets(resolveLawnGrasses(lawnContext), lawnContext), lawnContext.units)
    : undefined;
  return CARE_TOPICS.map((id) =>
    createCard(
      { id, section: 'prevention', figure: figures?.[id], paragraphs: [prevention[id]] },
      lawnContext,
    ),
  );
}

export function buildWeedContent(
  guide: WeedGuide,
  confidence: Confidence,
  lawnContext: LawnContext,
): GuideContent {
  const treatment = buildTreatment(guide, confidence, lawnContext);
  const lists = buildRecognitionLists(guide, lawnContext.country);
  const cards = [
    createCard({ id: 'identify', paragraphs: [guide.identify, guide.cause], lists }, lawnContext),
    createCard({ id: 'remove', paragraphs: [guide.control.remove] }, lawnContext),
    treatment.card,
    ...(guide.keep ? [createCard({ id: 'keep', paragraphs: [guide.keep] }, lawnContext)] : []),
    ...buildPreventionCards(guide.prevention, lawnContext),
  ];
  return {
    cards,
    care: convertCardsToCare(cards),
    recommendedActiveIngredients: treatment.recommendedActiveIngredients,
    sources: [...guide.sources, ...treatment.sources],
  };
}

export function buildUnnamedWeedContent(lawnContext: LawnContext): GuideContent {
  const cards = [
    ...CONTROL_TOPICS.map((id) => createCard({ id, paragraphs: UNNAMED_WEED_PARAGRAPHS[id] }, lawnContext)),
    ...buildPreventionCards(GENERAL_CARE, lawnContext),
  ];
  return { cards, care: convertCardsToCare(cards), recommendedActiveIngredients: [], sources: [] };
}
