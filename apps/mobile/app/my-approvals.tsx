import { approvalApi, type ApprovalView } from '@hiring/shared/approvals';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ApprovalCard } from '@/components/approvals/approval-card';
import { Chip, ChipStrip, IconButton, Page, PagedList } from '@/components/ui';
import { useMe } from '@/lib/me';
import { usePaged } from '@/lib/queries';

const VIEWS: Record<ApprovalView, { label: string; empty: string }> = {
  waiting: { label: 'Waiting on me', empty: 'Nothing waits for your decision' },
  mine: { label: 'Asked by me', empty: 'None of your requests is waiting' },
  all: { label: 'Everyone', empty: 'Nothing is waiting' },
};

export default function ApprovalsRoute(): ReactElement {
  const [view, setView] = useState<ApprovalView>('waiting');
  const offered: ApprovalView[] = useMe().can('administer')
    ? ['waiting', 'mine', 'all']
    : ['waiting', 'mine'];
  return (
    <Page
      title="Approvals"
      scroll={false}
      actions={
        <IconButton
          icon="airplane-outline"
          label="Cover for absence"
          onPress={() => router.push('/settings/cover')}
        />
      }
    >
      <PagedList
        query={usePaged(approvalApi.list, { query: { view } })}
        header={
          <ChipStrip>
            {offered.map((each) => (
              <Chip
                key={each}
                label={VIEWS[each].label}
                selected={each === view}
                onPress={() => setView(each)}
              />
            ))}
          </ChipStrip>
        }
        empty={{
          icon: 'checkmark-done',
          title: VIEWS[view].empty,
          message: 'Requests, changes and offers show here until they are decided.',
          action: {
            label: 'New request',
            look: 'plain',
            writes: true,
            onPress: () => router.push('/requisitions/new'),
          },
        }}
      >
        {(approval) => <ApprovalCard approval={approval} />}
      </PagedList>
    </Page>
  );
}
