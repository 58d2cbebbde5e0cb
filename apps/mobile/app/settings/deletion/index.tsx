import { DELETION_DUE_DAYS, deletionApi, type DeletionStatus } from '@hiring/shared/deletion';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DeletionCard } from '@/components/deletion/deletion-card';
import { Button, Page, PagedList, TabStrip } from '@/components/ui';
import { usePaged } from '@/lib/queries';

export default function DeletionRoute(): ReactElement {
  const [status, setStatus] = useState<DeletionStatus>('open');
  return (
    <Page
      title="Data deletion"
      scroll={false}
      footer={
        <Button
          label="Request deletion"
          look="plain"
          grow
          writes
          onPress={() => router.push('/settings/deletion/new')}
        />
      }
    >
      <PagedList
        query={usePaged(deletionApi.list, { query: { status } })}
        header={<TabStrip tabs={{ open: 'Open', done: 'Done' }} value={status} onChange={setStatus} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: status === 'open' ? 'No open requests' : 'Nothing has been deleted',
          message: `You can ask for your own data to be deleted. Every request is completed within ${DELETION_DUE_DAYS} days.`,
        }}
      >
        {(request) => <DeletionCard request={request} />}
      </PagedList>
    </Page>
  );
}
