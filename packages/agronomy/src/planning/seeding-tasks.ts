import type { SeasonPeriod } from '../regions/season';
import { isNearSeeding, type LawnMonth } from './lawn-month';
import type { GrowthSeason } from './lawn-profile';
import type { MonthTask } from './schema';

const REPAIR_PERIODS: Record<GrowthSeason, SeasonPeriod> = { cool: 'early_autumn', warm: 'late_spring' };

const TASKS_BY_MONTHS_SINCE_SEEDING: Record<number, MonthTask[]> = {
  [-1]: [
    {
      id: 'prepare-seedbed',
      kind: 'seed',
      title: 'Get ready to sow',
      text: 'Dig out weeds, level hollows and buy fresh seed. Most lawn weedkillers used now would harm the seedlings.',
    },
  ],
  0: [
    {
      id: 'sow',
      kind: 'seed',
      title: 'Sow and protect the seed',
      text: 'Rake it lightly into loose soil, firm it down and keep feet and pets off.',
    },
    {
      id: 'water-seed',
      kind: 'water',
      title: 'Keep the seed damp',
      text: 'Sprinkle once or twice on dry days. Seed that dries out after sprouting dies.',
    },
  ],
  1: [
    {
      id: 'water-seedlings',
      kind: 'water',
      title: 'Water the new grass less often',
      text: 'Once it is all up, change gradually to a deeper soak twice a week, so that the roots go down.',
    },
    {
      id: 'mow-seedlings',
      kind: 'mow',
      title: 'Give the new grass its first cut',
      text: 'Wait until it is a third taller than its usual height, then mow it dry with a sharp blade.',
    },
  ],
};

export function listSeedingTasks(lawnMonth: LawnMonth): MonthTask[] {
  const { primaryGrass, growthSeason, period, stage, monthsSinceSeeding } = lawnMonth;
  if (isNearSeeding(lawnMonth, 3, 3)) {
    const tasks = TASKS_BY_MONTHS_SINCE_SEEDING[monthsSinceSeeding] ?? [];
    return tasks.filter(({ kind }) => kind === 'seed' || stage !== 'dormant');
  }
  if (!growthSeason || period !== REPAIR_PERIODS[growthSeason]) return [];
  const method =
    primaryGrass?.establishment.text ??
    'This is the best month to sow or turf them. Scan your grass first, so that the repair matches.';
  const text = `${method} Keep weedkillers off the patches, and skip this within four months of a weed preventer.`;
  return [{ id: 'repair', kind: 'seed', title: 'Repair any bare patches', text }];
}
