import { requisitionApi } from '@hiring/shared/requisitions';
import { useDepartments } from './headcount/departments';
import { useMembers } from './members';
import { useRead } from './queries';

export interface FirstStep {
  title: string;
  detail: string;
  path: string;
  isDone: boolean;
}

/** The way from an empty company to its first open job. Nothing while it loads, or once a job was opened. */
export function useFirstSteps(): FirstStep[] | undefined {
  const departments = useDepartments().data;
  const members = useMembers().data;
  const counts = useRead(requisitionApi.counts).data?.statuses;
  if (!departments || !members || !counts || counts.open || counts.on_hold || counts.closed) return undefined;
  const { draft, rejected, pending_approval: pending, approved } = counts;
  const isRaised = Boolean(pending || approved);
  return [
    {
      title: 'Add a department',
      detail: 'Its budget says how many people it may hire.',
      path: '/headcount/new',
      isDone: departments.length > 0,
    },
    {
      title: 'Invite an approver',
      detail: 'Nobody approves their own request, so you need a colleague.',
      path: '/settings/members?invite=1',
      isDone: members.filter(({ active }) => active).length > 1,
    },
    {
      title: 'Raise your first request',
      detail: draft || rejected ? 'Finish your draft, and submit it.' : 'Say whom you need, and submit it.',
      path: draft || rejected ? '/requisitions' : '/requisitions/new',
      isDone: isRaised,
    },
    {
      title: 'Open the job',
      detail: approved
        ? 'It is approved. Opening it puts it on your careers page.'
        : 'Once it is approved, open it to put it on your careers page.',
      path: '/requisitions',
      isDone: false,
    },
  ];
}
