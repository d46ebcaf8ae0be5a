import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { decodeImage } from '../../src/identification/decode-image';
import {
  createImageEncoder,
  getEncoderId,
  type Embeddings,
  type ImageEncoder,
} from '../../src/models/image-encoder';
import type { ModelStore } from '../../src/models/model-store';
import { getCachedValue } from './embedding-cache';
import type { Photo } from './manifest';

export interface EmbeddedPhoto extends Photo {
  embeddings: Embeddings;
}

/** Each encoder holds about 0.5 GB. */
const MAX_ENCODER_COUNT = 4;
const PROGRESS_INTERVAL = 100;

/** Embeds the photos that are not cached. Several encoders with few threads outperform one with many. */
export async function embedPhotos(
  photos: readonly Photo[],
  modelStore: ModelStore,
  coreCount: number,
): Promise<EmbeddedPhoto[]> {
  const cacheDirectory = join(modelStore.cacheDirectory, 'embeddings', getEncoderId(modelStore));
  const encoderCount = Math.min(coreCount, MAX_ENCODER_COUNT);
  const pendingEntries = photos.entries();
  const embeddedPhotos: EmbeddedPhoto[] = [];

  async function embedPendingPhotos(): Promise<void> {
    let encoder: ImageEncoder | undefined;
    for (const [index, photo] of pendingEntries) {
      const bytes = await readFile(photo.filePath);
      const embeddings = await getCachedValue(cacheDirectory, [bytes], async () => {
        if (index % PROGRESS_INTERVAL === 0)
          console.error(`Embedding photo ${index + 1} of ${photos.length}`);
        encoder ??= await createImageEncoder({
          modelStore,
          threadCount: Math.floor(coreCount / encoderCount),
        });
        const image = await decodeImage(bytes).catch(() =>
          Promise.reject(new Error(`Cannot decode ${photo.filePath}`)),
        );
        return encoder.encodeImage(image);
      });
      embeddedPhotos[index] = { ...photo, embeddings };
    }
    await encoder?.close();
  }

  await Promise.all(Array.from({ length: encoderCount }, embedPendingPhotos));
  return embeddedPhotos;
}
