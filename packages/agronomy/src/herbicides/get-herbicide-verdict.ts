import type { LawnContext, Source } from '@lawn/contract';
import { capitalizeText } from '../quantities/format-list';
import { formatText } from '../quantities/format-text';
import { resolveLocation } from '../regions/jurisdiction';
import {
  formatWeeks,
  getDaysSinceSeeding,
  listFindings,
  UNSOURCED_REASON,
  type Finding,
  type VerdictCause,
  type VerdictLevel,
} from './findings';
import { findHerbicides, getSources } from './herbicide-catalog';
import { formatGrassNames } from './lawn-grasses';
import { listApplicablePrecautions } from './precautions';
import type { Herbicide } from './schema';

export interface HerbicideVerdict {
  /** The canonical name, with a mix as "a + b". A recognised brand is replaced by its actives. */
  activeIngredient: string;
  verdict: VerdictLevel;
  /** The rules that decided `verdict`. "restriction" alone under check_label means that the grass tolerates it. */
  causes: VerdictCause[];
  reasons: string[];
  /** The subset of `reasons` that comes from local law or a seeding date. */
  conditions: string[];
  precautions: string[];
  sources: Source[];
}

const LEVELS_BY_STRICTNESS: readonly VerdictLevel[] = ['avoid', 'check_label', 'recommended'];
const MIX_SEPARATOR = /[+/]|,\s+(?!\d)|\s(?:and|plus|&)\s/i;

function assessProductName(name: string): Finding[] {
  const activeCount = findHerbicides(name).length;
  if (activeCount === 1) return [];
  const reason =
    activeCount === 0
      ? 'We have no data on this ingredient. Use it only if its label lists home lawns and your grass.'
      : 'Products sold under this name differ, so check the active ingredients on yours.';
  return [{ verdict: 'check_label', cause: 'unknown_product', reason }];
}

/** True for a finding that adds nothing to, or would soften, another of the same verdict. */
function isRedundant(finding: Finding, findings: readonly Finding[]): boolean {
  const { verdict, cause, reason, grass, weekCount = 0 } = finding;
  if (cause === 'availability')
    return findings.some((other) => other.cause === 'restriction' || other.cause === 'tolerance');
  // "Wait 8 weeks" would imply that a harmful or longer-lasting active is safe afterwards.
  if (cause === 'seeding')
    return (
      verdict === 'avoid' &&
      findings.some((other) => other.cause !== 'seeding' || (other.weekCount ?? 0) > weekCount)
    );
  return (
    reason === UNSOURCED_REASON && findings.some((other) => other.grass === grass && other.reason !== reason)
  );
}

/** States each reason once, naming all the grasses that share it. */
function formatReasons(findings: readonly Finding[], lawnContext: LawnContext): string[] {
  return [...new Set(findings.map(({ reason }) => reason))].map((reason) => {
    const grasses = findings.flatMap((finding) => (finding.reason === reason && finding.grass) || []);
    const grassNames = formatGrassNames([...new Set(grasses)], lawnContext.country);
    return capitalizeText(formatText(reason.replace('[grass]', grassNames), lawnContext));
  });
}

function listSeedingPrecautions(herbicides: readonly Herbicide[], lawnContext: LawnContext): string[] {
  const weekCount = Math.max(0, ...herbicides.map(({ seeding }) => seeding?.weeksBefore ?? 0));
  const isSeedingPlanned = (getDaysSinceSeeding(lawnContext) ?? 0) < 0;
  return isSeedingPlanned && weekCount > 0
    ? [`Leave at least ${formatWeeks(weekCount)} before you sow.`]
    : [];
}

/** Judges an active, a synonym, a brand or a mix ("a + b") for a lawn. The strictest finding decides. */
export function getHerbicideVerdict(activeIngredient: string, lawnContext?: LawnContext): HerbicideVerdict {
  const context = resolveLocation(lawnContext);
  const names =
    findHerbicides(activeIngredient).length > 0 ? [activeIngredient] : activeIngredient.split(MIX_SEPARATOR);
  const herbicides = [...new Set(names.flatMap(findHerbicides))];
  const unknownNames = names.filter((name) => findHerbicides(name).length === 0).map((name) => name.trim());
  const findings = [
    ...herbicides.flatMap((herbicide) => listFindings(herbicide, context)),
    ...names.flatMap(assessProductName),
  ];
  const verdict = LEVELS_BY_STRICTNESS.find((level) =>
    findings.some((finding) => finding.verdict === level),
  )!;
  const decisiveFindings = findings.filter((finding) => finding.verdict === verdict);
  const causes = [...new Set(decisiveFindings.map(({ cause }) => cause))];
  const statedFindings = decisiveFindings.filter((finding) => !isRedundant(finding, decisiveFindings));
  const usableHerbicides = verdict === 'avoid' ? [] : herbicides;
  const precautions = listApplicablePrecautions(usableHerbicides, context);
  return {
    activeIngredient: [...herbicides.map(({ name }) => name), ...unknownNames].join(' + '),
    verdict,
    causes,
    reasons: formatReasons(statedFindings, context),
    conditions: formatReasons(
      statedFindings.filter(({ cause }) => cause === 'restriction' || cause === 'seeding'),
      context,
    ),
    precautions: [
      ...precautions.map(({ text }) => formatText(text, context)),
      ...(causes.includes('seeding') ? [] : listSeedingPrecautions(usableHerbicides, context)),
    ],
    sources: getSources([...decisiveFindings, ...precautions].flatMap(({ sourceIds = [] }) => sourceIds)),
  };
}
