import type { ReactNode } from 'react';
import type { PremiumProduct } from '@/services/entitlement/entitlement-service';
import { Column, createThemedStyles, OptionMark, RADIUS, Row, SPACING, Text, Touchable } from '@/ui';
import { PERIOD_TEXTS } from './plan-texts';

/** Returns what the annual plan saves on twelve monthly payments, rounded down so that it never overstates. */
function calculateSavingPercent(products: PremiumProduct[]): number {
  const annualPrice = products.find(({ period }) => period === 'annual')?.price;
  const monthlyPrice = products.find(({ period }) => period === 'monthly')?.price;
  return annualPrice && monthlyPrice ? Math.floor(100 - (100 * annualPrice) / (12 * monthlyPrice)) : 0;
}

interface PlanPickerProps {
  products: PremiumProduct[];
  value: PremiumProduct['period'];
  onChange: (period: PremiumProduct['period']) => void;
}

export function PlanPicker({ products, value, onChange }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const savingPercent = calculateSavingPercent(products);
  return (
    <Column gap="sm" role="radiogroup" aria-label="Plan">
      {products.map(({ period, displayPrice }) => {
        const isSelected = period === value;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(period)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <OptionMark role="radio" isSelected={isSelected} />
            <Row fill wrap justify="space-between" style={styles.planContent}>
              <Row wrap style={styles.planPart}>
                <Text variant="heading">{PERIOD_TEXTS[period].name}</Text>
                {period === 'annual' && savingPercent > 0 && (
                  <Text variant="label" color="onFlag" style={styles.saving}>{`Save ${savingPercent}%`}</Text>
                )}
              </Row>
              <Row wrap gap="xs" align="baseline" style={styles.planPart}>
                <Text variant="title">{displayPrice}</Text>
                <Text variant="caption" color="textMuted">
                  {PERIOD_TEXTS[period].interval}
                </Text>
              </Row>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.panel,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  planContent: { rowGap: 0 },
  planPart: { maxWidth: '100%' },
  saving: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.flag,
    overflow: 'hidden',
  },
}));
