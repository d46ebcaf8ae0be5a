import { getSeasonPeriod, seasonSchema, type Herbicide } from '@lawn/agronomy';
import { PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import { hasChemicalTerm } from '../composers/answer';
import { isDiagnosing, isDiagnosisCause } from '../composers/diagnosis';
import { listActives } from '../composers/herbicide-tolerance';
import { meetsCondition } from '../composers/passage';
import { countTopicMatches } from '../composers/plant-detail';
import { mentionsChildOrAnimal } from '../composers/safety';
import { getAskedMonth } from '../composers/timing';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import type { Conversation } from '../understanding/resolve-conversation';
import { isStatement, listThreadWords } from '../understanding/resolve-thread';
import { getSalience } from '../understanding/salience';
import { hasCue, splitWords } from '../understanding/words';
import { STRONG, WEAK } from './evidence';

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

const PROBLEM_TOPICS = ['diseases', 'insects', 'animals', 'alternatives'];

/** These presume that the user has a herbicide in mind. */
const SPRAYING_PASSAGES = new Set(
  PASSAGES.filter(({ id }) => hasChemicalTerm(id) || hasCue(splitWords(id), 'spraying')),
);

function isGrassChoice({ id }: Passage): boolean {
  return id.startsWith('grass-for-') || id === 'best-grass';
}

/** After advice to spray, "is it safe for dogs?" asks about the spray and not about the weed. */
export function isAfterChemicalAdvice({ history, question, previousAnswers }: Conversation): boolean {
  return history.length > 0 && question.plants.length === 0 && hasChemicalTerm(previousAnswers.at(-1) ?? '');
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

function getSeasonFit({ id }: Passage, seasons: readonly string[]): number {
  const season = seasons.length > 0 && seasonSchema.options.find((name) => id.split('-').includes(name));
  if (!season) return 0;
  return seasons.includes(season) ? WEAK / 2 : -STRONG;
}

/** For each wording of a passage, the longest part that `formatText` leaves unchanged. */
const FINGERPRINTS = new Map(
  PASSAGES.map((passage) => [
    passage,
    [passage, ...(passage.variants ?? [])].map(
      ({ answer }) =>
        answer.split(/\{.*?\}|autumn|\. /i).sort((first, second) => second.length - first.length)[0]!,
    ),
  ]),
);

function asksAboutSpraySafety({ history, question }: Conversation): boolean {
  return history.length > 0 && hasCue(question.words, 'spraying') && mentionsChildOrAnimal(question);
}

/** A follow-up is still about a disease or pest just named, but otherwise asks for something not yet said. */
function getRepetitionFit(passage: Passage, conversation: Conversation): number {
  const latestAnswer = conversation.history.length > 0 && conversation.previousAnswers.at(-1);
  if (!latestAnswer || !FINGERPRINTS.get(passage)!.some((text) => latestAnswer.includes(text))) return 0;
  const { topicWords } = conversation.question;
  if (PROBLEM_TOPICS.includes(passage.topic) && !asksAboutSpraySafety(conversation)) return STRONG + WEAK;
  return topicWords.length > 0 &&
    conversation.replies.length === 0 &&
    countTopicMatches(latestAnswer, conversation) === 0
    ? -WEAK
    : 0;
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

  const safetyPrior = asksAboutSpraySafety(conversation) ? 2 * STRONG : 0;
  const actives = listActives(conversation);
  const seasons = listSeasons(conversation);
  // A statement after a question only supplies details for it.
  const asksForGrass = hasCue(
    isStatement(conversation.question) ? threadWords : conversation.question.words,
    'grassChoice',
  );
  const asksForTime = hasCue(conversation.question.words, 'timing');

  return (passage) => {
    return (
      getRepetitionFit(passage, conversation) +
      getLawnFit(passage, conversation) +
      (passage.topic === 'pets-and-children' ? safetyPrior : 0) +
      (hasNoSeed && SOWING_PASSAGE_IDS.includes(passage.id) ? -Infinity : 0) +
      (asksForTime && passage.id.endsWith('-timing') ? WEAK : 0) +
      (asksForGrass && isGrassChoice(passage) ? STRONG : 0) +
      getHerbicideFit(passage, actives) +
      getSeasonFit(passage, seasons) +
      (SPRAYING_PASSAGES.has(passage) ? sprayingPrior : 0) +
      (isDiagnosisOpen && isDiagnosisCause(passage.id) ? STRONG : 0) -
      (isAboutTarget && !WEED_TOPICS.includes(passage.topic) ? STRONG : 0) -
      (isAboutTarget && SYMPTOM_TOPICS.includes(passage.topic) ? 2 * STRONG : 0)
    );
  };
}
