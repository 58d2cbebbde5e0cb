import { Linking } from 'react-native';
import { showFailure } from './toast';

/** Hands an address to the app that opens it: the browser, mail or the dialler. */
export function openLink(url: string): Promise<unknown> {
  return Linking.openURL(url).catch(() => showFailure('This device has no app for that.'));
}
