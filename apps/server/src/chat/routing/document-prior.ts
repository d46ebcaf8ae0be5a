import type { Guide } from '@lawn/agronomy';
import { stemmer } from 'stemmer';
import { listDangers } from '../composers/answer';
import { getVerdict, isNonSelective, listActives } from '../composers/herbicide-tolerance';
import { FEATURE_LIST_HEADING } from '../composers/plant-facts';
import { getPrevalence } from '../composers/prevalence';
import { findDangerousPlant, mentionsChildOrAnimal } from '../composers/safety';
import { DOCUMENTS, type Document, type Intent } from '../retrieval/documents';
import { listAspectDocumentIds } from '../understanding/recognize-aspect';
import type { Conversation } from '../understanding/resolve-conversation';
import { isStatement } from '../understanding/resolve-thread';
import { getSalience, isAboutScannedGrass } from '../understanding/salience';
import { hasCue, hasPhrase, splitWords, type Cue } from '../understanding/words';
import { STRONG, WEAK } from './evidence';
import { createPassagePrior } from './passage-prior';
import { computeSubjectPriors } from './subject-prior';
import { isAfterChemicalAdvice } from './thread-prior';

/** A message with this many words from the description of a dangerous plant may be about that plant. */
const MIN_DANGER_MATCH_COUNT = 3;

const DESCRIPTION_STEMS = new Map<Guide | undefined, Set<string>>(
  DOCUMENTS.filter((document) => document.kind === 'description').map(({ guide, examples, body }) => [
    guide,
    new Set(splitWords([...examples, body].join(' ')).map(stemmer)),
  ]),
);

/** Advice on how to apply a herbicide is moot when the lawn must not have it. */
export function isRuledOut(conversation: Conversation): boolean {
  return (
    listActives(conversation).length > 0 &&
    !isNonSelective(conversation) &&
    getVerdict(conversation).verdict === 'avoid'
  );
}

function getIntentPrior({ id, subject }: Intent, conversation: Conversation): number {
  if (id === 'diagnosis' && getSalience('target', conversation) === 'focus') return -3 * STRONG;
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
  if (id === 'herbicideVerdict' && question.isElliptical && question.aspect === 'choice') return -STRONG;
  if (id === 'herbicideVerdict' && !namesGrass && question.topicWords.length > 1 && !isRuledOut(conversation))
    return -WEAK;
  // The control answer includes a little of most other answers about a weed, so it wins a near tie.
  if (id === 'weedControl' && salience === 'focus') return STRONG + WEAK / 2;
  if (id === 'keptPlant') return hasCue(question.maskedWords, 'keptPlant') ? 2 * STRONG : -Infinity;
  if (id === 'weedRemoval' && salience === 'focus' && hasCue(question.words, 'nonChemical'))
    return 2 * STRONG;
  if (id === 'plantHazard' && isAfterChemicalAdvice(conversation) && question.words.includes('safe'))
    return -2 * STRONG;
  if (
    id === 'plantHazard' &&
    salience === 'focus' &&
    mentionsChildOrAnimal(question) &&
    !hasCue(question.words, 'removal')
  )
    return 2 * STRONG;
  // A further observation after a list of features is still about identity.
  if (
    id === 'plantIdentity' &&
    isStatement(question) &&
    question.precedingAnswer.includes(FEATURE_LIST_HEADING)
  )
    return 2 * STRONG;

  // "Can I spray it on fescue or zoysia?" lists two plants without comparing them.
  if (subject === 'plantPair' && (question.herbicides.length > 0 || hasCue(question.words, 'removal')))
    return -STRONG;
  const isIncidental = id === 'herbicideVerdict' && hasCue(question.words, 'applied');
  return salience === 'focus' && !isIncidental ? STRONG : -WEAK;
}

/** The scan's own guide answers a question about it better than a general passage that matches the background. */
function getScanPrior({ subject }: Intent, conversation: Conversation): number {
  const { scan, target, history } = conversation;
  const isAboutScan =
    subject === 'grass'
      ? isAboutScannedGrass(conversation)
      : ['target', 'plant'].includes(subject) &&
        target &&
        target.guide === scan?.guide &&
        getSalience('target', conversation) === 'focus';
  return isAboutScan && history.length === 0 ? WEAK + WEAK / 2 : 0;
}

function createDescriptionPrior(conversation: Conversation): (guide: Guide) => number {
  const { question, lawnContext, target } = conversation;
  const listStems = (cue: Cue): string[] =>
    [...new Set(question.topicWords)].filter((word) => hasCue([word], cue)).map(stemmer);
  const colorStems = listStems('color');
  const featureStems = [...colorStems, ...listStems('plantFeature')];
  const countMatches = (guide: Guide | undefined, stems: string[]): number =>
    stems.filter((stem) => DESCRIPTION_STEMS.get(guide)?.has(stem)).length;
  const isAboutTarget = getSalience('target', conversation) === 'focus';

  return (guide) => {
    if (guide.category === 'grass')
      return question.plants.length === 0 && !target && hasCue(question.words, 'grassFeature')
        ? 0
        : -Infinity;
    const isDangerous = listDangers(guide).length > 0;
    const matchCount = countMatches(guide, featureStems);
    // A user who names a plant is not asking which plant it is, but may have mistaken a dangerous one for it.
    if (isAboutTarget)
      return isDangerous &&
        !findDangerousPlant(conversation) &&
        matchCount >= MIN_DANGER_MATCH_COUNT &&
        matchCount > countMatches(target?.guide, featureStems)
        ? 3 * STRONG
        : -Infinity;
    // The encoder treats all colours as alike, so a colour that the plant lacks is checked by word.
    const hasOtherColor = countMatches(guide, colorStems) < colorStems.length;
    return (getPrevalence(guide, lawnContext) < 2 && !isDangerous ? -WEAK : 0) - (hasOtherColor ? WEAK : 0);
  };
}

/** Returns a function that scores what the conversation, apart from its wording, says for a document. */
export function createPrior(conversation: Conversation): (document: Document) => number {
  const { words, maskedWords, aspect, isElliptical } = conversation.question;
  const questionWords = [...words, ...maskedWords];
  const subjectPriors = computeSubjectPriors(conversation);
  const aspectIds =
    aspect && isElliptical && conversation.history.length > 0 ? listAspectDocumentIds(aspect) : [];
  const getIdPrior = (id: string): number => {
    const subjectPrior = subjectPriors.get(id) ?? 0;
    return subjectPrior + (subjectPrior >= 0 && aspectIds.includes(id) ? 3 * STRONG : 0);
  };
  const getPassagePrior = createPassagePrior(conversation);
  const getDescriptionPrior = createDescriptionPrior(conversation);

  return (document) => {
    switch (document.kind) {
      case 'passage':
        return getPassagePrior(document.passage) + getIdPrior(document.passage.id);
      case 'intent':
        return (
          getIntentPrior(document.intent, conversation) +
          getIdPrior(document.intent.id) +
          getScanPrior(document.intent, conversation) +
          (document.keywords.length > 0 && hasPhrase(questionWords, document.keywords) ? STRONG : 0)
        );
      case 'description':
        return getDescriptionPrior(document.guide);
      case 'off_topic':
        return 0;
    }
  };
}
