import { authApi, serverApi } from '@hiring/shared/accounts';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from './api';
import { useOnline, useReach } from './online';
import { refreshAll, useRead } from './queries';
import { setIdentity, useSession } from './session';

const PROBE_MS = 4000;

// By default NetInfo would ask a third party whether the internet is there. Only our server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

const probe = (): void => void api.call(serverApi.health).catch(() => undefined);

/** Follows the network and the server, and keeps the member's role and company current. */
export function useConnectionWatch(): void {
  const online = useOnline();
  const signedIn = useSession(({ token }) => Boolean(token));

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => useReach.setState({ connected: isConnected !== false })),
    [],
  );

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => watch.remove();
  }, []);

  useEffect(() => {
    if (online || !signedIn) return;
    const timer = setInterval(probe, PROBE_MS);
    return () => {
      clearInterval(timer);
      void refreshAll();
    };
  }, [online, signedIn]);

  const { data: identity } = useRead(authApi.me, {}, { enabled: signedIn, fresh: true });
  useEffect(() => {
    if (identity && useSession.getState().token) void setIdentity(identity);
  }, [identity]);
}
