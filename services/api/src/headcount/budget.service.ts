import { found, LIMITS } from '@hiring/shared/api';
import {
  planYearAt,
  seatsUsed,
  shortfall,
  type BudgetEffect,
  type HeadcountRow,
  type PlanYear,
  type SeatColumn,
  type SeatHolders,
} from '@hiring/shared/headcount';
import { Injectable } from '@nestjs/common';
import { anyOf, COMPANY, type Db } from '../database/scope';
import type { Caller } from '../http/caller';
import { readableRequisitionsSql } from '../requisitions/visibility';
import { SEAT_SUMS, seatRows } from './seat-sql';

type Holder = SeatHolders['items'][number];

export interface Demand {
  departmentId: string;
  /** Seats on top of those that already count. */
  requested: number;
  replacesApplicationId?: string | null;
}

/** Seats are counted from requisitions and hires each time, so there is no tally to drift. */
@Injectable()
export class BudgetService {
  /** Makes whoever would take or cut these departments' seats take turns, until the transaction ends. */
  async lock(db: Db, ...departmentIds: (string | null | undefined)[]): Promise<void> {
    const ids = departmentIds.filter((id) => typeof id === 'string');
    await db.prepared`
      SELECT id FROM "Department" WHERE "companyId" = ${COMPANY} AND id = ${anyOf(ids)}
      ORDER BY id FOR NO KEY UPDATE`;
  }

  async effect(db: Db, { company }: Caller, demand: Demand): Promise<BudgetEffect> {
    const [row] = await db.prepared<HeadcountRow>`
      SELECT d.id AS "departmentId", d.name, d."budgetHeadcount" AS budgeted, seats.*
      FROM "Department" d,
        (SELECT ${SEAT_SUMS} FROM (${seatRows(planYearAt(new Date(), company), demand)}) s) seats
      WHERE d."companyId" = ${COMPANY} AND d.id = ${demand.departmentId}::uuid`;
    const plan = found(row, 'department');
    const { requested } = demand;
    // An overrun that is already there does not block a change that asks for no seat.
    return { ...plan, requested, shortfall: requested > 0 ? shortfall(plan, requested) : 0 };
  }

  async countedHires(db: Db, { company }: Caller, requisitionId: string): Promise<number> {
    const [seats] = await db.sql<{ filled: number }>`
      SELECT ${SEAT_SUMS} FROM (${seatRows(planYearAt(new Date(), company))}) s
      WHERE "requisitionId" = ${requisitionId}::uuid`;
    return seats?.filled ?? 0;
  }

  table(db: Db, year: PlanYear): Promise<HeadcountRow[]> {
    return db.sql<HeadcountRow>`
      SELECT d.id AS "departmentId", d.name, d."budgetHeadcount" AS budgeted, ${SEAT_SUMS}
      FROM "Department" d LEFT JOIN (${seatRows(year)}) s ON s."departmentId" = d.id
      WHERE d."companyId" = ${COMPANY} GROUP BY d.id`;
  }

  /** The requisitions behind a column, or behind every used seat, as far as the caller may read them. */
  async holders(db: Db, caller: Caller, departmentId: string, column?: SeatColumn): Promise<SeatHolders> {
    const seatsOf = (row: Holder): number => (column ? row[column] : seatsUsed(row));
    const total = (rows: Holder[]): number => rows.reduce((sum, row) => sum + seatsOf(row), 0);
    const rows = await db.sql<Holder & { readable: boolean }>`
      SELECT r.id, r.title, r.status, ${SEAT_SUMS}, ${readableRequisitionsSql(caller)} AS readable
      FROM (${seatRows(planYearAt(new Date(), caller.company), { departmentId })}) s
      JOIN "Requisition" r ON r.id = s."requisitionId" GROUP BY r.id ORDER BY r.id DESC`;
    const holding = rows.filter((row) => seatsOf(row) > 0);
    const shown = holding.filter(({ readable }) => readable);
    return {
      items: shown.slice(0, LIMITS.pageRows),
      hidden: total(holding) - total(shown),
      more: total(shown.slice(LIMITS.pageRows)),
    };
  }
}
