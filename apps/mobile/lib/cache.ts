import { isRefusal } from '@hiring/shared/api';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { storedForm } from './cache-contents';
import { CACHE_PREFIX, cacheStorage } from './cache-storage';
import { removeAllCopies } from './documents/file-copies';

const WEEK_MS = 7 * 24 * 3_600_000;

export const persister = createQueryPersister({
  storage: cacheStorage,
  prefix: CACHE_PREFIX,
  serialize: storedForm,
  // Replies that another version stored may lack what this one shows.
  buster: Constants.expoConfig?.version,
  maxAge: WEEK_MS,
  refetchOnRestore: 'always',
});

/** The record is gone, or is no longer this member's to see. */
export function isDenied(error: unknown): boolean {
  return isRefusal(error) && [403, 404, 410].includes(error.status);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, { queryHash }) => {
      if (isDenied(error)) void cacheStorage.removeItem(`${CACHE_PREFIX}-${queryHash}`);
    },
  }),
  // Calls are always tried: their failure is what tells that a server is out of reach.
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

export async function clearCache({ keepsDrafts }: { keepsDrafts?: boolean }): Promise<void> {
  queryClient.getQueryCache().clear();
  removeAllCopies();
  await cacheStorage.clear(keepsDrafts);
}
