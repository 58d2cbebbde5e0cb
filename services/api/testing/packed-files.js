// Files written byte by byte, so that their size, packed and unpacked, is exactly what a test asks for.
import { constants, crc32, deflateRawSync, deflateSync } from 'node:zlib';

export const MB = 1024 * 1024;
const WORDS = 'Mei Tan is an analyst with a long and varied working life';

/** Little-endian numbers, each given with its width in bytes. */
const fields = (...pairs) =>
  Buffer.concat(
    pairs.map(([width, value]) => {
      const bytes = Buffer.alloc(width);
      bytes.writeUIntLE(value, 0, width);
      return bytes;
    }),
  );

/** With `declared`, the directory lies about each entry's unpacked size. */
export function zip(entries, declared) {
  const [body, directory] = [[], []];
  let offset = 0;
  for (const [path, content] of Object.entries(entries)) {
    const [name, bytes] = [Buffer.from(path), Buffer.from(content)];
    const packed = deflateRawSync(bytes);
    const sizes = fields(
      [4, crc32(bytes)],
      [4, packed.length],
      [4, declared ?? bytes.length],
      [4, name.length],
    );
    const head = Buffer.concat([fields([2, 20], [2, 0], [2, 8], [4, 0]), sizes]);
    directory.push(fields([4, 0x02014b50], [2, 20]), head, Buffer.alloc(10), fields([4, offset]), name);
    body.push(fields([4, 0x04034b50]), head, name, packed);
    offset += 4 + head.length + name.length + packed.length;
  }
  const [list, count] = [Buffer.concat(directory), Object.keys(entries).length];
  const end = fields([4, 0x06054b50], [4, 0], [2, count], [2, count], [4, list.length], [4, offset], [2, 0]);
  return Buffer.concat([...body, list, end]);
}

export const wordParagraph = (text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;

export const docxParts = (more = '') => ({
  '[Content_Types].xml':
    '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
  'word/document.xml': `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${more}${wordParagraph(WORDS)}</w:body></w:document>`,
});

/** A DOCX that unpacks to exactly `bytes`, most of them in a picture. */
export function docxUnpackingTo(bytes) {
  const parts = docxParts();
  return zip({
    ...parts,
    'word/media/image1.bmp': Buffer.alloc(bytes - Object.values(parts).join('').length),
  });
}

export const PDF_TEXT = `BT /F1 11 Tf 50 700 Td (${WORDS}) Tj ET\n`;

/** Each page draws the same `content`, which `filter` unpacks. `bytes` pads the file to that size. */
export function pdf({ pages = 1, content = PDF_TEXT, filter = '', bytes = 0, resources = '' } = {}) {
  const kids = Array.from({ length: pages }, (_, index) => `${index + 4} 0 R`);
  const font = '/Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages}/Kids[${kids.join(' ')}]/MediaBox[0 0 595 842]/Resources<<${font}${resources}>>>>`,
    `<</Subtype/Form/BBox[0 0 595 842]/Length ${content.length}${filter && `/Filter${filter}`}>>\nstream\n${content.toString('latin1')}\nendstream`,
    ...kids.map(() => '<</Type/Page/Parent 2 0 R/Contents 3 0 R>>'),
  ];
  let text = '%PDF-1.7\n';
  const rows = objects.map((object, index) => {
    const row = `${`${text.length}`.padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return row;
  });
  const table = `xref\n0 ${rows.length + 1}\n0000000000 65535 f \n${rows.join('')}`;
  const end = `trailer\n<</Size ${rows.length + 1}/Root 1 0 R>>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from((text + table).padEnd(bytes - end.length) + end, 'latin1');
}

/** A transparent PNG. `pixels` stands in for its unpacked rows, and `bytes` pads the file to that size. */
export function png(width, height, { pixels = Buffer.alloc(height * (4 * width + 1)), bytes = 0 } = {}) {
  const number = (value) => fields([4, value]).reverse();
  const chunk = (kind, data) => {
    const named = Buffer.concat([Buffer.from(kind), data]);
    return Buffer.concat([number(data.length), named, number(crc32(named))]);
  };
  const start = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([number(width), number(height), Buffer.from([8, 6, 0, 0, 0])])),
    chunk('IDAT', deflateSync(pixels)),
  ]);
  const padding = chunk('paDd', Buffer.alloc(Math.max(0, bytes - start.length - 24)));
  return Buffer.concat([start, padding, chunk('IEND', Buffer.alloc(0))]);
}

/** The start of a square JPEG, which says its size, and no picture. */
export const jpegStart = (side) =>
  Buffer.from(`ffd8ffc0000b08${side.toString(16).padStart(4, '0').repeat(2)}01011100`, 'hex');

/** A zlib stream of zeros, made from one packed megabyte said again and again. */
export function packedZeros(megabytes) {
  const block = deflateRawSync(Buffer.alloc(MB), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([Buffer.from('789c', 'hex'), ...Array(megabytes).fill(block), deflateRawSync('')]);
}

/** What it unpacks to is hidden from a look at its streams. */
export const disguisedBomb = () =>
  pdf({ content: packedZeros(1500).toString('hex'), filter: '[/ASCIIHexDecode/FlateDecode]' });
