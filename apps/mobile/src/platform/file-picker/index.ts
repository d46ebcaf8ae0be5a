export { pickFile } from './pick-file';
export type { PickedFile } from './types';
