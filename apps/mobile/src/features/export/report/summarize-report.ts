import { formatList, listMonthTasks, listPlanMonths, type MonthTask } from '@lawn/agronomy';
import { isDanger, type Category, type LawnContext } from '@lawn/contract';
import dayjs from 'dayjs';
import type { Finding, NextStep, ReportSection } from './report';

const CATEGORY_ORDER: Category[] = ['weed', 'grass', 'other'];
const MAX_LISTED_NAME_COUNT = 3;

export function listFindings(sections: readonly ReportSection[]): Finding[] {
  const findings = sections.flatMap((section, index): Finding[] => {
    const { name, category } = section;
    const matches = sections.filter((other) => other.name === name && other.category === category);
    if (matches[0] !== section) return [];
    const hazards = matches.flatMap(({ guide }) => guide.hazards);
    return [
      {
        name,
        category,
        isUncertain: matches.every(({ isUncertain }) => isUncertain),
        hasDanger: hazards.some(isDanger),
        scanCount: matches.length,
        firstSectionIndex: index,
      },
    ];
  });
  return findings.sort(
    (first, second) =>
      Number(second.hasDanger) - Number(first.hasDanger) ||
      CATEGORY_ORDER.indexOf(first.category) - CATEGORY_ORDER.indexOf(second.category) ||
      second.scanCount - first.scanCount ||
      first.firstSectionIndex - second.firstSectionIndex,
  );
}

/** Returns no step when `findings` is empty. */
function listFindingSteps(findings: Finding[], title: string, advice: string): NextStep[] {
  if (findings.length === 0) return [];
  const names = findings.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  if (findings.length > names.length) names.push(`${findings.length - names.length} more`);
  return [{ title, text: `${formatList(names)}: ${advice}` }];
}

function isWeedTask({ kind }: MonthTask): boolean {
  return kind === 'weed';
}

function convertTasksToSteps(tasks: MonthTask[], monthName: string): NextStep[] {
  return tasks.map(({ title, text }) => ({ title: `${monthName}: ${title}`, text }));
}

/** Lists each weed under the first month that has a task for it, then this month's routine care. */
function listScheduledSteps(weedTaxonIds: readonly string[], lawnContext: LawnContext): NextStep[] {
  const months = listPlanMonths({ lawnContext });
  let remainingIds = weedTaxonIds;
  const weedSteps = months.flatMap(({ name, startDate }) => {
    const query = { lawnContext, month: dayjs(startDate).month() + 1 };
    const dueIds = remainingIds.filter((id) =>
      listMonthTasks({ ...query, weedTaxonIds: [id] }).some(isWeedTask),
    );
    remainingIds = remainingIds.filter((id) => !dueIds.includes(id));
    return convertTasksToSteps(listMonthTasks({ ...query, weedTaxonIds: dueIds }).filter(isWeedTask), name);
  });
  return [...weedSteps, ...convertTasksToSteps(months[0]!.tasks, 'This month')];
}

export function listNextSteps(
  findings: Finding[],
  weedTaxonIds: readonly string[],
  lawnContext: LawnContext,
): NextStep[] {
  return [
    ...listFindingSteps(
      findings.filter(({ hasDanger }) => hasDanger),
      'Read the danger warnings first',
      'keep children and pets away until you have read the warning.',
    ),
    ...listFindingSteps(
      findings.filter(({ isUncertain }) => isUncertain),
      'Confirm the uncertain plants',
      'scan again or check by hand before any treatment.',
    ),
    ...listScheduledSteps(weedTaxonIds, lawnContext),
  ];
}
