import {
  calculateFertilizer,
  formatNumber,
  formatText,
  listFertilizerRules,
  parseNitrogenPercent,
} from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { Banner, Text } from '@/ui';
import { QuantityField } from '../quantity-field';
import { CalculationCard } from './calculation-card';

export function FertilizerCalculator({ lawnContext }: { lawnContext: LawnContext }): ReactNode {
  const { areaSquareMetres } = lawnContext;
  const [gradeText, setGradeText] = useState('');
  const nitrogen = parseNitrogenPercent(gradeText);
  const rules = listFertilizerRules(lawnContext);
  const calculation =
    areaSquareMetres && nitrogen.success
      ? calculateFertilizer({ areaSquareMetres, nitrogenPercent: nitrogen.value, lawnContext })
      : undefined;
  return (
    <>
      <QuantityField
        label="Numbers on the bag"
        hint="The N-P-K grade, such as 24-0-6"
        value={gradeText}
        onChangeText={setGradeText}
        result={nitrogen}
        formatValue={(percent) => `${formatNumber(percent)}% nitrogen`}
      />
      <CalculationCard label="Fertiliser for one feed" calculation={calculation} />
      <Text color="textMuted">
        For plain fertiliser only. If it contains weedkiller, moss killer or iron, use the rate on its label.
      </Text>
      {rules.length > 0 && (
        <Banner tone="caution" icon={Scale} title="Rules where you live">
          {rules.map(({ text }) => (
            <Text key={text}>{formatText(text, lawnContext)}</Text>
          ))}
        </Banner>
      )}
    </>
  );
}
