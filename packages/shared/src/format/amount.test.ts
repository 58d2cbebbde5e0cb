import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAmount } from './amount';

test.each([
  ['85,000', 'en-US', 85000],
  ['85 000', 'en-US', 85000],
  ['85.000', 'de-DE', 85000],
  ['85.000,50', 'de-DE', 85000.5],
  ['85.000,50', 'en-GB', 85000.5],
  ["85'000.5", 'de-CH', 85000.5],
  ['12,50,000', 'en-IN', 1250000],
  [' € 66k ', 'en-GB', 66000],
  ['62.5K', 'en-GB', 62500],
  ['70000 EUR', 'fr-FR', 70000],
  ['85.000,- €', 'de-DE', 85000],
  ['85 000 kr', 'sv-SE', 85000],
  ['Rs. 12,50,000', 'en-IN', 1250000],
  ['22,5', 'en-US', 22.5],
])('reads %s in %s as %d', (typed, locale, amount) => {
  expect(readAmount(typed, locale)).toEqual({ amount });
});

test.each([
  ['85.000', 'en-US'],
  ['85,000', 'de-DE'],
  ['85,000', 'fr-FR'],
])('calls %s ambiguous in %s', (typed, locale) => {
  expect(readAmount(typed, locale).problem).toMatch(/two ways/);
});

test.each(['', 'a lot', '-5', '1,2,3', '85,000,50', '50-60', '1.2345', '45 mil', '1,2 Mio'])(
  'refuses "%s"',
  (typed) => {
    expect(readAmount(typed, 'en-US')).toHaveProperty('problem');
  },
);

test('reads back whatever the locale itself writes', () => {
  const locales = fc.constantFrom(
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'pt-BR',
    'pl-PL',
    'ja-JP',
  );
  fc.assert(
    fc.property(fc.nat(99_999_999_99), locales, (cents, locale) => {
      expect(readAmount((cents / 100).toLocaleString(locale), locale)).toEqual({ amount: cents / 100 });
    }),
  );
});
