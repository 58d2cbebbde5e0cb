import type { Actor } from '@hiring/shared/access';
import {
  approvalActions,
  openTurns,
  stepIndex,
  type Approval,
  type ApprovalStep,
  type ApprovalSummary,
  type Request,
  type Step,
} from '@hiring/shared/approvals';
import type { Approval as Stored } from '../generated/client';
import { requestOf } from './approval-rows';
import type { NamedRoster } from './roster';

type Instant = Date | string;

/** An approval's row, as it is stored or as JSON. */
export type ApprovalRow = Omit<Stored, 'askedAt' | 'createdAt' | 'nudgedAt'> & {
  askedAt: Instant;
  createdAt: Instant;
  nudgedAt: Instant | null;
};

const isoOf = (instant: Instant): string => new Date(instant).toISOString();

/** The members whom an approval names. */
export function peopleIn(row: ApprovalRow): string[] {
  const inSteps = requestOf(row).steps.flatMap(({ memberIds, decisions }) => [
    ...memberIds,
    ...decisions.flatMap(({ memberId, forIds }) => [memberId, ...forIds]),
  ]);
  return [row.requesterId, ...row.authorIds, ...row.askedIds, ...inSteps];
}

function askedOn(step: Step, request: Request, roster: NamedRoster): ApprovalStep['asked'] {
  const turns = openTurns(step, request, roster);
  return [...new Set(turns.flatMap(({ askedIds }) => askedIds))].map((id) => ({
    id,
    name: roster.nameOf(id),
    forNames: turns.flatMap(({ forId, askedIds }) =>
      forId && forId !== id && askedIds.includes(id) ? roster.nameOf(forId) : [],
    ),
  }));
}

/** `unsettled` is the state of steps that nobody has decided: all but the current one, if one is waiting. */
export function describeSteps(
  request: Request,
  roster: NamedRoster,
  unsettled: 'waiting' | 'later' | 'not_reached',
): ApprovalStep[] {
  const current = stepIndex(request.steps);
  return request.steps.map((step, index) => {
    const open = unsettled === 'waiting' && index > current ? 'later' : unsettled;
    const state = step.outcome === 'pending' ? open : step.outcome;
    return {
      name: step.name,
      mode: step.mode,
      state,
      asked: state === 'waiting' || state === 'later' ? askedOn(step, request, roster) : [],
      decisions: step.decisions.map((decision) => ({
        ...decision,
        name: roster.nameOf(decision.memberId),
        forNames: decision.forIds.filter((id) => id !== decision.memberId).map(roster.nameOf),
      })),
    };
  });
}

export function summaryOf(row: ApprovalRow, { nameOf }: NamedRoster): ApprovalSummary {
  const { steps } = requestOf(row);
  return {
    ...row,
    requesterName: nameOf(row.requesterId),
    step: stepIndex(steps),
    stepCount: steps.length,
    askedNames: row.askedIds.map(nameOf),
    askedAt: isoOf(row.askedAt),
    createdAt: isoOf(row.createdAt),
  };
}

export function viewOf(row: ApprovalRow, roster: NamedRoster, viewer: Actor): Approval {
  const { steps } = requestOf(row);
  const answeredIds = steps[stepIndex(steps)]?.decisions.map(({ memberId }) => memberId);
  const nudgedAt = row.nudgedAt === null ? null : new Date(row.nudgedAt);
  return {
    ...summaryOf(row, roster),
    authorIds: row.authorIds,
    steps: describeSteps(requestOf(row), roster, row.status === 'pending' ? 'waiting' : 'not_reached'),
    nudgedAt: nudgedAt?.toISOString() ?? null,
    actions: approvalActions(viewer, { ...row, nudgedAt, answeredIds }),
  };
}
