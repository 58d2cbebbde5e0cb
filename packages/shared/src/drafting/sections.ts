import { readBlocks, textOf, writeBlocks, type Block } from '../rich-text';
import { PHRASES } from './phrases';

export interface Section {
  /** Empty for text above the first heading. */
  heading: string;
  html: string;
  /** Where its body lies among the description's blocks. */
  start: number;
  end: number;
}

const WRITTEN_BY_CODE = new Set(
  Object.values(PHRASES).flatMap(({ headings }) => [
    headings.about,
    headings.terms,
    headings.benefits,
    headings.equal,
  ]),
);

/** The sections that a model may rewrite: not the terms, or the company's own texts. */
export function proseSections(html: string): Section[] {
  const blocks = readBlocks(html);
  const starts = [0, ...blocks.flatMap((block, index) => (block.kind === 'heading' ? [index + 1] : []))];
  return starts.flatMap((start, index) => {
    const end = (starts[index + 1] ?? blocks.length + 1) - 1;
    const title = blocks[start - 1];
    const heading = title ? textOf(title) : '';
    if (end <= start || WRITTEN_BY_CODE.has(heading)) return [];
    return [{ heading, html: writeBlocks(blocks.slice(start, end)), start, end }];
  });
}

export function replaceSection(html: string, { start, end }: Section, body: string): string {
  const blocks = readBlocks(html);
  return writeBlocks([...blocks.slice(0, start), ...readBlocks(body), ...blocks.slice(end)]);
}

/** Whether a block is one of the fact lines of `composePosting`, which a rewrite must leave as it is. */
export function isFactLine(block: Block): boolean {
  const text = textOf(block);
  return Object.values(PHRASES).some(
    ({ labels, years, education }) =>
      Object.values(labels).some((label) => text.startsWith(`${label}: `)) ||
      Object.values(education).includes(text) ||
      text === years(Number(/\d+/.exec(text)?.[0])),
  );
}
