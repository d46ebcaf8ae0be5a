import { capitalizeText, formatPeriods, listHerbicidePeriods } from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { hasCue, splitSentences } from '../understanding/words';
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

function createTargetComposer(compose: (guide: TargetGuide, conversation: Conversation) => Answer): Composer {
  return (conversation) => {
    const guide = conversation.target?.guide;
    if (!guide) return undefined;
    const answer = guide.category === 'other' ? { paragraphs: [guide.advice] } : compose(guide, conversation);

    return {
      ...answer,

      sources: [...guide.sources, ...(answer.sources ?? [])],
    };
  };
}

function describeRemoval(guide: TargetGuide): Answer {
  return {
    paragraphs: [
      guide.control.remove,
      guide.category === 'weed' ? joinSentences(guide.prevention.mowing, guide.prevention.fertilizing) : '',
    ],
  };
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
  const needsGrass = !text && Boolean(postEmergent ?? preEmergent);
  const grassNote = 'Which product is safe depends on your grass.';
  return {
    paragraphs: [joinSentences(text, treat, needsGrass && grassNote)],
    sources,
    prompt: needsGrass ? createGrassPrompt(conversation) : undefined,
    mentionsChemical: true,
  };
}

function prefersNoChemicals(conversation: Conversation): boolean {
  const { words } = conversation.question;
  return (
    hasCue(words, 'nonChemical') ||
    (hasCue(listThreadWords(conversation), 'nonChemical') && !hasCue(words, 'spraying'))
  );
}

export const composeWeedRemoval = createTargetComposer(describeRemoval);

export const composeWeedHerbicide = createTargetComposer((guide, conversation) =>
  prefersNoChemicals(conversation) ? describeRemoval(guide) : describeTreatment(guide, conversation),
);

export const composeWeedControl = createTargetComposer((guide, conversation) => {
  if (prefersNoChemicals(conversation)) return describeRemoval(guide);
  const treatment = describeTreatment(guide, conversation);
  if (conversation.target?.confidence === 'low') return treatment;
  if (guide.category === 'weed' && guide.weedType === 'moss')
    return composePassage(getPassage('moss-removal'), conversation);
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

export const composeWeedTiming = createTargetComposer((guide, conversation) => {
  const sprayPeriods = listHerbicidePeriods(guide, 'postEmergent', conversation.lawnContext);
  const periods = sprayPeriods.length > 0 ? sprayPeriods : guide.control.removalPeriods;
  const timing = `The best time to treat ${formatName(guide, conversation)} is ${formatTiming(periods, conversation)}.`;
  const method = conversation.target?.confidence === 'low' ? UNCERTAIN_SCAN_TEXT : guide.control.treat;
  return {
    paragraphs: [joinSentences(describeAskedMonth(conversation, periods), timing, method)],
    mentionsChemical: true,
  };
});

export const composeWeedPrevention = createTargetComposer((guide, conversation) => {
  if (guide.category === 'grass' || conversation.target?.confidence === 'low')
    return describeTreatment(guide, conversation);
  const name = formatName(guide, conversation);
  const { mowing, fertilizing, watering } = guide.prevention;
  const periods = listHerbicidePeriods(guide, 'preEmergent', conversation.lawnContext);
  if (periods.length === 0 || guide.lifeCycle === 'perennial' || prefersNoChemicals(conversation)) {
    const isPreventerAsked =
      hasCue(conversation.question.words, 'chemical') && guide.lifeCycle === 'perennial';
    return {
      paragraphs: [
        joinSentences(
          isPreventerAsked &&
            `${capitalizeText(name)} is a perennial, so a pre-emergent will not stop established plants.`,
          `To keep ${name} out, remove what is there and fix what lets it in.`,
          guide.cause,
        ),
        joinSentences(mowing, fertilizing, watering),
      ],
    };
  }
  const { text, sources } = describeHerbicideOptions(guide, 'preEmergent', conversation);
  const soilTemperatureAdvice = splitSentences(guide.control.treat).find((sentence) =>
    /soil.*C\}/.test(sentence),
  );
  const timing = `Stop ${name} with a pre-emergent in ${formatTiming(periods, conversation)}, before its seed sprouts, but not where you plan to sow grass.`;
  return {
    paragraphs: [joinSentences(timing, soilTemperatureAdvice, text), joinSentences(mowing, watering)],
    sources,
    prompt: createGrassPrompt(conversation),
  };
});
