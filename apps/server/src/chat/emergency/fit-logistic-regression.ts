import { computeDotProduct } from '../../models/vector-math';

export interface LabeledExample {
  /** Include a constant feature for the intercept. */
  features: Float32Array;
  label: 0 | 1;
}

const INITIAL_LEARNING_RATE = 0.3;
const L2_PENALTY = 1e-4;

/** Runs stochastic gradient descent in a fixed order, and returns a function for the probability of label 1. */
export function fitLogisticRegression(
  examples: readonly LabeledExample[],
  epochCount: number,
): (features: Float32Array) => number {
  const weights = new Float32Array(examples[0]!.features.length);
  const predictProbability = (features: Float32Array): number =>
    1 / (1 + Math.exp(-computeDotProduct(weights, features)));
  const stepCount = epochCount * examples.length;
  for (let step = 0; step < stepCount; step += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - step / stepCount);
    // Multiples of an irrational number visit the examples evenly and out of order.
    const { features, label } = examples[Math.floor(((step * Math.SQRT2) % 1) * examples.length)]!;
    const error = predictProbability(features) - label;
    for (let index = 0; index < weights.length; index += 1)
      weights[index]! -= learningRate * (error * features[index]! + L2_PENALTY * weights[index]!);
  }
  return predictProbability;
}
