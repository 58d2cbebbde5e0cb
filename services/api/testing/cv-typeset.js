// A PDF as design tools write it: embedded fonts, compressed pages, wrapped lines and spaced-out headings.
import { createRequire } from 'node:module';
import { Document, Font, Page, renderToBuffer, Text, View } from '@react-pdf/renderer';
import { createElement as h } from 'react';

const file = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
Font.register({
  family: 'CV',
  fonts: [{ src: file('400Regular') }, { src: file('700Bold'), fontWeight: 700 }],
});

const HEADING = {
  fontSize: 11,
  fontWeight: 700,
  letterSpacing: 1.5,
  textTransform: 'uppercase',
  marginTop: 14,
};
const lineOf = (line) =>
  line.startsWith('# ')
    ? h(Text, { style: HEADING }, line.slice(2))
    : h(Text, { style: { marginTop: 4 } }, line);

export function typesetCv([name, ...lines], sidebar = []) {
  const title = h(Text, { style: { fontSize: 24, fontWeight: 700 } }, name);
  const style = { padding: 40, fontFamily: 'CV', fontSize: 10, flexDirection: 'row', gap: 24 };
  const columns = [
    h(View, { style: { flex: 1 } }, title, ...lines.map(lineOf)),
    h(View, { style: { width: 160 } }, ...sidebar.map(lineOf)),
  ];
  return renderToBuffer(h(Document, null, h(Page, { size: 'A4', style }, ...columns)));
}
