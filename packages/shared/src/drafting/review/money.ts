import { CURRENCIES } from '../../format';
import { PAY_PERIODS, type PayPeriod } from '../../terms';
import { before, mentions, type Mention } from './mentions';
import type { Sentence } from './sentences';

const SIGN = String.raw`(?:\p{Sc}\s?(?:CA|US|AU|NZ|GB|HK|SG|MX)(?!\p{L})|[A-Z]{0,3}\p{Sc}|(?:${CURRENCIES.join('|')}|[Ee]uros?|dollars|kr\.?|zł|Kč)(?!\p{L}))`;
const FIGURE = String.raw`(\d{1,3}(?:[.,'’\s]\d{2,3})*[.,'’\s]\d{3}(?!\d)|\d{1,12})(?:[.,](\d{1,2})(?!\d))?(\s?[kK](?!\p{L}))?`;
const AMOUNT = String.raw`(?:(${SIGN})\s?)?${FIGURE}(?:\s?(${SIGN}))?`;
const PER: Record<PayPeriod, string> = {
  year: String.raw`(?:an?|[Pp]er|each)\s(?:[Yy]ear|[Aa]nnum|jaar)|[Aa]nnual(?:ly)?|[Yy]early|p\.a\.|/\s?(?:[Yy]ear|[Yy]r)|pro Jahr|par an|al año|por ano`,
  month: String.raw`(?:an?|[Pp]er|each)\s(?:[Mm]onth|maand)|[Mm]onthly|/\s?(?:[Mm]onth|mo)|pro Monat|par mois|al mes|por mês`,
  hour: String.raw`(?:an?|[Pp]er)\s(?:[Hh]our|hr|uur)|[Hh]ourly|/\s?(?:[Hh]our|[Hh][Rr]|h)|pro Stunde|par heure|por hora`,
};
const PERIOD = String.raw`(?:\+?\s?(?:[A-Z]{3}\s)?(?:gross\s|brutto\s)?(?:${PAY_PERIODS.map((period) => `(${PER[period]})`).join('|')})(?!\p{L}))?`;
const MONEY = new RegExp(
  String.raw`(?<![\p{L}\p{N}.,])${AMOUNT}(?:(?:/(?:hr|hour|yr|year))?\s?(?:[-–—]|to|and|bis|à|a|tot)\s?${AMOUNT})?${PERIOD}`,
  'gu',
);

const ADJECTIVE = /\b(annual|yearly|monthly|hourly) (?:gross |base )?(?:salary|pay|rate|wage)[^\d.]{0,30}$/i;
const PERIOD_BEFORE: Record<string, PayPeriod> = {
  annual: 'year',
  yearly: 'year',
  monthly: 'month',
  hourly: 'hour',
};

const SIGNS: Record<string, RegExp> = {
  '€': /EUR/,
  euro: /EUR/,
  '£': /GBP|EGP/,
  $: /D$|MXN|BRL|ARS|CLP|COP|UYU|DOP/,
  dollar: /D$/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
};

export interface Money extends Mention {
  amounts: number[];
  sign?: string;
  period?: PayPeriod;
}

/** Every figure or range that could be money. */
export function moneyIn(sentences: Sentence[]): Money[] {
  return mentions(sentences, MONEY).flatMap(({ groups, ...mention }) => {
    const [low, high] = [groups.slice(0, 5), groups.slice(5, 10)];
    const amounts = [low, high].flatMap(([, whole, cents = '0', thousands]) => {
      if (!whole) return [];
      const amount = Number(`${whole.replace(/\D/g, '')}.${cents}`);
      // In "58–70k" the k belongs to both.
      return [thousands || (high[3] && amount < 1000) ? Math.round(amount * 1000) : amount];
    });
    const sign = low[0] ?? low[4] ?? high[0] ?? high[4];
    const period =
      PAY_PERIODS.find((_, index) => groups[10 + index]) ??
      PERIOD_BEFORE[ADJECTIVE.exec(before(mention))?.[1]?.toLowerCase() ?? ''];
    return [{ ...mention, amounts, sign, period }];
  });
}

/** False only where its sign names another currency. */
export function couldBeIn({ sign }: Money, currency: string): boolean {
  if (!sign) return true;
  if (CURRENCIES.includes(sign)) return sign === currency;
  return (
    Object.entries(SIGNS)
      .find(([mark]) => sign.toLowerCase().includes(mark))?.[1]
      .test(currency) ?? true
  );
}
