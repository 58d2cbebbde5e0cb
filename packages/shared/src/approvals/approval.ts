import { z } from 'zod';
import { can, type Actor } from '../access';
import { out } from '../api';
import { STEP_MODES } from './policy';
import { mayDecide } from './routing';

const SUBJECT_KINDS = ['requisition', 'change', 'offer'] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];
export const SUBJECT_LABELS: Record<SubjectKind, string> = {
  requisition: 'Request',
  change: 'Change request',
  offer: 'Offer',
};

export interface Subject {
  kind: SubjectKind;
  id: string;
}

export const REMIND_AFTER_DAYS = 2;
const NUDGE_AFTER_HOURS = 24;

const APPROVAL_ACTIONS = ['approve', 'reject', 'nudge', 'reassign'] as const;
export type ApprovalAction = (typeof APPROVAL_ACTIONS)[number];

const askedSchema = z.object({
  id: out.id,
  name: z.string(),
  /** Whom they stand in for. */
  forNames: z.array(z.string()),
});

export const approvalStepSchema = z.object({
  name: z.string(),
  mode: z.enum(STEP_MODES),
  state: z.enum(['approved', 'rejected', 'waiting', 'later', 'not_reached']),
  /** Who is asked, or as things stand would be. */
  asked: z.array(askedSchema),
  decisions: z.array(
    z.object({
      memberId: out.id,
      name: z.string(),
      verdict: z.enum(['approved', 'rejected']),
      how: z.enum(['asked', 'stepped_in', 'carried']),
      forNames: z.array(z.string()),
      reason: z.string().optional(),
      at: out.instant,
    }),
  ),
});
export type ApprovalStep = z.output<typeof approvalStepSchema>;

export const approvalSummarySchema = z.object({
  id: out.id,
  kind: z.enum(SUBJECT_KINDS),
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
  title: z.string(),
  detail: z.string(),
  /** The screen of the staff app where it is decided. */
  path: z.string(),
  requesterName: z.string().nullable(),
  /** The step being decided, counted from 0. */
  step: z.int(),
  stepCount: z.int(),
  askedIds: z.array(out.id),
  askedNames: z.array(z.string()),
  /** When the current step began. */
  askedAt: out.instant,
  createdAt: out.instant,
});
export type ApprovalSummary = z.output<typeof approvalSummarySchema>;

export const approvalSchema = approvalSummarySchema.extend({
  authorIds: z.array(out.id),
  steps: z.array(approvalStepSchema),
  nudgedAt: out.instant.nullable(),
  actions: z.array(z.enum(APPROVAL_ACTIONS)),
});
export type Approval = z.output<typeof approvalSchema>;

export const approvalPreviewSchema = z.object({
  /** What set the steps. With `requester`, the person who asks picks the approver. */
  setBy: z.enum(['department_policy', 'company_policy', 'department', 'requester']),
  steps: z.array(approvalStepSchema),
  /** Why it could not be submitted, if a step has nobody to ask. */
  problem: z.string().nullable(),
});
export type ApprovalPreview = z.output<typeof approvalPreviewSchema>;

interface Standing {
  status: ApprovalSummary['status'];
  authorIds: string[];
  askedIds: string[];
  /** Who has already approved the current step. */
  answeredIds?: string[];
  nudgedAt: Date | null;
}

export function approvalActions(actor: Actor, approval: Standing, now = new Date()): ApprovalAction[] {
  if (approval.status !== 'pending') return [];
  const nudgedLately = now.getTime() - (approval.nudgedAt?.getTime() ?? 0) < NUDGE_AFTER_HOURS * 3_600_000;
  const isDone = approval.answeredIds?.includes(actor.id) && !approval.askedIds.includes(actor.id);
  const decides = mayDecide(actor, approval) && !isDone;
  const allowed: Record<ApprovalAction, boolean> = {
    approve: decides,
    reject: decides,
    nudge: approval.authorIds.includes(actor.id) && approval.askedIds.length > 0 && !nudgedLately,
    reassign: can(actor, 'administer'),
  };
  return APPROVAL_ACTIONS.filter((action) => allowed[action]);
}
