import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutTokens } from './without-tokens';

const origin = 'https://hiring.example.com';
const token = 'Zq3_xYv-8KpLm2NwRt5BcD7fGh1JsU9e';
const link = `${origin}/sign/${token}`;

test('a quoted link is removed wherever the line was wrapped', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: link.length - 1 }), (cut) => {
      const text = withoutTokens(
        `Thanks!\n> ${link.slice(0, cut)}\n> ${link.slice(cut)}\n> See you soon`,
        origin,
      );
      expect(text).toMatch(/^Thanks!\n.*\[link removed]\n> See you soon$/s);
    }),
  );
});

test("a link is removed inside a scanner's link, and a bare token too, while other links stay", () => {
  const text = `https://scan.example.net/?url=${encodeURIComponent(link)} or ${token}, see https://example.org/in/mei-tan`;
  expect(withoutTokens(text, origin)).not.toContain(token);
  expect(withoutTokens(text, origin)).toContain('https://example.org/in/mei-tan');
});

test('short lines after a whole link stay, and a quoted code goes', () => {
  const own = '\n+447700900123\nThanks,\nMei';
  expect(withoutTokens(`${link}${own}\n> Code: 123456`, origin)).toBe(
    `[link removed]${own}\n> Code: [removed]`,
  );
});
