import { Injectable } from '@nestjs/common';
import { COMPANY, type Db } from '../database/scope';
import type { Member, Requisition } from '../generated/client';
import { NotifierService, type Notice } from '../notifications/notifier.service';

type Words = Pick<Notice, 'title' | 'body' | 'quote' | 'facts'> &
  Partial<Pick<Notice, 'topic' | 'to' | 'path'>>;

export function peopleOf({ requesterId, hiringManagerId, recruiterId }: Requisition): (string | null)[] {
  return [requesterId, hiringManagerId, recruiterId];
}

@Injectable()
export class NoticesService {
  constructor(private readonly notifier: NotifierService) {}

  /** Tells a requisition's own people, unless `to` names others. */
  tell(db: Db, row: Requisition, actorId: string | null, words: Words): Promise<void> {
    return this.notifier.notify(db, {
      topic: 'requisition',
      to: peopleOf(row),
      path: `/requisitions/${row.id}`,
      except: actorId,
      ...words,
    });
  }

  /** Whoever runs the search: its recruiter, or else every recruiter, or else the admins. */
  async recruitersOf(db: Db, { recruiterId }: Requisition): Promise<string[]> {
    const able = await db.prepared<Pick<Member, 'id' | 'role'>>`
      SELECT id, role FROM "Member" WHERE "companyId" = ${COMPANY} AND active AND role IN ('recruiter', 'admin')`;
    const groups = [
      able.filter(({ id }) => id === recruiterId),
      able.filter(({ role }) => role === 'recruiter'),
    ];
    return (groups.find((group) => group.length > 0) ?? able).map(({ id }) => id);
  }
}
