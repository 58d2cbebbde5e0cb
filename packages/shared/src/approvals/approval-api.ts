import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { approvalPreviewSchema, approvalSchema, approvalSummarySchema } from './approval';
import { requestFactsSchema } from './policy';

export const APPROVAL_VIEWS = ['waiting', 'mine', 'all'] as const;
export type ApprovalView = (typeof APPROVAL_VIEWS)[number];

const commentInputSchema = z.object({
  /** Made by the client, so that sending it again adds nothing. */
  id: field.id.optional(),
  body: field.prose(4000).min(1, 'Write a comment.'),
});

export const commentSchema = z.object({
  id: out.id,
  /** A `notice` records a reassignment or a change of cover. */
  kind: z.enum(['comment', 'notice']),
  authorId: out.id.nullable(),
  authorName: z.string().nullable(),
  body: z.string(),
  at: out.instant,
});
export type ApprovalComment = z.output<typeof commentSchema>;

export const reassignmentSchema = z.object({
  toId: field.id,
  /** Whose turn moves; everyone's on the current step without it. */
  fromId: field.id.optional(),
});

export const approvalApi = {
  list: endpoint('GET', '/approvals', {
    summary: 'Pending approvals, oldest first: waiting on you, asked by you, or for an admin all',
    query: pageQuery.extend({ view: z.enum(APPROVAL_VIEWS).default('waiting') }),
    reply: pageOf(approvalSummarySchema),
  }),
  preview: endpoint('GET', '/approval-preview', {
    summary: 'Who would be asked to approve a request of yours',
    query: requestFactsSchema.extend({
      headcount: field.queryNumber(field.whole(1, 500)).default(1),
      salaryMax: field.queryNumber(field.money).optional(),
      currency: field.currency.optional(),
      override: field.queryFlag.default(false),
      approverId: field.id.optional(),
    }),
    reply: approvalPreviewSchema,
  }),
  read: endpoint('GET', '/approvals/:id', { summary: 'Read an approval', reply: approvalSchema }),
  nudge: endpoint('POST', '/approvals/:id/nudge', {
    summary: 'Remind those who are asked, at most once a day',
    reply: approvalSchema,
  }),
  reassign: endpoint('POST', '/approvals/:id/reassign', {
    summary: 'Ask someone else to decide the current step',
    needs: 'administer',
    body: reassignmentSchema,
    reply: approvalSchema,
  }),
  comments: endpoint('GET', '/approvals/:id/comments', {
    summary: 'The thread of its requisition or offer, across resubmissions, oldest first',
    query: pageQuery,
    reply: pageOf(commentSchema),
  }),
  comment: endpoint('POST', '/approvals/:id/comments', {
    summary: 'Add a comment',
    body: commentInputSchema,
    reply: commentSchema,
    status: 201,
  }),
};
