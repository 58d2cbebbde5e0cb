import { homeApi } from '@hiring/shared/home';
import type { ReactElement } from 'react';
import { Agenda } from '@/components/home/agenda';
import { CountTiles } from '@/components/home/count-tiles';
import { Greeting } from '@/components/home/greeting';
import { Loaded, Page } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function HomeRoute(): ReactElement {
  const query = useRead(homeApi.read, {}, { poll: () => 60_000 });
  return (
    <Page>
      <Greeting counts={query.data?.counts} />
      <Loaded query={query}>
        {(home) => (
          <>
            <CountTiles counts={home.counts} />
            <Agenda home={home} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
