import { MOVES, type HistoryKind, type Move, type TermChanges } from '@hiring/shared/requisitions';
import type { Db } from '../database/scope';
import type { Prisma, Requisition } from '../generated/client';

export interface Entry {
  kind: HistoryKind;
  /** Null where the requisition acts by itself. */
  actorId: string | null;
  note?: string | null;
  changes?: TermChanges;
}

type Update = Prisma.RequisitionUncheckedUpdateInput;

export const NEXT_VERSION = { version: { increment: 1 } } satisfies Update;

export async function addHistory(
  db: Db,
  row: Requisition,
  { note, ...entry }: Entry,
  fromStatus: Requisition['status'] | null = row.status,
): Promise<void> {
  const { companyId, id: requisitionId, status: toStatus, version } = row;
  await db.requisitionEvent.createMany({
    data: { ...entry, note: note || null, companyId, requisitionId, fromStatus, toStatus, version },
  });
}

/** Changes a locked requisition together with its history. */
export async function record(db: Db, before: Requisition, entry: Entry, data: Update): Promise<Requisition> {
  const after = await db.requisition.update({ where: { id: before.id }, data });
  await addHistory(db, after, entry, before.status);
  return after;
}

export function recordMove(
  db: Db,
  before: Requisition,
  entry: Entry & { kind: Move },
  data: Update = {},
): Promise<Requisition> {
  const status = MOVES[entry.kind].to;
  return record(db, before, entry, { ...data, ...NEXT_VERSION, status, movedAt: new Date() });
}

/** What reopening clears. */
export const NOT_CLOSED = { closedAt: null, closeReason: null, closedItself: false, unsettled: false };
