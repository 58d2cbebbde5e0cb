import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import { BudgetService } from '../headcount/budget.service';
import type { Caller } from '../http/caller';
import { DetailService, type Detail } from './detail.service';
import { readableRequisition, staleVersion, type Standing } from './guards';
import { lockRequisition, changeOn } from './rows';

/** Runs one action on one requisition: locked, in a transaction, and answered with the record. */
@Injectable()
export class WorkbenchService {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetService,
    private readonly detail: DetailService,
  ) {}

  /** `departmentId` names a second department that the action may draw on. */
  async act(
    caller: Caller,
    { id, departmentId }: { id: string; departmentId?: string | null },
    work: (db: Db, standing: Standing) => Promise<Requisition>,
  ): Promise<Detail> {
    const row = await this.database.transaction(caller, async (db) =>
      work(db, await this.lock(db, caller, id, departmentId)),
    );
    return this.detail.present(caller, row);
  }

  /** Departments are locked before requisitions everywhere, so the row is read once to learn which. */
  async lock(db: Db, caller: Caller, id: string, otherDepartmentId?: string | null): Promise<Standing> {
    const seen = await readableRequisition(db, caller, id);
    const seenChange = await changeOn(db, seen);
    const departments = [seen.departmentId, seenChange?.departmentId, otherDepartmentId];
    await this.budget.lock(db, ...departments);

    const row = await lockRequisition(db, id);
    const change = await changeOn(db, row);
    const needed = [row.departmentId, change?.departmentId];
    if (needed.some((each) => each && !departments.includes(each))) throw staleVersion(row.version);
    return { ...row, change };
  }
}
