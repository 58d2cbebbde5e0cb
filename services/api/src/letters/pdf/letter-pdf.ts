import { ACCEPTANCE, isolated, type Letter, type Letterhead } from '@hiring/shared/letters';
import { Flow } from './flow';
import { drawLogo } from './logo';
import { INK, Sheet } from './sheet';

/** In points from the top left of a page, which is counted from 0. It is blank but for the line to sign on. */
export interface SignatureBox {
  page: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PrintedLetter {
  pdf: Uint8Array;
  pages: number;
  signatureBox: SignatureBox;
  unprintable: string[];
}

const BOX_HEIGHT = 90;
const LINE_AT = BOX_HEIGHT * 0.6;
const GUTTER = 32;
const SMALL = { size: 8.5, color: INK.quiet };

function drawLetterhead(flow: Flow, { companyName, logo, address, color }: Letterhead): void {
  const { sheet, x, width } = flow;
  const top = 46;
  const addressStyle = { ...SMALL, width: 170, align: 'right' } as const;
  const nameStyle = {
    size: 14,
    bold: true,
    color: INK.title,
    width: width - (address ? 180 : 0) - (logo ? 142 : 0),
  };
  const [addressHeight, nameHeight] = [
    sheet.heightOf(address, addressStyle),
    sheet.heightOf(companyName, nameStyle),
  ];
  const height = Math.max(logo ? 40 : 28, addressHeight, nameHeight);
  const middle = top + height / 2;

  const inset = logo ? drawLogo(sheet, logo, x, middle) + 12 : 0;
  sheet.write(companyName, { ...nameStyle, x: x + inset, y: middle - nameHeight / 2 });
  sheet.write(address, { ...addressStyle, x: x + width - addressStyle.width, y: middle - addressHeight / 2 });
  sheet.rule(x, top + height + 12, width, color, 1.5);
  flow.y = top + height + 36;
}

/** Measures the block that the two sides sign, and returns the step that draws it. */
function signatures(flow: Flow, letter: Letter): { height: number; draw: () => SignatureBox } {
  const { sheet } = flow;
  const { name, title, signed } = letter.signatory;
  const width = (flow.width - GUTTER) / 2;
  const strong = { width, bold: true, color: INK.title };
  const small = { ...SMALL, width };
  const company = `For ${isolated(letter.letterhead.companyName)}`;
  const details = [title, signed].filter(Boolean).join('\n');
  const headHeight =
    Math.max(sheet.heightOf(company, strong), sheet.heightOf(letter.candidateName, strong)) +
    sheet.heightOf(ACCEPTANCE, small);
  const height =
    26 +
    headHeight +
    Math.max(BOX_HEIGHT, LINE_AT + 4 + sheet.heightOf(name, { width }) + sheet.heightOf(details, small));

  const draw = (): SignatureBox => {
    flow.need(height);
    const [left, right, top] = [flow.x, flow.x + width + GUTTER, flow.y + 26];
    const y = top + headHeight;
    const below = sheet.write(company, { ...strong, x: left, y: top });
    if (signed) {
      const script = { width, size: 16, italic: true, color: INK.title };
      const size = sheet.set(name, script).lines.length > 1 ? 8 : 16;
      sheet.write(name, {
        ...script,
        size,
        x: left,
        y: y + LINE_AT - 4 - sheet.heightOf(name, { ...script, size }),
      });
      sheet.rule(left, y + LINE_AT, width, INK.quiet);
    }
    const nameEnd = sheet.write(name, { width, x: left, y: signed ? y + LINE_AT + 4 : below });
    sheet.write(details, { ...small, x: left, y: nameEnd });

    sheet.write(ACCEPTANCE, {
      ...small,
      x: right,
      y: sheet.write(letter.candidateName, { ...strong, x: right, y: top }),
    });
    sheet.rule(right, y + LINE_AT, width, INK.quiet);
    return { page: flow.page, x: right, y, width, height: BOX_HEIGHT };
  };
  return { height, draw };
}

function drawFooters({ sheet, x, width, bottom, page: last }: Flow, { title, candidateName }: Letter): void {
  const style = { ...SMALL, size: 8, x, y: bottom + 28, width };
  const caption = sheet
    .set(`${title} · ${isolated(candidateName)}`, { ...style, width: width - 80 })
    .lines.slice(0, 1);
  for (let page = 0; page <= last; page++) {
    sheet.doc.switchToPage(page);
    sheet.rule(x, bottom + 22, width);
    sheet.writeLines(caption, style);
    sheet.write(`Page ${page + 1} of ${last + 1}`, { ...style, align: 'right' });
  }
}

export async function printLetter(letter: Letter): Promise<PrintedLetter> {
  const { letterhead, title, candidateName } = letter;
  const sheet = new Sheet({
    size: letterhead.paper,
    title: `${title}: ${candidateName}`,
    author: letterhead.companyName,
  });
  const flow = new Flow(sheet);
  const { x, width } = flow;

  drawLetterhead(flow, letterhead);
  flow.y = sheet.write(title, { x, y: flow.y, width, size: 20, bold: true, color: INK.title });
  flow.y = sheet.write(letter.date, { x, y: flow.y + 2, width, size: 9.5, color: INK.quiet }) + 8;
  const signing = signatures(flow, letter);
  flow.blocks(letter.opening);
  flow.table(letter.terms, letterhead.color, letter.closing.length > 0 ? 0 : signing.height);
  flow.blocks(letter.closing, signing.height);
  const signatureBox = signing.draw();
  drawFooters(flow, letter);

  return {
    pdf: await sheet.bytes(),
    pages: flow.page + 1,
    signatureBox,
    unprintable: [...sheet.unprintable],
  };
}
