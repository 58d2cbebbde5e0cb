import { scheduleApi } from '@hiring/shared/calendar';
import type { ReactElement } from 'react';
import { FeedCard } from '@/components/calendar/feed-card';
import { OwnBusyBlocks } from '@/components/calendar/own-busy-blocks';
import { SyncCard } from '@/components/calendar/sync-card';
import { Loaded, Page } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function ScheduleRoute(): ReactElement {
  return (
    <Page title="My schedule">
      <Loaded query={useRead(scheduleApi.read)}>
        {(schedule) => (
          <>
            <SyncCard schedule={schedule} />
            <FeedCard hasFeed={schedule.hasFeed} />
            <OwnBusyBlocks />
          </>
        )}
      </Loaded>
    </Page>
  );
}
