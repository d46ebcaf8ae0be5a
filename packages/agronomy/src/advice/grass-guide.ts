import type { Confidence, LawnContext } from '@lawn/contract';
import type { GrassGuide } from '../catalog/schema';
import { formatGrassNames, isLawnKnown, resolveLawnGrasses } from '../herbicides/lawn-grasses';
import { listFertilizerRules } from '../regions/fertilizer-rules';
import { formatCareFigures, getCareTargets } from './care-targets';
import {
  CARE_TOPICS,
  convertCardsToCare,
  createCard,
  type CareTopic,
  type GuideCard,
  type GuideContent,
} from './guide-card';
import { buildRecognitionLists } from './recognition-lists';
import { buildTreatment } from './treat-card';

/** Care that harms no turf grass. */
export const GENERAL_CARE: Record<CareTopic, string> = {
  watering:
    'Water when the grass turns blue-grey or footprints stay visible. Soak it once or twice a week, early in the morning, rather than a little every day.',
  fertilizing:
    'Feed lightly, only while the grass is growing strongly, keeping the nitrogen in each feed to {2.45 g/m2}. Never feed a dormant or drought-stressed lawn, and skip weed-and-feed until you are sure of the grass.',
  mowing:
    'Keep the blade sharp and never cut off more than a third of the height at once. If in doubt, mow higher: cutting too low does far more harm.',
};

const FEEDING_SEASON_TEXTS: Record<GrassGuide['growthSeason'], string> = {
  cool: 'Give most of it in autumn, and none in summer heat.',
  warm: 'Start in late spring, once the lawn is fully green, and stop by the end of summer.',
};

/** Adds the feeding season when `grasses` agree on it. */
function getSharedCare(grasses: readonly GrassGuide[]): Record<CareTopic, string> {
  const [growthSeason, ...otherSeasons] = new Set(grasses.map((grass) => grass.growthSeason));
  if (!growthSeason || otherSeasons.length > 0) return GENERAL_CARE;
  return {
    ...GENERAL_CARE,
    fertilizing: `${FEEDING_SEASON_TEXTS[growthSeason]} ${GENERAL_CARE.fertilizing}`,
  };
}

interface GrassResult {
  /** Undefined for turf that has no species name. */
  guide?: GrassGuide;
  plausibleGrasses: GrassGuide[];
  confidence: Confidence;
}

function buildAboutCards(
  { guide, plausibleGrasses, confidence }: GrassResult,
  lawnContext: LawnContext,
): GuideCard[] {
  const { country } = lawnContext;
  const grassNames = formatGrassNames(plausibleGrasses, country, 'or');
  const paragraphs = [
    ...(confidence === 'low' && plausibleGrasses.length > 1
      ? [
          `This could be ${grassNames}, so the care above is what is safe for all of them.${guide ? ` The rest of this card describes ${formatGrassNames([guide], country)}.` : ''}`,
        ]
      : []),
    ...(guide ? [guide.summary] : []),
  ];
  if (paragraphs.length === 0) return [];
  return [
    createCard(
      { id: 'about', paragraphs, lists: guide && buildRecognitionLists(guide, country) },
      lawnContext,
    ),
  ];
}

/** Undefined unless the grass is foreign to a known lawn. */
function buildRemoval(
  { guide, plausibleGrasses, confidence }: GrassResult,
  lawnContext: LawnContext,
): Omit<GuideContent, 'care'> | undefined {
  const lawnGrasses = resolveLawnGrasses(lawnContext);
  if (!guide || !isLawnKnown(lawnContext) || lawnGrasses.some(({ id }) => id === guide.id)) return undefined;
  const plausibleLawnGrasses = lawnGrasses.filter((grass) => plausibleGrasses.includes(grass));
  const introduction =
    plausibleLawnGrasses.length > 0
      ? `This could also be your own ${formatGrassNames(plausibleLawnGrasses, lawnContext.country, 'or')}, so make sure before you remove any.`
      : `Your lawn is ${formatGrassNames(lawnGrasses, lawnContext.country)}. If this grass has moved in and you do not want it, here is how to get it out.`;
  const { card, ...treatment } = buildTreatment(guide, confidence, lawnContext);
  const paragraphs = [introduction, guide.control.remove];
  return {
    ...treatment,
    cards: [createCard({ id: 'remove', section: 'removal', paragraphs }, lawnContext), card],
  };
}

export function buildGrassContent(result: GrassResult, lawnContext: LawnContext): GuideContent {
  const { guide, plausibleGrasses, confidence } = result;
  const trustedGuide = confidence === 'low' ? undefined : guide;
  const grasses = trustedGuide ? [trustedGuide] : plausibleGrasses;
  const targets = grasses.length > 0 ? getCareTargets(grasses, lawnContext) : undefined;
  const figures = targets && formatCareFigures(targets, lawnContext.units);
  const fertilizerRules = listFertilizerRules(lawnContext);
  const ruleItems = fertilizerRules.map(({ text }) => ({ text }));
  const careCards = CARE_TOPICS.map((id) =>
    createCard(
      {
        id,
        figure: figures?.[id],
        paragraphs: [(trustedGuide?.care ?? getSharedCare(grasses))[id]],
        lists: id === 'fertilizing' ? [{ title: 'Local rules', tone: 'caution', items: ruleItems }] : [],
      },
      lawnContext,
    ),
  );
  const removal = buildRemoval(result, lawnContext);
  const cards = [...careCards, ...buildAboutCards(result, lawnContext), ...(removal?.cards ?? [])];
  return {
    cards,
    care: {
      ...convertCardsToCare(cards),
      mowHeightMinMm: targets?.mowHeightMm.min ?? null,
      mowHeightMaxMm: targets?.mowHeightMm.max ?? null,
    },
    recommendedActiveIngredients: removal?.recommendedActiveIngredients ?? [],
    sources: [...grasses, ...fertilizerRules, removal].flatMap((part) => part?.sources ?? []),
  };
}
