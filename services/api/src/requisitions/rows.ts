import { found } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import { pickTerms, TERMS, type Terms } from '@hiring/shared/requisitions';
import { COMPANY, type Db } from '../database/scope';
import { Prisma, type Requisition, type RequisitionChange } from '../generated/client';

export type Change = Omit<RequisitionChange, 'createdAt'> & { createdAt: Date | string };

/** A requisition, with the change request that waits on it. */
export type Standing = Requisition & { change: Change | null };

const dayOf = (date: Date | null): string | null => date?.toISOString().slice(0, 10) ?? null;
const dateOf = (day: string | null): Date | null => (day ? new Date(day) : null);

export function termsOf(row: Requisition): Terms {
  const terms = {
    ...row,
    salaryMin: row.salaryMin?.toNumber() ?? null,
    salaryMax: row.salaryMax?.toNumber() ?? null,
    targetStartDate: dayOf(row.targetStartDate),
    deadline: dayOf(row.deadline),
  };
  return pickTerms(terms, TERMS);
}

type Columns = Omit<Prisma.RequisitionCreateManyInput, 'companyId' | 'requesterId'>;

export function columnsOf(terms: Terms): Columns {
  return {
    ...terms,
    targetStartDate: dateOf(terms.targetStartDate),
    deadline: dateOf(terms.deadline),
    searchText: fold([terms.title, terms.location, ...terms.requiredSkills].join('\n')),
  };
}

/** The terms as they would be if the change were approved. */
export function termsAfter(row: Requisition, change: Change | null): Terms {
  return { ...termsOf(row), ...(change?.proposed as Partial<Terms> | undefined) };
}

export async function lockRequisition(db: Db, id: string): Promise<Requisition> {
  // NO KEY lets applications go on arriving, since their foreign key only shares the row.
  const [row] = await db.prepared<Requisition>`
    SELECT * FROM "Requisition" WHERE "companyId" = ${COMPANY} AND id = ${id}::uuid FOR NO KEY UPDATE`;
  return found(row, 'requisition');
}

/** Selects `Standing`s, under the alias `r`. */
export const STANDING = Prisma.sql`
  SELECT r.*, (SELECT to_json(c) FROM "RequisitionChange" c WHERE c."requisitionId" = r.id AND c.status = 'pending') AS change
  FROM "Requisition" r`;

export async function readStanding(db: Db, id: string, condition = Prisma.sql`TRUE`): Promise<Standing> {
  const [row] = await db.prepared<Standing>`
    ${STANDING} WHERE r."companyId" = ${COMPANY} AND r.id = ${id}::uuid AND ${condition}`;
  return found(row, 'requisition');
}
