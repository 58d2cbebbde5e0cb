import { can } from '@hiring/shared/access';
import { conflict, type ReplyOf } from '@hiring/shared/api';
import { counted, dayIn } from '@hiring/shared/format';
import { dueDay, isOwnerRole, STANDARD_CHECKLIST } from '@hiring/shared/onboarding';
import type { ChecklistItem, onboardingApi } from '@hiring/shared/onboarding';
import { Injectable } from '@nestjs/common';
import { v7 as uuid } from 'uuid';
import { lockCandidate, refuseErased, visibleApplication, type FullApplication } from '../candidates/access';
import { stillRecruiting } from '../candidates/still-recruiting';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { NotifierService } from '../notifications/notifier.service';
import { ACCEPTED } from '../offers/live';
import { addToTimeline } from '../timeline/add-to-timeline';
import { readTasks } from './task-rows';

type Onboarding = ReplyOf<typeof onboardingApi.read>;

export async function readChecklist(db: Db): Promise<ChecklistItem[]> {
  const saved = await db.onboardingChecklist.findFirst();
  return saved ? (saved.items as ChecklistItem[]) : STANDARD_CHECKLIST;
}

@Injectable()
export class OnboardingService {
  constructor(
    private readonly database: Database,
    private readonly notifier: NotifierService,
  ) {}

  async saveChecklist(caller: Caller, items: ChecklistItem[]): Promise<ChecklistItem[]> {
    const db = this.database.of(caller);
    const { companyId } = caller;
    await requireActiveMembers(
      db,
      'items',
      items.map(({ owner }) => (isOwnerRole(owner) ? null : owner)),
    );
    await db.onboardingChecklist.upsert({
      where: { companyId },
      create: { companyId, items },
      update: { items },
    });
    return items;
  }

  async read(caller: Caller, applicationId: string): Promise<Onboarding> {
    const db = this.database.of(caller);
    const { candidate } = await visibleApplication(db, caller, applicationId);
    const [tasks, started, signed] = await Promise.all([
      readTasks(db, caller, Prisma.sql`t."applicationId" = ${applicationId}::uuid`),
      db.onboarding.count({ where: { applicationId } }),
      db.offer.count({ where: { applicationId, ...ACCEPTED } }),
    ]);
    const mayAct = can(caller, 'recruit') && signed > 0 && !candidate.deletedAt;
    return {
      items: tasks.filter(({ actions }) => actions.length > 0),
      nextCursor: null,
      started: started > 0,
      actions: mayAct ? [started ? 'add' : 'start'] : [],
    };
  }

  async start(caller: Caller, applicationId: string): Promise<Onboarding> {
    await this.database.transaction(caller, async (db) => {
      const application = await visibleApplication(db, caller, applicationId);
      refuseErased(await lockCandidate(db, application.candidateId));
      const offer = await db.offer.findFirst({
        where: { applicationId, ...ACCEPTED },
        select: { startDate: true },
      });
      if (!offer) throw conflict('no_signed_offer', 'Onboarding starts once an offer has been signed.');

      const data = { companyId: db.companyId, applicationId };
      const { count } = await db.onboarding.createMany({ data, skipDuplicates: true });
      if (count > 0) await this.handOut(db, caller, application, dayIn(offer.startDate, 'UTC'));
    });
    return this.read(caller, applicationId);
  }

  private async handOut(
    db: Db,
    caller: Caller,
    application: FullApplication,
    startDate: string,
  ): Promise<void> {
    const { id: applicationId, candidateId, candidate, requisition } = application;
    const active = await db.member.findMany({ where: { active: true }, select: { id: true } });
    const [recruiter] = await stillRecruiting(db, requisition.recruiterId);
    const roles = { recruiter, hiring_manager: requisition.hiringManagerId };
    const today = dayIn(new Date(), caller.company.timeZone);

    const tasks = (await readChecklist(db)).map(({ title, owner, dueDays }) => {
      const wanted = isOwnerRole(owner) ? roles[owner] : owner;
      // A task whose owner is lacking, or has left, goes to whoever starts the onboarding.
      const ownerId = active.find(({ id }) => id === wanted)?.id ?? caller.id;
      const due = new Date(dueDay(startDate, dueDays, today));
      return { id: uuid(), companyId: db.companyId, applicationId, title, ownerId, due };
    });
    await db.onboardingTask.createMany({ data: tasks });
    await addToTimeline(db, {
      candidateId,
      applicationId,
      type: 'system',
      body: 'Onboarding started',
      authorId: caller.id,
    });

    for (const ownerId of new Set(tasks.map((task) => task.ownerId))) {
      const theirs = tasks.filter((task) => task.ownerId === ownerId);
      await this.notifier.notify(db, {
        topic: 'task',
        to: [ownerId],
        except: caller.id,
        title: `Onboarding for ${candidate.name}`,
        body: `You have ${counted(theirs.length, 'task')} for the new ${requisition.title}.`,
        path: '/tasks',
        candidateId,
      });
    }
  }
}
