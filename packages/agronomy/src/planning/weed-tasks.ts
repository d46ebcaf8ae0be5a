import { getTaxon } from '../catalog/catalog';
import type { WeedGuide } from '../catalog/schema';
import { hasUsableHerbicide, type HerbicideTiming } from '../herbicides/select-herbicides';
import { formatPlantNames } from '../regions/format-plant-names';
import { isNearSeeding, type LawnMonth } from './lawn-month';
import type { MonthTask } from './schema';

const WEED_ACTIONS = {
  prevent: {
    verb: 'Prevent',
    formatAdvice: (names: string) =>
      `A weed preventer works on ${names} only before the seed sprouts. Check the scan’s Treat card and the product label first.`,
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

function isHerbicideDue({ control }: WeedGuide, timing: HerbicideTiming, lawnMonth: LawnMonth): boolean {
  const use = control[timing];
  if (!use?.periods.includes(lawnMonth.period) || isNearSeeding(lawnMonth, ...SEEDING_MARGINS[timing]))
    return false;
  // Warm-season turf is most easily injured as it leaves dormancy.
  if (timing === 'postEmergent' && lawnMonth.stage === 'green_up' && lawnMonth.growthSeason === 'warm')
    return false;
  // The verdict's seeding rule concerns today, whereas the margins above concern the planned month.
  return hasUsableHerbicide(use.activeIngredients, { ...lawnMonth.lawnContext, seedingDate: undefined });
}

function getWeedAction(weed: WeedGuide, lawnMonth: LawnMonth): WeedAction | undefined {
  // A guide's winter periods are meant for climates where weeds grow through the winter.
  if (lawnMonth.climate === 'cool' && lawnMonth.period.endsWith('winter')) return undefined;
  if (isHerbicideDue(weed, 'preEmergent', lawnMonth) && weed.lifeCycle !== 'perennial') return 'prevent';
  if (isHerbicideDue(weed, 'postEmergent', lawnMonth)) return 'treat';
  return weed.control.removalPeriods.includes(lawnMonth.period) ? 'remove' : undefined;
}

/** Returns one task for each action that is due, however many weeds share it. */
export function listWeedTasks(lawnMonth: LawnMonth, weedTaxonIds: readonly string[]): MonthTask[] {
  const { country } = lawnMonth.lawnContext;
  const weeds = [...new Set(weedTaxonIds.map((id) => getTaxon(id)?.guide))].filter(
    (guide) => guide?.category === 'weed',
  );
  const actions = weeds.map((weed) => getWeedAction(weed, lawnMonth));
  return Object.entries(WEED_ACTIONS).flatMap(([action, { verb, formatAdvice }]): MonthTask[] => {
    const dueWeeds = weeds.filter((_, index) => actions[index] === action);
    if (dueWeeds.length === 0) return [];
    const names = formatPlantNames(dueWeeds, country);
    const dangerousWeeds = dueWeeds.filter(({ hazards }) =>
      hazards.some(({ severity }) => severity === 'danger'),
    );
    const warning =
      dangerousWeeds.length > 0
        ? ` Read the safety warning before you touch ${formatPlantNames(dangerousWeeds, country, 'or')}.`
        : '';
    const title = `${verb} ${dueWeeds.length > 2 ? `${dueWeeds.length} weeds` : names}`;
    return [{ id: `${action}-weeds`, kind: 'weed', title, text: formatAdvice(names) + warning }];
  });
}
