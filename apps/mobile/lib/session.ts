import type { Identity, Session } from '@hiring/shared/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { clearCache } from './cache';
import { removeAllCopies } from './documents/file-copies';
import { tokenStore } from './token-store';

const ORIGIN_KEY = 'hiring.origin';
const IDENTITY_KEY = 'hiring.identity';

interface SessionState {
  restored: boolean;
  /** The server's address; empty in the browser, which talks to the server that it came from. */
  origin: string;
  token: string | null;
  identity: Identity | null;
  /** The person is known, but has no active membership. */
  withoutCompany: boolean;
  /** Why they were signed out. */
  notice: string | null;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  origin: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  token: null,
  identity: null,
  withoutCompany: false,
  notice: null,
}));

export async function restoreSession(): Promise<void> {
  // The app may have been closed with a file open.
  removeAllCopies();
  try {
    const [token, origin, identity] = await Promise.all([
      tokenStore.read(),
      AsyncStorage.getItem(ORIGIN_KEY),
      AsyncStorage.getItem(IDENTITY_KEY),
    ]);
    if (origin) useSession.setState({ origin });
    // An iPhone's Keychain outlives the app, so a token alone is from an earlier install.
    if (token && !identity && Platform.OS !== 'web') await tokenStore.clear();
    else useSession.setState({ token, identity: token && identity ? JSON.parse(identity) : null });
  } finally {
    useSession.setState({ restored: true });
  }
}

export async function setOrigin(origin: string): Promise<void> {
  useSession.setState({ origin });
  await AsyncStorage.setItem(ORIGIN_KEY, origin);
}

export async function setIdentity(identity: Identity): Promise<void> {
  useSession.setState({ identity });
  await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
}

export async function beginSession({ token, ...identity }: Session): Promise<void> {
  await clearCache({ keepsDrafts: true });
  await Promise.all([tokenStore.save(token), AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity))]);
  useSession.setState({ token, identity, withoutCompany: false, notice: null });
}

/** Forgets the session and everything cached under it. One that merely ran out keeps its member's drafts. */
export async function endSession({
  keepsDrafts,
  ...why
}: { notice?: string; withoutCompany?: boolean; keepsDrafts?: boolean } = {}): Promise<void> {
  useSession.setState({ token: null, identity: null, withoutCompany: false, notice: null, ...why });
  await Promise.all([tokenStore.clear(), AsyncStorage.removeItem(IDENTITY_KEY), clearCache({ keepsDrafts })]);
}
