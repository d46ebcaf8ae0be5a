export {
  findGeneralBan,
  formatWeeks,
  getDaysSinceSeeding,
  type VerdictCause,
  type VerdictLevel,
} from './findings';
export * from './get-herbicide-verdict';
export { findHerbicides, HERBICIDES } from './herbicide-catalog';
export * from './lawn-grasses';
export type { Herbicide } from './schema';
export {
  createUsabilityCheck,
  selectHerbicides,
  type HerbicideOption,
  type HerbicideSelection,
} from './select-herbicides';
export * from './timing';
