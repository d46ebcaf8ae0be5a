import type { Embeddings } from '../models/image-encoder';
import { combineVectors, computeDotProduct, normalizeVector, sumValues } from '../models/vector-math';
import type { QualityDefect } from './assess-quality';
import { isPlantAbsent, normalizeDistribution, OTHER_PLANT, type Prediction } from './classifier';

export interface Evidence extends Prediction {
  defect: QualityDefect | null;
}

export interface View extends Evidence {
  embeddings: Embeddings;
}

/** Bounds the evidence of one view against a label, because that view may show a neighbouring plant. */
const MIN_PROBABILITY_RATIO = 0.003;
/** The share of the plain average, which keeps the hazard card of a plant that only one view shows. */
const AVERAGE_WEIGHT = 0.1;
/** "Other plant" covers many plants, so two views that allow it rarely agree on the same one. */
const OTHER_PLANT_AGREEMENT = 0.15;

/** Drops the views that have a defect or no plant, unless no better view remains. */
function selectUsableViews(views: readonly View[]): readonly View[] {
  const clearViews = views.filter(({ defect }) => !defect);
  const showsPlant = ({ distribution }: View): boolean => !isPlantAbsent(distribution);
  return (
    [clearViews.filter(showsPlant), views.filter(showsPlant), clearViews].find(({ length }) => length > 0) ??
    views
  );
}

/** Returns 1 for identical views, and the view count for unrelated ones. */
function estimateIndependentViewCount(views: readonly View[]): number {
  const mean = combineVectors(views.map(({ embeddings }) => normalizeVector(embeddings.classToken)));
  return Math.min(views.length, 1 / computeDotProduct(mean, mean));
}

/** Multiplies the distributions of views of one plant, discounted by how alike the views are. */
export function fuseViews(allViews: readonly View[]): Evidence {
  const views = selectUsableViews(allViews);
  if (views.length === 1) return views[0]!;
  const independentCount = estimateIndependentViewCount(views);
  const exponent = independentCount / views.length;
  const listProbabilities = (label: string): number[] =>
    views.map(({ distribution }) => distribution.get(label)!);
  const product = normalizeDistribution(
    [...views[0]!.distribution.keys()].map((label) => {
      const probabilities = listProbabilities(label);
      const floor = MIN_PROBABILITY_RATIO * Math.max(...probabilities);
      const discount = label === OTHER_PLANT ? OTHER_PLANT_AGREEMENT ** (independentCount - 1) : 1;
      return [
        label,
        probabilities.reduce((weight, probability) => weight * (probability + floor) ** exponent, discount),
      ];
    }),
  );
  return {
    distribution: new Map(
      [...product].map(([label, probability]) => [
        label,
        (1 - AVERAGE_WEIGHT) * probability +
          (AVERAGE_WEIGHT * sumValues(listProbabilities(label))) / views.length,
      ]),
    ),
    patchyProbability: Math.max(...views.map(({ patchyProbability }) => patchyProbability)),
    defect: views[0]!.defect,
  };
}
