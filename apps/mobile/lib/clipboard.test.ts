import { setStringAsync } from 'expo-clipboard';
import Toast from 'react-native-toast-message';
import { copyText } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test.each([
  ['is made', async () => true, 'good'],
  ['is declined', async () => false, 'bad'],
  ['throws', () => Promise.reject(new Error('No clipboard')), 'bad'],
])('the person is told when a copy %s', async (_, outcome, type) => {
  const show = jest.spyOn(Toast, 'show').mockClear();
  setStringAsync.mockImplementation(outcome);
  await copyText('text');
  expect(show.mock.calls).toMatchObject([[{ type }]]);
});
