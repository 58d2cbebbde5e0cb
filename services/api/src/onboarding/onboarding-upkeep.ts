import { counted, dayIn, dotted } from '@hiring/shared/format';
import { describeDue, MAX_TASKS } from '@hiring/shared/onboarding';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { DomainEvents } from '../events/domain-events';
import { Events } from '../events/events';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { adminIds } from '../members/directory';
import { readChecklist } from './onboarding.service';
import { openFor, readTasks } from './task-rows';

const SHOWN_ON_HOME = 3;

async function todos(db: Db, caller: Caller): Promise<HomePart> {
  const tasks = await readTasks(db, caller, openFor(caller), MAX_TASKS);
  const today = dayIn(new Date(), caller.timeZone);
  const entries = tasks.slice(0, SHOWN_ON_HOME).map(({ title, candidateName, due }) => ({
    title,
    detail: dotted(candidateName, describeDue(due, today)),
  }));
  const next = tasks[SHOWN_ON_HOME];
  if (next) {
    const title = counted(tasks.length - SHOWN_ON_HOME, 'more onboarding task');
    entries.push({ title, detail: `The next is ${describeDue(next.due, today)}` });
  }
  return { todos: entries.map((entry) => ({ kind: 'task', path: '/tasks', ...entry })) };
}

async function merge(db: Db, { fromId, intoId }: DomainEvents['applicationsMerged']): Promise<void> {
  const where = { applicationId: fromId };
  const started = await db.onboarding.findFirst({ where });
  if (!started) return;
  await db.onboarding.createMany({ data: { ...started, applicationId: intoId }, skipDuplicates: true });
  await db.onboardingTask.updateMany({ where, data: { applicationId: intoId } });
  await db.onboarding.deleteMany({ where });
}

/** A leaver's open tasks go to an admin, and their checklist items to each job's recruiter. */
async function handOver(db: Db, memberId: string, actorId?: string | null): Promise<void> {
  const admins = (await adminIds(db)).filter((id) => id !== memberId);
  const ownerId = admins.find((id) => id === actorId) ?? admins[0];
  if (ownerId)
    await db.onboardingTask.updateMany({ where: { ownerId: memberId, done: false }, data: { ownerId } });
  const items = (await readChecklist(db)).map((item) =>
    item.owner === memberId ? { ...item, owner: 'recruiter' } : item,
  );
  await db.onboardingChecklist.updateMany({ data: { items } });
}

/** Onboarding's share of Home, and its answers to changes elsewhere. */
@Injectable()
export class OnboardingUpkeep {
  constructor(events: Events, home: HomeService) {
    home.include(todos);
    events.on('applicationsMerged', merge);
    events.on('memberDeactivated', (db, { memberId, actorId }) => handOver(db, memberId, actorId));
    events.on('memberErased', (db, { memberId }) => handOver(db, memberId));
    events.on('candidateErased', (db, { applicationIds }) =>
      db.onboardingTask.deleteMany({ where: { applicationId: { in: applicationIds } } }),
    );
  }
}
