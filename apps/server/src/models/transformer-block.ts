import type { GraphBuilder, WeightLoader } from './graph-builder';
import { addLinear, addLinearAfterGelu, type LinearLayer, type Precision } from './linear-layer';
import { addTokenMerging, type TokenSequence } from './token-merging';

interface TransformerOptions {
  width: number;
  headCount: number;
  activation: 'Gelu' | 'FastGelu';
  precision: Precision;
}

interface MlpWeights {
  mlpNormPrefix: string;
  mlpInput: LinearLayer;
  mlpOutput: LinearLayer;
}

export interface BlockWeights extends MlpWeights {
  attentionNormPrefix: string;
  query: LinearLayer;
  key: LinearLayer;
  value: LinearLayer;
  attentionOutput: LinearLayer;
}

export function addLayerNorm(graph: GraphBuilder, input: string, prefix: string, width: number): string {
  const parameters = ['weight', 'bias'].map((suffix) =>
    graph.addFloatWeight([width], (readTensor) => readTensor(`${prefix}.${suffix}`)),
  );
  return graph.addNode('LayerNormalization', [input, ...parameters], { epsilon: { float: 1e-6 } });
}

function concatenateLoaders(loaders: WeightLoader[]): WeightLoader {
  return async (readTensor) => {
    const parts = await Promise.all(loaders.map((load) => load(readTensor)));
    const values = new Float32Array(parts.length * parts[0]!.length);
    parts.forEach((part, index) => values.set(part, index * part.length));
    return values;
  };
}

/** One multiplication quantises the shared input once instead of three times. */
function fuseProjections({ query, key, value }: BlockWeights): LinearLayer {
  return {
    inputSize: query.inputSize,
    outputSize: 3 * query.outputSize,
    loadWeight: concatenateLoaders([query.loadWeight, key.loadWeight, value.loadWeight]),
    loadBias: concatenateLoaders([query.loadBias, key.loadBias, value.loadBias]),
  };
}

/** Gives a merged token the attention that its patches would have received together. */
function addSizeBias(graph: GraphBuilder, sizes: string, count: number): string {
  const logSizes = graph.addReshape(graph.addNode('Log', [sizes]), [1, 1, 1, count]);
  return graph.addNode('Expand', [logSizes, graph.addIntegers([1, 1, count, count])]);
}

export function addResidualMlp(
  graph: GraphBuilder,
  input: string,
  weights: MlpWeights,
  { width, activation, precision }: TransformerOptions,
): string {
  const normalized = addLayerNorm(graph, input, weights.mlpNormPrefix, width);
  const hidden = graph.addNode(activation, [addLinear(graph, normalized, weights.mlpInput, precision)]);
  return graph.addNode('Add', [input, addLinearAfterGelu(graph, hidden, weights.mlpOutput, precision)]);
}

/** A pre-norm block. With `keptTokenCount`, tokens are merged between the attention and the MLP. */
export function addTransformerBlock(
  graph: GraphBuilder,
  tokens: TokenSequence,
  weights: BlockWeights,
  options: TransformerOptions,
  keptTokenCount?: number,
): TokenSequence {
  const { width, headCount, precision } = options;
  const normalized = addLayerNorm(graph, tokens.values, weights.attentionNormPrefix, width);
  const projections = addLinear(graph, normalized, fuseProjections(weights), precision);
  const [query, key, value] = graph.addMultiOutputNode('Split', [projections], 3, { axis: 2 }) as [
    string,
    string,
    string,
  ];
  const optionalInputs = tokens.sizes ? ['', '', addSizeBias(graph, tokens.sizes, tokens.count)] : [];
  const context = graph.addNode('MultiHeadAttention', [query, key, value, ...optionalInputs], {
    num_heads: headCount,
  });
  const attended = {
    ...tokens,
    values: graph.addNode('Add', [
      tokens.values,
      addLinear(graph, context, weights.attentionOutput, precision),
    ]),
  };
  const merged = keptTokenCount
    ? addTokenMerging(graph, attended, { ...options, query, key }, keptTokenCount)
    : attended;
  return { ...merged, values: addResidualMlp(graph, merged.values, weights, options) };
}
