import assert from 'node:assert/strict';
import { deflateSync } from 'node:zlib';
import { upload } from '../../services/api/testing/hiring-steps.js';
import {
  disguisedBomb,
  packedZeros,
  docxParts,
  docxUnpackingTo,
  MB,
  pdf,
  PDF_TEXT,
  wordParagraph,
  zip,
} from '../../services/api/testing/packed-files.js';
import { accepted, cutShort, refused } from './answers.js';

const packedPdf = (content, more) => pdf({ content: deflateSync(content), filter: '/FlateDecode', ...more });
const paddedText = (bytes) => Buffer.from(PDF_TEXT.padEnd(bytes));

/** Each file is read, or fails for a reason that matches. */
const FILES = {
  'a PDF of 10 MB': [() => pdf({ bytes: 10 * MB })],
  'a PDF of 50 pages': [() => pdf({ pages: 50 })],
  'a PDF of 51 pages': [() => pdf({ pages: 51 }), /50 pages/],
  'a PDF of 100,000 pages': [() => pdf({ pages: 100_000 }), /50 pages|20 seconds/],
  'a PDF cut short': [() => cutShort(pdf()), /damaged/],
  'a PDF that unpacks to 100 MB': [() => packedPdf(paddedText(100 * MB))],
  'a PDF that unpacks to a byte more': [() => packedPdf(paddedText(100 * MB + 1)), /100 MB/],
  'a PDF packed twice': [
    () =>
      pdf({
        content: deflateSync(packedZeros(1500)),
        filter: '[/FlateDecode/FlateDecode]',
      }),
    /100 MB/,
  ],
  'a PDF packed and then written in hex': [disguisedBomb, /memory|20 seconds/],
  'a PDF with a million lines': [() => packedPdf(PDF_TEXT.repeat(1_000_000)), /50 pages|20 seconds|memory/],
  'a PDF that is slow to draw': [() => packedPdf('q Q '.repeat(20 * MB), { pages: 50 }), /20 seconds|memory/],
  'a PDF that draws itself': [
    () => pdf({ content: `${PDF_TEXT}/X Do`, resources: '/XObject<</X 3 0 R>>' }),
    /./,
    'or is read',
  ],
  'a DOCX cut short': [() => cutShort(zip(docxParts())), /damaged/],
  'a DOCX that unpacks to 100 MB': [() => docxUnpackingTo(100 * MB)],
  'a DOCX that unpacks to a byte more': [() => docxUnpackingTo(100 * MB + 1), /100 MB/],
  'a DOCX that lies about its size': [() => zip(docxParts(' '.repeat(400 * MB)), 900), /damaged/],
  'a DOCX whose list of parts unpacks to 500 MB': [
    () => zip({ ...docxParts(), '[Content_Types].xml': Buffer.alloc(500 * MB, ' ') }),
    /100 MB/,
  ],
  'a DOCX with two million paragraphs': [
    () => zip(docxParts(wordParagraph('word').repeat(2_000_000))),
    /50 pages|20 seconds|memory/,
  ],
  'a DOCX with one word of 90 MB': [
    () => zip(docxParts(wordParagraph('a'.repeat(90 * MB)))),
    /50 pages|20 seconds|memory/,
  ],
  'a DOCX nested 200,000 deep': [
    () => zip(docxParts('<w:tbl><w:tr><w:tc>'.repeat(200_000))),
    /./,
    'or is read',
  ],
  'a DOCX with text that no database holds': [
    () => zip(docxParts(wordParagraph('Mei\0 &#0;T&#xD800;an') + wordParagraph(`${'x'.repeat(2999)}😀`))),
  ],
};

export function cvChecks({ server, company, applicant, savesNothing }) {
  const { recruiter } = company;
  const add = (bytes) =>
    recruiter.try('POST', `/candidates/${applicant.candidate.id}/documents`, upload(bytes, 'cv.pdf'));

  async function reads(make, reason, mayBeRead) {
    const { id, parseStatus, parseError } = await company.readCv(applicant, make());
    if (parseStatus === 'failed') assert.match(parseError, reason ?? /^$/);
    else assert(!reason || mayBeRead, 'it was read');
    const shown = await recruiter.try('GET', `/documents/${id}/html`);
    if (shown.status !== 409) accepted(shown);
    return parseError ?? 'read';
  }

  return {
    async 'a CV that is too large, empty or of another kind'() {
      refused(await savesNothing(() => add(pdf({ bytes: 10 * MB + 1 }))), 413, /10 MB/);
      refused(await savesNothing(() => add(pdf({ bytes: 200 * MB }))), 413, /10 MB/);
      refused(await savesNothing(() => add(Buffer.alloc(0))), 400, /empty/);
      refused(await savesNothing(() => add(zip({ 'cv.txt': 'Mei Tan' }))), 415, /PDF/);
    },
    ...Object.fromEntries(Object.entries(FILES).map(([name, row]) => [name, () => reads(...row)])),
    async 'six heavy CVs at once, beside a sound one'() {
      const heavy = ['a PDF packed and then written in hex', 'a DOCX with two million paragraphs'].map(
        (name) => FILES[name][0](),
      );
      const preview = (bytes) => recruiter.try('POST', '/cv/read', upload(bytes, 'cv.pdf'));
      const [sound, ...others] = await Promise.all(
        [pdf({ pages: 50 }), ...heavy, ...heavy, ...heavy].map(preview),
      );
      accepted(sound);
      for (const reply of others) refused(reply, 409, /This file/);
      accepted(await server.anyone.try('GET', '/health'));
    },
  };
}
