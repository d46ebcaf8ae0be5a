import {
  formatArea,
  formatList,
  formatMass,
  formatMinutes,
  MILLIMETRES_PER_INCH,
  parseArea,
  roundTo,
  selectUnitText,
} from '@lawn/agronomy';
import type { Units } from '@lawn/contract';
import type { Quantities, QuantityField } from '../understanding/recognize-quantities';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadQuestions, listThreadWords } from '../understanding/resolve-thread';
import { hasCue } from '../understanding/words';
import { hasChemicalTerm, type Answer, type Composer } from './answer';
import { AREA_QUESTION, CALCULATORS, mentionsCue } from './calculators';
import { addHerbicideRisk } from './herbicide-risk';
import { getPassage } from './passage';
import { mentionsChildOrAnimal } from './safety';

const WEED_AND_FEED_ANSWER: Answer = {
  paragraphs: [
    'Spread a feed that contains weedkiller only at the rate on its label, because a rate worked out from its nitrogen can overdose the weedkiller. Divide your lawn’s area by the area that one bag covers to get the number of bags, and check that the label lists your grass.',
  ],
  sources: getPassage('applying-weed-and-feed').sources,
  mentionsChemical: true,
};

const AREA_CUES = ['fertilizer', 'seed', 'sod', 'bulkMaterial'] as const;

/** For each field, its name in a question back and its value as read. */
const FIELD_TEXTS: Record<QuantityField, [string, (value: number, units?: Units) => string]> = {
  areaSquareMetres: ['the total area', (value, units) => `an area of ${formatArea(value, units)}`],
  coverageSquareMetres: ['the area one pack covers', (value, units) => `${formatArea(value, units)} a pack`],
  nitrogenPercent: ['the N-P-K on the bag', (value) => `${value}% nitrogen`],
  nitrogenGramsPerM2: ['the nitrogen rate', (value) => `{${roundTo(value, 2)} g/m2} of nitrogen`],
  productGramsPerM2: ['the rate on the label', (value) => `{${roundTo(value, 2)} g/m2} of product`],
  packGrams: ['the weight of one bag', (value, units) => `a bag of ${formatMass(value, units)}`],
  collectedMm: ['the average depth in one can', (value, units) => `${formatDepth(value, units)} per can`],
  testMinutes: ['the sprinkler’s run time', (value) => `a test run of ${formatMinutes(value)}`],
  depthMm: ['the depth you want', (value, units) => `a depth of ${formatDepth(value, units)} to apply`],
};

function formatDepth(mm: number, units?: Units): string {
  return selectUnitText(
    { metric: `${roundTo(mm, 1)} mm`, imperial: `${roundTo(mm / MILLIMETRES_PER_INCH, 2)} in` },
    units,
  );
}

function countFigures(quantities: Quantities): number {
  return Object.values(quantities).filter((value) => typeof value === 'number').length;
}

function composeClarification(fields: readonly QuantityField[]): Answer {
  const names = formatList([...new Set(fields)].map((field) => FIELD_TEXTS[field][0]));
  return { paragraphs: [`I’m not sure which figure to use. Can you give me just ${names}, with units?`] };
}

/** Gives a figure, with its inputs as read, only if `statements` hold no number that it leaves unexplained. */
function calculateAmount(statements: readonly Quantities[], conversation: Conversation): Answer | undefined {
  const { areaSquareMetres, units } = conversation.lawnContext;
  const quantities: Quantities = Object.assign({ areaSquareMetres }, ...statements);
  const unclearFields = statements.flatMap(({ ambiguousFields = [] }, index) =>
    ambiguousFields.filter((field) => statements.findLastIndex((stated) => stated[field]) <= index),
  );
  const latest = statements.at(-1)!;
  for (const { calculate, inputs } of CALCULATORS) {
    const answer = calculate(quantities, conversation);
    if (!answer) continue;
    const fields = inputs.filter((field) => quantities[field]);
    // Only a run time has no area among its inputs, and it is the same for any area.
    const usedFields: string[] = [...inputs, 'areaSquareMetres'];
    if (Object.keys(latest).some((key) => key in FIELD_TEXTS && !usedFields.includes(key)))
      return composeClarification([inputs[0]!, ...fields]);
    if (latest.hasUnreadNumber) unclearFields.unshift(inputs[0]!);
    if (unclearFields.length > 0) return composeClarification(unclearFields);
    const readings = formatList(fields.map((field) => FIELD_TEXTS[field][1](quantities[field]!, units)));
    return { ...answer, paragraphs: [...answer.paragraphs, `I worked from ${readings}.`] };
  }
  if (!latest.hasUnreadNumber || !mentionsCue(conversation, 'amount')) return undefined;
  if (latest.testMinutes && mentionsCue(conversation, 'water'))
    return composeClarification(['collectedMm', 'testMinutes']);
  const needsArea = AREA_CUES.some((cue) => mentionsCue(conversation, cue));
  return needsArea ? composeClarification(['areaSquareMetres', ...unclearFields]) : undefined;
}

/** Reads a bare number, as in "sorry, it's 150", as the area if one was given or asked for before. */
function readLatestQuantities({ question, history, lawnContext }: Conversation): Quantities {
  const [number, ...otherNumbers] = question.text.match(/\d(?:[\d,.]*\d)?k?\b/g) ?? [];
  const earlierQuantities = history.findLast(({ quantities }) => quantities.areaSquareMetres)?.quantities;
  const units =
    earlierQuantities?.units ??
    (question.precedingAnswer.endsWith(AREA_QUESTION) ? lawnContext.units : undefined);
  const isBare =
    otherNumbers.length === 0 &&
    countFigures(question.quantities) === 0 &&
    !question.quantities.units &&
    question.topicWords.length <= 3;
  const area =
    number && units && isBare && !hasCue(question.words, 'duration') ? parseArea(number, units) : undefined;
  return area?.success ? { areaSquareMetres: area.value } : question.quantities;
}

/** Computes an amount from the figures in the thread, of which a later one replaces an earlier one. */
export const composeCalculation: Composer = (conversation) => {
  const { question, lawnContext } = conversation;
  const latest = readLatestQuantities(conversation);
  const hasFigures = countFigures(latest) > 0;
  const statements = listThreadQuestions(conversation).map((message) =>
    message === question ? latest : message.quantities,
  );
  const stated: Quantities = Object.assign({}, ...statements);
  const hasRateForSavedArea =
    lawnContext.areaSquareMetres && (stated.productGramsPerM2 ?? stated.coverageSquareMetres);
  const isAsked = hasFigures
    ? countFigures(stated) > 1 || hasRateForSavedArea || mentionsCue(conversation, 'amount')
    : hasCue(question.words, 'amount') && question.topicWords.length <= 3;
  if (!isAsked) return undefined;
  // A pesticide dose comes only from its label.
  if (hasFigures && mentionsCue(conversation, 'weedAndFeed') && !mentionsChildOrAnimal(question))
    return addHerbicideRisk(WEED_AND_FEED_ANSWER, conversation);
  if (hasChemicalTerm(listThreadWords(conversation).join(' '))) return undefined;
  return calculateAmount(statements, conversation);
};
