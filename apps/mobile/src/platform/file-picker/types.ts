/** A file that is read in parts, so that its size does not matter. */
export interface PickedFile {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): void;
}
