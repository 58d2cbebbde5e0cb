import { escapeHtml } from '../format';
import type { Block, Span } from './blocks';

export const paragraph = (text: string): Block => ({ kind: 'paragraph', spans: [{ text }] });
export const heading = (text: string): Block => ({ kind: 'heading', level: 2, spans: [{ text }] });
export const bullet = (text: string): Block => ({ kind: 'item', depth: 0, spans: [{ text }] });

function writeSpan({ text, bold, italic, href }: Span): string {
  let html = escapeHtml(text).replaceAll('\n', '<br>');
  if (italic) html = `<em>${html}</em>`;
  if (bold) html = `<strong>${html}</strong>`;
  return href ? `<a href="${escapeHtml(href)}">${html}</a>` : html;
}

/** The reverse of `readBlocks`. All text is escaped, and only tags of the allow-list are written. */
export function writeBlocks(blocks: Block[]): string {
  const lists: string[] = [];
  let html = '';
  const closeTo = (depth: number): void => {
    while (lists.length > depth) html += `</li></${lists.pop()}>`;
  };
  for (const block of blocks) {
    const inner = block.spans.map(writeSpan).join('');
    if (block.kind !== 'item') {
      const tag = block.kind === 'heading' ? `h${block.level}` : 'p';
      closeTo(0);
      html += `<${tag}>${inner}</${tag}>`;
      continue;
    }
    const tag = block.number ? 'ol' : 'ul';
    const depth = Math.min(block.depth, lists.length);
    closeTo(lists[depth] === tag && block.number !== 1 ? depth + 1 : depth);
    if (lists.length > depth) html += '</li>';
    else {
      lists.push(tag);
      html += `<${tag}>`;
    }
    html += `<li>${inner}`;
  }
  closeTo(0);
  return html;
}

/** Replaces the characters from `start` to `end` of a block's text, and keeps the styles around them. */
export function replaceText(block: Block, start: number, end: number, text: string): Block {
  let offset = 0;
  const spans = block.spans.flatMap((span) => {
    const [from, to] = [start - offset, end - offset];
    offset += span.text.length;
    const inserted = from >= 0 && from < span.text.length ? text : '';
    const kept = span.text.slice(0, Math.max(0, from)) + inserted + span.text.slice(Math.max(0, to));
    return kept ? [{ ...span, text: kept }] : [];
  });
  return { ...block, spans };
}
