import type { Guide } from '@lawn/agronomy';
import { isDanger } from '@lawn/contract';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { isAcknowledgement, isStatement, listThreadWords } from '../understanding/resolve-thread';
import { getSalience, isNewCareQuestion } from '../understanding/salience';
import { hasCue, startsWithCue, splitSentences } from '../understanding/words';
import {
  formatName,
  hasChemicalTerm,
  isRepetition,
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

/** The number of replies for which a stated danger of the scan need not be repeated. */
const DANGER_REPLY_INTERVAL = 2;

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

export function findScanDanger({ scan }: Conversation): string | undefined {
  return (scan?.guide && listDangers(scan.guide)[0]) ?? scan?.dangerWarning;
}

/** Opens `answer` with the scan's danger, whatever was asked, unless it was just stated and the message is unrelated. */
export function addScanDanger(answer: Answer, conversation: Conversation): Answer {
  const { scan, latest, previousAnswers } = conversation;
  const danger = findScanDanger(conversation);
  if (!danger) return answer;
  const summary = takeSentences(danger, 1);
  const isAboutWeed = getSalience('target', conversation) === 'focus';
  const recentAnswers = previousAnswers.slice(-DANGER_REPLY_INTERVAL);
  const isRecent = isRepetition(summary, { ...conversation, previousAnswers: recentAnswers });
  const isUnrelated = isAcknowledgement(latest) || (!isAboutWeed && isNewCareQuestion(conversation));
  if (answer.paragraphs.join(' ').includes(summary) || (isRecent && isUnrelated)) return answer;
  const warning = joinSentences(
    scan?.guide?.hazards.some(isDanger)
      ? `The scan says ${formatName(scan.guide, conversation)}. ${summary}`
      : takeSentences(danger, 2),
    isAboutWeed && !findDangerousPlant(conversation)
      ? '**Don’t touch it, and keep children and pets away, until that is ruled out.** The rest applies only then.'
      : '**Don’t touch or mow what you scanned, and keep children and pets away.**',
  );
  return { ...answer, paragraphs: [warning, ...answer.paragraphs], isRewritable: false };
}

/** Puts the danger of the plant under discussion first, because following any advice means going near it. */
export function addPlantDanger(answer: Answer, conversation: Conversation): Answer {
  if (isAcknowledgement(conversation.latest)) return answer;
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
