import { formatQuantity } from '../quantities/format-quantity';
import { isNearSeeding, type GrowthStage, type LawnMonth } from './lawn-month';
import { getWeeklyWaterMm } from './lawn-profile';
import type { MonthTask } from './schema';

export function listMowingTasks(lawnMonth: LawnMonth): MonthTask[] {
  const { targets, stage, climate, lawnContext } = lawnMonth;
  if (stage === 'dormant' ? climate !== 'warm' : isNearSeeding(lawnMonth, 0, 1)) return [];
  const needsHighCut = stage === 'heat_stress' || stage === 'dormant' || lawnContext.sunExposure === 'shade';
  const range = targets?.mowHeightMm;
  const height = range
    ? `to ${formatQuantity({ min: needsHighCut ? range.max : range.min, max: range.max, unit: 'mm' }, lawnContext.units)}`
    : 'on a high setting';
  const contentByStage: Record<GrowthStage, [title: string, text: string]> = {
    green_up: ['Start mowing', `Once the grass is growing and the ground is firm, cut ${height}.`],
    active: ['Mow about once a week', `Cut ${height}, never taking more than a third of the height.`],
    heat_stress: [
      'Mow high in the heat',
      `Cut ${height} to shade the roots, and skip a week if growth stalls.`,
    ],
    slowing: ['Mow less often', `Keep cutting ${height} until growth stops.`],
    dormant: [
      'Mow only if it grows',
      `An occasional cut ${height} tidies the lawn and stops winter weeds seeding.`,
    ],
  };
  const [title, text] = contentByStage[stage];
  return [{ id: 'mow', kind: 'mow', title, text }];
}

export function listWateringTasks(lawnMonth: LawnMonth): MonthTask[] {
  const { period, climate, lawnContext } = lawnMonth;
  const isDrySeason =
    period.endsWith('summer') || (climate === 'warm' && ['late_spring', 'early_autumn'].includes(period));
  if (!isDrySeason || isNearSeeding(lawnMonth, 0, 1)) return [];
  const depth = formatQuantity({ min: getWeeklyWaterMm(lawnMonth), unit: 'mm' }, lawnContext.units);
  const text = `When footprints stay visible, give ${depth} of water a week, rain included, in one or two morning soakings.`;
  return [{ id: 'water', kind: 'water', title: 'Water in dry spells', text }];
}
