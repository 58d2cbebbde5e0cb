import { PDF } from '@hiring/shared/documents';
import { escapeHtml } from '@hiring/shared/format';
import { readLines, type Reading } from './facts/facts';
import { extractDocx } from './files/docx';
import { extractPdf } from './files/pdf';
import type { Line } from './line';
import { Unreadable } from './unreadable';

/** Fifty pages of small print. */
const MAX_CHARACTERS = 400_000;
const MAX_LINE = 3000;

function requireText(lines: Line[]): void {
  const text = lines.map((line) => line.text).join('\n');
  if (text.length > MAX_CHARACTERS) throw new Unreadable('pages');
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  const marks = text.replace(/[\s\d._-]/g, '').length;
  if (marks > 100 && letters < marks / 2) throw new Unreadable('garbled');
  // A scanner app's stamp is not the CV's text.
  if (letters < 30) throw new Unreadable('scan');
}

export async function readCv(file: Buffer, mime: string, today = new Date()): Promise<Reading> {
  const { lines, links } = await (mime === PDF ? extractPdf(file) : extractDocx(file));
  requireText(lines);
  const cut = lines.map((line) => ({ ...line, text: line.text.slice(0, MAX_LINE) }));
  return readLines({ lines: cut, links }, today);
}

/** Not yet cleaned. The page header, which mammoth leaves out, comes first. */
export async function docxAsHtml(file: Buffer): Promise<string> {
  const { header, lines } = await extractDocx(file);
  if (lines.reduce((sum, { text }) => sum + text.length, 0) > MAX_CHARACTERS) throw new Unreadable('pages');
  const { default: mammoth } = await import('mammoth');
  const { value } = await mammoth
    .convertToHtml(
      { buffer: file },
      {
        styleMap: ["p[style-name='Title'] => h2:fresh", "p[style-name='Heading 1'] => h3:fresh"],
        convertImage: mammoth.images.imgElement(() => Promise.resolve({ src: '' })),
      },
    )
    .catch(() => {
      throw new Unreadable('broken');
    });
  return header.map(({ text }) => `<p>${escapeHtml(text)}</p>`).join('') + value;
}
