import { calculateSeed } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import { useState, type ReactNode } from 'react';
import { ChoiceGroup } from '@/ui';
import { CalculationCard } from './calculation-card';

const JOB_OPTIONS = [
  { value: true, label: 'Thicken the lawn' },
  { value: false, label: 'Sow bare soil' },
];

export function SeedCalculator({ lawnContext }: { lawnContext: LawnContext }): ReactNode {
  const { areaSquareMetres } = lawnContext;
  const [isOverseeding, setIsOverseeding] = useState(true);
  const calculation = areaSquareMetres
    ? calculateSeed({ areaSquareMetres, isOverseeding, lawnContext })
    : undefined;
  return (
    <>
      <ChoiceGroup label="Job" options={JOB_OPTIONS} value={isOverseeding} onChange={setIsOverseeding} />
      <CalculationCard label="Seed to buy" calculation={calculation} />
    </>
  );
}
