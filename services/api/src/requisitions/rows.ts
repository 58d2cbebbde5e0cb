import { found } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import { pickTerms, TERMS, wasApproved, type Terms } from '@hiring/shared/requisitions';
import { COMPANY, type Db } from '../database/scope';
import type { Prisma, Requisition, RequisitionChange } from '../generated/client';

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
export function termsAfter(row: Requisition, change: RequisitionChange | null): Terms {
  return { ...termsOf(row), ...(change?.proposed as Partial<Terms> | undefined) };
}

export async function lockRequisition(db: Db, id: string): Promise<Requisition> {
  // NO KEY lets applications go on arriving, since their foreign key only shares the row.
  await db.sql`SELECT 1 FROM "Requisition" WHERE "companyId" = ${COMPANY} AND id = ${id}::uuid FOR NO KEY UPDATE`;
  return found(await db.requisition.findUnique({ where: { id } }), 'requisition');
}

/** The change request that waits on a requisition. */
export async function changeOn(db: Db, { id, status }: Requisition): Promise<RequisitionChange | null> {
  if (!wasApproved(status)) return null;
  return db.requisitionChange.findFirst({ where: { requisitionId: id, status: 'pending' } });
}
