import { getSeasonPeriod, seasonSchema, type Herbicide } from '@lawn/agronomy';
import { PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import { hasChemicalTerm } from '../composers/answer';
import { isDiagnosing, isDiagnosisCause } from '../composers/diagnosis';
import { listActives } from '../composers/herbicide-tolerance';
import { meetsCondition } from '../composers/passage';
import { getAskedMonth } from '../composers/timing';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import type { Conversation } from '../understanding/resolve-conversation';
import { isStatement, listThreadWords } from '../understanding/resolve-thread';
import { getSalience } from '../understanding/salience';
import { hasCue, splitWords } from '../understanding/words';
import { STRONG, WEAK } from './evidence';
import { createThreadPrior, isAfterChemicalAdvice } from './thread-prior';

/** The passage topics that can answer a question about a particular weed. */
export const WEED_TOPICS = [
  'weed-control',
  'home-remedies',
  'pesticide-safety',
  'pets-and-children',
  'alternatives',
  'moss-and-fungi',
];

/** A weed that the user points at already explains the symptoms. */
const SYMPTOM_TOPICS = ['diseases', 'symptoms'];

/** Advice for a spray that acts through the leaves, which is wrong for a pre-emergent. */
const FOLIAR_PASSAGE_IDS = [
  'spraying-and-rain',
  'spraying-season',
  'spraying-in-cold',
  'mowing-around-spraying',
  'herbicide-speed',
  'herbicide-failure',
];

const SOWING_PASSAGE_IDS = ['overseeding', 'sowing-a-lawn', 'seeding-rate', 'scattering-seed'];

/** These presume that the user has a herbicide in mind. */
const SPRAYING_PASSAGES = new Set(
  PASSAGES.filter(({ id }) => hasChemicalTerm(id) || hasCue(splitWords(id), 'spraying')),
);

function isGrassChoice({ id }: Passage): boolean {
  return id.startsWith('grass-for-') || id === 'best-grass';
}

const TITLE_ACTIVES = new Map(
  PASSAGES.map(({ id, title }) => [
    id,
    recognizeHerbicides(splitWords(`${id} ${title}`)).flatMap(({ actives }) => actives),
  ]),
);

function getHerbicideFit({ id }: Passage, actives: readonly Herbicide[]): number {
  if (actives.length === 0) return 0;
  if (FOLIAR_PASSAGE_IDS.includes(id) && actives.every(({ kind }) => kind === 'pre_emergent'))
    return -Infinity;
  const titleActives = TITLE_ACTIVES.get(id)!;
  if (titleActives.length === 0) return 0;
  return titleActives.some((active) => actives.includes(active)) ? STRONG : -Infinity;
}

/** Lists the seasons that the question names, and that of its month in the user's hemisphere. */
function listSeasons(conversation: Conversation): string[] {
  const month = getAskedMonth(conversation);
  return [
    ...conversation.latest.times.flatMap(({ season }) => season ?? []),
    ...(month ? getSeasonPeriod(month, conversation.lawnContext.country).split('_').slice(1) : []),
  ];
}

/** A season counts for more when it is the whole of a follow-up: "even in winter?". */
function getSeasonFit({ id }: Passage, seasons: readonly string[], { replies }: Conversation): number {
  const season = seasons.length > 0 && seasonSchema.options.find((name) => id.split('-').includes(name));
  if (!season) return 0;
  if (!seasons.includes(season)) return -STRONG;
  return replies.length > 0 ? STRONG : WEAK / 2;
}

function getLawnFit({ typicalOf }: Passage, conversation: Conversation): number {
  if (!typicalOf) return 0;
  if (meetsCondition(typicalOf, conversation)) return WEAK;
  const isKnown = typicalOf.region ? conversation.lawnContext.country : conversation.grasses.length > 0;
  return isKnown ? -WEAK : 0;
}

/** Returns a function that scores what the conversation, apart from its wording, says for a passage. */
export function createPassagePrior(conversation: Conversation): (passage: Passage) => number {
  const isAboutTarget = getSalience('target', conversation) === 'focus';
  const isDiagnosisOpen = isDiagnosing(conversation);

  const threadWords = listThreadWords(conversation);
  const isAboutSpraying =
    isAfterChemicalAdvice(conversation) ||
    hasCue(threadWords, 'spraying') ||
    hasCue(threadWords, 'chemical') ||
    conversation.herbicides.length > 0;
  // "What if it rains?" after the treatment for a weed asks about that treatment.
  const followUpPrior = isAboutTarget && isAfterChemicalAdvice(conversation) ? STRONG : 0;
  const sprayingPrior = isAboutSpraying ? followUpPrior : -STRONG;
  const hasNoSeed =
    conversation.grasses.length > 0 &&
    conversation.grasses.every(({ establishment }) => !establishment.seedGramsPerM2);

  const actives = listActives(conversation);
  const seasons = listSeasons(conversation);
  // A statement after a question only supplies details for it.
  const asksForGrass = hasCue(
    isStatement(conversation.question) ? threadWords : conversation.question.words,
    'grassChoice',
  );
  const getThreadFit = createThreadPrior(conversation);
  const asksForTime = hasCue(conversation.question.words, 'timing');

  return (passage) => {
    return (
      getThreadFit(passage) +
      getLawnFit(passage, conversation) +
      (hasNoSeed && SOWING_PASSAGE_IDS.includes(passage.id) ? -Infinity : 0) +
      (asksForTime && passage.id.endsWith('-timing') ? WEAK : 0) +
      (asksForGrass && isGrassChoice(passage) ? STRONG : 0) +
      getHerbicideFit(passage, actives) +
      getSeasonFit(passage, seasons, conversation) +
      (SPRAYING_PASSAGES.has(passage) ? sprayingPrior : 0) +
      (isDiagnosisOpen && isDiagnosisCause(passage.id) ? STRONG : 0) -
      (isAboutTarget && !WEED_TOPICS.includes(passage.topic) ? STRONG : 0) -
      (isAboutTarget && SYMPTOM_TOPICS.includes(passage.topic) ? 2 * STRONG : 0)
    );
  };
}
