import { textOf, type Block } from '../../rich-text';

export interface Sentence {
  text: string;
  block: number;
  /** Where it starts in its block. */
  offset: number;
  /** The heading that it stands under. */
  heading: string;
  /** What it is the value of: "Salary" in "Salary: …", or a heading right above it. */
  label: string;
  isItem: boolean;
}

const ABBREVIATION = String.raw`\b(?:e\.g|i\.e|Ph\.D|[BM]\.Sc|[BMJU]\.[ASD]|p\.a|[Ii]ncl|[Mm]in|[Aa]pprox|yrs|St|Ft)\.`;
/** Pasted text often runs its bullets together on one line. */
const SENTENCE_END = new RegExp(
  String.raw`(?<=[.!?])(?<!${ABBREVIATION})\s+(?=[^\p{Ll}\s])|(?<=\p{L}{3}\.)(?=[\d*·-])|\n|\s(?=[•●§▪]\s)`,
  'gu',
);
const SECTION_NAME =
  /^(?:[\p{L}&/'’-]+\s){0,4}(?:requirements|qualifications?|responsibilities|duties|benefits|perks|offers?|experience|education|skills|preferred|haves?|bring|locations?|salary|compensation|range|overview|description|summary|type)$|^(?:about|what|who|why)(?:\s\S+){1,4}$/iu;

/** Pasted text marks a heading as a short line that is all bold, ends in a colon, or names a section. */
function isHeading(block: Block): boolean {
  if (block.kind !== 'paragraph') return block.kind === 'heading';
  const text = textOf(block);
  return (
    text.length < 50 &&
    (text.endsWith(':') || block.spans.every(({ bold }) => bold) || SECTION_NAME.test(text))
  );
}

export function sentencesOf(blocks: Block[]): Sentence[] {
  let heading = '';
  let headingAt = -Infinity;
  return blocks.flatMap((source, block) => {
    const whole = textOf(source);
    const above = headingAt === block - 1 ? heading : '';
    if (isHeading(source)) [heading, headingAt] = [whole, block];
    const starts = [0, ...[...whole.matchAll(SENTENCE_END)].map((gap) => gap.index + gap[0].length)];
    return starts.map((offset, index) => {
      const text = whole.slice(offset, starts[index + 1]);
      const label = /^[^:\d]{1,40}(?=:|\s[–—-]\s)/.exec(text)?.[0] ?? (offset ? '' : above);
      return { text, block, offset, heading, label, isItem: source.kind === 'item' };
    });
  });
}
