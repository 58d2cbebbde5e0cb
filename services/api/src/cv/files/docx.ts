import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { CV_LIMITS } from '@hiring/shared/documents';
import yauzl from 'yauzl';
import type { Extracted, Line } from '../line';
import { Unreadable } from '../unreadable';
import { linesOfPart, styleSizes } from './word-xml';

const TEXT_PARTS = /^word\/(?:_rels\/)?(?:document|header|footer|styles)\d*\.xml(?:\.rels)?$/;

/** Word wraps a file that has a password in its older container. */
function isLockedDocx(file: Buffer): boolean {
  return (
    file.subarray(0, 4).toString('hex') === 'd0cf11e0' && file.includes('EncryptedPackage', 0, 'utf16le')
  );
}

/** yauzl stops an entry that outgrows the size it declares, so adding those up is enough. */
async function unzip(file: Buffer): Promise<Map<string, string>> {
  const zip = await promisify<Buffer, yauzl.Options, yauzl.ZipFile>(yauzl.fromBuffer)(file, {});
  const entries = await new Promise<yauzl.Entry[]>((resolve, reject) => {
    const all: yauzl.Entry[] = [];
    zip
      .on('entry', (entry: yauzl.Entry) => all.push(entry))
      .on('end', () => resolve(all))
      .on('error', reject);
  });
  const unpacked = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpacked > CV_LIMITS.unpackedBytes) throw new Unreadable('unpacked');
  const open = promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  const parts = new Map<string, string>();
  for (const entry of entries.filter(({ fileName }) => TEXT_PARTS.test(fileName))) {
    parts.set(entry.fileName.slice('word/'.length), (await buffer(await open(entry))).toString());
  }
  return parts;
}

export interface ExtractedDocx extends Extracted {
  header: Line[];
}

export async function extractDocx(file: Buffer): Promise<ExtractedDocx> {
  if (isLockedDocx(file)) throw new Unreadable('locked');
  const parts = await unzip(file).catch((error: unknown) => {
    throw error instanceof Unreadable ? error : new Unreadable('broken');
  });
  const named = (start: string): string[] =>
    [...parts].flatMap(([name, xml]) => (name.startsWith(start) ? xml : []));
  if (named('document').length === 0) throw new Unreadable('broken');

  const sizes = styleSizes(parts.get('styles.xml') ?? '');
  const read = (start: string): Line[] =>
    [...new Set(named(start))].flatMap((xml) => linesOfPart(xml, sizes));
  const header = read('header');
  const footer = read('footer').map((line) => ({ ...line, opensColumn: true }));
  const links = named('_rels').flatMap((xml) => xml.match(/mailto:[^"?]+/g) ?? []);
  return { header, lines: [...header, ...read('document'), ...footer], links };
}
