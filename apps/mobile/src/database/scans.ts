import { getTaxon, normalizeSearchText, omitHerbicides, type Interpretation } from '@lawn/agronomy';
import type { Category, IdentifyResponse } from '@lawn/contract';
import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { PreparedPhoto } from '@/platform/photo-preparation';
import {
  deleteWithPhotos,
  getAdditionalImagePath,
  getPhotoPaths,
  listRecordPhotoPaths,
  saveWithPhotos,
  type LocalStore,
} from './photos';
import {
  getRecord,
  getRecords,
  observeHasRecords,
  observeRecord,
  observeRecords,
  observeTables,
  queryTable,
} from './read';
import type { Scan } from './records';
import { runTransaction } from './transaction';
import { incrementUsage } from './usage';

export interface ScanFilter {
  ids?: string[];
  category?: Category;
  favorite?: true;
  lawnId?: string;
  searchText?: string;
  limit?: number;
}

function buildClauses({ ids, category, favorite, lawnId, searchText = '', limit }: ScanFilter): Q.Clause[] {
  const searchTerms = normalizeSearchText(searchText).split(' ').filter(Boolean);
  const clauses: Q.Clause[] = searchTerms.map((term) => Q.where('search_text', Q.includes(term)));
  if (ids) clauses.push(Q.where('id', Q.oneOf(ids)));
  if (category) clauses.push(Q.where('category', category));
  if (favorite) clauses.push(Q.where('favorite', true));
  if (lawnId) clauses.push(Q.where('lawn_id', lawnId));
  clauses.push(Q.sortBy('created_at', Q.desc));
  if (limit) clauses.push(Q.take(limit));
  return clauses;
}

/** Newest first. */
export function getScans(database: Database, filter: ScanFilter = {}): Promise<Scan[]> {
  return getRecords(database, 'scans', buildClauses(filter));
}

export function observeScans(database: Database, filter: ScanFilter): Observable<Scan[]> {
  return observeRecords(database, 'scans', buildClauses(filter));
}

/** Reads no record, so it suits a filter without a `limit`. */
export function observeScanIds(database: Database, filter: ScanFilter): Observable<string[]> {
  return observeTables(database, ['scans'], () =>
    queryTable(database, 'scans', buildClauses(filter)).fetchIds(),
  );
}

export function observeHasScans(database: Database): Observable<boolean> {
  return observeHasRecords(database, 'scans');
}

export function getScan(database: Database, scanId: string | null): Promise<Scan | null> {
  return getRecord(database, 'scans', scanId);
}

export function observeScan(database: Database, scanId: string | null): Observable<Scan | null> {
  return observeRecord(database, 'scans', scanId);
}

const PROBABILITY_DIGIT_COUNT = 4;

type ResultFields = Pick<Scan, keyof IdentifyResponse & keyof Scan>;

/**
 * Keeps the received guide only when the catalog cannot rebuild it, and then without its herbicide advice,
 * which goes stale. Rows stay small because a browser parses all of them at launch.
 */
export function convertResultToFields(result: IdentifyResponse): ResultFields {
  const { recommendedActiveIngredients, care, candidates, ...fields } = result;
  return {
    ...fields,
    ...(getTaxon(result.taxonId) ? { features: [], care: {} } : { care: omitHerbicides(care) }),
    candidates: candidates.map(({ taxonId, probability }) => ({
      taxonId,
      probability: Number(probability.toPrecision(PROBABILITY_DIGIT_COUNT)),
    })),
  };
}

/** What is fixed when the photo is taken. */
export type ScanOrigin = Pick<Scan, 'id' | 'createdAt' | 'lawnId'>;

/** Returns a scan that is not yet saved. */
export function buildScan(result: IdentifyResponse, origin: ScanOrigin): Scan {
  const { id, createdAt, lawnId } = origin;
  return {
    ...convertResultToFields(result),
    ...getPhotoPaths(id),
    id,
    createdAt,
    updatedAt: createdAt,
    lawnId,
    additionalImagePaths: [],
    traitAnswers: {},
    isUserChosen: false,
    replacedIdentification: null,
    note: '',
    favorite: false,
  };
}

/** Saves `scan` with its photo and counts it against the quota of the day that holds `time`. */
export function saveScan(
  { database, photoStore }: LocalStore,
  scan: Scan,
  photo: PreparedPhoto,
  time: number,
): Promise<void> {
  return saveWithPhotos(
    photoStore,
    { [scan.imagePath]: photo.image.bytes, [scan.thumbPath]: photo.thumbnail.bytes },
    () =>
      runTransaction(database, async (transaction) => {
        transaction.createRecord('scans', scan);
        await incrementUsage(transaction, 'scansUsed', time);
      }),
  );
}

export function updateScan(
  database: Database,
  scanId: string,
  changes: Partial<Omit<Scan, 'id'>>,
): Promise<void> {
  return runTransaction(database, (transaction) => transaction.updateRecords('scans', scanId, changes));
}

/** Saves a further view with the result of all the views. It is not counted against the quota. */
export function saveAdditionalView(
  { database, photoStore }: LocalStore,
  { id, additionalImagePaths }: Scan,
  imageBytes: Uint8Array,
  fields: ResultFields,
): Promise<void> {
  const path = getAdditionalImagePath(id, additionalImagePaths.length + 1);
  return saveWithPhotos(photoStore, { [path]: imageBytes }, () =>
    updateScan(database, id, {
      ...fields,
      isUserChosen: false,
      additionalImagePaths: [...additionalImagePaths, path],
    }),
  );
}

/** The user's choice counts as High, so that the guide gives that plant's full advice. */
export function correctScan(
  database: Database,
  scan: Scan,
  choice: Omit<Interpretation, 'confidence'>,
): Promise<void> {
  const { taxonId, commonName, scientificName, category, confidence } = scan;
  return updateScan(database, scan.id, {
    ...choice,
    confidence: 'high',
    isUserChosen: true,
    replacedIdentification: scan.isUserChosen
      ? scan.replacedIdentification
      : { taxonId, commonName, scientificName, category, confidence },
  });
}

export function revertScanCorrection(
  database: Database,
  { id, replacedIdentification }: Scan,
): Promise<void> {
  return updateScan(database, id, {
    ...replacedIdentification,
    isUserChosen: false,
    replacedIdentification: null,
  });
}

/** Linked conversations keep their messages. */
export async function deleteScans({ database, photoStore }: LocalStore, scanIds: string[]): Promise<void> {
  const scans = await getScans(database, { ids: scanIds });
  await deleteWithPhotos(photoStore, scans.flatMap(listRecordPhotoPaths), () =>
    runTransaction(database, async (transaction) => {
      await transaction.updateRecords('conversations', [Q.where('scan_id', Q.oneOf(scanIds))], {
        scanId: null,
      });
      await transaction.deleteRecords('scans', [Q.where('id', Q.oneOf(scanIds))]);
    }),
  );
}
