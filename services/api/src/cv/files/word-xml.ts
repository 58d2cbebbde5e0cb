// Reads WordprocessingML directly, since converters leave out headers, text boxes and type sizes.
import { DomUtils, parseDocument } from 'htmlparser2';
import { headingKind } from '../facts/headings';
import { tidy, type Line } from '../line';

type Element = ReturnType<typeof DomUtils.getElementsByTagName>[number];
type StyleSizes = (style: string | undefined) => number;

const isTag = (node: Element['children'][number]): node is Element => 'attribs' in node;
const parse = (xml: string): Element[] => parseDocument(xml, { xmlMode: true }).children.filter(isTag);
const inside = (element: Element): Element[] => element.children.filter(isTag);

function child(element: Element | undefined, ...path: string[]): Element | undefined {
  return path.reduce((at, name) => at && inside(at).find((each) => each.name === name), element);
}

const valueAt = (element: Element | undefined, ...path: string[]): string | undefined =>
  child(element, ...path)?.attribs['w:val'];

/** Word counts in half points. */
const ownSize = (element: Element | undefined): number | undefined =>
  Number(valueAt(element, 'w:rPr', 'w:sz')) / 2 || undefined;

export function styleSizes(xml: string): StyleSizes {
  const [root] = parse(xml);
  const styles = new Map(
    (root ? inside(root) : []).map((style) => [style.attribs['w:styleId'] ?? '', style]),
  );
  const usual = ownSize(styles.get('Normal')) ?? ownSize(child(root, 'w:docDefaults', 'w:rPrDefault')) ?? 10;
  const sizeOf = (id: string | undefined, depth: number): number => {
    const style = id && depth < 10 ? styles.get(id) : undefined;
    return style ? (ownSize(style) ?? sizeOf(valueAt(style, 'w:basedOn'), depth + 1)) : usual;
  };
  return (id) => sizeOf(id, 0);
}

/** A text box is stored twice, once as a fallback. Deleted and moved text is no longer in the document. */
const SKIPPED = new Set(['mc:Fallback', 'w:del', 'w:moveFrom', 'w:pPr', 'w:rPr', 'w:sdtPr']);
const MARKS: Record<string, string> = {
  'w:tab': '\t',
  'w:ptab': '\t',
  'w:sym': ' • ',
  'w:noBreakHyphen': '-',
};

function paragraphLines(paragraph: Element, sizes: StyleSizes): Line[] {
  const styleSize = sizes(valueAt(paragraph, 'w:pPr', 'w:pStyle'));
  let line: Line = { text: child(paragraph, 'w:pPr', 'w:numPr') ? '• ' : '', size: 0 };
  const lines = [line];
  const boxed: Line[] = [];
  const visit = (element: Element, size: number): void => {
    if (SKIPPED.has(element.name) || child(element, 'w:rPr', 'w:vanish')) return;
    if (element.name === 'w:txbxContent') boxed.push(...blockLines(element, sizes));
    else if (element.name === 'w:br' || element.name === 'w:cr') lines.push((line = { text: '', size: 0 }));
    else if (element.name === 'w:t') {
      const text = DomUtils.textContent(element);
      line.text += text;
      if (text.trim()) line.size ||= size;
    } else {
      line.text += MARKS[element.name] ?? '';
      for (const each of inside(element)) visit(each, ownSize(element) ?? size);
    }
  };
  visit(paragraph, styleSize);
  const written = lines.map(({ text, size }) => ({ text: tidy(text.replace(/ {3,}/g, '\t')), size }));
  return [...boxed, ...written.filter(({ text, size }) => text && size)];
}

function descendants(element: Element, name: string): Element[] {
  return inside(element).flatMap((each) => (each.name === name ? each : descendants(each, name)));
}

function tableLines(table: Element, sizes: StyleSizes): Line[] {
  const rows = descendants(table, 'w:tr').map((row) =>
    descendants(row, 'w:tc').map((cell) => blockLines(cell, sizes)),
  );
  // Headings side by side mean that the table lays out columns, which are read downwards.
  const start = rows.findIndex(
    (cells) => new Set(cells.map((lines) => headingKind(lines[0]?.text ?? '')).filter(Boolean)).size > 1,
  );
  const across = (start < 0 ? rows : rows.slice(0, start)).flatMap((cells) => {
    const lines = cells.flat();
    if (lines.length < 2 || cells.some((cell) => cell.length > 1)) return lines;
    return {
      text: lines.map(({ text }) => text).join('\t'),
      size: lines[0]?.size ?? 0,
      sizes: lines.map(({ size }) => size),
    };
  });
  const columns: Line[][] = [];
  for (const cells of start < 0 ? [] : rows.slice(start)) {
    cells.forEach((lines, at) => (columns[at] ??= []).push(...lines));
  }
  return [...across, ...columns.flat()];
}

function blockLines(element: Element, sizes: StyleSizes): Line[] {
  return inside(element).flatMap((block) => {
    if (block.name === 'w:p') return paragraphLines(block, sizes);
    if (block.name === 'w:tbl') return tableLines(block, sizes);
    return SKIPPED.has(block.name) ? [] : blockLines(block, sizes);
  });
}

export function linesOfPart(xml: string, sizes: StyleSizes): Line[] {
  return parse(xml).flatMap((root) => blockLines(root, sizes));
}
