export * from './catalog';
export * from './normalize-search-text';
export type * from './schema';
export * from './search-catalog';
