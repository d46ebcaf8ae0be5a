import type { ReactNode } from 'react';
import { BulletList } from '@/components/bullet-list';
import { Column, Text } from '@/ui';
import { parseBlocks, parseSpans } from './parse-answer';

function renderSpans(line: string): ReactNode {
  return parseSpans(line).map(({ text, isBold }, index) =>
    isBold ? (
      <Text key={index} variant="strong">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export function AnswerText({ text }: { text: string }): ReactNode {
  return (
    <Column gap="sm">
      {parseBlocks(text).map(({ kind, lines }, index) =>
        kind === 'list' ? (
          <BulletList key={index} items={lines.map(renderSpans)} isSelectable />
        ) : (
          <Text key={index} selectable>
            {renderSpans(lines.join('\n'))}
          </Text>
        ),
      )}
    </Column>
  );
}
