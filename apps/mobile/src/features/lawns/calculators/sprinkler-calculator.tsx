import {
  calculateSprinklerMinutes,
  formatDepth,
  formatMinutes,
  parseDepth,
  parseMinutes,
} from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import { useState, type ReactNode } from 'react';
import { useSettings } from '@/state/use-settings';
import { Text } from '@/ui';
import { QuantityField } from '../quantity-field';
import { CalculationCard } from './calculation-card';

const DEPTH_HINTS = { imperial: 'Such as 1/4 in', metric: 'Such as 6 mm' };

export function SprinklerCalculator({ lawnContext }: { lawnContext: LawnContext }): ReactNode {
  const { units } = useSettings();
  const [durationText, setDurationText] = useState('15');
  const [depthText, setDepthText] = useState('');
  const duration = parseMinutes(durationText);
  const depth = parseDepth(depthText, units);
  const calculation =
    duration.success && depth.success
      ? calculateSprinklerMinutes({ testMinutes: duration.value, collectedMm: depth.value, lawnContext })
      : undefined;
  return (
    <>
      <Text>
        Stand a few empty, straight-sided cans on the lawn, run the sprinkler, then measure the water in them.
      </Text>
      <QuantityField
        label="Minutes it ran"
        value={durationText}
        onChangeText={setDurationText}
        result={duration}
        formatValue={formatMinutes}
      />
      <QuantityField
        label="Average depth in the cans"
        hint={DEPTH_HINTS[units]}
        value={depthText}
        onChangeText={setDepthText}
        result={depth}
        formatValue={(millimetres) => formatDepth(millimetres, units)}
      />
      <CalculationCard label="In dry summer weather" calculation={calculation} />
    </>
  );
}
