import { can, type Actor } from '@hiring/shared/access';
import { applicationsVisibleTo } from '../candidates/access';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';

/**
 * A hiring manager sees the documents that name one of their applications. A signed offer shows pay,
 * so being on the hiring team is not enough for that: they must be able to read the offer itself.
 */
export async function documentsVisibleTo(
  db: Db,
  actor: Actor,
  candidateId: string,
): Promise<Prisma.DocumentWhereInput> {
  if (can(actor, 'recruit')) return { candidateId };
  const theirs = await db.application.findMany({
    where: { candidateId, ...applicationsVisibleTo(actor) },
    select: {
      id: true,
      requisition: { select: { hiringManagerId: true } },
      offers: { where: { readerIds: { has: actor.id } }, select: { signedPdfKey: true } },
    },
  });
  const managed = theirs.filter(({ requisition }) => requisition.hiringManagerId === actor.id);
  return {
    candidateId,
    applicationId: { in: theirs.map(({ id }) => id) },
    OR: [
      { kind: { not: 'offer_signed' } },
      { applicationId: { in: managed.map(({ id }) => id) } },
      {
        fileKey: {
          in: theirs.flatMap(({ offers }) => offers.flatMap(({ signedPdfKey }) => signedPdfKey ?? [])),
        },
      },
    ],
  };
}
