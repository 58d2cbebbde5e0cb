import { CURRENCIES } from '../../format';
import { PAY_PERIODS, type PayPeriod } from '../../terms';
import { PHRASES } from '../phrases';
import { payInWords } from '../posting';
import type { Finding } from './finding';
import { after, before, flag, has, mentions, REMOVE, words, type Mention, type Subject } from './sentences';

const SIGN = String.raw`(?:\p{Sc}\s?(?:CA|US|AU|NZ|GB|HK|SG|MX)(?!\p{L})|[A-Z]{0,3}\p{Sc}|(?:${CURRENCIES.join('|')}|[Ee]uros?|dollars|pounds|kr\.?|zł|Kč)(?!\p{L}))`;
const FIGURE = String.raw`(\d{1,3}(?:[.,'’\s]\d{2,3})*[.,'’\s]\d{3}(?!\d)|\d{1,12})(?:[.,](\d{1,2})(?!\d))?(\s?[kK](?!\p{L}))?`;
const AMOUNT = String.raw`(?:(${SIGN})\s?)?${FIGURE}(?:\s?(${SIGN}))?`;
const PER: Record<PayPeriod, string> = {
  year: String.raw`(?:an?|per|each)\s(?:year|annum|jaar)|annually|yearly|p\.a\.|/\s?(?:year|yr)|pro Jahr|par an|al año|por ano`,
  month: String.raw`(?:an?|per|each)\s(?:month|maand)|monthly|/\s?(?:month|mo)|pro Monat|par mois|al mes|por mês`,
  hour: String.raw`(?:an?|per)\s(?:hour|uur)|hourly|/\s?(?:hour|hr|h)|pro Stunde|par heure|por hora`,
};
const PERIOD = String.raw`(?:\s?(?:gross\s|brutto\s)?(?:${PAY_PERIODS.map((period) => `(${PER[period]})`).join('|')})(?!\p{L}))?`;
const MONEY = new RegExp(
  String.raw`(?<![\p{L}\p{N}.,])${AMOUNT}(?:\s?(?:[-–—]|to|and|bis|à|a|tot)\s?${AMOUNT})?${PERIOD}`,
  'gu',
);

const PAY_WORDS = words(
  'salary|salaries|pay|pays|paying|paid|compensation|remuneration|earn\\p{L}*|wages?|rate|base|package|(?:hiring|the) range|\\p{L}*gehalt|vergütung|salaire|rémunération|sal[aá]rio|salaris',
);
const OTHER_MONEY = words(
  'budgets?|revenue|arr|quotas?|raised|funding|deals?|contracts|allowance|stipend|bonus|spend|turnover|portfolio|accounts|invoices?|vouchers?|towards?|targets?|pipeline|sales of|worth|orders?|grants?|purchases?|claims?|transactions?|payments?|gifts?|donations?|costs?|prices?|savings?|jobs|projects',
);
const TO_THE_READER = words(
  "offer\\p{L}*|you(?:'ll| will)? (?:get|make|receive|start)|(?:role|position|job) (?:is|comes)",
);
const SIGNS: Record<string, RegExp> = {
  '€': /EUR/,
  euro: /EUR/,
  '£': /GBP|EGP/,
  pound: /GBP|EGP/,
  $: /D$|MXN|BRL|ARS|CLP|COP|UYU|DOP/,
  dollar: /D$/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
};

interface Money extends Mention {
  amounts: number[];
  sign?: string;
  period?: PayPeriod;
}

function moneyIn({ sentences }: Subject): Money[] {
  return mentions(sentences, MONEY).flatMap(({ groups, ...mention }) => {
    const [low, high] = [groups.slice(0, 5), groups.slice(5, 10)];
    const amounts = [low, high].flatMap(([, whole, cents = '0', thousands]) => {
      if (!whole) return [];
      const amount = Number(`${whole.replace(/\D/g, '')}.${cents}`);
      // In "58–70k" the k belongs to both.
      return [thousands || (high[3] && amount < 1000) ? Math.round(amount * 1000) : amount];
    });
    const sign = low[0] ?? low[4] ?? high[0] ?? high[4];
    const period = PAY_PERIODS.find((_, index) => groups[10 + index]);
    return [{ ...mention, amounts, sign, period }];
  });
}

/** How far the nearest of some words stands from a mention. */
function distance(mention: Mention, pattern: RegExp): number {
  const lead = before(mention);
  const behind = [...lead.matchAll(pattern)].map((match) => lead.length - match.index - match[0].length);
  const ahead =
    after(mention)
      .slice(0, 40)
      .split(/[,;(]|\b(?:plus|and|with)\b/)[0]
      ?.search(pattern) ?? -1;
  return Math.min(...behind, ahead < 0 ? Infinity : ahead);
}

/** Tells the job's pay from budgets, revenue and allowances, by the nearest word that names either. */
function isPay(money: Money, { facts }: Subject): boolean {
  const [amount = 0] = money.amounts;
  if (/^\s?(?:m|mn|b|bn|million|billion|%)(?!\p{L})/iu.test(after(money)) || /^401\s?k/i.test(money.quote))
    return false;
  const [toPay, toOther] = [distance(money, PAY_WORDS), distance(money, OTHER_MONEY)];
  if (!money.sign)
    return (
      amount >= 5000 &&
      toPay < Math.min(30, toOther) &&
      !/^\s(?:employees|people|staff|customers|users)/.test(after(money))
    );
  if (toPay !== toOther) return toPay < toOther;
  // With no word either way, a figure deep in a sentence, or "proposals of" one, is about something else.
  if (has(before(money), TO_THE_READER)) return true;
  if (before(money).length > 30 || /\bof\s$/.test(before(money))) return false;
  const usual = facts.salaryMin || facts.salaryMax;
  return (
    Boolean(money.period) || (usual ? amount > usual / 3 && amount < usual * 3 : money.amounts.length === 2)
  );
}

function agrees(money: Money, { facts, employer }: Subject): boolean {
  const currency = facts.currency ?? employer.currency;
  const sign = money.sign ?? currency;
  const known = Object.entries(SIGNS).find(([mark]) => sign.toLowerCase().includes(mark))?.[1];
  if (CURRENCIES.includes(sign) ? sign !== currency : known?.test(currency) === false) return false;
  if (money.period && money.period !== (facts.payPeriod ?? 'year')) return false;
  const [min, max] = [facts.salaryMin || facts.salaryMax || 0, facts.salaryMax || facts.salaryMin || 0];
  const [low = 0, high] = money.amounts;
  if (high !== undefined) return low === min && high === max;
  return /up to\s$/i.test(before(money)) ? low === max : low >= min && low <= max;
}

export function checkPay(subject: Subject): Finding[] {
  const { facts, employer, language } = subject;
  const stated = moneyIn(subject).filter((money) => isPay(money, subject));
  const pay = payInWords(facts, employer, language);
  if (facts.publishPay === false)
    return stated.map((money) => flag('pay', money, 'The request keeps its pay private.', REMOVE));
  if (stated.length === 0) {
    if (!pay)
      return [
        {
          kind: 'missing_pay',
          message: 'No pay range is given. Add one to the request: some places require it in a posting.',
        },
      ];
    const { headings, labels } = PHRASES[language];
    const fix = {
      label: 'Add the range',
      under: headings.terms,
      line: [labels.pay, pay] as [string, string],
    };
    return [
      { kind: 'missing_pay', message: 'The pay range is missing. Some places require it in a posting.', fix },
    ];
  }
  if (!pay) {
    const unsupported = stated.filter(({ quote }) => !facts.notes?.includes(quote));
    return unsupported.map((money) => flag('pay', money, 'The request gives no pay.', REMOVE));
  }
  return stated
    .filter((money) => !agrees(money, subject))
    .map((money) => {
      // "up to", "from" and "between" belong to the figure that is being replaced.
      const lead = has(before(money), /\bbetween\s$|\bup to\s$|\bfrom\s$/i)
        ? (/(?:between|up to|from)\s$/i.exec(before(money))?.[0] ?? '')
        : '';
      const whole = { ...money, index: money.index - lead.length, quote: lead + money.quote };
      return flag('pay', whole, `The request says ${payInWords(facts, employer, 'en')}.`, pay);
    });
}
