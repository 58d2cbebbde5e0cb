import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'hiring.token';

// A browser has no secure store.
export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  save: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
