export * from './calculators';
export * from './list-month-tasks';
export type { MonthTask, TaskKind } from './schema';
