import { escapeHtml } from '../format';
import { writeBlocks } from '../rich-text';
import { ACCEPTANCE, type Letter } from './letter';

const apart = (text: string): string => `<bdi>${escapeHtml(text).replaceAll('\n', '<br>')}</bdi>`;

/** The letter's words as HTML, for reading without the PDF. */
export function letterText(letter: Letter): string {
  const { name, title, signed } = letter.signatory;
  const rows = letter.terms.map(
    ([label, text]) => `<tr><th scope="row">${apart(label)}</th><td>${apart(text)}</td></tr>`,
  );
  const signature = [name, title, letter.letterhead.companyName, signed ?? ''].filter(Boolean).map(apart);
  return [
    `<h1>${escapeHtml(letter.title)}</h1><p>${apart(letter.date)}</p>`,
    writeBlocks(letter.opening),
    `<table><tbody>${rows.join('')}</tbody></table>`,
    writeBlocks(letter.closing),
    `<p>${signature.join('<br>')}</p>`,
  ].join('');
}

/** A whole page for the device to preview and print. The PDF that is signed always comes from the server. */
export function letterPage(letter: Letter): string {
  const { companyName, logo, address, color, paper } = letter.letterhead;
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(letter.title)}</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><style>
@page { size: ${paper}; margin: 20mm 22mm }
body { font: 10pt/1.55 Inter, system-ui, sans-serif; color: #334155 }
header { display: flex; gap: 12pt; align-items: center; padding-bottom: 12pt; border-bottom: 1.5pt solid ${escapeHtml(color)} }
header img { max-height: 40pt; max-width: 130pt } header b { flex: 1; font-size: 13pt } header small { text-align: right }
h1 { font-size: 19pt; margin: 22pt 0 0 } h2, h3 { font-size: 11.5pt; margin: 14pt 0 0; break-after: avoid }
h1, h2, h3, td, b { color: #1a2744 } p { margin: 5pt 0 }
table { width: 100%; border-collapse: collapse; margin: 12pt 0 } tr, footer { break-inside: avoid }
th, td { text-align: left; padding: 5pt 0; border-block: 0.5pt solid #d4dce8 } th { font-weight: 400; width: 36% } td { font-weight: 600 }
footer p { margin-top: 44pt; width: 45%; border-top: 0.5pt solid }
</style></head><body><header>${logo ? `<img alt="" src="${escapeHtml(logo)}">` : ''}<b>${apart(companyName)}</b><small>${apart(address)}</small></header>
${letterText(letter)}<footer>${ACCEPTANCE}<p>${apart(letter.candidateName)}</p></footer></body></html>`;
}
