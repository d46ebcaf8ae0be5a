export * from './chat';
export * from './entitlement';
export * from './errors';
export * from './health';
export * from './identify';
export * from './lawn-context';
export * from './limits';
