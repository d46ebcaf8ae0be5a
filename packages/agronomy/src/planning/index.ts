export * from './calculators';
export { getLawnTargets } from './lawn-profile';
export * from './list-month-tasks';
export * from './list-plan-months';
export * from './select-weed-findings';
export type { MonthTask, TaskKind } from './schema';
