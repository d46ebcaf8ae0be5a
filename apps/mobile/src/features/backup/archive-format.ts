import { lawnContextSchema } from '@lawn/contract';
import { z } from 'zod';
import { APP_NAME, UserFacingError } from '@/ui';

export const ARCHIVE_FORMAT = 'grass-identification-backup';
/** Increment it when a record schema changes, and convert the earlier versions in read-archive.ts. */
export const ARCHIVE_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const RECORD_DIRECTORY = 'records/';
export const PHOTO_DIRECTORY = 'photos/';
export const RECORDS_PER_FILE = 200;

const MEBIBYTE = 1024 * 1024;

/** Uncompressed sizes. All the records are in memory at once, and one photo at a time. */
export const ARCHIVE_LIMITS = {
  entryCount: 250_000,
  entryBytes: 16 * MEBIBYTE,
  recordBytes: 512 * MEBIBYTE,
  totalBytes: 32 * 1024 * MEBIBYTE,
};

export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

const { country, subdivision, climate } = lawnContextSchema.required().shape;

export const manifestSchema = manifestHeaderSchema.extend({
  /** Every other entry, so that a missing one is noticed. */
  paths: z.array(z.string()),
  settings: z.object({
    country: country.nullable(),
    subdivision: subdivision.nullable(),
    climate: climate.nullable(),
    activeLawnId: z.string().nullable(),
    businessName: z.string(),
  }),
});
export type Manifest = z.infer<typeof manifestSchema>;

const REFUSAL_MESSAGES = {
  not_a_backup: `That file isn't a ${APP_NAME} backup`,
  corrupt: 'That backup is damaged or incomplete',
  oversized: 'That backup is too large to restore',
  newer_version: 'That backup is from a newer version — update the app first',
  unsafe_path: 'That backup has files outside its own folder',
};

export class ArchiveError extends UserFacingError {
  constructor(reason: keyof typeof REFUSAL_MESSAGES, cause?: unknown) {
    super(REFUSAL_MESSAGES[reason], { cause });
  }
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
