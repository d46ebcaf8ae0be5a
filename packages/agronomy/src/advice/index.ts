export * from './build-care-guide';
export { getCareTargets, type CareTargets } from './care-targets';
export { formatCardText, type GuideCard, type GuideList, type GuideListItem } from './guide-card';
export * from './stored-care';
export { selectTreatmentDirections } from './treat-card';
