import { randomUUID } from 'node:crypto';
import { conflict, found, type Page, type PageQuery } from '@hiring/shared/api';
import type { ApprovalComment } from '@hiring/shared/approvals';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { refuseErased, lockCandidate } from '../candidates/access';
import { Database } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Approval, ApprovalComment as Row, Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { ApprovalNoticesService } from './approval-notices.service';
import { asJson, requestOf, visibleApproval } from './approval-rows';
import { withNames } from './mentions';
import { readRoster, type NamedRoster } from './roster';

const CURSOR = z.tuple([z.iso.datetime(), z.guid()]);

function commentOf(row: Row, roster: NamedRoster): ApprovalComment {
  return {
    ...row,
    authorName: row.authorId && roster.nameOf(row.authorId),
    body: row.kind === 'notice' ? withNames(row.body, roster) : row.body,
    at: row.at.toISOString(),
  };
}

/** A requisition has one thread through its resubmissions and change requests; each offer has its own. */
async function inThread(
  db: Db,
  { requisitionId, offerId }: Approval,
): Promise<Prisma.ApprovalCommentWhereInput> {
  const approvals = await db.approval.findMany({ where: { requisitionId, offerId }, select: { id: true } });
  return { approvalId: { in: approvals.map(({ id }) => id) } };
}

/** An offer's approval keeps who decided it, and loses every word that could be about the candidate. */
async function forgetCandidate(db: Db, candidateId: string): Promise<void> {
  for (const row of await db.approval.findMany({ where: { candidateId } })) {
    const steps = requestOf(row).steps.map((step) => ({
      ...step,
      decisions: step.decisions.map((decision) => ({ ...decision, reason: undefined })),
    }));
    await db.approvalComment.deleteMany({ where: { approvalId: row.id } });
    await db.approval.update({
      where: { id: row.id },
      data: {
        title: 'Offer to a deleted candidate',
        detail: '',
        steps: asJson(steps),
        ...(row.status === 'pending' && { status: 'cancelled', askedIds: [] }),
      },
    });
  }
}

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly notices: ApprovalNoticesService,
    events: Events,
  ) {
    events.on('candidateErased', (db, { candidateId }) => forgetCandidate(db, candidateId));
    events.on('candidatesMerged', (db, { fromId, intoId }) =>
      db.approval.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } }),
    );
  }

  async list(caller: Caller, approvalId: string, query: PageQuery): Promise<Page<ApprovalComment>> {
    const db = this.database.of(caller);
    const thread = await inThread(db, await visibleApproval(db, caller, approvalId));
    const [at, id] = readCursor(query, CURSOR) ?? [];
    const rows = await db.approvalComment.findMany({
      where: { ...thread, ...(at && { OR: [{ at: { gt: at } }, { at, id: { gt: id } }] }) },
      orderBy: [{ at: 'asc' }, { id: 'asc' }],
      take: query.limit + 1,
    });
    const roster = await readRoster(db);
    const comments = rows.map((row) => commentOf(row, roster));
    return toPage(comments, query, (comment) => [comment.at, comment.id]);
  }

  add(caller: Caller, approvalId: string, input: { id?: string; body: string }): Promise<ApprovalComment> {
    const { id = randomUUID(), body } = input;
    return this.database.transaction(caller, async (db) => {
      const approval = await visibleApproval(db, caller, approvalId);
      if (approval.candidateId) refuseErased(await lockCandidate(db, approval.candidateId));
      const { count } = await db.approvalComment.createMany({
        data: { id, companyId: db.companyId, approvalId, kind: 'comment', authorId: caller.id, body },
        skipDuplicates: true,
      });
      const row = await db.approvalComment.findFirst({ where: { id, approvalId, authorId: caller.id } });
      if (!row && count === 0) throw conflict('id_taken', 'Another comment has that id.');
      if (count > 0) await this.tell(db, caller, approval, body);
      return commentOf(found(row, 'comment'), await readRoster(db));
    });
  }

  private async tell(db: Db, caller: Caller, approval: Approval, quote: string): Promise<void> {
    const writers = await db.approvalComment.findMany({
      where: { approvalId: approval.id, kind: 'comment' },
      select: { authorId: true },
    });
    await this.notices.send(db, approval, {
      topic: 'comment',
      to: [
        ...approval.authorIds,
        ...approval.askedIds,
        approval.decidedById,
        ...writers.map((w) => w.authorId),
      ],
      except: caller.id,
      title: `Comment on ${approval.title}`,
      body: `${caller.name} added a comment.`,
      quote,
    });
  }
}
