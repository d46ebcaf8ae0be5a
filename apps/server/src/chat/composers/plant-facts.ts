import type { GrassGuide, Guide, WeedGuide } from '@lawn/agronomy';
import { PLANT_SUGGESTION_PREFIX, type Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { hasCue } from '../understanding/words';
import {
  countTopicMatches,
  formatBullets,
  formatCapitalizedName,
  formatName,
  joinSentences,
  listDangers,
  takeSentences,
  type Answer,
  type Composer,
} from './answer';
import { comparePlants } from './plant-comparison';
import { findScanDanger } from './safety';

export const FEATURE_LIST_HEADING = 'Look for:';

const GRAZING_CAUTION =
  'Ask a vet before you let livestock graze a lawn. Lawn varieties of fescue and ryegrass often carry a fungus that is toxic to them, kikuyu can poison cattle after drought, and any lawn may hold treatments or poisonous weeds. Never feed them clippings.';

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
    if (!target || target.guide.category === 'grass') return undefined;
    const { guide, confidence } = target;
    const text =
      guide.category === 'other'
        ? guide.advice
        : joinSentences(
            describe(guide, formatCapitalizedName(guide, conversation)),
            guide.control.requiresContractor && 'Leave its removal to a specialist contractor.',
          );

    const doubt =
      confidence === 'low'
        ? 'I’m not sure that this is your plant, so confirm it with a close, sharp scan.'
        : '';
    return { paragraphs: [text, doubt], sources: guide.sources };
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
      ? `${name} does little harm beyond taking space from the grass, so it is fine to keep if you like it. ${keep}`
      : `${name} is a weed that competes with your grass, so it is worth removing early. It is ${LIFE_CYCLES[lifeCycle]}. ${cause}`,
    hazards.find(({ severity }) => severity === 'caution')?.text,
  ),
);

export const composeKeptPlant: Composer = (conversation) => {
  const guide = conversation.target?.guide;
  const words = listThreadWords(conversation);
  if (guide?.category !== 'weed' || !guide.keep) return undefined;
  if (!hasCue(words, 'chemical') && !hasCue(words, 'spraying')) return undefined;
  const text = `Lawn weedkillers and weed-and-feed can injure or kill ${formatName(guide, conversation)}, so don’t use them on any that you want to keep. Pull other weeds out of it by hand.`;
  return { paragraphs: [text], sources: guide.sources };
};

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
  if (guide.category === 'grass' && hazards.length === 0) {
    const text = `${formatCapitalizedName(guide, conversation)} is an ordinary lawn grass, with no hazard on record. The usual risks on a lawn are recent treatments, mushrooms and poisonous weeds.`;
    const isGrazed = hasCue(conversation.question.words, 'livestock');
    return { paragraphs: [isGrazed ? GRAZING_CAUTION : text], sources: guide.sources };
  }
  const noRecord = `I have no hazard on record for ${formatName(guide, conversation)}, but that does not prove it harmless, and a look-alike may be poisonous.`;
  const handling =
    guide.category === 'weed' && guide.control.requiresContractor
      ? 'Don’t handle it'
      : 'Wear gloves to handle it';
  const advice = joinSentences(
    !/gloves/.test(hazards.join()) && `${handling}.`,
    'Don’t let children or pets eat it.',
    !/poison (?:centre|line)|emergency/.test(hazards.join()) &&
      'If one does, call a poison centre or vet at once.',
  );
  return { paragraphs: [hazards.join(' ') || noRecord, advice], sources: guide.sources };
};

export const composePlantIdentity: Composer = (conversation) => {
  const { target, grasses, scan } = conversation;
  const isGrassNamed = conversation.question.plants.length > 0;
  const guide = target?.guide ?? (isGrassNamed ? grasses[0] : (scan?.guide ?? grasses[0]));
  if (!guide) return undefined;
  if (scan?.guide && scan.guide !== guide && scan.guide.category === guide.category)
    return comparePlants(scan.guide, guide, conversation);
  const distinctions = guide.species.flatMap(({ distinction }) => distinction ?? []);
  const mentionCount = conversation.question.plants.filter((mention) => mention.guide === guide).length;
  if (mentionCount > 1 && distinctions.length > 1) {
    return {
      paragraphs: [joinSentences(...distinctions), 'They are close relatives, and are treated alike.'],
      sources: guide.sources,
    };
  }
  const kind =
    guide.category === 'weed'
      ? `${LIFE_CYCLES[guide.lifeCycle].split(':')[0]} weed`
      : { grass: 'a lawn grass', other: 'not a lawn grass or a common weed' }[guide.category];
  const lead =
    scan?.guide === guide
      ? `The scan says ${formatName(guide, conversation)}, ${kind}, with ${scan.confidence} confidence${scan.confidence === 'high' ? '' : ', so check it or rescan it close up'}. ${FEATURE_LIST_HEADING}`
      : `${formatCapitalizedName(guide, conversation)} is ${kind}. ${FEATURE_LIST_HEADING}`;
  const dangers = listDangers(guide);
  const [lookAlike] = guide.lookAlikes.toSorted(
    (first, second) =>
      countTopicMatches(second.difference, conversation) - countTopicMatches(first.difference, conversation),
  );
  return {
    paragraphs: [
      lead,
      formatBullets(guide.features),
      joinSentences(...dangers, !findScanDanger(conversation) && guide.handCheck, lookAlike?.difference),
    ],
    sources: guide.sources,
  };
};

/** Names the plant that a user has described. A description is weak evidence, so it gives no herbicide. */
export function composeDescribedPlant(
  guide: WeedGuide | GrassGuide,
  dangerousMatches: readonly Guide[],
  conversation: Conversation,
): Answer {
  const formatBoldName = (plant: Guide): string => `**${formatName(plant, conversation)}**`;
  const alternatives = dangerousMatches
    .filter((match) => match !== guide)
    .map(formatBoldName)
    .join(' or ');
  const lead = `${PLANT_SUGGESTION_PREFIX} ${formatBoldName(guide)}${alternatives && `, but it could be ${alternatives}`}.`;
  if (dangerousMatches.length > 0) {
    return {
      paragraphs: [
        `${lead} Don’t touch, cut or strim it. Keep children and pets away, and scan it to confirm.`,
        ...dangerousMatches.flatMap(listDangers),
      ],
      sources: dangerousMatches.flatMap(({ sources }) => sources),
    };
  }
  // A lawn grass does not get the prefix, which would make it the target of the next question.
  const paragraphs =
    guide.category === 'grass'
      ? [`That description fits ${formatBoldName(guide)}. ${guide.handCheck}`]
      : [`${lead} ${guide.handCheck}`, `${guide.cause} ${takeSentences(guide.control.remove, 1)}`];
  return {
    paragraphs: [
      ...paragraphs,
      'Scan it to confirm before you treat it, and never eat a plant named from a description.',
    ],
    sources: guide.sources,
  };
}
