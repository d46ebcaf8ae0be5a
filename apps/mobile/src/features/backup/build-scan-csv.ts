import dayjs from 'dayjs';
import { unparse } from 'papaparse';
import type { Snapshot } from '@/database/snapshot';
import { getScanName } from '@/state/scan-guide';
import { CATEGORY_LABELS, CONFIDENCE_LABELS } from '@/ui';

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would turn into a formula, a number or a date. Such a cell gets a leading apostrophe. */
const NON_TEXT_CELL = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\s*\d[\d.,/:%eE+-]*\s*$/;

const COLUMNS = ['Date', 'Name', 'Scientific name', 'Category', 'Confidence', 'Lawn', 'Favourite', 'Note'];

/** One row per scan, newest first. */
export function buildScanCsv({ records, settings }: Snapshot): string {
  const lawnNames = new Map<string | null, string>(records.lawns.map(({ id, name }) => [id, name]));
  const rows = [...records.scans]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map((scan) => [
      dayjs(scan.createdAt).format('YYYY-MM-DD HH:mm'),
      getScanName(scan, settings.country),
      scan.scientificName,
      CATEGORY_LABELS[scan.category],
      scan.isUserChosen ? 'Chosen by you' : CONFIDENCE_LABELS[scan.confidence],
      lawnNames.get(scan.lawnId),
      scan.favorite ? 'Yes' : 'No',
      scan.note,
    ]);
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: COLUMNS, data: rows }, { quotes: true, escapeFormulae: NON_TEXT_CELL })
  );
}
