import { i18n } from '../../../i18n';
import type { CsvRecord } from '../../csv/parseCsv';
import { isDateSerial, readDateCell } from '../../csv/readDateCell';

const RANGE_SEPARATOR = ' → ';
const DATE_PARTS_PATTERN = /^(.*?) ?(\d\d?:\d\d(?:\s[AP]M)?)( \(.+\))?$/;

/** Notion writes a shared day or time zone once: `March 4, 2027 9:00 AM (GMT+1) → 10:30 AM`. */
function completeDate(text: string, otherText: string): string {
  const match = DATE_PARTS_PATTERN.exec(text);
  const otherMatch = DATE_PARTS_PATTERN.exec(otherText);
  if (match === null || otherMatch === null) {
    return text;
  }
  const [, otherDay, , otherZone = ''] = otherMatch;
  const [, day, time, zone = otherZone] = match;
  return `${day || otherDay} ${time}${zone}`;
}

function splitRange(cell: string): string[] {
  const [start, ...rest] = cell.split(RANGE_SEPARATOR);
  const end = rest.join(RANGE_SEPARATOR);
  return [completeDate(start, end), completeDate(end, start)];
}

function isDate(text: string): boolean {
  return !isDateSerial(text) && readDateCell(text).length > 0;
}

function hasDateRanges(cells: readonly string[]): boolean {
  const ranges = cells.filter(cell => cell.includes(RANGE_SEPARATOR));
  return (
    ranges.length > 0 && ranges.every(cell => splitRange(cell).every(isDate))
  );
}

/** Follows each column of date ranges with a column of their ends. The title column must be first. */
export function splitDateRanges(records: readonly CsvRecord[]): CsvRecord[] {
  const [header, ...rows] = records;
  const rangeFlags = header.cells.map(
    (_, index) =>
      index > 0 && hasDateRanges(rows.map(({ cells }) => cells[index] ?? '')),
  );
  return records.map(record => ({
    ...record,
    cells: record.cells.flatMap((cell, index) => {
      if (!rangeFlags[index]) {
        return cell;
      }
      return record === header
        ? [cell, i18n.t('fileImport.table.rangeEndLabel', { label: cell })]
        : splitRange(cell);
    }),
  }));
}
