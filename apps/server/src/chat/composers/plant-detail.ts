import type { Guide } from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
import { splitSentences } from '../understanding/words';
import { countTopicMatches, formatCapitalizedName, isRepetition, type Answer } from './answer';

const MIN_MATCH_COUNT = 2;
/** In characters. A longer answer has no room for a detail. */
const MAX_EXTENDED_LENGTH = 440;

function listDetails(guide: Guide): string[] {
  const hazards = guide.hazards.map(({ text }) => text);
  if (guide.category === 'grass') return [guide.summary, ...Object.values(guide.care), ...hazards];
  return guide.category === 'weed' ? [guide.cause, ...Object.values(guide.prevention), ...hazards] : hazards;
}

/** Appends a sentence from the plant's own guide when it covers words of the question that the answer lacks. */
export function addPlantDetail(answer: Answer, conversation: Conversation): Answer {
  const { target, grasses } = conversation;
  const guide = target?.guide ?? grasses[0];
  const answerText = answer.paragraphs.join(' ');
  const hasRoom = Boolean(answer.sources) && !answer.hasVerdict && answerText.length < MAX_EXTENDED_LENGTH;
  if (!guide || !hasRoom || getSalience(target ? 'target' : 'grass', conversation) !== 'focus') return answer;
  const [detail] = listDetails(guide)
    .flatMap(splitSentences)
    .filter(
      (text) => countTopicMatches(text, conversation) >= MIN_MATCH_COUNT && !isRepetition(text, conversation),
    )
    .filter(
      (text) =>
        countTopicMatches(`${answerText} ${text}`, conversation) >
        countTopicMatches(answerText, conversation),
    )
    .sort(
      (first, second) => countTopicMatches(second, conversation) - countTopicMatches(first, conversation),
    );
  if (!detail) return answer;
  return {
    ...answer,
    paragraphs: [...answer.paragraphs, `**${formatCapitalizedName(guide, conversation)}:** ${detail}`],
    sources: [...(answer.sources ?? []), ...guide.sources],
  };
}
