import type { Calculation } from '@lawn/agronomy';
import type { ReactNode } from 'react';
import { Card, Column, Figure, Text } from '@/ui';

interface CalculationCardProps {
  label: string;
  /** Undefined until every input is valid. */
  calculation: Calculation | undefined;
}

export function CalculationCard({ label, calculation }: CalculationCardProps): ReactNode {
  return (
    <Card>
      <Column aria-live="polite">
        <Figure
          value={calculation?.value ?? '—'}
          label={label}
          color={calculation ? 'primary' : 'textMuted'}
        />
        {calculation ? (
          <Text>{calculation.text}</Text>
        ) : (
          <Text color="textMuted">Fill in the boxes above to see the answer.</Text>
        )}
      </Column>
    </Card>
  );
}
