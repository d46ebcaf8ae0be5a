import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { SIGLIP_WEIGHTS } from '../../src/models/encoder-files';
import { GraphBuilder } from '../../src/models/graph-builder';
import { buildCachedGraph, getGraphId, type GraphDefinition } from '../../src/models/graph-cache';
import { createInferenceSession } from '../../src/models/inference-session';
import { addLinear, defineLinearLayer } from '../../src/models/linear-layer';
import type { ModelFile, ModelStore } from '../../src/models/model-store';
import { createTensorReader } from '../../src/models/safetensors';
import { addSiglipTower, SIGLIP_WIDTH } from '../../src/models/siglip-graph';
import { addLayerNorm } from '../../src/models/transformer-block';
import { getCachedValue } from './embedding-cache';

const TOKENIZER_FILE: ModelFile = {
  ...SIGLIP_WEIGHTS,
  fileName: 'tokenizer.json',
  byteCount: 34_363_039,
  sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
};
const TOKEN_COUNT = 64;
const PADDING_TOKEN_ID = 0;
const END_TOKEN_ID = 1;

type TextEncoder = (text: string) => Promise<Float32Array>;

function createTextGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const input = { values: graph.addInput('tokens', [1, TOKEN_COUNT, SIGLIP_WIDTH]), count: TOKEN_COUNT };
  const lastToken = graph.addSlice(
    addSiglipTower(graph, input, 'text_model', 'fp32').values,
    1,
    TOKEN_COUNT - 1,
    TOKEN_COUNT,
  );
  const normalized = addLayerNorm(graph, lastToken, 'text_model.final_layer_norm', SIGLIP_WIDTH);
  graph.addOutput(
    'text',
    addLinear(graph, normalized, defineLinearLayer('text_model.head', SIGLIP_WIDTH, SIGLIP_WIDTH), 'fp32'),
  );
  return graph;
}

async function createTextEncoder(
  definition: GraphDefinition,
  modelStore: ModelStore,
  threadCount: number,
): Promise<TextEncoder> {
  const tokenizer = new Tokenizer(
    JSON.parse(await readFile(await modelStore.getFilePath(TOKENIZER_FILE), 'utf8')),
    {},
  );
  const readTensor = await definition.openWeights();
  const modelPath = await buildCachedGraph(definition, join(modelStore.cacheDirectory, 'graphs'));
  const session = await createInferenceSession(modelPath, { threadCount });

  return async (text) => {
    const { ids } = tokenizer.encode(text.toLowerCase(), { add_special_tokens: false });
    const tokenIds = [...ids.slice(0, TOKEN_COUNT - 1), END_TOKEN_ID];
    // The token table is 0.8 GB, so its rows are read from the file instead of being part of the graph.
    const data = new Float32Array(TOKEN_COUNT * SIGLIP_WIDTH);
    await Promise.all(
      Array.from({ length: TOKEN_COUNT }, async (_, index) => {
        const range = { start: (tokenIds[index] ?? PADDING_TOKEN_ID) * SIGLIP_WIDTH, length: SIGLIP_WIDTH };
        data.set(
          await readTensor('text_model.embeddings.token_embedding.weight', range),
          index * SIGLIP_WIDTH,
        );
      }),
    );
    return (await session.run({ tokens: { data, dims: [1, TOKEN_COUNT, SIGLIP_WIDTH] } })).text!.data;
  };
}

/** Returns the SigLIP embedding of each text. The text tower is loaded only for a text that is not cached. */
export async function embedTexts(
  texts: string[],
  modelStore: ModelStore,
  threadCount: number,
): Promise<Map<string, Float32Array>> {
  const definition: GraphDefinition = {
    name: `siglip2-text-${SIGLIP_WEIGHTS.revision.slice(0, 8)}`,
    graph: createTextGraph(),
    openWeights: async () => createTensorReader(await modelStore.getFilePath(SIGLIP_WEIGHTS)),
  };
  const directory = join(modelStore.cacheDirectory, 'embeddings', getGraphId(definition));
  const embeddings = new Map<string, Float32Array>();
  let encodeText: TextEncoder | undefined;
  for (const text of new Set(texts)) {
    const embedding = await getCachedValue(directory, [text], async () => {
      encodeText ??= await createTextEncoder(definition, modelStore, threadCount);
      return encodeText(text);
    });
    embeddings.set(text, embedding);
  }
  return embeddings;
}
