import { randomUUID } from 'node:crypto';
import { conflict, found } from '@hiring/shared/api';
import {
  blankTerms,
  canMove,
  MOVES,
  requisitionActions,
  requisitionApi as api,
} from '@hiring/shared/requisitions';
import { onePage } from './stand-in';

const UNSET =
  `departmentName rejectReason openedAt closedAt waitingOn replacesName closeReason budget approval override
  overrideAskedAt change`.split(/\s+/);

/** Teaches the stand-in to read and hold requisitions. Gives a function that adds one. */
export function withRequisitions(server) {
  const rows = [];
  const seenBy = (caller, row) => ({ ...row, actions: requisitionActions(caller, row) });
  const rowOf = ({ id }) =>
    found(
      rows.find((row) => row.id === id),
      'requisition',
    );

  server
    .on(api.history, () => onePage([]))
    .on(api.read, ({ caller, params }) => seenBy(caller, rowOf(params)))
    .on(api.hold, ({ caller, params }) => {
      if (!canMove(rowOf(params).status, 'hold'))
        throw conflict('wrong_status', 'This requisition is closed now.');
      return seenBy(caller, Object.assign(rowOf(params), { status: MOVES.hold.to }));
    });

  return (fields) => {
    const now = new Date().toISOString();
    const row = {
      ...blankTerms('EUR'),
      ...Object.fromEntries(UNSET.map((name) => [name, null])),
      id: randomUUID(),
      companyId: server.company.id,
      title: 'Data Analyst',
      status: 'open',
      version: 1,
      requesterId: server.manager.id,
      requesterName: server.manager.name,
      waitingOnMe: false,
      filled: 0,
      applicants: 0,
      unsignedOffers: 0,
      createdAt: now,
      editedAt: now,
      movedAt: now,
      authorIds: [],
      askedIds: [],
      readerIds: [],
      team: [],
      stages: [],
      sinceLastSeen: [],
      ...fields,
    };
    rows.push(row);
    return row;
  };
}
