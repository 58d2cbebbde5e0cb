import * as SecureStore from 'expo-secure-store';

const KEY = 'hiring.token';

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  save: (token: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
