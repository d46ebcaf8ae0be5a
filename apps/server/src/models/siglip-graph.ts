import { GraphBuilder } from './graph-builder';
import { addLinear, defineLinearLayer, type LinearLayer, type Precision } from './linear-layer';
import { addPatchEmbedding, INPUT_SIZE } from './patch-embedding';
import type { TokenSequence } from './token-merging';
import { addLayerNorm, addResidualMlp, addTransformerBlock, type BlockWeights } from './transformer-block';

export const SIGLIP_WIDTH = 768;
const LAYER_COUNT = 12;
const PATCH_SIZE = 16;
const ARCHITECTURE = { width: SIGLIP_WIDTH, headCount: 12, activation: 'FastGelu' } as const;

function defineMlp(prefix: string): Pick<BlockWeights, 'mlpInput' | 'mlpOutput'> {
  return {
    mlpInput: defineLinearLayer(`${prefix}.mlp.fc1`, SIGLIP_WIDTH, 4 * SIGLIP_WIDTH),
    mlpOutput: defineLinearLayer(`${prefix}.mlp.fc2`, 4 * SIGLIP_WIDTH, SIGLIP_WIDTH),
  };
}

function defineBlockWeights(prefix: string): BlockWeights {
  const defineProjection = (name: string): LinearLayer =>
    defineLinearLayer(`${prefix}.self_attn.${name}_proj`, SIGLIP_WIDTH, SIGLIP_WIDTH);
  return {
    attentionNormPrefix: `${prefix}.layer_norm1`,
    query: defineProjection('q'),
    key: defineProjection('k'),
    value: defineProjection('v'),
    attentionOutput: defineProjection('out'),
    mlpNormPrefix: `${prefix}.layer_norm2`,
    ...defineMlp(prefix),
  };
}

/** Adds the position embeddings and the blocks, which the image and text towers have in common. */
export function addSiglipTower(
  graph: GraphBuilder,
  { values, count }: TokenSequence,
  tower: 'vision_model' | 'text_model',
  precision: Precision,
): TokenSequence {
  const positions = graph.addFloatWeight([count, SIGLIP_WIDTH], (readTensor) =>
    readTensor(`${tower}.embeddings.position_embedding.weight`),
  );
  let tokens: TokenSequence = { values: graph.addNode('Add', [values, positions]), count };
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    const weights = defineBlockWeights(`${tower}.encoder.layers.${layerIndex}`);
    tokens = addTransformerBlock(graph, tokens, weights, { ...ARCHITECTURE, precision });
  }
  return tokens;
}

/** The pooling head stores its query, key and value projections in one tensor, in that order. */
function definePoolingProjection(partIndex: number): LinearLayer {
  const prefix = 'vision_model.head.attention.in_proj';
  const getRange = (length: number): { start: number; length: number } => ({
    start: partIndex * length,
    length,
  });
  return {
    inputSize: SIGLIP_WIDTH,
    outputSize: SIGLIP_WIDTH,
    loadWeight: (readTensor) => readTensor(`${prefix}_weight`, getRange(SIGLIP_WIDTH ** 2)),
    loadBias: (readTensor) => readTensor(`${prefix}_bias`, getRange(SIGLIP_WIDTH)),
  };
}

function addAttentionPooling(graph: GraphBuilder, tokens: TokenSequence): string {
  const prefix = 'vision_model.head';
  const normalized = addLayerNorm(graph, tokens.values, 'vision_model.post_layernorm', SIGLIP_WIDTH);
  const probe = graph.addFloatWeight([1, 1, SIGLIP_WIDTH], (readTensor) => readTensor(`${prefix}.probe`));
  const context = graph.addNode(
    'MultiHeadAttention',
    [
      addLinear(graph, probe, definePoolingProjection(0), 'fp32'),
      addLinear(graph, normalized, definePoolingProjection(1), 'fp32'),
      addLinear(graph, normalized, definePoolingProjection(2), 'fp32'),
    ],
    { num_heads: ARCHITECTURE.headCount },
  );
  const pooled = addLinear(
    graph,
    context,
    defineLinearLayer(`${prefix}.attention.out_proj`, SIGLIP_WIDTH, SIGLIP_WIDTH),
    'fp32',
  );
  return addResidualMlp(
    graph,
    pooled,
    { mlpNormPrefix: `${prefix}.layernorm`, ...defineMlp(prefix) },
    { ...ARCHITECTURE, precision: 'fp32' },
  );
}

export function createSiglipImageGraph(precision: Precision): GraphBuilder {
  const graph = new GraphBuilder();
  const values = addPatchEmbedding(
    graph,
    'vision_model.embeddings.patch_embedding',
    PATCH_SIZE,
    SIGLIP_WIDTH,
  );
  const tokens = addSiglipTower(
    graph,
    { values, count: (INPUT_SIZE / PATCH_SIZE) ** 2 },
    'vision_model',
    precision,
  );
  graph.addOutput('siglip', addAttentionPooling(graph, tokens));
  return graph;
}
