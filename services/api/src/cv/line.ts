/** A line of a CV in reading order. Tabs separate text that stands apart on the line. */
export interface Line {
  text: string;
  /** The size of its first text, in points. */
  size: number;
  /** The size of each tab-separated part, where they differ. */
  sizes?: number[];
  /** It opens a column, so the section before does not run on into it. */
  opensColumn?: boolean;
}

export interface Extracted {
  lines: Line[];
  /** The targets of its links, where an email address may hide behind a label. */
  links: string[];
}

const ACCENTS: Record<string, string> = {
  '´': '\u0301',
  '¨': '\u0308',
  ˆ: '\u0302',
  '˜': '\u0303',
  ˇ: '\u030c',
};

/** Spells out ligatures, joins TeX's loose accents, and turns icon glyphs into separators. */
export function tidy(text: string): string {
  return text
    .replace(
      /([´¨ˆ˜ˇ]) ?([a-zı])/gi,
      (_, accent: string, letter: string) => letter.replace('ı', 'i') + ACCENTS[accent],
    )
    .replace(/[\u00ad\u200b\u2060\ufeff™®]/g, '')
    .normalize('NFKC')
    .replace(/-?\u2010/g, '-')
    .replace(/(?<=[a-z])[ƟƩ]|Ɵ(?=[a-z])/g, (glyph) => (glyph === 'Ɵ' ? 'ti' : 'tt'))
    .replace(/[\p{Co}\p{Cs}\p{Extended_Pictographic}\ufffd]\ufe0f?/gu, ' • ')
    .replace(/[^\P{Cc}\t]/gu, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(/ ?\t[\t ]*/g, '\t')
    .trim();
}

/** The parts of a line that bars, bullets or space set apart. */
export function partsOf(text: string): string[] {
  return text.split(/[\t|•·▪●◦■♦⋄]/).flatMap((part) => part.trim() || []);
}

/** The size of the body text. */
export function usualSize(lines: Line[]): number {
  return lines.map(({ size }) => size).sort((one, other) => one - other)[lines.length >> 1] ?? 0;
}
