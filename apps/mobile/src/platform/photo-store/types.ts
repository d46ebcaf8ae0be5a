export interface PhotoHandle {
  uri: string;
  /** Invalidates `uri`. */
  release(): void;
}

/** The only owner of stored photos. Paths are relative to its directory. */
export interface PhotoStore {
  writePhoto(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the photo is missing, as does `openPhoto`. */
  readPhoto(path: string): Promise<Uint8Array | null>;
  openPhoto(path: string): Promise<PhotoHandle | null>;
  listPhotoPaths(): Promise<string[]>;
  /** Ignores missing photos. */
  deletePhotos(paths: string[]): Promise<void>;
}
