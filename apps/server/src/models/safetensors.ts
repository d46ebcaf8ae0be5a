import { open } from 'node:fs/promises';

/** Reads a float32 tensor, or `range.length` of its values from `range.start`. */
export type TensorReader = (name: string, range?: { start: number; length: number }) => Promise<Float32Array>;

type Header = Record<string, { dtype: string; data_offsets: [number, number] } | undefined>;

const HEADER_LENGTH_BYTES = 8;

async function readBytes(filePath: string, position: number, byteCount: number): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(byteCount);
  const file = await open(filePath);
  try {
    const { bytesRead } = await file.read(bytes, 0, byteCount, position);
    if (bytesRead < byteCount) throw new Error(`${filePath} ends before byte ${position + byteCount}`);
    return bytes.buffer;
  } finally {
    await file.close();
  }
}

/**
 * Reads tensors one at a time, so that memory stays bounded by the largest tensor.
 * With `slice`, `filePath` supplies the header alone and the tensors come from a byte range of the
 * original file that is stored separately.
 */
export async function createTensorReader(
  filePath: string,
  slice = { filePath, byteOffset: 0 },
): Promise<TensorReader> {
  const headerLength = Number(
    Buffer.from(await readBytes(filePath, 0, HEADER_LENGTH_BYTES)).readBigUInt64LE(),
  );
  const header: Header = JSON.parse(
    Buffer.from(await readBytes(filePath, HEADER_LENGTH_BYTES, headerLength)).toString(),
  );
  const dataOffset = HEADER_LENGTH_BYTES + headerLength - slice.byteOffset;

  return async (name, range) => {
    const entry = header[name];
    if (entry?.dtype !== 'F32') throw new Error(`${filePath} has no float32 tensor "${name}"`);
    const [begin, end] = entry.data_offsets;
    const position = dataOffset + begin + (range?.start ?? 0) * Float32Array.BYTES_PER_ELEMENT;
    const byteCount = range ? range.length * Float32Array.BYTES_PER_ELEMENT : end - begin;
    return new Float32Array(await readBytes(slice.filePath, position, byteCount));
  };
}
