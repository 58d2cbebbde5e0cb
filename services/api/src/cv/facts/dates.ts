// Dates are counted in months since year 0, and read from folded text.
import { either } from './patterns';

export interface Period {
  from: number;
  /** The first month that is not part of it; null while it goes on. */
  to: number | null;
}

const MONTHS = [
  'jan(?:uary?|ner|vier|v|eiro)? ene(?:ro)? winter hiver invierno inverno q1',
  'feb(?:ruary?|rero|r)? fev(?:rier|r|ereiro)?',
  'mar(?:ch|z|s|zo|co)? maerz mrz',
  'apr(?:il)? avr(?:il)? abr(?:il)? spring fruhjahr printemps primavera q2',
  'mayo? maio?',
  'jun(?:e|io?|ho)? juin summer sommer ete verano verao',
  'jul(?:y|io?|ho)? juil(?:let|l)? q3',
  'aug(?:ust)? aout? ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)? set(?:embro|iembre)? fall autumn herbst automne otono outono',
  'o[ck]t(?:ober|obre|ubre)? out(?:ubro)? q4',
  'nov(?:ember|embre|iembre|embro)?',
  'de[cz](?:ember|embre|embro)? dic(?:iembre)?',
].map(either);
const MONTH_NAMES = MONTHS.map((names) => new RegExp(`(?<![a-z])${names}(?![a-z])`));

const NAME = `(?:${MONTHS.join('|')})(?![a-z])\\.?`;
const YEAR = '(?:19[5-9]\\d|20\\d\\d)';
const MM = '(?:1[0-2]|0?[1-9])';
const DD = '(?:3[01]|[12]\\d|0?[1-9])';
const NTH = `${DD}(?: ?(?:st|nd|rd|th)|er|\\.)?`;
const DATE = `(?:year )?(?:${[
  `(?:${NTH}[ -](?:de |of )?)?${NAME}(?: ${NTH},?)?[ ,/'’‘”"–-]{0,3}(?:del? |of )?${YEAR}`,
  `(?:${NTH}[ -])?${NAME}[ /-]?['’‘]? ?\\d\\d`,
  `${DD}(?: ?[./] ?|-)${DD}(?: ?[./] ?|-)${YEAR}`,
  `${MM}(?: ?[./] ?|-)${YEAR}`,
  `${YEAR} ?年(?: ?${MM} ?月)?`,
  `${YEAR}(?:[./-]| / )${MM}(?:[./-]${DD})?(?![\\d/]|\\.\\d)`,
  `${YEAR}(?: ?\\. ?| )${NAME}(?! ?\\d)`,
  `(?:${DD}[./])?(?:1[0-2]|0[1-9])[./]\\d\\d`,
  YEAR,
].join('|')})(?!\\d)`;
const NOW = `${either(`
  present(?:e|s|ly)? current(?:ly)? now today (?:to_|till?_|until_|up_to_)?(?:date|now|present|today) still(?:_working)? till(?!_\\w) ongoing continu(?:ing|e|ed) in_progress en_curso em_andamento heute jetzt aktuell dato laufend gegenwart derzeit
  aujourd.?hui ce_jour actuel(?:lement)? en_cours maintenant (?:la_)?actualidad actual(?:mente)? hoy la_fecha ahora
  atual(?:mente|idade)? (?:o_)?momento hoje (?:os_)?dias_atuais 至?今 现在`)}(?![a-z])`;
const DASH = '[-‐‑‒–—―−~→>]{1,3}';
const UNTIL = `(?:,(?= to ))?\\s*(?:to(?=\\d)|${DASH}\\s*(?:bis |to |a )?|/ (?=[a-z])|(?:to|till?|until|through|thru|bis(?: zum)?|au?|al|ao|jusqu.(?:a|en|au)|hasta(?: el)?|ate(?: o)?) |至)\\s*`;
const SINCE = either('since seit ab depuis(?:_le)? desde a_partir_de');
const START = '(?<![a-z\\d]|\\d[./])';

// Some fonts lose the dash between two dates, so a space will do.
const PERIOD = new RegExp(
  START +
    `(?:(?:${SINCE} )?(?<from>${DATE})(?:${UNTIL}(?:(?<to>${DATE})|${NOW}|(?<short>\\d\\d)(?![\\d./%a-z]))|[ \\t](?:(?<next>${DATE})(?!${UNTIL}${DATE})|${NOW})| ?${DASH} ?(?=$|\\t|\\))| onwards?| to$)` +
    `|(?<month>${NAME}|${MM})${UNTIL}(?<end>(?:${NAME} ?(?:de )?|${MM}[./])${YEAR})` +
    `|${SINCE} (?<since>${DATE}))`,
  'g',
);
const ANY_DATE = new RegExp(START + DATE, 'g');
/** A period that lacks its end, or the year of its end, and what the next line would then begin with. */
const BREAKS = [
  [`${DATE}${UNTIL}${NAME}(?![ ,/-]{0,3}(?:del? )?['’]?\\d)`, `(?:de )?${YEAR}(?!\\d)`],
  [
    `${DATE} ?(?:${DASH}(?! ?(?:bis |to )?(?:\\d|${NOW}|${NAME}))|(?:to|bis|a)(?=$|\\t))`,
    `(?:${DATE}|${NOW})`,
  ],
  [`${NAME} ?${DASH}(?=$|\\t)`, DATE],
  [`${DATE} ?/(?=$|\\t)`, `(?:${DATE}|${NOW})`],
  [`${DATE}(?=$|\\t)`, `(?:${DASH}|to|bis) ?(?:${DATE}|${NOW})`],
].map(
  ([start, end]) =>
    [
      new RegExp(`${START}${start}`),
      new RegExp(`(?<=^|\\t)${end}(?!${UNTIL}${DATE}| ?${DASH} ?(?:$|\\t))`),
    ] as const,
);

export const monthOf = (date: Date): number => date.getUTCFullYear() * 12 + date.getUTCMonth();

function namedMonth(text: string): number | undefined {
  const at = MONTH_NAMES.findIndex((names) => names.test(text));
  return at < 0 ? undefined : at;
}

/** A year alone stands for its middle. */
function readDate(text: string, isMonthFirst = false): number {
  const numbers = (text.replace(/q\d/, '').match(/\d+/g) ?? []).map(Number);
  const yearAt = numbers.some((number) => number > 1900)
    ? numbers.findIndex((number) => number > 1900)
    : numbers.length - 1;
  const [written = 0] = numbers.splice(yearAt, 1);
  const year = written > 1900 ? written : written + (written < 50 ? 2000 : 1900);
  const [first = 7, second] = numbers;
  const dayComesFirst = second !== undefined && yearAt > 0 && second <= 12 && (first > 12 || !isMonthFirst);
  return year * 12 + (namedMonth(text) ?? Math.min(dayComesFirst ? second : first, 12) - 1);
}

function readPeriod(match: RegExpMatchArray): Period {
  const { from, to, next, short, month, end, since } = match.groups ?? {};
  if (month && end) {
    const last = readDate(end);
    const months = (last - (namedMonth(month) ?? Number(month) - 1)) % 12;
    return { from: last - months, to: last };
  }
  const isMonthFirst = /\b\d\d?\/(?:1[3-9]|[23]\d)\/\d/.test(match[0]);
  const start = readDate(from ?? since ?? '', isMonthFirst);
  const ending = to ?? next ?? short;
  if (!ending) return { from: start, to: null };
  const last = readDate(ending, isMonthFirst);
  // A job until December lasts to the end of that year.
  return { from: start, to: last % 12 === 11 ? last + 1 : last };
}

export function periodsIn(folded: string): Period[] {
  if (!/\d\d/.test(folded)) return [];
  return Array.from(folded.matchAll(PERIOD), readPeriod).filter(({ from, to }) => to === null || to >= from);
}

export function datesIn(folded: string): number[] {
  return (folded.match(ANY_DATE) ?? []).filter((date) => /\d{4}/.test(date)).map((date) => readDate(date));
}

/** A narrow column breaks "March 2020 – May 2022" over two lines, with other text beside each. */
export function joinBrokenPeriods(lines: string[]): string[] {
  const joined = [...lines];
  joined.forEach((line, at) => {
    if (!/\d\d|[–-](?:$|\t)/.test(line)) return;
    for (const [start, end] of BREAKS) {
      const next = start.test(line) && [at + 1, at + 2].find((row) => end.test(joined[row] ?? ''));
      if (!next) continue;
      const rest = joined[next] ?? '';
      joined[at] = line.replace(start, `$& ${end.exec(rest)?.[0]}`);
      joined[next] = rest.replace(end, '');
      return;
    }
  });
  return joined;
}
