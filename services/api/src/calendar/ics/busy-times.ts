import ICAL from 'ical.js';
import { clocksOf, DAY } from './clocks';
import { EventTimes, instantOf, type Span, type Stamp } from './event-times';
import { FEED_LIMITS, FeedProblem } from './feed-problem';

export interface BusyTime {
  uid: string;
  span: Span;
}

export interface Reading {
  window: Span;
  /** The zone of floating and all-day times. */
  zone: string;
}

const word = (event: ICAL.Component, name: string): string =>
  String(event.getFirstPropertyValue(name) ?? '').toUpperCase();

const isFree = (event: ICAL.Component): boolean =>
  word(event, 'transp') === 'TRANSPARENT' ||
  word(event, 'status') === 'CANCELLED' ||
  word(event, 'x-microsoft-cdo-busystatus') === 'FREE';

/** Whether an exception names an occurrence. Where either is a plain date, the day decides. */
function names(exception: Stamp, start: Stamp): boolean {
  if (Math.abs(exception.wall - start.wall) > 2 * DAY) return false;
  if (instantOf(exception) === instantOf(start)) return true;
  return (
    (exception.isDate || start.isDate) && Math.floor(exception.wall / DAY) === Math.floor(start.wall / DAY)
  );
}

/** Of several revisions of one event or occurrence, those with the highest SEQUENCE. */
function latest(events: ICAL.Component[], times: EventTimes): ICAL.Component[] {
  const revisions = events.map((event) => ({
    event,
    key: times.stamps(event, 'recurrence-id').map(instantOf).join(),
    sequence: Number(word(event, 'sequence')) || 0,
  }));
  const highest = new Map<string, number>();
  for (const { key, sequence } of revisions) highest.set(key, Math.max(sequence, highest.get(key) ?? 0));
  return revisions
    .filter(({ key, sequence }) => sequence >= (highest.get(key) ?? 0))
    .map(({ event }) => event);
}

/** The busy spans of the events that share a UID: a series and its changed occurrences. */
function* seriesSpans(events: ICAL.Component[], times: EventTimes, [from, to]: Span): Generator<Span> {
  const parts = latest(events, times).flatMap((event) => {
    const [replaces] = times.stamps(event, 'recurrence-id');
    const first = times.stamps(event, 'dtstart')[0] ?? replaces;
    return first ? { event, first, replaces, endOf: times.ending(event, first) } : [];
  });
  const changes = parts
    .flatMap(({ replaces, ...part }) => (replaces ? { ...part, replaces } : []))
    .map((change) => ({ ...change, shift: instantOf(change.first) - instantOf(change.replaces) }))
    .sort((a, b) => a.replaces.wall - b.replaces.wall);
  const lasting = changes.filter(
    ({ event }) => event.getFirstProperty('recurrence-id')?.getFirstParameter('range') === 'THISANDFUTURE',
  );
  const slack = Math.max(0, ...lasting.map(({ shift }) => Math.abs(shift)));

  for (const { event, first, endOf } of changes) if (!isFree(event)) yield [instantOf(first), endOf(first)];
  for (const series of parts.filter(({ replaces }) => !replaces)) {
    const { event, first } = series;
    const skipped = [...times.stamps(event, 'exdate'), ...changes.map(({ replaces }) => replaces)];
    const length = series.endOf(first) - instantOf(first);
    const repeats = times.repeats(event, first, [from - length - slack, to + slack]);
    for (const starts of [[first], times.stamps(event, 'rdate'), repeats]) {
      for (const start of starts) {
        if (skipped.some((exception) => names(exception, start))) continue;
        const change = lasting.findLast(({ replaces }) => instantOf(replaces) <= instantOf(start));
        const moved = { ...start, wall: start.wall + (change?.shift ?? 0) };
        if (!isFree((change ?? series).event)) yield [instantOf(moved), (change ?? series).endOf(moved)];
      }
    }
  }
}

function* calendarTimes(calendar: ICAL.Component, { window, zone }: Reading): Generator<BusyTime> {
  const times = new EventTimes(clocksOf(calendar, zone));
  const series = new Map<string, ICAL.Component[]>();
  for (const [index, event] of calendar.getAllSubcomponents('vevent').entries()) {
    const uid = String(event.getFirstPropertyValue('uid') ?? index);
    if (!series.get(uid)?.push(event)) series.set(uid, [event]);
  }
  for (const [uid, events] of series)
    for (const span of seriesSpans(events, times, window)) yield { uid, span };

  const periods = calendar
    .getAllSubcomponents('vfreebusy')
    .flatMap((list) => list.getAllProperties('freebusy'));
  for (const period of periods.filter((each) => each.getFirstParameter('fbtype') !== 'FREE')) {
    for (const start of times.stampsOf(period)) yield { uid: '', span: [instantOf(start), start.end ?? 0] };
  }
}

function calendarsIn(bytes: Uint8Array): ICAL.Component[] {
  const text = new TextDecoder().decode(bytes).trim();
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw new FeedProblem('That is not a calendar in the ICS format.');
  const parsed = ICAL.parse(text) as unknown[];
  return ((typeof parsed[0] === 'string' ? [parsed] : parsed) as unknown[][]).map(
    (calendar) => new ICAL.Component(calendar),
  );
}

/** Each time in the window at which a calendar's owner is busy, in order. It can be slow: use `IcsReader`. */
export function busyTimes(bytes: Uint8Array, reading: Reading): BusyTime[] {
  const [from, to] = reading.window;
  const found = new Map<string, BusyTime>();
  try {
    for (const calendar of calendarsIn(bytes)) {
      for (const { uid, span } of calendarTimes(calendar, reading)) {
        const clipped: Span = [Math.max(span[0], from), Math.min(span[1], to)];
        if (clipped[0] < clipped[1]) found.set(`${uid} ${clipped.join()}`, { uid, span: clipped });
        if (found.size > FEED_LIMITS.blocks)
          throw new FeedProblem('The calendar has more than 20,000 busy times.');
      }
    }
  } catch (error) {
    // The parser's own messages quote the file, and so its titles.
    throw error instanceof FeedProblem
      ? error
      : new FeedProblem('The calendar file is damaged or cut short.');
  }
  return [...found.values()].sort((a, b) => a.span[0] - b.span[0]);
}
