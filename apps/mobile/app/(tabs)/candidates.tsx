import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { CandidateList } from '@/components/candidates/candidate-list';
import { filtersIn, paramsOf } from '@/lib/candidates/filters';

export default function CandidatesRoute(): ReactElement {
  // A browser fetches each screen's code on first use, and a record must open offline to take a note.
  useEffect(() => void import('../candidates/[id]/index').catch(() => undefined), []);
  return (
    <CandidateList
      filters={filtersIn(useLocalSearchParams())}
      onFilter={(change) => router.setParams(paramsOf(change))}
    />
  );
}
