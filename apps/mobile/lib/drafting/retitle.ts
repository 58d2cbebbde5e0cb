import { escapePattern } from '@hiring/shared/format';
import { readBlocks, writeBlocks } from '@hiring/shared/rich-text';

/** Only letters with case, since Chinese or Thai has no gaps between words. */
const LETTER = String.raw`[\p{Lu}\p{Ll}]`;

/** An earlier description under a new title. The checks cannot know that the old one no longer fits. */
export function retitled(html: string, earlier: string, title: string): string {
  if (!title || title === earlier) return html;
  const asWords = new RegExp(`(?<!${LETTER})${escapePattern(earlier)}(?!${LETTER})`, 'u');
  const rename = (text: string): string => text.split(asWords).join(title);
  return writeBlocks(
    readBlocks(html).map((block) => ({
      ...block,
      spans: block.spans.map((span) => ({ ...span, text: rename(span.text) })),
    })),
  );
}
