import ICAL from 'ical.js';
import { DAY, utcClock, wallTime, type Clock } from './clocks';
import { FeedProblem } from './feed-problem';

export type Span = [start: number, end: number];

/** A date or time as the file writes it. */
export interface Stamp {
  wall: number;
  isDate: boolean;
  clock: Clock;
  /** Where a PERIOD value ends. */
  end?: number;
}

export const instantOf = ({ wall, clock }: Stamp): number => clock(wall);

/** Reads the times of one calendar's events. */
export class EventTimes {
  constructor(private readonly clockOf: (name?: string) => Clock) {}

  stamps(event: ICAL.Component, name: string): Stamp[] {
    return event.getAllProperties(name).flatMap((property) => this.stampsOf(property));
  }

  stampsOf(property: ICAL.Property): Stamp[] {
    const zone = property.getFirstParameter('tzid') as string | undefined;
    const values = (property.toJSON() as unknown[]).slice(3) as (string | [string, string])[];
    return values.map((value) => {
      if (typeof value === 'string') return this.stamp(value, zone);
      const start = this.stamp(value[0], zone);
      const end = ICAL.Duration.isValueString(value[1])
        ? instantOf(start) + ICAL.Duration.fromString(value[1]).toSeconds() * 1000
        : instantOf(this.stamp(value[1], zone));
      return { ...start, end };
    });
  }

  /** Where an occurrence of the event ends, given where it starts. Whole days follow the clock; hours do not. */
  ending(event: ICAL.Component, first: Stamp): (start: Stamp) => number {
    const [end] = this.stamps(event, 'dtend');
    const duration = event.getFirstPropertyValue('duration');
    let [days, exact] = [0, 0];
    if (!end && duration instanceof ICAL.Duration) {
      days = (duration.weeks * 7 + duration.days) * DAY;
      exact = duration.toSeconds() * 1000 - days;
    } else if (first.isDate) days = Math.max(DAY, (end?.wall ?? first.wall) - first.wall);
    else if (end) exact = instantOf(end) - instantOf(first);
    return (start) => start.end ?? start.clock(start.wall + days) + exact;
  }

  /** The starts that the event's rules give, at least those within `[from, to]`. */
  *repeats(event: ICAL.Component, first: Stamp, [from, to]: Span): Generator<Stamp> {
    for (const property of event.getAllProperties('rrule')) {
      const rule = (property.getFirstValue() as ICAL.Recur).clone();
      // The rule runs on the wall clock, so its end is compared here, as an instant.
      const until = this.lastInstant(rule, first);
      rule.until = null;
      const last = Math.min(to, until) + DAY;
      if (last < from) continue;
      const iterator = rule.iterator(wallTime(skipAhead(rule, first.wall, from - DAY)));
      for (let time = iterator.next(); time; time = iterator.next()) {
        const wall = Date.parse(`${time.toString()}Z`);
        if (wall > last) break;
        if (wall >= from - DAY && first.clock(wall) <= until) yield { ...first, wall };
      }
    }
  }

  private lastInstant({ until }: ICAL.Recur, first: Stamp): number {
    if (!until) return Infinity;
    const { wall, isDate, clock } = this.stamp(until.toString());
    if (isDate) return first.clock(wall + DAY) - 1;
    // Exchange ends all-day series at local midnight, and others at midnight UTC.
    if (first.isDate) return Math.max(wall, first.clock(wall));
    return clock === utcClock ? wall : first.clock(wall);
  }

  private stamp(value: string, zone?: string): Stamp {
    const [, day, time, utc] = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z)?)?/.exec(value) ?? [];
    const wall = Date.parse(`${day}T${time ?? '00:00:00'}Z`);
    if (Number.isNaN(wall)) throw new FeedProblem('The calendar has an event whose date cannot be read.');
    return { wall, isDate: !time, clock: utc ? utcClock : this.clockOf(time ? zone : undefined) };
  }
}

/** Rules of a week or less repeat every `interval` weeks, so years of them need not be walked through. */
function skipAhead(rule: ICAL.Recur, start: number, target: number): number {
  if (rule.count || rule.freq === 'MONTHLY' || rule.freq === 'YEARLY') return start;
  const cycle = rule.interval * 7 * DAY;
  return start + Math.max(0, Math.floor((target - start) / cycle) - 1) * cycle;
}
