export * from './format-quantity';
export * from './format-text';
