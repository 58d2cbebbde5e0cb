import type { Page } from '@hiring/shared/api';
import { candidateSearchApi, type CandidateRow } from '@hiring/shared/candidates';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../cache';

/** What a cached list says of someone, for when their record was never opened and cannot be read now. */
export function listedCandidate(memberId: string, id: string): CandidateRow | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<CandidateRow>>>({
      queryKey: [memberId, 'paged', candidateSearchApi.list.path],
    })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find((row) => row.id === id);
}
