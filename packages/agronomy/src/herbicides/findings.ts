import type { LawnContext } from '@lawn/contract';
import dayjs from 'dayjs';
import type { GrassGuide } from '../catalog/schema';
import { isInJurisdiction } from '../regions/jurisdiction';
import { GENERAL_RESTRICTIONS } from './herbicide-catalog';
import { isLawnKnown, resolveLawnGrasses } from './lawn-grasses';
import {
  marketSchema,
  type GeneralRestriction,
  type Herbicide,
  type Market,
  type Restriction,
  type Tolerance,
} from './schema';

export type VerdictLevel = 'recommended' | 'check_label' | 'avoid';
export type VerdictCause =
  'tolerance' | 'unknown_lawn' | 'unknown_product' | 'restriction' | 'availability' | 'seeding';

/** The outcome of one rule for one active. */
export interface Finding {
  verdict: VerdictLevel;
  cause: VerdictCause;
  /** Catalog text in which `[grass]` stands for the name of `grass`. */
  reason: string;
  grass?: GrassGuide;
  /** The waiting time of a `seeding` finding. */
  weekCount?: number;
  sourceIds?: string[];
}

export const UNSOURCED_REASON = 'We have no source that confirms its effect on [grass].';

const MARKET_NAMES: Record<Market, string> = {
  US: 'the US',
  CA: 'Canada',
  GB: 'the UK',
  IE: 'Ireland',
  AU: 'Australia',
  NZ: 'New Zealand',
};

/** From this interval up, an application in its usual season can conflict with sowing that is months away. */
const RESIDUAL_INTERVAL_WEEKS = 8;

function getVerdictLevel({ rating, sourceIds }: Pick<Tolerance, 'rating' | 'sourceIds'>): VerdictLevel {
  if (rating === 'unsafe') return 'avoid';
  return rating === 'safe' && sourceIds.length > 0 ? 'recommended' : 'check_label';
}

function isRestrictionApplicable({ jurisdictions }: Restriction, lawnContext: LawnContext): boolean {
  return !jurisdictions || isInJurisdiction(lawnContext, jurisdictions);
}

function assessGrass(herbicide: Herbicide, grass: GrassGuide, lawnContext: LawnContext): Finding[] {
  const regionalRows = herbicide.regionalTolerance?.filter((row) =>
    isInJurisdiction(lawnContext, row.jurisdictions),
  );
  const rows = [...herbicide.tolerance, ...(regionalRows ?? [])]
    .filter(({ grassIds }) => grassIds.includes(grass.id))
    .filter(({ rating, sourceIds }) => rating !== 'safe' || sourceIds.length > 0);
  if (rows.length === 0) {
    return [{ verdict: 'check_label', cause: 'tolerance', reason: UNSOURCED_REASON, grass }];
  }
  return rows.map((row) => ({ ...row, verdict: getVerdictLevel(row), cause: 'tolerance', grass }));
}

/** Returns the law that bans all synthetic herbicides at the location of `lawnContext`, if there is one. */
export function findGeneralBan(lawnContext: LawnContext): GeneralRestriction | undefined {
  return GENERAL_RESTRICTIONS.find(
    (row) => row.rating === 'unsafe' && isRestrictionApplicable(row, lawnContext),
  );
}

function assessTolerance(herbicide: Herbicide, lawnContext: LawnContext): Finding[] {
  if (herbicide.kind === 'non_selective') {
    const { reason = 'It kills any lawn grass that it touches.', sourceIds } = herbicide.tolerance[0] ?? {};
    const { spotTreatment } = herbicide;
    const suffix = spotTreatment && !findGeneralBan(lawnContext) ? ` ${spotTreatment}` : '';
    return [{ verdict: 'avoid', cause: 'tolerance', reason: reason + suffix, sourceIds }];
  }
  const findings = resolveLawnGrasses(lawnContext).flatMap((grass) =>
    assessGrass(herbicide, grass, lawnContext),
  );
  if (isLawnKnown(lawnContext)) return findings;
  const reason = 'Whether it is safe depends on which grass your lawn is.';
  return [{ verdict: 'check_label', cause: 'unknown_lawn', reason }, ...findings];
}

function assessRestrictions(herbicide: Herbicide, lawnContext: LawnContext): Finding[] {
  const generalRows = herbicide.isSynthetic ? GENERAL_RESTRICTIONS : [];
  const findings = [...herbicide.restrictions, ...generalRows]
    .filter((row) => isRestrictionApplicable(row, lawnContext))
    .map((row): Finding => ({ ...row, verdict: getVerdictLevel(row), cause: 'restriction' }));
  if (lawnContext.country) return findings;
  // With no country, a national ban on this active cannot be ruled out.
  const possibleBans = herbicide.restrictions
    .filter(
      ({ rating, jurisdictions }) => rating === 'unsafe' && jurisdictions?.every((code) => code.length === 2),
    )
    .map((row): Finding => ({ ...row, verdict: 'check_label', cause: 'restriction' }));
  return [...findings, ...possibleBans];
}

function assessAvailability({ markets }: Herbicide, { country }: LawnContext): Finding[] {
  const market = marketSchema.options.find((code) => code === country);
  if (markets.length === 0 || (market && !markets.includes(market))) {
    const reason = `It is not sold for home lawns${market ? ` in ${MARKET_NAMES[market]}` : ''}.`;
    return [{ verdict: 'avoid', cause: 'availability', reason }];
  }
  if (market || !country) return [];
  const reason =
    'We do not have the full rules for your country. Use only a product approved there for home lawns.';
  return [{ verdict: 'check_label', cause: 'restriction', reason }];
}

export function formatWeeks(weekCount: number): string {
  if (weekCount > 12) return `${Math.round(weekCount / 4.345)} months`;
  return weekCount === 1 ? 'a week' : `${weekCount} weeks`;
}

/** Negative while sowing is still to come. Undefined unless both dates are given. */
export function getDaysSinceSeeding({ seedingDate, localDate }: LawnContext): number | undefined {
  return seedingDate && localDate ? dayjs(localDate).diff(seedingDate, 'day') : undefined;
}

function assessSeeding({ seeding }: Herbicide, lawnContext: LawnContext): Finding[] {
  if (!seeding || !lawnContext.seedingDate) return [];
  const { weeksBefore, weeksAfter, sourceIds } = seeding;
  const createFindings = (verdict: VerdictLevel, reason: string, weekCount?: number): Finding[] => [
    { verdict, cause: 'seeding', reason, weekCount, sourceIds },
  ];
  const dayCount = getDaysSinceSeeding(lawnContext);
  if (dayCount === undefined) {
    return createFindings(
      'check_label',
      'Seed and young grass can be harmed. Follow the waiting times on the label.',
    );
  }
  if (dayCount >= weeksAfter * 7) return [];
  // An active with `weeksBefore` of 0 is labelled for the day of sowing.
  if (dayCount > 0) {
    return createFindings(
      'avoid',
      `Your new grass is too young. Wait at least ${formatWeeks(weeksAfter)} after sowing.`,
      weeksAfter,
    );
  }
  const reason = `You plan to sow, and grass seed can fail for ${formatWeeks(weeksBefore)} or more after treatment.`;
  if (-dayCount < weeksBefore * 7) return createFindings('avoid', reason, weeksBefore);
  return weeksBefore >= RESIDUAL_INTERVAL_WEEKS ? createFindings('check_label', reason) : [];
}

/** Applies every rule to one active. `lawnContext.country` must already be resolved. */
export function listFindings(herbicide: Herbicide, lawnContext: LawnContext): Finding[] {
  return [assessTolerance, assessRestrictions, assessAvailability, assessSeeding].flatMap((assessRule) =>
    assessRule(herbicide, lawnContext),
  );
}
