export * from './build-poison-help';
export * from './detect-emergency';
export { encodeEmergencyTerms } from './tag-terms';
