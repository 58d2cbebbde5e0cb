import { readBlocks, writeBlocks } from '@hiring/shared/rich-text';

/** An earlier description under a new title. The checks cannot know that the old one no longer fits. */
export function retitled(html: string, earlier: string, title: string): string {
  if (!title || title === earlier) return html;
  const rename = (text: string): string => text.split(earlier).join(title);
  return writeBlocks(
    readBlocks(html).map((block) => ({
      ...block,
      spans: block.spans.map((span) => ({ ...span, text: rename(span.text) })),
    })),
  );
}
