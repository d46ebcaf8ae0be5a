import { isDanger } from '@lawn/contract';
import { getTaxon } from '../catalog/catalog';
import type { WeedGuide } from '../catalog/schema';
import { createUsabilityCheck } from '../herbicides/select-herbicides';
import { listHerbicidePeriods, type HerbicideTiming } from '../herbicides/timing';
import { formatPlantNames } from '../regions/format-plant-names';
import { isNearSeeding, type LawnMonth } from './lawn-month';
import type { MonthTask } from './schema';

const WEED_ACTIONS = {
  hire: {
    verb: 'Get help with',
    formatAdvice: (names: string) => `Leave ${names} to a specialist contractor, and book one now.`,
  },
  prevent: {
    verb: 'Prevent',
    formatAdvice: (names: string) =>
      `A weed preventer works on ${names} only before the seed sprouts. Most also stop grass seed, so skip it if you will sow within four months. Check the scan’s Treat card and the product label first.`,
  },
  treat: {
    verb: 'Tackle',
    formatAdvice: (names: string) =>
      `Treatment works well on ${names} now. Check the scan’s Remove and Treat cards, and read the label of anything you use.`,
  },
  remove: {
    verb: 'Remove',
    formatAdvice: (names: string) =>
      `This is a good month to clear ${names} without weedkiller. The scan’s Remove card shows how.`,
  },
};
type WeedAction = keyof typeof WEED_ACTIONS;

/** Months before and after sowing in which the plan schedules no herbicide. */
const SEEDING_MARGINS: Record<HerbicideTiming, [before: number, after: number]> = {
  preEmergent: [4, 4],
  postEmergent: [1, 2],
};

function listDueActives(weed: WeedGuide, timing: HerbicideTiming, lawnMonth: LawnMonth): string[] {
  const { lawnContext, climate, period, stage, growthSeason } = lawnMonth;
  const periods = listHerbicidePeriods(weed, timing, lawnContext);
  // The ground can still be frozen, so a treatment that also suits the next month is deferred.
  const isDeferred =
    climate === 'cool' && stage === 'dormant' && period === 'early_spring' && periods.includes('mid_spring');
  const isDue =
    periods.includes(period) &&
    !isDeferred &&
    !isNearSeeding(lawnMonth, ...SEEDING_MARGINS[timing]) &&
    // Warm-season turf is most easily injured as it leaves dormancy.
    !(timing === 'postEmergent' && stage === 'green_up' && growthSeason === 'warm');
  return isDue ? weed.control[timing]!.activeIngredients : [];
}

function getWeedAction(
  weed: WeedGuide,
  lawnMonth: LawnMonth,
  isUsable: (activeIngredient: string) => boolean,
): WeedAction | undefined {
  const { climate, region, stage, period } = lawnMonth;
  if (weed.control.requiresContractor)
    return weed.control.removalPeriods.includes(period) ? 'hire' : undefined;
  // In Tasmania and New Zealand, weeds grow and are treated through the winter.
  const hasColdWinter = climate === 'cool' && region !== 'australia';
  if (hasColdWinter && period.endsWith('winter')) return undefined;
  if (weed.lifeCycle !== 'perennial' && listDueActives(weed, 'preEmergent', lawnMonth).some(isUsable))
    return 'prevent';
  if (hasColdWinter && stage === 'dormant') return undefined;
  if (listDueActives(weed, 'postEmergent', lawnMonth).some(isUsable)) return 'treat';
  return weed.control.removalPeriods.includes(period) && !isNearSeeding(lawnMonth, 0, 1)
    ? 'remove'
    : undefined;
}

/** Returns one task for each action that is due, however many weeds share it. */
export function listWeedTasks(lawnMonth: LawnMonth, weedTaxonIds: readonly string[]): MonthTask[] {
  const { country } = lawnMonth.lawnContext;
  const weeds = [...new Set(weedTaxonIds.map((id) => getTaxon(id)?.guide))].filter(
    (guide) => guide?.category === 'weed',
  );
  // The verdict's seeding rule concerns today, whereas SEEDING_MARGINS concerns the planned month.
  const isUsable = createUsabilityCheck({ ...lawnMonth.lawnContext, seedingDate: undefined });
  const actions = weeds.map((weed) => getWeedAction(weed, lawnMonth, isUsable));
  return Object.entries(WEED_ACTIONS).flatMap(([action, { verb, formatAdvice }]): MonthTask[] => {
    const dueWeeds = weeds.filter((_, index) => actions[index] === action);
    if (dueWeeds.length === 0) return [];
    const names = formatPlantNames(dueWeeds, country);
    const dangerousWeeds = dueWeeds.filter(({ hazards }) => hazards.some(isDanger));
    const warning =
      dangerousWeeds.length > 0
        ? ` Read the safety warning before you go near ${formatPlantNames(dangerousWeeds, country, 'or')}.`
        : '';
    const title = `${verb} ${dueWeeds.length > 2 ? `${dueWeeds.length} weeds` : names}`;
    const text = formatAdvice(names) + warning;
    return [{ id: `${action}-weeds`, kind: 'weed', title, text, weedGuideIds: dueWeeds.map(({ id }) => id) }];
  });
}
