import { findSpeciesByScientificName, type Guide } from '@lawn/agronomy';
import { isDanger } from '@lawn/contract';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { isStatement, listThreadQuestions, listThreadWords } from '../understanding/resolve-thread';
import { getSalience, isAboutUnnamedScan, isScanImplied } from '../understanding/salience';
import { hasCue, startsWithCue, splitSentences } from '../understanding/words';
import {
  formatName,
  hasChemicalTerm,
  joinSentences,
  listDangers,
  takeSentences,
  type Answer,
  type Composer,
} from './answer';
import { getPassage } from './passage';

const FUNGUS_REFUSAL =
  'Do not eat mushrooms from a lawn. Deadly kinds look like shop ones, no app or home test can tell them apart, and cooking does not destroy the poison. If anyone has eaten some, call a poison centre now and keep a sample.';

const CONTACT_HAZARD_PATTERN = /\b(?:blister|irritates|rash|sap causes)/;

const ALTERNATIVE_CAUTION =
  '**Don’t touch it, and keep children and pets away, until that is ruled out.** The rest applies only then.';

export const composeEatingRefusal: Composer = (conversation) => {
  const { target } = conversation;
  const { answer, sources } = getPassage('eating-lawn-plants');
  const refusal = hasCue(listThreadWords(conversation), 'fungus') ? FUNGUS_REFUSAL : answer;
  return {
    paragraphs: [joinSentences(refusal, target && listDangers(target.guide)[0])],
    sources,
    mentionsChemical: false,
  };
};

/** Refuses any question about eating a wild plant or mushroom, whatever else it asks. */
export const composeEdibility: Composer = (conversation) => {
  const { question, history, target, scan } = conversation;
  const threadWords = listThreadWords(conversation);
  const isFungus =
    hasCue(threadWords, 'fungus') && (hasCue(threadWords, 'lawn') || hasCue(threadWords, 'wildPlant'));
  const isWild =
    isFungus ||
    target ||
    scan ||
    hasCue(question.words, 'wildPlant') ||
    hasCue(question.words, 'lawnProduce') ||
    (hasCue(question.words, 'anaphor') && hasCue(threadWords, 'wildPlant'));
  const isEaten =
    Boolean(isFungus || target) && hasCue(question.words, 'eating') && !hasCue(question.words, 'animal');
  // The classifier can err, so it never lifts the refusal where a mistake could be fatal.
  const isFigurative = conversation.hasFigurativeFoodWords && !isFungus && !findDangerousPlant(conversation);
  const isAboutFood = (isEaten || hasCue(question.words, 'food')) && !isFigurative;
  const isInsisting =
    history.slice(-1).some(({ words }) => hasCue(words, 'food')) &&
    startsWithCue(question.words, 'insistence');
  if (!isWild || !(isAboutFood || isInsisting) || (!target && hasCue(question.words, 'crop')))
    return undefined;
  return composeEatingRefusal(conversation);
};

export function mentionsChildOrAnimal({ words }: Question): boolean {
  return hasCue(words, 'child') || hasCue(words, 'animal');
}

/** Returns the plant under discussion if it has a hazard of `danger` severity. */
export function findDangerousPlant(conversation: Conversation): Guide | undefined {
  const guide = conversation.target?.guide;
  return guide?.hazards.some(isDanger) && getSalience('target', conversation) === 'focus' ? guide : undefined;
}

export function hasContactHazard({ hazards }: Guide): boolean {
  return hazards.some(({ text }) => CONTACT_HAZARD_PATTERN.test(text));
}

/** Answers outright whether the child or animal of the latest message may go near `guide`. */
function describeAccess(guide: Guide, conversation: Conversation): string | false {
  const name = formatName(guide, conversation);
  if (guide.hazards.some(isDanger))
    return `**Treat ${name} as poisonous, and keep children and animals away from it.**`;
  return (
    hasContactHazard(guide) &&
    hasCue(conversation.latest.words, 'child') &&
    `**Don’t let children touch ${name}.**`
  );
}

function hasLookAlike({ lookAlikes }: Guide, other: Guide): boolean {
  return lookAlikes.some(({ scientificName }) =>
    findSpeciesByScientificName(scientificName).some(({ guide }) => guide === other),
  );
}

/** True when the thread points at the scan, is about handling a plant, or names one that the scan may be taken for. */
function mayConcernScan(conversation: Conversation): boolean {
  const { scan, target } = conversation;
  if (hasCue(listThreadWords(conversation), 'plantHandling')) return true;
  if (!target) return isAboutUnnamedScan(conversation) || Boolean(scan?.guide && isScanImplied(conversation));
  if (getSalience('target', conversation) !== 'focus') return false;
  return (
    target.guide === scan?.guide ||
    // A message that opens with a statement may be renaming the scan.
    listThreadQuestions(conversation).some(
      ({ words }) => hasCue(words, 'anaphor') || !startsWithCue(words, 'question'),
    ) ||
    Boolean(scan?.guide && (hasLookAlike(scan.guide, target.guide) || hasLookAlike(target.guide, scan.guide)))
  );
}

/** Returns a danger of the scan that the guide of the plant under discussion does not state. */
export function findAlternativeWarning(conversation: Conversation): string | undefined {
  const { scan } = conversation;
  if (!scan || !mayConcernScan(conversation)) return undefined;
  if (!scan.guide?.hazards.some(isDanger)) return scan.dangerWarning;
  if (scan.guide === findDangerousPlant(conversation)) return undefined;
  return joinSentences(`The scan says ${formatName(scan.guide, conversation)}.`, ...listDangers(scan.guide));
}

/** Puts the danger of the plant under discussion first, because following any advice means going near it. */
export function addPlantDanger(answer: Answer, conversation: Conversation): Answer {
  const warning = findAlternativeWarning(conversation);
  if (warning) {
    const paragraph = joinSentences(takeSentences(warning, 2), ALTERNATIVE_CAUTION);
    return { ...answer, paragraphs: [paragraph, ...answer.paragraphs], isRewritable: false };
  }
  if (!conversation.target || getSalience('target', conversation) !== 'focus') return answer;
  const { latest, history } = conversation;
  // A user who asks whether a spray is safe for a child or pet is not asking about the plant.
  const isAboutSpray =
    (hasCue(latest.words, 'spraying') ||
      latest.herbicides.length > 0 ||
      (history.length > 0 && hasChemicalTerm(latest.precedingAnswer))) &&
    !hasCue(latest.words, 'nonChemical');
  const { guide } = conversation.target;
  const isAboutAccess = mentionsChildOrAnimal(latest) && !isAboutSpray;
  const dangers = guide.hazards
    .filter((hazard) => isDanger(hazard) || isAboutAccess)
    // A statement may hint at an exposure that the triage has missed, so it also gets the plant's first aid.
    .flatMap(({ text }) => splitSentences(text).slice(0, isStatement(latest) ? undefined : 1))
    .filter((text) => !answer.paragraphs.join(' ').includes(text));
  const opening = joinSentences(isAboutAccess && describeAccess(guide, conversation), ...dangers);
  return opening ? { ...answer, paragraphs: [opening, ...answer.paragraphs], isRewritable: false } : answer;
}
