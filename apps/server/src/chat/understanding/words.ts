import { normalizeSearchText } from '@lawn/agronomy';
import abbreviationFile from '../data/abbreviations.json';
import cues from '../data/cues.json';
import stopWordFile from '../data/stop-words.json';

export type Cue = keyof typeof cues;

const STANDARD_FORMS = new Map(Object.entries(abbreviationFile));
const STOP_WORDS = new Set(stopWordFile);

/** Expands an abbreviation, and converts an American spelling to the one that the passages use. */
export function standardizeWord(word: string): string[] {
  return (STANDARD_FORMS.get(word) ?? word).split(' ');
}

export function splitWords(text: string): string[] {
  const separatedText = text.replace(/&/g, ' and ').replace(/\./g, ' ');
  return (normalizeSearchText(separatedText).match(/\p{L}+|\d+/gu) ?? []).flatMap(standardizeWord);
}

/** A line break, or the space after closing punctuation, except in "St. Augustine". */
export const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\b[Ss]t\.)\s+|\n+/;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY).filter(Boolean);
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !/^\d|^.$/.test(word);
}

export function hasPhrase(words: readonly string[], phrases: readonly string[]): boolean {
  const text = ` ${words.join(' ')} `;
  return phrases.some((phrase) => text.includes(` ${phrase} `));
}

export function hasCue(words: readonly string[], cue: Cue): boolean {
  return hasPhrase(words, cues[cue]);
}

export function startsWithCue(words: readonly string[], cue: Cue): boolean {
  const text = `${words.join(' ')} `;
  return cues[cue].some((phrase) => text.startsWith(`${phrase} `));
}

export function endsWithCue(words: readonly string[], cue: Cue): boolean {
  const text = ` ${words.join(' ')}`;
  return cues[cue].some((phrase) => text.endsWith(` ${phrase}`));
}
