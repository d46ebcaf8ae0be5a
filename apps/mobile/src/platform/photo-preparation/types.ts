/** Upright JPEG images without metadata, in base64. */
export interface PreparedPhoto {
  image: string;
  thumbnail: string;
}

export interface ResizedPhoto {
  /** A JPEG image. */
  base64: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export class PhotoDecodeError extends Error {
  override name = 'PhotoDecodeError';

  constructor(
    readonly reason: 'unsupported_heic' | 'invalid_image',
    cause: unknown,
  ) {
    super(`The photo could not be decoded: ${reason}`, { cause });
  }
}
