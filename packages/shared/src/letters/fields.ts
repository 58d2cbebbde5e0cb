import { z } from 'zod';
import { field } from '../api';
import { fold } from '../format';

/** What every letter can mention. Their keys have a dot, which a template's own keys never do. */
export const STANDARD_FIELDS = {
  'candidate.name': "Candidate's name",
  'candidate.email': "Candidate's email",
  'job.title': 'Job title',
  'job.department': 'Department',
  'job.location': 'Location',
  'job.workplace': 'Workplace',
  'job.type': 'Employment type',
  'job.manager': 'Hiring manager',
  'pay.amount': 'Pay',
  'pay.rate': 'Pay with its period',
  'date.start': 'Start date',
  'date.expiry': 'Offer expiry',
  'date.letter': 'Date of the letter',
  'company.name': 'Company name',
  'company.address': 'Company address',
  'company.signatory': 'Signatory',
} as const;
export type StandardKey = keyof typeof STANDARD_FIELDS;

export const FIELD_TYPES = ['text', 'money', 'number', 'date', 'yes_no'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];
export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  money: 'Money',
  number: 'Number',
  date: 'Date',
  yes_no: 'Yes or no',
};

export const templateFieldSchema = z.object({
  key: z.string().regex(/^[a-z][a-z0-9_]{0,47}$/, 'Use lower-case letters, digits and underscores.'),
  label: field.text(60),
  type: z.enum(FIELD_TYPES),
  required: z.boolean().default(false),
  /** An offer that gives this field a value must be approved. */
  needsApproval: z.boolean().default(false),
  /** It gets a row in the table of terms when it has a value. */
  inTerms: z.boolean().default(true),
});
export type TemplateField = z.output<typeof templateFieldSchema>;

/** Every field that a template's text may use, with its label. */
export function fieldLabels(fields: Pick<TemplateField, 'key' | 'label'>[]): Map<string, string> {
  return new Map([
    ...Object.entries(STANDARD_FIELDS),
    ...fields.map(({ key, label }) => [key, label] as const),
  ]);
}

/** A key for a new field. It stays the same when the field is renamed. */
export function newFieldKey(label: string, others: Pick<TemplateField, 'key'>[]): string {
  const stem = (fold(label).match(/[a-z][a-z0-9]*/g) ?? ['field']).join('_').slice(0, 40);
  let key = stem;
  for (let count = 2; others.some((other) => other.key === key); count++) key = `${stem}_${count}`;
  return key;
}
