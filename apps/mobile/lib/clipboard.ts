import { setStringAsync } from 'expo-clipboard';
import { showDone, showFailure } from './toast';

export async function copyText(text: string, done = 'Copied'): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showDone(done);
  else showFailure('That could not be copied.');
}
