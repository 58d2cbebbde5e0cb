import { isCurrency } from './money';

export type AmountReading = { amount: number } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount in figures, such as 85000.' };

/** The mark between thousands. Read from a formatted number, since Hermes on iOS has no `formatToParts`. */
function groupMark(locale: string): string | undefined {
  return /[.,]/.exec((1_234_567).toLocaleString(locale))?.[0];
}

/** Three letters that are no currency's code: “45 mil” and “60 Tsd” are not 45 and 60. */
function isOtherWord(mark: string): boolean {
  const letters = /[a-z]{3}/i.exec(mark)?.[0];
  return letters !== undefined && !isCurrency(letters.toUpperCase());
}

/** Reads an amount as people type it: `85,000`, `85 000`, `85.000,50`, `€85k`. It never guesses. */
export function readAmount(typed: string, locale: string): AmountReading {
  const bare = typed
    .normalize('NFKC')
    .trim()
    .replace(
      /^(?:[a-z]{0,2}\p{Sc}|[a-z]{3}|(?:rs|kr)\.?)\s*|(?:[.,]-)?\s*(?:\p{Sc}|[a-z]{3}|kr\.?|zł|kč)?$/giu,
      (mark) => (isOtherWord(mark) ? mark : ''),
    );
  const parts = /^(\d+|[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{1,2}))?\s*(k)?$/i.exec(bare);
  if (!parts) return NOT_AN_AMOUNT;

  const [, whole = '', group, point, fraction = '0', thousands] = parts;
  if (group && group === point) return NOT_AN_AMOUNT;
  const digits = whole.replace(/\D/g, '');
  const couldBeDecimal = !point && /^\d+[.,]\d{3}$/.test(whole);
  if (couldBeDecimal && group !== groupMark(locale)) {
    return { problem: `“${whole}” can be read in two ways. For thousands, write ${digits}.` };
  }
  return { amount: Number(`${digits}.${fraction}e${thousands ? 3 : 0}`) };
}
