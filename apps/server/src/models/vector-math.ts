/** Sums over the length of `first`, which may be shorter than `second`. */
export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  let index = 0;
  // Unrolling shortens the chain of dependent additions.
  for (; index + 3 < first.length; index += 4) {
    sum +=
      first[index]! * second[index]! +
      first[index + 1]! * second[index + 1]! +
      first[index + 2]! * second[index + 2]! +
      first[index + 3]! * second[index + 3]!;
  }
  for (; index < first.length; index++) sum += first[index]! * second[index]!;
  return sum;
}

export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map((value) => value / norm);
}

export function subtractVectors(first: Float32Array, second: ArrayLike<number>): Float32Array {
  return first.map((value, index) => value - second[index]!);
}

/** Returns the weighted sum of `vectors`, or their mean without `weights`. */
export function combineVectors(vectors: readonly Float32Array[], weights?: ArrayLike<number>): Float32Array {
  const sum = new Float32Array(vectors[0]!.length);
  vectors.forEach((vector, vectorIndex) => {
    const weight = weights ? weights[vectorIndex]! : 1 / vectors.length;
    if (weight === 0) return;
    for (let index = 0; index < sum.length; index++) sum[index]! += weight * vector[index]!;
  });
  return sum;
}

export function sumValues(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum;
}

export function computeSoftmax(logits: Float32Array): Float32Array {
  const probabilities = new Float32Array(logits.length);
  let maximum = -Infinity;
  for (let index = 0; index < logits.length; index++) maximum = Math.max(maximum, logits[index]!);
  for (let index = 0; index < logits.length; index++)
    probabilities[index] = Math.exp(logits[index]! - maximum);
  const total = sumValues(probabilities);
  for (let index = 0; index < logits.length; index++) probabilities[index]! /= total;
  return probabilities;
}
