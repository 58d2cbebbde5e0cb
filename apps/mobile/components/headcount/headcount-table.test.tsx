import { headcountApi } from '@hiring/shared/headcount';
import HeadcountRoute from '@/app/headcount/index';
import { onePage, openApp, screen, StandIn } from '@/testing/open-app';

const rows = [
  { departmentId: 'a', name: 'Sales', budgeted: 2, approved: 1, open: 1, filled: 1, pending: 0 },
  { departmentId: 'b', name: 'Support', budgeted: 4, approved: 0, open: 1, filled: 0, pending: 5 },
];

test('a hiring manager sees overruns and uncounted pending seats, and cannot edit', async () => {
  const server = new StandIn().on(headcountApi.read, () => ({ ...onePage(rows), planYear: '2027' }));
  await openApp(server, { as: server.manager, routes: { index: HeadcountRoute } });
  expect(await screen.findByText('4 of 6 seats used')).toBeOnTheScreen();
  expect(screen.getByText('1 over')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Support: 5 pending' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add department' })).toBeNull();
});
