import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PHOTO_DIRECTORY, readPhotosOrSkip } from '../../test/labelled-photos';
import { decodeImage } from '../identification/decode-image';
import { createImageEncoder } from './image-encoder';
import { createModelStoreFromEnvironment } from './model-store';
import { computeDotProduct, normalizeVector, sumValues } from './vector-math';

const ROW_INDICES = [0, 800, 1600, 2400, 3200, 4000];
const REFERENCE_FILE_BY_EMBEDDING = {
  classToken: 'dinov2-large.f16',
  siglip: 'siglip2-base-patch16-224.f16',
};
const DOWNLOAD_TIMEOUT_MS = 20 * 60_000;

function decodeFloat16(bits) {
  const exponent = (bits >> 10) & 0x1f;
  return (
    (bits >> 15 ? -1 : 1) * 2 ** (Math.max(exponent, 1) - 15) * (Math.sign(exponent) + (bits & 0x3ff) / 1024)
  );
}

async function computeReferenceCosine(fileName, rowIndex, embedding) {
  const bytes = await readFile(join(PHOTO_DIRECTORY, 'embeddings', fileName));
  const reference = embedding.map((_, index) =>
    decodeFloat16(bytes.readUInt16LE(2 * (rowIndex * embedding.length + index))),
  );
  return computeDotProduct(normalizeVector(embedding), normalizeVector(reference));
}

test.for([
  ['fp32', 0.99],
  ['int8', 0.96],
])(
  '%s embeddings have a mean cosine above %f to those of PyTorch',
  { timeout: DOWNLOAD_TIMEOUT_MS },
  async ([precision, minCosine], context) => {
    const photos = await readPhotosOrSkip(context);
    const encoder = await createImageEncoder({
      modelStore: createModelStoreFromEnvironment(),
      threadCount: 2,
      precision,
    });
    context.onTestFinished(encoder.close);
    const embeddingsByPhoto = [];
    for (const rowIndex of ROW_INDICES) {
      embeddingsByPhoto.push(
        await encoder.encodeImage(await decodeImage(await readFile(photos[rowIndex].filePath))),
      );
    }
    for (const [name, fileName] of Object.entries(REFERENCE_FILE_BY_EMBEDDING)) {
      const cosines = await Promise.all(
        ROW_INDICES.map((rowIndex, index) =>
          computeReferenceCosine(fileName, rowIndex, embeddingsByPhoto[index][name]),
        ),
      );
      expect(sumValues(cosines) / cosines.length, name).toBeGreaterThan(minCosine);
    }
  },
);
