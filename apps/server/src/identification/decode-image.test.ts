import { LIMITS } from '@lawn/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawLawn } from '../../scripts/benchmark-identification/draw-lawn';
import { decodeImage, parseImageUpload } from './decode-image';

const png = await drawLawn(400).removeAlpha().png().toBuffer();
const jpeg = await sharp(png).jpeg().toBuffer();
const base64 = jpeg.toString('base64');

const decodeUpload = async (bytes) => decodeImage(await parseImageUpload(bytes.toString('base64')));
const createCanvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });
const computeMeanDifference = (first, second) =>
  first.pixels.reduce((sum, value, index) => sum + Math.abs(value - second.pixels[index]), 0) /
  first.pixels.length;

describe('parseImageUpload', () => {
  test.each([
    ['a data URI', `data:image/jpeg;base64,${base64}`],
    ['wrapped lines', `${base64.replace(/.{76}/g, '$&\r\n')}\n`],
    ['the URL alphabet without padding', jpeg.toString('base64url')],
  ])('accepts %s', async (_, text) => {
    expect((await parseImageUpload(text)).equals(jpeg)).toBe(true);
  });

  test.each([
    ['invalid characters', 'not base64!', 'invalid_base64', /base64/],
    ['an empty data URI', 'data:image/png;base64,', 'invalid_base64', /base64/],
    ['text', btoa('plain text'), 'invalid_image', /JPEG, PNG or WebP/],
    [
      'SVG',
      btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'invalid_image',
      /JPEG, PNG or WebP/,
    ],
    ['a signature without a header', jpeg.toString('base64', 0, 12), 'invalid_image', /damaged/],
    [
      'too many bytes',
      Buffer.concat([jpeg], LIMITS.imageBytes + 1).toString('base64'),
      'image_too_large',
      /10 MB/,
    ],
  ])('rejects %s', async (_, text, code, message) => {
    await expect(parseImageUpload(text)).rejects.toMatchObject({
      code,
      message: expect.stringMatching(message),
    });
  });

  test('rejects too many pixels from the header alone', async () => {
    const oversized = Buffer.from(jpeg);
    const frameOffset = oversized.indexOf('ffc0', 0, 'hex');
    for (const fieldOffset of [5, 7]) oversized.writeUInt16BE(30_000, frameOffset + fieldOffset);
    await expect(parseImageUpload(oversized.toString('base64'))).rejects.toMatchObject({
      code: 'image_too_large',
      message: expect.stringContaining('30000 × 30000'),
    });
  });
});

describe('decodeImage', () => {
  test.each([
    [3, 'southeast', 512, 384],
    [6, 'southwest', 384, 512],
    [8, 'northeast', 384, 512],
  ])(
    'turns a 4032 × 3024 JPEG with EXIF orientation %i upright',
    async (orientation, gravity, width, height) => {
      const marker = await createCanvas(400, 400, 'white').png().toBuffer();
      const photo = createCanvas(4032, 3024, 'black').composite([{ input: marker, gravity }]);
      const image = await decodeUpload(await photo.withMetadata({ orientation }).jpeg().toBuffer());
      expect([image.width, image.height]).toEqual([width, height]);
      expect(image.pixels[0]).toBeGreaterThan(245);
    },
  );

  test.each([
    ['WebP', (image) => image.webp({ quality: 90 })],
    ['progressive JPEG', (image) => image.jpeg({ progressive: true, quality: 90 })],
    ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg({ quality: 90 })],
    ['Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg({ quality: 90 })],
    ['16-bit PNG with alpha', (image) => image.ensureAlpha().toColourspace('rgb16').png()],
  ])('decodes %s to the same colours', async (_, encode) => {
    const image = await decodeUpload(await encode(sharp(png)).toBuffer());
    expect(computeMeanDifference(image, await decodeImage(png))).toBeLessThan(12);
  });

  test('expands a greyscale JPEG to three channels', async () => {
    const image = await decodeUpload(await sharp(png).toColourspace('b-w').jpeg().toBuffer());
    expect(image.pixels.length).toBe(400 * 300 * 3);
  });

  test('renders transparency as white', async () => {
    const image = await decodeUpload(await createCanvas(1, 1, 'transparent').png().toBuffer());
    expect([...image.pixels]).toEqual([255, 255, 255]);
  });

  test('decodes a JPEG with invalid SOS parameters', async () => {
    const invalid = Buffer.from(jpeg);
    const scanOffset = invalid.indexOf('ffda', 0, 'hex');
    invalid[scanOffset + invalid.readUInt16BE(scanOffset + 2)] = 0;
    await expect(sharp(invalid).raw().toBuffer()).rejects.toThrow(/SOS/);
    expect(computeMeanDifference(await decodeUpload(invalid), await decodeImage(jpeg))).toBe(0);
  });

  test('rejects a truncated JPEG', async () => {
    await expect(decodeUpload(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });
});
