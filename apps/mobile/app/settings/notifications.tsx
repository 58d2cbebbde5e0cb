import { notificationApi } from '@hiring/shared/notifications';
import type { ReactElement } from 'react';
import { NotificationChoices } from '@/components/settings/notification-choices';
import { Loaded, Page, Txt } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function NotificationsRoute(): ReactElement {
  return (
    <Page title="Notifications">
      <Txt kind="quiet">Whatever you choose, what needs your action stays on Home.</Txt>
      <Loaded query={useRead(notificationApi.preferences)}>
        {(preferences) => <NotificationChoices preferences={preferences} />}
      </Loaded>
    </Page>
  );
}
