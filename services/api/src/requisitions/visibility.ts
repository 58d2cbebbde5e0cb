import { can, type Actor } from '@hiring/shared/access';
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
  return Prisma.sql`(${actor.id}::uuid IN (${r}."requesterId", ${r}."hiringManagerId") OR ${actor.id}::uuid = ANY (${r}."teamIds")) IS TRUE`;
}

/** A member's own requisitions, and those that they were asked to approve. */
export function readableRequisitions(actor: Actor): Prisma.RequisitionWhereInput {
  return can(actor, 'recruit') ? {} : { OR: [...involving(actor), { readerIds: { has: actor.id } }] };
}
