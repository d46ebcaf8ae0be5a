import { LIMITS } from '@lawn/contract';
import { wrap, type Remote } from 'comlink';
import { THUMBNAIL_LONG_EDGE_PIXELS } from './image-size';
import type { ReducePhoto } from './photo-worker';
import { PhotoDecodeError, type JpegImage, type PreparedPhoto } from './types';

interface PhotoWorker {
  reducePhoto: Remote<ReducePhoto>;
  /** Resolves if the worker's script fails to load, after which no call to it returns. */
  pendingFailure: Promise<Error>;
}

let photoWorker: PhotoWorker | undefined;

/** A call after a failure starts a new worker. */
function getPhotoWorker(): PhotoWorker {
  if (photoWorker) return photoWorker;
  const worker = new Worker(new URL('./photo-worker', window.location.href));
  const pendingFailure = new Promise<Error>((resolve) => {
    worker.onerror = () => {
      photoWorker = undefined;
      resolve(new Error('The photo worker failed to start'));
    };
  });
  photoWorker = { reducePhoto: wrap<ReducePhoto>(worker), pendingFailure };
  return photoWorker;
}

/** Downloads the worker, so that a photo can later be prepared offline. */
export function preloadPhotoPreparation(): void {
  getPhotoWorker();
}

/** expo-image-manipulator would resample in JavaScript on the main thread. */
async function reduceInWorker(uri: string, longEdges: number[]): Promise<JpegImage[]> {
  const { reducePhoto, pendingFailure } = getPhotoWorker();
  const result = await Promise.race([reducePhoto(uri, longEdges, LIMITS.photoJpegQuality), pendingFailure]);
  if (result instanceof Error) throw result;
  if (typeof result === 'string') throw new PhotoDecodeError(result);
  return result;
}

export async function preparePhoto(temporaryUri: string): Promise<PreparedPhoto> {
  const longEdges = [LIMITS.photoLongEdgePixels, THUMBNAIL_LONG_EDGE_PIXELS];
  const images = await reduceInWorker(temporaryUri, longEdges).finally(() =>
    URL.revokeObjectURL(temporaryUri),
  );
  return { image: images[0]!, thumbnail: images[1]! };
}

export async function resizePhoto(uri: string, longEdge: number): Promise<JpegImage> {
  return (await reduceInWorker(uri, [longEdge]))[0]!;
}
