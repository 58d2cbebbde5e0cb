import { seatsUsed, shortfall } from './budget';
import type { HeadcountRow } from './headcount-api';

const HEADINGS = ['Department', 'Budgeted', 'Approved', 'Open', 'Filled', 'Pending', 'Left', 'Over budget'];

/** Spreadsheets run a cell that starts like a formula, in full-width forms too; an apostrophe keeps it text. */
function textCell(text: string): string {
  return `"${text.replace(/^(?=\s*[=+\-@＝＋－＠])/, "'").replaceAll('"', '""')}"`;
}

/** RFC 4180, with the byte-order mark by which Excel recognises UTF-8. */
export function headcountCsv(rows: HeadcountRow[]): string {
  const lines = rows.map((row) => [
    textCell(row.name),
    row.budgeted,
    row.approved,
    row.open,
    row.filled,
    row.pending,
    Math.max(0, row.budgeted - seatsUsed(row)),
    shortfall(row, 0),
  ]);
  return `\uFEFF${[HEADINGS, ...lines].map((cells) => `${cells.join(',')}\r\n`).join('')}`;
}
