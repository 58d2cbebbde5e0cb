import { authApi, type Session } from '@hiring/shared/accounts';
import { isRefusal, type Endpoint, type InputOf } from '@hiring/shared/api';
import { useState } from 'react';
import { api } from './api';
import { goHome } from './navigation';
import { beginSession, endSession } from './session';
import { messageOf } from './toast';

/** Starts the session that a call returns. A lock-out has its own screen, so it is not an error here. */
export async function signInWith(reply: Promise<Partial<Session>>): Promise<void> {
  try {
    await beginSession((await reply) as Session);
  } catch (error) {
    if (!isRefusal(error) || !error.details.reason) throw error;
  }
}

interface Entry<E extends Endpoint> {
  enter: (input: InputOf<E>) => Promise<void>;
  busy: boolean;
  failure?: string;
}

/** A call that ends in a new session, and then on Home. */
export function useEntry<E extends Endpoint>(endpoint: E): Entry<E> {
  const [state, setState] = useState<Omit<Entry<E>, 'enter'>>({ busy: false });
  return {
    ...state,
    enter(input) {
      setState({ busy: true });
      const reply = api.call(endpoint as Endpoint, input as never) as Promise<unknown>;
      return signInWith(reply as Promise<Session>).then(goHome, (error: unknown) =>
        setState({ busy: false, failure: messageOf(error) }),
      );
    },
  };
}

export async function signOut(): Promise<void> {
  // The device forgets the session even if the server cannot be told.
  void api.call(authApi.logout).catch(() => undefined);
  const ending = endSession();
  goHome();
  await ending;
}
