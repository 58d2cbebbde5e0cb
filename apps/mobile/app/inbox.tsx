import { notificationApi, type Notification } from '@hiring/shared/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { InboxRow } from '@/components/inbox/inbox-row';
import { Button, Page, PagedList } from '@/components/ui';
import { useAction, usePaged } from '@/lib/queries';

const EMPTY = {
  icon: 'notifications-outline',
  title: 'Nothing yet',
  message: 'Requests, decisions and offers that concern you arrive here.',
} as const;

export default function InboxRoute(): ReactElement {
  const query = usePaged(notificationApi.list);
  const markRead = useAction(notificationApi.markRead);
  const hasUnread = query.data?.some(({ readAt }) => !readAt);

  function open({ id, readAt, path }: Notification): void {
    // Offline, it simply stays unread.
    if (!readAt) markRead.run({ body: { id } }).catch(() => undefined);
    router.push(path);
  }
  return (
    <Page
      title="Inbox"
      scroll={false}
      actions={
        hasUnread && (
          <Button look="link" label="Mark all read" writes onPress={() => markRead.press({ body: {} })} />
        )
      }
    >
      <PagedList query={query} empty={EMPTY}>
        {(notification) => <InboxRow notification={notification} onPress={() => open(notification)} />}
      </PagedList>
    </Page>
  );
}
