import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';

/** A request that no admin completes then completes itself, which leaves time for retries before day 30. */
export const DELETION_DUE_DAYS = 28;
export const DELETION_LINK_HOURS = 24;

export const DELETION_STATUSES = ['open', 'done'] as const;
export type DeletionStatus = (typeof DELETION_STATUSES)[number];

export const deletionRequestSchema = z.object({
  id: out.id,
  candidateId: out.id.nullable(),
  memberId: out.id.nullable(),
  /** The person's name, which is anonymised once it is done. */
  name: z.string(),
  /** The member who asked; empty where the applicant did. */
  requestedBy: out.id.nullable(),
  requestedByName: z.string().nullable(),
  status: z.enum(DELETION_STATUSES),
  at: out.instant,
  dueAt: out.instant,
  doneAt: out.instant.nullable(),
  /** Empty where it completed itself. */
  completedByName: z.string().nullable(),
  /** Signed offers that will go with it. */
  signedOfferIds: z.array(out.id),
  actions: z.array(z.enum(['complete', 'withdraw'])),
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const deletionSubjectSchema = z
  .object({ candidateId: field.id.nullish(), memberId: field.id.nullish() })
  .refine(({ candidateId, memberId }) => !candidateId !== !memberId, 'Name either a candidate or a member.');
export type DeletionSubject = z.output<typeof deletionSubjectSchema>;

const privacyAskSchema = z.object({ email: field.email });

const confirmationSchema = z.object({
  companyName: z.string(),
  /** Set once the request is confirmed. */
  dueDay: z.string().nullable(),
});
export type DeletionConfirmation = z.output<typeof confirmationSchema>;

export const deletionApi = {
  list: endpoint('GET', '/deletion-requests', {
    summary: "An admin's queue, or the requests that you made: open ones by due date, others newest first",
    query: pageQuery.extend({ status: z.enum(DELETION_STATUSES).optional() }),
    reply: pageOf(deletionRequestSchema),
  }),
  create: endpoint('POST', '/deletion-requests', {
    summary: "Ask for a candidate's or a member's data to be deleted. Asking again gives the open request",
    body: deletionSubjectSchema,
    reply: deletionRequestSchema,
    status: 201,
  }),
  read: endpoint('GET', '/deletion-requests/:id', {
    summary: 'Read a request',
    reply: deletionRequestSchema,
  }),
  complete: endpoint('POST', '/deletion-requests/:id/complete', {
    summary: 'Delete the data now. It cannot be undone',
    needs: 'administer',
    reply: deletionRequestSchema,
  }),
  withdraw: endpoint('DELETE', '/deletion-requests/:id', {
    summary: 'Take back a request that was made by mistake',
  }),
};

export const privacyApi = {
  company: endpoint('GET', '/public/companies/:slug/privacy', {
    summary: 'The company that an applicant would ask',
    public: true,
    reply: z.object({ companyName: z.string() }),
  }),
  ask: endpoint('POST', '/public/companies/:slug/deletion-requests', {
    summary: 'Email an applicant a link to confirm a deletion. The answer is the same for unknown addresses',
    public: true,
    body: privacyAskSchema,
    status: 202,
  }),
  link: endpoint('GET', '/public/deletions/:token', {
    summary: 'Read a confirmation link, which changes nothing',
    public: true,
    reply: confirmationSchema,
  }),
  confirm: endpoint('POST', '/public/deletions/:token/confirm', {
    summary: 'Confirm the deletion request',
    public: true,
    reply: confirmationSchema,
  }),
};
