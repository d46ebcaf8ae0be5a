import { findSpeciesByScientificName, getRegion, getSeasonPeriod } from '@lawn/agronomy';
import { PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue } from '../understanding/words';
import { joinSentences, type Answer } from './answer';
import { createGrassPrompt } from './grass-prompt';
import { describeAskedMonth } from './timing';

export type Condition = NonNullable<Passage['variants']>[number]['when'];

/** Topics whose wording a generative model may not change. */
const SAFETY_TOPICS = ['pesticide-safety', 'pets-and-children', 'home-remedies', 'equipment'];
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

/** Passages speak of seasons, so a question about now, or about a southern month, needs its season stated. */
function needsSeason(text: string, { latest, lawnContext }: Conversation): boolean {
  const isSouthern = getSeasonPeriod(1, lawnContext.country) === 'mid_summer';
  const asksAboutNow = hasCue(latest.words.slice(-4), 'now') && latest.times.length === 0;
  return SEASON_PATTERN.test(text) && (isSouthern || asksAboutNow);
}

export function composePassage(passage: Passage, conversation: Conversation): Answer {
  const variant = passage.variants?.find(({ when }) => meetsCondition(when, conversation));
  const text = variant?.answer ?? passage.answer;
  return {
    paragraphs: [joinSentences(needsSeason(text, conversation) && describeAskedMonth(conversation), text)],
    sources: passage.sources,
    prompt: passage.requiresGrass && !variant ? createGrassPrompt(conversation) : undefined,
    mentionsChemical: passage.mentionsChemical,
    isRewritable: !SAFETY_TOPICS.includes(passage.topic),
  };
}
