import { z } from 'zod';
import { can, type Actor } from '../access';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { formatDay, shiftDay } from '../format';

const TASK_ACTIONS = ['tick', 'edit'] as const;
export type TaskAction = (typeof TASK_ACTIONS)[number];

export function taskActions(actor: Actor, { ownerId }: { ownerId: string }): TaskAction[] {
  if (can(actor, 'recruit')) return ['tick', 'edit'];
  return ownerId === actor.id ? ['tick'] : [];
}

/** A task is never overdue on the day that it is made, however soon the person starts. */
export function dueDay(startDate: string, dueDays: number, today: string): string {
  const due = shiftDay(startDate, dueDays);
  return due < today ? today : due;
}

export function describeDue(due: string, today: string): string {
  if (due === today) return 'due today';
  return `${due < today ? 'overdue since' : 'due'} ${formatDay(due, 'd MMM yyyy')}`;
}

export const onboardingTaskSchema = z.object({
  id: out.id,
  applicationId: out.id,
  candidateId: out.id,
  candidateName: z.string(),
  title: z.string(),
  ownerId: out.id,
  ownerName: z.string(),
  due: out.day,
  done: z.boolean(),
  actions: z.array(z.enum(TASK_ACTIONS)),
});
export type OnboardingTask = z.output<typeof onboardingTaskSchema>;

export const taskDetailsSchema = z.object({ title: field.text(160), ownerId: field.id, due: field.day });
export type TaskDetails = z.output<typeof taskDetailsSchema>;

const tasks = pageOf(onboardingTaskSchema);

export const onboardingApi = {
  start: endpoint('POST', '/applications/:id/onboarding', {
    summary: 'Start onboarding from a signed offer. A repeat returns the same tasks',
    needs: 'recruit',
    reply: tasks,
  }),
  read: endpoint('GET', '/applications/:id/onboarding', {
    summary: "An application's onboarding tasks. A hiring manager gets their own",
    reply: tasks.extend({ started: z.boolean(), actions: z.array(z.enum(['start', 'add'])) }),
  }),
  mine: endpoint('GET', '/onboarding-tasks', {
    summary: 'Your open onboarding tasks, soonest first',
    query: pageQuery,
    reply: tasks,
  }),
  add: endpoint('POST', '/onboarding-tasks', {
    summary: 'Add a task to an onboarding that has started',
    needs: 'recruit',
    body: taskDetailsSchema.extend({ applicationId: field.id }),
    reply: onboardingTaskSchema,
    status: 201,
  }),
  update: endpoint('PATCH', '/onboarding-tasks/:id', {
    summary: 'Tick a task, or change its title, owner or due date',
    body: taskDetailsSchema.extend({ done: z.boolean() }).partial(),
    reply: onboardingTaskSchema,
  }),
  remove: endpoint('DELETE', '/onboarding-tasks/:id', { summary: 'Remove a task', needs: 'recruit' }),
};
