import { inverse, Matrix } from 'ml-matrix';
import { combineVectors, computeDotProduct, computeSoftmax, sumValues } from '../../src/models/vector-math';

export interface SoftmaxExample {
  /** For each coefficient, its multiplier in the logit of each class. */
  terms: Float32Array[];
  /** The true class is one of these. */
  targetIndices: number[];
  /** Classes that are removed from this example's softmax. */
  excludedIndices?: number[];
  weight: number;
}

const L2_PENALTY = 1e-3;
const INFORMATION_DAMPING = 0.01;
const RESTART_INTERVAL = 8;
/** A longer step can saturate the softmax of a rare class, whose gradient then vanishes. */
const MAX_COEFFICIENT_CHANGE = 10;
const LOSS_TOLERANCE = 0.02;
const MIN_STEP_SIZE = 1e-5;
const MIN_PROBABILITY = 1e-20;

interface Point {
  coefficients: Matrix;
  loss: number;
  gradient: Matrix;
  exampleGradients: Matrix;
}

/** Returns the penalised negative log-likelihood and its gradient. Vectors are columns. */
function evaluatePoint(examples: readonly SoftmaxExample[], coefficients: Matrix): Point {
  const coefficientValues = coefficients.to1DArray();
  let loss = (L2_PENALTY / 2) * coefficients.dot(coefficients);
  const rows = examples.map(({ terms, targetIndices, excludedIndices = [], weight }) => {
    const logits = combineVectors(terms, coefficientValues);
    for (const index of excludedIndices) logits[index] = -Infinity;
    const probabilities = computeSoftmax(logits);
    const likelihood = sumValues(targetIndices.map((index) => probabilities[index]! + MIN_PROBABILITY));
    loss -= weight * Math.log(likelihood);
    const errors = probabilities.slice();
    for (const index of targetIndices)
      errors[index]! -= (probabilities[index]! + MIN_PROBABILITY) / likelihood;
    return terms.map((term) => weight * computeDotProduct(term, errors));
  });
  const exampleGradients = new Matrix(rows);
  const gradient = Matrix.columnVector(exampleGradients.sum('column')).add(
    Matrix.mul(coefficients, L2_PENALTY),
  );
  return { coefficients, loss, gradient, exampleGradients };
}

function searchLine(examples: readonly SoftmaxExample[], start: Point, step: Matrix): Point {
  const maxStepSize = Math.min(1, MAX_COEFFICIENT_CHANGE / Matrix.abs(step).max());
  for (let stepSize = maxStepSize; stepSize >= MIN_STEP_SIZE; stepSize /= 2) {
    const point = evaluatePoint(examples, Matrix.mul(step, -stepSize).add(start.coefficients));
    if (point.loss < start.loss) return point;
  }
  return start;
}

function updateInverseHessian(inverseHessian: Matrix, previous: Point, next: Point): Matrix {
  const step = Matrix.sub(next.coefficients, previous.coefficients);
  const gradientChange = Matrix.sub(next.gradient, previous.gradient);
  const curvature = step.dot(gradientChange);
  // Label sets make the loss non-convex in places.
  if (curvature <= 0) return inverseHessian;
  const projection = Matrix.eye(step.rows).sub(step.mmul(gradientChange.transpose()).div(curvature));
  return projection
    .mmul(inverseHessian)
    .mmul(projection.transpose())
    .add(step.mmul(step.transpose()).div(curvature));
}

/** Runs BFGS from the damped empirical Fisher information until a step gains less than LOSS_TOLERANCE. */
function runBfgs(examples: readonly SoftmaxExample[], start: Point): Point {
  const information = start.exampleGradients.transpose().mmul(start.exampleGradients);
  let inverseHessian = inverse(information.add(Matrix.eye(information.rows).mul(INFORMATION_DAMPING)));
  let point = start;
  for (let iteration = 0; iteration < RESTART_INTERVAL; iteration++) {
    const previous = point;
    point = searchLine(examples, previous, inverseHessian.mmul(previous.gradient));
    if (previous.loss - point.loss < LOSS_TOLERANCE) break;
    inverseHessian = updateInverseHessian(inverseHessian, previous, point);
  }
  return point;
}

/** Returns the maximum-likelihood coefficients. */
export function fitSoftmax(
  examples: readonly SoftmaxExample[],
  initialCoefficients = examples[0]!.terms.map(() => 0),
): number[] {
  let point = evaluatePoint(examples, Matrix.columnVector(initialCoefficients));
  // A poor curvature estimate can stall a run, so only a fresh run that gains nothing shows convergence.
  for (let previousLoss = Infinity; previousLoss - point.loss >= LOSS_TOLERANCE;) {
    previousLoss = point.loss;
    point = runBfgs(examples, point);
  }
  return point.coefficients.to1DArray();
}
