import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawLawn } from '../../scripts/benchmark-identification/draw-lawn';
import { assessQuality } from './assess-quality';
import { decodeImage } from './decode-image';

const lawn = await drawLawn(800).removeAlpha().png().toBuffer();
const subject = await sharp(lawn).extract({ left: 0, top: 0, width: 300, height: 300 }).toBuffer();
const SHAKE_KERNEL = { width: 41, height: 3, kernel: [0, 1, 0].flatMap((weight) => Array(41).fill(weight)) };

test.each([
  ['a sharp photo', null, (image) => image],
  ['a 1568 px photo', null, (image) => image.resize(1568)],
  ['a 240 px photo', null, (image) => image.resize(240)],
  ['a panorama', null, (image) => image.resize(1568, 300)],
  ['a lawn in shade', null, (image) => image.linear(0.5)],
  ['low contrast', null, (image) => image.linear(0.3, 90)],
  ['a sharp subject on a soft background', null, (image) => image.blur(12).composite([{ input: subject }])],
  [
    'a subject on white paper',
    null,
    () => sharp(subject).extend({ left: 400, top: 300, background: 'white' }),
  ],
  ['a blank wall', null, (image) => image.linear(0, 128)],
  ['slight defocus', 'blurred', (image) => image.blur(3)],
  ['heavy defocus', 'blurred', (image) => image.blur(20)],
  ['camera shake', 'blurred', (image) => image.convolve(SHAKE_KERNEL)],
  ['underexposure', 'dark', (image) => image.linear(0.15)],
  ['a covered lens', 'dark', (image) => image.linear(0, 0)],
  ['clipped highlights', 'overexposed', (image) => image.linear(5)],
  ['washed-out shadows', 'overexposed', (image) => image.linear(0.3, 180)],
  ['a thumbnail', 'too_small', (image) => image.resize(96)],
  ['one pixel', 'too_small', (image) => image.resize(1, 1)],
])('assessQuality of %s is %s', async (_, expectedDefect, alterImage) => {
  const image = await decodeImage(await alterImage(sharp(lawn)).jpeg().toBuffer());
  expect(assessQuality(image)).toBe(expectedDefect);
});
