import { requisitionApi } from '@hiring/shared/requisitions';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListHeader } from '@/components/requisitions/list-header';
import { RequisitionCard } from '@/components/requisitions/requisition-card';
import { Button, Page, PagedList, type PromptProps } from '@/components/ui';
import { useSettled } from '@/lib/debounce';
import { usePaged } from '@/lib/queries';

const filterSchema = requisitionApi.list.query.pick({ status: true, departmentId: true, scope: true });

export default function RequisitionsRoute(): ReactElement {
  const filters = filterSchema.safeParse(useLocalSearchParams()).data ?? {};
  const [search, setSearch] = useState('');
  const q = useSettled(search.trim());
  const query = usePaged(requisitionApi.list, { query: { ...filters, q } }, { keepPrevious: true });

  const create = {
    label: 'New request',
    icon: 'add',
    onPress: () => router.push('/requisitions/new'),
  } as const;
  const isNarrowed = Boolean(q) || Object.values(filters).some(Boolean);
  const empty: PromptProps = isNarrowed
    ? {
        icon: 'search-outline',
        title: 'Nothing matches',
        message: 'Try other words, or take off a filter.',
      }
    : {
        icon: 'briefcase-outline',
        title: 'No requisitions yet',
        message: 'Every hire starts with a request.',
        action: create,
      };
  return (
    <Page scroll={false} floating={(isNarrowed || query.data?.length !== 0) && <Button {...create} />}>
      <PagedList
        query={query}
        empty={empty}
        header={
          <ListHeader
            filters={filters}
            onFilter={(change) => router.setParams(change)}
            search={search}
            onSearch={setSearch}
          />
        }
      >
        {(job) => <RequisitionCard job={job} />}
      </PagedList>
    </Page>
  );
}
