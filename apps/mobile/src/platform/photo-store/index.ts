export { createPhotoStore } from './create-photo-store';
export type * from './types';
