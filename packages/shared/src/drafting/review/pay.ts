import { PERIODS_A_YEAR } from '../../terms';
import type { JobFacts } from '../facts';
import { PHRASES } from '../phrases';
import { payInWords } from '../posting';
import type { Finding } from './finding';
import { flag, REMOVE, type Subject } from './flag';
import { after, before, has, words, type Mention } from './mentions';
import { couldBeIn, moneyIn, type Money } from './money';

const PAY_WORDS = words(
  'salary|salaries|pay|pays|paying|paid|compensation|remuneration|earn|earns|wages?|rate|base|package|(?:hiring|the|a) range|\\p{L}*gehalt|vergütung|salaire|rémunération|sal[aá]rio|salaris',
);
/** The company's money, perks, and pay that varies. */
const OTHER_MONEY = words(
  'budgets?|revenues?|arr|quotas?|raised|funding|deals?|contracts|spend|turnover|portfolio|accounts|invoices?|targets?|pipeline|sales of|worth|orders?|grants?|purchases?|claims?|transactions?|payments|gifts?|donations?|costs?|prices?|savings?|jobs|projects|' +
    'allowance|stipend|bonus(?:es)?|vouchers?|towards?|fund|insurance|referrals?|reimburs\\p{L}+|match\\p{L}*|tuition|differential|premium|assistance|' +
    'commissions?|ote|earnings?(?: package)?|(?:potential|able) to earn|potential|tips|incentives?|equity|total',
);
const TO_THE_READER = words(
  "offer\\p{L}*|you(?:'ll| will)? (?:get|make|receive|start)|(?:role|position|job) (?:is|comes)",
);

/** How far the nearest of some words stands from a mention. */
function distance(mention: Mention, pattern: RegExp): number {
  const lead = before(mention);
  const behind = [...lead.matchAll(pattern)].map((match) => lead.length - match.index - match[0].length);
  const ahead =
    after(mention)
      .slice(0, 40)
      .split(/[,;(+]|\b(?:plus|and|with)\b/)[0]
      ?.search(pattern) ?? -1;
  return Math.min(...behind, ahead < 0 ? Infinity : ahead);
}

/** Tells the job's pay from budgets, revenue and allowances, by the nearest word that names either. */
function isPay(money: Money, { facts, language }: Subject): boolean {
  const { amounts, period, sentence } = money;
  const [amount = 0, high = 0] = amounts;
  if (/^\s?(?:m|mn|b|bn|million|billion|%)(?!\p{L})/iu.test(after(money)) || /^401\s?k/i.test(money.quote))
    return false;
  // A request has no pay by the day or the week to hold these against.
  if (
    /^\s?(?:\/|a|per|each|every(?: single)?)\s?(?:day|week)\b/i.test(after(money)) &&
    !has(before(money), PAY_WORDS)
  )
    return false;
  const isRange = high > amount && high < amount * 4;
  // A few hundred for the year is a perk: too much for an hour, and too little for a month.
  if (
    !high &&
    amount < 2000 &&
    sentence.label !== PHRASES[language].labels.pay &&
    (period === 'year' || (!period && amount > 150))
  )
    return false;
  const toOther = distance(money, OTHER_MONEY);
  const toPay = Math.min(
    distance(money, PAY_WORDS),
    has(sentence.label, PAY_WORDS) ? before(money).length + 1 : Infinity,
  );
  if (!money.sign)
    return (
      (amount >= 5000 || (period === 'hour' && isRange)) &&
      toPay < Math.min(30, toOther) &&
      !/^\s(?:employees|people|staff|customers|users)/.test(after(money))
    );
  if (Math.min(toPay, toOther) < Infinity) return toPay < toOther;
  // With no word either way, a figure deep in a sentence, or "proposals of" one, is about something else.
  if (/\bof\s$/.test(before(money))) return false;
  if (period === 'hour' || (isRange && (period || before(money).length <= 60))) return true;
  const usual = facts.salaryMin || facts.salaryMax;
  const isLikePay = Boolean(period || (usual && amount > usual / 3 && amount < usual * 3));
  return isLikePay
    ? before(money).length <= 30 || has(before(money), TO_THE_READER)
    : amount >= 10_000 && has(before(money), TO_THE_READER);
}

const rangeOf = ({ salaryMin, salaryMax }: JobFacts): [number, number] => [
  salaryMin || salaryMax || 0,
  salaryMax || salaryMin || 0,
];

function agrees(money: Money, { facts }: Subject): boolean {
  if (money.period && money.period !== (facts.payPeriod ?? 'year')) return false;
  const [min, max] = rangeOf(facts);
  const [low = 0, high] = money.amounts;
  if (high !== undefined) return low === min && high === max;
  return /up to\s$/i.test(before(money)) ? low === max : low >= min && low <= max;
}

/** It lies in the request's range, once both are reckoned by the year. Hours differ, so that is rough. */
function liesWithin({ amounts, period }: Money, { facts }: Subject): boolean {
  const own = facts.payPeriod ?? 'year';
  const [min, max] = rangeOf(facts);
  const slack = period && period !== own ? 0.1 : 0;
  return amounts
    .map((amount) => (amount * PERIODS_A_YEAR[period ?? own]) / PERIODS_A_YEAR[own])
    .every((amount) => amount >= min * (1 - slack) && amount <= max * (1 + slack));
}

/** Beside the right range, or in a table of levels, figures need only lie within it. */
function disagreeing(stated: Money[], subject: Subject): Money[] {
  const currency = subject.facts.currency ?? subject.employer.currency;
  const isRight = (money: Money): boolean => couldBeIn(money, currency) && agrees(money, subject);
  const isLoose = stated.some(isRight) || new Set(stated.map(({ amounts }) => `${amounts}`)).size > 1;
  // One line may give the range of each country, in its own currency.
  const withRightPay = new Set(stated.filter(isRight).map(({ sentence }) => sentence));
  return stated.filter((money) =>
    couldBeIn(money, currency)
      ? !isRight(money) && !(isLoose && liesWithin(money, subject))
      : !withRightPay.has(money.sentence),
  );
}

export function checkPay(subject: Subject): Finding[] {
  const { facts, employer, language } = subject;
  const stated = moneyIn(subject.sentences).filter((money) => isPay(money, subject));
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
  return disagreeing(stated, subject).map((money) => {
    // "up to", "from" and "between" belong to the figure that is being replaced.
    const lead = /\b(?:between|up to|from)\s$/i.exec(before(money))?.[0] ?? '';
    const whole = { ...money, index: money.index - lead.length, quote: lead + money.quote };
    return flag('pay', whole, `The request says ${payInWords(facts, employer, 'en')}.`, pay);
  });
}
