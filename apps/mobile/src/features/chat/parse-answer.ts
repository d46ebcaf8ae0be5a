interface TextSpan {
  text: string;
  isBold: boolean;
}

type AnswerBlock = { kind: 'paragraph' | 'list'; lines: string[] };

const LIST_MARKER = /^[-*•]\s+/;

/** Splits an answer into paragraphs and lists. Each line of a list is one item, without its marker. */
export function parseBlocks(text: string): AnswerBlock[] {
  const blocks: AnswerBlock[] = [];
  let openBlock: AnswerBlock | undefined;
  for (const line of text.split('\n').map((rawLine) => rawLine.trim())) {
    if (!line) {
      openBlock = undefined;
      continue;
    }
    const kind = LIST_MARKER.test(line) ? 'list' : 'paragraph';
    if (openBlock?.kind !== kind) {
      openBlock = { kind, lines: [] };
      blocks.push(openBlock);
    }
    openBlock.lines.push(line.replace(LIST_MARKER, ''));
  }
  return blocks;
}

/** An unclosed `**` is bold to the end of `text`, so that a streaming answer never shows the marker. */
export function parseSpans(text: string): TextSpan[] {
  return text
    .split('**')
    .map((spanText, index) => ({ text: spanText, isBold: index % 2 === 1 }))
    .filter((span) => span.text);
}
