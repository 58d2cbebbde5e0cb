import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewCandidateForm } from '@/components/candidates/new-candidate';

export default function NewCandidateRoute(): ReactElement {
  return <NewCandidateForm {...useLocalSearchParams<{ requisitionId?: string }>()} />;
}
