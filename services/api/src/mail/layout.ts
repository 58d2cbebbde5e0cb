import { escapeHtml } from '@hiring/shared/format';
import type { Message } from './message';

const FONT = `font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';

const lines = (text: string): string => escapeHtml(text).replace(/\r?\n/g, '<br>');
const paragraph = (text: string, style = ''): string =>
  `<p dir="auto" style="margin:0 0 16px;${style}">${lines(text)}</p>`;

function factTable(facts: [string, string][]): string {
  const cell = 'padding:10px 0;border-top:1px solid #d4dce8;font-size:14px;vertical-align:top';
  const rows = facts.map(
    ([label, value]) =>
      `<tr><td style="${cell};color:#5b6b82;padding-right:16px;${label.length <= 20 ? 'white-space:nowrap' : 'overflow-wrap:normal'}">${lines(label)}</td>` +
      `<td align="right" style="${cell};color:#1a2744;font-weight:700">${lines(value)}</td></tr>`,
  );
  return `<table ${TABLE} width="100%" style="margin:0 0 16px;border-bottom:1px solid #d4dce8">${rows.join('')}</table>`;
}

function button({ label, url }: { label: string; url: string }): string {
  const link = `<a href="${escapeHtml(url)}" style="display:inline-block;padding:14px 28px;color:#ffffff;font-weight:700;text-decoration:none">${escapeHtml(label)}</a>`;
  return `<table ${TABLE} style="margin:8px 0 24px"><tr><td style="background:#3568b8;border-radius:999px">${link}</td></tr></table>`;
}

export function toHtml({
  from = 'Hiring',
  subject,
  heading,
  paragraphs,
  quote,
  facts,
  action,
  code,
  footnote,
}: Message): string {
  const body = [
    heading &&
      `<h1 dir="auto" style="margin:0 0 16px;font-size:22px;line-height:30px;color:#1a2744">${lines(heading)}</h1>`,
    ...paragraphs.map((text) => paragraph(text)),
    quote &&
      paragraph(
        quote,
        'padding:12px 16px;background:#eef2f7;border-left:3px solid #4a7fd4;border-radius:10px',
      ),
    facts?.length && factTable(facts),
    action && button(action),
    code &&
      paragraph(code, 'font-size:30px;line-height:40px;font-weight:800;letter-spacing:6px;color:#1a2744'),
    footnote && paragraph(footnote, 'font-size:13px;line-height:20px;color:#5b6b82'),
  ];
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;background:#f4f7fb"><table ${TABLE} width="100%"><tr><td align="center" style="padding:24px 12px">
<table ${TABLE} width="600" style="width:100%;max-width:600px;background:#ffffff;border:1px solid #d4dce8;border-radius:20px;overflow:hidden;${FONT}">
<tr><td style="padding:22px 28px;background:#1a2744;background-image:linear-gradient(135deg,#3568b8,#1a2744);color:#ffffff;font-size:18px;font-weight:800">${escapeHtml(from)}</td></tr>
<tr><td style="padding:28px 28px 12px;font-size:15px;line-height:24px;color:#334155;overflow-wrap:anywhere">${body.filter(Boolean).join('\n')}</td></tr>
</table></td></tr></table></body></html>`;
}

export function toText({ heading, paragraphs, quote, facts, action, code, footnote }: Message): string {
  const parts = [
    heading,
    ...paragraphs,
    quote,
    facts?.map(([label, value]) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    code && `Code: ${code}`,
    footnote,
  ];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
