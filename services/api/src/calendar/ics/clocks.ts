import { tzOffset } from '@date-fns/tz';
import { isTimeZone } from '@hiring/shared/format';
import ICAL from 'ical.js';
import windowsIana, { type WindowsZoneName } from 'windows-iana';
import { FeedProblem } from './feed-problem';

export const DAY = 86_400_000;

/** Turns a wall-clock time, counted in ms as if it were UTC, into an instant. */
export type Clock = (wall: number) => number;

export const utcClock: Clock = (wall) => wall;

export function wallTime(wall: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(new Date(wall).toISOString().slice(0, 19));
}

/** As RFC 5545 asks, a repeated time is its first pass, and a skipped one keeps the offset before the gap. */
function zoneClock(zone: string): Clock {
  const offsetAt = (instant: number): number => tzOffset(zone, new Date(instant)) * 60_000;
  return (wall) => {
    const [before, after] = [offsetAt(wall - DAY), offsetAt(wall + DAY)];
    if (before === after) return wall - before;
    return wall - ([before, after].find((offset) => offsetAt(wall - offset) === offset) ?? before);
  };
}

function clockNamed(name: string, calendar: ICAL.Component): Clock {
  // Some programs put a path before the name: /mozilla.org/20050126_1/Europe/Berlin.
  const tails = name.split('/').map((_, index, parts) => parts.slice(index).join('/'));
  // The zone database comes first, as a file's own rules often cover only a few years.
  const known = tails.find((tail) => tail.includes('/') && isTimeZone(tail));
  const windows = windowsIana.findIana(name as WindowsZoneName, '001')[0];
  if (known ?? windows) return zoneClock(known ?? windows ?? name);

  const component = calendar
    .getAllSubcomponents('vtimezone')
    .find((zone) => zone.getFirstPropertyValue('tzid') === name);
  if (component) {
    const zone = new ICAL.Timezone(component);
    return (wall) => wall - zone.utcOffset(wallTime(wall)) * 1000;
  }
  if (isTimeZone(name)) return zoneClock(name);
  throw new FeedProblem(`The calendar uses the time zone “${name.slice(0, 80)}” without defining it.`);
}

/** The clock of each TZID in a calendar. Times without one follow `zone`. */
export function clocksOf(calendar: ICAL.Component, zone: string): (name?: string) => Clock {
  const clocks = new Map<string | undefined, Clock>([[undefined, zoneClock(zone)]]);
  return (name) => {
    const clock = clocks.get(name) ?? clockNamed(name ?? zone, calendar);
    clocks.set(name, clock);
    return clock;
  };
}
