import { z } from 'zod';
import { field, out } from '../api';
import { approvalSchema } from '../approvals';
import { deliverySchema } from '../mail';
import { EMPLOYMENT_TYPES, PAY_PERIODS, WORKPLACES } from '../terms';
import { OFFER_ACTIONS } from './actions';
import { offerChangeSchema } from './changes';
import { OFFER_EVENT_KINDS } from './events';
import { OFFER_APPROVALS, OFFER_STATUSES } from './status';

export const futureInstant = field.instant.refine(
  (value) => !(new Date(value) <= new Date()),
  'Choose a time in the future.',
);

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);

export const offerTermsSchema = z.object({
  templateId: field.id,
  salary: field.money.positive('Enter an amount above zero.'),
  currency: field.currency.optional(),
  payPeriod: z.enum(PAY_PERIODS).optional(),
  startDate: field.day,
  expiresAt: futureInstant,
  fieldValues: z.record(z.string().max(100), fieldValue).optional(),
  /** The template's text as adjusted for this offer; null returns to the template's own. */
  bodyHtml: field.richText.nullable().optional(),
});
export type OfferTerms = z.output<typeof offerTermsSchema>;

const payRangeSchema = z.object({
  salaryMin: out.money.nullable(),
  salaryMax: out.money.nullable(),
  currency: z.string(),
  payPeriod: z.enum(PAY_PERIODS),
});

export const offerSummarySchema = z.object({
  id: out.id,
  applicationId: out.id,
  candidateId: out.id,
  candidateName: z.string(),
  requisitionId: out.id,
  jobTitle: z.string(),
  status: z.enum(OFFER_STATUSES),
  approval: z.enum(OFFER_APPROVALS),
  version: z.int(),
  replaced: z.boolean(),
  salary: out.money,
  currency: z.string(),
  payPeriod: z.enum(PAY_PERIODS),
  startDate: out.day,
  expiresAt: out.instant,
  pdfKey: z.string().nullable(),
  createdAt: out.instant,
  sentAt: out.instant.nullable(),
  signedAt: out.instant.nullable(),
  signerName: z.string().nullable(),
  voidedAt: out.instant.nullable(),
});
export type OfferSummary = z.output<typeof offerSummarySchema>;

const offerEventSchema = z.object({
  id: out.id,
  kind: z.enum(OFFER_EVENT_KINDS),
  at: out.instant,
  by: z.string().nullable(),
  note: z.string().nullable(),
  address: z.string().nullable(),
  browser: z.string().nullable(),
  delivery: deliverySchema.nullable(),
});

export const offerSchema = offerSummarySchema.extend({
  revision: z.int(),
  previousId: out.id.nullable(),
  nextId: out.id.nullable(),
  changes: z.array(offerChangeSchema),
  templateId: out.id,
  templateName: z.string(),
  templateVersion: z.int(),
  fieldValues: z.record(z.string(), fieldValue),
  /** The template's own fields that have a value, as the letter words them. */
  extras: z.array(z.tuple([z.string(), z.string()])),
  bodyHtml: z.string().nullable(),
  range: payRangeSchema,
  /** What keeps a draft from being sent. */
  problems: z.array(z.string()),
  approvalReasons: z.array(z.string()),
  /** The request for approval of these terms, if one was made. */
  review: approvalSchema.nullable(),
  needsCountersignature: z.boolean(),
  countersignerName: z.string().nullable(),
  candidateEmail: z.string(),
  sentTo: z.string().nullable(),
  message: z.string().nullable(),
  /** How the latest email to the candidate has fared. */
  delivery: deliverySchema.nullable(),
  letterSha256: z.string().nullable(),
  signedSha256: z.string().nullable(),
  events: z.array(offerEventSchema),
  actions: z.array(z.enum(OFFER_ACTIONS)),
});
export type Offer = z.output<typeof offerSchema>;

/** What the offer form starts from. */
export const offerBasisSchema = z.object({
  facts: z.object({
    candidateName: z.string(),
    candidateEmail: z.string(),
    jobTitle: z.string(),
    department: z.string().nullable(),
    location: z.string(),
    workplace: z.enum(WORKPLACES),
    employmentType: z.enum(EMPLOYMENT_TYPES),
    managerName: z.string().nullable(),
  }),
  targetStartDate: out.day.nullable(),
  range: payRangeSchema,
  /** Why no offer can be made, if none can. */
  obstacle: z.string().nullable(),
  /** False while every seat is filled or held by other offers. A draft can be saved, and not sent. */
  hasSeat: z.boolean(),
});
export type OfferBasis = z.output<typeof offerBasisSchema>;
