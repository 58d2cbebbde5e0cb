import { found } from '@hiring/shared/api';
import { templateActions, type OfferTemplate, type TemplateField } from '@hiring/shared/letters';
import sanitize from 'sanitize-html';
import type { Db } from '../database/scope';
import type { OfferTemplateVersion } from '../generated/client';
import { RICH_TEXT } from '../rich-text/clean-html';

/** The allow-list for rich text, and the elements for fields, clauses and the table of terms. */
const LETTER_TEXT: sanitize.IOptions = {
  ...RICH_TEXT,
  allowedTags: [...(RICH_TEXT.allowedTags || []), 'span', 'section', 'div'],
  allowedAttributes: {
    ...RICH_TEXT.allowedAttributes,
    span: ['data-field'],
    section: ['data-when'],
    div: ['data-terms'],
  },
};

export function cleanLetterHtml(html: string): string {
  return sanitize(html, LETTER_TEXT);
}

export function templateOf(row: OfferTemplateVersion, archived: boolean): OfferTemplate {
  return {
    id: row.templateId,
    version: row.version,
    archived,
    standard: row.authorId === null,
    name: row.name,
    title: row.title,
    employmentType: row.employmentType,
    bodyHtml: row.bodyHtml,
    fields: row.fields as TemplateField[],
    allowsEdits: row.allowsEdits,
    requiresCountersignature: row.requiresCountersignature,
    requiresCode: row.requiresCode,
    savedAt: row.savedAt.toISOString(),
    actions: templateActions(archived),
  };
}

export async function readTemplate(db: Db, id: string, version?: number): Promise<OfferTemplate> {
  const head = found(await db.offerTemplate.findUnique({ where: { id } }), 'template');
  const row = await db.offerTemplateVersion.findFirst({
    where: { templateId: id, version: version ?? head.version },
  });
  return templateOf(found(row, 'version'), head.archived);
}

export async function listTemplates(db: Db, archived: boolean): Promise<OfferTemplate[]> {
  const heads = await db.offerTemplate.findMany({ where: { archived } });
  if (heads.length === 0) return [];
  const rows = await db.offerTemplateVersion.findMany({
    where: { OR: heads.map(({ id, version }) => ({ templateId: id, version })) },
    orderBy: { templateId: 'asc' },
  });
  return rows.map((row) => templateOf(row, archived));
}
