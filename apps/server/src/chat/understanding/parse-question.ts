import { getRegion, getSeasonPeriod } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import { listBrandWords, listImpliedWords } from './implied-words';
import { replaceSpans, type NameMatch, type Span } from './name-matcher';
import { isAspectWord, recognizeAspect, type Aspect } from './recognize-aspect';
import { recognizeHerbicides, recognizeUnknownProducts, type HerbicideMention } from './recognize-herbicides';
import { recognizePlaces } from './recognize-places';
import { hasPronounHost, recognizePlants, type PlantMention } from './recognize-plants';
import { recognizeQuantities, type Quantities } from './recognize-quantities';
import { recognizeTimes, type TimeMention } from './recognize-time';
import { hasCue, isContentWord } from './words';

export interface Question {
  text: string;
  /** Normalised, with spelling corrected. */
  words: string[];
  /** `words` with generic nouns for names and seasons for months, so that one example question serves them all. */
  maskedWords: string[];
  /** The words that carry meaning beside the names, places and times. */
  topicWords: string[];
  plants: PlantMention[];
  herbicides: HerbicideMention[];
  times: TimeMention[];
  hasPlace: boolean;
  quantities: Quantities;
  aspect?: Aspect;
  /** The message has no topic of its own: "how often?", "will it recover?". */
  isElliptical: boolean;
  /** The expert's reply just before this message, or an empty string. */
  precedingAnswer: string;
}

function maskSpans(spans: readonly Span[], value: string): NameMatch<string>[] {
  return spans.map(({ startIndex, endIndex }) => ({ startIndex, endIndex, value }));
}

function getPlantNoun({ role, endIndex }: PlantMention, words: readonly string[]): string {
  if (role === 'target') return 'this weed';
  return hasCue(words.slice(endIndex, endIndex + 1), 'lawn') ? '' : 'grass';
}

export function parseQuestion(
  text: string,
  typedWords: readonly string[],
  { country, units }: LawnContext,
  precedingAnswer = '',
  isUnknownName: (word: string) => boolean = () => false,
): Question {
  const quantities = recognizeQuantities(text, units);
  const impliedWords = [
    ...listImpliedWords(text, units === 'metric'),
    ...(quantities.nitrogenPercent ? ['fertiliser'] : []),
    ...listBrandWords(typedWords),
  ];
  const words = [...typedWords, ...impliedWords];
  const places = recognizePlaces(words);
  const plantNames = recognizePlants(words, getRegion(country));
  const namedHerbicides = recognizeHerbicides(words);
  const herbicides =
    namedHerbicides.length > 0 ? namedHerbicides : recognizeUnknownProducts(words, plantNames, isUnknownName);
  // "Crabgrass killer" and "Buffalo, NY" name no plant.
  const mentions = plantNames.filter((plant) =>
    [...herbicides, ...places].every(
      ({ startIndex, endIndex }) => plant.startIndex < startIndex || plant.startIndex >= endIndex,
    ),
  );
  // "Will it kill zoysia?" asks about tolerance unless another grass is the lawn.
  const asksAboutTolerance = herbicides.length > 0 && mentions.every(({ role }) => role !== 'lawn');
  const plants = mentions.map((mention): PlantMention =>
    asksAboutTolerance &&
    mention.role === 'target' &&
    mention.guide.category === 'grass' &&
    !hasPronounHost(words, mention)
      ? { ...mention, role: 'lawn' }
      : mention,
  );
  const times = recognizeTimes(words);
  const placePhrases = places.map((place) => ({
    ...place,
    startIndex: place.startIndex - Number(words[place.startIndex - 1] === 'in'),
  }));
  const maskedWords = replaceSpans(words, [
    ...maskSpans(herbicides, 'weedkiller'),
    ...plants.flatMap((plant) => maskSpans([plant], getPlantNoun(plant, words))),
    ...maskSpans(placePhrases, ''),
    ...times.flatMap((time) =>
      time.month ? maskSpans([time], getSeasonPeriod(time.month, country).replace('_', ' ')) : [],
    ),
  ]);
  const topicWords = replaceSpans(
    words,
    maskSpans([...herbicides, ...plants, ...places, ...times], ''),
  ).filter((word) => isContentWord(word) && !hasCue([word], 'lawn') && !hasCue([word], 'filler'));
  const aspect = recognizeAspect(typedWords);

  return {
    text,
    words,
    maskedWords,
    topicWords,
    plants,
    herbicides,
    times,
    hasPlace: places.length > 0,
    quantities,
    aspect,
    isElliptical:
      plants.length + herbicides.length === 0 &&
      topicWords.every((word) => isAspectWord(word, aspect) || hasCue([word], 'generic')),
    precedingAnswer,
  };
}
