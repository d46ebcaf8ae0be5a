import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import type { Matrix } from 'ml-matrix';
import { getEncoderId } from '../../src/models/image-encoder';
import { createModelStoreFromEnvironment } from '../../src/models/model-store';
import {
  combineVectors,
  computeDotProduct,
  normalizeVector,
  subtractVectors,
} from '../../src/models/vector-math';
import { embedPhotos, type EmbeddedPhoto } from './embed-photos';
import { embedTexts } from './embed-texts';
import { MANIFEST_FILE_NAME, readPhotos } from './manifest';
import prompts from './prompts.json';
import { buildPrototypeKernel } from './prototype-kernel';
import { definePrototypes, type PrototypeDefinition } from './prototypes';

/** Everything that is the same in every fold. */
export interface Dataset {
  encoderId: string;
  photos: EmbeddedPhoto[];
  definitions: PrototypeDefinition[];
  /** For each definition, its mean prompt embedding less that of all species. */
  textDirections: Float32Array[];
  textScoresByPhoto: Map<EmbeddedPhoto, Float32Array>;
  kernel: Matrix;
  /** Points from descriptions of healthy lawns to descriptions of patchy ones. */
  patchyDirection: Float32Array;
}

function createDataset(
  encoderId: string,
  photos: EmbeddedPhoto[],
  getTextEmbedding: (text: string) => Float32Array,
): Dataset {
  const averagePrompts = (texts: string[]): Float32Array =>
    normalizeVector(combineVectors(texts.map((text) => normalizeVector(getTextEmbedding(text)))));
  const definitions = definePrototypes();
  const speciesMean = combineVectors(
    definitions.filter(({ taxon }) => taxon).map((definition) => averagePrompts(definition.prompts)),
  );
  const textDirections = definitions.map((definition) =>
    subtractVectors(
      definition.prompts.length > 0 ? averagePrompts(definition.prompts) : speciesMean,
      speciesMean,
    ),
  );
  const computeTextScores = ({ embeddings }: EmbeddedPhoto): Float32Array => {
    const image = normalizeVector(embeddings.siglip);
    return Float32Array.from(textDirections, (text) => computeDotProduct(image, text));
  };
  return {
    encoderId,
    photos,
    definitions,
    textDirections,
    textScoresByPhoto: new Map(photos.map((photo) => [photo, computeTextScores(photo)])),
    kernel: buildPrototypeKernel(definitions, textDirections),
    patchyDirection: subtractVectors(averagePrompts(prompts.patchyLawn), averagePrompts(prompts.healthyLawn)),
  };
}

/** Resolves the --photo-directory option against the directory where npm was run, or exits with the cause. */
export function resolvePhotoDirectory(option: string | undefined): string {
  const directory = resolve(process.env.INIT_CWD ?? '', option ?? '');
  if (option && existsSync(join(directory, MANIFEST_FILE_NAME))) return directory;
  console.error(
    `--photo-directory must name a directory that holds ${MANIFEST_FILE_NAME}. See docs/model-card.md.`,
  );
  process.exit(1);
}

export async function loadDataset(photoDirectory: string): Promise<Dataset> {
  const modelStore = createModelStoreFromEnvironment();
  const photos = await embedPhotos(await readPhotos(photoDirectory), modelStore, availableParallelism());
  const texts = [
    ...definePrototypes().flatMap((definition) => definition.prompts),
    ...prompts.patchyLawn,
    ...prompts.healthyLawn,
  ];
  const textEmbeddings = await embedTexts(texts, modelStore, availableParallelism());
  return createDataset(getEncoderId(modelStore), photos, (text) => textEmbeddings.get(text)!);
}
