import { openApp, screen, StandIn } from '@/testing/open-app';
import { HeadcountTable } from './headcount-table';

const rows = [
  { departmentId: 'a', name: 'Sales', budgeted: 2, approved: 1, open: 1, filled: 1, pending: 0 },
  { departmentId: 'b', name: 'Support', budgeted: 4, approved: 0, open: 1, filled: 0, pending: 5 },
];

test('the table shows overruns, and pending seats without counting them', async () => {
  const server = new StandIn();
  const index = () => <HeadcountTable rows={rows} planYear="2027" />;
  await openApp(server, { as: server.manager, routes: { index } });
  expect(await screen.findByText('4 of 6 seats used')).toBeOnTheScreen();
  expect(screen.getByText('1 over')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Support: 5 pending' })).toBeOnTheScreen();
});
