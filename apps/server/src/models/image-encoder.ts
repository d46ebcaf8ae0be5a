import { join } from 'node:path';
import type { ResizeOptions } from 'sharp';
import { createImagePipeline, type DecodedImage } from '../identification/decode-image';
import { createDinov2Graph } from './dinov2-graph';
import { DINOV2_WEIGHTS, SIGLIP_HEADER, SIGLIP_IMAGE_TOWER } from './encoder-files';
import { buildCachedGraph, getGraphId, type GraphDefinition } from './graph-cache';
import { createInferenceSession } from './inference-session';
import type { Precision } from './linear-layer';
import type { ModelStore } from './model-store';
import { INPUT_SIZE, PIXEL_INPUT_NAME } from './patch-embedding';
import { createTensorReader } from './safetensors';
import { createSiglipImageGraph } from './siglip-graph';

/** One image's embeddings, by graph output name. */
export type Embeddings = Record<'classToken' | 'blendedClassToken' | 'siglip', Float32Array>;

export interface ImageEncoder {
  encodeImage(image: DecodedImage): Promise<Embeddings>;
  close(): Promise<void>;
}

export interface EncoderOptions {
  modelStore: ModelStore;
  threadCount: number;
  /** `fp32` runs the published models exactly, as the baseline for speed and parity. */
  precision?: Precision;
}

interface EncoderDefinition extends GraphDefinition {
  resizeOptions: ResizeOptions;
  channelMeans: number[];
  channelDeviations: number[];
}

/** DINOv2 forms its global tokens in the first half of its layers, where merging damages the embedding. */
const MERGED_TOKEN_COUNT_BY_LAYER = { 13: 192, 15: 156, 17: 120, 19: 96, 21: 72 };

function defineEncoders(modelStore: ModelStore, precision: Precision = 'int8'): EncoderDefinition[] {
  return [
    {
      name: `dinov2-large-${DINOV2_WEIGHTS.revision.slice(0, 8)}`,
      graph: createDinov2Graph(precision, precision === 'int8' ? MERGED_TOKEN_COUNT_BY_LAYER : {}),
      openWeights: async () => createTensorReader(await modelStore.getFilePath(DINOV2_WEIGHTS)),
      resizeOptions: { fit: 'cover', kernel: 'cubic' },
      channelMeans: [0.485, 0.456, 0.406],
      channelDeviations: [0.229, 0.224, 0.225],
    },
    {
      name: `siglip2-image-${SIGLIP_IMAGE_TOWER.revision.slice(0, 8)}`,
      graph: createSiglipImageGraph(precision),
      openWeights: async () =>
        createTensorReader(await modelStore.getFilePath(SIGLIP_HEADER), {
          filePath: await modelStore.getFilePath(SIGLIP_IMAGE_TOWER),
          byteOffset: SIGLIP_IMAGE_TOWER.byteOffset,
        }),
      resizeOptions: { fit: 'fill', kernel: 'linear' },
      channelMeans: [0.5, 0.5, 0.5],
      channelDeviations: [0.5, 0.5, 0.5],
    },
  ];
}

/** Changes whenever the graphs or their weights do. */
export function getEncoderId(modelStore: ModelStore): string {
  return defineEncoders(modelStore).map(getGraphId).join('+');
}

async function prepareInput(
  image: DecodedImage,
  { resizeOptions, channelMeans, channelDeviations }: EncoderDefinition,
): Promise<Float32Array> {
  const bytes = await createImagePipeline(image)
    .resize(INPUT_SIZE, INPUT_SIZE, resizeOptions)
    .raw()
    .toBuffer();
  const values = new Float32Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) {
    values[index] = (bytes[index]! / 255 - channelMeans[index % 3]!) / channelDeviations[index % 3]!;
  }
  return values;
}

export async function createImageEncoder({
  modelStore,
  threadCount,
  precision,
}: EncoderOptions): Promise<ImageEncoder> {
  const definitions = defineEncoders(modelStore, precision);
  const graphDirectory = join(modelStore.cacheDirectory, 'graphs');
  // Every download ends before a session loads, so that a failed one leaves no session to release.
  const modelPaths = await Promise.all(
    definitions.map((definition) => buildCachedGraph(definition, graphDirectory)),
  );
  const sessions = await Promise.all(
    modelPaths.map((modelPath) => createInferenceSession(modelPath, { threadCount })),
  );

  return {
    async encodeImage(image) {
      const inputs = await Promise.all(definitions.map((definition) => prepareInput(image, definition)));
      const embeddings: Record<string, Float32Array> = {};
      for (const [index, session] of sessions.entries()) {
        const outputs = await session.run({
          [PIXEL_INPUT_NAME]: { data: inputs[index]!, dims: [INPUT_SIZE, INPUT_SIZE, 3] },
        });
        for (const [name, { data }] of Object.entries(outputs)) embeddings[name] = data;
      }
      return embeddings as Embeddings;
    },
    async close() {
      await Promise.all(sessions.map((session) => session.release()));
    },
  };
}
