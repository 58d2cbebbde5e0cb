import { requisitionApi } from '@hiring/shared/requisitions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryCard } from '@/components/requisitions/history-card';
import { Page, PagedList } from '@/components/ui';
import { usePaged } from '@/lib/queries';
import { foldDraftEdits } from '@/lib/requisitions/history';

export default function HistoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePaged(requisitionApi.history, { params: { id }, query: { limit: 100 } });
  const folded = { ...query, data: query.data && foldDraftEdits(query.data) } as typeof query;
  return (
    <Page title="History" scroll={false}>
      <PagedList query={folded} empty={{ icon: 'time-outline', title: 'Nothing has happened yet' }}>
        {(entry) => <HistoryCard entry={entry} />}
      </PagedList>
    </Page>
  );
}
