// Two columns are read one after the other. Dates beside a job, or headings in the margin, are not
// columns: what tells them apart is that real columns each have section headings of their own.
import { headingKind } from '../facts/headings';
import type { Line } from '../line';
import { rowsOf, type Run } from './runs';

interface Marked extends Run {
  isHeading: boolean;
}

interface Split {
  x: number;
  /** The rows that the gutter runs through. */
  from: number;
  to: number;
  worth: number;
}

const MAX_DEPTH = 4;

function lookAlike(one: Run, other: Run): boolean {
  const inCapitals = ({ text }: Run): boolean => text === text.toUpperCase();
  if (Math.abs(one.size - other.size) < 0.6)
    return one.font === other.font || inCapitals(one) === inCapitals(other);
  return Math.min(one.size, other.size) > 11.5 || (inCapitals(one) && inCapitals(other));
}

function splitsAt(rows: Marked[][], x: number): Split[] {
  const splits: Split[] = [];
  let from = 0;
  for (let to = 0; to <= rows.length; to++) {
    if (rows[to]?.every((run) => run.left >= x || run.right <= x)) continue;
    const band = rows.slice(from, to).flat();
    const headings = band.filter((run) => run.isHeading);
    const [left, right] = [headings.filter((run) => run.left < x), headings.filter((run) => run.left >= x)];
    if (left.some((one) => right.some((other) => lookAlike(one, other)))) {
      // Of the gutters through the same rows, the one nearest the right column's headings.
      const distance = Math.min(...right.map((run) => run.left)) - x;
      splits.push({ x, from, to, worth: band.length - distance / 1000 });
    }
    from = to + 1;
  }
  return splits;
}

function lineOf(row: Run[]): Line {
  const sizes = row.map(({ size }) => size);
  return { text: row.map(({ text }) => text).join('\t'), size: sizes[0] ?? 0, sizes };
}

const lengthOf = (runs: Run[]): number => runs.reduce((sum, { text }) => sum + text.length, 0);

function order(runs: Marked[], depth: number): Line[] {
  const rows = rowsOf(runs);
  const gutters = depth < MAX_DEPTH ? new Set(runs.map(({ left }) => Math.floor(left - 0.5))) : [];
  const [best] = [...gutters].flatMap((x) => splitsAt(rows, x)).sort((one, other) => other.worth - one.worth);
  if (!best) return rows.map(lineOf);

  const band = rows.slice(best.from, best.to).flat();
  // The main column comes last, since it is the one that runs on below.
  const columns = [band.filter((run) => run.left < best.x), band.filter((run) => run.left >= best.x)]
    .sort((one, other) => lengthOf(one) - lengthOf(other))
    .map((column) =>
      order(column, depth + 1).map((line, at) => (at ? line : { ...line, opensColumn: true })),
    );
  return [
    ...order(rows.slice(0, best.from).flat(), depth + 1),
    ...columns.flat(),
    ...order(rows.slice(best.to).flat(), depth + 1),
  ];
}

export function readingOrder(runs: Run[]): Line[] {
  return order(
    runs.map((run) => ({
      ...run,
      isHeading: !run.text.endsWith(':') && headingKind(run.text) !== undefined,
    })),
    0,
  );
}
