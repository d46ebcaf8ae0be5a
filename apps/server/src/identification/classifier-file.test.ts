import { SPECIES_TAXA } from '@lawn/agronomy';
import { expect, test } from 'vitest';
import { getEncoderId } from '../models/image-encoder';
import { createModelStore } from '../models/model-store';
import { ARTIFICIAL_TURF, NO_PLANT, OTHER_PLANT } from './classifier';
import { loadClassifier } from './classifier-file';

const REMEDY = 'Run "npm run train"';
const classifier = await loadClassifier();

test('the committed classifier covers exactly the species of the catalog', () => {
  const expectedLabels = [...SPECIES_TAXA.map(({ id }) => id), OTHER_PLANT, NO_PLANT, ARTIFICIAL_TURF];
  expect(new Set(classifier.prototypes.map(({ label }) => label)), REMEDY).toEqual(new Set(expectedLabels));
});

test('the committed classifier is fitted on the current encoders', () => {
  expect(classifier.encoderId, REMEDY).toBe(getEncoderId(createModelStore()));
});
