import { LIMITS } from '@lawn/contract';
import { limitImageSize, THUMBNAIL_LONG_EDGE_PIXELS } from './image-size';
import { PhotoDecodeError, type PreparedPhoto, type ResizedPhoto } from './types';

const HEIC_SIGNATURE = /ftyp(hei|hev|mif1)/;
const SIGNATURE_BYTE_COUNT = 12;

/** Decodes off the main thread, which drawing an image element does not. */
async function decodeImage(uri: string): Promise<ImageBitmap> {
  const blob = await (await fetch(uri)).blob();
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    // A picked file's media type comes from its name, so only the signature is reliable.
    const isHeic = HEIC_SIGNATURE.test(await blob.slice(0, SIGNATURE_BYTE_COUNT).text());
    throw new PhotoDecodeError(isHeic ? 'unsupported_heic' : 'invalid_image', error);
  }
}

function drawReducedImage(
  source: ImageBitmap | HTMLCanvasElement,
  longEdge: number,
  smoothingQuality: ImageSmoothingQuality,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), limitImageSize(source, longEdge));
  // The canvas is only ever encoded, so drawing it on the GPU would add a read-back.
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  // Transparent pixels would otherwise turn black, which reads as a dark photo.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = smoothingQuality;
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
}

function encodeJpeg(canvas: HTMLCanvasElement): string {
  return canvas.toDataURL('image/jpeg', LIMITS.photoJpegQuality).split(',')[1]!;
}

/** Uses the canvas directly: expo-image-manipulator resamples in JavaScript, which blocks the page. */
export async function preparePhoto(temporaryUri: string): Promise<PreparedPhoto> {
  const source = await decodeImage(temporaryUri).finally(() => URL.revokeObjectURL(temporaryUri));
  try {
    const canvas = drawReducedImage(source, LIMITS.photoLongEdgePixels, 'high');
    return {
      image: encodeJpeg(canvas),
      thumbnail: encodeJpeg(drawReducedImage(canvas, THUMBNAIL_LONG_EDGE_PIXELS, 'high')),
    };
  } finally {
    source.close();
  }
}

/** Reduces a prepared photo by a small factor, for which the faster bilinear smoothing suffices. */
export async function resizePhoto(uri: string, longEdge: number): Promise<ResizedPhoto> {
  const source = await decodeImage(uri);
  try {
    const base64 = encodeJpeg(drawReducedImage(source, longEdge, 'low'));
    return { base64, aspectRatio: source.width / source.height };
  } finally {
    source.close();
  }
}
