import type { SharedFile } from './shared-file';

/** The browser reads the object URL some time after the click, and reports no end of the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads `chunks` as one file. */
export async function shareFile({ fileName, mimeType, chunks }: SharedFile): Promise<void> {
  // A Blob moves its chunk out of the JavaScript heap, into storage that the browser can page to disk.
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
