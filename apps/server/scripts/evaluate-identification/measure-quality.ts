import { LIMITS } from '@lawn/contract';
import sharp, { type Sharp } from 'sharp';
import { assessQuality, type QualityDefect } from '../../src/identification/assess-quality';
import { decodeImage } from '../../src/identification/decode-image';
import type { Photo } from '../train/manifest';
import type { Measure } from './measures';

const SAMPLE_SIZE = 100;
const LONG_EDGE_PIXELS = 448;
const SHAKE_PIXELS = 13;
const SHAKE_KERNEL = {
  width: SHAKE_PIXELS,
  height: 3,
  kernel: [0, 1, 0].flatMap((weight) => Array<number>(SHAKE_PIXELS).fill(weight)),
};

const ALTERATIONS: [
  name: string,
  expectedDefect: QualityDefect | null,
  alterImage: (image: Sharp) => Sharp,
][] = [
  [
    'Enlarged to 1568 px',
    null,
    (image) => image.resize(LIMITS.photoLongEdgePixels, LIMITS.photoLongEdgePixels, { fit: 'inside' }),
  ],
  ['Gaussian blur, σ 2 px of 448', 'blurred', (image) => image.blur(2)],
  ['Camera shake, 13 px of 448', 'blurred', (image) => image.convolve(SHAKE_KERNEL)],
  ['Brightness × 0.2', 'dark', (image) => image.linear(0.2)],
  ['Brightness × 4', 'overexposed', (image) => image.linear(4)],
];

/** Measures the quality checks on altered copies of an evenly spaced sample of plant photos. */
export async function measureQualityChecks(photos: readonly Photo[]): Promise<Measure[]> {
  const plants = photos.filter(({ kind }) => kind !== 'no_plant');
  const sample = plants.filter((_, index) => index % Math.ceil(plants.length / SAMPLE_SIZE) === 0);
  return Promise.all(
    ALTERATIONS.map(async ([name, expectedDefect, alterImage]) => {
      const outcomes: Measure['outcomes'] = [];
      for (const photo of sample) {
        const image = sharp(photo.filePath).resize(LONG_EDGE_PIXELS, LONG_EDGE_PIXELS, { fit: 'inside' });
        const defect = assessQuality(await decodeImage(await alterImage(image).jpeg().toBuffer()));
        outcomes.push({ photo, isMet: defect === expectedDefect });
      }
      return { name: `${name}: called ${expectedDefect ?? 'clear'}`, outcomes };
    }),
  );
}
