import { getGenus, getTaxon } from '@lawn/agronomy';
import { computeFeatures, OTHER_PLANT, type Classifier } from '../../src/identification/classifier';
import { combineVectors, computeDotProduct, normalizeVector } from '../../src/models/vector-math';
import type { Dataset } from './dataset';
import type { EmbeddedPhoto } from './embed-photos';
import type { PrototypeModel } from './fit-prototypes';
import { fitSoftmax, type SoftmaxExample } from './fit-softmax';
import type { Photo } from './manifest';
import { PROTOTYPE_GROUPS, type PrototypeDefinition } from './prototypes';

/** The assumed frequency of plants outside the catalog, relative to weeds inside it. */
const LEFT_OUT_GENUS_WEIGHT = 0.1;
/** Photos without a species share a label but not a subject, so they are not grouped. */
const UNNAMED_PHOTO_WEIGHT = 0.5;

/** A feature has one coefficient for each term, so that text can outweigh photos where those say little. */
function listScaleTerms({ scarcities, variances }: PrototypeModel): Float32Array[] {
  return [scarcities.map(() => 1), scarcities, variances];
}

function listBiasTerms(
  { definitions }: Dataset,
  { scarcities, variances, hubness }: PrototypeModel,
): Float32Array[] {
  return [
    scarcities,
    variances,
    hubness,
    Float32Array.from(definitions, ({ taxon }) =>
      Math.max(0, ...Object.values(taxon?.species.prevalence ?? [])),
    ),
    ...PROTOTYPE_GROUPS.map((name) => Float32Array.from(definitions, ({ group }) => Number(group === name))),
  ];
}

/** One owner's photos of one species are correlated, so together they weigh the square root of their count. */
function computePhotoWeight({ isNamed, owner, labels }: Photo, photos: readonly Photo[]): number {
  if (!isNamed) return UNNAMED_PHOTO_WEIGHT;
  const group = photos.filter(
    (photo) => photo.isNamed && photo.owner === owner && photo.labels[0] === labels[0],
  );
  return 1 / Math.sqrt(group.length);
}

/**
 * Returns the examples that calibrate `model` on photos that it has not seen. A photo of a single
 * plant also yields an example without its genus, whose answer is "other plant".
 */
export function buildCalibrationExamples(
  dataset: Dataset,
  model: PrototypeModel,
  photos: readonly EmbeddedPhoto[],
): SoftmaxExample[] {
  const scaleTerms = listScaleTerms(model);
  const biasTerms = listBiasTerms(dataset, model);
  const findIndices = (isMatch: (definition: PrototypeDefinition) => unknown): number[] =>
    [...dataset.definitions.keys()].filter((index) => isMatch(dataset.definitions[index]!));
  const otherPlantIndices = findIndices(({ label }) => label === OTHER_PLANT);

  return photos.flatMap((photo) => {
    const { embeddings, labels, isNamed, kind } = photo;
    const scoreTerms = computeFeatures(model.whitenings, embeddings).flatMap((feature, featureIndex) => {
      const scores = Float32Array.from(model.directionsByFeature[featureIndex]!, (direction) =>
        computeDotProduct(feature, direction),
      );
      return scaleTerms.map((scales) => scores.map((score, index) => score * scales[index]!));
    });
    const terms = [...scoreTerms, ...biasTerms];
    const weight = computePhotoWeight(photo, photos);
    const example = { terms, targetIndices: findIndices(({ label }) => labels.includes(label)), weight };
    if (!isNamed || kind === 'turf_grass') return example;
    const genus = getGenus(getTaxon(labels[0])!);
    const excludedIndices = findIndices(({ taxon }) => taxon && getGenus(taxon) === genus);
    return [
      example,
      { terms, targetIndices: otherPlantIndices, excludedIndices, weight: LEFT_OUT_GENUS_WEIGHT * weight },
    ];
  });
}

export function fitPatchiness(
  { patchyDirection }: Dataset,
  photos: readonly EmbeddedPhoto[],
): Classifier['patchiness'] {
  const lawns = photos.filter(({ kind }) => kind === 'turf_grass');
  const examples = lawns.map(({ embeddings, isPatchy }) => ({
    terms: [
      Float32Array.of(0, computeDotProduct(normalizeVector(embeddings.siglip), patchyDirection)),
      Float32Array.of(0, 1),
    ],
    targetIndices: [Number(isPatchy)],
    // The classes weigh equally, because one owner holds nearly all the patchy photos.
    weight: lawns.length / lawns.filter((lawn) => lawn.isPatchy === isPatchy).length,
  }));
  const [scale, bias] = fitSoftmax(examples, [0, 0]) as [number, number];
  return { bias, weights: patchyDirection.map((value) => scale * value) };
}

/** Folds `coefficients`, which are fitted on `buildCalibrationExamples`, into each prototype's weights. */
export function applyCalibration(
  dataset: Dataset,
  model: PrototypeModel,
  coefficients: number[],
): Omit<Classifier, 'patchiness'> {
  const { whitenings, directionsByFeature } = model;
  const scaleTerms = listScaleTerms(model);
  const scalesByFeature = directionsByFeature.map((_, featureIndex) =>
    combineVectors(scaleTerms, coefficients.slice(scaleTerms.length * featureIndex)),
  );
  const biases = combineVectors(
    listBiasTerms(dataset, model),
    coefficients.slice(scaleTerms.length * directionsByFeature.length),
  );
  const prototypes = dataset.definitions.map(({ label }, index) => ({
    label,
    bias: biases[index]!,
    weights: directionsByFeature.map((directions, featureIndex) =>
      directions[index]!.map((value) => scalesByFeature[featureIndex]![index]! * value),
    ),
  }));
  return { encoderId: dataset.encoderId, whitenings, prototypes };
}
