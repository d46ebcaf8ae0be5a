import herbicideNames from '../data/herbicide-names.json';
import productBrands from '../data/product-brands.json';
import { hasPhrase } from './words';

const TEMPERATURE_PATTERN = /(?<![\d.,])(\d{1,3})(?:s\b| ?(?:°|degrees|deg\b) ?([cf]\b)?| ?([cf])\b)/i;
/** A bare figure in the Fahrenheit range of a hot day, as in "it will hit 95 tomorrow". */
const BARE_HEAT_PATTERN =
  /\b(?:be|it['’]?s|hit|hits|hitting|over|high of|says|reach|reaching) (?:8[5-9]|9\d|1[01]\d)(?:\+|[,.?!]\s|$| (?:out|all|here|today|tomorrow|this|next|for|and|every)\b)/i;

const PH_PATTERN = /\bph\b\D{0,20}(\d(?:\.\d+)?)(?!\d)/i;

function listWeatherWords(text: string, isMetric: boolean): string[] {
  const match = TEMPERATURE_PATTERN.exec(text);
  if (!match) return BARE_HEAT_PATTERN.test(text) ? ['in', 'the', 'heat'] : [];
  const value = Number(match[1]);
  const scale = (match[2] ?? match[3])?.toLowerCase() ?? (isMetric && value < 50 ? 'c' : 'f');
  const celsius = scale === 'c' ? value : (value - 32) / 1.8;
  if (celsius >= 29) return ['in', 'the', 'heat'];
  return celsius <= 10 && (isMetric || value >= 40 || scale === 'c') ? ['in', 'the', 'cold'] : [];
}

function listSoilWords(text: string): string[] {
  const ph = Number(PH_PATTERN.exec(text)?.[1]);
  if (ph >= 7.5) return ['alkaline', 'soil'];
  return ph < 6 ? ['acid', 'soil'] : [];
}

/** Expands a herbicide brand that only its capital letter, in mid-sentence, tells from a common word. */
function listHerbicideWords(text: string): string[] {
  return Object.entries(herbicideNames.capitalized)
    .filter(([brand]) =>
      new RegExp(`[a-z,](?<!\\b(?:in|degrees?|deg|below|above)) ${brand}\\b(?![ -][Tt]urn)`).test(text),
    )
    .flatMap(([, name]) => name.split(' '));
}

/** Returns words for the figures and brands in `text`, because a sentence encoder does not know that 98 is hot. */
export function listImpliedWords(text: string, isMetric: boolean): string[] {
  return [...listWeatherWords(text, isMetric), ...listSoilWords(text), ...listHerbicideWords(text)];
}

/** Returns the kind of product for each brand in `words` that is not a herbicide. */
export function listBrandWords(words: readonly string[]): string[] {
  return Object.entries(productBrands)
    .filter(([kind, brands]) => hasPhrase(words, brands) && !hasPhrase(words, [kind]))
    .flatMap(([kind]) => kind.split(' '));
}
