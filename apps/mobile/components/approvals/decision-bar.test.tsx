import { conflict } from '@hiring/shared/api';
import { approvalActions } from '@hiring/shared/approvals';
import { Page } from '@/components/ui';
import { fireEvent, openApp, screen, StandIn, waitFor } from '@/testing/open-app';
import { DecisionBar } from './decision-bar';

/** A request by the admin that waits on the manager, in its second step. */
async function openAs(role, handlers = {}) {
  const server = new StandIn();
  const standing = {
    status: 'pending',
    authorIds: [server.admin.id],
    askedIds: [server.manager.id],
    nudgedAt: null,
  };
  const approval = { step: 1, actions: approvalActions(server[role], standing) };
  const index = () => <Page title="Request" footer={<DecisionBar approval={approval} {...handlers} />} />;
  await openApp(server, { as: server[role], routes: { index } });
  await screen.findByText('Request');
}

const press = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('the requester gets no Approve button, even as an admin', async () => {
  await openAs('admin');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('approving names the step that was seen, and shows a refusal', async () => {
  const onApprove = jest.fn().mockRejectedValue(conflict('over_budget', 'Sales is 1 seat short.'));
  await openAs('manager', { onApprove });
  press('Approve');
  expect(await screen.findByText('Sales is 1 seat short.')).toBeOnTheScreen();
  expect(onApprove.mock.calls).toEqual([[1]]);
});

test('rejecting needs a reason', async () => {
  const onReject = jest.fn().mockResolvedValue({});
  await openAs('manager', { onReject });
  press('Reject');
  const reason = await screen.findByLabelText('Reason');
  press('Reject');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();

  fireEvent.changeText(reason, ' Not this year. ');
  press('Reject');
  await waitFor(() => expect(onReject.mock.calls).toEqual([['Not this year.', 1]]));
});
