/** A file, or a byte range of one, at a pinned revision of a Hugging Face repository. */
export interface ModelFile {
  repository: string;
  revision: string;
  fileName: string;
  byteCount: number;
  sha256: string;
  /** When set, only `byteCount` bytes from this offset of the remote file are stored and checksummed. */
  byteOffset?: number;
}

export type ProgressListener = (file: ModelFile, storedByteCount: number) => void;

/** A failure to provide a model file. `message` states the cause and the remedy for an operator. */
export class ModelStoreError extends Error {}

export function formatModelName(file: ModelFile): string {
  return `${file.repository}/${file.fileName}`;
}
