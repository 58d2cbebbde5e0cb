import { z } from 'zod';
import { out } from '../api';
import { approvalSchema } from '../approvals';
import { budgetEffectSchema, seatHoldersSchema } from '../headcount';
import { EDUCATION_LEVELS, EMPLOYMENT_TYPES, PAY_PERIODS, WORKPLACES } from '../terms';
import { REQUISITION_ACTIONS } from './actions';
import { differenceSchema } from './differences';
import { REQUISITION_STATUSES } from './moves';
import { HIRING_REASONS } from './terms';

export const requisitionSummarySchema = z.object({
  id: out.id,
  companyId: out.id,
  title: z.string(),
  status: z.enum(REQUISITION_STATUSES),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  location: z.string(),
  country: z.string().nullable(),
  workplace: z.enum(WORKPLACES),
  employmentType: z.enum(EMPLOYMENT_TYPES),
  headcount: z.int(),
  filled: z.int(),
  salaryMin: out.money.nullable(),
  salaryMax: out.money.nullable(),
  currency: z.string(),
  payPeriod: z.enum(PAY_PERIODS),
  requiredSkills: z.array(z.string()),
  minYears: z.int(),
  educationLevel: z.enum(EDUCATION_LEVELS),
  requesterId: out.id,
  hiringManagerId: out.id.nullable(),
  recruiterId: out.id.nullable(),
  /** On a draft, the requester's pick. Later, a member now being asked, or the one who decided. */
  approverId: out.id.nullable(),
  teamIds: z.array(out.id),
  listed: z.boolean(),
  publishPay: z.boolean(),
  rejectReason: z.string().nullable(),
  targetStartDate: out.day.nullable(),
  deadline: out.day.nullable(),
  version: z.int(),
  createdAt: out.instant,
  editedAt: out.instant,
  /** When the status last changed. */
  movedAt: out.instant,
  openedAt: out.instant.nullable(),
  closedAt: out.instant.nullable(),
  /** Empty for a member who may not see its candidates. */
  applicants: z.int().nullable(),
  /** The name of a member who is now asked to decide it, or its change request. */
  waitingOn: z.string().nullable(),
  waitingOnMe: z.boolean(),
  actions: z.array(z.enum(REQUISITION_ACTIONS)),
});
export type RequisitionSummary = z.output<typeof requisitionSummarySchema>;

/** An admin's leave to exceed the budget by `shortfall` seats, and no more. */
export const overrideSchema = z.object({ note: z.string(), shortfall: z.int(), adminId: out.id });
export type Override = z.output<typeof overrideSchema>;

/** The details of an `over_budget` refusal. */
export const overBudgetSchema = z.object({
  shortfall: z.int(),
  budget: budgetEffectSchema,
  usedBy: seatHoldersSchema.shape.items,
  /** Seats on requisitions that are not listed. */
  usedElsewhere: z.int(),
});
export type OverBudget = z.output<typeof overBudgetSchema>;

export const requisitionSchema = requisitionSummarySchema.extend({
  descriptionHtml: z.string(),
  reason: z.enum(HIRING_REASONS),
  replacesApplicationId: out.id.nullable(),
  replacesName: z.string().nullable(),
  justification: z.string(),
  requesterName: z.string().nullable(),
  team: z.array(z.object({ id: out.id, name: z.string().nullable(), part: z.string() })),
  closeReason: z.string().nullable(),
  /** While it is a draft, or something waits for a decision. */
  budget: budgetEffectSchema.nullable(),
  /** Of the waiting change request, or else of the latest submission. */
  approval: approvalSchema.nullable(),
  override: overrideSchema.extend({ adminName: z.string().nullable() }).nullable(),
  overrideAskedAt: out.instant.nullable(),
  /** The change request that waits for a decision. The terms above stay in force meanwhile. */
  change: z
    .object({
      id: out.id,
      authorName: z.string().nullable(),
      note: z.string().nullable(),
      differences: z.array(differenceSchema),
      currency: z.string(),
      yearlyCost: z.object({ min: z.number(), max: z.number() }).nullable(),
      createdAt: out.instant,
    })
    .nullable(),
  /** For an approver who saw an earlier submission. */
  sinceLastSeen: z.array(differenceSchema),
  stages: z.array(
    z.object({ id: out.id, name: z.string(), kind: z.enum(['active', 'hired', 'rejected']), count: z.int() }),
  ),
  /** Sent offers that closing would withdraw. */
  unsignedOffers: z.int(),
});
export type Requisition = z.output<typeof requisitionSchema>;
