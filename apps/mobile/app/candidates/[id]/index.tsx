import { candidateApi } from '@hiring/shared/candidates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CandidateRecord, UnopenedRecord } from '@/components/candidates/candidate-record';
import { Loaded } from '@/components/ui';
import { listedCandidate } from '@/lib/candidates/listed-candidate';
import { useMe } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { useRead } from '@/lib/queries';

export default function CandidateRoute(): ReactElement {
  const { id, tab, applicationId } = useLocalSearchParams<{
    id: string;
    tab?: string;
    applicationId?: string;
  }>();
  const [me, online] = [useMe(), useOnline()];
  const query = useRead(candidateApi.read, { params: { id } });
  const row = !online && !query.data && listedCandidate(me.id, id);
  if (row) return <UnopenedRecord row={row} />;
  return (
    <Loaded query={query} title="Candidate">
      {(candidate) => <CandidateRecord candidate={candidate} tab={tab} applicationId={applicationId} />}
    </Loaded>
  );
}
