import { headcountApi } from '@hiring/shared/headcount';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportButton } from '@/components/headcount/export-button';
import { HeadcountTable } from '@/components/headcount/headcount-table';
import { Button, Loaded, Page } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';

export default function HeadcountRoute(): ReactElement {
  const query = useRead(headcountApi.read);
  const footer = useMe().can('administer') && (
    <>
      {Boolean(query.data?.items.length) && <ExportButton />}
      <Button label="Add department" grow writes onPress={() => router.push('/headcount/new')} />
    </>
  );
  return (
    <Page title="Headcount" footer={footer}>
      <Loaded query={query}>
        {({ items, planYear }) => <HeadcountTable rows={items} planYear={planYear} />}
      </Loaded>
    </Page>
  );
}
