export { configureCamera, useCameraAccess } from './camera';
export type * from './types';
