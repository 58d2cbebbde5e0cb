import { can } from '@hiring/shared/access';
import { blankTerms, contradictions, TERMS, tidyTerms, type Terms } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Caller } from '../http/caller';
import { cleanHtml } from '../rich-text/clean-html';
import { DetailService, type Detail } from './detail.service';
import { readableRequisition, refuseProblems, requireAction } from './guards';
import { addHistory } from './record';
import { checkReferences } from './references';
import { columnsOf, termsOf } from './rows';
import { WorkbenchService } from './workbench.service';

/** Terms with an edit laid over them, cleaned and checked against each other. */
export function edited(terms: Terms, edit: Partial<Terms>): Terms {
  const { descriptionHtml } = edit;
  const result = tidyTerms(terms, {
    ...edit,
    ...(descriptionHtml && { descriptionHtml: cleanHtml(descriptionHtml) }),
  });
  refuseProblems(contradictions(result));
  return result;
}

@Injectable()
export class DraftsService {
  constructor(
    private readonly database: Database,
    private readonly workbench: WorkbenchService,
    private readonly detail: DetailService,
  ) {}

  async create(caller: Caller, given: Partial<Terms>, note?: string): Promise<Detail> {
    const terms = edited(blankTerms(caller.company.currency), given);
    return this.database.transaction(caller, async (db) => {
      await checkReferences(db, caller, terms, TERMS);
      const created = await db.requisition.create({
        data: {
          ...columnsOf(terms),
          companyId: caller.companyId,
          requesterId: caller.id,
          authorIds: [caller.id],
        },
      });
      await addHistory(db, created, { kind: 'create', actorId: caller.id, note }, null);
      return this.detail.afterChange(db, caller, created.id);
    });
  }

  /** Copies the job, but not its dates, its approver or the hire that it replaced. */
  async duplicate(caller: Caller, id: string): Promise<Detail> {
    const db = this.database.of(caller);
    const terms = termsOf(await readableRequisition(db, caller, id));
    const fresh = { targetStartDate: null, deadline: null, approverId: null, replacesApplicationId: null };
    const copy = { ...terms, ...fresh, ...(await this.remainingPeople(db, terms)) };
    return this.create(caller, copy, `Duplicated from ${terms.title}`);
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      requireAction(caller, await this.workbench.lock(db, caller, id), 'delete');
      await db.notification.deleteMany({ where: { path: `/requisitions/${id}` } });
      await db.requisition.delete({ where: { id } });
    });
  }

  private async remainingPeople(
    db: Db,
    { hiringManagerId, recruiterId, teamIds }: Terms,
  ): Promise<Partial<Terms>> {
    const members = await db.member.findMany({ where: { active: true }, select: { id: true, role: true } });
    return {
      hiringManagerId: members.find(({ id }) => id === hiringManagerId)?.id ?? null,
      recruiterId: members.find((member) => member.id === recruiterId && can(member, 'recruit'))?.id ?? null,
      teamIds: teamIds.filter((id) => members.some((member) => member.id === id)),
    };
  }
}
