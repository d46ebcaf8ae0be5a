export * from './build-poison-help';
export * from './detect-emergency';
