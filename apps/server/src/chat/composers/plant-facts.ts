import type { Guide, WeedGuide } from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import {
  formatBullets,
  formatCapitalizedName,
  formatName,
  joinSentences,
  takeSentences,
  type Answer,
  type Composer,
} from './answer';

const LIFE_CYCLES: Record<WeedGuide['lifeCycle'], string> = {
  summer_annual:
    'a summer annual: it sprouts in spring and dies with the first frosts, roots and all, then returns from seed',
  winter_annual:
    'a winter annual: it sprouts in autumn and dies in the heat of early summer, then returns from seed',
  annual: 'an annual: each plant dies within a year, but it returns from seed',
  biennial:
    'a biennial: it survives one winter as a rosette, then flowers, seeds and dies in its second year',
  perennial: 'a perennial: it will not die out by itself, and the same plants come back every year',
};

function createWeedComposer(describe: (guide: WeedGuide, name: string) => string): Composer {
  return (conversation) => {
    const { target } = conversation;
    if (target?.guide.category !== 'weed') return undefined;
    const { guide, confidence } = target;
    const dangers = guide.hazards
      .filter(({ severity }) => severity === 'danger')
      .map(({ text }) => takeSentences(text, 1));
    const doubt = confidence === 'low' ? 'The scan had low confidence, so rescan to confirm the plant.' : '';
    return {
      paragraphs: [dangers.join(' '), describe(guide, formatCapitalizedName(guide, conversation)), doubt],
      sources: guide.sources,
    };
  };
}

export const composeWeedCause = createWeedComposer(({ cause, prevention }) =>
  joinSentences(cause, prevention.watering, prevention.mowing, prevention.fertilizing),
);

export const composeWeedLifeCycle = createWeedComposer(({ lifeCycle, cause, control }, name) =>
  joinSentences(`${name} is ${LIFE_CYCLES[lifeCycle]}.`, cause, takeSentences(control.remove, 2)),
);

export const composeWeedSpread = createWeedComposer(({ lifeCycle, identify, cause }, name) =>
  joinSentences(
    lifeCycle === 'perennial'
      ? `${name} is a perennial, so it gains ground each year wherever the lawn is thin.`
      : `${name} spreads by seed, so the key is to stop it seeding.`,
    cause,
    identify,
  ),
);

export const composeWeedTolerance = createWeedComposer(({ keep, lifeCycle, cause, hazards }, name) =>
  joinSentences(
    keep
      ? `${name} is fine to keep if you like it. ${keep}`
      : `${name} is a weed that competes with your grass, so it is worth removing early. It is ${LIFE_CYCLES[lifeCycle]}. ${cause}`,
    hazards.find(({ severity }) => severity === 'caution')?.text,
  ),
);

export const composeWeedMowing = createWeedComposer(({ prevention, control }) =>
  joinSentences(prevention.mowing, takeSentences(control.remove, 2)),
);
export const composeWeedWatering = createWeedComposer(({ prevention, cause }) =>
  joinSentences(prevention.watering, cause),
);
export const composeWeedFeeding = createWeedComposer(({ prevention, cause }) =>
  joinSentences(prevention.fertilizing, cause),
);

export const composePlantHazard: Composer = (conversation) => {
  const guide = conversation.target?.guide ?? conversation.grasses[0];
  if (!guide) return undefined;
  const hazards = guide.hazards.map(({ text }) => text);
  const noRecord = `I have no hazard on record for ${formatName(guide, conversation)}, but that does not prove it harmless, and a look-alike may be poisonous.`;
  const advice =
    'Wear gloves to handle it, and don’t let children or pets eat it. If one does, call a poison centre or vet at once.';
  return { paragraphs: [hazards.join(' ') || noRecord, advice], sources: guide.sources };
};

export const composePlantIdentity: Composer = (conversation) => {
  const { target, grasses, scan } = conversation;
  const guide = target?.guide ?? grasses[0];
  if (!guide) return undefined;
  const kind =
    guide.category === 'weed'
      ? `${LIFE_CYCLES[guide.lifeCycle].split(':')[0]} weed`
      : `a ${guide.category === 'grass' ? 'lawn grass' : 'garden plant'}`;
  const lead =
    scan?.guide === guide
      ? `The scan says ${formatName(guide, conversation)}, ${kind}, with ${scan.confidence} confidence. To confirm it, ${scan.confidence === 'high' ? '' : 'rescan it close up or '}look for:`
      : `${formatCapitalizedName(guide, conversation)} is ${kind}. Look for:`;
  const dangers = guide.hazards.filter(({ severity }) => severity === 'danger').map(({ text }) => text);
  return {
    paragraphs: [lead, formatBullets(guide.features), joinSentences(...dangers, guide.handCheck)],
    sources: guide.sources,
  };
};

/** Names the weed that a user has described. A description is weak evidence, so it gives no herbicide. */
export function composeDescribedPlant(guide: WeedGuide, conversation: Conversation): Answer {
  const dangers = guide.hazards.filter(({ severity }) => severity === 'danger').map(({ text }) => text);
  return {
    paragraphs: [
      joinSentences(`That sounds like **${formatName(guide, conversation)}**.`, ...dangers, guide.handCheck),
      joinSentences(
        dangers.length === 0 && takeSentences(guide.control.remove, 1),
        'Scan it to confirm before you treat it.',
      ),
    ],
    sources: guide.sources,
  };
}
