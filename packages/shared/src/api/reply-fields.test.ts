import fc from 'fast-check';
import { expect, test } from 'vitest';
import { day, instant } from './reply-fields';

const moments = fc.date({ min: new Date('1970-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });

test("an instant or a day reads the same from a Date as from PostgreSQL's JSON", () => {
  fc.assert(
    fc.property(moments, fc.constantFrom(1, 10, 1000), (some, precision) => {
      const iso = new Date(some - (some % precision)).toISOString();
      // PostgreSQL drops a fraction's trailing zeros.
      const json = iso.replace(/(\.000|(?<=\.\d+?)0*)Z$/, '+00:00');
      expect([json, iso, new Date(iso)].map((value) => instant.parse(value))).toEqual([iso, iso, iso]);
      for (const value of [json, iso.slice(0, 10), new Date(iso)])
        expect(day.parse(value)).toBe(iso.slice(0, 10));
    }),
  );
});
