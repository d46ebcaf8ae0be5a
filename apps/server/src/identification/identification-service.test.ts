import { readFile } from 'node:fs/promises';
import { identifyResponseSchema } from '@lawn/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { drawLawn } from '../../scripts/benchmark-identification/draw-lawn';
import { createTestApp } from '../../test/create-test-app';
import { readPhotosOrSkip } from '../../test/labelled-photos';
import { createModelStoreFromEnvironment } from '../models/model-store';
import { createIdentificationService } from './identification-service';

const BAR_CHART = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <rect width="640" height="480" fill="#ddd"/>
  <path d="M60 40V420H600" fill="none" stroke="black" stroke-width="6"/>
  <path d="M150 417V300M270 417V200M390 417V250M510 417V90" stroke="navy" stroke-width="70"/>
</svg>`;

let service;
beforeAll(async () => {
  service = await createIdentificationService({
    modelStore: createModelStoreFromEnvironment(),
    threadCount: 2,
  });
});
afterAll(() => service.close());

async function postImages(...images) {
  const { post } = await createTestApp({ getIdentificationService: () => service });
  const [image, ...additionalImages] = (await Promise.all(images)).map((bytes) => bytes.toString('base64'));
  const response = await post('/identify', { image, additionalImages });
  expect(response.statusCode).toBe(200);
  return identifyResponseSchema.parse(response.json());
}

test.each([
  ['a bar chart', sharp(Buffer.from(BAR_CHART))],
  [
    'a uniform green image',
    sharp({ create: { width: 640, height: 480, channels: 3, background: 'forestgreen' } }),
  ],
])('%s has no plant', async (_, image) => {
  expect(await postImages(image.png().toBuffer())).toMatchObject({
    commonName: 'No plant found',
    category: 'other',
    confidence: 'low',
    unclearPhoto: true,
    unclearReason: 'no_plant',
    hazards: [],
  });
});

test('a drawing of grass beside a view with no plant yields turf candidates', async () => {
  const { candidates } = await postImages(
    sharp(Buffer.from(BAR_CHART)).png().toBuffer(),
    drawLawn(800).webp().toBuffer(),
  );
  expect(candidates.map(({ taxonId }) => taxonId)).toContain('lolium-perenne');
});

test.each([
  ['blurred', drawLawn(1568).blur(12)],
  ['too_small', drawLawn(400).resize(1, 1)],
])('reports a photo that is %s', async (unclearReason, image) => {
  expect(await postImages(image.jpeg().toBuffer())).toMatchObject({
    confidence: 'low',
    unclearPhoto: true,
    unclearReason,
  });
});

test('accepts a detailed 1568 × 1568 JPEG of over 1 MiB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const jpeg = await sharp({ create: { width: 1568, height: 1568, channels: 3, background: 'black', noise } })
    .jpeg()
    .toBuffer();
  expect(jpeg.length).toBeGreaterThan(2 ** 20);
  expect(await postImages(jpeg)).toMatchObject({ category: 'other', unclearPhoto: true });
});

test('an invalid additional image is rejected before it is queued', async () => {
  const schedule = vi.fn();
  const image = (await drawLawn(400).jpeg().toBuffer()).toString('base64');
  await expect(service.identify({ image, additionalImages: ['?'] }, schedule)).rejects.toMatchObject({
    code: 'invalid_base64',
  });
  expect(schedule).not.toHaveBeenCalled();
});

test.for([
  ['taraxacum-officinale', 'Taraxacum', false],
  ['toxicodendron-radicans', 'Toxicodendron', true],
])('identifies three photos of %s', async ([speciesId, genus, isDangerous], context) => {
  const photos = (await readPhotosOrSkip(context)).filter(({ labels }) => labels[0] === speciesId);
  const { candidates, hazards } = await postImages(
    ...photos.slice(0, 3).map(({ filePath }) => readFile(filePath)),
  );
  expect(candidates[0].scientificName).toContain(genus);
  expect(hazards.some(({ severity }) => severity === 'danger')).toBe(isDangerous);
});
