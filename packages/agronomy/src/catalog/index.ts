export * from './catalog';
export * from './normalize-search-text';
export type * from './schema';
