import type { Classifier } from '../../src/identification/classifier';
import { applyCalibration, buildCalibrationExamples, fitPatchiness } from './calibration';
import type { Dataset } from './dataset';
import { fitPrototypes } from './fit-prototypes';
import { fitSoftmax } from './fit-softmax';
import { createFolds, findNearDuplicates } from './folds';

/** Fits the prototypes on every `fit` photo, and their calibration on out-of-fold scores. */
export function trainClassifier(dataset: Dataset, assignmentCount: number): Classifier {
  const photos = dataset.photos.filter(({ use }) => use === 'fit');
  const duplicates = findNearDuplicates(photos);
  const folds = Array.from({ length: assignmentCount }, (_, seed) =>
    createFolds(photos, duplicates, seed),
  ).flat();
  const examples = folds.flatMap(({ trainingPhotos, testPhotos }) =>
    buildCalibrationExamples(dataset, fitPrototypes(dataset, trainingPhotos), testPhotos),
  );
  return {
    ...applyCalibration(dataset, fitPrototypes(dataset, photos), fitSoftmax(examples)),
    patchiness: fitPatchiness(dataset, photos),
  };
}
