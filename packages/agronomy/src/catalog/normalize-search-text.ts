/** Folds case, accents and name punctuation, so that "st augustine" equals "St. Augustine". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/['’]|\.(?!\d)/g, '')
    .replace(/[\s\-–—]+/g, ' ')
    .trim();
}
