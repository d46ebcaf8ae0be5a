export * from './region';
export * from './season';
