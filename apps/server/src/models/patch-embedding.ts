import type { GraphBuilder } from './graph-builder';
import { addLinear, defineLinearLayer } from './linear-layer';

/** Both encoders take a square RGB image of this edge length, as height × width × channel. */
export const INPUT_SIZE = 224;
export const PIXEL_INPUT_NAME = 'pixels';

/** Adds the image input and projects each patch: 1 × patch count × `width`. */
export function addPatchEmbedding(
  graph: GraphBuilder,
  prefix: string,
  patchSize: number,
  width: number,
): string {
  const gridSize = INPUT_SIZE / patchSize;
  const pixels = graph.addInput(PIXEL_INPUT_NAME, [INPUT_SIZE, INPUT_SIZE, 3]);
  const grid = graph.addReshape(pixels, [gridSize, patchSize, gridSize, patchSize, 3]);
  const patches = graph.addReshape(graph.addNode('Transpose', [grid], { perm: [0, 2, 4, 1, 3] }), [
    1,
    gridSize ** 2,
    -1,
  ]);
  return addLinear(graph, patches, defineLinearLayer(prefix, 3 * patchSize ** 2, width), 'fp32');
}
