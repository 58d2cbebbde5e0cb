import { conflict, forbidden } from '@hiring/shared/api';
import {
  askedNow,
  decided,
  mayDecide,
  outcomeOf,
  stepIndex,
  type Approval,
  type ApprovalPreview,
  type Outcome,
  type Step,
  type Subject,
  type Verdict,
} from '@hiring/shared/approvals';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Approval as Row } from '../generated/client';
import type { Caller } from '../http/caller';
import { ApprovalNoticesService } from './approval-notices.service';
import { asJson, asking, lockPendingOf, noLongerPending, ofSubject, requestOf } from './approval-rows';
import { describeSteps, peopleIn, viewOf } from './approval-view';
import { deadEnd, planSteps, type Asking } from './plan-steps';
import { readRoster } from './roster';

export interface Submission extends Asking {
  subject: Subject;
  requisitionId: string;
  /** The candidate whom `title` or `detail` names. */
  candidateId?: string;
  title: string;
  detail: string;
  /** The screen where it is decided. */
  path: string;
}

export interface Choice {
  verdict: Verdict;
  reason?: string;
  /** The step that the member saw. */
  step?: number;
}

export interface Result {
  status: Outcome;
  askedIds: string[];
  stepName: string;
  steppedIn: boolean;
}

function refuseDecision(row: Row, caller: Caller, choice: Choice): void {
  if (row.authorIds.includes(caller.id)) {
    throw forbidden('You wrote or submitted this, so someone else must decide it.');
  }
  const { steps } = requestOf(row);
  const index = stepIndex(steps);
  const hasDecided = ({ decisions }: Step): boolean =>
    decisions.some(({ memberId }) => memberId === caller.id);
  // An admin's second tap must not settle a second step. Stepping in again names the later step.
  const repeats = (choice.step === undefined ? steps : steps.slice(index, index + 1)).some(hasDecided);
  if (repeats && !row.askedIds.includes(caller.id)) {
    throw conflict('already_decided', 'You have already given your decision.');
  }
  if (!mayDecide(caller, row)) throw forbidden('You have not been asked to decide this.');
  if (choice.step !== undefined && choice.step !== index) {
    throw conflict('stale_step', 'That step has been decided in the meantime. Look at it again.');
  }
}

/**
 * Runs the approval of any subject, inside the transaction of the feature that owns it. That feature
 * holds the subject's lock, and undoes a last approval by throwing if its own checks fail.
 */
@Injectable()
export class ApprovalsService {
  constructor(private readonly notices: ApprovalNoticesService) {}

  async preview(db: Db, request: Asking): Promise<ApprovalPreview> {
    const { setBy, steps } = await planSteps(db, request);
    const roster = await readRoster(db);
    const planned = { steps, authorIds: request.authorIds };
    return { setBy, steps: describeSteps(planned, roster, 'later'), problem: deadEnd(planned, roster) };
  }

  async start(db: Db, caller: Caller, submission: Submission): Promise<Row> {
    const { subject, requisitionId, candidateId, title, detail, path } = submission;
    const authorIds = [...new Set([caller.id, ...submission.authorIds])];
    const { steps } = await planSteps(db, submission);
    const roster = await readRoster(db);
    const problem = deadEnd({ steps, authorIds }, roster);
    if (problem) throw conflict('no_approver', problem);

    const askedIds = askedNow({ steps, authorIds }, roster);
    const row = await db.approval.create({
      data: {
        companyId: db.companyId,
        requisitionId,
        ...ofSubject(subject),
        candidateId,
        title,
        detail,
        path,
        requesterId: caller.id,
        authorIds,
        steps: asJson(steps),
        askedIds,
        everAskedIds: askedIds,
      },
    });
    await this.notices.ask(db, row, askedIds, roster);
    return row;
  }

  async decide(db: Db, caller: Caller, subject: Subject, choice: Choice): Promise<Result> {
    const before = await lockPendingOf(db, subject);
    if (!before) throw noLongerPending();
    const roster = await readRoster(db, [caller.id, ...peopleIn(before)]);
    const request = requestOf(before);
    refuseDecision({ ...before, askedIds: askedNow(request, roster) }, caller, choice);

    const now = new Date();
    const { verdict, reason } = choice;
    const decision = { memberId: caller.id, verdict, reason, at: now.toISOString() };
    const steps = decided(request, roster, decision);
    const index = stepIndex(request.steps);
    const status = outcomeOf(steps);
    const askedIds = askedNow({ ...request, steps }, roster);
    const movedOn = stepIndex(steps) !== index;
    const row = await db.approval.update({
      where: { id: before.id },
      data: {
        status,
        steps: asJson(steps),
        ...asking(before, askedIds),
        ...(status !== 'pending' && { decidedById: caller.id }),
        ...(movedOn && { askedAt: now, remindedAt: now, nudgedAt: null }),
      },
    });

    const newlyAsked = askedIds.filter((id) => !before.askedIds.includes(id));
    const released = before.askedIds.filter((id) => !askedIds.includes(id));
    await this.notices.noLongerAsk(db, row, released);
    await this.notices.ask(db, row, newlyAsked, roster);
    await this.notices.decided(db, row, decision, roster);
    if (status === 'pending' && askedIds.length === 0) await this.notices.stranded(db, row, roster);
    const { name, decisions } = steps[index] as Step;
    return { status, askedIds, stepName: name, steppedIn: decisions.at(-1)?.how === 'stepped_in' };
  }

  /** Puts more steps at the end of a pending approval, if there is one. */
  async append(db: Db, subject: Subject, more: Step[]): Promise<void> {
    const row = await lockPendingOf(db, subject);
    if (!row) return;
    const steps = asJson([...requestOf(row).steps, ...more]);
    await db.approval.updateMany({ where: { id: row.id }, data: { steps } });
  }

  /** Ends a pending approval, if there is one. */
  async cancel(db: Db, subject: Subject, actorId: string | null = null): Promise<void> {
    const row = await lockPendingOf(db, subject);
    if (!row) return;
    await db.approval.updateMany({ where: { id: row.id }, data: { status: 'cancelled', askedIds: [] } });
    await this.notices.noLongerAsk(db, row, row.askedIds);
    await this.notices.withdrawn(db, row, actorId);
  }

  /** The subject's latest approval, for a caller who may read the subject. */
  async read(db: Db, caller: Caller, subject: Subject): Promise<Approval | null> {
    const row = await db.approval.findFirst({ where: ofSubject(subject), orderBy: { id: 'desc' } });
    return row && viewOf(row, await readRoster(db, peopleIn(row)), caller);
  }

  /** Who gave the last approval of the terms in force. */
  async finalApproverId(db: Db, requisitionId: string): Promise<string | null> {
    const row = await db.approval.findFirst({
      where: { requisitionId, offerId: null, status: 'approved' },
      orderBy: { id: 'desc' },
      select: { decidedById: true },
    });
    return row?.decidedById ?? null;
  }
}
