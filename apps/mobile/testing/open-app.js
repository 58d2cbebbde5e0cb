import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import RootLayout from '@/app/_layout';
import { backend } from '@/lib/api';
import { queryClient } from '@/lib/cache';
import { useQuestion } from '@/lib/confirm';
import { useReach } from '@/lib/online';
import { beginSession, endSession, setOrigin } from '@/lib/session';

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
export { onePage, PASSWORD, StandIn } from './stand-in';

/**
 * Opens a screen under the app's real root layout, against a stand-in.
 * `routes` maps file routes to their components: `{ 'requisitions/[id]/index': RequisitionRoute }`.
 */
export async function openApp(server, { as: member, at = '/', routes }) {
  backend.connect = server.connect;
  useReach.setState({ connected: true, answering: true });
  useQuestion.setState({ asked: undefined });
  await endSession();
  await AsyncStorage.clear();
  await setOrigin('https://hiring.example.com');
  if (member) await beginSession({ token: member.id, member, company: server.company });
  return reopenApp({ at, routes });
}

/** Starts the app again on what the device has stored. Unmount the earlier one first. */
export function reopenApp({ at = '/', routes }) {
  queryClient.clear();
  return renderRouter({ _layout: RootLayout, ...routes }, { initialUrl: at });
}
