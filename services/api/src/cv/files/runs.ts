// A PDF holds scraps of text at positions. These steps join them into phrases and rows.
import { tidy } from '../line';

export interface Piece {
  text: string;
  left: number;
  right: number;
  /** The baseline, from the top. */
  y: number;
  size: number;
  font: string;
}

/** Pieces that follow each other on a baseline with no more than a word's space between them. */
export type Run = Piece;

export function rowsOf<Item extends Piece>(pieces: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const piece of pieces.toSorted((one, other) => one.y - other.y)) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && piece.y - first.y < Math.min(piece.size, first.size) * 0.45) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => row.sort((one, other) => one.left - other.left));
}

const isSpacedOut = (text: string): boolean =>
  /^(?:\S{1,2} +){2,}\S{1,2}$/.test(text) && /\p{L} \p{L} \p{L}/u.test(text);

/** "J A N E" is one word, set wide. */
function closeUp(text: string): string {
  return isSpacedOut(text.trim()) ? text.replace(/ ( *)/g, '$1') : text;
}

export function runsOf(pieces: Piece[]): Run[] {
  const runs: Run[] = [];
  for (const row of rowsOf(pieces)) {
    let run: Run | undefined;
    let last: Piece | undefined;
    let spaced = false;
    for (const piece of row) {
      if (!piece.text.trim()) {
        spaced = true;
        continue;
      }
      // Some writers fake bold type by printing it twice.
      if (last?.text === piece.text && piece.left - last.left < piece.size * 0.1) continue;
      const gap = run ? (piece.left - run.right) / Math.min(piece.size, run.size) : Infinity;
      // Smaller type after a space is another phrase, such as a job title beside the name.
      const shrinks = last && gap > 0.15 && piece.size < last.size * 0.75 && /\p{L}{2}/u.test(last.text);
      if (run && gap < 1.1 && !shrinks) {
        // An icon in front of an address is a letter or a word of another font.
        const followsIcon = piece.font !== last?.font && /^[^@]+@/.test(piece.text);
        run.text += (followsIcon || gap > 0.15 || (spaced && gap > 0.05) ? ' ' : '') + closeUp(piece.text);
        run.right = Math.max(run.right, piece.right);
        // A bullet or an icon does not set the size of the words after it.
        if (!/\p{L}/u.test(run.text.slice(0, -piece.text.length)))
          [run.size, run.font] = [piece.size, piece.font];
      } else {
        runs.push((run = { ...piece, text: closeUp(piece.text) }));
      }
      [last, spaced] = [piece, false];
    }
  }
  return runs
    .map((run) => ({ ...run, text: tidy(closeUp(run.text)) }))
    .filter(({ text }) => text && text !== '•');
}
