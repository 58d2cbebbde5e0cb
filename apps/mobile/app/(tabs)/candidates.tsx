import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CandidateList } from '@/components/candidates/candidate-list';
import { filtersIn, paramsOf } from '@/lib/candidates/filters';

export default function CandidatesRoute(): ReactElement {
  return (
    <CandidateList
      filters={filtersIn(useLocalSearchParams())}
      onFilter={(change) => router.setParams(paramsOf(change))}
    />
  );
}
