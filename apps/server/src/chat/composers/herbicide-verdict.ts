import {
  capitalizeText,
  findHerbicides,
  formatGrassNames,
  formatList,
  selectTreatmentDirections,
  type Herbicide,
  type HerbicideVerdict,
} from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue } from '../understanding/words';
import { formatName, joinSentences, takeSentences, type Answer, type Composer } from './answer';
import { createGrassPrompt } from './grass-prompt';
import { describeHerbicideOptions, UNCERTAIN_SCAN_TEXT, type TargetGuide } from './herbicide-options';
import { UNKNOWN_PRODUCT_TEXT } from './herbicide-risk';
import {
  describeAlternativeGrasses,
  describeRisk,
  describeVerdict,
  formatMix,
  getVerdict,
  isNonSelective,
  isTolerated,
  listActives,
  listHarmedGrasses,
} from './herbicide-tolerance';
import { composePassage, getPassage } from './passage';
import { listSprayLimits } from './spray-limits';
import { composeContractorAdvice } from './weed-control';

const MAX_PRECAUTION_COUNT = 3;
const MAX_COMPARED_COUNT = 4;

const LAW_PASSAGE_IDS: Record<string, string> = {
  US: 'law-in-the-us',
  CA: 'law-in-canada',
  GB: 'law-in-britain',
  IE: 'law-in-europe',
  AU: 'law-in-australia',
};

function describeUnknownProduct(text: string): Answer {
  return {
    paragraphs: [text],
    sources: getPassage('unlisted-grass').sources,
    prompt: { text: 'Which active ingredients are on the front of the pack?' },
    mentionsChemical: true,
    hasVerdict: true,
  };
}

/** For a weedkiller that the user describes only by where it came from or what it was bought for. */
export const composeUnnamedProduct: Composer = ({ herbicides }) =>
  herbicides.length > 0
    ? undefined
    : describeUnknownProduct(
        'Don’t use it on the lawn unless its label lists home lawns and your own grass. Weedkillers for paths, beds, brush or farms can kill any grass, and one that suits another lawn can ruin yours.',
      );

export const composeLocalLaw: Composer = (conversation) => {
  const passageId = LAW_PASSAGE_IDS[conversation.lawnContext.country ?? ''];
  return passageId ? composePassage(getPassage(passageId), conversation) : undefined;
};

/** Undefined when `guide` lists the actives neither as effective nor as ineffective. */
function isEffective({ control }: TargetGuide, actives: readonly Herbicide[]): boolean | undefined {
  const { preEmergent, postEmergent, ineffectiveActiveIngredients = [] } = control;
  const effectiveMixes = [preEmergent, postEmergent]
    .flatMap((use) => use?.activeIngredients ?? [])
    .map((mix) => mix.split('+').flatMap(findHerbicides));
  const isIncluded = (active: Herbicide): boolean => actives.includes(active);
  if (effectiveMixes.some((mix) => mix.every(isIncluded))) return true;
  return ineffectiveActiveIngredients.flatMap(findHerbicides).some(isIncluded) ? false : undefined;
}

function describeTolerance(
  verdict: HerbicideVerdict,
  conversation: Conversation,
  allowsYesOrNo: boolean,
): string {
  const { question, latest, grasses, alternativeGrasses, knownGrasses, lawnContext } = conversation;
  const presentGrasses = alternativeGrasses.filter(
    (grass) =>
      knownGrasses.includes(grass) ||
      latest.plants.some(({ guide, role }) => guide === grass && role !== 'target'),
  );
  const harmsPresentGrass = listHarmedGrasses(presentGrasses, conversation).length > 0;
  const isConditional =
    verdict.verdict !== 'avoid' && (harmsPresentGrass || listSprayLimits(conversation).length > 0);
  // "Will it hurt my lawn?" reverses the meaning of yes and no, so such a question gets neither word.
  const hasYesOrNo = allowsYesOrNo && !isConditional && !hasCue(question.maskedWords, 'harm');
  const tolerantGrasses = isTolerated(verdict)
    ? []
    : grasses.filter((grass) => isTolerated(getVerdict(conversation, grass)));
  const warning = describeAlternativeGrasses(verdict, conversation);
  return joinSentences(
    harmsPresentGrass && warning,
    describeVerdict(verdict, conversation, hasYesOrNo),
    tolerantGrasses.length > 0 &&
      `A lawn of only ${formatGrassNames(tolerantGrasses, lawnContext.country, 'or')} tolerates it.`,
    !harmsPresentGrass && warning,
  );
}

/** States whether the herbicide kills the weed as well as whether the lawn survives it, and what to use if not. */
function describeUseOnTarget(
  guide: TargetGuide,
  verdict: HerbicideVerdict,
  conversation: Conversation,
): string[] {
  const actives = listActives(conversation);
  const [name, targetName] = [capitalizeText(verdict.activeIngredient), formatName(guide, conversation)];
  const effect = isEffective(guide, actives);
  const options = describeHerbicideOptions(guide, 'postEmergent', conversation).text;
  if (verdict.verdict === 'avoid') return [describeTolerance(verdict, conversation, true), options];
  if (effect === false) {
    return [
      joinSentences(
        `${name} does not control ${targetName}.`,
        describeRisk(verdict, conversation),
        takeSentences(
          selectTreatmentDirections(guide, conversation.lawnContext).directions ?? guide.control.remove,
          2,
        ),
      ),
      options,
    ];
  }
  if (!effect)
    return [
      `I have no record that ${verdict.activeIngredient} controls ${targetName}. ${describeTolerance(verdict, conversation, false)}`,
      options,
    ];
  const effectText = actives.every(({ kind }) => kind === 'pre_emergent')
    ? `${name} prevents ${targetName}, but does not kill grown plants.`
    : `${name} does control ${targetName}.`;
  const { words, plants } = conversation.question;
  const isEffectAsked = hasCue(words, 'effect') && plants.every(({ role }) => role !== 'lawn');
  const tolerance = describeTolerance(verdict, conversation, !isEffectAsked);
  return [isEffectAsked ? `${effectText} ${tolerance}` : `${tolerance} ${effectText}`];
}

/** Judges alternatives one by one, where a mix is judged by its strictest part. */
function compareHerbicides(conversation: Conversation): Answer | undefined {
  if (conversation.grasses.length === 0) return undefined;
  const verdicts = conversation.herbicides
    .filter(({ actives }) => actives.length > 0)
    .slice(0, MAX_COMPARED_COUNT)
    .map((mention) => getVerdict({ ...conversation, herbicides: [mention] }));
  return {
    paragraphs: verdicts.map((verdict) =>
      joinSentences(describeVerdict(verdict, conversation), verdict.precautions[0]),
    ),
    sources: verdicts.flatMap(({ sources }) => sources),
    hasVerdict: true,
  };
}

function describeProductAssumption({ herbicides }: Conversation): string | false {
  const listNames = (isProduct: boolean): string[] =>
    herbicides
      .filter((mention) => mention.isProduct === isProduct)
      .flatMap(({ actives }) => actives.map(({ name }) => name));
  const assumedNames = [...new Set(listNames(true))].filter((name) => !listNames(false).includes(name));
  return (
    assumedNames.length > 0 &&
    `I have assumed that your product contains ${formatList(assumedNames)}, but versions differ.`
  );
}

export const composeHerbicideVerdict: Composer = (conversation) => {
  const { herbicides, question, target, grasses } = conversation;
  if (herbicides.length === 0) return undefined;
  const contractorAdvice = composeContractorAdvice(conversation);
  if (contractorAdvice) return contractorAdvice;
  if (listActives(conversation).length === 0) return describeUnknownProduct(UNKNOWN_PRODUCT_TEXT);
  if (isNonSelective(conversation) && hasCue(question.words, 'renovation'))
    return composePassage(getPassage('full-renovation'), conversation);
  const verdict = getVerdict(conversation);
  const isAvoided = verdict.verdict === 'avoid';
  const isRestricted = verdict.causes.includes('restriction') || verdict.causes.includes('availability');
  const law = hasCue(question.words, 'legality') && !isRestricted && composeLocalLaw(conversation);
  if (law) return law;
  const mixNames = new Set(herbicides.map(({ actives }) => formatMix(actives)).filter(Boolean));
  const isTargetUncertain = target?.confidence === 'low';
  if (isTargetUncertain && !isAvoided) return { paragraphs: [UNCERTAIN_SCAN_TEXT], hasVerdict: true };
  if (mixNames.size > 1 && question.words.includes('or') && !isTargetUncertain)
    return compareHerbicides(conversation);

  const guide = isTargetUncertain || target?.guide.category === 'other' ? undefined : target?.guide;
  const precautions = grasses.length > 0 ? verdict.precautions.slice(0, MAX_PRECAUTION_COUNT) : [];
  return {
    paragraphs: [
      ...(guide
        ? describeUseOnTarget(guide, verdict, conversation)
        : [describeTolerance(verdict, conversation, true)]),
      joinSentences(...precautions, describeProductAssumption(conversation)),
    ],
    sources: [...verdict.sources, ...(guide?.sources ?? [])],
    prompt: isAvoided ? undefined : createGrassPrompt(conversation),
    mentionsChemical: true,
    hasVerdict: true,
  };
};
