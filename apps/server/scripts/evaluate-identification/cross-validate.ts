import type { IdentifyResponse } from '@lawn/contract';
import type { QualityDefect } from '../../src/identification/assess-quality';
import { buildResponse } from '../../src/identification/build-response';
import { classifyEmbeddings, type Classifier } from '../../src/identification/classifier';
import type { View } from '../../src/identification/fuse-views';
import { applyCalibration, buildCalibrationExamples, fitPatchiness } from '../train/calibration';
import type { Dataset } from '../train/dataset';
import type { EmbeddedPhoto } from '../train/embed-photos';
import { fitPrototypes } from '../train/fit-prototypes';
import { fitSoftmax } from '../train/fit-softmax';
import type { Fold } from '../train/folds';

/** The server's answer to a photo that its classifier has not seen. */
export interface Trial {
  photo: EmbeddedPhoto;
  view: View;
  response: IdentifyResponse;
}

export type DefectIndex = Map<EmbeddedPhoto, QualityDefect | null>;

export function runTrials(
  classifier: Classifier,
  photos: readonly EmbeddedPhoto[],
  defects: DefectIndex,
): Trial[] {
  return photos.map((photo) => {
    const { embeddings } = photo;
    const view = {
      ...classifyEmbeddings(classifier, embeddings),
      embeddings,
      defect: defects.get(photo) ?? null,
    };
    return { photo, view, response: buildResponse(view) };
  });
}

/** Tests each fold with prototypes and a calibration that are fitted on the other folds' photos. */
export function crossValidate(
  dataset: Dataset,
  folds: readonly Fold[],
  defects: DefectIndex,
): { trials: Trial[]; coefficients: number[] } {
  const models = folds.map(({ trainingPhotos }) => fitPrototypes(dataset, trainingPhotos));
  const examplesByFold = folds.map(({ testPhotos }, index) =>
    buildCalibrationExamples(dataset, models[index]!, testPhotos),
  );
  // Each fit starts from the previous one, which only saves iterations.
  let coefficients: number[] | undefined;
  const trials = folds.flatMap((fold, index) => {
    coefficients = fitSoftmax(examplesByFold.toSpliced(index, 1).flat(), coefficients);
    return testFold(dataset, fold, coefficients, defects, models[index]);
  });
  return { trials, coefficients: coefficients! };
}

/** Tests `testPhotos` with prototypes that are fitted on `trainingPhotos` and calibrated by `coefficients`. */
export function testFold(
  dataset: Dataset,
  { trainingPhotos, testPhotos }: Fold,
  coefficients: number[],
  defects: DefectIndex,
  model = fitPrototypes(dataset, trainingPhotos),
): Trial[] {
  const classifier = {
    ...applyCalibration(dataset, model, coefficients),
    patchiness: fitPatchiness(dataset, trainingPhotos),
  };
  return runTrials(classifier, testPhotos, defects);
}
