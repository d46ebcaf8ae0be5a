import {
  capitalizeText,
  formatGrassNames,
  getHerbicideVerdict,
  GRASS_GUIDES,
  type GrassGuide,
  type Herbicide,
  type HerbicideVerdict,
} from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { listScientificNames } from '../understanding/resolve-grasses';
import { hasCue, type Cue } from '../understanding/words';
import { joinSentences } from './answer';
import { sortByPrevalence } from './prevalence';

const MAX_REASON_COUNT = 3;
export const OTHER_GRASS_WARNING = 'Do not use it on any';

/** Searches every message, since a fact about the lawn outlasts its thread. */
export function hasConversationCue({ questions }: Conversation, cue: Cue): boolean {
  return questions.some(({ words, maskedWords }) => hasCue([...words, ...maskedWords], cue));
}

export function listActives({ herbicides }: Conversation): Herbicide[] {
  return [...new Set(herbicides.flatMap(({ actives }) => actives))];
}

export function formatMix(actives: readonly Herbicide[]): string {
  return actives.map(({ name }) => name).join(' + ');
}

export function isNonSelective(conversation: Conversation): boolean {
  return listActives(conversation).some(({ kind }) => kind === 'non_selective');
}

/** Judges the conversation's herbicides for its lawn, or for `grass` in the same place. */
export function getVerdict(conversation: Conversation, grass?: GrassGuide): HerbicideVerdict {
  const lawnContext = {
    ...conversation.lawnContext,
    ...(grass && { grassScientificNames: listScientificNames([grass]) }),
  };
  return getHerbicideVerdict(formatMix(listActives(conversation)), lawnContext);
}

/** True when the grass tolerates the herbicide and at most a local rule needs checking. */
export function isTolerated({ verdict, causes }: HerbicideVerdict): boolean {
  return (
    verdict === 'recommended' ||
    (verdict === 'check_label' && causes.every((cause) => cause === 'restriction'))
  );
}

export function listHarmedGrasses(grasses: readonly GrassGuide[], conversation: Conversation): GrassGuide[] {
  return grasses.filter((grass) => getVerdict(conversation, grass).verdict === 'avoid');
}

export function describeGrassDoubt({ isGrassUncertain, grasses, lawnContext }: Conversation): string | false {
  return (
    isGrassUncertain && `Confirm first that your lawn is ${formatGrassNames(grasses, lawnContext.country)}.`
  );
}

export function describeVerdict(
  verdict: HerbicideVerdict,
  conversation: Conversation,
  hasYesOrNo = false,
): string {
  const { grasses, lawnContext, isGrassUncertain } = conversation;
  const lawn = formatGrassNames(grasses, lawnContext.country) || 'your lawn';
  const name = verdict.activeIngredient;
  const reasons = verdict.reasons.slice(0, MAX_REASON_COUNT);
  if (verdict.verdict === 'avoid')
    return joinSentences(`${hasYesOrNo ? 'No, do' : 'Do'} not use ${name} on ${lawn}.`, ...reasons);
  if (verdict.causes.includes('unknown_lawn')) {
    const harmedNames = formatGrassNames(
      sortByPrevalence(listHarmedGrasses(GRASS_GUIDES, conversation), lawnContext),
      lawnContext.country,
    );
    const risk = harmedNames ? `it can injure or kill ${harmedNames}` : 'not every grass tolerates it';
    return joinSentences(
      `Whether you can use ${name} depends on your grass, so don’t until you know: ${risk}.`,
      ...reasons.slice(1),
    );
  }
  if (!isTolerated(verdict))
    return joinSentences(
      `Take care: do not use ${name} on ${lawn} unless the label lists that grass.`,
      ...reasons,
    );
  const lead = `${name} is safe on established ${lawn} at the label rate.`;
  const youngGrassLead = `Young grass is easily injured, so don’t use it on new seed or turf before the label’s waiting time is up. After that, ${lead}`;
  const establishedLead = hasYesOrNo && !isGrassUncertain ? `Yes, ${lead}` : capitalizeText(lead);
  return joinSentences(
    hasConversationCue(conversation, 'youngGrass') ? youngGrassLead : establishedLead,
    describeGrassDoubt(conversation),
    // The plain tolerance reason would repeat the lead.
    ...reasons.filter((reason) => !reason.endsWith('at label rates.')),
  );
}

/** Warns about each other grass that the user has or may mean, and that tolerates the herbicide less. */
export function describeAlternativeGrasses(verdict: HerbicideVerdict, conversation: Conversation): string {
  const { alternativeGrasses, lawnContext } = conversation;
  if (verdict.verdict === 'avoid') return '';
  const harmedNames = formatGrassNames(
    listHarmedGrasses(alternativeGrasses, conversation),
    lawnContext.country,
  );
  if (harmedNames)
    return `**${OTHER_GRASS_WARNING} ${harmedNames} that you want to keep**, which it can injure or kill.`;
  const doubtfulGrasses = alternativeGrasses.filter(
    (grass) => isTolerated(verdict) && !isTolerated(getVerdict(conversation, grass)),
  );
  const doubtfulNames = formatGrassNames(doubtfulGrasses, lawnContext.country, 'or');
  return doubtfulNames && `On ${doubtfulNames}, the label must list that grass.`;
}

export function describeRisk(verdict: HerbicideVerdict, conversation: Conversation): string {
  const isSilent = isTolerated(verdict) || verdict.causes.includes('unknown_lawn');
  return isSilent ? '' : describeVerdict(verdict, conversation);
}
