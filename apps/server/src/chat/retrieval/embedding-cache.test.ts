import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/create-temporary-directory';
import { loadEmbeddings } from './embedding-cache';

const createEncoder = (modelId = 'first') => ({
  modelId,
  encodeText: vi.fn(async (text) => Float32Array.of(text.length)),
});

describe('loadEmbeddings', () => {
  it('encodes only the texts that the cache lacks', async () => {
    const directory = await createTemporaryDirectory();
    await loadEmbeddings(['mow'], createEncoder(), directory);
    const encoder = createEncoder();
    const embeddings = await loadEmbeddings(['mow', 'water'], encoder, directory);
    expect(encoder.encodeText.mock.calls).toEqual([['water']]);
    expect([...embeddings.get('mow')]).toEqual([3]);
  });

  it('encodes a text once for concurrent callers', async () => {
    const directory = await createTemporaryDirectory();
    const encoder = createEncoder();
    await Promise.all([1, 2, 3].map(() => loadEmbeddings(['mow'], encoder, directory)));
    expect(encoder.encodeText).toHaveBeenCalledOnce();
  });

  it('ignores the embeddings of another model', async () => {
    const directory = await createTemporaryDirectory();
    await loadEmbeddings(['mow'], createEncoder(), directory);
    const encoder = createEncoder('second');
    await loadEmbeddings(['mow'], encoder, directory);
    expect(encoder.encodeText).toHaveBeenCalledOnce();
  });

  it('rebuilds a damaged cache', async () => {
    const directory = await createTemporaryDirectory();
    await loadEmbeddings(['mow'], createEncoder(), directory);
    const [fileName] = await readdir(directory);
    await writeFile(path.join(directory, fileName), 'damaged');
    const embeddings = await loadEmbeddings(['mow'], createEncoder(), directory);
    expect([...embeddings.get('mow')]).toEqual([3]);
  });
});
