import { listSubdivisions } from '@lawn/agronomy';
import placeNames from '../data/place-names.json';
import { createNameMatcher, getPrecedingWords, type Span } from './name-matcher';
import { findPlantNames } from './recognize-plants';

interface PlaceMention extends Span {
  country: string;
  subdivision?: string;
}

const nameEntries = [
  ...['US', 'CA', 'GB', 'AU'].flatMap(listSubdivisions).map(({ name, code }) => [name, code] as const),
  ...Object.entries(placeNames).flatMap(([code, names]) => names.map((name) => [name, code] as const)),
];

export const PLACE_NAMES = nameEntries.map(([name]) => name);

const findPlaceNames = createNameMatcher(nameEntries);

/** Finds places, with the likeliest location of the lawn last. "Kentucky bluegrass" names no place. */
export function recognizePlaces(words: readonly string[]): PlaceMention[] {
  const plantSpans = findPlantNames(words);
  const isInPlantName = (place: Span): boolean =>
    plantSpans.some(
      ({ startIndex, endIndex }) => startIndex <= place.startIndex && place.endIndex <= endIndex,
    );
  const getPriority = (place: PlaceMention): number =>
    getPrecedingWords(words, place, 1)[0] === 'from' ? 0 : 1 + Number(Boolean(place.subdivision));
  return findPlaceNames(words)
    .filter((place) => !isInPlantName(place))
    .map(({ value: code, ...span }) => ({
      ...span,
      country: code.slice(0, 2),
      subdivision: code.length > 2 ? code : undefined,
    }))
    .sort((first, second) => getPriority(first) - getPriority(second));
}
