import { conflict, found, type Page, type PageQuery } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import type { DepartmentInput } from '@hiring/shared/headcount';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import { pageById } from '../database/paging';
import type { Db } from '../database/scope';
import type { BudgetChange, Department } from '../generated/client';
import type { Caller } from '../http/caller';
import { memberNames, requireActiveMembers } from '../members/directory';
import { BudgetService } from './budget.service';

async function refuseTakenName(db: Db, name: string, ownId?: string): Promise<void> {
  await takeTurns(db, 'department names');
  const twin = (await db.department.findMany()).find(
    (each) => each.id !== ownId && fold(each.name) === fold(name),
  );
  if (!twin) return;
  const message = `There is already a department called ${twin.name}.`;
  throw conflict('duplicate_department', message, { fields: { name: message } });
}

async function recordBudget(
  db: Db,
  caller: Caller,
  { id, companyId, budgetHeadcount }: Department,
  { before, note }: { before?: number; note?: string },
): Promise<void> {
  await db.budgetChange.createMany({
    data: {
      companyId,
      departmentId: id,
      before,
      after: budgetHeadcount,
      note: note || null,
      memberId: caller.id,
    },
  });
}

@Injectable()
export class DepartmentsService {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetService,
  ) {}

  list(caller: Caller, query: PageQuery): Promise<Page<Department>> {
    return pageById(query, 'asc', (page) => this.database.of(caller).department.findMany(page));
  }

  async read(caller: Caller, id: string): Promise<Department> {
    return found(await this.database.of(caller).department.findUnique({ where: { id } }), 'department');
  }

  create(caller: Caller, { note, ...fields }: DepartmentInput): Promise<Department> {
    return this.database.transaction(caller, async (db) => {
      await refuseTakenName(db, fields.name);
      await requireActiveMembers(db, 'approverId', [fields.approverId]);
      const department = await db.department.create({ data: { companyId: db.companyId, ...fields } });
      await recordBudget(db, caller, department, { note });
      return department;
    });
  }

  update(caller: Caller, id: string, { note, ...fields }: Partial<DepartmentInput>): Promise<Department> {
    return this.database.transaction(caller, async (db) => {
      await this.budget.lock(db, id);
      const before = found(await db.department.findUnique({ where: { id } }), 'department');
      if (fields.name) await refuseTakenName(db, fields.name, id);
      if (fields.approverId !== before.approverId) {
        await requireActiveMembers(db, 'approverId', [fields.approverId]);
      }
      const department = await db.department.update({ where: { id }, data: fields });
      if (department.budgetHeadcount !== before.budgetHeadcount) {
        await recordBudget(db, caller, department, { before: before.budgetHeadcount, note });
      }
      return department;
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      await this.budget.lock(db, id);
      const { name } = found(await db.department.findUnique({ where: { id } }), 'department');
      const where = { departmentId: id };
      if ((await db.requisition.count({ where })) + (await db.requisitionChange.count({ where })) > 0) {
        throw conflict(
          'department_in_use',
          `${name} has requisitions, so it stays. Set its budget to 0 instead.`,
        );
      }
      await db.department.delete({ where: { id } });
    });
  }

  async history(
    caller: Caller,
    departmentId: string,
    query: PageQuery,
  ): Promise<Page<BudgetChange & { memberName: string | null }>> {
    await this.read(caller, departmentId);
    const db = this.database.of(caller);
    const page = await pageById(query, 'desc', (args) =>
      db.budgetChange.findMany({ ...args, where: { ...args.where, departmentId } }),
    );
    const nameOf = await memberNames(
      db,
      page.items.map(({ memberId }) => memberId),
    );
    return { ...page, items: page.items.map((each) => ({ ...each, memberName: nameOf(each.memberId) })) };
  }
}
