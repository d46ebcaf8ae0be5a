// The entry point of a web worker, so that decoding, resampling and encoding do not block the page.
import { expose, transfer } from 'comlink';
import { limitImageSize, type ImageSize } from './image-size';
import type { DecodeFailure, JpegImage } from './types';

const HEIC_SIGNATURE = /ftyp(hei|hev|mif1)/;
const SIGNATURE_BYTE_COUNT = 12;

declare const FileReaderSync: new () => { readAsDataURL(blob: Blob): string };

type Raster = ImageBitmap | OffscreenCanvas;

function drawImage(source: Raster, { width, height }: ImageSize): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  // The canvas is only ever encoded, so drawing it on the GPU would add a read-back.
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  // Transparent pixels would otherwise turn black, which reads as a dark photo.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Bilinear sampling aliases fine blades beyond a factor of two, so a larger reduction halves the image first. */
function resizeImage(source: Raster, size: ImageSize): OffscreenCanvas {
  const halfSize = { width: Math.ceil(source.width / 2), height: Math.ceil(source.height / 2) };
  return halfSize.width > size.width || halfSize.height > size.height
    ? resizeImage(drawImage(source, halfSize), size)
    : drawImage(source, size);
}

async function encodeJpeg(canvas: OffscreenCanvas, quality: number): Promise<JpegImage> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return {
    bytes: new Uint8Array(await blob.arrayBuffer()),
    base64: new FileReaderSync().readAsDataURL(blob).split(',')[1]!,
    aspectRatio: canvas.width / canvas.height,
  };
}

/** A picked file's media type comes from its name, so only the signature is reliable. */
async function getDecodeFailure(photo: Blob): Promise<DecodeFailure> {
  const signature = await photo.slice(0, SIGNATURE_BYTE_COUNT).text();
  return HEIC_SIGNATURE.test(signature) ? 'unsupported_heic' : 'invalid_image';
}

/** Returns one image for each of `longEdges`, which are in descending order. */
async function reducePhoto(
  uri: string,
  longEdges: number[],
  quality: number,
): Promise<JpegImage[] | DecodeFailure> {
  const photo = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(photo).catch(() => null);
  if (!bitmap) return getDecodeFailure(photo);
  const images: JpegImage[] = [];
  let source: Raster = bitmap;
  for (const longEdge of longEdges) {
    source = resizeImage(source, limitImageSize(source, longEdge));
    images.push(await encodeJpeg(source, quality));
  }
  bitmap.close();
  return transfer(
    images,
    images.map(({ bytes }) => bytes.buffer),
  );
}

export type ReducePhoto = typeof reducePhoto;
expose(reducePhoto);
