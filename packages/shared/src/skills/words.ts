import { fold } from '../format';

export interface Word {
  raw: string;
  /** Without case or accents, and with American spelling. */
  key: string;
  /** What stands between this word and the one before. */
  gap: string;
}

// Scripts without spaces count each character as a word. C++, C#, R&D and .NET are one word each.
const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff';
const RUN = `(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+`;
const WORD = new RegExp(
  `[${UNSPACED}]|\\.(?:NET|Net|net)\\b|${RUN}(?:&${RUN})*(?:\\+\\+|[+#](?![\\p{L}\\p{N}]))?|&`,
  'gu',
);

function keyOf(raw: string): string {
  if (raw === '&') return 'and';
  return (/^\w+$/.test(raw) ? raw.toLowerCase() : fold(raw))
    .replace(/(\w{3}[iy])s(ation|ing)/, '$1z$2')
    .replace(/elling$/, 'eling')
    .replace(/^(lab|col|behavi)our/, '$1or');
}

export function wordsOf(text: string): Word[] {
  const plain = text
    .replace(/[™®\u00ad]/g, '')
    .replace(/♯/g, '#')
    .normalize('NFKC');
  let end = 0;
  return Array.from(plain.matchAll(WORD), ({ 0: raw, index }) => {
    const gap = plain.slice(end, index);
    end = index + raw.length;
    return { raw, key: keyOf(raw), gap };
  });
}

/** The same for "Node.js", "NodeJS" and "node js". */
export function spellingKey(term: string): string {
  return (
    wordsOf(term)
      .map(({ key }) => key)
      .join('') || term.trim()
  );
}
