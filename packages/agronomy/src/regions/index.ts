export * from './countries';
export { listFertilizerRules } from './fertilizer-rules';
export * from './format-periods';
export * from './region';
export * from './season';
export * from './format-plant-names';
export { resolveLocation } from './jurisdiction';
