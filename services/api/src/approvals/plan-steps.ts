import { isDeepStrictEqual } from 'node:util';
import { found } from '@hiring/shared/api';
import {
  newStep,
  openTurns,
  stepApplies,
  type ApprovalPreview,
  type PolicyStep,
  type Request,
  type RequestFacts,
  type Roster,
  type Step,
} from '@hiring/shared/approvals';
import type { Db } from '../database/scope';

export interface Asking {
  /** With these, a policy or the department's approver applies. */
  facts?: RequestFacts;
  /** Asked where nothing else is set. Without one, the admins are. */
  approverId?: string | null;
  authorIds: string[];
}

/** The steps that apply of the department's policy, else of the company's; with none, the one default approver. */
export async function planSteps(
  db: Db,
  { facts, approverId }: Asking,
): Promise<{ setBy: ApprovalPreview['setBy']; steps: Step[] }> {
  const picked = { setBy: 'requester' as const, steps: [newStep('Approver', 'any', [approverId])] };
  if (!facts) return picked;

  const departmentId = facts.departmentId ?? null;
  const department = departmentId
    ? found(await db.department.findUnique({ where: { id: departmentId } }), 'department')
    : undefined;
  const policies = await db.approvalPolicy.findMany({
    where: { OR: [{ departmentId }, { departmentId: null }] },
    orderBy: { departmentId: { sort: 'asc', nulls: 'last' } },
  });
  for (const policy of policies) {
    const { currency } = await db.company.findFirstOrThrow({ select: { currency: true } });
    const steps = (policy.steps as PolicyStep[])
      .filter((step) => stepApplies(step, facts, currency))
      .map(({ name, mode, memberIds, departmentApprover }) =>
        newStep(name, mode, [departmentApprover ? department?.approverId : null, ...memberIds]),
      );
    if (steps.length > 0)
      return { setBy: policy.departmentId ? 'department_policy' : 'company_policy', steps };
  }
  return department?.approverId
    ? { setBy: 'department', steps: [newStep('Department approver', 'any', [department.approverId])] }
    : picked;
}

/** The steps that a request gains by an override of the budget. */
export async function overrideSteps(db: Db, facts: Omit<RequestFacts, 'override'>): Promise<Step[]> {
  const plan = async (override: boolean): Promise<Step[]> =>
    (await planSteps(db, { facts: { ...facts, override }, authorIds: [] })).steps;
  const usual = await plan(false);
  return (await plan(true)).filter((step) => !usual.some((other) => isDeepStrictEqual(step, other)));
}

/** Why a request could never be approved, if a step has nobody to ask. */
export function deadEnd(request: Request, roster: Roster): string | null {
  const stuck = request.steps.find((step) =>
    openTurns(step, request, roster).some(({ askedIds }) => askedIds.length === 0),
  );
  if (!stuck) return null;
  const what = request.steps.length > 1 ? `the step "${stuck.name}"` : 'this';
  return `Nobody can approve ${what}, since whoever wrote it may not. Choose another approver, or invite an approver under Settings, Members.`;
}
