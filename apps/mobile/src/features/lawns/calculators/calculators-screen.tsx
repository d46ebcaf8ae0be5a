import { formatArea, parseArea } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NotFoundScreen } from '@/components/not-found-screen';
import type { Lawn } from '@/database/records';
import { useSettings } from '@/state/use-settings';
import { ChoiceGroup, Column, Screen, ScrollContent } from '@/ui';
import { GrassPrompt } from '../grass-prompt';
import { AreaField } from '../quantity-field';
import { useRouteLawn } from '../use-route-lawn';
import { FertilizerCalculator } from './fertilizer-calculator';
import { SeedCalculator } from './seed-calculator';
import { SprinklerCalculator } from './sprinkler-calculator';

const CALCULATORS = [
  { value: 'fertilizer', label: 'Fertiliser', Calculator: FertilizerCalculator },
  { value: 'seed', label: 'Seed', Calculator: SeedCalculator },
  { value: 'sprinkler', label: 'Sprinkler', Calculator: SprinklerCalculator },
] as const;

export type CalculatorId = (typeof CALCULATORS)[number]['value'];

function LawnCalculators({ lawn, lawnContext }: { lawn: Lawn; lawnContext: LawnContext }): ReactNode {
  const { units } = useSettings();
  const { calculator } = useLocalSearchParams();
  const [selectedId, setSelectedId] = useState<CalculatorId>(
    CALCULATORS.find(({ value }) => value === calculator)?.value ?? 'fertilizer',
  );
  const [areaText, setAreaText] = useState(
    lawn.areaSquareMetres ? formatArea(lawn.areaSquareMetres, units) : '',
  );
  const area = parseArea(areaText, units);
  const calculatorContext = { ...lawnContext, areaSquareMetres: area.success ? area.value : undefined };
  return (
    <ScrollContent>
      <ChoiceGroup
        label={`For ${lawn.name}`}
        options={CALCULATORS}
        value={selectedId}
        onChange={setSelectedId}
      />
      {selectedId !== 'sprinkler' && <AreaField label="Area" value={areaText} onChangeText={setAreaText} />}
      {/* Hidden calculators stay mounted, so that they keep their input. */}
      {CALCULATORS.map(({ value, Calculator }) => (
        <Column key={value} gap="lg" style={value !== selectedId && styles.hidden}>
          <Calculator lawnContext={calculatorContext} />
        </Column>
      ))}
      <GrassPrompt lawn={lawn} />
    </ScrollContent>
  );
}

export function CalculatorsScreen(): ReactNode {
  const { lawn, lawnContext } = useRouteLawn();
  if (!lawn) return lawn === null && <NotFoundScreen />;
  return (
    <Screen title="Calculators">
      <LawnCalculators lawn={lawn} lawnContext={lawnContext} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
