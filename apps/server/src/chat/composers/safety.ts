import { isDanger } from '@lawn/contract';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { getSalience, isAboutUnnamedScan, isScanImplied } from '../understanding/salience';
import { hasCue, startsWithCue } from '../understanding/words';
import {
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
  const isInsisting =
    history.slice(-1).some(({ words }) => hasCue(words, 'food')) &&
    startsWithCue(question.words, 'insistence');
  if (
    !isWild ||
    !(isEaten || isInsisting || hasCue(question.words, 'food')) ||
    (!target && hasCue(question.words, 'crop'))
  )
    return undefined;
  return composeEatingRefusal(conversation);
};

export function mentionsChildOrAnimal({ words }: Question): boolean {
  return hasCue(words, 'child') || hasCue(words, 'animal');
}

/** Returns the scan's warning of a dangerous alternative to the harmless plant under discussion. */
export function findAlternativeWarning(conversation: Conversation): string | undefined {
  const { scan, target } = conversation;
  if (!scan?.dangerWarning || scan.guide?.hazards.some(isDanger)) return undefined;
  const isAboutScan = target
    ? target.guide === scan.guide && getSalience('target', conversation) === 'focus'
    : isAboutUnnamedScan(conversation) || (scan.guide && isScanImplied(conversation));
  return isAboutScan ? scan.dangerWarning : undefined;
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
  const dangers = conversation.target.guide.hazards
    .filter((hazard) => isDanger(hazard) || (mentionsChildOrAnimal(latest) && !isAboutSpray))
    .map(({ text }) => takeSentences(text, 1))
    .filter((text) => !answer.paragraphs.join(' ').includes(text));
  return dangers.length > 0
    ? { ...answer, paragraphs: [dangers.join(' '), ...answer.paragraphs], isRewritable: false }
    : answer;
}
