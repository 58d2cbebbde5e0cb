import { formatIn } from '@hiring/shared/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { event, ics } from '../../../testing/calendar-files.js';
import { busyTimes } from './busy-times';
import { IcsReader } from './ics-reader';

const march = { window: [Date.parse('2027-03-01'), Date.parse('2027-04-06')], zone: 'UTC' };
const short = (ms) => new Date(ms).toISOString().slice(5, 16);
const read = (text, zone = 'UTC') =>
  busyTimes(Buffer.from(text), { ...march, zone }).map(({ span }) => span.map(short).join(' '));
const starts = (text) => read(text).map((span) => span.split(' ')[0]);

test.each(['Europe/Berlin', 'W. Europe Standard Time', '/mozilla.org/20050126_1/Europe/Berlin'])(
  'a series in %s keeps its clock time across daylight saving',
  (zone) => {
    const weekly = event(
      'a',
      `DTSTART;TZID=${zone}:20270322T090000`,
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    expect(starts(ics(weekly))).toEqual(['03-22T08:00', '03-29T07:00']);
  },
);

test('excluded, cancelled and moved occurrences leave their place, and added ones count', () => {
  const file = ics(
    event('a', 'RECURRENCE-ID:20270303T090000Z', 'DTSTART:20270320T150000Z', 'DURATION:PT1H'),
    event(
      'a',
      'RECURRENCE-ID:20270304T090000Z',
      'DTSTART:20270304T090000Z',
      'DURATION:PT1H',
      'STATUS:CANCELLED',
    ),
    event(
      'a',
      'DTSTART:20270301T090000Z',
      'DURATION:PT1H',
      'RRULE:FREQ=DAILY;UNTIL=20270305',
      'EXDATE:20270302T090000Z',
      'RDATE:20270310T120000Z',
    ),
    event('b', 'DTSTART:20270311T090000Z', 'DURATION:PT1H', 'TRANSP:TRANSPARENT'),
  );
  expect(starts(file)).toEqual(['03-01T09:00', '03-05T09:00', '03-10T12:00', '03-20T15:00']);
});

test('a change to this and future occurrences moves the rest of the series', () => {
  const file = ics(
    event('a', 'DTSTART:20270301T090000Z', 'DURATION:PT1H', 'RRULE:FREQ=DAILY;COUNT=3'),
    event(
      'a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302T090000Z',
      'DTSTART:20270302T140000Z',
      'DURATION:PT1H',
    ),
  );
  expect(starts(file)).toEqual(['03-01T09:00', '03-02T14:00', '03-03T14:00']);
});

test("all-day and floating times follow the member's zone, on a 23-hour day too", () => {
  const file = ics(
    event('a', 'DTSTART;VALUE=DATE:20270328'),
    event('b', 'DTSTART:20270302T090000', 'DURATION:PT1H'),
  );
  expect(read(`\uFEFF${file}`, 'Europe/Berlin')).toEqual([
    '03-02T08:00 03-02T09:00',
    '03-27T23:00 03-28T22:00',
  ]);
});

test('a daily series falls on every nth day at its clock time, however long ago it began', () => {
  const zones = fc.constantFrom('Australia/Sydney', 'America/New_York', 'Asia/Kolkata');
  fc.assert(
    fc.property(
      zones,
      fc.integer({ min: 1, max: 9 }),
      fc.integer({ min: 1995, max: 2026 }),
      (zone, every, year) => {
        const lines = [
          `DTSTART;TZID=${zone}:${year}0105T123000`,
          'DURATION:PT1M',
          `RRULE:FREQ=DAILY;INTERVAL=${every}`,
        ];
        const times = busyTimes(Buffer.from(ics(event('a', ...lines))), march);
        expect(times.length).toBeGreaterThanOrEqual(Math.floor(36 / every));
        for (const { span } of times) {
          const [day, time] = formatIn(span[0], zone, 'yyyy-MM-dd HH:mm').split(' ');
          expect([time, ((Date.parse(day) - Date.UTC(year, 0, 5)) / 86_400_000) % every]).toEqual([
            '12:30',
            0,
          ]);
        }
      },
    ),
    { numRuns: 30 },
  );
});

test.each([
  ['<html>Sign in</html>', /not a calendar/],
  [ics(event('a', 'DTSTART:20270301T090000Z')).slice(0, -30), /cut short/],
  [ics(event('a', 'DTSTART;TZID=Office:20270301T090000')), /“Office” without defining it/],
  [ics(event('a', 'DTSTART:20270301T090000Z', 'DURATION:PT1S', 'RRULE:FREQ=SECONDLY')), /more than 20,000/],
])('a file that cannot be read rightly is refused with its cause (%#)', (file, cause) => {
  expect(() => read(file)).toThrow(cause);
});

test('a rule that would run for hours is stopped, and the next calendar is still read', async () => {
  const reader = new IcsReader();
  const endless = event(
    'a',
    'DTSTART:19700101T000000Z',
    'DURATION:PT1S',
    'RRULE:FREQ=SECONDLY;COUNT=2000000000',
  );
  await expect(reader.read(Buffer.from(ics(endless)), march, 500)).rejects.toThrow(/seconds to read/);
  expect(await reader.read(Buffer.from(ics(event('a', 'DTSTART;VALUE=DATE:20270302'))), march)).toHaveLength(
    1,
  );
  reader.onApplicationShutdown();
});
