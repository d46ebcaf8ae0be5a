import type { GraphBuilder } from './graph-builder';

export interface TokenSequence {
  /** 1 × `count` × width. */
  values: string;
  count: number;
  /** 1 × `count` × 1: the number of patches in each token. Absent before the first merge. */
  sizes?: string;
}

interface Attention {
  query: string;
  key: string;
  headCount: number;
  width: number;
}

const GOLDEN_RATIO_FRACTION = 0.618034;
/** Exceeds every score and every difference between cosine similarities. */
const DOMINANT_BIAS = 1e4;

function addColumn(graph: GraphBuilder, count: number, getValue: (index: number) => number): string {
  return graph.addFloats(
    Array.from({ length: count }, (_, index) => getValue(index)),
    [1, count, 1],
  );
}

function addTranspose(graph: GraphBuilder, matrix: string): string {
  return graph.addNode('Transpose', [matrix], { perm: [0, 2, 1] });
}

/** Returns the `count` × `count` cosine similarities of the centred attention keys. */
function addKeySimilarities(graph: GraphBuilder, key: string): string {
  const centered = graph.addNode('Sub', [key, graph.addNode('ReduceMean', [key], { axes: [1] })]);
  const normalized = graph.addNode('LpNormalization', [centered]);
  return graph.addNode('MatMul', [normalized, addTranspose(graph, normalized)]);
}

/** Returns the class token's attention to each token, averaged over the heads. */
function addClassAttention(
  graph: GraphBuilder,
  count: number,
  { query, key, headCount, width }: Attention,
): string {
  const products = graph.addNode('Mul', [key, graph.addSlice(query, 1, 0, 1)]);
  const productsByHead = graph.addReshape(products, [1, count, headCount, -1]);
  const dotProducts = graph.addNode('ReduceSum', [productsByHead, graph.addIntegers([3])], { keepdims: 0 });
  const logits = graph.addNode('Mul', [dotProducts, graph.addFloats([(width / headCount) ** -0.5])]);
  return graph.addNode('ReduceMean', [graph.addNode('Softmax', [logits], { axis: 1 })], { axes: [2] });
}

/** Scores a token by its importance and by its distance from the nearest token that is more important. */
function addRetentionScores(
  graph: GraphBuilder,
  count: number,
  importances: string,
  similarities: string,
): string {
  // Identical patches tie, which would make each of them look unique.
  const tieBreakers = addColumn(graph, count, (index) => 1 + ((index * GOLDEN_RATIO_FRACTION) % 1) / 100);
  const ranks = graph.addNode('Mul', [importances, tieBreakers]);
  const isOutranked = graph.addNode('Less', [ranks, addTranspose(graph, ranks)]);
  const masked = graph.addNode('Where', [isOutranked, similarities, graph.addFloats([-1])]);
  const distances = graph.addNode('Sub', [
    graph.addFloats([1]),
    graph.addNode('ReduceMax', [masked], { axes: [2] }),
  ]);
  const classTokenBias = addColumn(graph, count, (index) => (index === 0 ? DOMINANT_BIAS : 0));
  return graph.addNode('Add', [graph.addNode('Mul', [ranks, distances]), classTokenBias]);
}

/**
 * Keeps the `keptCount` highest-scoring tokens and averages every other token into the most similar
 * of them. The class token stays at index 0 and is never merged.
 */
export function addTokenMerging(
  graph: GraphBuilder,
  tokens: TokenSequence,
  attention: Attention,
  keptCount: number,
): TokenSequence {
  const { count } = tokens;
  const sizes = tokens.sizes ?? addColumn(graph, count, () => 1);
  const similarities = addKeySimilarities(graph, attention.key);
  const importances = graph.addNode('Mul', [addClassAttention(graph, count, attention), sizes]);
  const scores = graph.addReshape(addRetentionScores(graph, count, importances, similarities), [count]);
  const [, keptIndices] = graph.addMultiOutputNode('TopK', [scores, graph.addIntegers([keptCount])], 2);

  const classTokenMask = graph.addNode('Mul', [
    addColumn(graph, count, (index) => (index === 0 ? DOMINANT_BIAS : -DOMINANT_BIAS)),
    addTranspose(
      graph,
      addColumn(graph, keptCount, (index) => Number(index === 0)),
    ),
  ]);
  const affinities = graph.addNode('Add', [
    graph.addNode('Gather', [similarities, keptIndices!], { axis: 2 }),
    classTokenMask,
  ]);
  const assignments = addTranspose(
    graph,
    graph.addNode('Mul', [graph.addNode('Hardmax', [affinities]), sizes]),
  );
  // A kept token receives nothing when an identical one precedes it, and its size is a divisor.
  const mergedSizes = graph.addNode('Max', [
    graph.addNode('ReduceSum', [assignments, graph.addIntegers([2])]),
    graph.addFloats([1e-6]),
  ]);
  const values = graph.addNode('MatMul', [graph.addNode('Div', [assignments, mergedSizes]), tokens.values]);
  return { values, count: keptCount, sizes: mergedSizes };
}
