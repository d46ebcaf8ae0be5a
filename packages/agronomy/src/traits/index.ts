export * from './apply-trait-answers';
export * from './can-narrow-down';
export * from './questions';
export * from './select-next-question';
export * from './suggest-next-view';
export { getTraitProbabilities } from './trait-catalog';
