import { can, type Actor } from '@hiring/shared/access';
import type { deletionRequestSchema } from '@hiring/shared/deletion';
import type { z } from 'zod';
import type { Db } from '../database/scope';
import type { DeletionRequest } from '../generated/client';
import { memberNames } from '../members/directory';

export type RequestView = z.input<typeof deletionRequestSchema>;

/** A person's own request is theirs alone to take back. */
export function requestActions(actor: Actor, request: DeletionRequest): RequestView['actions'] {
  if (request.status === 'done') return [];
  const isAdmin = can(actor, 'administer');
  const byStaff = request.requestedBy !== null && request.requestedBy !== request.memberId;
  const actions: RequestView['actions'] = isAdmin ? ['complete'] : [];
  return request.requestedBy === actor.id || (isAdmin && byStaff) ? [...actions, 'withdraw'] : actions;
}

export async function describeRequests(
  db: Db,
  rows: DeletionRequest[],
  viewer?: Actor,
): Promise<RequestView[]> {
  if (rows.length === 0) return [];
  const nameOf = await memberNames(
    db,
    rows.flatMap(({ memberId, requestedBy, completedById }) => [memberId, requestedBy, completedById]),
  );
  const candidates = await db.candidate.findMany({
    where: { id: { in: rows.flatMap(({ candidateId }) => candidateId ?? []) } },
    select: {
      id: true,
      name: true,
      applications: { select: { offers: { where: { status: 'signed' }, select: { id: true } } } },
    },
  });
  return rows.map((row) => {
    const candidate = candidates.find(({ id }) => id === row.candidateId);
    const offers = row.status === 'open' ? candidate?.applications.flatMap((each) => each.offers) : [];
    return {
      ...row,
      name: candidate?.name ?? nameOf(row.memberId) ?? '',
      requestedByName: nameOf(row.requestedBy),
      completedByName: nameOf(row.completedById),
      signedOfferIds: offers?.map(({ id }) => id) ?? [],
      actions: viewer ? requestActions(viewer, row) : [],
    };
  });
}

export async function describeRequest(db: Db, row: DeletionRequest, viewer?: Actor): Promise<RequestView> {
  return (await describeRequests(db, [row], viewer))[0] as RequestView;
}
