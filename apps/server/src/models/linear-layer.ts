import type { GraphBuilder, WeightLoader } from './graph-builder';

export type Precision = 'fp32' | 'int8';

export interface LinearLayer {
  inputSize: number;
  outputSize: number;
  /** Row-major `outputSize` × `inputSize`, as PyTorch stores it. */
  loadWeight: WeightLoader;
  loadBias: WeightLoader;
}

/**
 * Bounds each weight and each sum of two adjacent weights. AVX2 adds adjacent products with unsigned
 * 8-bit inputs in 16 bits, which would saturate above this bound. VNNI and Arm accumulate in 32 bits.
 */
const MAX_QUANTIZED_WEIGHT = 127;
/** Exceeds the magnitude of GELU's minimum, so that a token's scale is positive. */
const GELU_SCALE_OFFSET = 0.2;

export function defineLinearLayer(prefix: string, inputSize: number, outputSize: number): LinearLayer {
  return {
    inputSize,
    outputSize,
    loadWeight: (readTensor) => readTensor(`${prefix}.weight`),
    loadBias: (readTensor) => readTensor(`${prefix}.bias`),
  };
}

function computeRowScales(weight: Float32Array, { inputSize, outputSize }: LinearLayer): Float32Array {
  return Float32Array.from({ length: outputSize }, (_, row) => {
    let maximum = Number.EPSILON;
    let previous = 0;
    for (let index = row * inputSize; index < (row + 1) * inputSize; index++) {
      const value = weight[index]!;
      maximum = Math.max(maximum, Math.abs(value), Math.abs(value + previous));
      previous = value;
    }
    return maximum / MAX_QUANTIZED_WEIGHT;
  });
}

function quantizeRows(weight: Float32Array, layer: LinearLayer): Int8Array {
  const quantized = new Int8Array(weight.length);
  computeRowScales(weight, layer).forEach((scale, row) => {
    for (let index = row * layer.inputSize; index < (row + 1) * layer.inputSize; index++) {
      quantized[index] = Math.floor(weight[index]! / scale + 0.5);
    }
  });
  return quantized;
}

function transposeWeight<Data extends Float32Array | Int8Array>(
  weight: Data,
  { inputSize, outputSize }: LinearLayer,
): Data {
  // Blocks of rows keep both arrays' accesses in cache.
  const blockSize = 8;
  const transposed = weight.slice() as Data;
  for (let firstRow = 0; firstRow < outputSize; firstRow += blockSize) {
    const endRow = Math.min(firstRow + blockSize, outputSize);
    for (let column = 0; column < inputSize; column++) {
      for (let row = firstRow; row < endRow; row++) {
        transposed[column * outputSize + row] = weight[row * inputSize + column]!;
      }
    }
  }
  return transposed;
}

/** Returns the weight and per-channel scale inputs of DynamicQuantizeMatMul. */
function addQuantizedWeight(graph: GraphBuilder, layer: LinearLayer): string[] {
  return [
    graph.addInt8Weight([layer.inputSize, layer.outputSize], async (readTensor) =>
      transposeWeight(quantizeRows(await layer.loadWeight(readTensor), layer), layer),
    ),
    graph.addFloatWeight([layer.outputSize], async (readTensor) =>
      computeRowScales(await layer.loadWeight(readTensor), layer),
    ),
  ];
}

export function addLinear(
  graph: GraphBuilder,
  input: string,
  layer: LinearLayer,
  precision: Precision,
): string {
  const bias = graph.addFloatWeight([layer.outputSize], layer.loadBias);
  if (precision === 'int8') {
    const omittedZeroPoint = '';
    return graph.addNode('DynamicQuantizeMatMul', [
      input,
      ...addQuantizedWeight(graph, layer),
      omittedZeroPoint,
      bias,
    ]);
  }
  const weight = graph.addFloatWeight([layer.inputSize, layer.outputSize], async (readTensor) =>
    transposeWeight(await layer.loadWeight(readTensor), layer),
  );
  return graph.addNode('Add', [graph.addNode('MatMul', [input, weight]), bias]);
}

/**
 * A few tokens have GELU activations hundreds of times larger than the rest, which one int8 scale for
 * the tensor would round to zero. Each token is therefore scaled separately around the multiplication.
 */
export function addLinearAfterGelu(
  graph: GraphBuilder,
  input: string,
  layer: LinearLayer,
  precision: Precision,
): string {
  if (precision === 'fp32') return addLinear(graph, input, layer, precision);
  const maxima = graph.addNode('ReduceMax', [input], { axes: [-1] });
  const scales = graph.addNode('Add', [maxima, graph.addFloats([GELU_SCALE_OFFSET])]);
  const product = graph.addNode('DynamicQuantizeMatMul', [
    graph.addNode('Div', [input, scales]),
    ...addQuantizedWeight(graph, layer),
  ]);
  return graph.addNode('Add', [
    graph.addNode('Mul', [product, scales]),
    graph.addFloatWeight([layer.outputSize], layer.loadBias),
  ]);
}
