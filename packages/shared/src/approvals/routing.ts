// Who is asked, and what a decision settles. It knows nothing of what is being approved.
import { can, type Actor } from '../access';
import type { StepMode } from './policy';

export type Verdict = 'approved' | 'rejected';
export type Outcome = Verdict | 'pending';

export interface Decision {
  memberId: string;
  verdict: Verdict;
  /** The named members whose turn it answers: their own, or those they stand in for. */
  forIds: string[];
  /** `carried` is an approval of an earlier step, which counts again so that nobody is asked twice. */
  how: 'asked' | 'stepped_in' | 'carried';
  reason?: string;
  at: string;
}

export interface Step {
  name: string;
  mode: StepMode;
  memberIds: string[];
  decisions: Decision[];
  outcome: Outcome;
}

/** The company as it is today. */
export interface Roster {
  activeIds: string[];
  adminIds: string[];
  /** Who covers for each absent member. */
  covers: Record<string, string>;
}

export interface Request {
  steps: Step[];
  /** Whoever wrote or submitted the terms. */
  authorIds: string[];
}

/** One answer that a step still needs: a named member's, or with no `forId` an admin's. */
export interface Turn {
  forId: string | null;
  askedIds: string[];
}

export function newStep(name: string, mode: StepMode, memberIds: (string | null | undefined)[]): Step {
  const named = [...new Set(memberIds)].filter((id) => typeof id === 'string');
  return { name, mode, memberIds: named, decisions: [], outcome: 'pending' };
}

export function outcomeOf(steps: Step[]): Outcome {
  return steps.find(({ outcome }) => outcome !== 'approved')?.outcome ?? 'approved';
}

/** The step being decided; the last one reached, once it is all over. */
export function stepIndex(steps: Step[]): number {
  const index = steps.findIndex(({ outcome }) => outcome !== 'approved');
  return index < 0 ? steps.length - 1 : index;
}

/** Follows a chain of cover to someone who is present. Failing that, the turn stays with its member. */
function standIn(memberId: string, roster: Roster, eligible: (id: string) => boolean): string | undefined {
  const seen = new Set([memberId]);
  for (let id = roster.covers[memberId]; id && !seen.has(id); id = roster.covers[id]) {
    if (eligible(id) && !roster.covers[id]) return id;
    seen.add(id);
  }
  return eligible(memberId) ? memberId : undefined;
}

export function openTurns(step: Step, { steps, authorIds }: Request, roster: Roster): Turn[] {
  const eligible = (id: string): boolean => roster.activeIds.includes(id) && !authorIds.includes(id);
  const admins = roster.adminIds.filter(eligible);
  const unasked = admins.filter((id) => !steps.some((each) => each.decisions.some((d) => d.memberId === id)));
  const fallback = unasked.length > 0 ? unasked : admins;

  const named = step.memberIds.filter((id) => !authorIds.includes(id));
  const turns = named
    .filter((id) => !step.decisions.some(({ forIds }) => forIds.includes(id)))
    .map((forId) => ({ forId, askedIds: [standIn(forId, roster, eligible) ?? []].flat() }));
  // A member who left still counts in an "all" step: an admin answers for them.
  if (step.mode === 'all' && named.length > 0) {
    return turns.map((turn) => (turn.askedIds.length > 0 ? turn : { ...turn, askedIds: fallback }));
  }
  const answerable = turns.filter(({ askedIds }) => askedIds.length > 0);
  return answerable.length > 0 ? answerable : [{ forId: null, askedIds: fallback }];
}

export function askedNow(request: Request, roster: Roster): string[] {
  const step = request.steps[stepIndex(request.steps)];
  if (step?.outcome !== 'pending') return [];
  return [...new Set(openTurns(step, request, roster).flatMap(({ askedIds }) => askedIds))];
}

export function mayDecide(actor: Actor, request: { authorIds: string[]; askedIds: string[] }): boolean {
  return (
    !request.authorIds.includes(actor.id) && (request.askedIds.includes(actor.id) || can(actor, 'administer'))
  );
}

function record(step: Step, decision: Decision): void {
  step.decisions.push(decision);
  const settlesAlone =
    step.mode === 'any' || decision.how === 'stepped_in' || decision.verdict === 'rejected';
  if (settlesAlone || decision.forIds.length === 0) step.outcome = decision.verdict;
}

/** Counts earlier approvals towards a step that would ask the same people. */
function carryInto(step: Step, request: Request, roster: Roster): void {
  const earlier = request.steps.flatMap(({ decisions }) => decisions).filter(({ how }) => how === 'asked');
  for (const { forId, askedIds } of openTurns(step, request, roster)) {
    const given = earlier.find(
      ({ memberId, forIds }) =>
        askedIds.includes(memberId) || (forId !== null && [memberId, ...forIds].includes(forId)),
    );
    if (given && step.outcome === 'pending') {
      record(step, { ...given, forIds: forId ? [forId] : [], how: 'carried' });
    }
  }
  if (openTurns(step, request, roster).length === 0) step.outcome = 'approved';
}

/**
 * The steps after a decision by someone who may decide. Only a decision ever settles a step, never a
 * change of cover or membership, so the last approval always passes through the checks of its subject.
 */
export function decided(
  before: Request,
  roster: Roster,
  choice: Pick<Decision, 'memberId' | 'verdict' | 'reason' | 'at'>,
): Step[] {
  const steps = before.steps.map((step) => ({ ...step, decisions: [...step.decisions] }));
  const request = { ...before, steps };
  const index = stepIndex(steps);
  const current = steps[index] as Step;
  const theirs = openTurns(current, request, roster).filter(
    ({ forId, askedIds }) => askedIds.includes(choice.memberId) || forId === choice.memberId,
  );
  record(current, {
    ...choice,
    forIds: theirs.flatMap(({ forId }) => forId ?? []),
    how: theirs.length > 0 ? 'asked' : 'stepped_in',
  });
  for (const step of steps.slice(index)) {
    if (step.outcome === 'pending') carryInto(step, request, roster);
    if (step.outcome !== 'approved') break;
  }
  return steps;
}

/** Gives the current step's open turns, or only those that one member is asked for, to someone else. */
export function reassigned(request: Request, roster: Roster, toId: string, fromId?: string): Step[] {
  const index = stepIndex(request.steps);
  return request.steps.map((step, at) => {
    if (at !== index) return step;
    const moved = openTurns(step, request, roster)
      .filter(({ askedIds }) => !fromId || askedIds.includes(fromId))
      .map(({ forId }) => forId);
    return {
      ...step,
      memberIds: [...new Set([...step.memberIds.filter((id) => !moved.includes(id)), toId])],
    };
  });
}
