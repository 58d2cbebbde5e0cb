import { z } from 'zod';
import { endpoint, field, out, pageOf } from '../api';
import { fold } from '../format';
import { EMPLOYMENT_TYPES } from '../terms';
import { FIELD_TYPES, templateFieldSchema } from './fields';
import { markupProblem, placeholderProblem } from './markup';

export const MAX_TEMPLATES = 100;
export const MAX_TEMPLATE_FIELDS = 30;

const content = z.object({
  name: field.text(80),
  /** The heading of the letter. */
  title: field.text(120).default('Offer of employment'),
  /** The jobs that it is suggested for; null for any. */
  employmentType: z.enum(EMPLOYMENT_TYPES).nullable().default(null),
  bodyHtml: field.richText,
  fields: z
    .array(templateFieldSchema)
    .max(MAX_TEMPLATE_FIELDS, `Use at most ${MAX_TEMPLATE_FIELDS} fields.`)
    .default([]),
  /** An offer's text may be adjusted without approval. */
  allowsEdits: z.boolean().default(false),
  requiresCountersignature: z.boolean().default(false),
  /** The candidate confirms a code sent to their email before signing. */
  requiresCode: z.boolean().default(false),
});
export type TemplateContent = z.output<typeof content>;

export const templateContentSchema = content.superRefine(({ title, bodyHtml, fields }, context) => {
  const repeated = fields.find((one, index) =>
    fields.slice(0, index).some((other) => other.key === one.key || fold(other.label) === fold(one.label)),
  );
  const problems = {
    fields: repeated && `Two fields are called ${repeated.label}.`,
    title: placeholderProblem(title),
    bodyHtml: markupProblem(bodyHtml, fields),
  };
  for (const [name, message] of Object.entries(problems)) {
    if (message) context.addIssue({ code: 'custom', path: [name], message });
  }
});

/** Of a stored template, which must open even if it could not be saved as it is today. */
export const contentOf = (template: TemplateContent): TemplateContent => content.parse(template);

export const TEMPLATE_ACTIONS = ['edit', 'duplicate', 'archive', 'restore'] as const;
export type TemplateAction = (typeof TEMPLATE_ACTIONS)[number];

export function templateActions(archived: boolean): TemplateAction[] {
  return archived ? ['duplicate', 'restore'] : ['edit', 'duplicate', 'archive'];
}

export const offerTemplateSchema = z.object({
  id: out.id,
  version: z.int(),
  archived: z.boolean(),
  /** One of the letters that the company started with, as it came. */
  standard: z.boolean(),
  name: z.string(),
  title: z.string(),
  employmentType: z.enum(EMPLOYMENT_TYPES).nullable(),
  bodyHtml: z.string(),
  fields: z.array(
    z.object({
      key: z.string(),
      label: z.string(),
      type: z.enum(FIELD_TYPES),
      required: z.boolean(),
      needsApproval: z.boolean(),
      inTerms: z.boolean(),
    }),
  ),
  allowsEdits: z.boolean(),
  requiresCountersignature: z.boolean(),
  requiresCode: z.boolean(),
  savedAt: out.instant,
  actions: z.array(z.enum(TEMPLATE_ACTIONS)),
});
export type OfferTemplate = z.output<typeof offerTemplateSchema>;

const versionSchema = z.object({
  version: z.int(),
  savedAt: out.instant,
  savedBy: z.string().nullable(),
  changes: z.array(z.string()),
});
export type TemplateVersion = z.output<typeof versionSchema>;

const PART_LABELS: Record<keyof TemplateContent, string> = {
  name: 'Name',
  title: 'Heading',
  employmentType: 'Suggested jobs',
  bodyHtml: 'Text',
  fields: 'Fields',
  allowsEdits: 'Approval of edits',
  requiresCountersignature: 'Countersignature',
  requiresCode: 'Emailed code',
};

/** The labels of the parts that differ. */
export function templateChanges(before: TemplateContent, after: TemplateContent): string[] {
  // The database does not keep the order of a field's keys.
  const written = (value: TemplateContent[keyof TemplateContent]): string =>
    JSON.stringify(Array.isArray(value) ? value.map((each) => Object.entries(each).sort()) : value);
  return (Object.keys(PART_LABELS) as (keyof TemplateContent)[])
    .filter((part) => written(before[part]) !== written(after[part]))
    .map((part) => PART_LABELS[part]);
}

const version = field.whole(1, 1_000_000);
const onTemplate = { needs: 'recruit', reply: offerTemplateSchema } as const;

export const templateApi = {
  list: endpoint('GET', '/offer-templates', {
    summary: 'The templates in use, oldest first, or the archived ones',
    needs: 'recruit',
    query: z.object({ archived: field.queryFlag.default(false) }),
    reply: pageOf(offerTemplateSchema),
  }),
  create: endpoint('POST', '/offer-templates', {
    summary: 'Add a template',
    body: templateContentSchema,
    status: 201,
    ...onTemplate,
  }),
  preview: endpoint('POST', '/offer-templates/preview', {
    summary: 'Render a template, saved or not, with sample values',
    needs: 'recruit',
    body: z.object({
      template: templateContentSchema,
      employmentType: z.enum(EMPLOYMENT_TYPES).optional(),
      /** Whether fields that are not required get a value. */
      withOptional: z.boolean().default(true),
    }),
    reply: out.link.extend({ pages: z.int(), problems: z.array(z.string()) }),
  }),
  read: endpoint('GET', '/offer-templates/:id', {
    summary: 'A template, as it is now or at an earlier version',
    query: z.object({ version: field.queryNumber(version).optional() }),
    ...onTemplate,
  }),
  save: endpoint('PUT', '/offer-templates/:id', {
    summary: 'Save a new version. `version` is the one that was edited; a stale one is a 409',
    body: templateContentSchema.safeExtend({ version }),
    ...onTemplate,
  }),
  versions: endpoint('GET', '/offer-templates/:id/versions', {
    summary: "A template's last 100 versions, newest first",
    needs: 'recruit',
    reply: pageOf(versionSchema),
  }),
  duplicate: endpoint('POST', '/offer-templates/:id/duplicate', {
    summary: 'Copy a template',
    status: 201,
    ...onTemplate,
  }),
  archive: endpoint('POST', '/offer-templates/:id/archive', {
    summary: 'Take a template out of use. Offers made from it are not affected',
    ...onTemplate,
  }),
  restore: endpoint('POST', '/offer-templates/:id/restore', {
    summary: 'Put an archived template back in use',
    ...onTemplate,
  }),
};
