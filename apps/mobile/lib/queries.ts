import {
  everyPage,
  LIMITS,
  type AnyInput,
  type Endpoint,
  type InputOf,
  type Page,
  type ReplyOf,
} from '@hiring/shared/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import { persister, queryClient } from './cache';
import { isStorable } from './cache-contents';
import { useSession } from './session';
import { showDone, showFailure } from './toast';

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface ReadOptions<Data> {
  enabled?: boolean;
  /** Never cached, on the device or in memory: for short-lived links, and for what a form starts from. */
  fresh?: boolean;
  /** Goes on showing the last result while a changed input loads. */
  keepPrevious?: boolean;
  /** Reads again after this many ms, for as long as the function gives a number. */
  poll?: (data: Data | undefined) => number | false;
}

type ReadArguments<E extends Endpoint, Data> =
  object extends InputOf<E>
    ? [input?: InputOf<E>, options?: ReadOptions<Data>]
    : [input: InputOf<E>, options?: ReadOptions<Data>];

const call = <Reply>(endpoint: Endpoint, input: AnyInput | undefined): Promise<Reply> =>
  api.call(endpoint, input as never) as Promise<Reply>;

function useQueryOptions<Data>(
  kind: string,
  endpoint: Endpoint,
  input: unknown,
  options: ReadOptions<Data> = {},
): { queryKey: QueryKey } {
  const memberId = useSession(({ identity }) => identity?.member.id);
  const { enabled, fresh, keepPrevious } = options;
  return {
    // Apart from cached reads of the same record, or a form would start from an old copy and save it back.
    queryKey: [memberId, fresh ? `fresh ${kind}` : kind, endpoint.path, input ?? {}],
    ...{ enabled, placeholderData: keepPrevious ? keepPreviousData : undefined },
    ...(fresh ? { gcTime: 0 } : memberId && isStorable(endpoint) && { persister: persister.persisterFn }),
  };
}

/** One record. It shows from the cache at once, and offline. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: ReadArguments<E, ReplyOf<E>>
): UseQueryResult<ReplyOf<E>> {
  return useQuery<ReplyOf<E>>({
    ...useQueryOptions('one', endpoint, input, options),
    queryFn: () => call(endpoint, input as AnyInput),
    refetchInterval: ({ state }) => options?.poll?.(state.data) ?? false,
  });
}

const withQuery = (input: AnyInput | undefined, more: object): AnyInput => ({
  ...input,
  query: { ...input?.query, ...more },
});

/** Every row of a short list. */
export function useAll<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: ReadArguments<E, ItemOf<E>[]>
): UseQueryResult<ItemOf<E>[]> {
  return useQuery<ItemOf<E>[]>({
    ...useQueryOptions('all', endpoint, input, options),
    queryFn: () => everyPage((page) => call<Page<ItemOf<E>>>(endpoint, withQuery(input as AnyInput, page))),
    refetchInterval: ({ state }) => options?.poll?.(state.data) ?? false,
  });
}

const rowsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap(({ items }) => items);

/** A long list, for `PagedList`. Pages after the first are large, since a refresh reads them all, in turn. */
export function usePaged<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: ReadArguments<E, never>
): PagedQuery<ItemOf<E>> {
  return useInfiniteQuery({
    ...useQueryOptions('paged', endpoint, input, options),
    queryFn: ({ pageParam }) =>
      call<Page<ItemOf<E>>>(
        endpoint,
        withQuery(input as AnyInput, pageParam ? { cursor: pageParam, limit: LIMITS.pageRows } : {}),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: rowsOf<ItemOf<E>>,
  });
}

/** Reads everything on screen again. */
export function refreshAll(): Promise<void> {
  return queryClient.invalidateQueries();
}

interface Action<E extends Endpoint> {
  /** For buttons: shows a refusal as a message, and then gives `undefined`. */
  press: (input: InputOf<E>) => Promise<ReplyOf<E> | undefined>;
  /** For forms, and for refusals that the screen answers itself: rejects with the `Refusal`. */
  run: (input: InputOf<E>) => Promise<ReplyOf<E>>;
  busy: boolean;
}

interface ActionOptions {
  /** The message after it worked. */
  done?: string;
  /** False for a call that changes nothing that is on screen, such as an autosave. */
  refresh?: boolean;
}

/** A write. Whatever is on screen is read again after it, so lists and counts never lag. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  { done, refresh = true }: ActionOptions = {},
): Action<E> {
  const { mutateAsync: run, isPending: busy } = useMutation({
    mutationFn: (input: InputOf<E>) => call<ReplyOf<E>>(endpoint, input as AnyInput),
    onSuccess: () => void (done && showDone(done)),
    onSettled: () => (refresh ? refreshAll() : undefined),
    gcTime: 0,
  });
  return { run, busy, press: (input) => run(input).catch((error: unknown) => void showFailure(error)) };
}
