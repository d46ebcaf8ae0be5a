import { findSpeciesByScientificName, getRegion } from '@lawn/agronomy';
import { PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue, splitWords } from '../understanding/words';
import { joinSentences, type Answer } from './answer';
import { createGrassPrompt } from './grass-prompt';
import { describeAskedMonth, formatTiming, getAskedMonth } from './timing';

export type Condition = NonNullable<Passage['variants']>[number]['when'];

/** Topics whose wording a generative model may not change. */
export const SAFETY_TOPICS = ['pesticide-safety', 'pets-and-children', 'home-remedies', 'equipment'];
const SEASON_PATTERN = /\b(?:spring|summer|autumn|winter)\b/;

export function getPassage(passageId: string): Passage {
  const passage = PASSAGES.find(({ id }) => id === passageId);
  if (!passage) throw new RangeError(`No passage has the id "${passageId}"`);
  return passage;
}

/** A lawn of unknown grass is taken to have the kind that suits its climate. */
export function meetsCondition(
  { growthSeason, grassScientificNames, region }: Condition,
  { grasses, lawnContext }: Conversation,
): boolean {
  const growthSeasons =
    grasses.length > 0 ? grasses.map((grass) => grass.growthSeason) : [lawnContext.climate];
  const species = grassScientificNames?.flatMap(findSpeciesByScientificName);
  return (
    (!growthSeason || growthSeasons.every((season) => season === growthSeason)) &&
    (!species || grasses.some((grass) => species.some(({ guide }) => guide === grass))) &&
    (!region || region === getRegion(lawnContext.country))
  );
}

function selectPassageText({ variants, answer }: Passage, conversation: Conversation): string {
  return variants?.find(({ when }) => meetsCondition(when, conversation))?.answer ?? answer;
}

/** Passages speak of seasons, so a question about a time gets the months of the user's hemisphere. */
function describeTiming(
  { bestPeriods }: Passage,
  text: string,
  conversation: Conversation,
): string | undefined {
  const { question, latest, replies, lawnContext } = conversation;
  const growthSeason = (['cool', 'warm'] as const).find((season) =>
    meetsCondition({ growthSeason: season }, conversation),
  );
  const periods = growthSeason && bestPeriods?.[growthSeason];
  if (periods) {
    const verdict = describeAskedMonth(conversation, periods);
    const needsMonths = verdict ?? (lawnContext.country && hasCue(question.words, 'timing'));
    return needsMonths
      ? joinSentences(verdict, `The best time for your lawn is ${formatTiming(periods, conversation)}.`)
      : undefined;
  }
  const asksAboutTime = latest.times.length > 0 ? replies.length > 0 : hasCue(latest.words.slice(-4), 'now');
  return asksAboutTime && SEASON_PATTERN.test(text) ? describeAskedMonth(conversation) : undefined;
}

export function composePassage(passage: Passage, conversation: Conversation): Answer {
  const text = selectPassageText(passage, conversation);
  const timing = describeTiming(passage, text, conversation);
  return {
    paragraphs: getAskedMonth(conversation) ? [joinSentences(timing, text)] : [joinSentences(text, timing)],
    sources: passage.sources,
    prompt: passage.requiresGrass && text === passage.answer ? createGrassPrompt(conversation) : undefined,
    mentionsChemical: passage.mentionsChemical,
    isRewritable: !SAFETY_TOPICS.includes(passage.topic) && !hasCue(splitWords(text), 'hazard'),
  };
}
