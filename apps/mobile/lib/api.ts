import { isRefusal, UNREACHABLE, type AnyInput, type Api, type Endpoint } from '@hiring/shared/api';
import { httpApi, type Connection } from '@hiring/shared/client';
import { useReach } from './online';
import { endSession, useSession } from './session';

/** How calls leave the app. Screen tests put the in-memory stand-in here. */
export const backend: { connect: (connection: Connection) => Api } = { connect: httpApi };

/** Acts on what a refusal says about the connection or the session. */
export async function heed(error: unknown, token: string | null): Promise<void> {
  if (!isRefusal(error)) return;
  useReach.setState({ answering: error.status !== UNREACHABLE });
  // A late answer to an earlier session says nothing about this one.
  if (token !== useSession.getState().token) return;
  if (error.code === 'signed_out' && token)
    await endSession({ notice: 'Your session has ended. Sign in again.', keepsDrafts: true });
  if (error.code === 'company_suspended') await endSession({ notice: error.message });
  if (error.code === 'no_active_membership') await endSession({ withoutCompany: true });
}

/** The API as the signed-in member. Screens reach it through the hooks in `queries.ts`. */
export const api = {
  async call(endpoint: Endpoint, input?: AnyInput) {
    const { origin, token } = useSession.getState();
    try {
      const reply = await backend.connect({ origin, token }).call(endpoint, input as never);
      useReach.setState({ answering: true });
      return reply;
    } catch (error) {
      await heed(error, token);
      throw error;
    }
  },
} as Api;
