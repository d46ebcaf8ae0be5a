import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue } from '../understanding/words';
import type { Ranking } from './rank-documents';

/** A message with no lawn term must match some lawn topic at least this well. */
const MIN_UNANCHORED_SCORE = 0.4;
/** How far an off-topic example must lead to outweigh a lawn term or a reference to the conversation. */
const ANCHORED_MARGIN = 0.1;
const MIN_OFF_TOPIC_SCORE = 0.45;

function isAnchored({ latest, history, replies, scan, previousAnswers }: Conversation): boolean {
  const hasLawnTerm = hasCue(latest.words, 'lawn') || latest.plants.length + latest.herbicides.length > 0;
  const isReference = hasCue(latest.words, 'anaphor') || latest.topicWords.length <= 1;
  const isReply =
    replies.length > 0 || (history.length > 0 && Boolean(previousAnswers.at(-1)?.endsWith('?')));
  return hasLawnTerm || isReply || (isReference && (history.length > 0 || Boolean(scan)));
}

/** Judges the latest message by itself, because its history is always on topic. */
export function isOffTopic({ candidates }: Ranking, conversation: Conversation): boolean {
  const getBestScore = (isExampleOffTopic: boolean): number =>
    Math.max(
      ...candidates
        .filter(({ document }) => (document.kind === 'off_topic') === isExampleOffTopic)
        .map(({ ownScore }) => ownScore),
    );
  const [offTopicScore, lawnScore] = [getBestScore(true), getBestScore(false)];
  return isAnchored(conversation)
    ? offTopicScore > Math.max(MIN_OFF_TOPIC_SCORE, lawnScore + ANCHORED_MARGIN)
    : lawnScore < Math.max(MIN_UNANCHORED_SCORE, offTopicScore);
}
