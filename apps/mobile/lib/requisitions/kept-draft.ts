import type { Terms } from '@hiring/shared/requisitions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DRAFT_PREFIX } from '../cache-storage';
import { useMe } from '../me';
import type { Base } from './draft-saver';

/** What was typed and has not reached the server, with what it was typed over. */
export interface KeptDraft {
  base: Base;
  terms: Terms;
}

const keyOf = (memberId: string, id = 'new'): string => `${DRAFT_PREFIX}-${memberId}-${id}`;

export async function keepDraft(
  memberId: string,
  id: string | undefined,
  draft: KeptDraft | null,
): Promise<void> {
  const key = keyOf(memberId, id);
  await (draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key));
}

export function useKeptDraft(id: string | undefined): UseQueryResult<KeptDraft | null> {
  const key = keyOf(useMe().id, id);
  return useQuery({
    queryKey: [key],
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as KeptDraft | null,
    gcTime: 0,
  });
}
