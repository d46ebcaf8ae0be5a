export { DateInput } from './date-input';
export type { DateInputProps } from './types';
