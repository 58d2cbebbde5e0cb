const HEADINGS: Record<string, string> = { H1: 'h2', H4: 'h3', H5: 'h3', H6: 'h3' };

function renamed(element: Element, tag: string): Element {
  const next = element.ownerDocument.createElement(tag);
  next.append(...Array.from(element.childNodes));
  return next;
}

/** Word writes a list as paragraphs with an `mso-list` style, each starting with its bullet as text. */
function rebuildWordLists(page: Document): void {
  let open: Element[] = [];
  for (const line of Array.from(page.querySelectorAll('p[style*="mso-list"]'))) {
    const level = Number(/level(\d)/.exec(line.getAttribute('style') ?? '')?.[1]);
    if (!level) continue;
    const marker = line.querySelector('[style*="mso-list"]');
    const tag = /^\s*\w+[.)]/.test(marker?.textContent ?? '') ? 'ol' : 'ul';
    marker?.remove();
    const continues = line.previousElementSibling === open[0] && (level > 1 || open[0]?.localName === tag);
    open = continues ? open.slice(0, level) : [];
    if (open.length < level) {
      const list = page.createElement(tag);
      const parent = open.at(-1)?.lastElementChild;
      if (parent) parent.append(list);
      else line.before(list);
      open.push(list);
    }
    open.at(-1)?.append(renamed(line, 'li'));
    line.remove();
  }
}

/** Keeps the structure of pasted text. The editor's schema then drops fonts, colours, images and the rest. */
export function cleanPastedHtml(html: string): string {
  if (html.includes('data-pm-slice')) return html;
  const page = new DOMParser().parseFromString(html, 'text/html');
  rebuildWordLists(page);
  for (const heading of Array.from(page.querySelectorAll('h1, h4, h5, h6')))
    heading.replaceWith(renamed(heading, HEADINGS[heading.tagName] ?? 'h3'));
  for (const cell of Array.from(page.querySelectorAll('td, th'))) cell.append(' ');
  for (const line of Array.from(page.querySelectorAll('p'))) if (!line.textContent?.trim()) line.remove();
  return page.body.innerHTML;
}
