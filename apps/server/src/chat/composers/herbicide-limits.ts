import { findGeneralBan, findHerbicides, formatWeeks, getDaysSinceSeeding } from '@lawn/agronomy';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { hasCue, omitCue, splitWords } from '../understanding/words';
import { listChemicalAdvice, needsLabelAdvice, takeSentences, type Answer } from './answer';
import { getVerdict, hasConversationCue, listActives } from './herbicide-tolerance';
import { listSprayLimits } from './spray-limits';

/** Advice that names no active gets the sowing intervals of the commonest one of its kind. */
const PRE_EMERGENT_INTERVALS = findHerbicides('prodiamine')[0]!.seeding!;
const POST_EMERGENT_INTERVALS = findHerbicides('2,4-D')[0]!.seeding!;
const SOWING_PATTERN = /\b(?:sow\w*|(?:over|re)seed\w*|seeding|grass seed)\b/i;
const YOUNG_GRASS_PATTERN = /\b(?:new|young) (?:grass|lawn|turf)\b/i;

/** Returns the words of the question and the advice if they concern a herbicide, and otherwise none. */
function listHerbicideWords(answer: Answer, conversation: Conversation): string[] {
  const { question, target } = conversation;
  if (!answer.sources || !needsLabelAdvice(answer, conversation) || hasCue(question.words, 'productHandling'))
    return [];
  const words = omitCue(
    [...question.words, ...listChemicalAdvice(answer).flatMap(splitWords)],
    'otherPesticide',
  );
  const treatsTarget = target?.guide.id !== 'moss' && target?.guide.sources.includes(answer.sources[0]!);
  const hasHerbicide =
    hasCue(words, 'herbicide') ||
    hasCue(words, 'preventer') ||
    recognizeHerbicides(words).some(({ actives }) => actives.every(({ kind }) => kind !== 'moss'));
  return treatsTarget || hasHerbicide ? words : [];
}

function describeSowingRisk(answer: Answer, words: readonly string[], conversation: Conversation): string {
  const { lawnContext } = conversation;
  const hasPreventer = hasCue(words, 'preventer');
  const { weeksBefore, weeksAfter } = hasPreventer ? PRE_EMERGENT_INTERVALS : POST_EMERGENT_INTERVALS;
  const describeInterval = (field: 'weeksBefore' | 'weeksAfter', preposition: string): string => {
    const preventerClause = hasPreventer
      ? `, or a pre-emergent (weed preventer) for ${formatWeeks(PRE_EMERGENT_INTERVALS[field])}`
      : '';
    return `don’t apply one for ${formatWeeks(POST_EMERGENT_INTERVALS[field])} ${preposition} sowing${preventerClause}, unless its label allows it`;
  };
  const afterSowing = `Most weedkillers harm young grass, so ${describeInterval('weeksAfter', 'after')}.`;
  const beforeSowing = `Most weedkillers can make grass seed fail, so ${describeInterval('weeksBefore', 'before')}.`;
  const dayCount = getDaysSinceSeeding(lawnContext);
  if (dayCount !== undefined && dayCount > 0 && dayCount < weeksAfter * 7)
    return `**Your lawn is newly sown.** ${afterSowing}`;
  if (dayCount !== undefined && dayCount <= 0 && -dayCount < weeksBefore * 7)
    return `**You plan to sow soon.** ${beforeSowing}`;

  // Without both dates the warning is general, so an answer that opens on sowing already gives it.
  const isYoung = hasConversationCue(conversation, 'youngGrass');
  const opening = takeSentences(answer.paragraphs.join('\n'), 1);
  if (YOUNG_GRASS_PATTERN.test(opening) || (!isYoung && SOWING_PATTERN.test(opening))) return '';
  if (lawnContext.seedingDate && dayCount === undefined) return `${afterSowing} ${beforeSowing}`;
  if (isYoung) return afterSowing;
  return hasConversationCue(conversation, 'plannedSowing') ? beforeSowing : '';
}

/** Opens any advice on a herbicide with a general ban, and with its risk to new grass. A verdict has both already. */
export function addHerbicideLimits(answer: Answer, conversation: Conversation): Answer {
  const words = answer.hasVerdict ? [] : listHerbicideWords(answer, conversation);
  if (words.length === 0) return answer;
  const banReason = findGeneralBan(conversation.lawnContext)?.reason ?? '';
  return {
    ...answer,
    paragraphs: [
      answer.paragraphs.join(' ').includes(banReason) ? '' : banReason,
      describeSowingRisk(answer, words, conversation),
      ...answer.paragraphs,
    ],
  };
}

/** Opens advice on spraying with the limits for the user's weather and site, unless the herbicide is refused anyway. */
export function addSprayLimits(answer: Answer, conversation: Conversation): Answer {
  const passages = listSprayLimits(conversation);
  if (passages.length === 0 || !answer.sources) return answer;
  const actives = listActives(conversation);
  const isAboutSpraying =
    actives.length > 0
      ? actives.some(({ kind }) => kind !== 'pre_emergent') && getVerdict(conversation).verdict !== 'avoid'
      : listHerbicideWords(answer, conversation).length > 0 &&
        (conversation.target || hasCue(listThreadWords(conversation), 'spraying'));
  if (!isAboutSpraying) return answer;
  const limits = passages.map((passage) => takeSentences(passage.answer, 1));
  const omitLimits = (text: string): string =>
    limits.reduce((rest, limit) => rest.replace(limit, ''), text).trim();
  return {
    ...answer,
    paragraphs: [limits.join(' '), ...answer.paragraphs.map(omitLimits)],
    sources: [...passages.flatMap(({ sources }) => sources), ...answer.sources],
  };
}
