import type { LawnContext, Units } from '@lawn/contract';
import type { GrassGuide, Range } from '../catalog/schema';
import { formatQuantity } from '../quantities/format-quantity';
import { getRegion } from '../regions/region';
import type { CareTopic, GuideCard } from './guide-card';

export interface CareTargets {
  mowHeightMm: Range;
  annualNitrogenGramsPerM2: Range;
  weeklyWaterMm: Range;
}

/** `min` exceeds `max` when the ranges are disjoint. */
function intersectRanges(ranges: readonly Range[]): Range {
  return { min: Math.max(...ranges.map(({ min }) => min)), max: Math.min(...ranges.map(({ max }) => max)) };
}

/**
 * Returns the quantities that suit all of `grasses`, which must not be empty. Where their ranges are
 * disjoint it takes the higher cut and the lighter feed, because scalping and overfeeding do the harm.
 */
export function getCareTargets(grasses: readonly GrassGuide[], { country }: LawnContext = {}): CareTargets {
  const region = getRegion(country);
  const height = intersectRanges(
    grasses.map((grass) => (region && grass.regionalMowHeightMm?.[region]) ?? grass.mowHeightMm),
  );
  const nitrogen = intersectRanges(grasses.map((grass) => grass.annualNitrogenGramsPerM2));
  const waterDepths = grasses.map((grass) => grass.weeklyWaterMm);
  return {
    mowHeightMm: { min: height.min, max: Math.max(height.min, height.max) },
    annualNitrogenGramsPerM2: { min: Math.min(nitrogen.min, nitrogen.max), max: nitrogen.max },
    weeklyWaterMm: { min: Math.min(...waterDepths), max: Math.max(...waterDepths) },
  };
}

export function formatMowingFigure(heightMm: Range, units?: Units): GuideCard['figure'] {
  return { value: formatQuantity({ ...heightMm, unit: 'mm' }, units), label: 'tall after cutting' };
}

export function formatCareFigures(
  targets: CareTargets,
  units?: Units,
): Record<CareTopic, GuideCard['figure']> {
  const nitrogenRate = formatQuantity({ ...targets.annualNitrogenGramsPerM2, unit: 'g/m2' }, units);
  // In one system of units the area moves to the label, which keeps the headline short.
  const [nitrogenMass = nitrogenRate, area] = units ? nitrogenRate.split(' per ') : [];
  return {
    watering: {
      value: formatQuantity({ ...targets.weeklyWaterMm, unit: 'mm' }, units),
      label: 'of water a week in summer, rain included',
    },
    fertilizing: { value: nitrogenMass, label: `of nitrogen${area ? ` per ${area}` : ''} a year` },
    mowing: formatMowingFigure(targets.mowHeightMm, units),
  };
}
