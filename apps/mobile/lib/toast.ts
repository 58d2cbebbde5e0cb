import { isRefusal } from '@hiring/shared/api';
import Toast from 'react-native-toast-message';

export function messageOf(error: unknown): string {
  return isRefusal(error) ? error.message : 'Something went wrong. Try again.';
}

export function showDone(message: string): void {
  Toast.show({ type: 'good', text1: message, visibilityTime: 2500 });
}

/** Takes an error, or the words to show. */
export function showFailure(error: unknown): void {
  Toast.show({
    type: 'bad',
    text1: typeof error === 'string' ? error : messageOf(error),
    visibilityTime: 6000,
  });
}
