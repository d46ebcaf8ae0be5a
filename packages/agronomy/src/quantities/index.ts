export * from './format-amount';
export * from './format-list';
export * from './format-quantity';
export * from './format-text';
export * from './parse-measurements';
export { parseQuantity, type ParseResult } from './parse-quantity';
export * from './unit-factors';
