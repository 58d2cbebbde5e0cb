import { expect, test } from 'vitest';
import { z } from 'zod';
import { validated } from './validated';

const anything = z.unknown();

test('half an emoji is replaced wherever it stands, and whole ones are kept', () => {
  expect(validated(anything, { names: ['Mei 😀', 'Mei \ud83d'], '\ude00': 1 })).toEqual({
    names: ['Mei 😀', 'Mei �'],
    '�': 1,
  });
});

test('a NUL byte and endless nesting are refused, and the field is named', () => {
  expect(() => validated(anything, { steps: [{ name: 'a\0b' }] })).toThrow(/^steps\.0\.name: /);
  const deep = JSON.parse('['.repeat(9999) + ']'.repeat(9999));
  expect(() => validated(anything, { steps: deep })).toThrow(/^steps: .*nested/);
});
