import {
  capitalizeText,
  findHerbicides,
  formatGrassNames,
  formatList,
  getHerbicideVerdict,
  GRASS_GUIDES,
  type GrassGuide,
  type Herbicide,
  type HerbicideVerdict,
} from '@lawn/agronomy';
import { listScientificNames, type Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { hasCue } from '../understanding/words';
import { formatName, isRepetition, joinSentences, takeSentences, type Answer, type Composer } from './answer';
import { createGrassPrompt } from './grass-prompt';
import { composePassage, getPassage } from './passage';
import { sortByPrevalence } from './prevalence';
import { describeHerbicideOptions, UNCERTAIN_SCAN_TEXT } from './weed-control';

const MAX_PRECAUTION_COUNT = 3;

const LAW_PASSAGE_IDS: Record<string, string> = {
  US: 'law-in-the-us',
  CA: 'law-in-canada',
  GB: 'law-in-britain',
  IE: 'law-in-europe',
  AU: 'law-in-australia',
};

const UNKNOWN_PRODUCT_ANSWER: Answer = {
  paragraphs: [
    'I have no data under that name, so don’t use it unless its label lists home lawns and your grass. One brand often covers several products, and some of them kill grass.',
  ],
  prompt: { text: 'Which active ingredients are on the front of the pack?' },
  mentionsChemical: true,
};

export function listActives({ herbicides }: Conversation): Herbicide[] {
  return [...new Set(herbicides.flatMap(({ actives }) => actives))];
}

export function formatMix(actives: readonly Herbicide[]): string {
  return actives.map(({ name }) => name).join(' + ');
}

function getVerdict(conversation: Conversation, grasses?: readonly GrassGuide[]): HerbicideVerdict {
  const { lawnContext } = conversation;
  return getHerbicideVerdict(
    formatMix(listActives(conversation)),
    grasses ? { ...lawnContext, grassScientificNames: listScientificNames(grasses) } : lawnContext,
  );
}

export function isTolerated({ verdict, causes }: HerbicideVerdict): boolean {
  return (
    verdict === 'recommended' ||
    (verdict === 'check_label' && causes.every((cause) => cause === 'restriction'))
  );
}

/** "Will it hurt my lawn?" reverses the meaning of yes and no, so such a question gets neither word. */
function describeVerdict(verdict: HerbicideVerdict, conversation: Conversation, hasYesOrNo: boolean): string {
  const { grasses, lawnContext, isGrassUncertain } = conversation;
  const lawn = formatGrassNames(grasses, lawnContext.country) || 'your lawn';
  const name = verdict.activeIngredient;
  const reasons = verdict.reasons.slice(0, 3);
  if (verdict.verdict === 'avoid')
    return joinSentences(`${hasYesOrNo ? 'No, do' : 'Do'} not use ${name} on ${lawn}.`, ...reasons);
  if (verdict.causes.includes('unknown_lawn')) {
    const harmedGrasses = GRASS_GUIDES.filter(
      (grass) => getVerdict(conversation, [grass]).verdict === 'avoid',
    );
    const risk =
      harmedGrasses.length > 0
        ? `it can injure or kill ${formatGrassNames(sortByPrevalence(harmedGrasses, lawnContext), lawnContext.country)}`
        : 'not every grass tolerates it';
    return joinSentences(
      `Don’t use ${name} until you know your grass, because ${risk}.`,
      ...reasons.slice(1),
    );
  }
  if (!isTolerated(verdict))
    return joinSentences(
      `Take care: do not use ${name} on ${lawn} unless the label lists that grass.`,
      ...reasons,
    );
  const lead = `${name} is safe on established ${lawn} at the label rate.`;
  if (hasCue(listThreadWords(conversation), 'youngGrass')) {
    return `Young grass is easily injured, so don’t use it on new seed or turf before the label’s waiting time is up. After that, ${lead}`;
  }
  return joinSentences(
    hasYesOrNo && !isGrassUncertain ? `Yes, ${lead}` : capitalizeText(lead),
    isGrassUncertain && 'The scan was not certain of your grass, so confirm it first.',
    ...reasons.filter((reason) => !reason.endsWith('at label rates.')),
  );
}

function describeRisk(verdict: HerbicideVerdict, conversation: Conversation): string | undefined {
  const isSilent = isTolerated(verdict) || verdict.causes.includes('unknown_lawn');
  return isSilent ? undefined : describeVerdict(verdict, conversation, false);
}

/** Whatever a question asks about a named herbicide, the answer says so if the lawn cannot take it. */
export function addHerbicideRisk(answer: Answer, conversation: Conversation): Answer {
  const actives = listActives(conversation);
  if (answer.hasVerdict || actives.length === 0 || answer.mentionsChemical === false) return answer;
  const verdict = getVerdict(conversation);
  if (actives.every(({ kind }) => kind === 'non_selective') && verdict.causes.join() === 'tolerance') {
    const reminder = `${capitalizeText(verdict.activeIngredient)} kills grass too, so keep it off any that you want to keep.`;
    return isRepetition(reminder, conversation)
      ? answer
      : { ...answer, paragraphs: [...answer.paragraphs, reminder] };
  }
  return {
    ...answer,
    paragraphs: [describeRisk(verdict, conversation) ?? '', ...answer.paragraphs],
    mentionsChemical: true,
  };
}

/** Undefined when the guide of the target lists the actives neither as effective nor as ineffective. */
function isEffective(conversation: Conversation): boolean | undefined {
  const guide = conversation.target?.guide;
  if (!guide || guide.category === 'other') return undefined;
  const actives = listActives(conversation);
  const { preEmergent, postEmergent, ineffectiveActiveIngredients = [] } = guide.control;
  const effectiveMixes = [preEmergent, postEmergent].flatMap((use) => use?.activeIngredients ?? []);
  if (
    effectiveMixes.some((mix) =>
      mix
        .split('+')
        .flatMap(findHerbicides)
        .every((active) => actives.includes(active)),
    )
  )
    return true;
  return ineffectiveActiveIngredients.flatMap(findHerbicides).some((active) => actives.includes(active))
    ? false
    : undefined;
}

function describeEffect(conversation: Conversation, targetName: string): string {
  const actives = listActives(conversation);
  if (actives.some(({ kind }) => kind === 'non_selective')) return '';
  if (!isEffective(conversation)) return `I have no record that it controls ${targetName}.`;
  return actives.every(({ kind }) => kind === 'pre_emergent')
    ? `It prevents ${targetName}, but does not kill grown plants.`
    : `${capitalizeText(formatMix(actives))} does control ${targetName}.`;
}

/** Warns about each grass that the user may have or mean, and that tolerates the herbicide less. */
function describeAlternativeGrasses(verdict: HerbicideVerdict, conversation: Conversation): string {
  const { alternativeGrasses, lawnContext } = conversation;
  const harmedGrasses = alternativeGrasses.filter(
    (grass) => getVerdict(conversation, [grass]).verdict === 'avoid',
  );
  const doubtfulGrasses = alternativeGrasses.filter(
    (grass) => isTolerated(verdict) && !isTolerated(getVerdict(conversation, [grass])),
  );
  const formatNames = (grasses: GrassGuide[]): string => formatGrassNames(grasses, lawnContext.country, 'or');
  if (harmedGrasses.length > 0)
    return `**Keep it off ${formatNames(harmedGrasses)}**, which it can injure or kill.`;
  return doubtfulGrasses.length > 0
    ? `On ${formatNames(doubtfulGrasses)}, the label must list that grass.`
    : '';
}

/** Judges alternatives one by one, where a mix is judged by its strictest part. */
function compareHerbicides(conversation: Conversation): Answer | undefined {
  if (conversation.grasses.length === 0) return undefined;
  const verdicts = conversation.herbicides
    .filter(({ actives }) => actives.length > 0)
    .slice(0, 4)
    .map((mention) => getVerdict({ ...conversation, herbicides: [mention] }));
  return {
    paragraphs: verdicts.map((verdict) =>
      joinSentences(describeVerdict(verdict, conversation, false), verdict.precautions[0]),
    ),
    sources: verdicts.flatMap(({ sources }) => sources),
    hasVerdict: true,
  };
}

export const composeHerbicideVerdict: Composer = (conversation) => {
  const { herbicides, question, target, grasses, lawnContext } = conversation;
  if (herbicides.length === 0) return undefined;
  const actives = listActives(conversation);
  if (actives.length === 0) return UNKNOWN_PRODUCT_ANSWER;
  if (actives.every(({ kind }) => kind === 'non_selective') && hasCue(question.words, 'renovation')) {
    return composePassage(getPassage('full-renovation'), conversation);
  }
  const verdict = getVerdict(conversation);
  const isAvoided = verdict.verdict === 'avoid';
  const isRestricted = verdict.causes.includes('restriction') || verdict.causes.includes('availability');
  if (hasCue(question.words, 'legality') && !isRestricted) {
    return composePassage(
      getPassage(LAW_PASSAGE_IDS[lawnContext.country ?? ''] ?? 'reading-the-label'),
      conversation,
    );
  }
  if (target?.confidence === 'low' && !isAvoided)
    return { paragraphs: [UNCERTAIN_SCAN_TEXT], hasVerdict: true };

  if (herbicides.length > 1 && question.words.includes('or') && target?.confidence !== 'low')
    return compareHerbicides(conversation);

  const guide =
    target?.confidence === 'low' || target?.guide.category === 'other' ? undefined : target?.guide;
  const targetName = guide && formatName(guide, conversation);
  const effect = isEffective(conversation);
  const isUseless = Boolean(guide) && effect === false && !isAvoided;
  const hasYesOrNo = !hasCue(question.maskedWords, 'harm') && (isAvoided || !guide || effect === true);
  const effectText = targetName && describeEffect(conversation, targetName);
  const isEffectAsked =
    Boolean(effectText) &&
    hasCue(question.words, 'effect') &&
    !question.plants.some(({ role }) => role === 'lawn') &&
    !isAvoided;
  const tolerantGrasses = isTolerated(verdict)
    ? []
    : grasses.filter((grass) => isTolerated(getVerdict(conversation, [grass])));
  const options =
    guide && (isAvoided || !effect)
      ? describeHerbicideOptions(guide, 'postEmergent', conversation)
      : undefined;
  const productActives = herbicides
    .filter(({ isProduct }) => isProduct)
    .flatMap(({ actives }) => actives.map(({ name }) => name));
  return {
    paragraphs: [
      isUseless
        ? joinSentences(
            `${capitalizeText(verdict.activeIngredient)} does not control ${targetName}.`,
            describeRisk(verdict, conversation),
            takeSentences(guide!.control.treat, 2),
          )
        : joinSentences(
            isEffectAsked && effectText,
            describeVerdict(verdict, conversation, hasYesOrNo && !isEffectAsked),
            tolerantGrasses.length > 0 &&
              `A lawn of only ${formatGrassNames(tolerantGrasses, lawnContext.country, 'or')} tolerates it.`,
            !isAvoided && describeAlternativeGrasses(verdict, conversation),
            !isAvoided && !isEffectAsked && effectText,
          ),
      options?.text ?? '',
      joinSentences(
        ...(isUseless || grasses.length === 0 ? [] : verdict.precautions.slice(0, MAX_PRECAUTION_COUNT)),
        productActives.length > 0 &&
          `Products sold under that name differ: I have assumed that yours has ${formatList([...new Set(productActives)])}.`,
      ),
    ],
    sources: [...verdict.sources, ...(guide?.sources ?? [])],
    prompt: isAvoided ? undefined : createGrassPrompt(conversation),
    mentionsChemical: true,
    hasVerdict: true,
  };
};
