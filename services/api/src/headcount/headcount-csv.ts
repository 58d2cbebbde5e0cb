import { seatsUsed, shortfall, type HeadcountRow } from '@hiring/shared/headcount';
import { stringify } from 'csv-stringify/sync';

const HEADINGS = ['Department', 'Budgeted', 'Approved', 'Open', 'Filled', 'Pending', 'Left', 'Over budget'];

/** Excel knows UTF-8 by the byte-order mark, and would run a name that starts like a formula. */
export function headcountCsv(rows: HeadcountRow[]): string {
  const lines = rows.map((row) => [
    row.name,
    row.budgeted,
    row.approved,
    row.open,
    row.filled,
    row.pending,
    Math.max(0, row.budgeted - seatsUsed(row)),
    shortfall(row, 0),
  ]);
  return stringify([HEADINGS, ...lines], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
