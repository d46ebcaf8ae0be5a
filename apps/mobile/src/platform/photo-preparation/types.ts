/** Upright, and without metadata. It has both encodings because JavaScript converts between them slowly. */
export interface JpegImage {
  bytes: Uint8Array;
  base64: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export interface PreparedPhoto {
  image: JpegImage;
  thumbnail: JpegImage;
}

export type DecodeFailure = 'unsupported_heic' | 'invalid_image';

export class PhotoDecodeError extends Error {
  override name = 'PhotoDecodeError';

  constructor(
    readonly reason: DecodeFailure,
    cause?: unknown,
  ) {
    super(`The photo could not be decoded: ${reason}`, { cause });
  }
}
