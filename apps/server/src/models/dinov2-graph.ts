import { GraphBuilder, type WeightLoader } from './graph-builder';
import { defineLinearLayer, type LinearLayer, type Precision } from './linear-layer';
import { addPatchEmbedding, INPUT_SIZE } from './patch-embedding';
import type { TokenSequence } from './token-merging';
import { addLayerNorm, addTransformerBlock, type BlockWeights } from './transformer-block';

const WIDTH = 1024;
const LAYER_COUNT = 24;
const PATCH_SIZE = 14;
const GRID_SIZE = INPUT_SIZE / PATCH_SIZE;
const PRETRAINED_GRID_SIZE = 37;
const PENULTIMATE_LAYER_WEIGHT = 0.7;
const POSITIONS_TENSOR_NAME = 'embeddings.position_embeddings';

/** Folds DINOv2's per-channel layer scale into the layer that precedes it. */
function foldLayerScale(layer: LinearLayer, scaleName: string): LinearLayer {
  const scaleRows =
    (load: WeightLoader, rowLength: number): WeightLoader =>
    async (readTensor) => {
      const [values, scales] = await Promise.all([load(readTensor), readTensor(scaleName)]);
      scales.forEach((scale, row) => {
        for (let index = row * rowLength; index < (row + 1) * rowLength; index++) values[index]! *= scale;
      });
      return values;
    };
  return {
    ...layer,
    loadWeight: scaleRows(layer.loadWeight, layer.inputSize),
    loadBias: scaleRows(layer.loadBias, 1),
  };
}

function defineBlockWeights(layerIndex: number): BlockWeights {
  const prefix = `encoder.layer.${layerIndex}`;
  const defineProjection = (name: string): LinearLayer =>
    defineLinearLayer(`${prefix}.attention.${name}`, WIDTH, WIDTH);
  return {
    attentionNormPrefix: `${prefix}.norm1`,
    query: defineProjection('attention.query'),
    key: defineProjection('attention.key'),
    value: defineProjection('attention.value'),
    attentionOutput: foldLayerScale(defineProjection('output.dense'), `${prefix}.layer_scale1.lambda1`),
    mlpNormPrefix: `${prefix}.norm2`,
    mlpInput: defineLinearLayer(`${prefix}.mlp.fc1`, WIDTH, 4 * WIDTH),
    mlpOutput: foldLayerScale(
      defineLinearLayer(`${prefix}.mlp.fc2`, 4 * WIDTH, WIDTH),
      `${prefix}.layer_scale2.lambda1`,
    ),
  };
}

/** Resizes the pretrained position grid. The runtime folds these nodes into a constant at load time. */
function addPatchPositions(graph: GraphBuilder): string {
  const grid = graph.addFloatWeight([1, PRETRAINED_GRID_SIZE, PRETRAINED_GRID_SIZE, WIDTH], (readTensor) =>
    readTensor(POSITIONS_TENSOR_NAME, { start: WIDTH, length: PRETRAINED_GRID_SIZE ** 2 * WIDTH }),
  );
  const channelsFirst = graph.addNode('Transpose', [grid], { perm: [0, 3, 1, 2] });
  const sizes = graph.addIntegers([1, WIDTH, GRID_SIZE, GRID_SIZE]);
  const resized = graph.addNode('Resize', [channelsFirst, '', '', sizes], { mode: 'cubic' });
  return graph.addNode('Transpose', [graph.addReshape(resized, [1, WIDTH, -1])], { perm: [0, 2, 1] });
}

function addInputTokens(graph: GraphBuilder): TokenSequence {
  const patches = addPatchEmbedding(graph, 'embeddings.patch_embeddings.projection', PATCH_SIZE, WIDTH);
  const classToken = graph.addNode('Add', [
    graph.addFloatWeight([1, 1, WIDTH], (readTensor) => readTensor('embeddings.cls_token')),
    graph.addFloatWeight([1, 1, WIDTH], (readTensor) =>
      readTensor(POSITIONS_TENSOR_NAME, { start: 0, length: WIDTH }),
    ),
  ]);
  const patchTokens = graph.addNode('Add', [patches, addPatchPositions(graph)]);
  return {
    values: graph.addNode('Concat', [classToken, patchTokens], { axis: 1 }),
    count: 1 + GRID_SIZE ** 2,
  };
}

/** `tokenCountByLayer` gives the number of tokens that remain after merging, by zero-based layer index. */
export function createDinov2Graph(
  precision: Precision,
  tokenCountByLayer: Record<number, number>,
): GraphBuilder {
  const graph = new GraphBuilder();
  const options = { width: WIDTH, headCount: 16, activation: 'Gelu', precision } as const;
  const layerOutputs: string[] = [];
  let tokens = addInputTokens(graph);
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    tokens = addTransformerBlock(
      graph,
      tokens,
      defineBlockWeights(layerIndex),
      options,
      tokenCountByLayer[layerIndex],
    );
    layerOutputs.push(tokens.values);
  }
  const [penultimateToken, classToken] = layerOutputs
    .slice(-2)
    .map((values) =>
      graph.addNode('LpNormalization', [
        addLayerNorm(graph, graph.addSlice(values, 1, 0, 1), 'layernorm', WIDTH),
      ]),
    ) as [string, string];
  const weightedToken = graph.addNode('Mul', [penultimateToken, graph.addFloats([PENULTIMATE_LAYER_WEIGHT])]);
  graph.addOutput('classToken', classToken);
  graph.addOutput('blendedClassToken', graph.addNode('Add', [classToken, weightedToken]));
  return graph;
}
