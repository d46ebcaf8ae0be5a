import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type GraphBuilder, WEIGHTS_FILE_NAME } from './graph-builder';
import type { TensorReader } from './safetensors';

const MODEL_FILE_NAME = 'model.onnx';
/** Increment when a weight loader changes its values, which the serialised graph does not reflect. */
const WEIGHT_FORMAT_VERSION = 1;

export interface GraphDefinition {
  /** Identifies the source weights, including their revision. */
  name: string;
  graph: GraphBuilder;
  openWeights(): Promise<TensorReader>;
}

export function getGraphId({ name, graph }: Pick<GraphDefinition, 'name' | 'graph'>): string {
  const hash = createHash('sha256').update(graph.encodeModel()).update(String(WEIGHT_FORMAT_VERSION));
  return `${name}-${hash.digest('hex').slice(0, 12)}`;
}

async function writeWeights(filePath: string, graph: GraphBuilder, readTensor: TensorReader): Promise<void> {
  const file = await open(filePath, 'w');
  try {
    let position = 0;
    for (const { byteOffset, load } of graph.weights) {
      const { buffer, byteOffset: bufferOffset, byteLength } = await load(readTensor);
      await file.writeFile(new Uint8Array(byteOffset - position));
      await file.writeFile(new Uint8Array(buffer, bufferOffset, byteLength));
      position = byteOffset + byteLength;
    }
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Returns the path of the definition's ONNX model, which is built on first use. */
export async function buildCachedGraph(definition: GraphDefinition, cacheDirectory: string): Promise<string> {
  const directory = join(cacheDirectory, getGraphId(definition));
  const modelPath = join(directory, MODEL_FILE_NAME);
  if (existsSync(modelPath)) return modelPath;

  const readTensor = await definition.openWeights();
  await mkdir(directory, { recursive: true });
  const temporaryDirectory = await mkdtemp(join(directory, 'partial-'));
  try {
    await writeWeights(join(temporaryDirectory, WEIGHTS_FILE_NAME), definition.graph, readTensor);
    await writeFile(join(temporaryDirectory, MODEL_FILE_NAME), definition.graph.encodeModel(), {
      flush: true,
    });
    // The model file is renamed last, so its presence implies complete weights.
    for (const fileName of [WEIGHTS_FILE_NAME, MODEL_FILE_NAME]) {
      await rename(join(temporaryDirectory, fileName), join(directory, fileName));
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
  return modelPath;
}
