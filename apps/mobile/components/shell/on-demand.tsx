// The parts that bring large libraries. In the browser each is a script of its own, so import them from here only.
import { unreachable } from '@hiring/shared/client';
import { QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { NotLoaded } from '@/components/ui';

// Apart from the member's data, since scripts are never refreshed, stored or cleared.
const scripts = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity } },
});
const fetchers: (() => Promise<unknown>)[] = [];

/** Unlike `React.lazy`, it fails in its own place, leaving the form around it, and it can try again. */
function onDemand<Props extends object>(
  name: string,
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const script = queryOptions({
    queryKey: ['script', name],
    queryFn: () => load().catch(() => Promise.reject(unreachable())),
  });
  fetchers.push(() => scripts.fetchQuery(script));
  return function OnDemand(props: Props): ReactElement {
    const query = useQuery(script, scripts);
    return query.data ? <query.data {...props} /> : <NotLoaded query={query} />;
  };
}

export const MonthGrid = onDemand('month', async () => (await import('../calendar/month-grid')).MonthGrid);
export const Bars = onDemand('bars', async () => (await import('../analytics/bars')).Bars);
export const TextEditorDom = onDemand('text', async () => (await import('./editors')).TextEditorDom);
export const LetterEditorDom = onDemand('letter', async () => (await import('./editors')).LetterEditorDom);

/** Fetches them all, one after each `pause`. */
export async function fetchOnDemandParts(pause: () => Promise<unknown>): Promise<void> {
  for (const fetchPart of fetchers) await pause().then(fetchPart);
}
