import { retitled } from './retitle';

test('a reused description takes the new title as text, and keeps its links', () => {
  const html = (title) =>
    `<p>Our next <strong>${title}</strong></p><p><a href="https://example.com/Cook">More</a></p>`;
  expect(retitled(html('Cook'), 'Cook', 'R&D <Chef> $&')).toContain(
    '<strong>R&amp;D &lt;Chef&gt; $&amp;</strong>',
  );
  expect(retitled(html('Cook'), 'Cook', 'Chef')).toContain('https://example.com/Cook');
});

test('a word that only contains the earlier title stays', () => {
  expect(retitled('<p>An Engineer in Engineering.</p>', 'Engineer', 'Analyst')).toBe(
    '<p>An Analyst in Engineering.</p>',
  );
});
