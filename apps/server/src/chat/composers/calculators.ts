import {
  calculateFertilizer,
  calculateSeed,
  calculateSprinklerMinutes,
  formatArea,
  formatMass,
  formatMinutes,
  formatNumber,
  formatQuantity,
  METRES_PER_FOOT,
  roundTo,
  selectUnitText,
} from '@lawn/agronomy';
import type { Quantities, QuantityField } from '../understanding/recognize-quantities';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { hasCue, type Cue } from '../understanding/words';
import { joinSentences, type Answer } from './answer';
import { createGrassPrompt } from './grass-prompt';
import { getPassage } from './passage';

type Calculator = (quantities: Quantities, conversation: Conversation) => Answer | undefined;

const CUBIC_METRES_PER_CUBIC_YARD = (3 * METRES_PER_FOOT) ** 3;
export const AREA_QUESTION = 'How big is your lawn?';
const PRODUCT_INPUTS: QuantityField[] = ['areaSquareMetres', 'nitrogenPercent', 'packGrams'];
const TURF_WASTE_FACTOR = 1.05;
/** One feed of 1 lb per 1,000 sq ft, with a margin for slow-release products. */
const MAX_NITROGEN_GRAMS_PER_M2 = 6.2;
const EXCESS_NITROGEN_WARNING =
  '**That is too much for one feed** and can burn the lawn: keep to {5 g/m2} of nitrogen at a time.';

/** A brand name does not always show that a feed has a herbicide in it. */
const COMBINED_PRODUCT_NOTE = 'If it also treats weeds, moss or pests, follow the rate on its label instead.';

export function mentionsCue(conversation: Conversation, cue: Cue): boolean {
  return hasCue(listThreadWords(conversation), cue);
}

function formatPackCount(packCount: number, packName = 'bag'): string {
  const roundedCount = roundTo(packCount, packCount < 1 ? 2 : 1);
  return `${formatNumber(roundedCount)} ${packName}${roundedCount === 1 ? '' : 's'}`;
}

function describePacks(grams: number, { packGrams }: Quantities): string | undefined {
  return packGrams ? `That is ${formatPackCount(grams / packGrams)}.` : undefined;
}

const calculateFromCoverage: Calculator = (
  { areaSquareMetres, coverageSquareMetres, packGrams },
  conversation,
) => {
  const { units } = conversation.lawnContext;
  const packName = /\b(?:pallet|roll)/.exec(listThreadWords(conversation).join(' '))?.[0];
  if (!areaSquareMetres || !coverageSquareMetres) return undefined;
  const packCount = areaSquareMetres / coverageSquareMetres;
  const mass = packGrams ? `, which is ${formatMass(packGrams * packCount, units)}` : '';
  const purchase = `Buy ${Math.ceil(roundTo(packCount, 2))}, and keep what is left over instead of spreading it.`;
  return {
    paragraphs: [
      joinSentences(
        `You need **${formatPackCount(packCount, packName)}** for ${formatArea(areaSquareMetres, units)}${mass}.`,
        !Number.isInteger(roundTo(packCount, 2)) && purchase,
      ),
    ],
  };
};

const calculateFromRate: Calculator = (quantities, { lawnContext: { units } }) => {
  const { areaSquareMetres, productGramsPerM2, packGrams, nitrogenPercent = 0 } = quantities;
  if (!productGramsPerM2) return undefined;
  const warning =
    (productGramsPerM2 * nitrogenPercent) / 100 > MAX_NITROGEN_GRAMS_PER_M2 && EXCESS_NITROGEN_WARNING;
  if (!areaSquareMetres) {
    if (!packGrams) return undefined;
    return {
      paragraphs: [
        joinSentences(
          `At that rate, ${formatMass(packGrams, units)} covers **${formatArea(packGrams / productGramsPerM2, units)}**.`,
          warning,
        ),
      ],
    };
  }
  const grams = productGramsPerM2 * areaSquareMetres;
  const amount = `At that rate you need **${formatMass(grams, units)}** for ${formatArea(areaSquareMetres, units)}.`;
  return {
    paragraphs: [
      joinSentences(
        amount,
        describePacks(grams, quantities),
        warning || 'Weigh it out, and spread half in one direction and half at right angles.',
      ),
    ],
  };
};

const calculateFeed: Calculator = (quantities, { lawnContext }) => {
  const { nitrogenPercent, nitrogenGramsPerM2 } = quantities;
  if (!nitrogenPercent) return undefined;
  if (quantities.packGrams && !quantities.areaSquareMetres) {
    const nitrogen = formatMass((quantities.packGrams * nitrogenPercent) / 100, lawnContext.units);
    const { productGrams } = calculateFertilizer({
      areaSquareMetres: 1,
      nitrogenPercent,
      nitrogenGramsPerM2,
      lawnContext,
    });
    const rate = formatQuantity(
      { min: (productGrams * nitrogenPercent) / 100, unit: 'g/m2' },
      lawnContext.units,
    );
    const area = formatArea(quantities.packGrams / productGrams, lawnContext.units);
    return {
      paragraphs: [
        `That bag holds **${nitrogen}** of nitrogen, which covers **${area}** at ${rate}. ${COMBINED_PRODUCT_NOTE}`,
      ],
      sources: getPassage('nitrogen-rate').sources,
    };
  }
  const unitArea = lawnContext.units === 'metric' ? 100 : 1000 * METRES_PER_FOOT ** 2;
  const areaSquareMetres = quantities.areaSquareMetres ?? unitArea;
  const { text, value, productGrams } = calculateFertilizer({
    areaSquareMetres,
    nitrogenPercent,
    nitrogenGramsPerM2,
    lawnContext,
  });
  const packs = describePacks(productGrams, quantities);
  const warning = (nitrogenGramsPerM2 ?? 0) > MAX_NITROGEN_GRAMS_PER_M2 && EXCESS_NITROGEN_WARNING;
  const advice = warning
    ? 'Split that amount between several feeds.'
    : 'Spread it evenly on dry grass and water it in.';
  return {
    paragraphs: [
      joinSentences(warning, text.replace(value, `**${value}**`), packs, advice, COMBINED_PRODUCT_NOTE),
    ],
    sources: getPassage('nitrogen-rate').sources,
    prompt: quantities.areaSquareMetres ? undefined : { text: AREA_QUESTION },
  };
};

const calculateRunTime: Calculator = ({ collectedMm, testMinutes, depthMm }, conversation) => {
  if (
    !collectedMm ||
    !testMinutes ||
    !(mentionsCue(conversation, 'water') || mentionsCue(conversation, 'amount'))
  )
    return undefined;
  const {
    text,
    value,
    weeklyMinutes: minuteCount,
  } = calculateSprinklerMinutes({
    collectedMm,
    testMinutes,
    targetMm: depthMm,
    lawnContext: conversation.lawnContext,
  });
  const paragraph =
    depthMm && !mentionsCue(conversation, 'week')
      ? `Run the sprinkler for **${formatMinutes(minuteCount)}** to give ${formatQuantity({ min: depthMm, unit: 'mm' }, conversation.lawnContext.units)}. Pause if water runs off.`
      : text.replace(value, `**${value}**`);
  return {
    paragraphs: [paragraph],
    sources: getPassage('measuring-sprinkler-output').sources,
  };
};

const calculateVolume: Calculator = ({ areaSquareMetres, depthMm }, conversation) => {
  if (!areaSquareMetres || !depthMm) return undefined;
  const { units } = conversation.lawnContext;
  const litres = areaSquareMetres * depthMm;
  const layer = `${formatQuantity({ min: depthMm, unit: 'mm' }, units)} over ${formatArea(areaSquareMetres, units)}`;
  if (!mentionsCue(conversation, 'bulkMaterial')) {
    return mentionsCue(conversation, 'water')
      ? {
          paragraphs: [
            `It takes about **${formatQuantity({ min: litres, unit: 'L' }, units)}** of water to put ${layer}.`,
          ],
        }
      : undefined;
  }
  const formatVolume = (value: number): string => formatNumber(Number(value.toPrecision(value < 10 ? 2 : 3)));
  const volume = selectUnitText(
    {
      metric: `${formatVolume(litres / 1000)} m³`,
      imperial: `${formatVolume(litres / 1000 / CUBIC_METRES_PER_CUBIC_YARD)} cubic yards`,
    },
    units,
  );
  return {
    paragraphs: [
      `You need about **${volume}** to spread ${layer}. On existing grass, add no more than {13 mm} at a time, so that the leaf tips still show.`,
    ],
    sources: getPassage('topdressing').sources,
  };
};

const calculateFromArea: Calculator = (quantities, conversation) => {
  const { areaSquareMetres } = quantities;
  const { lawnContext } = conversation;
  if (!areaSquareMetres || !mentionsCue(conversation, 'amount')) return undefined;
  const area = formatArea(areaSquareMetres, lawnContext.units);
  if (mentionsCue(conversation, 'seed') && !conversation.target) {
    const { text, value, seedGrams } = calculateSeed({
      areaSquareMetres,
      isOverseeding: mentionsCue(conversation, 'overseeding'),
      lawnContext,
    });
    const paragraph = seedGrams
      ? joinSentences(text.replace(value, `**${value}**`), describePacks(seedGrams, quantities))
      : text;
    const { answer, sources } = getPassage('seeding-rate');
    return {
      paragraphs: [conversation.grasses.length > 0 ? paragraph : answer],
      sources,
      prompt: createGrassPrompt(conversation),
    };
  }
  if (mentionsCue(conversation, 'fertilizer')) {
    const { productGrams } = calculateFertilizer({
      areaSquareMetres,
      nitrogenPercent: 100,
      nitrogenGramsPerM2: quantities.nitrogenGramsPerM2,
      lawnContext,
    });
    return {
      paragraphs: [
        `One feed of ${area} takes **${formatMass(productGrams, lawnContext.units)}** of actual nitrogen, so the weight of fertiliser depends on its strength.`,
      ],
      sources: getPassage('nitrogen-rate').sources,
      prompt: { text: 'What are the three numbers on the bag, such as 24-0-6?' },
    };
  }
  if (!mentionsCue(conversation, 'sod')) {
    return hasCue(conversation.question.words, 'area') ? { paragraphs: [`That is **${area}**.`] } : undefined;
  }
  return {
    paragraphs: [
      `Order about **${formatArea(areaSquareMetres * TURF_WASTE_FACTOR, lawnContext.units)}** of turf: ${area} plus 5% for cutting. Roll and pallet sizes vary, so ask the supplier.`,
    ],
  };
};

/** In order of precedence: figures from the user's own bag come before the catalog's rates. */
export const CALCULATORS: { calculate: Calculator; inputs: QuantityField[] }[] = [
  { calculate: calculateFromCoverage, inputs: [...PRODUCT_INPUTS, 'coverageSquareMetres'] },
  { calculate: calculateFromRate, inputs: [...PRODUCT_INPUTS, 'productGramsPerM2'] },
  { calculate: calculateFeed, inputs: [...PRODUCT_INPUTS, 'nitrogenGramsPerM2'] },
  { calculate: calculateRunTime, inputs: ['collectedMm', 'testMinutes', 'depthMm'] },
  { calculate: calculateVolume, inputs: ['areaSquareMetres', 'depthMm'] },
  { calculate: calculateFromArea, inputs: [...PRODUCT_INPUTS, 'nitrogenGramsPerM2'] },
];
