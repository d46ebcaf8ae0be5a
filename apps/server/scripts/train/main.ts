import { parseArgs } from 'node:util';
import { saveClassifier } from '../../src/identification/classifier-file';
import { loadDataset, resolvePhotoDirectory } from './dataset';
import { trainClassifier } from './train-classifier';

const FOLD_ASSIGNMENT_COUNT = 2;

const { values: options } = parseArgs({ options: { 'photo-directory': { type: 'string' } } });
const dataset = await loadDataset(resolvePhotoDirectory(options['photo-directory']));
console.log(
  `Fitting ${dataset.definitions.length} prototypes on ${dataset.photos.filter(({ use }) => use === 'fit').length} photos`,
);
await saveClassifier(trainClassifier(dataset, FOLD_ASSIGNMENT_COUNT));
console.log('Saved the classifier in apps/server/src/identification');
