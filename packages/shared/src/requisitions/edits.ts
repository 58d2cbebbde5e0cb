import { isInForce, type RequisitionStatus } from './moves';
import { pickTerms, TERMS, type Term, type Terms } from './terms';

export function changedTerms(before: Terms, after: Terms): Term[] {
  return TERMS.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
}

const PAY: Term[] = ['salaryMin', 'salaryMax', 'currency', 'payPeriod'];
const FIXED_BY_APPROVAL: Term[] = [
  'departmentId',
  'title',
  'location',
  'currency',
  'payPeriod',
  'employmentType',
  'replacesApplicationId',
];
const MAY_ONLY_FALL = ['headcount', 'salaryMin', 'salaryMax'] as const;

/** Splits an edit of approved terms into what applies at once and what needs approving first. */
export function splitEdit(
  approved: Terms,
  wanted: Terms,
): { atOnce: Partial<Terms>; proposed: Partial<Terms> } {
  const changed = changedTerms(approved, wanted);
  const raised: Term[] = MAY_ONLY_FALL.filter((name) => (wanted[name] ?? 0) > (approved[name] ?? 0));
  const guarded = changed.filter((name) => FIXED_BY_APPROVAL.includes(name) || raised.includes(name));
  // Pay moves as a whole: a monthly figure must never stand beside the approved "a year".
  const payWaits = guarded.some((name) => PAY.includes(name));
  const waits = (name: Term): boolean => guarded.includes(name) || (payWaits && PAY.includes(name));
  return {
    atOnce: pickTerms(
      wanted,
      changed.filter((name) => !waits(name)),
    ),
    proposed: pickTerms(wanted, payWaits ? [...new Set([...guarded, ...PAY])] : guarded),
  };
}

type Seats = Pick<Terms, 'departmentId' | 'headcount'>;

/** The seats that `wanted` adds to its department's use. A job that moves takes `countedHires` with it. */
export function seatsWanted(
  now: Seats & { status: RequisitionStatus; filled: number },
  wanted: Seats,
  countedHires = now.filled,
): number {
  const unfilled = wanted.headcount - now.filled;
  if (wanted.departmentId !== now.departmentId) return unfilled + countedHires;
  return Math.max(0, isInForce(now.status) ? wanted.headcount - now.headcount : unfilled);
}

/** Joins two edits of the same `base`. Where both changed a term in different ways, it keeps `mine` and says so. */
export function mergeEdits(base: Terms, mine: Terms, theirs: Terms): { merged: Terms; clashes: Term[] } {
  const [myChanges, theirChanges] = [changedTerms(base, mine), changedTerms(base, theirs)];
  return {
    merged: { ...theirs, ...pickTerms(mine, myChanges) },
    clashes: changedTerms(mine, theirs).filter(
      (name) => myChanges.includes(name) && theirChanges.includes(name),
    ),
  };
}
