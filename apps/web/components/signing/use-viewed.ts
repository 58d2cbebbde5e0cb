import { signingApi } from '@hiring/shared/offers';
import { useEffect } from 'react';
import { api } from '../../lib/api';

const INTERACTIONS = ['pointerdown', 'keydown', 'wheel', 'click'];

/** Mail scanners open links and run their scripts, so only a person's first touch or key counts as a view. */
export function useViewed(token: string | undefined): void {
  useEffect(() => {
    if (!token) return;
    const listening = new AbortController();
    const record = (event: Event): void => {
      if (!event.isTrusted) return;
      listening.abort();
      // A lost call must not disturb the reader.
      api.call(signingApi.view, { params: { token } }).catch(() => undefined);
    };
    for (const name of INTERACTIONS)
      addEventListener(name, record, { passive: true, signal: listening.signal });
    return () => listening.abort();
  }, [token]);
}
