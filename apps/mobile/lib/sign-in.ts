import { authApi, type Session } from '@hiring/shared/accounts';
import { isRefusal } from '@hiring/shared/api';
import { api } from './api';
import { goHome } from './navigation';
import { beginSession, endSession } from './session';

/** Starts the session that a call returns. A lock-out has its own screen, so it is not an error here. */
export async function signInWith(reply: Promise<Partial<Session>>): Promise<void> {
  try {
    await beginSession((await reply) as Session);
  } catch (error) {
    if (!isRefusal(error) || !error.details.reason) throw error;
  }
}

export async function signOut(): Promise<void> {
  // The device forgets the session even if the server cannot be told.
  void api.call(authApi.logout).catch(() => undefined);
  await endSession();
  goHome();
}
