import dayjs from 'dayjs';
import { listMonthTasks, type MonthTaskQuery } from './list-month-tasks';
import type { MonthTask } from './schema';

export interface PlanMonth {
  /** The first day of the month, as YYYY-MM-DD. */
  startDate: string;
  /** Such as "March". */
  name: string;
  tasks: MonthTask[];
}

interface PlanQuery extends Omit<MonthTaskQuery, 'month'> {
  /** From 1 to 12, the default. */
  monthCount?: number;
}

/** Lists consecutive months with their tasks, from the month of `lawnContext.localDate`. */
export function listPlanMonths({ monthCount = 12, ...query }: PlanQuery): PlanMonth[] {
  const firstStart = dayjs(query.lawnContext?.localDate).startOf('month');
  return Array.from({ length: monthCount }, (_, monthOffset) => {
    const start = firstStart.add(monthOffset, 'month');
    return {
      startDate: start.format('YYYY-MM-DD'),
      name: start.format('MMMM'),
      tasks: listMonthTasks({ ...query, month: start.month() + 1 }),
    };
  });
}
