import type { ReactNode } from 'react';
import { Column, layoutStyles, Row, Text } from '@/ui';

interface BulletListProps {
  items: readonly ReactNode[];
  isSelectable?: boolean;
}

export function BulletList({ items, isSelectable }: BulletListProps): ReactNode {
  return (
    <Column gap="xs" role="list">
      {items.map((item, index) => (
        <Row key={index} align="flex-start" role="listitem">
          <Text aria-hidden variant="strong" color="primary">
            •
          </Text>
          <Text selectable={isSelectable} style={layoutStyles.fill}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
