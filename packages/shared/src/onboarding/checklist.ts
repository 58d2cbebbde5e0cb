import { z } from 'zod';
import { endpoint, field } from '../api';
import { counted } from '../format';

const OWNER_ROLES = ['recruiter', 'hiring_manager'] as const;
export type OwnerRole = (typeof OWNER_ROLES)[number];
export const OWNER_ROLE_LABELS: Record<OwnerRole, string> = {
  recruiter: "The job's recruiter",
  hiring_manager: "The job's hiring manager",
};

export const MAX_TASKS = 100;

export const checklistItemSchema = z.object({
  title: field.text(160),
  /** A role on the requisition, or a member's id. */
  owner: z.union([z.enum(OWNER_ROLES), field.id], 'Choose an owner.'),
  /** Counted from the start date; negative is before it. */
  dueDays: field.whole(-365, 365),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export function isOwnerRole(owner: string): owner is OwnerRole {
  return OWNER_ROLES.some((role) => role === owner);
}

export function describeDueDays(days: number): string {
  if (days === 0) return 'On the first day';
  return `${counted(Math.abs(days), 'day')} ${days < 0 ? 'before' : 'after'} the start`;
}

export const STANDARD_CHECKLIST: ChecklistItem[] = [
  { title: 'Send the full employment terms', owner: 'recruiter', dueDays: -14 },
  { title: 'Check the right to work', owner: 'recruiter', dueDays: -10 },
  { title: 'Order equipment and set up accounts', owner: 'hiring_manager', dueDays: -7 },
  { title: 'Add to payroll and benefits', owner: 'recruiter', dueDays: -5 },
  { title: 'Send a plan for the first week', owner: 'hiring_manager', dueDays: -3 },
  { title: 'Welcome and introduce to the team', owner: 'hiring_manager', dueDays: 0 },
  { title: 'Hold the 30-day check-in', owner: 'hiring_manager', dueDays: 30 },
];

const checklistSchema = z.object({
  items: z.array(z.object({ title: z.string(), owner: z.string(), dueDays: z.int() })),
});

export const checklistApi = {
  read: endpoint('GET', '/onboarding-checklist', {
    summary: 'The checklist that each onboarding starts from',
    needs: 'recruit',
    reply: checklistSchema,
  }),
  save: endpoint('PUT', '/onboarding-checklist', {
    summary: 'Replace the checklist. Onboardings that have started keep their tasks',
    needs: 'recruit',
    body: z.object({
      items: z
        .array(checklistItemSchema)
        .min(1, 'Keep at least one task.')
        .max(MAX_TASKS, `Use at most ${MAX_TASKS} tasks.`),
    }),
    reply: checklistSchema,
  }),
};
