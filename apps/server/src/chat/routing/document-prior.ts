import { formatText, type Guide } from '@lawn/agronomy';
import { PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import { hasChemicalTerm, listDangers, takeSentences } from '../composers/answer';
import { isDiagnosing, isDiagnosisCause } from '../composers/diagnosis';
import { getVerdict, isNonSelective, listActives } from '../composers/herbicide-tolerance';
import { meetsCondition } from '../composers/passage';
import { FEATURE_LIST_HEADING } from '../composers/plant-facts';
import { getPrevalence } from '../composers/prevalence';
import type { Document, Intent } from '../retrieval/documents';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import { isStatement, listThreadWords } from '../understanding/resolve-thread';
import { hasCue, hasPhrase, splitWords, type Cue } from '../understanding/words';

/** Score offsets for weak and strong evidence. The runner-up usually trails a right match by about 0.1. */
const WEAK = 0.03;
const STRONG = 0.06;

/** The passage topics that can answer a question about a particular weed. */
const WEED_TOPICS = [
  'weed-control',
  'home-remedies',
  'pesticide-safety',
  'pets-and-children',
  'alternatives',
  'moss-and-fungi',
];

const PROBLEM_TOPICS = ['diseases', 'insects', 'animals', 'alternatives'];

/** These presume that the user has a herbicide in mind. */
const SPRAYING_PASSAGES = new Set(
  PASSAGES.filter(({ id }) => hasChemicalTerm(id) || hasCue(splitWords(id), 'spraying')),
);

/** A passage with one of these words in its id presumes a subject that the thread should mention. */
const PRESUMED_SUBJECTS: [cue: Cue, idWords: string[]][] = [
  ['fertilizer', ['fertilizer', 'feed', 'feeding']],
  ['seed', ['seed', 'seeding']],
  ['sod', ['sod']],
];

function isGrassChoice({ id }: Passage): boolean {
  return id.startsWith('grass-for-') || id === 'best-grass';
}

/** After advice to spray, "is it safe for dogs?" asks about the spray and not about the weed. */
function isAfterChemicalAdvice({ history, question, previousAnswers }: Conversation): boolean {
  return history.length > 0 && question.plants.length === 0 && hasChemicalTerm(previousAnswers.at(-1) ?? '');
}

/** Advice on how to apply a herbicide is moot when the lawn must not have it. */
function isRuledOut(conversation: Conversation): boolean {
  return (
    listActives(conversation).length > 0 &&
    !isNonSelective(conversation) &&
    conversation.grasses.length > 0 &&
    getVerdict(conversation).verdict === 'avoid'
  );
}

function getHerbicideFit({ id, title }: Passage, conversation: Conversation): number {
  const actives = listActives(conversation);
  const titleActives =
    actives.length > 0
      ? recognizeHerbicides(splitWords(`${id} ${title}`)).flatMap((mention) => mention.actives)
      : [];
  if (titleActives.length === 0) return 0;
  return titleActives.some((active) => actives.includes(active)) ? STRONG : -Infinity;
}

function getIntentPrior({ id, subject }: Intent, conversation: Conversation): number {
  if (id === 'diagnosis' && getSalience('target', conversation) === 'focus') return -2 * STRONG;
  if (subject === 'none') return 0;
  const salience = getSalience(subject, conversation);
  if (salience === 'absent') return -Infinity;
  // Users name their grass in questions of every kind, and someone who has sprayed is past asking whether to.
  const { question, scan } = conversation;
  const namesGrass = question.plants.some(({ role }) => role === 'lawn');
  if (subject === 'grass')
    return (namesGrass || scan?.guide?.category === 'grass') && question.topicWords.length <= 2
      ? WEAK
      : -WEAK;
  if (id === 'herbicideVerdict' && !namesGrass && question.topicWords.length > 1 && !isRuledOut(conversation))
    return -WEAK;
  // The control answer includes a little of most other answers about a weed, so it wins a near tie.
  if (id === 'weedControl' && salience === 'focus') return STRONG + WEAK / 2;
  if (id === 'plantHazard' && isAfterChemicalAdvice(conversation) && question.words.includes('safe'))
    return -2 * STRONG;
  // A further observation after a list of features is still about identity.
  if (
    id === 'plantIdentity' &&
    isStatement(question) &&
    conversation.previousAnswers.at(-1)?.includes(FEATURE_LIST_HEADING)
  )
    return 2 * STRONG;
  const isIncidental = id === 'herbicideVerdict' && hasCue(question.words, 'applied');
  return salience === 'focus' && !isIncidental ? STRONG : -WEAK;
}

/** The encoder treats all colours as alike, so a colour that the plant lacks is checked by word. */
function getDescriptionPrior(
  guide: Guide,
  { examples, body }: Document,
  { question, lawnContext }: Conversation,
): number {
  const hasOtherColor = question.topicWords.some(
    (word) => hasCue([word], 'color') && ![...examples, body].join(' ').includes(word),
  );
  return (
    (getPrevalence(guide, lawnContext) < 2 && listDangers(guide).length === 0 ? -WEAK : 0) -
    (hasOtherColor ? WEAK : 0)
  );
}

function getLawnFit({ typicalOf }: Passage, conversation: Conversation): number {
  if (!typicalOf) return 0;
  if (meetsCondition(typicalOf, conversation)) return WEAK;
  const isKnown = typicalOf.region ? conversation.lawnContext.country : conversation.grasses.length > 0;
  return isKnown ? -WEAK : 0;
}

/** Returns a function that scores what the conversation, apart from its wording, says for a document. */
export function createPrior(conversation: Conversation): (document: Document) => number {
  const isAboutTarget = getSalience('target', conversation) === 'focus';
  const isDiagnosisOpen = isDiagnosing(conversation);

  const threadWords = listThreadWords(conversation);
  const isAboutSpraying =
    isAfterChemicalAdvice(conversation) ||
    hasCue(threadWords, 'spraying') ||
    hasChemicalTerm(threadWords.join(' '));
  const sprayingPrior = isAboutSpraying ? 0 : -STRONG;

  const absentSubjects = PRESUMED_SUBJECTS.flatMap(([cue, idWords]) =>
    hasCue(threadWords, cue) ? [] : idWords,
  );
  const asksForGrass = hasCue(conversation.question.words, 'grassChoice');
  const asksForTime = hasCue(conversation.question.words, 'timing');
  const latestAnswer = conversation.history.length > 0 ? conversation.previousAnswers.at(-1) : undefined;

  /** Once a disease or pest is named, a follow-up such as "will it recover?" is still about it. */
  function isCurrentProblem({ topic, answer }: Passage): boolean {
    return (
      PROBLEM_TOPICS.includes(topic) &&
      Boolean(latestAnswer?.includes(formatText(takeSentences(answer, 1), conversation.lawnContext)))
    );
  }

  function getPassagePrior(passage: Passage): number {
    return (
      (isCurrentProblem(passage) ? STRONG + WEAK : 0) +
      getLawnFit(passage, conversation) +
      (asksForTime && passage.id.endsWith('-timing') ? WEAK : 0) +
      (hasPhrase(passage.id.split('-'), absentSubjects) ? -WEAK : 0) +
      (asksForGrass && isGrassChoice(passage) ? STRONG : 0) +
      getHerbicideFit(passage, conversation) +
      (SPRAYING_PASSAGES.has(passage) ? sprayingPrior : 0) +
      (isDiagnosisOpen && isDiagnosisCause(passage.id) ? STRONG : 0) -
      (isAboutTarget && !WEED_TOPICS.includes(passage.topic) ? STRONG : 0)
    );
  }

  return (document) => {
    switch (document.kind) {
      case 'passage':
        return getPassagePrior(document.passage);
      case 'intent':
        return (
          getIntentPrior(document.intent, conversation) +
          (hasPhrase(conversation.question.words, document.keywords) ? STRONG : 0)
        );
      case 'description':
        // A user who names a plant is not asking which plant it is.
        return isAboutTarget ? -Infinity : getDescriptionPrior(document.guide, document, conversation);
      case 'off_topic':
        return 0;
    }
  };
}
