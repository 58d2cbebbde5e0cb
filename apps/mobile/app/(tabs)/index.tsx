import { homeApi } from '@hiring/shared/home';
import type { ReactElement } from 'react';
import { Agenda } from '@/components/home/agenda';
import { CountTiles } from '@/components/home/count-tiles';
import { GetStarted } from '@/components/home/get-started';
import { Greeting } from '@/components/home/greeting';
import { Loaded, Page } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';

export default function HomeRoute(): ReactElement {
  const administers = useMe().can('administer');
  const query = useRead(homeApi.read, {}, { poll: () => 60_000 });
  return (
    <Page>
      <Greeting counts={query.data?.counts} />
      <Loaded query={query}>
        {(home) => (
          <>
            {administers && home.counts.openRequisitions === 0 && <GetStarted />}
            <CountTiles counts={home.counts} />
            <Agenda home={home} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
