import { Refusal } from '@hiring/shared/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { heed } from '../api';
import { beginSession, endSession } from '../session';
import { keepDraft } from './kept-draft';

test('a kept draft outlives an expired session and a change of company, but not a sign-out', async () => {
  const isKept = async () => (await AsyncStorage.getAllKeys()).some((key) => key.includes('member-1'));
  await beginSession({ token: 'first' });
  await keepDraft('member-1', undefined, { terms: { title: 'Analyst' } });
  await heed(new Refusal(401, 'signed_out', 'Sign in.'), 'first');
  await beginSession({ token: 'second' });
  expect(await isKept()).toBe(true);
  await endSession();
  expect(await isKept()).toBe(false);
});
