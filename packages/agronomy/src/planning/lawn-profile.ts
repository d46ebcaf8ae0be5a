import type { Climate, LawnContext } from '@lawn/contract';
import { getCareTargets, type CareTargets } from '../advice/care-targets';
import type { GrassGuide } from '../catalog/schema';
import { resolveLawnGrasses } from '../herbicides/lawn-grasses';
import { MILLIMETRES_PER_INCH, POUND_RATE_GRAMS_PER_M2 } from '../quantities/unit-factors';
import { getDefaultClimate } from '../regions/countries';
import { listFertilizerRules } from '../regions/fertilizer-rules';
import { resolveLocation } from '../regions/jurisdiction';
import { getRegion, type Region } from '../regions/region';

export type GrowthSeason = GrassGuide['growthSeason'];

export interface LawnProfile {
  lawnContext: LawnContext;
  grasses: GrassGuide[];
  /** The grass whose calendar the lawn follows. */
  primaryGrass?: GrassGuide;
  targets?: CareTargets;
  climate: Climate;
  region?: Region;
  /** Undefined for an unknown grass in a climate where both kinds grow. */
  growthSeason?: GrowthSeason;
}

const DEFAULT_WEEKLY_WATER_MM = 25;
const QUARTER_INCH_MM = MILLIMETRES_PER_INCH / 4;
const NITROGEN_RATE_STEP = POUND_RATE_GRAMS_PER_M2 / 10;
/** Absorbs the rounding of annual totals that were converted from whole pounds. */
export const ROUNDING_TOLERANCE = 1.025;

export function createLawnProfile(context?: LawnContext): LawnProfile {
  const lawnContext = resolveLocation(context);
  const grasses = resolveLawnGrasses(lawnContext);
  const knownClimate = lawnContext.climate ?? getDefaultClimate(lawnContext);
  const primaryGrass = grasses.find(({ growthSeason }) => growthSeason === knownClimate) ?? grasses[0];
  const climate = knownClimate ?? primaryGrass?.growthSeason ?? 'transition';
  return {
    lawnContext,
    grasses,
    primaryGrass,
    targets: primaryGrass && getCareTargets(grasses, lawnContext),
    climate,
    region: getRegion(lawnContext.country),
    growthSeason: primaryGrass?.growthSeason ?? (climate === 'transition' ? undefined : climate),
  };
}

/** Undefined when the grass of `lawnContext` is unknown. */
export function getLawnTargets(lawnContext: LawnContext): CareTargets | undefined {
  return createLawnProfile(lawnContext).targets;
}

/** Returns g/m² for one feed: 1 lb per 1,000 sq ft, or less where the annual total or the law requires. */
export function getNitrogenRate({ primaryGrass, targets, lawnContext }: LawnProfile): number {
  const limits = listFertilizerRules(lawnContext).flatMap((rule) => rule.maxNitrogenGramsPerM2 ?? []);
  if (primaryGrass && targets) {
    const equalShare = targets.annualNitrogenGramsPerM2.max / primaryGrass.feedingPeriods.length;
    limits.push(Math.floor((equalShare * ROUNDING_TOLERANCE) / NITROGEN_RATE_STEP) * NITROGEN_RATE_STEP);
  }
  return Math.min(POUND_RATE_GRAMS_PER_M2, ...limits);
}

/** Returns the summer need of the grass that uses most. In inches it is a whole number of quarters. */
export function getWeeklyWaterMm({ targets, lawnContext }: LawnProfile): number {
  const depthMm = targets?.weeklyWaterMm.max ?? DEFAULT_WEEKLY_WATER_MM;
  return lawnContext.units === 'metric' ? depthMm : Math.round(depthMm / QUARTER_INCH_MM) * QUARTER_INCH_MM;
}
