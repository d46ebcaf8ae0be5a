import { findSpeciesByScientificName, formatList, type GrassGuide, type Guide } from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { listComparedPlants } from '../understanding/salience';
import { hasCue } from '../understanding/words';
import {
  formatBullets,
  formatCapitalizedName,
  formatName,
  joinSentences,
  listDangers,
  type Answer,
  type Composer,
} from './answer';

const SHADE_RANKS: Record<GrassGuide['shadeTolerance'], number> = { poor: 0, fair: 1, good: 2 };

function findDifference(guide: Guide, other: Guide): string | undefined {
  return guide.lookAlikes.find(({ scientificName }) =>
    findSpeciesByScientificName(scientificName).some((taxon) => taxon.guide === other),
  )?.difference;
}

function describeAdvantages(
  grass: GrassGuide,
  other: GrassGuide,
  conversation: Conversation,
): string | undefined {
  const advantages = [
    grass.growthSeason !== other.growthSeason &&
      (grass.growthSeason === 'warm' ? 'stands more heat' : 'stays green in cooler weather'),
    grass.annualNitrogenGramsPerM2.max < other.annualNitrogenGramsPerM2.max && 'needs less feeding',
    grass.weeklyWaterMm < other.weeklyWaterMm && 'uses less water',
    SHADE_RANKS[grass.shadeTolerance] > SHADE_RANKS[other.shadeTolerance] && 'copes better with shade',
  ].filter((advantage) => advantage !== false);
  return advantages.length > 0
    ? `${formatCapitalizedName(grass, conversation)} ${formatList(advantages)}.`
    : undefined;
}

export function comparePlants(first: Guide, second: Guide, conversation: Conversation): Answer {
  const sources = [first.sources[0]!, second.sources[0]!];
  const formatItems = (describe: (guide: Guide) => string): string =>
    formatBullets(
      [first, second].map((guide) => `**${formatCapitalizedName(guide, conversation)}:** ${describe(guide)}`),
    );
  if (
    first.category === 'grass' &&
    second.category === 'grass' &&
    !hasCue(conversation.question.words, 'identity')
  ) {
    const advantages = joinSentences(
      describeAdvantages(first, second, conversation),
      describeAdvantages(second, first, conversation),
    );
    return {
      paragraphs: [advantages, formatItems((guide) => (guide === first ? first : second).summary)],
      sources,
      isRewritable: true,
    };
  }
  const lead = `${formatCapitalizedName(first, conversation)} and ${formatName(second, conversation)} are different plants.`;
  const dangers = [first, second].flatMap(listDangers);
  return {
    paragraphs: [
      joinSentences(lead, findDifference(first, second) ?? findDifference(second, first), dangers[0]),
      formatItems(({ features }) => `${features.slice(0, 3).join('. ')}.`),
    ],
    sources,
  };
}

export const composePlantComparison: Composer = (conversation) => {
  const [first, second] = listComparedPlants(conversation);
  if (!first || !second || !hasCue(listThreadWords(conversation), 'comparison')) return undefined;
  return comparePlants(first, second, conversation);
};
