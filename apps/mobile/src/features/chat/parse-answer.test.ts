import { parseBlocks, parseSpans } from './parse-answer';

test('parseBlocks separates paragraphs and lists', () => {
  expect(parseBlocks('Do this:\r\n- Mow\n- Water\n\n**Then** wait.\n-5 °C is too cold.\n\nDone.\n')).toEqual([
    { kind: 'paragraph', lines: ['Do this:'] },
    { kind: 'list', lines: ['Mow', 'Water'] },
    { kind: 'paragraph', lines: ['**Then** wait.', '-5 °C is too cold.'] },
    { kind: 'paragraph', lines: ['Done.'] },
  ]);
});

test('parseSpans finds closed and unclosed bold spans, and keeps other markup literal', () => {
  expect(parseSpans('**No.** 2 * 3 <b>x</b> **Read')).toEqual([
    { text: 'No.', isBold: true },
    { text: ' 2 * 3 <b>x</b> ', isBold: false },
    { text: 'Read', isBold: true },
  ]);
});
