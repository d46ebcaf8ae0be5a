import { getGenus, getTaxon, sumProbabilitiesBy } from '@lawn/agronomy';
import { isDanger, confidenceSchema, type Category, type Hazard } from '@lawn/contract';
import { ARTIFICIAL_TURF, NO_PLANT, OTHER_PLANT } from '../../src/identification/classifier';
import type { Photo } from '../train/manifest';
import type { Trial } from './cross-validate';
import {
  simulateCountry,
  simulateMissingGenus,
  simulateThreePhotos,
  simulateTurfQuestions,
} from './simulations';

export interface Measure {
  name: string;
  outcomes: { photo: Photo; isMet: boolean }[];
}

const CATEGORY_BY_KIND: Record<Photo['kind'], Category> = {
  broadleaf_weed: 'weed',
  grassy_weed: 'weed',
  turf_grass: 'grass',
  other_plant: 'other',
  no_plant: 'other',
};
const CRITICAL_GENERA = ['Toxicodendron', 'Conium', 'Pastinaca'];

function createMeasure(name: string, trials: readonly Trial[], isMet: (trial: Trial) => boolean): Measure {
  return { name, outcomes: trials.map((trial) => ({ photo: trial.photo, isMet: isMet(trial) })) };
}

function isCriticalPlant({ isNamed, labels }: Photo): boolean {
  return isNamed && CRITICAL_GENERA.includes(getGenus(getTaxon(labels[0])!));
}

function hasDanger({ hazards }: { hazards: Hazard[] }): boolean {
  return hazards.some(isDanger);
}

export function isDangerousPlant({ isNamed, labels }: Photo): boolean {
  return isNamed && hasDanger(getTaxon(labels[0])!.guide);
}

/** A guide's name is right for each of its species. */
function isNameCorrect({ photo: { labels }, response: { taxonId } }: Trial): boolean {
  return labels.some((label) => label === taxonId || getTaxon(label)?.guide.id === taxonId);
}

function isSpeciesInTop({ photo, response }: Trial, count: number): boolean {
  return response.candidates.slice(0, count).some(({ taxonId }) => photo.labels.includes(taxonId));
}

function isTopGenusCorrect({ photo, response }: Trial): boolean {
  const [topGenus] = sumProbabilitiesBy(response.candidates, getGenus)[0]!;
  return photo.labels.some((label) => getGenus(getTaxon(label)!) === topGenus);
}

function isHigh({ response }: Trial): boolean {
  return response.confidence === 'high';
}

function measureTurfKey(trials: readonly Trial[]): Measure[] {
  const grasses = trials.filter(({ photo }) => ['turf_grass', 'grassy_weed'].includes(photo.kind));
  const simulateUsers = (errorRate: number): Trial[] =>
    grasses.map((trial) => simulateTurfQuestions(trial, errorRate));
  const withErrors = simulateUsers(0.1);
  return [
    createMeasure('Key, true answers: name right', simulateUsers(0), isNameCorrect),
    createMeasure('Key, 10% wrong and 10% skipped: name right', withErrors, isNameCorrect),
    createMeasure(
      'Key, 10% wrong and 10% skipped: name right when high',
      withErrors.filter(isHigh),
      isNameCorrect,
    ),
  ];
}

function measureNames(trials: readonly Trial[]): Measure[] {
  const named = trials.filter(({ photo }) => photo.isNamed && photo.kind !== 'other_plant');
  const withSpecies = named.filter(({ photo }) => photo.labels.length === 1);
  const turf = named.filter(({ photo }) => photo.kind === 'turf_grass');
  const located = named.map(simulateCountry);
  const fused = simulateThreePhotos(withSpecies);
  return [
    createMeasure('Species top-1', withSpecies, (trial) => isSpeciesInTop(trial, 1)),
    createMeasure('Species top-3', withSpecies, (trial) => isSpeciesInTop(trial, 3)),
    createMeasure('Genus top-1', named, isTopGenusCorrect),
    ...confidenceSchema.options.flatMap((band) => {
      const isInBand = ({ response }: Trial): boolean => response.confidence === band;
      return [
        createMeasure(`Name right when ${band}`, named.filter(isInBand), isNameCorrect),
        createMeasure(`Share that is ${band}`, named, isInBand),
      ];
    }),
    createMeasure('With a country: genus top-1', located, isTopGenusCorrect),
    createMeasure('With a country: name right when high', located.filter(isHigh), isNameCorrect),
    createMeasure('With a country: share that is high', located, isHigh),
    createMeasure('Three photos: species top-1', fused, (trial) => isSpeciesInTop(trial, 1)),
    createMeasure('Three photos: name right when high', fused.filter(isHigh), isNameCorrect),
    createMeasure('Three photos: share that is high', fused, isHigh),
    createMeasure(
      'Lawn grass named as a weed above low',
      turf,
      ({ response }) => response.category === 'weed' && response.confidence !== 'low',
    ),
    ...measureTurfKey(named),
    createMeasure('High with the genus left out', named.map(simulateMissingGenus), isHigh),
    createMeasure(
      'Danger card: poison ivy, poison oak, hemlock, parsnip',
      named.filter(({ photo }) => isCriticalPlant(photo)),
      ({ response }) => hasDanger(response),
    ),
    createMeasure(
      'Danger card: plants with no danger',
      named.filter(({ photo }) => !isDangerousPlant(photo)),
      ({ response }) => hasDanger(response),
    ),
  ];
}

function measureScenes(trials: readonly Trial[]): Measure[] {
  const selectByLabel = (label: string): Trial[] => trials.filter(({ photo }) => photo.labels[0] === label);
  const plants = trials.filter(({ photo }) => photo.kind !== 'no_plant');
  const isRejected = ({ response }: Trial): boolean => response.category === 'other' && response.unclearPhoto;
  const isCalledPatchy = ({ response }: Trial): boolean => response.lawnCondition === 'patchy';
  return [
    createMeasure(
      'Category',
      trials,
      ({ photo, response }) => response.category === CATEGORY_BY_KIND[photo.kind],
    ),
    createMeasure('High on a garden plant or tree', selectByLabel(OTHER_PLANT), isHigh),
    createMeasure('No plant: rejected', selectByLabel(NO_PLANT), isRejected),
    createMeasure('Artificial turf: rejected', selectByLabel(ARTIFICIAL_TURF), isRejected),
    createMeasure('Plant photo called unclear', plants, ({ response }) => response.unclearPhoto),
    createMeasure(
      'Lawn problem called patchy',
      plants.filter(({ photo }) => photo.isPatchy),
      isCalledPatchy,
    ),
    createMeasure(
      'Other turf called patchy',
      plants.filter(({ photo }) => photo.kind === 'turf_grass' && !photo.isPatchy),
      isCalledPatchy,
    ),
  ];
}

export function measureTrials(trials: readonly Trial[]): Measure[] {
  return [...measureNames(trials), ...measureScenes(trials)];
}

export function measureUnseenDangers(trials: readonly Trial[]): Measure {
  return createMeasure('Danger card', trials, ({ response }) => hasDanger(response));
}
