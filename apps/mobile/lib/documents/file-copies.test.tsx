import { cached } from 'expo-file-system';
import { PdfView } from '@/components/documents/pdf-view';
import { act, openApp, reopenApp, screen, StandIn, waitFor } from '@/testing/open-app';
import { endSession } from '../session';

jest.mock('expo-file-system', () => {
  const cached = new Set();
  const remove = (name) => {
    if (name.includes('stuck')) throw new Error('Unable to delete');
    cached.delete(name);
  };
  const list = () => [...cached].map((name) => ({ name, delete: () => remove(name) }));
  return { cached, Paths: { cache: { list } } };
});
jest.mock('react-native-pdf', () => ({
  __esModule: true,
  default: ({ source }) =>
    void jest.requireMock('expo-file-system').cached.add(source.cacheFileName ?? 'sha1.pdf'),
}));
// Jest cannot run `import()`, and the viewer is all that is loaded by `lazy`.
jest.mock('react', () => ({
  ...jest.requireActual('react'),
  lazy: () => jest.requireMock('react-native-pdf').default,
}));

const FONT = 'ExponentAsset-1.ttf';
const routes = { index: () => null, letter: () => <PdfView url="https://hiring.example.com/letter" /> };
const leave = (...names) => names.forEach((name) => cached.add(name));

function open(at) {
  const server = new StandIn();
  return openApp(server, { as: server.recruiter, at, routes });
}

beforeEach(() => cached.clear());

test('a viewed PDF is deleted when its viewer closes', async () => {
  await open('/letter');
  await waitFor(() => expect(cached.size).toBe(1));
  screen.unmount();
  expect([...cached]).toEqual([]);
});

test.each([
  ['signing out', () => act(() => endSession())],
  ['a restart', () => (screen.unmount(), reopenApp({ routes }))],
])('%s deletes viewed, saved and picked files, and no font', async (_, happen) => {
  await open('/');
  leave(FONT, 'viewed-1.pdf', 'viewed-2.pdf.tmp', 'downloads', 'DocumentPicker');
  await happen();
  expect([...cached]).toEqual([FONT]);
});

test('a file that cannot be deleted keeps no other', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  leave('viewed-stuck.pdf', 'viewed-2.pdf', 'downloads');
  await endSession();
  expect([...cached]).toEqual(['viewed-stuck.pdf']);
});
