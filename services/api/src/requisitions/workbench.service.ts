import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { BudgetService } from '../headcount/budget.service';
import type { Caller } from '../http/caller';
import { DetailService, type Detail } from './detail.service';
import { readableRequisition, staleVersion } from './guards';
import { lockRequisition, readStanding, type Standing } from './rows';

/** Runs one action on one requisition: locked, in a transaction, and answered with the record. */
@Injectable()
export class WorkbenchService {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetService,
    private readonly detail: DetailService,
  ) {}

  /** `departmentId` names a second department that the action may draw on. */
  act(
    caller: Caller,
    { id, departmentId }: { id: string; departmentId?: string | null },
    work: (db: Db, standing: Standing) => Promise<unknown>,
  ): Promise<Detail> {
    return this.database.transaction(caller, async (db) => {
      await work(db, await this.lock(db, caller, id, departmentId));
      return this.detail.afterChange(db, caller, id);
    });
  }

  /** Departments are locked before requisitions everywhere, so the row is read once to learn which. */
  async lock(db: Db, caller: Caller, id: string, otherDepartmentId?: string | null): Promise<Standing> {
    const seen = await readableRequisition(db, caller, id);
    const departments = [seen.departmentId, seen.change?.departmentId, otherDepartmentId];
    await this.budget.lock(db, ...departments);
    await lockRequisition(db, id);

    // A statement of its own sees the change request as it is after any wait for the lock.
    const row = await readStanding(db, id);
    const needed = [row.departmentId, row.change?.departmentId];
    if (needed.some((each) => each && !departments.includes(each))) throw staleVersion(row.version);
    return row;
  }
}
