import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/create-temporary-directory';
import { GraphBuilder } from './graph-builder';
import { buildCachedGraph } from './graph-cache';
import { createInferenceSession } from './inference-session';
import { addLinear, addLinearAfterGelu, defineLinearLayer } from './linear-layer';

const SIZE = 64;

/** Runs a layer whose weights are all 1 on one constant token for each of `tokenValues`. */
async function runSummingLayer(addLayer, tokenValues) {
  const dims = [1, tokenValues.length, SIZE];
  const graph = new GraphBuilder();
  graph.addOutput(
    'output',
    addLayer(graph, graph.addInput('input', dims), defineLinearLayer('layer', SIZE, SIZE), 'int8'),
  );
  const readTensor = async (name) =>
    name === 'layer.weight' ? new Float32Array(SIZE ** 2).fill(1) : new Float32Array(SIZE);
  const modelPath = await buildCachedGraph(
    { name: 'layer', graph, openWeights: async () => readTensor },
    createTemporaryDirectory(),
  );
  const session = await createInferenceSession(modelPath, { threadCount: 1 });
  onTestFinished(session.release);
  const data = Float32Array.from(tokenValues.flatMap((value) => Array(SIZE).fill(value)));
  const { output } = await session.run({ input: { data, dims } });
  return tokenValues.map((_, index) => output.data[index * SIZE] / SIZE);
}

test('the largest inputs and weights do not saturate in int8', async () => {
  expect(await runSummingLayer(addLinear, [1, 1])).toEqual([expect.closeTo(1, 1), expect.closeTo(1, 1)]);
});

test('a token keeps its precision beside one that is a thousand times larger', async () => {
  const [smallOutput] = await runSummingLayer(addLinearAfterGelu, [1, 1000]);
  expect(smallOutput).toBeCloseTo(1, 1);
});
