import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { assessQuality } from '../../src/identification/assess-quality';
import { loadClassifier } from '../../src/identification/classifier-file';
import { decodeImage } from '../../src/identification/decode-image';
import { loadDataset, resolvePhotoDirectory } from '../train/dataset';
import { createFolds, findNearDuplicates } from '../train/folds';
import { crossValidate, runTrials, testFold, type DefectIndex } from './cross-validate';
import { formatReport } from './format-report';
import { measureQualityChecks } from './measure-quality';
import { isDangerousPlant, measureTrials, measureUnseenDangers } from './measures';

const FOLD_ASSIGNMENT_COUNT = 3;

const { values: options } = parseArgs({ options: { 'photo-directory': { type: 'string' } } });
const dataset = await loadDataset(resolvePhotoDirectory(options['photo-directory']));
const duplicates = findNearDuplicates(dataset.photos);
const defects: DefectIndex = new Map();
for (const photo of dataset.photos)
  defects.set(photo, assessQuality(await decodeImage(await readFile(photo.filePath))));

console.log('Each cell reads "percentage (95% Wilson interval; sample size)".');
const fitPhotos = dataset.photos.filter(({ use }) => use === 'fit');
if (fitPhotos.length > 0) {
  console.log(
    `\nCross-validation by owner on ${fitPhotos.length} "fit" photos, mean of ${FOLD_ASSIGNMENT_COUNT} fold assignments\n`,
  );
  const runs = Array.from({ length: FOLD_ASSIGNMENT_COUNT }, (_, seed) =>
    crossValidate(dataset, createFolds(fitPhotos, duplicates, seed), defects),
  );
  console.log(formatReport(runs.map(({ trials }) => measureTrials(trials))));

  console.log('\nDangerous plants, with no photo of any dangerous plant in the prototypes\n');
  const fold = {
    trainingPhotos: fitPhotos.filter((photo) => !isDangerousPlant(photo)),
    testPhotos: fitPhotos.filter(isDangerousPlant),
  };
  console.log(
    formatReport([[measureUnseenDangers(testFold(dataset, fold, runs[0]!.coefficients, defects))]]),
  );
}

const heldOutPhotos = dataset.photos.filter((photo) =>
  [photo, ...duplicates.get(photo)!].every(({ use }) => use === 'evaluate'),
);
console.log(`\nThe committed classifier on ${heldOutPhotos.length} "evaluate" photos\n`);
console.log(formatReport([measureTrials(runTrials(await loadClassifier(), heldOutPhotos, defects))]));

console.log('\nQuality checks on altered photos\n');
console.log(formatReport([await measureQualityChecks(dataset.photos)]));
