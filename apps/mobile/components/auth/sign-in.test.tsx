import { homeApi } from '@hiring/shared/home';
import AsyncStorage from '@react-native-async-storage/async-storage';
import HomeRoute from '@/app/(tabs)/index';
import { refreshAll } from '@/lib/queries';
import { useSession } from '@/lib/session';
import { tokenStore } from '@/lib/token-store';
import { act, fireEvent, openApp, PASSWORD, reopenApp, screen, StandIn, waitFor } from '@/testing/open-app';

const routes = { index: HomeRoute };
const counts = { approvals: 2, interviewsToday: 3, openRequisitions: 7, newApplicants: 18, unread: 0 };
const newServer = () => new StandIn().on(homeApi.read, () => ({ counts, todos: [], today: [] }));
const cached = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/home'));

async function signIn({ email }, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in keeps the token in the secure store and leads to Home', async () => {
  const server = newServer();
  await openApp(server, { routes });
  await signIn(server.admin);
  expect(await screen.findByText('18')).toBeOnTheScreen();
  expect(await tokenStore.read()).toBe(server.admin.id);
});

test('a wrong password is said, and the email stays', async () => {
  const server = newServer();
  await openApp(server, { routes });
  await signIn(server.admin, 'not it');
  expect(await screen.findByText('That email or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(server.admin.email);
});

test('an unreachable server offers to try again', async () => {
  const server = Object.assign(newServer(), { reachable: false });
  await openApp(server, { routes });
  await signIn(server.admin);
  const retry = await screen.findByRole('button', { name: 'Try again' });
  server.reachable = true;
  fireEvent.press(retry);
  expect(await screen.findByText('My approvals')).toBeOnTheScreen();
});

test('without an active membership there is no data, only signing out', async () => {
  const server = newServer();
  server.manager.active = false;
  await openApp(server, { routes });
  await signIn(server.manager);
  expect(await screen.findByText('No active company account')).toBeOnTheScreen();
  expect(server.callsTo(homeApi.read)).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test.each([
  ['a suspension', (server) => (server.company.status = 'suspended'), /suspended/],
  ['a 401', (server) => (server.members.length = 0), /session has ended/],
])('%s signs out with a message, and clears the token and the cache', async (_, change, message) => {
  const server = newServer();
  await openApp(server, { as: server.admin, routes });
  await waitFor(async () => expect(await cached()).toHaveLength(1));
  change(server);
  await act(refreshAll);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await waitFor(async () => expect([await tokenStore.read(), await cached()]).toEqual([null, []]));
});

test('after a restart with no server, cached data shows under the Offline banner', async () => {
  const server = newServer();
  await openApp(server, { as: server.admin, routes });
  await waitFor(async () => expect(await cached()).toHaveLength(1));
  screen.unmount();
  server.reachable = false;
  reopenApp({ routes });
  expect(await screen.findByText('18')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('a token that outlived a reinstall signs nobody in', async () => {
  const server = newServer();
  await openApp(server, { as: server.admin, routes });
  await screen.findByText('18');
  screen.unmount();
  await AsyncStorage.clear();
  useSession.setState({ restored: false, token: null, identity: null });
  reopenApp({ routes });
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(await tokenStore.read()).toBeNull();
});

test('a session whose member cannot be read can be signed out of', async () => {
  const server = Object.assign(newServer(), { reachable: false });
  await openApp(server, { as: server.admin, routes });
  await screen.findByText(/^Offline/);
  act(() => useSession.setState({ identity: null }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
