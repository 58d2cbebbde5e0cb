import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export type Moment = Date | string;

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

/** An instant as the clocks of a zone show it, in a date-fns pattern. */
export function formatIn(moment: Moment, zone: string, pattern: string): string {
  return format(new TZDate(new Date(moment), zone), pattern);
}

/** The plain date that an instant falls on in a zone. */
export function dayIn(moment: Moment, zone: string): string {
  return formatIn(moment, zone, 'yyyy-MM-dd');
}

/** The instant at which a zone's clocks show a date and an `HH:mm` time. */
export function instantAt(day: string, time: string, zone: string): Date {
  const [year = 0, month = 1, date = 1, hour = 0, minute = 0] = `${day}-${time}`.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1, date, hour, minute, zone).getTime());
}

export function shiftDay(day: string, days: number): string {
  return format(addDays(parseISO(day), days), 'yyyy-MM-dd');
}

/** The half-open span of instants that covers both end days in a zone. */
export function daySpan(first: string, last: string, zone: string): { from: Date; to: Date } {
  return { from: instantAt(first, '00:00', zone), to: instantAt(shiftDay(last, 1), '00:00', zone) };
}

export function formatDay(day: string, pattern = 'd MMMM yyyy'): string {
  return format(parseISO(day), pattern);
}

/** `Europe/Berlin` as `Berlin`. */
export function zoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** `13 Jan 2027, 17:00 Berlin`. */
export function formatInstant(moment: Moment, zone: string): string {
  return `${formatIn(moment, zone, 'd MMM yyyy, HH:mm')} ${zoneName(zone)}`;
}

/** `today`, `yesterday`, `3 days ago`, and the date once it is a fortnight old. */
export function formatAge(moment: Moment, zone: string, now: Moment = new Date()): string {
  const day = dayIn(moment, zone);
  const days = differenceInCalendarDays(parseISO(dayIn(now, zone)), parseISO(day));
  if (days <= 0) return 'today';
  if (days === 1) return 'yesterday';
  return days < 14 ? `${days} days ago` : formatDay(day, 'd MMM yyyy');
}
