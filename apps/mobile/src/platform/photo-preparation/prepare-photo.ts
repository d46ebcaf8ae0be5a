import { LIMITS } from '@lawn/contract';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { limitImageSize, THUMBNAIL_LONG_EDGE_PIXELS } from './image-size';
import { PhotoDecodeError, type JpegImage, type PreparedPhoto } from './types';

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Decoding applies the EXIF orientation and drops the metadata. */
async function decodeImage(uri: string): Promise<ImageRef> {
  try {
    return await renderImage(ImageManipulator.manipulate(uri));
  } catch (error) {
    throw new PhotoDecodeError('invalid_image', error);
  }
}

async function encodeJpeg(source: ImageRef, longEdge: number): Promise<JpegImage> {
  const image = await renderImage(
    ImageManipulator.manipulate(source).resize(limitImageSize(source, longEdge)),
  );
  const { uri, base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoJpegQuality, base64: true })
    .finally(() => image.release());
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, base64: base64!, aspectRatio: source.width / source.height };
}

/** Does nothing on a phone, whose image module is built in. */
export function preloadPhotoPreparation(): void {}

/** Deletes the file at `temporaryUri`, which may hold the user's location, whether or not it succeeds. */
export async function preparePhoto(temporaryUri: string): Promise<PreparedPhoto> {
  let source: ImageRef | undefined;
  try {
    source = await decodeImage(temporaryUri);
    return {
      image: await encodeJpeg(source, LIMITS.photoLongEdgePixels),
      thumbnail: await encodeJpeg(source, THUMBNAIL_LONG_EDGE_PIXELS),
    };
  } finally {
    source?.release();
    const file = new File(temporaryUri);
    if (file.exists) file.delete();
  }
}

export async function resizePhoto(uri: string, longEdge: number): Promise<JpegImage> {
  const source = await decodeImage(uri);
  try {
    return await encodeJpeg(source, longEdge);
  } finally {
    source.release();
  }
}
