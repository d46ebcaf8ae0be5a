import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** Returns `html` as a PDF whose page size is in points. Phones only: a browser cannot print to a file. */
export async function printHtml(
  html: string,
  { width, height }: { width: number; height: number },
): Promise<Uint8Array> {
  // Without `textZoom`, Android applies the system's font scale to the page.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
