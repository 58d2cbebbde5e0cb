import { memberApi, type Member } from '@hiring/shared/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAll } from './queries';

export function useMembers(): UseQueryResult<Member[]> {
  return useAll(memberApi.list);
}

export function useMemberName(): (id: string | null | undefined) => string | undefined {
  const { data } = useMembers();
  return (id) => data?.find((member) => member.id === id)?.name;
}
