import {
  findSpeciesByScientificName,
  getDefaultClimate,
  getDefaultUnits,
  getRegion,
  type Guide,
} from '@lawn/agronomy';
import {
  confidenceSchema,
  isDanger,
  type ChatRequest,
  type Confidence,
  type LawnContext,
} from '@lawn/contract';
import { parseQuestion, type Question } from './parse-question';
import type { HerbicideMention } from './recognize-herbicides';
import { recognizePlaces } from './recognize-places';
import { recognizePlants, type PlantMention } from './recognize-plants';
import { resolveGrasses, type LawnGrasses } from './resolve-grasses';
import { listThreadQuestions, resolveThread, type Thread } from './resolve-thread';
import type { SpellingCorrector } from './spelling-corrector';
import { splitQuestion } from './split-question';
import { endsWithCue, hasCue, omitCue, splitWords } from './words';

export interface Subject {
  guide: Guide;
  /** High for a plant that only the user named. */
  confidence: Confidence;
}

/** The dialogue state, derived from the request alone. */
export interface Conversation extends Thread, LawnGrasses {
  /** Every user message, oldest first. */
  questions: Question[];
  previousAnswers: string[];
  /** The two halves of a latest message that asks two questions, or none. */
  parts: Question[];
  /** The request's context, completed and corrected by the messages and the scan. */
  lawnContext: LawnContext;
  scan?: Partial<Subject> & { confidence: Confidence; category: string; dangerWarning?: string };
  /** The weed or unwanted grass under discussion. */
  target?: Subject;
  herbicides: HerbicideMention[];
  /** Set by `selectAnswer`, since it needs the embedding of `question`. */
  hasFigurativeFoodWords?: boolean;
}

export const PLANT_SUGGESTION_PREFIX = 'That sounds like';

function resolvePlace(lawnContext: LawnContext, wordLists: readonly string[][]): LawnContext {
  const place = wordLists.flatMap(recognizePlaces).at(-1);
  const country = lawnContext.subdivision?.slice(0, 2) ?? lawnContext.country;
  // A saved subdivision carries legal restrictions, which a passing mention of another place must not lift.
  if (!place || lawnContext.subdivision) return { ...lawnContext, country };
  return { ...lawnContext, country: place.country, subdivision: place.subdivision };
}

function listScanGuides({ scanContext }: ChatRequest): Guide[] {
  if (!scanContext) return [];
  const species = findSpeciesByScientificName(scanContext.scientificName ?? '');
  const nameWords = scanContext.scientificName ? [] : splitWords(scanContext.commonName);
  const namedPlants = recognizePlants(nameWords).filter(
    ({ startIndex, endIndex }) => endIndex - startIndex === nameWords.length,
  );
  const guides = [...new Set([...species, ...namedPlants].map(({ guide }) => guide))];
  // A genus such as Digitaria holds both weeds and turf.
  const sameCategoryGuides = guides.filter(({ category }) => category === scanContext.category);
  return sameCategoryGuides.length > 0 ? sameCategoryGuides : guides;
}

function findLastMentions<Mention>(
  questions: readonly Question[],
  select: (question: Question) => Mention[],
): Mention[] {
  return questions.map(select).findLast((mentions) => mentions.length > 0) ?? [];
}

/** Returns the plant that the expert named from the user's description, which is no firm identification. */
function findSuggestedPlant(
  previousAnswers: readonly string[],
  { country }: LawnContext,
): Subject | undefined {
  const [, ...suggestions] = previousAnswers.join('\n').split(PLANT_SUGGESTION_PREFIX);
  const name = suggestions.at(-1)?.split('**')[1] ?? '';
  const [plant] = recognizePlants(splitWords(name), getRegion(country));
  return plant && { guide: plant.guide, confidence: 'low' };
}

function asksToRemoveScan({ words, topicWords, plants }: Question): boolean {
  if (hasCue(words, 'scanInvasion') && plants.some(({ role }) => role === 'lawn')) return true;
  return (
    hasCue(words, 'scanRemoval') &&
    topicWords.every((word) => hasCue([word], 'removal') || word === 'without')
  );
}

/** Detects "resembles clover", which describes the scanned plant. A likeness to a dangerous plant is never dismissed. */
function isLikeness(words: readonly string[], { guide, startIndex }: PlantMention): boolean {
  return (
    endsWithCue(omitCue(words.slice(0, startIndex), 'determiner'), 'likeness') &&
    !guide.hazards.some(isDanger)
  );
}

export function resolveConversation(
  request: ChatRequest,
  { correctWords, isUnknownName }: SpellingCorrector,
): Conversation {
  const listTexts = (role: string): string[] =>
    request.messages.filter((message) => message.role === role).map(({ text }) => text);
  const wordLists = listTexts('user').map((text) => correctWords(splitWords(text)));
  const location = resolvePlace(request.lawnContext ?? {}, wordLists);
  const defaultUnits = location.units ?? (location.country ? getDefaultUnits(location.country) : undefined);
  const parseContext = { ...location, units: defaultUnits };
  const precedingAnswers = request.messages.flatMap(({ role }, index, messages) =>
    role === 'user' ? (messages[index - 1]?.role === 'assistant' ? messages[index - 1]!.text : '') : [],
  );
  const questions = listTexts('user').map((text, index) =>
    parseQuestion(text, wordLists[index]!, parseContext, precedingAnswers[index], (word) =>
      isUnknownName(word, text),
    ),
  );
  const previousAnswers = listTexts('assistant');
  const thread = resolveThread(questions);

  const scanGuides = listScanGuides(request);
  const confidence = confidenceSchema
    .catch('low')
    .parse(request.scanContext?.confidence?.toLowerCase() ?? 'high');
  const scan = request.scanContext && {
    guide: scanGuides[0],
    confidence,
    category: request.scanContext.category,
    dangerWarning: request.scanContext.dangerWarning,
  };
  const isScanUnwanted = questions.some(asksToRemoveScan);
  const { scientificNames, ...lawnGrasses } = resolveGrasses(
    questions,
    location,
    {
      guides: isScanUnwanted ? [] : scanGuides,
      confidence,
    },
    thread.replies.length > 0,
  );
  const lawnContext: LawnContext = {
    ...location,
    grassScientificNames: scientificNames,
    climate: location.climate ?? getDefaultClimate(location),
    units:
      location.units ??
      questions.findLast(({ quantities }) => quantities.units)?.quantities.units ??
      defaultUnits,
  };

  const scannedTarget = scanGuides.find(({ category }) => category !== 'grass' || isScanUnwanted);
  const [targetMention] = findLastMentions(questions, ({ plants, words }) =>
    plants.filter((mention) => mention.role === 'target' && !(scannedTarget && isLikeness(words, mention))),
  );
  const targetGuide = targetMention?.guide ?? scannedTarget;
  const target = targetGuide && {
    guide: targetGuide,
    confidence: scanGuides.includes(targetGuide) ? confidence : 'high',
  };
  return {
    ...thread,
    questions,
    previousAnswers,
    parts: splitQuestion(thread.latest.text).map((text) =>
      parseQuestion(text, correctWords(splitWords(text)), parseContext),
    ),
    lawnContext,
    ...lawnGrasses,
    scan,
    target: target ?? findSuggestedPlant(previousAnswers, location),
    herbicides: findLastMentions(listThreadQuestions(thread), ({ herbicides }) => herbicides),
  };
}
