import { Presets, SingleBar } from 'cli-progress';
import type { ModelFile, ProgressListener } from './model-file';

const BYTES_PER_MEGABYTE = 1e6;

/** Draws one bar on stderr for all running downloads, and nothing for files that are already stored. */
export function createProgressBar(): ProgressListener {
  const bar = new SingleBar(
    {
      format: 'Downloading models {bar} {percentage}% ({value} of {total} MB)',
      noTTYOutput: true,
      notTTYSchedule: 5_000,
    },
    Presets.shades_classic,
  );
  const downloads = new Map<string, { file: ModelFile; storedByteCount: number }>();

  return (file, storedByteCount) => {
    if (storedByteCount === file.byteCount && !downloads.has(file.sha256)) return;
    if (storedByteCount === 0) downloads.delete(file.sha256);
    else downloads.set(file.sha256, { file, storedByteCount });

    let storedTotal = 0;
    let expectedTotal = 0;
    for (const download of downloads.values()) {
      storedTotal += download.storedByteCount;
      expectedTotal += download.file.byteCount;
    }
    if (expectedTotal > 0) {
      const total = Math.ceil(expectedTotal / BYTES_PER_MEGABYTE);
      const value = Math.ceil(storedTotal / BYTES_PER_MEGABYTE);
      if (!bar.isActive) bar.start(total, value);
      bar.setTotal(total);
      bar.update(value);
    }
    if (storedTotal === expectedTotal) {
      bar.stop();
      downloads.clear();
    }
  };
}
