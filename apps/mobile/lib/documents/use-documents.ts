import { documentApi, type CandidateDocument } from '@hiring/shared/documents';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refreshAll, useAll } from '../queries';

const isReading = (documents: CandidateDocument[] = []): boolean =>
  documents.some(({ parseStatus }) => parseStatus === 'pending');

/** Watches a CV that is being read. Once it is, the score and the record are read again too. */
export function useDocuments(candidateId: string): UseQueryResult<CandidateDocument[]> {
  const query = useAll(
    documentApi.list,
    { params: { id: candidateId } },
    { poll: (documents) => isReading(documents) && 1000 },
  );
  const readCount = query.data?.filter(({ parsed }) => parsed).length;
  const before = useRef(readCount);
  useEffect(() => {
    if ((readCount ?? 0) > (before.current ?? Infinity)) void refreshAll();
    before.current = readCount;
  }, [readCount]);
  return query;
}
