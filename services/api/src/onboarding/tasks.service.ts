import { conflict, forbidden, found, type Page, type PageQuery } from '@hiring/shared/api';
import { formatDay } from '@hiring/shared/format';
import { MAX_TASKS, type OnboardingTask, type TaskDetails } from '@hiring/shared/onboarding';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { lockCandidate, visibleApplication } from '../candidates/access';
import { Database } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import type { Db } from '../database/scope';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { NotifierService } from '../notifications/notifier.service';
import { openFor, readTasks } from './task-rows';

async function visibleTask(db: Db, caller: Caller, id: string): Promise<OnboardingTask> {
  const tasks = await readTasks(db, caller, Prisma.sql`t.id = ${id}::uuid`);
  return found(
    tasks.find(({ actions }) => actions.length > 0),
    'task',
  );
}

@Injectable()
export class TasksService {
  constructor(
    private readonly database: Database,
    private readonly notifier: NotifierService,
  ) {}

  async mine(caller: Caller, query: PageQuery): Promise<Page<OnboardingTask>> {
    const last = readCursor(query, z.tuple([z.iso.date(), z.guid()]));
    const after = last ? Prisma.sql`AND (t.due, t.id) > (${last[0]}::date, ${last[1]}::uuid)` : Prisma.empty;
    const tasks = await readTasks(
      this.database.of(caller),
      caller,
      Prisma.sql`${openFor(caller)} ${after}`,
      query.limit + 1,
    );
    return toPage(tasks, query, ({ due, id }) => [due, id]);
  }

  add(
    caller: Caller,
    { applicationId, ...details }: TaskDetails & { applicationId: string },
  ): Promise<OnboardingTask> {
    return this.database.transaction(caller, async (db) => {
      await lockCandidate(db, (await visibleApplication(db, caller, applicationId)).candidateId);
      await requireActiveMembers(db, 'ownerId', [details.ownerId]);
      const where = { applicationId };
      if (!(await db.onboarding.count({ where })))
        throw conflict('not_started', 'Start onboarding before adding tasks.');
      if ((await db.onboardingTask.count({ where })) >= MAX_TASKS) {
        throw conflict('too_many_tasks', `An onboarding can have at most ${MAX_TASKS} tasks.`);
      }
      const data = { ...details, due: new Date(details.due), applicationId, companyId: db.companyId };
      const task = await visibleTask(db, caller, (await db.onboardingTask.create({ data })).id);
      await this.tellOwner(db, caller, task);
      return task;
    });
  }

  update(
    caller: Caller,
    id: string,
    { done, ...details }: Partial<TaskDetails & { done: boolean }>,
  ): Promise<OnboardingTask> {
    return this.database.transaction(caller, async (db) => {
      const before = await visibleTask(db, caller, id);
      if (Object.keys(details).length > 0 && !before.actions.includes('edit')) {
        throw forbidden('You can tick your tasks. Ask a recruiter to change one.');
      }
      const isHandedOver = details.ownerId !== undefined && details.ownerId !== before.ownerId;
      if (isHandedOver) await requireActiveMembers(db, 'ownerId', [details.ownerId]);
      await db.onboardingTask.update({
        where: { id },
        data: { ...details, done, due: details.due && new Date(details.due) },
      });
      const task = await visibleTask(db, caller, id);
      if (isHandedOver && !task.done) await this.tellOwner(db, caller, task);
      return task;
    });
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const db = this.database.of(caller);
    await visibleTask(db, caller, id);
    await db.onboardingTask.deleteMany({ where: { id } });
  }

  private tellOwner(db: Db, caller: Caller, task: OnboardingTask): Promise<void> {
    return this.notifier.notify(db, {
      topic: 'task',
      to: [task.ownerId],
      except: caller.id,
      title: `Onboarding for ${task.candidateName}`,
      body: `${task.title}, by ${formatDay(task.due)}.`,
      path: '/tasks',
      candidateId: task.candidateId,
    });
  }
}
