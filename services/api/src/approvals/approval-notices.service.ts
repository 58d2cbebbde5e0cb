import { REMIND_AFTER_DAYS, SUBJECT_LABELS, type Decision } from '@hiring/shared/approvals';
import { listed } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Approval } from '../generated/client';
import { NotifierService, type Notice } from '../notifications/notifier.service';
import type { NamedRoster } from './roster';

const nounOf = ({ kind }: Approval): string => SUBJECT_LABELS[kind].toLowerCase();
const detailOf = ({ detail }: Approval): string => (detail ? ` (${detail})` : '');

/** What people are told about an approval. */
@Injectable()
export class ApprovalNoticesService {
  constructor(private readonly notifier: NotifierService) {}

  ask(db: Db, row: Approval, to: string[], { nameOf }: NamedRoster): Promise<void> {
    return this.send(db, row, {
      topic: 'approval_asked',
      to,
      title: `Approval needed: ${row.title}`,
      body: `${nameOf(row.requesterId)} asks you to decide this ${nounOf(row)}${detailOf(row)}.`,
    });
  }

  noLongerAsk(db: Db, { path }: Approval, to: string[]): Promise<void> {
    return this.notifier.retire(db, { topics: ['approval_asked', 'approval_reminder'], to, path });
  }

  decided(
    db: Db,
    row: Approval,
    by: Pick<Decision, 'memberId' | 'reason'>,
    roster: NamedRoster,
  ): Promise<void> {
    const name = roster.nameOf(by.memberId);
    const next = listed(row.askedIds.map(roster.nameOf)) || 'an admin to reassign it';
    const [title, body] =
      row.status === 'pending'
        ? ['Moving on', `${name} approved your ${nounOf(row)}. It now waits for ${next}.`]
        : [row.status === 'approved' ? 'Approved' : 'Rejected', `${name} ${row.status} your ${nounOf(row)}.`];
    return this.send(db, row, {
      topic: 'approval_decided',
      to: row.authorIds,
      title: `${title}: ${row.title}`,
      body,
      quote: by.reason,
    });
  }

  withdrawn(db: Db, row: Approval, actorId: string | null): Promise<void> {
    return this.send(db, row, {
      topic: 'approval_asked',
      to: row.askedIds,
      except: actorId,
      title: `Withdrawn: ${row.title}`,
      body: `This ${nounOf(row)} no longer needs your decision.`,
    });
  }

  remind(db: Db, row: Approval, nudgedBy?: string): Promise<void> {
    return this.send(db, row, {
      topic: 'approval_reminder',
      to: row.askedIds,
      title: `Still waiting: ${row.title}`,
      body: nudgedBy
        ? `${nudgedBy} is waiting for your decision${detailOf(row)}.`
        : `This ${nounOf(row)} has waited ${REMIND_AFTER_DAYS} days or more for your decision${detailOf(row)}.`,
    });
  }

  stranded(db: Db, row: Approval, { adminIds }: NamedRoster): Promise<void> {
    return this.send(db, row, {
      topic: 'approval_asked',
      to: [...adminIds, ...row.authorIds],
      title: `No approver: ${row.title}`,
      body: `Nobody is left to decide this ${nounOf(row)}. An admin can reassign it, or invite an approver.`,
    });
  }

  send(db: Db, row: Approval, notice: Omit<Notice, 'path' | 'candidateId'>): Promise<void> {
    return this.notifier.notify(db, { ...notice, path: row.path, candidateId: row.candidateId ?? undefined });
  }
}
