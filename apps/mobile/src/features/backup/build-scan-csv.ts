import dayjs from 'dayjs';
import { unparse } from 'papaparse';
import type { Snapshot } from '@/database/snapshot';
import { getScanName } from '@/state/scan-guide';
import { CATEGORY_LABELS, CONFIDENCE_LABELS } from '@/ui';

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_OR_BOOLEAN = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\s*(?:true|false)\s*$/i;
const MONTH_OR_MERIDIEM =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|[ap]m/gi;
const NUMERIC_TEXT = /^(?=\D*\d)[\d\s.,/:%()$£€¥e+-]+$/i;

const COLUMNS = ['Date', 'Name', 'Scientific name', 'Category', 'Confidence', 'Lawn', 'Favourite', 'Note'];

/** Prefixes an apostrophe when a spreadsheet would read `text` as a formula, a boolean, a number or a date. */
function escapeText(text: string): string {
  const isConvertible =
    FORMULA_OR_BOOLEAN.test(text) || NUMERIC_TEXT.test(text.replace(MONTH_OR_MERIDIEM, ''));
  return isConvertible ? `'${text}` : text;
}

/** One row per scan, newest first. */
export function buildScanCsv({ records, settings }: Snapshot): string {
  const lawnNames = new Map<string | null, string>(records.lawns.map(({ id, name }) => [id, name]));
  const rows = [...records.scans]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map((scan) => [
      dayjs(scan.createdAt).format('YYYY-MM-DD HH:mm'),
      escapeText(getScanName(scan, settings.country)),
      escapeText(scan.scientificName ?? ''),
      CATEGORY_LABELS[scan.category],
      scan.isUserChosen ? 'Chosen by you' : CONFIDENCE_LABELS[scan.confidence],
      escapeText(lawnNames.get(scan.lawnId) ?? ''),
      scan.favorite ? 'Yes' : 'No',
      escapeText(scan.note),
    ]);
  return BYTE_ORDER_MARK + unparse({ fields: COLUMNS, data: rows }, { quotes: true });
}
