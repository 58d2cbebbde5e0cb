import { can } from '@hiring/shared/access';
import { conflict, forbidden, found, type Page, type PageQuery } from '@hiring/shared/api';
import { DELETION_DUE_DAYS, type DeletionStatus, type DeletionSubject } from '@hiring/shared/deletion';
import { formatIn } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { lockCandidate, refuseErased, visibleCandidate } from '../candidates/access';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import { pageById } from '../database/paging';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { DeletionRequest, Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { adminIds } from '../members/directory';
import { NotifierService } from '../notifications/notifier.service';
import { describeRequest, describeRequests, requestActions, type RequestView } from './request-view';

const visibleTo = (caller: Caller): Prisma.DeletionRequestWhereInput =>
  can(caller, 'administer') ? {} : { OR: [{ requestedBy: caller.id }, { memberId: caller.id }] };

/** Two records of one person keep the request that is due first. If the applicant made either, it is theirs. */
async function mergeRequests(db: Db, fromId: string, intoId: string): Promise<void> {
  const [first, second] = await db.deletionRequest.findMany({
    where: { candidateId: { in: [fromId, intoId] } },
    orderBy: { dueAt: 'asc' },
  });
  if (!first) return;
  if (second) await db.deletionRequest.delete({ where: { id: second.id } });
  const requestedBy = second?.requestedBy === null ? null : first.requestedBy;
  await db.deletionRequest.update({ where: { id: first.id }, data: { candidateId: intoId, requestedBy } });
}

async function refuseMemberRequest(db: Db, caller: Caller, id: string): Promise<void> {
  await takeTurns(db, 'admins');
  const member = found(await db.member.findUnique({ where: { id } }), 'member');
  if (id !== caller.id && !can(caller, 'administer')) {
    throw forbidden("Only an admin asks for another member's deletion.");
  }
  if (!member.userId) throw conflict('member_erased', "This member's data has been deleted.");
  if ((await adminIds(db)).every((adminId) => adminId === id)) {
    throw conflict('last_admin', 'A company needs an active admin. Make someone else an admin first.');
  }
}

@Injectable()
export class DeletionRequestsService {
  constructor(
    private readonly database: Database,
    private readonly notifier: NotifierService,
    events: Events,
  ) {
    events.on('candidatesMerged', (db, { fromId, intoId }) => mergeRequests(db, fromId, intoId));
  }

  async list(caller: Caller, query: PageQuery & { status?: DeletionStatus }): Promise<Page<RequestView>> {
    const db = this.database.of(caller);
    const { status } = query;
    const page = await pageById(query, status === 'open' ? 'asc' : 'desc', (args) =>
      db.deletionRequest.findMany({ ...args, where: { ...args.where, status, ...visibleTo(caller) } }),
    );
    return { ...page, items: await describeRequests(db, page.items, caller) };
  }

  async read(caller: Caller, id: string): Promise<RequestView> {
    return describeRequest(this.database.of(caller), await this.visible(caller, id), caller);
  }

  create(caller: Caller, subject: DeletionSubject): Promise<RequestView> {
    return this.database.transaction(caller, async (db) => {
      if (subject.candidateId) {
        await visibleCandidate(db, caller, subject.candidateId);
        if (!can(caller, 'recruit'))
          throw forbidden("Ask a recruiter or an admin to delete a candidate's data.");
        refuseErased(await lockCandidate(db, subject.candidateId));
      }
      if (subject.memberId) await refuseMemberRequest(db, caller, subject.memberId);
      return describeRequest(db, await this.open(db, subject, caller.id), caller);
    });
  }

  /** The person's one request, made now if there is none. The caller holds the person's lock. */
  async open(db: Db, subject: DeletionSubject, requestedBy: string | null): Promise<DeletionRequest> {
    const where = { candidateId: subject.candidateId ?? null, memberId: subject.memberId ?? null };
    const existing = await db.deletionRequest.findFirst({ where });
    if (existing) {
      // Once the person has asked too, staff can no longer take it back.
      const isTheirOwn = requestedBy === where.memberId;
      return isTheirOwn
        ? db.deletionRequest.update({ where: { id: existing.id }, data: { requestedBy } })
        : existing;
    }
    const row = await db.deletionRequest.create({
      data: { companyId: db.companyId, ...where, requestedBy, dueAt: addDays(new Date(), DELETION_DUE_DAYS) },
    });
    await this.tellAdmins(db, row, 'Deletion request');
    return row;
  }

  async withdraw(caller: Caller, id: string): Promise<void> {
    const row = await this.visible(caller, id);
    if (row.status === 'open' && !requestActions(caller, row).includes('withdraw')) {
      throw forbidden('Only the person who asked can take this request back.');
    }
    const { count } = await this.database
      .of(caller)
      .deletionRequest.deleteMany({ where: { id, status: 'open', requestedBy: row.requestedBy } });
    if (count === 0) throw conflict('already_done', 'It is too late to take this request back.');
  }

  /** Whoever asked is told too if a signed offer will go, which they may not know. */
  async tellAdmins(db: Db, row: DeletionRequest, headline: string): Promise<void> {
    const { name, signedOfferIds } = await describeRequest(db, row);
    const { timeZone } = await db.company.findFirstOrThrow();
    const signed = signedOfferIds.length > 0;
    await this.notifier.notify(db, {
      topic: 'deletion',
      to: [...(await adminIds(db)), row.memberId],
      except: signed || row.warned ? null : row.requestedBy,
      title: `${headline}: ${name}`,
      body:
        `The data is deleted on ${formatIn(row.dueAt, timeZone, 'd MMMM yyyy')}, unless an admin does it sooner.` +
        (signed ? ' A signed offer goes with it: download it first if the employment file needs it.' : ''),
      path: '/settings/deletion',
      candidateId: row.candidateId ?? undefined,
    });
  }

  private async visible(caller: Caller, id: string): Promise<DeletionRequest> {
    const where = { id, ...visibleTo(caller) };
    return found(await this.database.of(caller).deletionRequest.findFirst({ where }), 'deletion request');
  }
}
