import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { futureInstant, offerBasisSchema, offerSchema, offerSummarySchema, offerTermsSchema } from './offer';
import { OFFER_STATUSES } from './status';

const message = field.prose(2000).optional();
const reason = field.prose(2000).min(1, 'Give a reason.');
const revision = z.int();
/** The `letterSha256` of the PDF that was previewed. If the letter has changed since, the call is refused. */
const letterSha256 = z.string().max(64).optional();

export const sendOfferSchema = z.object({ message, letterSha256 });
const extendOfferSchema = z.object({ expiresAt: futureInstant });
export const countersignSchema = z.object({ name: field.text(120), letterSha256 });
const signingSettingsSchema = z.object({ requireCode: z.boolean() });

const recruiting = { needs: 'recruit', reply: offerSchema } as const;

export const offerApi = {
  list: endpoint('GET', '/offers', {
    summary: 'Offers, newest first',
    query: pageQuery.extend({
      status: field.queryList(z.enum(OFFER_STATUSES)).optional(),
      applicationId: field.id.optional(),
      candidateId: field.id.optional(),
    }),
    reply: pageOf(offerSummarySchema),
  }),
  basis: endpoint('GET', '/applications/:id/offer-basis', {
    summary: 'What an offer for this application starts from',
    needs: 'recruit',
    reply: offerBasisSchema,
  }),
  create: endpoint('POST', '/offers', {
    ...recruiting,
    summary: 'Draft an offer and render its letter',
    body: offerTermsSchema.extend({ applicationId: field.id }),
    status: 201,
  }),
  read: endpoint('GET', '/offers/:id', { summary: 'An offer and its events', reply: offerSchema }),
  update: endpoint('PATCH', '/offers/:id', {
    ...recruiting,
    summary: 'Edit a draft, which voids its approval and countersignature',
    body: offerTermsSchema.partial().extend({ revision: revision.optional() }),
  }),
  url: endpoint('GET', '/offers/:id/url', {
    summary: 'A short-lived link to the letter, or to the signed and sealed PDF',
    query: z.object({ file: z.enum(['letter', 'signed']).default('letter') }),
    reply: out.link,
  }),
  copyUrl: endpoint('GET', '/offers/:id/copy-url', {
    summary: 'A short-lived link to a read-only copy of the signing page',
    reply: out.link,
  }),
  requestApproval: endpoint('POST', '/offers/:id/request-approval', {
    ...recruiting,
    summary: 'Ask for the approval that a draft needs',
    body: z.object({ note: field.prose(2000).optional() }),
  }),
  approve: endpoint('POST', '/offers/:id/approve', {
    summary: 'Approve the revision that you saw',
    body: z.object({ revision }),
    reply: offerSchema,
  }),
  reject: endpoint('POST', '/offers/:id/reject', {
    summary: 'Refuse approval, with a reason',
    body: z.object({ revision, reason }),
    reply: offerSchema,
  }),
  requestCountersignature: endpoint('POST', '/offers/:id/request-countersignature', {
    ...recruiting,
    summary: 'Ask the admins to sign for the company',
  }),
  countersign: endpoint('POST', '/offers/:id/countersign', {
    summary: 'Sign a draft for the company',
    needs: 'administer',
    body: countersignSchema,
    reply: offerSchema,
  }),
  send: endpoint('POST', '/offers/:id/send', {
    ...recruiting,
    summary: 'Freeze the letter and email its signing link',
    body: sendOfferSchema,
  }),
  resend: endpoint('POST', '/offers/:id/resend', {
    ...recruiting,
    summary: "Email a new link to the candidate's present address; earlier links stop working",
    body: z.object({ message }),
  }),
  extend: endpoint('POST', '/offers/:id/extend', {
    ...recruiting,
    summary: 'Give more time, also after expiry',
    body: extendOfferSchema,
  }),
  withdraw: endpoint('POST', '/offers/:id/withdraw', {
    ...recruiting,
    summary: 'Withdraw an unsigned offer, or discard a draft',
    body: z.object({ reason: message, tellCandidate: z.boolean().default(false) }),
  }),
  revise: endpoint('POST', '/offers/:id/revise', {
    ...recruiting,
    summary: "Draft the next version; this one's link stops working",
    body: offerTermsSchema.partial(),
    status: 201,
  }),
  void: endpoint('POST', '/offers/:id/void', {
    summary: 'Record a signed offer as void; its PDF stays',
    needs: 'administer',
    body: z.object({ reason }),
    reply: offerSchema,
  }),
  settings: endpoint('GET', '/signing-settings', {
    summary: 'How candidates sign',
    needs: 'recruit',
    reply: signingSettingsSchema,
  }),
  saveSettings: endpoint('PUT', '/signing-settings', {
    summary: 'Set how candidates sign the offers that are sent from now on',
    needs: 'administer',
    body: signingSettingsSchema,
    reply: signingSettingsSchema,
  }),
};
