import { STEP_MODE_LABELS, type ApprovalStep, type PolicyStep } from '@hiring/shared/approvals';
import { counted, listed } from '@hiring/shared/format';

type Decision = ApprovalStep['decisions'][number];

const standingIn = (forNames: string[]): string => (forNames.length > 0 ? ` for ${listed(forNames)}` : '');

export function decisionLine({ verdict, name, how, forNames }: Decision): string {
  const manner = { asked: '', stepped_in: ', stepping in as an admin', carried: ' in an earlier step' }[how];
  return `${verdict === 'approved' ? 'Approved' : 'Rejected'} by ${name}${standingIn(forNames)}${manner}`;
}

function askedNames({ asked, mode }: ApprovalStep, viewerId: string): string {
  const names = asked.map(
    ({ id, name, forNames }) => (id === viewerId ? 'you' : name) + standingIn(forNames),
  );
  return listed(names, mode === 'all' ? 'and' : 'or');
}

/** What a step that is not decided yet says under its name. */
export function waitingLine(step: ApprovalStep, viewerId: string): string | undefined {
  if (step.state === 'not_reached') return 'Not decided';
  if (step.state !== 'waiting' && step.state !== 'later') return undefined;
  if (step.asked.length === 0) return 'Nobody is left to ask';
  return `${step.state === 'waiting' ? 'Waiting on' : 'Goes to'} ${askedNames(step, viewerId)}`;
}

export function whoLine(step: PolicyStep, nameOf: (id: string) => string): string {
  const names = [
    ...(step.departmentApprover ? ["The department's approver"] : []),
    ...step.memberIds.map(nameOf),
  ];
  return names.length > 1 ? `${STEP_MODE_LABELS[step.mode]}: ${names.join(', ')}` : names.join('');
}

export function whenLine(
  { payAbove, seatsAbove, onOverride }: PolicyStep,
  money: (amount: number) => string,
): string {
  const conditions = [
    payAbove !== null && `pay is above ${money(payAbove)} a year`,
    seatsAbove !== null && `it has more than ${counted(seatsAbove, 'seat')}`,
    onOverride && 'the budget is overridden',
  ].filter((each) => each !== false);
  return conditions.length > 0 ? `When ${listed(conditions, 'or')}` : 'Always';
}
