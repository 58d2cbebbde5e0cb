import { heading, readBlocks, replaceText, textOf, writeBlocks } from '../../rich-text';
import { labelled } from '../posting';
import type { Finding } from './finding';

/** The description with one finding's fix made. `html` must be the text that was reviewed. */
export function applyFix(html: string, { fix }: Finding): string {
  if (!fix) return html;
  const blocks = readBlocks(html);
  if ('range' in fix) {
    const { block: index, start, end } = fix.range;
    const fixed = blocks.map((block, at) =>
      at === index ? replaceText(block, start, end, fix.text) : block,
    );
    return writeBlocks(fixed.filter((block) => textOf(block).trim()));
  }
  const title = blocks.findIndex((block) => block.kind === 'heading' && textOf(block) === fix.under);
  if (title < 0) blocks.push(heading(fix.under), labelled(...fix.line));
  else blocks.splice(title + 1, 0, labelled(...fix.line));
  return writeBlocks(blocks);
}
