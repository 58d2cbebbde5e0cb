import { can, type Actor } from '@hiring/shared/access';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';

export { isOwnRequisition } from '@hiring/shared/requisitions';

/** The requisitions that a member requested, manages, or is on the hiring team of. */
function involving({ id }: Actor): Prisma.RequisitionWhereInput[] {
  return [{ requesterId: id }, { hiringManagerId: id }, { teamIds: { has: id } }];
}

/** The requisitions whose candidates a member may see. */
export function ownRequisitions(actor: Actor): Prisma.RequisitionWhereInput {
  return can(actor, 'recruit') ? {} : { OR: involving(actor) };
}

/** The same, as a condition on the `"Requisition"` that a query calls `alias`. */
export function ownRequisitionsSql(actor: Actor, alias = 'r'): Prisma.Sql {
  return can(actor, 'recruit') ? Prisma.sql`TRUE` : involvingSql(actor, alias);
}

export function involvingSql(actor: Actor, alias = 'r'): Prisma.Sql {
  const r = Prisma.raw(alias);
  // An index holds this very expression.
  return Prisma.sql`(${r}."teamIds" || ${r}."requesterId" || ${r}."hiringManagerId") @> ARRAY[${actor.id}::uuid]`;
}

/** A member's own requisitions, and those that they were asked to approve, as a condition on `r`. */
export function readableRequisitionsSql(actor: Actor): Prisma.Sql {
  return can(actor, 'recruit')
    ? Prisma.sql`TRUE`
    : Prisma.sql`(${involvingSql(actor)} OR r."readerIds" @> ARRAY[${actor.id}::uuid])`;
}

/** The ids of a hiring manager's own requisitions; null for a member who sees them all. */
export async function ownRequisitionIds(db: Db, actor: Actor): Promise<string[] | null> {
  if (can(actor, 'recruit')) return null;
  const [own] = await db.prepared<{ ids: string[] }>`
    SELECT to_json(ARRAY(SELECT id FROM "Requisition" r WHERE "companyId" = ${COMPANY} AND ${involvingSql(actor)})) AS ids`;
  return own?.ids ?? [];
}
