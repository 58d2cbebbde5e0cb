import { z } from 'zod';
import { endpoint, field, out, pageOf } from '../api';
import { PAY_PERIODS, PERIODS_A_YEAR, type PayPeriod } from '../terms';

export const STEP_MODES = ['any', 'all'] as const;
export type StepMode = (typeof STEP_MODES)[number];
export const STEP_MODE_LABELS: Record<StepMode, string> = { any: 'Any one', all: 'All of them' };

export const MAX_STEPS = 8;

/** A step with no condition always applies; one with several applies when any of them holds. */
export const policyStepSchema = z
  .object({
    name: field.text(60),
    mode: z.enum(STEP_MODES).default('any'),
    memberIds: z.array(field.id).max(20, 'Choose at most 20 members.').default([]),
    /** Also asks the approver of the request's department. */
    departmentApprover: z.boolean().default(false),
    /** The top of the range for a year, in the company's currency. */
    payAbove: field.money.nullable().default(null),
    seatsAbove: field.whole(1, 499).nullable().default(null),
    onOverride: z.boolean().default(false),
  })
  .refine((step) => step.memberIds.length > 0 || step.departmentApprover, {
    path: ['memberIds'],
    error: 'Choose who is asked.',
  });
export type PolicyStep = z.output<typeof policyStepSchema>;

export const policyInputSchema = z.object({
  /** Empty for the company's policy. */
  departmentId: field.id.nullable().default(null),
  steps: z.array(policyStepSchema).min(1, 'Add a step.').max(MAX_STEPS, `Use at most ${MAX_STEPS} steps.`),
});
export type PolicyInput = z.output<typeof policyInputSchema>;

export const policySchema = z.object({
  id: out.id,
  departmentId: out.id.nullable(),
  steps: z.array(policyStepSchema),
});
export type Policy = z.output<typeof policySchema>;

/** What a policy's conditions look at. */
export const requestFactsSchema = z.object({
  departmentId: field.id.nullish(),
  headcount: field.whole(1, 500).default(1),
  salaryMax: field.money.nullish(),
  currency: field.currency,
  payPeriod: z.enum(PAY_PERIODS).default('year'),
  override: z.boolean().default(false),
});
export type RequestFacts = z.output<typeof requestFactsSchema>;

export function yearlyPay(amount: number, period: PayPeriod): number {
  return (Math.round(amount * 100) * PERIODS_A_YEAR[period]) / 100;
}

export function stepApplies(step: PolicyStep, facts: RequestFacts, companyCurrency: string): boolean {
  const { payAbove, seatsAbove, onOverride } = step;
  if (payAbove === null && seatsAbove === null && !onOverride) return true;
  // There are no exchange rates, so pay in another currency is asked about rather than waved through.
  const payExceeds = (limit: number): boolean =>
    facts.currency !== companyCurrency || yearlyPay(facts.salaryMax ?? 0, facts.payPeriod) > limit;
  return (
    (payAbove !== null && payExceeds(payAbove)) ||
    (seatsAbove !== null && facts.headcount > seatsAbove) ||
    (onOverride && facts.override)
  );
}

export const policyApi = {
  list: endpoint('GET', '/approval-policies', {
    summary: "The company's and the departments' approval policies",
    needs: 'administer',
    reply: pageOf(policySchema),
  }),
  save: endpoint('PUT', '/approval-policies', {
    summary: "Set the company's or a department's policy. Pending requests keep their steps",
    needs: 'administer',
    body: policyInputSchema,
    reply: policySchema,
  }),
  remove: endpoint('DELETE', '/approval-policies/:id', { summary: 'Remove a policy', needs: 'administer' }),
};
