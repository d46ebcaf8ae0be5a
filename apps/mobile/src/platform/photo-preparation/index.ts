export { preloadPhotoPreparation, preparePhoto, resizePhoto } from './prepare-photo';
export * from './types';
