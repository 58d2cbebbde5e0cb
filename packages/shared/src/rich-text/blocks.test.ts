import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isBlank, plainText, readBlocks } from './blocks';
import { paragraph, writeBlocks } from './write';

test('headings, styles, links and nested lists survive reading and writing', () => {
  const html =
    '<h2>A</h2><p>b <strong><em>c</em></strong><br><a href="https://example.com/?a=1&amp;b">d</a></p><ol><li>e<ul><li>f</li></ul></li><li>g</li></ol><ul><li>h</li></ul>';
  expect(writeBlocks(readBlocks(html))).toBe(html);
});

test("an editor's paragraphs inside list items are the items themselves", () => {
  expect(writeBlocks(readBlocks('<ul>\n<li><p>a</p></li>\n<li><p>b</p><p>c</p></li></ul><p></p>'))).toBe(
    '<ul><li>a</li><li>b<br>c</li></ul>',
  );
  expect(isBlank('<p> </p><p><br></p>')).toBe(true);
});

test('scripts and unsafe links are dropped', () => {
  expect(writeBlocks(readBlocks('<script>x()</script><a href="javascript:x()">Go</a>'))).toBe('<p>Go</p>');
});

test('any text stays text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(plainText(writeBlocks([paragraph(text)]))).toBe(text.replace(/ +/g, ' ').trim());
    }),
  );
});
