import { LIMITS } from '@lawn/contract';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../api-error';

/** Upright sRGB pixels, as height × width × channel. */
export interface DecodedImage {
  pixels: Buffer;
  width: number;
  height: number;
}

/** Larger images are reduced to this long edge, which lets the JPEG decoder skip most of its work. */
const DECODED_LONG_EDGE = 512;
const DATA_URI_PREFIX = /^\s*data:[^,]{0,200},/i;
const NON_BASE64_CHARACTER = /[^\w+/-]/;
const BYTES_PER_MEBIBYTE = 1024 ** 2;

// The operation cache would keep users' photos in memory after their requests.
sharp.cache(false);

function createUnreadableImageError(): ApiError {
  return new ApiError('invalid_image', 'The photo is damaged, or is not a JPEG, PNG or WebP image.');
}

function decodeBase64(text: string): Buffer {
  const base64 = text
    .replace(DATA_URI_PREFIX, '')
    .replace(/\s+/g, '')
    .replace(/={1,2}$/, '');
  if (!base64 || NON_BASE64_CHARACTER.test(base64)) {
    throw new ApiError('invalid_base64', 'The photo is not valid base64.');
  }
  return Buffer.from(base64, 'base64');
}

/** Checked before sharp sees the bytes, so that uploads never reach its SVG, TIFF or HEIF parsers. */
function hasSupportedSignature(bytes: Buffer): boolean {
  return /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/.test(bytes.toString('hex', 0, 12));
}

/** Returns the bytes of a base64 upload whose header is acceptable. It decodes no pixels. */
export async function parseImageUpload(text: string): Promise<Buffer> {
  const bytes = decodeBase64(text);
  if (bytes.length > LIMITS.imageBytes) {
    throw new ApiError(
      'image_too_large',
      `The photo is larger than ${LIMITS.imageBytes / BYTES_PER_MEBIBYTE} MB.`,
    );
  }
  if (!hasSupportedSignature(bytes)) {
    throw new ApiError('invalid_image', 'The photo must be a JPEG, PNG or WebP image.');
  }
  const { width, height } = await sharp(bytes, { failOn: 'none', limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(createUnreadableImageError()));
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(
      'image_too_large',
      `The photo has more than ${LIMITS.imagePixels / 1e6} million pixels (${width} × ${height}).`,
    );
  }
  return bytes;
}

export async function decodeImage(bytes: Buffer): Promise<DecodedImage> {
  // Some cameras write JPEGs that decode correctly with a warning, which sharp rejects by default.
  const { data, info } = await sharp(bytes, { failOn: 'truncated', autoOrient: true })
    .resize(DECODED_LONG_EDGE, DECODED_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(createUnreadableImageError()));
  return { pixels: data, width: info.width, height: info.height };
}

export function createImagePipeline({ pixels, width, height }: DecodedImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
