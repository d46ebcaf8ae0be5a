import {
  capitalizeText,
  formatGrassNames,
  formatQuantity,
  getCareTargets,
  listFertilizerRules,
  type GrassGuide,
  type MetricUnit,
  type Range,
} from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { hasCue } from '../understanding/words';
import { formatBullets, formatCapitalizedName, formatName, joinSentences, type Composer } from './answer';
import { composePassage, getPassage } from './passage';
import { describeAskedMonth, formatTiming } from './timing';

interface LawnFacts {
  /** The first grass of a mix, whose care text stands for the lawn. */
  grass: GrassGuide;
  names: string;
  height: string;
  water: string;
  nitrogen: string;
}

const SHADE_VERDICTS: Record<GrassGuide['shadeTolerance'], string> = {
  poor: 'does not cope with shade: it needs at least 6 hours of direct sun a day, and thins out with less',
  fair: 'copes with light shade, given about 4 to 6 hours of direct sun a day',
  good: 'is one of the best grasses for shade, though it still needs about 4 hours of sun a day',
};

function createGrassComposer(
  listParagraphs: (facts: LawnFacts, conversation: Conversation) => string[],
): Composer {
  return (conversation) => {
    const { grasses, lawnContext } = conversation;
    const [grass] = grasses;
    if (!grass) return undefined;
    const targets = getCareTargets(grasses, lawnContext);
    const formatRange = (range: Range, unit: MetricUnit): string =>
      `**${formatQuantity({ ...range, unit }, lawnContext.units)}**`;
    const facts = {
      grass,
      names: formatGrassNames(grasses, lawnContext.country),
      height: formatRange(targets.mowHeightMm, 'mm'),
      water: formatRange(targets.weeklyWaterMm, 'mm'),
      nitrogen: formatRange(targets.annualNitrogenGramsPerM2, 'g/m2'),
    };
    return {
      paragraphs: listParagraphs(facts, conversation),
      sources: grasses.flatMap(({ sources }) => sources),
      isRewritable: true,
    };
  };
}

function isShaded({ question, lawnContext }: Conversation): boolean {
  return lawnContext.sunExposure === 'shade' || hasCue(question.words, 'shade');
}

/** Undefined when the climate of the lawn is unknown. */
function suitsClimate(
  { species }: GrassGuide,
  { lawnContext: { climate } }: Conversation,
): boolean | undefined {
  return climate && species.some(({ climates }) => climates.includes(climate));
}

function describeClimateMismatch(grass: GrassGuide, conversation: Conversation): string {
  const problem =
    grass.growthSeason === 'warm'
      ? 'it stays brown for much of the year, and cold winters can kill it'
      : 'long, hot summers thin it or kill it';
  return suitsClimate(grass, conversation) === false
    ? `${formatCapitalizedName(grass, conversation)} is a poor choice for your climate: ${problem}.`
    : '';
}

function listLocalRules({ lawnContext }: Conversation): string[] {
  return listFertilizerRules(lawnContext).map(({ text }) => text);
}

export const composeGrassMowing = createGrassComposer(({ grass, names, height }, conversation) => [
  joinSentences(
    `Mow ${names} at ${height}${isShaded(conversation) ? ', and at the top of that range or a little higher in shade' : ''}.`,
    grass.care.mowing,
    !grass.care.mowing.includes('a third') && 'Never take off more than a third at once.',
  ),
]);

export const composeGrassWatering = createGrassComposer(({ grass, names, water }, conversation) => [
  joinSentences(
    hasCue(listThreadWords(conversation), 'youngGrass') &&
      'New seed or turf needs water every day until it has rooted, so what follows is for later.',
    isShaded(conversation) && 'Water shaded grass less often than the rest, because it dries more slowly.',
    `Give ${names} about ${water} of water a week in summer, rain included, in one or two deep morning soakings.`,
    grass.care.watering,
  ),
]);

export const composeGrassFeeding = createGrassComposer(({ grass, names, nitrogen }, conversation) => [
  joinSentences(
    `Give ${names} ${nitrogen} of nitrogen a year, split between feeds in ${formatTiming(grass.feedingPeriods, conversation, 'and')}.`,
    grass.care.fertilizing,
  ),
  ...listLocalRules(conversation),
]);

export const composeGrassFeedingTime = createGrassComposer(({ grass, names, nitrogen }, conversation) => [
  joinSentences(
    describeAskedMonth(conversation, grass.feedingPeriods),
    `Feed ${names} in ${formatTiming(grass.feedingPeriods, conversation, 'and')}, and only while it is green and growing.`,
    grass.care.fertilizing,
    `Over the year, aim for ${nitrogen} of nitrogen.`,
  ),
  ...listLocalRules(conversation),
]);

export const composeGrassShade = createGrassComposer((_, conversation) => [
  joinSentences(
    ...conversation.grasses
      .slice(0, 3)
      .map(
        (grass) => `${formatCapitalizedName(grass, conversation)} ${SHADE_VERDICTS[grass.shadeTolerance]}.`,
      ),
    'In shade, mow higher, water and feed less, and thin the branches above. Where there is too little sun, mulch or a ground cover does better.',
  ),
]);

const composeEstablishment = createGrassComposer(({ grass }, conversation) => {
  const { periods, seedGramsPerM2, text } = grass.establishment;
  return [
    describeClimateMismatch(grass, conversation),
    joinSentences(
      describeAskedMonth(conversation, periods),
      `The best time to ${seedGramsPerM2 ? 'sow' : 'plant'} ${formatName(grass, conversation)} is ${formatTiming(periods, conversation)}.`,
      text,
    ),
  ];
});

/** Sowing ryegrass into a warm-season grass is winter overseeding, which has its own season. */
export const composeGrassPlanting: Composer = (conversation) => {
  const { grasses } = conversation;
  if (new Set(grasses.map(({ growthSeason }) => growthSeason)).size < 2)
    return composeEstablishment(conversation);
  const hasRyegrass = grasses.some(({ id }) => id.endsWith('ryegrass'));
  return composePassage(getPassage(hasRyegrass ? 'winter-overseeding' : 'mixing-grasses'), conversation);
};

export const composeGrassOverview = createGrassComposer(({ grass, height, water }, conversation) => [
  describeClimateMismatch(grass, conversation),
  `${formatCapitalizedName(grass, conversation)} is ${grass.summary.charAt(0).toLowerCase()}${grass.summary.slice(1)}`,
  `It is a ${grass.growthSeason}-season grass with ${grass.shadeTolerance} shade tolerance. It is mown at ${height} and needs about ${water} of water a week in summer.`,
]);

export const composeGrassCare = createGrassComposer(
  ({ grass, names, height, water, nitrogen }, conversation) => [
    `${capitalizeText(names)} will do well on three habits:`,
    formatBullets([
      `Mow at ${height}, never taking more than a third.`,
      `Water deeply, about ${water} a week in summer, rain included.`,
      `Feed in ${formatTiming(grass.feedingPeriods, conversation, 'and')}, with ${nitrogen} of nitrogen over the year.`,
    ]),
  ],
);
