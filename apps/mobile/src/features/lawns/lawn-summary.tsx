import { formatArea, formatQuantity, getLawnTargets } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import type { ReactNode } from 'react';
import { describeLawnGrasses } from '@/components/describe-lawn-grasses';
import type { Lawn } from '@/database/records';
import { useToday } from '@/state/use-today';
import { Card, Column, createThemedStyles, Figure, formatDate, Row, SPACING, Text } from '@/ui';
import { ActiveLawnToggle } from './active-lawn-toggle';
import { SUN_LABELS } from './sun-labels';

export function LawnSummary({ lawn, lawnContext }: { lawn: Lawn; lawnContext: LawnContext }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { units, country } = lawnContext;
  const { areaSquareMetres, sunExposure, seedingDate } = lawn;
  const targets = getLawnTargets(lawnContext);
  const facts = [
    areaSquareMetres && formatArea(areaSquareMetres, units),
    sunExposure && SUN_LABELS[sunExposure],
    seedingDate && `${seedingDate > today ? 'Seeding on' : 'Seeded'} ${formatDate(seedingDate)}`,
  ].filter(Boolean);
  return (
    <Card>
      <Row>
        <Column gap="none" fill>
          <Text variant="heading">{describeLawnGrasses(lawn, country)}</Text>
          {facts.length > 0 && <Text color="textMuted">{facts.join(' · ')}</Text>}
        </Column>
        <ActiveLawnToggle lawn={lawn} />
      </Row>
      {targets && (
        <Row wrap gap="lg" justify="space-between" style={styles.figures}>
          <Figure
            label="Mowing height"
            value={formatQuantity({ ...targets.mowHeightMm, unit: 'mm' }, units)}
          />
          <Figure
            label="Water a week in summer"
            value={formatQuantity({ ...targets.weeklyWaterMm, unit: 'mm' }, units)}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figures: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
