import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayIn, daySpan, formatAge, formatInstant, instantAt } from './time';

test('a wall time follows its own zone across daylight saving', () => {
  const start = instantAt('2027-03-15', '10:00', 'America/New_York');
  expect(start.toISOString()).toBe('2027-03-15T14:00:00.000Z');
  expect(formatInstant(start, 'Europe/Berlin')).toBe('15 Mar 2027, 15:00 Berlin');
});

test('an instant lies in the span of its own day', () => {
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom(
    'UTC',
    'Europe/Berlin',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const { from, to } = daySpan(dayIn(instant, zone), dayIn(instant, zone), zone);
      expect(from <= instant && instant < to).toBe(true);
    }),
  );
});

test('age is counted in the calendar days of the zone', () => {
  expect(formatAge('2027-01-05T22:30:00Z', 'Europe/Berlin', '2027-01-05T23:30:00Z')).toBe('yesterday');
  expect(formatAge('2027-01-05T22:30:00Z', 'UTC', '2027-01-05T23:30:00Z')).toBe('today');
});
