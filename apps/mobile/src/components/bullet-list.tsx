import type { ReactNode } from 'react';
import { Column, layoutStyles, Row, Text } from '@/ui';

export function BulletList({ items }: { items: readonly ReactNode[] }): ReactNode {
  return (
    <Column gap="xs" role="list">
      {items.map((item, index) => (
        <Row key={index} align="flex-start" role="listitem">
          <Text aria-hidden variant="strong" color="primary">
            •
          </Text>
          <Text style={layoutStyles.fill}>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}
