import {
  createUsabilityCheck,
  formatPeriods,
  listHerbicidePeriods,
  selectTreatmentDirections,
} from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { getSalience } from '../understanding/salience';
import { hasCue, hasPhrase, omitCue, splitSentences, splitWords } from '../understanding/words';
import {
  formatCapitalizedName,
  formatName,
  joinSentences,
  listDangers,
  takeSentences,
  type Answer,
  type Composer,
} from './answer';
import { createGrassPrompt } from './grass-prompt';
import { describeHerbicideOptions, UNCERTAIN_SCAN_TEXT, type TargetGuide } from './herbicide-options';
import { composePassage, getPassage } from './passage';
import { describeAskedMonth, formatTiming } from './timing';

/** In characters. It keeps an answer near 120 words. */
const MAX_CONTROL_TEXT_LENGTH = 520;

/** Replaces all advice on control for a plant that users must not tackle themselves. */
export const composeContractorAdvice: Composer = (conversation) => {
  const guide = conversation.target?.guide;
  if (guide?.category !== 'weed' || !guide.control.requiresContractor) return undefined;
  const { banReason, directions } = selectTreatmentDirections(guide, conversation.lawnContext);
  return {
    paragraphs: [
      `**Leave ${formatName(guide, conversation)} to a specialist contractor.** ${guide.control.remove}`,
      joinSentences(banReason, directions),
    ],
    sources: guide.sources,
  };
};

type TargetComposer = (guide: TargetGuide, conversation: Conversation) => Answer;

function createTargetComposer(compose: TargetComposer): Composer {
  return (conversation) => {
    const guide = conversation.target?.guide;
    if (!guide) return undefined;
    const answer =
      guide.category === 'other'
        ? { paragraphs: [guide.advice] }
        : (composeContractorAdvice(conversation) ?? compose(guide, conversation));
    return { ...answer, sources: [...guide.sources, ...(answer.sources ?? [])] };
  };
}

function describeRemoval(guide: TargetGuide): Answer {
  const isAnnual = guide.category === 'weed' && guide.lifeCycle.endsWith('annual');
  return {
    paragraphs: [
      joinSentences(
        guide.control.remove,
        isAnnual && 'It is an annual, so next year’s plants come from seed.',
      ),
      guide.category === 'weed' ? joinSentences(guide.prevention.mowing, guide.prevention.fertilizing) : '',
    ],
  };
}

/** For an answer that quotes `control.treat`. As on the Treat card, removal replaces directions that a ban rules out. */
function createTreatmentComposer(compose: TargetComposer): Composer {
  return createTargetComposer((guide, conversation) => {
    const { banReason = '', directions } = selectTreatmentDirections(guide, conversation.lawnContext);
    if (directions || conversation.target?.confidence === 'low') return compose(guide, conversation);
    return { paragraphs: [banReason, ...describeRemoval(guide).paragraphs], mentionsChemical: false };
  });
}

function describeTreatment(guide: TargetGuide, conversation: Conversation): Answer {
  const { remove, treat, postEmergent, preEmergent } = guide.control;
  if (conversation.target?.confidence === 'low') {
    return {
      paragraphs: [
        UNCERTAIN_SCAN_TEXT,
        `If it is ${formatName(guide, conversation)}, you can start by hand, in gloves. ${takeSentences(remove, 2)}`,
      ],
    };
  }
  const { text, sources } = describeHerbicideOptions(
    guide,
    postEmergent ? 'postEmergent' : 'preEmergent',
    conversation,
  );
  if (!text && guide.id === 'moss') return composePassage(getPassage('moss-removal'), conversation);
  const needsGrass = !text && Boolean(postEmergent ?? preEmergent);
  const grassNote = 'Which product is safe depends on your grass.';
  return {
    paragraphs: [joinSentences(text, treat, needsGrass && grassNote)],
    sources,
    prompt: needsGrass ? createGrassPrompt(conversation) : undefined,
    mentionsChemical: true,
  };
}

export function prefersNoChemicals(conversation: Conversation): boolean {
  const { words } = conversation.question;
  const hasObjection = (candidates: string[]): boolean =>
    hasCue(omitCue(candidates, 'intensifier'), 'nonChemical');
  return hasObjection(words) || (hasObjection(listThreadWords(conversation)) && !hasCue(words, 'spraying'));
}

export const composeWeedRemoval = createTargetComposer(describeRemoval);

export const composeWeedHerbicide = createTreatmentComposer((guide, conversation) =>
  prefersNoChemicals(conversation) ? describeRemoval(guide) : describeTreatment(guide, conversation),
);

export const composeWeedControl = createTreatmentComposer((guide, conversation) => {
  if (prefersNoChemicals(conversation)) return describeRemoval(guide);
  const treatment = describeTreatment(guide, conversation);
  if (conversation.target?.confidence === 'low') return treatment;
  if (guide.id === 'moss') return composePassage(getPassage('moss-removal'), conversation);
  const isBrief =
    takeSentences(guide.control.remove, 2).length + guide.control.treat.length < MAX_CONTROL_TEXT_LENGTH;
  const sentenceCount = isBrief ? 2 : 1;
  // The later sentences about a dangerous plant are precautions.
  const removal = takeSentences(
    guide.control.remove,
    listDangers(guide).length > 0 ? Infinity : sentenceCount,
  );
  const kind =
    guide.category === 'weed'
      ? `${guide.lifeCycle === 'annual' ? 'an' : 'a'} ${guide.lifeCycle.replace('_', ' ')}, `
      : '';
  const lead = `${formatCapitalizedName(guide, conversation)} is ${kind}best tackled in ${formatPeriods(guide.control.removalPeriods)}.`;
  return {
    ...treatment,
    paragraphs:
      conversation.grasses.length > 0
        ? [...treatment.paragraphs, `**By hand:** ${removal}`]
        : [`${lead} ${removal}`, ...treatment.paragraphs],
  };
});

export const composeWeedRepeat = createTreatmentComposer((guide, conversation) => {
  if (conversation.target?.confidence === 'low') return describeTreatment(guide, conversation);
  const answer = composePassage(getPassage('herbicide-speed'), conversation);
  const advice = splitSentences(guide.control.treat).filter((sentence) =>
    hasCue(splitWords(sentence), 'repetition'),
  );
  const detail =
    advice.length > 0 ? `**${formatCapitalizedName(guide, conversation)}:** ${advice.join(' ')}` : '';
  return { ...answer, paragraphs: [...answer.paragraphs, detail] };
});

export const composeWeedTiming = createTreatmentComposer((guide, conversation) => {
  const sprayPeriods = listHerbicidePeriods(guide, 'postEmergent', conversation.lawnContext);
  const periods = sprayPeriods.length > 0 ? sprayPeriods : guide.control.removalPeriods;
  const timing = `The best time to treat ${formatName(guide, conversation)} is ${formatTiming(periods, conversation)}.`;
  const method = conversation.target?.confidence === 'low' ? UNCERTAIN_SCAN_TEXT : guide.control.treat;
  return {
    paragraphs: [joinSentences(describeAskedMonth(conversation, periods), timing, method)],
    mentionsChemical: true,
  };
});

/** True when the user proposes a pre-emergent for a perennial, or for an annual that is already up. */
function isPreventerTooLate({ question: { words }, target }: Conversation): boolean {
  const isGrown =
    (hasCue(words, 'grownWeed') || (hasCue(words, 'removal') && !hasCue(words, 'negation'))) &&
    !hasPhrase(words, ['when', 'whens', 'next']);
  return (
    target?.guide.category === 'weed' &&
    hasCue(words, 'preventer') &&
    (target.guide.lifeCycle === 'perennial' || isGrown)
  );
}

/** Corrects that false premise first, whichever answer the question got. */
export function addPreventerLimit(answer: Answer, conversation: Conversation): Answer {
  if (
    answer.hasVerdict ||
    !isPreventerTooLate(conversation) ||
    getSalience('target', conversation) !== 'focus'
  )
    return answer;
  const limit = `A pre-emergent stops only seeds, so it will not kill ${formatName(conversation.target!.guide, conversation)} that has already grown.`;
  return { ...answer, paragraphs: [limit, ...answer.paragraphs] };
}

export const composeWeedPrevention = createTreatmentComposer((guide, conversation) => {
  if (guide.category === 'grass' || conversation.target?.confidence === 'low')
    return describeTreatment(guide, conversation);
  const name = formatName(guide, conversation);
  const { mowing, fertilizing, watering } = guide.prevention;
  const periods = listHerbicidePeriods(guide, 'preEmergent', conversation.lawnContext);
  if (isPreventerTooLate(conversation)) return describeTreatment(guide, conversation);
  const hasPreventer =
    periods.length > 0 &&
    guide.control.preEmergent!.activeIngredients.some(createUsabilityCheck(conversation.lawnContext));
  const { text, sources } = describeHerbicideOptions(guide, 'preEmergent', conversation);
  if (!hasPreventer || guide.lifeCycle === 'perennial' || prefersNoChemicals(conversation)) {
    return {
      paragraphs: [
        joinSentences(
          !hasPreventer &&
            hasCue(conversation.question.words, 'preventer') &&
            `I know of no pre-emergent for ${name} that you can use on your lawn.`,
          `To keep ${name} out, remove what is there${guide.lifeCycle === 'perennial' ? '' : ' before it seeds,'} and fix what lets it in.`,
          guide.cause,
        ),
        joinSentences(mowing, fertilizing, watering),
      ],
    };
  }
  const timing = `Stop ${name} with a pre-emergent in ${formatTiming(periods, conversation)}, before its seed sprouts, but not where you plan to sow grass. It will not kill grown plants.`;
  return {
    paragraphs: [joinSentences(timing, text), joinSentences(takeSentences(guide.control.treat, 1), mowing)],
    sources,
    prompt: createGrassPrompt(conversation),
  };
});
