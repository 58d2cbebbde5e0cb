import { Parser } from 'htmlparser2';

/** A run of text in one style. A line break is a `\n` in it. */
export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  href?: string;
}

export type Block = { spans: Span[] } & (
  | { kind: 'paragraph' }
  | { kind: 'heading'; level: 2 | 3 }
  /** `depth` is 0 in an outer list. Items of a numbered list have a `number`. */
  | { kind: 'item'; depth: number; number?: number }
);

const UNSEEN = new Set(['script', 'style', 'title', 'textarea', 'noscript']);
const STARTS_BLOCK = /^(?:p|div|h[1-6]|li|ul|ol|tr|blockquote|pre)$/;

export function isSafeLink(href: string): boolean {
  return /^(?:https?:\/\/|mailto:)\S+$/i.test(href);
}

function styleOf(tag: string, href = ''): Omit<Span, 'text'> {
  if (tag === 'strong' || tag === 'b') return { bold: true };
  if (tag === 'em' || tag === 'i') return { italic: true };
  return tag === 'a' && isSafeLink(href) ? { href } : {};
}

function tidied(block: Block): Block[] {
  const spans = block.spans.map((span) => ({ ...span, text: span.text.replace(/ {2,}/g, ' ') }));
  while (spans[0]?.text.trim() === '') spans.shift();
  while (spans.at(-1)?.text.trim() === '') spans.pop();
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return [];
  first.text = first.text.trimStart();
  last.text = last.text.trimEnd();
  return [{ ...block, spans }];
}

/** Rich text as a flat list of blocks, for drawing it without a browser and for reading its words. */
export function readBlocks(html: string): Block[] {
  const blocks: Block[] = [];
  const lists: { numbered: boolean; count: number }[] = [];
  const styles: Omit<Span, 'text'>[] = [];
  let current: Block | undefined;
  let unseen = 0;

  const start = (block: Block): Block => {
    blocks.push(block);
    return (current = block);
  };
  const add = (text: string): void => {
    const { spans } = current ?? start({ kind: 'paragraph', spans: [] });
    const style = styles.at(-1) ?? {};
    const last = spans.at(-1);
    if (last && last.bold === style.bold && last.italic === style.italic && last.href === style.href)
      last.text += text;
    else spans.push({ text, ...style });
  };
  const isInsideItem = (tag: string): boolean => tag === 'p' && current?.kind === 'item';

  new Parser({
    onopentag(tag, { href }) {
      styles.push({ ...styles.at(-1), ...styleOf(tag, href) });
      if (UNSEEN.has(tag)) unseen++;
      if (tag === 'br' || (isInsideItem(tag) && current?.spans.length)) add('\n');
      if (!STARTS_BLOCK.test(tag) || isInsideItem(tag)) return;
      current = undefined;
      const list = lists.at(-1);
      if (tag === 'ul' || tag === 'ol') lists.push({ numbered: tag === 'ol', count: 0 });
      if (/^h\d/.test(tag)) start({ kind: 'heading', level: tag <= 'h2' ? 2 : 3, spans: [] });
      if (tag === 'li') {
        const depth = Math.max(0, lists.length - 1);
        start({ kind: 'item', depth, ...(list?.numbered && { number: ++list.count }), spans: [] });
      }
    },
    ontext(text) {
      if (!unseen) add(text.replace(/[ \t\r\n]+/g, ' '));
    },
    onclosetag(tag) {
      styles.pop();
      if (UNSEEN.has(tag)) unseen--;
      if (tag === 'ul' || tag === 'ol') lists.pop();
      if (STARTS_BLOCK.test(tag) && !isInsideItem(tag)) current = undefined;
    },
  }).end(html);
  return blocks.flatMap(tidied);
}

export function textOf({ spans }: Block): string {
  return spans.map(({ text }) => text).join('');
}

/** The words alone, one block to a line. */
export function plainText(html: string): string {
  return readBlocks(html).map(textOf).join('\n');
}

/** True also for the empty paragraph that an editor leaves behind. */
export function isBlank(html: string): boolean {
  return readBlocks(html).length === 0;
}
