import { requisitionApi } from '@hiring/shared/requisitions';
import RequisitionRoute from '@/app/requisitions/[id]/index';
import { fireEvent, openApp, screen, StandIn } from '@/testing/open-app';
import { withRequisitions } from '@/testing/requisitions';

async function openJob(role, fields) {
  const server = new StandIn();
  const job = withRequisitions(server)(fields);
  const routes = { 'requisitions/[id]/index': RequisitionRoute };
  await openApp(server, { as: server[role], at: `/requisitions/${job.id}`, routes });
  await screen.findByText(job.title);
  return { server, job };
}

function holdFor(reason) {
  fireEvent.press(screen.getByLabelText('Put on hold'));
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  fireEvent.press(screen.getAllByLabelText('Put on hold').at(-1));
}

test('a hiring manager is offered neither hold nor close', async () => {
  await openJob('manager');
  expect([screen.queryByLabelText('Put on hold'), screen.queryByLabelText('Close')]).toEqual([null, null]);
});

test('a recruiter puts a job on hold with a reason, and can then resume it', async () => {
  const { server } = await openJob('recruiter');
  holdFor('Budget review');
  await screen.findByLabelText('Resume');
  expect(server.callsTo(requisitionApi.hold)).toMatchObject([{ body: { reason: 'Budget review' } }]);
});

test('a refused move is explained', async () => {
  const { job } = await openJob('recruiter');
  job.status = 'closed';
  holdFor('Budget review');
  expect(await screen.findByText('This requisition is closed now.')).toBeTruthy();
});
