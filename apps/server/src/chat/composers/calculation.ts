import { parseArea } from '@lawn/agronomy';
import type { AmbiguousField, Quantities } from '../understanding/recognize-quantities';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadQuestions, listThreadWords } from '../understanding/resolve-thread';
import { hasCue } from '../understanding/words';
import { composeFirst, hasChemicalTerm, type Answer, type Composer } from './answer';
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

const CLARIFYING_QUESTIONS: Record<AmbiguousField, string> = {
  areaSquareMetres: 'What is the total area to cover, as one number with its unit?',
  nitrogenPercent: 'What are the three numbers on the bag that you will spread?',
  testMinutes: 'How many minutes in total did the sprinkler run, and how much water did it collect?',
};

function countFigures(quantities: Quantities): number {
  return Object.values(quantities).filter((value) => typeof value === 'number').length;
}

/** Asks for a field whose latest value in `statements` is ambiguous. */
function composeClarification(statements: readonly Quantities[]): Answer | undefined {
  const [field] = statements.flatMap(({ ambiguousFields = [] }, index) =>
    ambiguousFields.filter((name) => statements.findLastIndex((stated) => stated[name]) === index),
  );
  return field && { paragraphs: [`I’m not sure which figure to use. ${CLARIFYING_QUESTIONS[field]}`] };
}

/** Reads a bare number, as in "sorry, it's 150", as the area if one was given or asked for before. */
function findAreaCorrection({ question, history, lawnContext }: Conversation): Quantities {
  const [number, ...otherNumbers] = question.text.match(/\d(?:[\d,.]*\d)?k?\b/g) ?? [];
  const earlierQuantities = history.findLast(({ quantities }) => quantities.areaSquareMetres)?.quantities;
  const units =
    earlierQuantities?.units ??
    (question.precedingAnswer.endsWith(AREA_QUESTION) ? lawnContext.units : undefined);
  const isBare =
    otherNumbers.length === 0 &&
    Object.keys(question.quantities).length === 0 &&
    question.topicWords.length <= 3;
  const area =
    number && units && isBare && !hasCue(question.words, 'duration') ? parseArea(number, units) : undefined;
  return area?.success ? { areaSquareMetres: area.value } : {};
}

/** Computes an amount from the figures in the thread, of which a later one replaces an earlier one. */
export const composeCalculation: Composer = (conversation) => {
  const { question, lawnContext } = conversation;
  const correction = findAreaCorrection(conversation);
  const hasFigures = countFigures({ ...question.quantities, ...correction }) > 0;
  const statements = [...listThreadQuestions(conversation).map(({ quantities }) => quantities), correction];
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
  const quantities = { areaSquareMetres: lawnContext.areaSquareMetres, ...stated };
  const answer = composeFirst(
    CALCULATORS.map((calculate) => () => calculate(quantities, conversation)),
    conversation,
  );
  return answer && (composeClarification(statements) ?? answer);
};
