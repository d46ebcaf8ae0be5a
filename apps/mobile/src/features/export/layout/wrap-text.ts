import { splitGraphemes } from './font-set';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER = /\p{Cc}/gu;
const WORD_OR_SPACES = /[^ ]+| +/g;

type MeasureText = (text: string) => number;

function wrapParagraph(paragraph: string, maxWidth: number, measureText: MeasureText): string[] {
  const tokens = (paragraph.match(WORD_OR_SPACES) ?? []).flatMap((token) =>
    measureText(token) > maxWidth ? splitGraphemes(token) : token,
  );
  const lines = [''];
  let lineWidth = 0;
  for (const token of tokens) {
    const tokenWidth = measureText(token);
    if (lineWidth > 0 && lineWidth + tokenWidth > maxWidth && !token.endsWith(' ')) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += token;
    lineWidth += tokenWidth;
  }
  return lines.map((line) => line.trimEnd());
}

/** Breaks at spaces, and inside a word that is wider than `maxWidth`. Consecutive blank lines become one. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  return text
    .normalize('NFC')
    .split(LINE_BREAK)
    .flatMap((paragraph) => wrapParagraph(paragraph.replace(CONTROL_CHARACTER, ' '), maxWidth, measureText))
    .filter((line, index, lines) => line || lines[index - 1]);
}
