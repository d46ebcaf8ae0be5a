import { stemmer } from 'stemmer';
import { listDangers } from '../composers/answer';
import { OFF_TOPIC_WORDINGS } from '../composers/dialogue';
import { findDangerousPlant, mentionsChildOrAnimal } from '../composers/safety';
import type { Conversation } from '../understanding/resolve-conversation';
import { reactsToRefusal } from '../understanding/resolve-thread';
import { hasCue, splitWords, startsWithCue } from '../understanding/words';
import type { RankedDocument, Ranking } from './rank-documents';

/** A message with no lawn term must match some lawn topic at least this well. */
const MIN_UNANCHORED_SCORE = 0.37;
const MIN_FOLLOW_UP_SCORE = 0.28;
const MIN_OFF_TOPIC_SCORE = 0.45;
/** A message that refers to the conversation says little by itself, so an off-topic example must lead by this. */
const REFERENCE_MARGIN = 0.12;
/** Added to the off-topic score for a word of another subject, such as "kitchen" or "poem". */
const FOREIGN_WORD_BONUS = 0.12;

function refersToConversation({ latest, history, replies, scan }: Conversation): boolean {
  if (OFF_TOPIC_WORDINGS.includes(latest.precedingAnswer)) return false;
  const isElliptical =
    hasCue(latest.words, 'anaphor') ||
    latest.topicWords.length <= (startsWithCue(latest.words, 'connective') ? 4 : 1);
  const isReply = latest.precedingAnswer.endsWith('?')
    ? !startsWithCue(latest.words, 'question')
    : startsWithCue(latest.words, 'reply') || reactsToRefusal(latest);
  return (
    replies.length > 0 || (history.length > 0 && (isReply || isElliptical)) || (Boolean(scan) && isElliptical)
  );
}

/** A word that the best lawn document itself uses, as in "kitchen scraps", is not foreign. */
function hasForeignWord({ latest }: Conversation, { document }: RankedDocument): boolean {
  const stems = splitWords(document.examples.join(' ')).map(stemmer);
  return latest.words.some((word) => hasCue([word], 'otherSubject') && !stems.includes(stemmer(word)));
}

/** Judges the latest message by itself, because its history is always on topic. */
export function isOffTopic(ranking: Ranking, conversation: Conversation): boolean {
  const ownRanking = ranking.toSorted((first, second) => second.ownScore - first.ownScore);
  const lawnMatch = ownRanking.find(({ document }) => document.kind !== 'off_topic')!;
  const offTopicScore =
    ownRanking.find(({ document }) => document.kind === 'off_topic')!.ownScore +
    (hasForeignWord(conversation, lawnMatch) ? FOREIGN_WORD_BONUS : 0);
  const { words, plants, herbicides, aspect, isElliptical } = conversation.latest;
  if (plants.some(({ guide }) => listDangers(guide).length > 0)) return false;
  if (conversation.history.length > 0 && aspect && isElliptical && refersToConversation(conversation))
    return false;
  if (refersToConversation(conversation))
    return offTopicScore > Math.max(MIN_OFF_TOPIC_SCORE, lawnMatch.ownScore + REFERENCE_MARGIN);
  const hasLawnTerm = (['lawn', 'equipment', 'lawnCare'] as const).some((cue) => hasCue(words, cue));
  const isAboutDanger = findDangerousPlant(conversation) && mentionsChildOrAnimal(conversation.latest);
  if (hasLawnTerm || isAboutDanger || plants.length + herbicides.length > 0)
    return offTopicScore > Math.max(MIN_OFF_TOPIC_SCORE, lawnMatch.ownScore);
  const minScore = conversation.history.length > 0 ? MIN_FOLLOW_UP_SCORE : MIN_UNANCHORED_SCORE;
  return lawnMatch.ownScore < Math.max(minScore, offTopicScore);
}
