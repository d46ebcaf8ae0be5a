import { LIMITS } from '@lawn/contract';
import { limitImageSize, THUMBNAIL_LONG_EDGE_PIXELS } from './image-size';
import { PhotoDecodeError, type PreparedPhoto, type ResizedPhoto } from './types';

const HEIC_SIGNATURE = /ftyp(hei|hev|mif1)/;
const SIGNATURE_BASE64_LENGTH = 16;

/** Reads the file's signature, because the media type of `dataUri` comes from the file name. */
function isHeic(dataUri: string): boolean {
  const [, base64 = ''] = dataUri.split(',');
  return HEIC_SIGNATURE.test(atob(base64.slice(0, SIGNATURE_BASE64_LENGTH)));
}

async function decodeImage(dataUri: string): Promise<HTMLImageElement> {
  const source = Object.assign(new Image(), { src: dataUri });
  try {
    await source.decode();
  } catch (error) {
    throw new PhotoDecodeError(isHeic(dataUri) ? 'unsupported_heic' : 'invalid_image', error);
  }
  return source;
}

function encodeJpeg(
  source: HTMLImageElement | ImageBitmap,
  longEdge: number,
  smoothingQuality: ImageSmoothingQuality = 'high',
): string {
  const canvas = Object.assign(document.createElement('canvas'), limitImageSize(source, longEdge));
  const context = canvas.getContext('2d')!;
  // Transparent pixels would otherwise turn black, which reads as a dark photo.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = smoothingQuality;
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', LIMITS.photoJpegQuality).split(',')[1]!;
}

/** Uses the canvas directly: expo-image-manipulator resamples in JavaScript, which blocks the page. */
export async function preparePhoto(dataUri: string): Promise<PreparedPhoto> {
  const source = await decodeImage(dataUri);
  return {
    image: encodeJpeg(source, LIMITS.photoLongEdgePixels),
    thumbnail: encodeJpeg(source, THUMBNAIL_LONG_EDGE_PIXELS),
  };
}

/**
 * Reduces a prepared photo by a small factor. A bitmap with bilinear smoothing suffices for that, and takes a
 * third of the main-thread time.
 */
export async function resizePhoto(uri: string, longEdge: number): Promise<ResizedPhoto> {
  const response = await fetch(uri);
  const source = await createImageBitmap(await response.blob()).catch((error: unknown) => {
    throw new PhotoDecodeError('invalid_image', error);
  });
  try {
    return { base64: encodeJpeg(source, longEdge, 'low'), aspectRatio: source.width / source.height };
  } finally {
    source.close();
  }
}
