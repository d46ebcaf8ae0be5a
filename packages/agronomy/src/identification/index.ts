export * from './apply-regional-prior';
export * from './candidates';
export * from './collect-hazards';
export * from './interpret-candidates';
