import { PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import { hasChemicalTerm } from '../composers/answer';
import { mentionsChildOrAnimal } from '../composers/safety';
import { addressesAspect } from '../understanding/recognize-aspect';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadAnswers } from '../understanding/resolve-thread';
import { hasCue, hasSynonym } from '../understanding/words';
import { STRONG, WEAK } from './evidence';

const PEST_TOPICS = ['diseases', 'insects', 'animals'];
const PERSISTENT_TOPICS = [...PEST_TOPICS, 'alternatives', 'moss-and-fungi'];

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

/** After advice to spray, "is it safe for dogs?" asks about the spray and not about the weed. */
export function isAfterChemicalAdvice({ history, question }: Conversation): boolean {
  return history.length > 0 && question.plants.length === 0 && hasChemicalTerm(question.precedingAnswer);
}

/** Scores a passage that the thread has already given. A disease or pest stays the topic until another is named. */
function getRepetitionFit({ topic, answer }: Passage, { question, replies }: Conversation): number {
  const { topicWords, aspect, isElliptical } = question;
  const isCovered = isElliptical
    ? !aspect || addressesAspect(answer, aspect)
    : hasSynonym(answer, topicWords);
  if (PERSISTENT_TOPICS.includes(topic))
    return STRONG + WEAK + (isCovered && topicWords.length <= 2 ? STRONG : 0);
  if (isElliptical) return isCovered ? WEAK : 0;
  return isCovered || replies.length > 0 ? 0 : -WEAK;
}

/** Returns a function that scores a passage by the replies that the thread has had. */
export function createThreadPrior(conversation: Conversation): (passage: Passage) => number {
  const { history, question, target, herbicides } = conversation;
  if (history.length === 0) return () => 0;
  const answerText = listThreadAnswers(conversation).join('\n');
  const givenPassages = PASSAGES.filter((passage) =>
    FINGERPRINTS.get(passage)!.some((text) => answerText.includes(text)),
  );
  const isAboutPest = givenPassages.some(({ topic }) => PEST_TOPICS.includes(topic));
  const isAfterTreatment =
    isAfterChemicalAdvice(conversation) || givenPassages.some(({ mentionsChemical }) => mentionsChemical);
  const asksAboutTreatmentSafety =
    mentionsChildOrAnimal(question) &&
    (hasCue(question.words, 'spraying') || (isAfterTreatment && question.words.includes('safe')));
  // "What do I spray?" about a pest is no question about weedkiller.
  const excludesWeeds = isAboutPest && !target && herbicides.length === 0 && !/weed/i.test(question.text);

  return (passage) => {
    if (asksAboutTreatmentSafety) return passage.topic === 'pets-and-children' ? 2 * STRONG : 0;
    if (excludesWeeds && passage.topic === 'weed-control') return -3 * STRONG;
    return givenPassages.includes(passage) ? getRepetitionFit(passage, conversation) : 0;
  };
}
