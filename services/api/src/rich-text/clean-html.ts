import sanitize from 'sanitize-html';

/** The one allow-list for rich text. */
export const RICH_TEXT: sanitize.IOptions = {
  allowedTags: ['p', 'br', 'h2', 'h3', 'strong', 'em', 'ul', 'ol', 'li', 'a'],
  allowedAttributes: { a: ['href'] },
  allowedSchemes: ['https', 'http', 'mailto'],
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'noscript', 'xmp'],
  transformTags: { h1: 'h2', h4: 'h3', h5: 'h3', h6: 'h3', b: 'strong', i: 'em' },
  nestingLimit: 20,
};

export function cleanHtml(html: string): string {
  return sanitize(html, RICH_TEXT);
}
