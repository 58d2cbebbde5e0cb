/** A line break with the quote marks that follow it: mail programs wrap long links anywhere. */
const WRAP = String.raw`(?:=?[ \t]?\r?\n[> \t]{0,20})`;
const LINK_TEXT = String.raw`[^\s<>"]`;
/** A link ends with its token, so the lines after that are the writer's own. */
const TOKEN = String.raw`(?:${WRAP}?[\w-]){32}`;

const wrappable = (text: string): string =>
  [...text].map((letter) => letter.replace(/[^\w]/, '\\$&')).join(`${WRAP}?`);

/**
 * Text without the links to this server that it quotes, since those hold live tokens.
 * It also finds them wrapped over lines, or encoded inside a mail scanner's own link.
 */
export function withoutTokens(text: string, publicUrl: string): string {
  const host = wrappable(new URL(publicUrl).hostname);
  const rest = `${LINK_TEXT}*(?:(?<!${TOKEN})${WRAP}${LINK_TEXT}+(?=[ \\t]*\\r?$|[>"]))*`;
  const link = new RegExp(`(?:https?://)?${host}(?=${WRAP}?[/:%_]|-3A)${rest}`, 'gim');
  // A token that was copied out of its link is known by its length and mixed case.
  const bare = /(?<![\w-])(?=[\w-]{0,31}[A-Z])(?=[\w-]{0,31}[a-z])[\w-]{32}(?![\w-])/g;
  return text
    .replace(link, '[link removed]')
    .replace(bare, '[removed]')
    .replace(/(?<=\bCode: )\d{6}\b/g, '[removed]');
}
