import type { Override, Overriding, Terms } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { COMPANY, type Db } from '../database/scope';
import type { Caller } from '../http/caller';
import type { Standing } from './guards';

/** The override of whatever is being decided: the change request, if one waits. */
export function overrideOf(row: Standing): Override | null {
  return (row.change ?? row).override as Override | null;
}

export async function keepOverride(db: Db, { id, change }: Standing, override: Override): Promise<void> {
  if (change) await db.requisitionChange.update({ where: { id: change.id }, data: { override } });
  else await db.requisition.update({ where: { id }, data: { override } });
}

@Injectable()
export class BudgetCheckService {
  async lock(db: Db, departmentIds: (string | null | undefined)[]): Promise<void> {
    const ids = departmentIds.filter((id) => typeof id === 'string');
    if (ids.length === 0) return;
    await db.sql`
      SELECT 1 FROM "Department" WHERE "companyId" = ${COMPANY} AND id = ANY (${ids}::uuid[])
      ORDER BY id FOR NO KEY UPDATE`;
  }

  require(
    _db: Db,
    _caller: Caller,
    row: Standing,
    terms: Terms,
    override: Override | null,
    _overriding: Overriding,
  ): Promise<{ override: Override | null; seats: number }> {
    return Promise.resolve({ override, seats: terms.headcount - row.filled });
  }
}
