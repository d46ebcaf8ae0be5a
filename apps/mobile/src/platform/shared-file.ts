export interface SharedFile {
  /** Without a directory, and without the characters that a file system or a URI reserves. */
  fileName: string;
  mimeType: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}
